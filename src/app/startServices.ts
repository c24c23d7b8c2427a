import {checkInbox, startPush} from '@/processes/push/startPush';
import {startBackgroundSync} from '@/processes/sync/background';
import {startApp} from '@/processes/sync/session';
import {startTracking} from '@/processes/tracking/startTracking';
import {abortUnansweredRequests} from '@/shared/firebase/fetchDeadline';
import {startCrashReports} from '@/shared/platform/crashReports';

/** Starts what runs with or without a screen. Android's headless task gets only this. */
export function startServices(): void {
  startCrashReports();
  abortUnansweredRequests();
  startTracking();
  startPush();
  startBackgroundSync(checkInbox);
  void startApp();
}
