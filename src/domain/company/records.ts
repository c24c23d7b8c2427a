import type {
  CompanyRecord,
  DriverRecord,
  Instant,
  Language,
  LocalDate,
  StoredRecord,
} from '../records/base';

/** All that a company code reveals before sign-in. */
export interface CompanyBrand {
  name: string;
  brandColor: string;
  defaultLanguage: Language;
}

export interface Company extends StoredRecord, CompanyBrand {
  code: string;
  /** The FORMAT_VERSION of the company's documents. */
  formatVersion: number;
}

export const roles = ['driver', 'manager'] as const;
export type Role = (typeof roles)[number];

/** The document's id, `authSubject` and the Firebase uid are one uuid. */
export interface User extends CompanyRecord {
  authSubject: string;
  email: string;
  displayName: string;
  role: Role;
  isAdmin: boolean;
  /** Null follows the company's default. */
  language: Language | null;
  active: boolean;
}

export function isActiveDriver({active, role}: User): boolean {
  return active && role === 'driver';
}

/** Retired records leave the pickers but stay, so that old sheets can name them. */
interface Retirable extends CompanyRecord {
  retired: boolean;
}

export interface Vehicle extends Retirable {
  plate: string;
  lastOdometer: number;
  /** When that reading was taken or corrected. An older sheet never replaces it. */
  lastOdometerAt: Instant;
}

export interface Trailer extends Retirable {
  plate: string;
}

export interface Customer extends Retirable {
  name: string;
  tankCleaningEnabled: boolean;
}

export const stopTypes = ['pickup', 'delivery', 'other'] as const;
export type StopType = (typeof stopTypes)[number];

export type OrderStatus = 'planned' | 'in_progress' | 'done' | 'cancelled';

export interface Order extends DriverRecord {
  date: LocalDate;
  sequence: number;
  customerId: string | null;
  address: string;
  lat: number | null;
  lng: number | null;
  reference: string;
  type: StopType;
  notes: string | null;
  status: OrderStatus;
}
