import {useIsFocused, useRoute} from '@react-navigation/native';
import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SyncBadge} from '@/entities/ledger/ui/SyncBadge';
import type {ScreenName} from '@/shared/navigation/routes';
import {headerHeading, Text} from '@/shared/ui/Text';

interface Props {
  options: Pick<NativeStackNavigationOptions, 'title' | 'headerTitle'> & {
    headerRight?: (props: {canGoBack: boolean}) => ReactNode;
  };
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function AppHeader({options, leading, trailing}: Props): ReactNode {
  const {t} = useTranslation();
  const {top, left, right} = useSafeAreaInsets();
  const focused = useIsFocused();
  const name = useRoute().name as ScreenName;
  const {
    title = t(`nav.titles.${name}`),
    headerTitle = title,
    headerRight,
  } = options;

  return (
    <View
      role="banner"
      className="bg-brand"
      style={{paddingTop: top, paddingLeft: left, paddingRight: right}}>
      <View className="min-h-14 flex-row items-center gap-1 px-1">
        {leading || <View className="w-2" />}
        <View className="flex-1">
          {typeof headerTitle === 'function' ? (
            headerTitle({children: title})
          ) : (
            <Text {...headerHeading} numberOfLines={2}>
              {headerTitle}
            </Text>
          )}
        </View>
        {focused && (
          <>
            <SyncBadge />
            {headerRight?.({canGoBack: !!leading})}
            {trailing || <View className="w-1" />}
          </>
        )}
      </View>
    </View>
  );
}
