import dayjs from 'dayjs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {partiesOf, partnerIdOf} from '@/domain/chat/conversationId';
import {useLiveQuery} from '@/entities/ledger/model/useLiveQuery';
import {useActor} from '@/entities/session/model/sessionStore';
import {liveStatusLook} from '@/entities/workday/ui/liveStatusLook';
import {latestWorkday} from '@/shared/firebase/queries/chat';
import {headerCaption, headerHeading, Text} from '@/shared/ui/Text';

function DriverStatus({driverId}: {driverId: string}): ReactNode {
  const {companyId} = useActor();
  const {
    records: [day],
    status,
  } = useLiveQuery(latestWorkday(companyId, driverId));
  if (!day && status !== 'live') return null;
  const isCurrent =
    day && (day.closedAt === null || dayjs().isSame(day.closedAt, 'day'));
  return liveStatusLook(isCurrent ? day.live : null).label;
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
      <Text {...headerHeading} numberOfLines={1}>
        {name}
      </Text>
      <Text {...headerCaption} on="brand">
        {isGroup && partnerId ? (
          <DriverStatus driverId={partnerId} />
        ) : (
          t(isGroup ? 'chat.allManagers' : 'chat.private')
        )}
      </Text>
    </View>
  );
}
