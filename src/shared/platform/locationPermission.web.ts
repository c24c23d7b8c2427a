import {currentFix} from './location';
import type {LocationPermission} from './locationContract';

/** Safari and Firefox go on reporting `prompt` after "allow this time". */
let allowedThisTime = false;

const queryStatus = (): Promise<PermissionStatus> =>
  navigator.permissions.query({name: 'geolocation'});

/** A browser has one permission, which lasts while the page is open. */
export async function readLocationPermission(): Promise<LocationPermission> {
  const {state} = await queryStatus();
  const granted =
    state === 'granted' || (state === 'prompt' && allowedThisTime);
  return {
    access: granted ? 'always' : 'refused',
    canAsk: !granted && state === 'prompt',
    switchedOff: false,
  };
}

export async function requestLocationPermission(): Promise<void> {
  allowedThisTime = (await currentFix()) !== null;
}

export function onLocationPermissionChange(listener: () => void): () => void {
  const status = queryStatus();
  void status.then(it => it.addEventListener('change', listener));
  return () =>
    void status.then(it => it.removeEventListener('change', listener));
}

export const openLocationSettings = null;
