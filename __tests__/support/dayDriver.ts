import {applyWrites, insert} from '@/domain/changes/writes';
import {startDay} from '@/domain/day/dayCommands';
import {MINUTE} from '@/domain/day/dates';
import {liveStatusOf} from '@/domain/day/liveStatus';
import {sheetOf} from '@/domain/day/sheet';
import {editStop} from '@/domain/day/stopCommands';
import {
  arriveAtStop,
  departFromStop,
  endActivity,
  startActivity,
} from '@/domain/day/tapCommands';
import {drivingSinceBreak} from '@/domain/day/timer';
import {undoOf} from '@/domain/day/undo';
import {Shelves} from '@/domain/records/shelves';

export const MONDAY = '2027-03-01';
export const TUESDAY = '2027-03-02';
export const DEPOT = {lat: 51.2, lng: 4.4};

/** An instant, or a Brussels clock time: on Monday unless a date is given. */
export const at = (time, date = MONDAY) =>
  typeof time === 'number' ? time : new Date(`${date}T${time}`).getTime();

/** A driver who runs the day's commands on records in memory. */
export class DayDriver {
  view = new Shelves();
  ids = 0;

  constructor() {
    this.add('vehicles', {
      id: 'A',
      plate: '1-AAA-111',
      lastOdometer: 120400,
      lastOdometerAt: 0,
    });
    this.add('vehicles', {
      id: 'B',
      plate: '1-BBB-222',
      lastOdometer: 88000,
      lastOdometerAt: 0,
    });
    this.add('customers', {
      id: 'dairy',
      name: 'Polder Dairy',
      tankCleaningEnabled: true,
    });
    this.add('customers', {
      id: 'mill',
      name: 'Moulin Doré',
      tankCleaningEnabled: false,
    });
  }

  add(table, record) {
    applyWrites(this.view, [insert(table, {companyId: 'company', ...record})]);
  }

  addPlace(id, fields) {
    this.add('places', {
      id,
      label: id,
      createdBy: 'driver',
      customerId: null,
      address: null,
      radiusM: 150,
      ...DEPOT,
      ...fields,
    });
  }

  addOrder(id, fields) {
    const sequence = this.view.list('orders').length;
    this.add('orders', {
      id,
      driverId: 'driver',
      date: MONDAY,
      sequence,
      address: 'Quay 1',
      type: 'delivery',
      status: 'planned',
      ...fields,
    });
  }

  /** Runs a command and returns its outcome, whatever that is. */
  attempt(time, command) {
    const {view} = this;
    const outcome = command({
      view,
      now: at(time),
      userId: 'driver',
      companyId: 'company',
      newId: () => `id${++this.ids}`,
    });
    if (outcome.change) {
      this.undo = undoOf(view, outcome.change);
      applyWrites(view, outcome.change.writes);
    }
    return outcome;
  }

  /** Runs a command that must be accepted, and returns the id of the record that it added last. */
  do(time, command) {
    const outcome = this.attempt(time, command);
    if (outcome.type !== 'accepted') throw new Error(JSON.stringify(outcome));
    return outcome.change?.writes.findLast(
      ({op, table}) => op === 'insert' && table !== 'dayLocks',
    )?.id;
  }

  start(time, fields) {
    this.id = this.do(
      time,
      startDay({
        vehicleId: 'A',
        trailerId: null,
        startOdometer: 120450,
        ...fields,
      }),
    );
    return this;
  }

  visit(from, to, edit = {}) {
    const stopId = this.do(from, arriveAtStop());
    this.do(from, editStop(this.id, stopId, edit));
    this.do(to, departFromStop());
    return stopId;
  }

  spend(kind, from, to) {
    const activityId = this.do(from, startActivity(kind));
    this.do(to, endActivity(kind));
    return activityId;
  }

  get sheet() {
    return sheetOf(this.view, this.id);
  }

  get live() {
    return liveStatusOf(this.sheet, this.view);
  }

  stop = id => this.view.get('stops', id, this.id);
  activity = id => this.view.get('activities', id, this.id);
  timerMinutes = time => drivingSinceBreak(this.sheet, at(time)) / MINUTE;
}

export const startedDay = (time = '06:00', fields = {}) =>
  new DayDriver().start(time, fields);
