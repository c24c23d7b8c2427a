import type {Page} from '@playwright/test';
import type {TestCompany} from '../../__tests__/support/emulatorCompany';
import {
  aLock,
  anActivity,
  aStop,
  aWorkday,
} from '../../__tests__/support/emulatorRecords';
import {
  commitWrites,
  readQuery,
  readRecord,
} from '../../functions/src/lib/admin';
import {insert} from '../../src/domain/changes/writes';
import {localDateOf} from '../../src/domain/day/dates';
import type {Activity, Stop, Workday} from '../../src/domain/day/records';

export const TUESDAY = '2026-03-03';

/** A Brussels clock time, on Monday 2 March 2026 unless a date is given. */
export const at = (time: string, date = '2026-03-02') =>
  Date.parse(`${date}T${time}+01:00`);

export const ENDED = {closedAt: at('16:00'), endOdometer: 120700};

/** Options for `openAs` that stop the device's clock. */
export const clockAt = (now: number) => ({
  prepare: (page: Page) => page.clock.setFixedTime(now),
});

interface Day extends Partial<Workday> {
  stops?: Partial<Stop>[];
  activities?: Partial<Activity>[];
}

/** Puts a day of Driver One on the server. Its stops are at Plain Foods unless they say otherwise. */
export async function recordDay(
  company: TestCompany,
  {stops = [], activities = [], startedAt = at('06:00'), ...fields}: Day = {},
) {
  const day = aWorkday(company.driver1, {
    vehicleId: company.truck1.id,
    date: localDateOf(startedAt),
    startedAt,
    ...fields,
  });
  await commitWrites([
    insert('workdays', day),
    ...(day.status === 'open' ? [insert('dayLocks', aLock(day))] : []),
    ...stops.map(stop =>
      insert('stops', aStop(day, {customerId: company.customer.id, ...stop})),
    ),
    ...activities.map(activity =>
      insert('activities', anActivity(day, activity)),
    ),
  ]);
  return {
    ...day,
    onServer: () => readRecord('workdays', day.id),
    stopsOnServer: () => readQuery({table: 'stops', parentId: day.id}),
    activitiesOnServer: () =>
      readQuery({table: 'activities', parentId: day.id}),
  };
}
