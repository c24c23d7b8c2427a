// Notifee's own JavaScript runs here, with its validation. Only its native module is faked.
jest.unmock('@notifee/react-native');

const target = {screen: 'thread', conversationId: 'group_a', sentAt: 1.5};
const notice = {
  id: 'n1',
  title: 'A & B',
  body: '<b>x</b>\ny',
  channelName: 'Messages',
  target,
};
const shown = {id: 'n1', data: {target: JSON.stringify(target)}};

function load(os) {
  jest.resetModules();
  const {NativeModules, Platform, DeviceEventEmitter} = require('react-native');
  Platform.OS = os;
  const native = {ANDROID_API_LEVEL: 35};
  for (const method of [
    'addListener',
    'removeListeners',
    'createChannel',
    'displayNotification',
    'getInitialNotification',
    'getDisplayedNotifications',
    'cancelAllNotificationsWithIds',
    'stopForegroundService',
  ])
    native[method] = jest.fn(async () => null);
  NativeModules.NotifeeApiModule = native;
  const emit = type =>
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type,
      detail: {notification: shown},
    });
  return {native, emit, adapter: require('@/shared/platform/notifications')};
}

test('Android: a notice rings on its channel, opens the app and shows markup as typed', async () => {
  const {native, adapter} = load('android');
  await adapter.showNotice(notice);
  expect(native.createChannel.mock.calls).toMatchObject([
    [{id: 'thread', name: 'Messages', importance: 4, sound: 'default'}],
  ]);
  expect(native.displayNotification.mock.calls).toMatchObject([
    [
      {
        ...shown,
        title: 'A &amp; B',
        body: '&lt;b&gt;x&lt;/b&gt;<br>y',
        android: {
          channelId: 'thread',
          pressAction: {launchActivity: 'default'},
        },
      },
    ],
  ]);
});

test('iOS: the text goes unchanged, and there is no channel or service', async () => {
  const {native, adapter} = load('ios');
  await adapter.showNotice(notice);
  await adapter.startLocationService(notice);
  expect(native.createChannel).not.toHaveBeenCalled();
  expect(native.displayNotification.mock.calls).toMatchObject([
    [{...shown, body: notice.body, ios: {sound: 'default'}}],
  ]);
});

test('Android: the location service is quiet, typed as location, and stops', async () => {
  const {native, adapter} = load('android');
  await adapter.startLocationService(notice);
  expect(native.createChannel.mock.calls).toMatchObject([
    [{id: 'location', importance: 2}],
  ]);
  expect(native.displayNotification.mock.calls).toMatchObject([
    [
      {
        android: {
          asForegroundService: true,
          ongoing: true,
          foregroundServiceTypes: [8],
        },
      },
    ],
  ]);
  await adapter.stopLocationService();
  expect(native.stopForegroundService).toHaveBeenCalledTimes(1);
});

test.each([
  ['android', 1],
  ['ios', 0],
])(
  '%s: a tap opens the target and a dismissal does not',
  async (os, launches) => {
    const {native, adapter, emit} = load(os);
    const {EventType} = require('@notifee/react-native');
    native.getInitialNotification.mockResolvedValue({notification: shown});
    const open = jest.fn();
    await adapter.onNoticePress(open);
    emit(EventType.DISMISSED);
    expect(open).toHaveBeenCalledTimes(launches);
    emit(EventType.PRESS);
    expect(open.mock.calls).toEqual(Array(launches + 1).fill([target]));
  },
);

test('withdrawing notices spares the location service', async () => {
  const {native, adapter} = load('android');
  native.getDisplayedNotifications.mockResolvedValue([
    {notification: {id: 'location'}},
    {notification: shown},
  ]);
  await adapter.cancelNotices(() => true);
  expect(
    native.cancelAllNotificationsWithIds.mock.calls.map(([ids]) => ids),
  ).toEqual([['n1']]);
});
