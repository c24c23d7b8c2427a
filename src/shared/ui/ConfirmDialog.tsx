import {FocusScope, useKeyboardDismissable} from '@gluestack-ui/utils/aria';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {shadows} from '@/shared/theme/shadows';
import {Button} from './Button';
import {answerQuestion, type Question} from './confirm';
import {Scrim} from './Scrim';
import {Text} from './Text';

const dismiss = (): void => answerQuestion(false);

/** A tap beside it does nothing, or a double tap on the button that asks would dismiss it unread. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  tone,
}: Question): ReactNode {
  const {t} = useTranslation();
  useKeyboardDismissable({enabled: true, callback: dismiss});
  useEffect(() => void KeyboardController.dismiss(), []);

  return (
    <View
      accessibilityViewIsModal
      className="absolute inset-0 items-center justify-center px-5 py-12">
      <Scrim />
      <FocusScope contain restoreFocus autoFocus>
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          className="max-h-full w-full max-w-[420px] gap-5 rounded-3xl bg-card p-5"
          style={shadows.floating}>
          <ScrollView className="grow-0" contentContainerClassName="gap-2">
            <Text variant="title" role="heading">
              {title}
            </Text>
            {!!message && <Text tone="muted">{message}</Text>}
          </ScrollView>
          <View className="flex-row flex-wrap gap-2">
            <Button
              testID="dismiss"
              tone="neutral"
              className="max-w-full grow"
              label={cancelLabel ?? t('common.cancel')}
              onPress={dismiss}
            />
            <Button
              testID="confirm"
              tone={tone}
              className="max-w-full grow"
              label={confirmLabel}
              onPress={() => answerQuestion(true)}
            />
          </View>
        </View>
      </FocusScope>
    </View>
  );
}
