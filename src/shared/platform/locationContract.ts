import type {Fix} from '@/domain/track/records';

export interface LocationPermission {
  /** Only `always` allows tracking. `whileInUse` allows one position at a tap. */
  access: 'always' | 'whileInUse' | 'approximate' | 'refused';
  /** The system may still show a prompt. Android does not tell until it is asked. */
  canAsk: boolean;
  /** Location is off for the whole device. */
  switchedOff: boolean;
}

/** Delivers fixes until the function it returns is called. */
export type FixSource = (
  onFix: (fix: Fix) => void,
  onTrouble: () => void,
) => () => void;

export interface Reading {
  coords: {latitude: number; longitude: number; accuracy: number};
  timestamp: number;
}

export const ONE_FIX_OPTIONS = {
  enableHighAccuracy: true,
  maximumAge: 10_000,
  timeout: 15_000,
};

export function fixOf({coords}: Reading, at: number): Fix {
  return {
    at: Math.round(at),
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
  };
}
