import {AppState, Linking, Platform} from 'react-native';
import {isLocationEnabled} from 'react-native-device-info';
import {
  check,
  checkLocationAccuracy,
  openSettings,
  request,
  requestMultiple,
} from 'react-native-permissions';
import type {LocationPermission} from './locationContract';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
const ALWAYS = 'ios.permission.LOCATION_ALWAYS';

type Grant = Omit<LocationPermission, 'switchedOff'>;

async function androidGrant(): Promise<Grant> {
  if ((await check(FINE)) !== 'granted') {
    const coarse = (await check(COARSE)) === 'granted';
    return {access: coarse ? 'approximate' : 'refused', canAsk: true};
  }
  // It is `unavailable` before Android 10, where one permission covers both.
  return (await check(BACKGROUND)) === 'denied'
    ? {access: 'whileInUse', canAsk: true}
    : {access: 'always', canAsk: false};
}

async function iosGrant(): Promise<Grant> {
  const whenInUse = await check(WHEN_IN_USE);
  if (whenInUse !== 'granted')
    return {access: 'refused', canAsk: whenInUse === 'denied'};
  if ((await checkLocationAccuracy()) === 'reduced')
    return {access: 'approximate', canAsk: false};
  const always = await check(ALWAYS);
  return {
    access: always === 'granted' ? 'always' : 'whileInUse',
    canAsk: always === 'denied',
  };
}

export async function readLocationPermission(): Promise<LocationPermission> {
  const grant = await (Platform.OS === 'ios' ? iosGrant() : androidGrant());
  return {...grant, switchedOff: !(await isLocationEnabled())};
}

/** Foreground first. Both systems ignore a background request that comes with it. */
export async function requestLocationPermission(): Promise<void> {
  const ios = Platform.OS === 'ios';
  await (ios ? request(WHEN_IN_USE) : requestMultiple([FINE, COARSE]));
  const {access} = await readLocationPermission();
  if (access === 'whileInUse') await request(ios ? ALWAYS : BACKGROUND);
}

/** Permissions change in the system's settings, so the moment to look is on return. */
export function onLocationPermissionChange(listener: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    }),
    // Android's quick settings cover the app without making it inactive.
    ...(Platform.OS === 'android'
      ? [AppState.addEventListener('focus', listener)]
      : []),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** Null where an app cannot open the settings. */
export const openLocationSettings:
  ((problem: {switchedOff: boolean}) => Promise<void>) | null = ({
  switchedOff,
}) =>
  switchedOff && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : openSettings();
