import Sheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ThemeScope} from '@/shared/theme/Theme';
import {askToDiscard} from './confirm';
import {IconButton} from './IconButton';
import {NoticeHost} from './NoticeHost';
import {Scrim} from './Scrim';
import {Text} from './Text';

const slide = {duration: 180};

function Handle(): ReactNode {
  return (
    <View className="h-6 items-center justify-center">
      <View className="h-1 w-10 rounded-full bg-outline" />
    </View>
  );
}

function Ground(): ReactNode {
  return (
    <View className="pointer-events-none absolute inset-0 rounded-t-3xl bg-card" />
  );
}

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Shown after the content. */
  footer?: ReactNode;
  testID?: string;
}

interface Props extends SheetProps {
  children: ReactNode;
  /** Takes the full height, for content whose own height keeps changing. */
  tall?: boolean;
  /** With unsaved input, the sheet asks before it closes, and cannot be swiped down. */
  isDirty?: boolean;
}

/** It slides in, but closes at once, so that the next tap never lands on a leaving sheet. */
export function BottomSheet({
  open,
  onClose,
  title,
  children,
  footer,
  tall,
  isDirty,
  testID,
}: Props): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  if (!open) return null;

  async function close(): Promise<void> {
    if (!isDirty || (await askToDiscard())) onClose();
  }

  const sheet = (
    <Sheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={slide}
      enablePanDownToClose={!isDirty}
      enableContentPanningGesture={false}
      enableDynamicSizing={!tall}
      snapPoints={tall ? ['100%'] : undefined}
      topInset={insets.top + 16}
      handleComponent={Handle}
      backgroundComponent={Ground}
      onClose={close}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          testID={testID}
          className="gap-3 px-4"
          style={{paddingBottom: insets.bottom + 16}}>
          <View className="-mb-1 -mr-2 flex-row items-center">
            <Text variant="title" role="heading" className="flex-1">
              {title}
            </Text>
            <IconButton
              testID="sheet-close"
              icon={X}
              tone="muted"
              label={t('common.close')}
              onPress={close}
            />
          </View>
          {children}
          {footer}
        </View>
      </BottomSheetScrollView>
    </Sheet>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={close}>
      <GestureHandlerRootView>
        <ThemeScope>
          <NoticeHost>
            <Scrim onPress={close} />
            <KeyboardAvoidingView
              behavior="padding"
              pointerEvents="box-none"
              style={{flex: 1}}>
              <View
                pointerEvents="box-none"
                className="w-full max-w-[560px] flex-1 self-center">
                {sheet}
              </View>
            </KeyboardAvoidingView>
          </NoticeHost>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
