import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {Workday} from '@/domain/day/records';
import {MissingItems} from '@/entities/fleet/ui/MissingItems';
import {useRecord} from '@/entities/ledger/model/useRecords';
import {formatDay, formatTime} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Avatar} from '@/shared/ui/Avatar';
import {ListRow} from '@/shared/ui/ListRow';

export function ReviewRow({workday}: {workday: Workday}): ReactNode {
  const navigation = useAppNavigation();
  const {id, driverId, date, startedAt, closedAt, live} = workday;
  const name = useRecord('users', driverId)?.displayName ?? '';
  const hours = compact([startedAt, closedAt]).map(formatTime).join('–');
  return (
    <ListRow
      testID="review-row"
      leading={<Avatar name={name} />}
      title={name}
      subtitle={`${formatDay(date)} · ${hours}`}
      onPress={() => navigation.navigate('ManagerSheet', {workdayId: id})}>
      <MissingItems missing={live.missing} />
    </ListRow>
  );
}
