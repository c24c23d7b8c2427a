import type {StopType} from '../company/records';
import type {
  CompanyRecord,
  DriverRecord,
  Instant,
  LocalDate,
} from '../records/base';

/** Upper bounds on what a driver enters. firestore.rules holds the same. */
export const dayLimits = {
  odometer: 9_999_999,
  litres: 2000,
  count: 999,
  label: 100,
  consignmentNo: 50,
  notes: 1000,
} as const;

export interface Place extends CompanyRecord {
  createdBy: string;
  customerId: string | null;
  label: string;
  /** Null for a place that was named without location. */
  lat: number | null;
  lng: number | null;
  radiusM: number;
  address: string | null;
  timezone: string | null;
}

export type SheetState = 'open' | 'submitted' | 'returned' | 'approved';

export type MissingField =
  'place' | 'odometer' | 'consignmentNo' | 'count' | 'litres';

/** What Manager Today shows, so that it reads one document per driver. */
export interface LiveStatus {
  state: 'driving' | 'at_stop' | 'break' | 'traffic' | 'closed';
  since: Instant;
  /** The open stop's customer or place. */
  stopName: string | null;
  /** How many records lack each field. Fields that none lacks are left out. */
  missing: Partial<Record<MissingField, number>>;
}

/** The time fields that were entered or changed afterwards, instead of tapped. */
type AmendedTimes<F extends string> = readonly F[];

export interface Workday extends DriverRecord {
  date: LocalDate;
  /** The truck and trailer at the start. Swaps are activities. */
  vehicleId: string;
  trailerId: string | null;
  startOdometer: number;
  /** The truck's last reading, when the driver reported it as wrong. */
  disputedOdometer: number | null;
  endOdometer: number | null;
  startedAt: Instant;
  closedAt: Instant | null;
  amended: AmendedTimes<'startedAt' | 'closedAt'>;
  gpsKm: number;
  gpsCoverage: 'none' | 'partial' | 'full';
  status: SheetState;
  reviewComment: string | null;
  reviewedBy: string | null;
  /** The queue derives it anew for every batch that it sends. */
  live: LiveStatus;
  /** Server time of the driver's last batch. Null until the office has the day. */
  updatedAt: Instant | null;
}

/** Holds a driver to one open day per date. Its id is `{driverId}_{date}`. */
export interface DayLock extends DriverRecord {
  date: LocalDate;
  workdayId: string;
}

export interface Stop extends DriverRecord {
  workdayId: string;
  orderId: string | null;
  placeId: string | null;
  customerId: string | null;
  arrivedAt: Instant;
  departedAt: Instant | null;
  amended: AmendedTimes<'arrivedAt' | 'departedAt'>;
  odometer: number | null;
  type: StopType;
  consignmentNo: string | null;
  pallets: number | null;
  rollContainers: number | null;
  notes: string | null;
}

export const activityKinds = [
  'load',
  'unload',
  'wait',
  'refuel',
  'wash',
  'trailer_swap',
  'truck_swap',
  'tank_cleaning',
  'break',
  'traffic',
] as const;
export type ActivityKind = (typeof activityKinds)[number];

export interface Activity extends DriverRecord {
  workdayId: string;
  stopId: string | null;
  kind: ActivityKind;
  startedAt: Instant;
  endedAt: Instant | null;
  amended: AmendedTimes<'startedAt' | 'endedAt'>;
  litres: number | null;
  newVehicleId: string | null;
  /** On a trailer swap, null means driving on without a trailer. */
  newTrailerId: string | null;
  /** On a truck swap, the old truck's last reading. */
  odometer: number | null;
  /** On a truck swap, the new truck's first reading. */
  newOdometer: number | null;
  /** The new truck's last reading, when the driver reported it as wrong. */
  disputedOdometer: number | null;
}

/** A workday with its records, in no particular order. */
export interface Sheet {
  workday: Workday;
  stops: readonly Stop[];
  activities: readonly Activity[];
}
