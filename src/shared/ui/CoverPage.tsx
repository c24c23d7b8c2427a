import Truck from 'lucide-react-native/icons/truck';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card} from './Card';
import {Icon} from './Icon';
import {Text} from './Text';

/** Keeps the button under the last field above the keyboard. */
const BUTTON_CLEARANCE = 112;

interface Props {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Shown under the card. */
  after?: ReactNode;
  testID?: string;
}

/** A page outside the navigation: one card under a band of the brand colour. */
export function CoverPage({
  title,
  subtitle,
  children,
  after,
  testID,
}: Props): ReactNode {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View testID={testID} role="main" className="flex-1 bg-page">
      <View className="bg-brand" style={{height: top}} />
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        bottomOffset={BUTTON_CLEARANCE}
        contentContainerStyle={{paddingBottom: bottom}}>
        <View className="items-center gap-1 bg-brand px-6 pb-14 pt-8 md:pt-24">
          <Icon as={Truck} size={44} on="brand" />
          <Text
            variant="heading"
            on="brand"
            role="heading"
            className="max-w-full text-center">
            {title}
          </Text>
          {!!subtitle && (
            <Text on="brand" className="text-center">
              {subtitle}
            </Text>
          )}
        </View>
        <View className="-mt-8 w-full max-w-[460px] gap-3 self-center px-4 pb-4">
          <Card className="gap-4">{children}</Card>
          {after}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
