import {accept, type Command} from '../changes/command';
import {insert, update} from '../changes/writes';
import {cutAt, type GpsTotals} from './distance';
import type {Stretch} from './records';

/** Stores the part of a stretch that lies inside the workday. */
export function storeStretch(workdayId: string, stretch: Stretch): Command {
  return ({view, userId, companyId, newId}) => {
    const workday = view.get('workdays', workdayId);
    const inside =
      workday?.driverId === userId &&
      cutAt(stretch, workday.closedAt ?? Infinity);
    const owner = {companyId, driverId: userId, workdayId};
    return accept({
      kind: 'points',
      workdayId,
      writes: inside
        ? [insert('locationPoints', {id: newId(), ...owner, ...inside})]
        : [],
    });
  };
}

export function storeGpsTotals(workdayId: string, totals: GpsTotals): Command {
  return ({view}) => {
    const workday = view.get('workdays', workdayId);
    return accept({
      kind: 'gpsTotal',
      workdayId,
      writes:
        workday?.status === 'open' ? update('workdays', workday, totals) : [],
    });
  };
}
