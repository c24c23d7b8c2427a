import {Refused} from '@/domain/changes/server';

/** Codes that would come back for the same request. All others pass with time. */
const FINAL_CODES = [
  'permission-denied',
  'not-found',
  'invalid-argument',
  'failed-precondition',
  'already-exists',
];

export const codeOf = (error: unknown): string =>
  String((error as {code?: unknown}).code);

export function classifyFirestoreError(error: unknown): unknown {
  return FINAL_CODES.includes(codeOf(error)) ? new Refused() : error;
}

export function classifyCallableError(error: unknown): unknown {
  const reason = (error as {details?: {reason?: unknown}}).details?.reason;
  // The SDK calls without a token when it cannot refresh one.
  return typeof reason === 'string' &&
    codeOf(error) !== 'functions/unauthenticated'
    ? new Refused(reason)
    : error;
}
