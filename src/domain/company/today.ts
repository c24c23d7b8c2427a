import {groupBy, maxBy, sortBy} from 'es-toolkit';
import type {Workday} from '../day/records';
import {openDayOf} from '../day/sheet';
import {isActiveDriver, type User} from './records';

export const todayGroups = ['working', 'waiting', 'finished'] as const;

export interface DriverToday {
  driver: User;
  /** The running day, else the last one that ended today. */
  workday: Workday | undefined;
  group: (typeof todayGroups)[number];
}

/**
 * One entry per active driver, and per anyone else with a day among `workdays`:
 * those that are open or ended today. Within a group, `users` keep their order.
 */
export function driversToday(
  users: readonly User[],
  workdays: readonly Workday[],
): DriverToday[] {
  const daysOf = groupBy(workdays, day => day.driverId);
  const entries = users.flatMap((driver): DriverToday[] => {
    const days = daysOf[driver.id] ?? [];
    const open = openDayOf(days, driver.id);
    if (open) return [{driver, workday: open, group: 'working'}];
    const workday = maxBy(days, day => day.startedAt);
    if (workday) return [{driver, workday, group: 'finished'}];
    return isActiveDriver(driver) ? [{driver, workday, group: 'waiting'}] : [];
  });
  return sortBy(entries, [({group}) => todayGroups.indexOf(group)]);
}
