import CircleStop from 'lucide-react-native/icons/circle-stop';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TimedKind} from '@/domain/day/kinds';
import type {Activity} from '@/domain/day/records';
import type {Instant} from '@/domain/records/base';
import {formatDuration} from '@/shared/i18n/format';
import {useNow} from '@/shared/lib/useNow';
import {toggleActivity} from '../model/dayActions';
import {ActionTile, type TileProps} from './ActionTile';
import {activityIcons} from './activityIcons';

function Elapsed({since}: {since: Instant}): ReactNode {
  return formatDuration(useNow() - since);
}

interface Props extends Pick<
  TileProps,
  'tone' | 'size' | 'className' | 'testID'
> {
  kind: TimedKind;
  /** Whatever activity runs now. */
  running: Activity | undefined;
}

/** One button to start and to end. While it runs it shows a stop sign and the duration. */
export function ActivityToggle({kind, running, ...tile}: Props): ReactNode {
  const {t} = useTranslation();
  const isRunning = running?.kind === kind;
  return (
    <ActionTile
      {...tile}
      label={t(`day.kind.${kind}`)}
      icon={isRunning ? CircleStop : activityIcons[kind]}
      solid={isRunning}
      checked={isRunning}
      detail={isRunning && <Elapsed since={running.startedAt} />}
      onPress={() => toggleActivity(kind, isRunning)}
    />
  );
}
