import dayjs from 'dayjs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {partiesOf, partnerIdOf} from '@/domain/chat/conversationId';
import {useLiveQuery} from '@/entities/ledger/model/useLiveQuery';
import {useActor} from '@/entities/session/model/sessionStore';
import {LiveStatusPill} from '@/entities/workday/ui/LiveStatusPill';
import {latestWorkday} from '@/shared/firebase/queries/chat';
import {Text} from '@/shared/ui/Text';

function DriverStatus({driverId}: {driverId: string}): ReactNode {
  const {companyId} = useActor();
  const {
    records: [day],
    status,
  } = useLiveQuery(latestWorkday(companyId, driverId));
  if (!day && status !== 'live') return null;
  const isCurrent =
    day && (day.closedAt === null || dayjs().isSame(day.closedAt, 'day'));
  return <LiveStatusPill live={isCurrent ? day.live : null} />;
}

export function ThreadTitle({
  conversationId,
  name,
}: {
  conversationId: string;
  name: string;
}): ReactNode {
  const {t} = useTranslation();
  const partnerId = partnerIdOf(conversationId, useActor().userId);
  const isGroup = partiesOf(conversationId).kind === 'group';
  return (
    <View testID="thread-title" className="shrink py-1">
      <Text role="heading" variant="title" on="brand" numberOfLines={1}>
        {name}
      </Text>
      {isGroup && partnerId ? (
        <DriverStatus driverId={partnerId} />
      ) : (
        <Text variant="caption" on="brand" numberOfLines={1}>
          {t(isGroup ? 'chat.allManagers' : 'chat.private')}
        </Text>
      )}
    </View>
  );
}
