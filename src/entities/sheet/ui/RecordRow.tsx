import {compact, isEqual} from 'es-toolkit';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isBreakOrTraffic, isFormKind} from '@/domain/day/kinds';
import type {MissingField} from '@/domain/day/records';
import type {TimelineRow} from '@/domain/day/timeline';
import {activityIcons} from '@/entities/workday/ui/activityIcons';
import {stateLooks} from '@/entities/workday/ui/liveStatusLook';
import {activityDetails, stopDetails, useNames} from '../model/rowDetails';
import {MissingFields} from './MissingFields';
import {TimelineEntry} from './TimelineEntry';

export type OpenRow = (row: TimelineRow, focus?: MissingField) => void;

interface Props {
  row: TimelineRow;
  onOpen?: OpenRow;
}

export const RecordRow = memo(function RecordRow({
  row,
  onOpen,
}: Props): ReactNode {
  const {t} = useTranslation();
  const names = useNames(
    row.kind === 'stop'
      ? row.stop
      : {
          vehicleId: row.activity.newVehicleId,
          trailerId: row.activity.newTrailerId,
        },
  );
  const onPress = onOpen && (() => onOpen(row));

  return (
    <View testID="sheet-row">
      {row.kind === 'stop' ? (
        <TimelineEntry
          isMajor
          {...stateLooks.at_stop}
          title={row.name ?? t('sheet.unnamedStop')}
          start={row.start}
          lasts={row}
          details={stopDetails(row.stop, row.name, names)}
          amended={compact(row.stop.amended.map(field => row.stop[field]))}
          onPress={onPress}
        />
      ) : (
        <TimelineEntry
          icon={activityIcons[row.kind]}
          tone={
            isBreakOrTraffic(row.kind) ? stateLooks[row.kind].tone : 'neutral'
          }
          title={t(`day.kind.${row.kind}`)}
          start={row.start}
          lasts={
            isFormKind(row.kind) && row.end === row.start ? undefined : row
          }
          details={activityDetails(row.activity, names)}
          amended={compact(
            row.activity.amended.map(field => row.activity[field]),
          )}
          disputedKm={row.activity.disputedOdometer}
          onPress={onPress}
        />
      )}
      <MissingFields
        fields={row.missing}
        onFill={onOpen && (field => onOpen(row, field))}
      />
    </View>
  );
}, isEqual);
