import NetInfo from '@react-native-community/netinfo';
import {AppRegistry, AppState, DeviceEventEmitter} from 'react-native';
import NativeFetch from 'react-native-background-fetch/src/NativeBackgroundFetch';
import {scheduleInBackground} from '@/shared/platform/backgroundFetch';
import {watchConnectivity} from '@/shared/platform/connectivity';

jest.unmock('react-native-background-fetch');
jest.mock('react-native-background-fetch/src/NativeBackgroundFetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('background fetch', () => {
  test('goes on after the app is closed, through a headless task', async () => {
    const register = jest
      .spyOn(AppRegistry, 'registerHeadlessTask')
      .mockImplementation(() => {});
    const task = jest.fn(async () => {});
    scheduleInBackground(task);
    await register.mock.calls[0][1]()({taskId: 'headless', timeout: false});

    expect(NativeFetch.configure).toHaveBeenCalledWith(
      expect.objectContaining({
        stopOnTerminate: false,
        enableHeadless: true,
        startOnBoot: true,
      }),
    );
    expect(task).toHaveBeenCalledTimes(1);
    expect(NativeFetch.finish.mock.calls).toEqual([['headless']]);
  });

  test.each([
    ['succeeds', async () => {}],
    ['fails', () => Promise.reject(new Error('offline'))],
    ['hangs', () => new Promise(() => {})],
  ])(
    'finishes within the 30 s of iOS when the task %s',
    async (_name, task) => {
      scheduleInBackground(task);
      DeviceEventEmitter.emit('fetch', {taskId: 'wake', timeout: false});
      await jest.advanceTimersByTimeAsync(29_000);

      expect(NativeFetch.finish.mock.calls).toEqual([['wake']]);
    },
  );
});

test('a new network or the foreground prompts a retry, and no outside host is probed', () => {
  const events = [];
  watchConnectivity({
    onChance: () => events.push('chance'),
    onLost: () => events.push('lost'),
  });
  const [onNetwork] = NetInfo.addEventListener.mock.calls[0];
  for (const type of ['wifi', 'wifi', 'cellular', 'none', 'cellular'])
    onNetwork({type, isConnected: type !== 'none'});
  ['background', 'active'].forEach(AppState.addEventListener.mock.calls[0][1]);

  expect(events).toEqual(['chance', 'lost', 'chance', 'chance']);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false,
  );
});
