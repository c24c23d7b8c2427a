import {asyncNoop} from 'es-toolkit';
import {hideToast, showToast, toastStore, type Toast} from '@/shared/ui/toast';
import type {Notice, NoticeTarget} from './notice';

let openTarget: ((target: NoticeTarget) => void) | undefined;
let latest: {notice: Notice; toast: Toast} | undefined;

function hideIf(isStale: (notice: Notice) => boolean): void {
  if (latest?.toast === toastStore.getState().toast && isStale(latest.notice))
    hideToast();
}

export async function showNotice(notice: Notice): Promise<void> {
  const toast = {
    title: notice.title,
    message: notice.body,
    onPress: () => openTarget?.(notice.target),
  };
  latest = {notice, toast};
  showToast(toast);
}

export async function cancelNotice(id: string): Promise<void> {
  hideIf(notice => notice.id === id);
}

export async function cancelNotices(
  isStale: (target: NoticeTarget) => boolean,
): Promise<void> {
  hideIf(({target}) => isStale(target));
}

export async function onNoticePress(
  open: (target: NoticeTarget) => void,
): Promise<void> {
  openTarget = open;
}

// A toast needs no permission, and a browser has no services or battery settings.
export const askToNotify = asyncNoop;
export const startLocationService = asyncNoop;
export const stopLocationService = asyncNoop;
export const openBatterySettings = asyncNoop;

export async function isBatteryRestricted(): Promise<boolean> {
  return false;
}
