import {mapValues} from 'es-toolkit';
import type {Instant} from './base';

// Top-level fields whose name ends in "At" are Timestamps in Firestore and
// Instants everywhere else. Nested times are Instants in both.

export type Fields = Record<string, unknown>;

interface TimestampLike {
  seconds: number;
  nanoseconds: number;
}

/** Each Firestore SDK accepts only its own Timestamp class. */
type TimestampClass<T> = new (seconds: number, nanoseconds: number) => T;

const isTimeField = (field: string): boolean => field.endsWith('At');

function toTimestamp<T>(at: Instant, Timestamp: TimestampClass<T>): T {
  const micros = Math.round(at * 1000);
  const seconds = Math.floor(micros / 1e6);
  return new Timestamp(seconds, (micros - seconds * 1e6) * 1000);
}

function toInstant({seconds, nanoseconds}: TimestampLike): Instant {
  return seconds * 1000 + nanoseconds / 1e6;
}

export function encodeField<T>(
  field: string,
  value: unknown,
  Timestamp: TimestampClass<T>,
): unknown {
  return isTimeField(field) && typeof value === 'number'
    ? toTimestamp(value, Timestamp)
    : value;
}

/** A record, or part of one, as Firestore stores it. */
export function encodeRecord<T>(
  record: object,
  Timestamp: TimestampClass<T>,
): Fields {
  const {id: _id, ...fields} = record as Fields;
  return mapValues(fields, (value, field) =>
    encodeField(String(field), value, Timestamp),
  );
}

export function decodeRecord<R>(id: string, stored: Fields): R {
  const fields = mapValues(stored, (value, field) =>
    isTimeField(field) && value ? toInstant(value as TimestampLike) : value,
  );
  return {...fields, id} as R;
}
