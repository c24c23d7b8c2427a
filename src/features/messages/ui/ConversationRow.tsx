import dayjs from 'dayjs';
import Headset from 'lucide-react-native/icons/headset';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {partiesOf} from '@/domain/chat/conversationId';
import {timeOf} from '@/domain/chat/thread';
import type {Instant} from '@/domain/records/base';
import {formatDay, formatTime} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Avatar} from '@/shared/ui/Avatar';
import {CountBadge} from '@/shared/ui/CountBadge';
import {Icon} from '@/shared/ui/Icon';
import {Tappable} from '@/shared/ui/Tappable';
import {Text} from '@/shared/ui/Text';
import type {NamedRow} from '../model/useInbox';
import {StateIcon} from './StateIcon';

const formatWhen = (at: Instant): string =>
  dayjs().isSame(at, 'day') ? formatTime(at) : formatDay(at);

function Preview({
  row: {draft, last, state, author, unread},
}: {
  row: NamedRow;
}): ReactNode {
  const {t} = useTranslation();
  if (draft && unread === 0)
    return (
      <Text variant="caption" tone="muted" numberOfLines={1} className="flex-1">
        <Text variant="label" tone="danger">
          {t('chat.draft')}
        </Text>{' '}
        {draft}
      </Text>
    );
  const text = last?.text.replace(/\s+/g, ' ') ?? t('chat.managementHint');
  return (
    <>
      {state && <StateIcon state={state} />}
      <Text
        variant={unread ? 'label' : 'caption'}
        tone={unread ? undefined : 'muted'}
        numberOfLines={1}
        className="flex-1">
        {author ? t('chat.preview', {author, text}) : text}
      </Text>
    </>
  );
}

export function ConversationRow({row}: {row: NamedRow}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {conversationId, partnerId, name, last, unread} = row;
  return (
    <Tappable
      testID="conversation-row"
      onPress={() => navigation.navigate('Thread', {conversationId})}
      className="min-h-[72px] flex-row items-center gap-3 bg-card px-4 py-3">
      <Avatar name={name} icon={partnerId ? undefined : Headset} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Text variant="strong" numberOfLines={1} className="shrink">
            {name}
          </Text>
          {partiesOf(conversationId).kind === 'direct' && (
            <View role="img" aria-label={t('chat.private')}>
              <Icon as={Lock} size={14} tone="muted" />
            </View>
          )}
          {last && (
            <Text
              variant={unread ? 'label' : 'caption'}
              tone={unread ? 'brand' : 'muted'}
              className="ml-auto shrink-0 pl-1">
              {formatWhen(timeOf(last))}
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-1.5">
          <Preview row={row} />
          {unread > 0 && (
            <View role="img" aria-label={t('chat.unread', {count: unread})}>
              <CountBadge testID="unread-count" tone="brand" count={unread} />
            </View>
          )}
        </View>
      </View>
    </Tappable>
  );
}
