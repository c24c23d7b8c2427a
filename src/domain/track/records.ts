import type {DriverRecord, Instant} from '../records/base';

export interface Fix {
  at: Instant;
  lat: number;
  lng: number;
  accuracyM: number;
}

export interface TrackPoint extends Fix {
  /** What this point added to the day's distance. */
  metres: number;
}

/** About five minutes of a workday's points: at most 200. */
export interface PointChunk extends DriverRecord {
  workdayId: string;
  fromAt: Instant;
  toAt: Instant;
  points: readonly TrackPoint[];
}
