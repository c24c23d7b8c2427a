/** Milliseconds since the epoch. Server times keep their microseconds as a fraction. */
export type Instant = number;

/** A calendar date as YYYY-MM-DD. */
export type LocalDate = string;

export const languages = ['nl', 'fr', 'en'] as const;
export type Language = (typeof languages)[number];

export interface StoredRecord {
  /** The document's id. It is not stored as a field. */
  id: string;
  /** Per install, the number of its last batch that wrote the record. The queue sets it. */
  stamps?: Record<string, number>;
  /** Goes up by one each time a callable writes the record. */
  revision?: number;
}

export interface CompanyRecord extends StoredRecord {
  companyId: string;
}

export interface DriverRecord extends CompanyRecord {
  driverId: string;
}
