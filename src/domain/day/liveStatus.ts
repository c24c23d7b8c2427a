import type {Instant} from '../records/base';
import type {RecordView} from '../records/tables';
import {isBreakOrTraffic} from './kinds';
import {missingCountsOf} from './missing';
import type {LiveStatus, Sheet} from './records';
import {openStopOf, runningActivityOf, stopNameOf} from './sheet';

function drivingSince({workday, stops, activities}: Sheet): Instant {
  return [
    ...stops.map(stop => stop.departedAt),
    ...activities
      .filter(({kind}) => isBreakOrTraffic(kind))
      .map(activity => activity.endedAt),
  ].reduce<Instant>(
    (latest, at) => Math.max(latest, at ?? latest),
    workday.startedAt,
  );
}

export function liveStatusOf(sheet: Sheet, view: RecordView): LiveStatus {
  const missing = missingCountsOf(sheet);
  const {closedAt} = sheet.workday;
  if (closedAt !== null)
    return {state: 'closed', since: closedAt, stopName: null, missing};

  const stop = openStopOf(sheet);
  const running = runningActivityOf(sheet);
  const stopName = stop ? stopNameOf(stop, view) : null;
  if (running && isBreakOrTraffic(running.kind))
    return {state: running.kind, since: running.startedAt, stopName, missing};
  return stop
    ? {state: 'at_stop', since: stop.arrivedAt, stopName, missing}
    : {state: 'driving', since: drivingSince(sheet), stopName, missing};
}
