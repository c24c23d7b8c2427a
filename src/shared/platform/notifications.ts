import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {escape, noop} from 'es-toolkit';
import {Platform} from 'react-native';
import type {Notice, NoticeTarget, NoticeText} from './notice';

const ANDROID_DEFAULTS = {
  smallIcon: 'ic_notification',
  pressAction: {id: 'default'},
  onlyAlertOnce: true,
};

/** On Android, Notifee reads titles and bodies as HTML. */
const asTyped = (text: string): string =>
  Platform.OS === 'android' ? escape(text).replaceAll('\n', '<br>') : text;

function targetOf(notification?: Notification): NoticeTarget | null {
  const target = notification?.data?.target;
  return typeof target === 'string' ? JSON.parse(target) : null;
}

export async function askToNotify(): Promise<void> {
  await notifee.requestPermission();
}

export async function showNotice({
  id,
  title,
  body,
  target,
  channelName,
}: Notice): Promise<void> {
  await notifee.createChannel({
    id: target.screen,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: asTyped(title),
    body: asTyped(body),
    data: {target: JSON.stringify(target)},
    android: {
      ...ANDROID_DEFAULTS,
      channelId: target.screen,
      showTimestamp: true,
      style: {type: AndroidStyle.BIGTEXT, text: asTyped(body)},
    },
    ios: {sound: 'default'},
  });
}

export function cancelNotice(id: string): Promise<void> {
  return notifee.cancelNotification(id);
}

export async function cancelNotices(
  isStale: (target: NoticeTarget) => boolean,
): Promise<void> {
  for (const {notification} of await notifee.getDisplayedNotifications()) {
    const target = targetOf(notification);
    if (notification.id && target && isStale(target))
      await cancelNotice(notification.id);
  }
}

/** Call it once, outside React: Notifee holds a single background handler. */
export async function onNoticePress(
  open: (target: NoticeTarget) => void,
): Promise<void> {
  const press = (notification?: Notification): void => {
    const target = targetOf(notification);
    if (target) open(target);
  };
  const handle = async ({type, detail}: Event): Promise<void> => {
    if (type === EventType.PRESS) press(detail.notification);
  };
  notifee.onForegroundEvent(handle);
  notifee.onBackgroundEvent(handle);
  // iOS reports the tap that launched the app as a foreground event.
  if (Platform.OS === 'android')
    press((await notifee.getInitialNotification())?.notification);
}

/** Android crashes the app unless location is granted and the app is visible. */
export async function startLocationService({
  title,
  body,
  channelName,
}: NoticeText): Promise<void> {
  if (Platform.OS !== 'android') return;
  // The service lasts until this promise settles or it is stopped.
  notifee.registerForegroundService(() => new Promise(noop));
  const channelId = await notifee.createChannel({
    id: 'location',
    name: channelName,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: channelId,
    title,
    body,
    android: {
      ...ANDROID_DEFAULTS,
      channelId,
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
    },
  });
}

export function stopLocationService(): Promise<void> {
  return notifee.stopForegroundService();
}

export function isBatteryRestricted(): Promise<boolean> {
  return notifee.isBatteryOptimizationEnabled();
}

export function openBatterySettings(): Promise<void> {
  return notifee.openBatteryOptimizationSettings();
}
