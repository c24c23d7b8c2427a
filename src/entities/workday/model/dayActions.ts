import type {TimedKind} from '@/domain/day/kinds';
import type {Position} from '@/domain/day/places';
import {
  arriveAtStop,
  departFromStop,
  endActivity,
  locateStop,
  startActivity,
  type Arrival,
} from '@/domain/day/tapCommands';
import type {Instant} from '@/domain/records/base';
import {perform} from '@/entities/ledger/model/perform';
import {recentFix, takeFix} from '@/entities/track/model/gps';
import {t} from '@/shared/i18n/i18n';
import {oneTap} from './oneTap';

let lastArrival: {stopId: string; position: Position} | undefined;

/** Where Arrive was tapped. A stop may be named long after, and far from there. */
export function arrivalPositionOf(stopId: string | undefined): Position | null {
  return lastArrival && lastArrival.stopId === stopId
    ? lastArrival.position
    : null;
}

async function locate(stopId: string, known: Position | null): Promise<void> {
  const position = known ?? (await takeFix());
  if (!position) return;
  lastArrival = {stopId, position};
  if (!known) await perform(locateStop(stopId, position));
}

/** Saves the time at once. Without a recent position, the place follows when one comes. */
export async function arrive(
  suggested: Omit<Arrival, 'position'> = {},
): Promise<void> {
  const position = recentFix();
  const change = await oneTap(
    'stop',
    t('day.arrive'),
    arriveAtStop({...suggested, position}),
  );
  const stopId = change?.writes.find(({table}) => table === 'stops')?.id;
  if (stopId) void locate(stopId, position);
}

export async function depart({at}: {at?: Instant} = {}): Promise<void> {
  await oneTap('stop', t('day.depart'), departFromStop(at));
}

/** Acts on what the button showed, so that a slow save never turns a start into an end. */
export async function toggleActivity(
  kind: TimedKind,
  isRunning: boolean,
): Promise<void> {
  await oneTap(
    kind,
    t(`day.kind.${kind}`),
    isRunning ? endActivity(kind) : startActivity(kind),
  );
}
