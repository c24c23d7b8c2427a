import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {groupIdOf} from '@/domain/chat/conversationId';
import {isActiveDriver, type User} from '@/domain/company/records';
import {useAppNavigation} from '@/shared/navigation/routes';
import {IconButton} from '@/shared/ui/IconButton';

/** Opens the driver's conversation with management, if they still have one. */
export function MessageDriverButton({driver}: {driver: User}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (!isActiveDriver(driver)) return null;
  return (
    <IconButton
      testID="message-driver"
      icon={MessageCircle}
      tone="brand"
      label={t('today.message', {name: driver.displayName})}
      onPress={() =>
        navigation.navigate('Thread', {conversationId: groupIdOf(driver.id)})
      }
    />
  );
}
