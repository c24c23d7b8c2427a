import type {Fix} from '@/domain/track/records';
import {
  fixOf,
  ONE_FIX_OPTIONS,
  type FixSource,
  type Reading,
} from './locationContract';

const STANDING_STILL_MS = 15_000;

/**
 * A browser reports only changes of position, and none to a hidden page. Its
 * silence therefore means standing still for as long as the page stays visible.
 */
export const watchFixes: FixSource = (onFix, onTrouble) => {
  let repeat: ReturnType<typeof setTimeout> | undefined;
  let watcher: number;

  const deliver = (reading: Reading): void => {
    clearTimeout(repeat);
    if (!document.hidden)
      repeat = setTimeout(() => deliver(reading), STANDING_STILL_MS);
    onFix(fixOf(reading, Date.now()));
  };
  const fail = (): void => {
    clearTimeout(repeat);
    onTrouble();
  };
  const start = (): void => {
    watcher = navigator.geolocation.watchPosition(deliver, fail, {
      enableHighAccuracy: true,
      maximumAge: ONE_FIX_OPTIONS.maximumAge,
    });
  };
  const stop = (): void => {
    clearTimeout(repeat);
    navigator.geolocation.clearWatch(watcher);
  };
  const restart = (): void => {
    stop();
    start();
  };

  start();
  document.addEventListener('visibilitychange', restart);
  return () => {
    document.removeEventListener('visibilitychange', restart);
    stop();
  };
};

export function currentFix(): Promise<Fix | null> {
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      reading => resolve(fixOf(reading, Date.now())),
      () => resolve(null),
      ONE_FIX_OPTIONS,
    ),
  );
}
