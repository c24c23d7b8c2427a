import {sortBy} from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {deleteActivity} from '@/domain/day/activityCommands';
import type {Activity, Sheet} from '@/domain/day/records';
import {performOrTell} from '@/entities/workday/model/oneTap';
import {activityIcons} from '@/entities/workday/ui/activityIcons';
import {formatTime, formatTimeOn} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Field} from '@/shared/ui/Field';
import {IconButton} from '@/shared/ui/IconButton';
import {ListGroup} from '@/shared/ui/ListGroup';
import {ListRow} from '@/shared/ui/ListRow';
import {confirmDelete} from '../model/confirmDelete';

function ActivityRow({activity}: {activity: Activity}): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {id, workdayId, kind, startedAt, endedAt} = activity;
  const name = t(`day.kind.${kind}`);
  const time = formatTime(startedAt);
  const until =
    endedAt && endedAt > startedAt
      ? ` – ${formatTimeOn(endedAt, startedAt)}`
      : '';
  return (
    <View className="flex-row items-center pr-1">
      <View className="flex-1">
        <ListRow
          testID="stop-activity"
          icon={activityIcons[kind]}
          title={name}
          subtitle={endedAt === null ? t('day.since', {time}) : time + until}
          onPress={() => navigate('EditActivity', {workdayId, activityId: id})}
        />
      </View>
      <IconButton
        testID="stop-activity-delete"
        icon={Trash}
        tone="danger"
        label={`${t('common.delete')}, ${name}`}
        onPress={async () => {
          if (await confirmDelete(kind))
            await performOrTell(deleteActivity(workdayId, id));
        }}
      />
    </View>
  );
}

export function StopActivities({
  sheet,
  stopId,
}: {
  sheet: Sheet;
  stopId: string;
}): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const activities = sheet.activities.filter(
    activity => activity.stopId === stopId,
  );
  return (
    <Field label={t('stops.activities')}>
      <ListGroup>
        {sortBy(activities, ['startedAt']).map(activity => (
          <ActivityRow key={activity.id} activity={activity} />
        ))}
        <ListRow
          testID="stop-add-activity"
          icon={Plus}
          title={t('stops.addActivity')}
          onPress={() =>
            navigate('EditActivity', {workdayId: sheet.workday.id, stopId})
          }
        />
      </ListGroup>
    </Field>
  );
}
