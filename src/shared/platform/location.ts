import Geolocation from 'react-native-geolocation-service';
import {FIX_INTERVAL_MS} from '@/domain/track/fixes';
import type {Fix} from '@/domain/track/records';
import {
  fixOf,
  ONE_FIX_OPTIONS,
  type FixSource,
  type Reading,
} from './locationContract';

const SAME_CLOCK_MS = 15_000;

const PROVIDER_OPTIONS = {
  enableHighAccuracy: true,
  accuracy: {android: 'high', ios: 'best'},
  distanceFilter: 0,
  // Use GPS alone where Google's location service is off, and show no dialog about it.
  forceRequestLocation: true,
  showLocationDialog: false,
} as const;

/** Sheets run on the phone's clock, while a fix can carry the satellites' time. */
function onPhoneClock(reading: Reading): Fix {
  const now = Date.now();
  const agrees = Math.abs(now - reading.timestamp) <= SAME_CLOCK_MS;
  return fixOf(reading, agrees ? reading.timestamp : now);
}

/** The library applies only the first watcher's options, so run one at a time. */
export const watchFixes: FixSource = (onFix, onTrouble) => {
  const watcher = Geolocation.watchPosition(
    reading => onFix(onPhoneClock(reading)),
    onTrouble,
    {
      ...PROVIDER_OPTIONS,
      interval: FIX_INTERVAL_MS,
      fastestInterval: FIX_INTERVAL_MS,
      showsBackgroundLocationIndicator: true,
    },
  );
  return () => Geolocation.clearWatch(watcher);
};

export function currentFix(): Promise<Fix | null> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      reading => resolve(onPhoneClock(reading)),
      () => resolve(null),
      {...PROVIDER_OPTIONS, ...ONE_FIX_OPTIONS},
    ),
  );
}
