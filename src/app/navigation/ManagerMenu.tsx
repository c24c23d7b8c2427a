import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSession, useUser} from '@/entities/session/model/sessionStore';
import {signOutSafely} from '@/features/preferences/model/signOutSafely';
import {Divider} from '@/shared/ui/Divider';
import {Tappable} from '@/shared/ui/Tappable';
import {Text} from '@/shared/ui/Text';
import {accessOf, type Section} from './access';
import {testIdOf} from './sections';
import {UnreadTotal} from './UnreadTotal';

const ITEM = 'min-h-12 flex-row items-center gap-2 rounded-xl px-3 py-1';

interface Props {
  active: Section;
  /** False while it waits off the screen in a closed drawer. */
  shown: boolean;
  onChoose: (section: Section) => void;
}

export function ManagerMenu({active, shown, onChoose}: Props): ReactNode {
  const {t} = useTranslation();
  const {top, bottom, left} = useSafeAreaInsets();
  const user = useUser();
  const companyName = useSession(session => session.company?.name);
  const tabIndex = shown ? 0 : -1;

  return (
    <View role="navigation" aria-hidden={!shown} className="flex-1 bg-card">
      <View className="bg-brand" style={{paddingTop: top, paddingLeft: left}}>
        <View className="min-h-14 justify-center px-5">
          <Text variant="strong" on="brand" numberOfLines={2}>
            {companyName}
          </Text>
        </View>
      </View>
      <ScrollView
        className="border-r border-line"
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: bottom,
          paddingLeft: left,
        }}>
        <View className="grow gap-1 p-2">
          {accessOf(user).sections.map(section => {
            const current = section === active;
            return (
              <Tappable
                key={section}
                testID={shown ? testIdOf(section) : undefined}
                tabIndex={tabIndex}
                aria-current={current && 'page'}
                accessibilityState={{selected: current}}
                className={cn(ITEM, current ? 'bg-brand-soft' : 'bg-card')}
                onPress={() => onChoose(section)}>
                <Text
                  variant={current ? 'strong' : 'body'}
                  tone={current ? 'brand' : undefined}
                  className="flex-1">
                  {t(`nav.titles.${section}`)}
                </Text>
                {shown && section === 'Messages' && <UnreadTotal />}
              </Tappable>
            );
          })}
        </View>
        <Divider />
        <View className="p-2">
          <Text variant="caption" tone="muted" className="px-3 pt-2">
            {user.displayName}
          </Text>
          <Tappable
            tabIndex={tabIndex}
            className={ITEM}
            onPress={signOutSafely}>
            <Text>{t('preferences.signOut')}</Text>
          </Tappable>
        </View>
      </ScrollView>
    </View>
  );
}
