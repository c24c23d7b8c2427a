import {randomUUID} from 'node:crypto';
import type {Message, ReadMarker} from '../../src/domain/chat/records';
import {markerIdOf} from '../../src/domain/chat/conversationId';
import type {Order, User} from '../../src/domain/company/records';
import {blankActivity, blankStop} from '../../src/domain/day/blanks';
import {HOUR} from '../../src/domain/day/dates';
import type {
  Activity,
  DayLock,
  Place,
  Stop,
  Workday,
} from '../../src/domain/day/records';
import type {PointChunk} from '../../src/domain/track/records';

// Valid records to put on the server, each with a new id.

export const START = Date.parse('2026-03-02T06:00+01:00');

const ownedBy = ({id, companyId}: User) => ({
  id: randomUUID(),
  companyId,
  driverId: id,
});

const partOf = ({id, companyId, driverId}: Workday) => ({
  id: randomUUID(),
  companyId,
  driverId,
  workdayId: id,
});

export const aWorkday = (
  driver: User,
  fields: Partial<Workday> = {},
): Workday => ({
  ...ownedBy(driver),
  date: '2026-03-02',
  vehicleId: 'truck',
  trailerId: null,
  startOdometer: 120450,
  disputedOdometer: null,
  endOdometer: null,
  startedAt: START,
  closedAt: null,
  amended: [],
  gpsKm: 0,
  gpsCoverage: 'none',
  status: 'open',
  reviewComment: null,
  reviewedBy: null,
  live: {state: 'driving', since: START, stopName: null, missing: {}},
  updatedAt: START,
  ...fields,
});

/** What Submit changes on a workday. */
export const SUBMITTED = {
  status: 'submitted',
  closedAt: START + 8 * HOUR,
  endOdometer: 120700,
} as const;

export const aLock = (day: Workday): DayLock => ({
  ...partOf(day),
  id: `${day.driverId}_${day.date}`,
  date: day.date,
});

export const aStop = (day: Workday, fields: Partial<Stop> = {}): Stop => ({
  ...blankStop(randomUUID(), day, day.startedAt + HOUR),
  ...fields,
});

export const anActivity = (
  day: Workday,
  fields: Partial<Activity> = {},
): Activity => ({
  ...blankActivity(randomUUID(), day, 'break', day.startedAt + 2 * HOUR),
  ...fields,
});

/** A point at each time, each adding a kilometre. */
export const aChunk = (
  day: Workday,
  times = [day.startedAt + HOUR],
): PointChunk => ({
  ...partOf(day),
  fromAt: Math.min(...times),
  toAt: Math.max(...times),
  points: times.map(at => ({at, lat: 51, lng: 4, accuracyM: 5, metres: 1000})),
});

export const aPlace = (creator: User, fields: Partial<Place> = {}): Place => ({
  id: randomUUID(),
  companyId: creator.companyId,
  createdBy: creator.id,
  customerId: null,
  label: 'North gate',
  lat: 51,
  lng: 4,
  radiusM: 150,
  address: null,
  timezone: null,
  ...fields,
});

export const anOrder = (driver: User, fields: Partial<Order> = {}): Order => ({
  ...ownedBy(driver),
  date: '2026-03-02',
  sequence: 1,
  customerId: null,
  address: 'Kaai 1, Gent',
  lat: null,
  lng: null,
  reference: 'REF-1',
  type: 'delivery',
  notes: null,
  status: 'planned',
  ...fields,
});

export function aMessage(
  sender: User,
  conversationId: string,
  fields: Partial<Message> = {},
): Message {
  const id = randomUUID();
  return {
    id,
    companyId: sender.companyId,
    conversationId,
    senderId: sender.id,
    clientId: id,
    text: 'On my way',
    writtenAt: START,
    sentAt: START,
    ordinal: 1,
    ...fields,
  };
}

export const aMarker = (
  user: User,
  conversationId: string,
  readUpToAt = START,
): ReadMarker => ({
  id: markerIdOf(conversationId, user.id),
  companyId: user.companyId,
  conversationId,
  userId: user.id,
  readUpToAt,
});

export const aCursor = (user: User, prev: number, seq: number) => ({
  id: `${user.id}_install`,
  companyId: user.companyId,
  userId: user.id,
  prev,
  seq,
  changeIds: [randomUUID()],
});
