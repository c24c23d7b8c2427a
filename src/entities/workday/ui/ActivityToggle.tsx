import CircleStop from 'lucide-react-native/icons/circle-stop';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TimedKind} from '@/domain/day/kinds';
import type {Activity} from '@/domain/day/records';
import type {Instant} from '@/domain/records/base';
import {formatDuration} from '@/shared/i18n/format';
import {useNow} from '@/shared/lib/useNow';
import {toggleActivity} from '../model/dayActions';
import {ActionTile, type TileLook} from './ActionTile';
import {activityIcons} from './activityIcons';

export const startOf = (
  kind: TimedKind,
  running: Activity | undefined,
): Instant | undefined =>
  running?.kind === kind ? running.startedAt : undefined;

function Elapsed({since}: {since: Instant}): ReactNode {
  return formatDuration(useNow() - since);
}

interface Props extends TileLook {
  kind: TimedKind;
  /** Set while it runs. */
  since: Instant | undefined;
}

/** One button to start and to end. While it runs it shows a stop sign and the duration. */
export const ActivityToggle = memo(function ActivityToggle({
  kind,
  since,
  ...tile
}: Props): ReactNode {
  const {t} = useTranslation();
  const isRunning = since !== undefined;
  return (
    <ActionTile
      {...tile}
      label={t(`day.kind.${kind}`)}
      icon={isRunning ? CircleStop : activityIcons[kind]}
      solid={isRunning}
      checked={isRunning}
      detail={isRunning && <Elapsed since={since} />}
      onPress={() => toggleActivity(kind, isRunning)}
    />
  );
});
