import {sortBy} from 'es-toolkit';
import {update, type Write} from '../changes/writes';
import type {Instant} from '../records/base';
import type {Activity, Sheet, Stop} from './records';
import {spanOfActivity, touches, type NamedSpan} from './spans';

type Ends = ReadonlyMap<string, Instant>;

/**
 * When each record ends that was running at `at`. Where two phones left several
 * running, each ends as the next began, as it would have on one phone.
 */
export function endsOf(spans: readonly NamedSpan[], at: Instant): Ends {
  const running = sortBy(
    spans.filter(({start, end}) => end === null && start <= at),
    ['start'],
  );
  return new Map(
    running.map(({id}, index) => [id, running[index + 1]?.start ?? at]),
  );
}

export function endActivities(
  activities: readonly Activity[],
  at: Instant,
): Write[] {
  const running = activities.filter(({endedAt}) => endedAt === null);
  const ends = endsOf(running.map(spanOfActivity), at);
  return running.flatMap(activity =>
    update('activities', activity, {endedAt: ends.get(activity.id)}),
  );
}

/** What a departure ends: all that runs, but a traffic jam. */
export function endsOnDeparture({activities}: Sheet, at: Instant): Ends {
  return endsOf(
    activities.filter(({kind}) => kind !== 'traffic').map(spanOfActivity),
    at,
  );
}

/** Ends activities, and gives the stop exactly those that fall within its times. */
export function settleActivities(
  {activities}: Sheet,
  stop: Stop,
  ends: Ends = new Map(),
): Write[] {
  const stay = {start: stop.arrivedAt, end: stop.departedAt};
  return activities.flatMap(activity => {
    const endedAt = ends.get(activity.id) ?? activity.endedAt;
    const isFree = activity.stopId === null || activity.stopId === stop.id;
    const isWithin =
      activity.kind !== 'traffic' &&
      touches({start: activity.startedAt, end: endedAt}, stay);
    const stopId = isFree ? (isWithin ? stop.id : null) : activity.stopId;
    return endedAt === activity.endedAt && stopId === activity.stopId
      ? []
      : update('activities', activity, {endedAt, stopId});
  });
}
