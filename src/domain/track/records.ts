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

/** A time that was tracked without a gap. A parked truck's has no points. */
export interface Stretch {
  fromAt: Instant;
  toAt: Instant;
  points: readonly TrackPoint[];
}

/** About six minutes of a workday's points: at most 200. */
export interface PointChunk extends DriverRecord, Stretch {
  workdayId: string;
}
