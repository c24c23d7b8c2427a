import {
  AppState,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import {isLocationEnabled} from 'react-native-device-info';
import Geolocation from 'react-native-geolocation-service';
import * as permissions from 'react-native-permissions';

const provider = {
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  getCurrentPosition: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

// The library's own JavaScript runs, on top of a fake of its native module.
NativeModules.RNFusedLocation = provider;
Object.assign(
  Geolocation,
  jest.requireActual('react-native-geolocation-service').default,
);

const ACCESS_THAT_GRANTS = {
  ACCESS_COARSE_LOCATION: ['always', 'whileInUse', 'approximate'],
  LOCATION_WHEN_IN_USE: ['always', 'whileInUse', 'approximate'],
  ACCESS_FINE_LOCATION: ['always', 'whileInUse'],
  ACCESS_BACKGROUND_LOCATION: ['always'],
  LOCATION_ALWAYS: ['always'],
};

const nameOf = permission => permission.split('.').at(-1);

/**
 * A phone's location system. `access` is what the app has now, or `unasked`, and
 * `willGrant` is the most that the driver agrees to in the prompts.
 */
export function fakePhone(os, {access = 'always', willGrant = 'always'} = {}) {
  jest.clearAllMocks();
  const appStateListeners = new Set();
  const phone = {
    access,
    switchedOn: true,
    prompts: [],
    /** The options of the running watcher. */
    watcher: null,
    position: null,
    provider,
    report({at, lat, lng, accuracyM}) {
      phone.position = {
        timestamp: at,
        coords: {latitude: lat, longitude: lng, accuracy: accuracyM},
      };
      if (phone.watcher)
        DeviceEventEmitter.emit('geolocationDidChange', phone.position);
    },
    setAppState(state) {
      AppState.currentState = state;
      appStateListeners.forEach(listener => listener(state));
    },
  };

  Platform.OS = os;
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((event, listener) => {
    if (event === 'change') appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });

  provider.startObserving.mockImplementation(
    options => (phone.watcher = options),
  );
  provider.stopObserving.mockImplementation(() => (phone.watcher = null));
  provider.getCurrentPosition.mockImplementation((_, found, failed) =>
    phone.position ? found(phone.position) : failed({code: 3}),
  );
  isLocationEnabled.mockImplementation(async () => phone.switchedOn);

  permissions.check.mockImplementation(async permission => {
    const name = nameOf(permission);
    if (ACCESS_THAT_GRANTS[name].includes(phone.access)) return 'granted';
    const answered = phone.access === 'refused' || phone.prompts.includes(name);
    return os === 'ios' && answered ? 'blocked' : 'denied';
  });
  permissions.checkLocationAccuracy.mockImplementation(async () =>
    phone.access === 'approximate' ? 'reduced' : 'full',
  );
  const prompt = async asked => {
    const names = [asked].flat().map(nameOf).join(' ');
    phone.prompts.push(names);
    const foregroundOnly = !/BACKGROUND|ALWAYS/.test(names);
    phone.access =
      foregroundOnly && willGrant === 'always' ? 'whileInUse' : willGrant;
  };
  permissions.request.mockImplementation(prompt);
  permissions.requestMultiple.mockImplementation(prompt);
  return phone;
}
