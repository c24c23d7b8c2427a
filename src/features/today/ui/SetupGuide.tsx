import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSession} from '@/entities/session/model/sessionStore';
import {useAppNavigation} from '@/shared/navigation/routes';
import {ListGroup} from '@/shared/ui/ListGroup';
import {ListRow} from '@/shared/ui/ListRow';
import {Text} from '@/shared/ui/Text';
import {setupSteps, type SetupProgress} from '../model/useSetupProgress';

export function SetupGuide({done}: {done: SetupProgress}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const code = useSession(({company}) => company?.code);
  return (
    <ListGroup testID="setup-guide">
      <View className="gap-1 p-4">
        <Text variant="title" role="heading">
          {t('today.setup.title')}
        </Text>
        <Text tone="muted">
          {t('today.setup.intro', {menu: t('nav.titles.Admin')})}
        </Text>
      </View>
      {setupSteps.map(table => (
        <ListRow
          key={table}
          testID={`setup-${table}`}
          icon={done[table] ? CircleCheck : Circle}
          title={t(`today.setup.${table}.action`)}
          subtitle={
            done[table]
              ? t('today.setup.done')
              : t(`today.setup.${table}.why`, {code})
          }
          onPress={() => navigation.navigate('AdminEdit', {table})}
        />
      ))}
    </ListGroup>
  );
}
