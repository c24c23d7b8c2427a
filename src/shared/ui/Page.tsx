import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {useContext, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TabBarHeight} from '@/shared/navigation/tabBarHeight';

/** Room under a focused field, so that its error shows too. */
const FIELD_CLEARANCE = 56;

interface Props {
  children: ReactNode;
  /** Pinned to the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** False for a screen with its own list. The page then adds no padding. */
  scroll?: boolean;
  /** Uses a tablet's full width. */
  wide?: boolean;
  testID?: string;
}

export function Page({
  children,
  footer,
  scroll = true,
  wide,
  testID,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const {bottom} = insets;
  const tabBarHeight = useContext(TabBarHeight);
  const [footerHeight, setFooterHeight] = useState(0);
  const column = cn('w-full self-center', !wide && 'max-w-[720px]');
  const paddingBottom = footer ? 0 : bottom;

  return (
    <View
      testID={testID}
      className="flex-1 bg-page"
      style={{paddingLeft: insets.left, paddingRight: insets.right}}>
      {scroll ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          bottomOffset={FIELD_CLEARANCE + (footer ? footerHeight : 0)}
          contentContainerStyle={{flexGrow: 1, paddingBottom}}>
          <View className={cn(column, 'grow gap-4 p-4')}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className={cn(column, 'flex-1')} style={{paddingBottom}}>
          {children}
        </View>
      )}
      {!!footer && (
        <KeyboardStickyView offset={{opened: bottom + tabBarHeight}}>
          <View
            className="border-t border-line bg-card"
            style={{paddingBottom: bottom}}>
            <View
              className={cn(column, 'gap-2 px-4 py-3')}
              onLayout={event =>
                setFooterHeight(event.nativeEvent.layout.height)
              }>
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
