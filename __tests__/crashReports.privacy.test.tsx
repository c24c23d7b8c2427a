import * as Sentry from '@sentry/react-native';
import {NativeModules} from 'react-native';
import {appConfig} from '@/shared/config/appConfig';
import {
  identifyForCrashReports,
  reportError,
  startCrashReports,
} from '@/shared/platform/crashReports';

// The real SDK runs. Its native module, which would do the sending, is a fake.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  // Except on Hermes, the SDK replaces Promise.
  globalThis.HermesInternal = {
    hasPromise: () => true,
    enablePromiseRejectionTracker() {},
  };
  const answers = {
    initNativeSdk: jest.fn(async () => true),
    fetchNativeDeviceContexts: async () => ({
      contexts: {device: {name: 'Phone of a driver'}},
    }),
  };
  require('react-native').NativeModules.RNSentry = new Proxy(answers, {
    get: (methods, name) => (methods[name] ??= jest.fn(async () => null)),
  });
  return jest.requireActual('@sentry/react-native');
});

const POSITION = {lat: 51.054321, lng: 3.717424};
const ADDRESS = 'Kaaistraat 12, 9000 Gent';
const MESSAGE = 'Running late because of the dentist';
const PRIVATE = /51\.0543|3\.7174|Kaaistraat|dentist|Phone of/;

const {RNSentry} = NativeModules;

async function sentAfter(report) {
  RNSentry.captureEnvelope.mockClear();
  report();
  await jest.advanceTimersByTimeAsync(5000);
  return RNSentry.captureEnvelope.mock.calls.map(([base64]) =>
    Buffer.from(base64, 'base64').toString(),
  );
}

const eventIn = envelope => JSON.parse(envelope.split('\n')[2]);

test('nothing starts without a DSN', () => {
  startCrashReports();
  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  beforeAll(() => {
    // A debug build would ask Metro to symbolicate.
    globalThis.__DEV__ = false;
    appConfig.sentryDsn = 'https://key@sentry.invalid/1';
    startCrashReports();
    identifyForCrashReports({userId: 'user-1', companyId: 'company-1'});
    Sentry.addBreadcrumb({message: MESSAGE});
    Sentry.setExtra('fix', POSITION);
    Sentry.setContext('order', {address: ADDRESS});
  });

  test.each([
    ['coordinates', new RangeError(`Bad fix ${JSON.stringify(POSITION)}`)],
    [
      'an address in a link',
      new Error(
        `Could not open URL 'geo:0,0?q=${encodeURIComponent(ADDRESS)}'`,
      ),
    ],
    [
      'text that looks like a stack',
      new Error(
        `Refused:\n  at ${ADDRESS}\n  at ${MESSAGE} (https://dentist.example/a.js)`,
      ),
    ],
    ['text in a cause', new Error('Send failed', {cause: new Error(MESSAGE)})],
    [
      'text in its properties',
      Object.assign(new Error(), {name: ADDRESS, code: MESSAGE, POSITION}),
    ],
    ['an object', {text: MESSAGE, [ADDRESS]: POSITION}],
    ['a string', MESSAGE],
  ])('an error that holds %s is sent without it', async (_, thrown) => {
    const sent = await sentAfter(() => reportError(thrown));
    expect(sent).toHaveLength(1);
    expect(sent[0]).not.toMatch(PRIVATE);
  });

  test('an event has the two ids, the kind of error, its stack and the device', async () => {
    const error = Object.assign(new TypeError(MESSAGE), {
      code: 'permission-denied',
    });
    const [event] = (await sentAfter(() => reportError(error))).map(eventIn);
    expect(event.user).toEqual({id: 'user-1'});
    expect(event.tags).toEqual({companyId: 'company-1'});
    expect(Object.keys(event.contexts.device)).toEqual([
      'brand',
      'model',
      'system',
      'appVersion',
    ]);
    const [exception] = event.exception.values;
    expect(exception).toMatchObject({
      type: 'TypeError',
      value: 'permission-denied',
    });
    expect(exception.stacktrace.frames.length).toBeGreaterThan(0);
  });

  test('after sign-out an event names nobody', async () => {
    identifyForCrashReports(null);
    const [envelope] = await sentAfter(() => reportError(new Error('Later')));
    expect(envelope).not.toMatch(/user-1|company-1/);
  });

  test('the native SDK keeps no breadcrumbs and no personal data', () => {
    expect(RNSentry.initNativeSdk.mock.lastCall[0]).toMatchObject({
      maxBreadcrumbs: 0,
      sendDefaultPii: false,
    });
  });
});
