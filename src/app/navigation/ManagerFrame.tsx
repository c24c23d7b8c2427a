import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {useIsTablet} from '@/shared/lib/useIsTablet';
import type {Section} from './access';
import {ManagerMenu} from './ManagerMenu';
import {openSection} from './sections';

/** On a tablet the menu stays beside every screen, stacked ones included. */
export function ManagerFrame({
  section,
  children,
}: PropsWithChildren<{section: Section}>): ReactNode {
  const isTablet = useIsTablet();
  return (
    <View className="flex-1 flex-row">
      {isTablet && (
        <View className="w-60">
          <ManagerMenu shown active={section} onChoose={openSection} />
        </View>
      )}
      <View className="flex-1 overflow-hidden">{children}</View>
    </View>
  );
}
