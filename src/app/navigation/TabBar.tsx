import {cn} from '@gluestack-ui/utils/nativewind-utils';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import Truck from 'lucide-react-native/icons/truck';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '@/shared/ui/Icon';
import {Tappable} from '@/shared/ui/Tappable';
import {Text} from '@/shared/ui/Text';
import type {Section} from './access';
import {openSection, testIdOf} from './sections';
import {UnreadTotal} from './UnreadTotal';

const tabs = [
  {section: 'Home', icon: Truck},
  {section: 'Orders', icon: Route},
  {section: 'Messages', icon: MessageCircle},
  {section: 'Sheet', icon: ClipboardList},
] as const;

export function TabBar({active}: {active: Section}): ReactNode {
  const {t} = useTranslation();
  return (
    <View
      role="tablist"
      className="w-full max-w-[720px] flex-row self-center px-1">
      {tabs.map(({section, icon}) => {
        const selected = section === active;
        const tone = selected ? 'brand' : 'muted';
        return (
          <Tappable
            key={section}
            testID={testIdOf(section)}
            role="tab"
            aria-selected={selected}
            className="min-h-14 min-w-[22%] shrink grow items-center justify-center gap-0.5 py-1"
            onPress={() => openSection(section)}>
            <View
              className={cn(
                'h-7 w-14 items-center justify-center rounded-2xl',
                selected ? 'bg-brand-soft' : 'bg-card',
              )}>
              <Icon as={icon} tone={tone} />
              {section === 'Messages' && (
                <UnreadTotal className="absolute -top-1 left-8" />
              )}
            </View>
            <Text
              variant="label"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              className="text-[12px] leading-[16px]">
              {t(`nav.titles.${section}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
