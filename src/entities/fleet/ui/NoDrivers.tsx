import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useUser} from '@/entities/session/model/sessionStore';
import {useAppNavigation} from '@/shared/navigation/routes';
import {EmptyState} from '@/shared/ui/EmptyState';

export function NoDrivers(): ReactNode {
  const {t} = useTranslation();
  const {isAdmin} = useUser();
  const navigation = useAppNavigation();
  const add = {
    label: t('today.setup.users.action'),
    onPress: () => navigation.navigate('AdminEdit', {table: 'users'}),
  };
  return (
    <EmptyState
      icon={Users}
      message={t('today.noDrivers')}
      action={isAdmin ? add : undefined}
    />
  );
}
