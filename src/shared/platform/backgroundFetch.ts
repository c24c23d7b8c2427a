import {withTimeout} from 'es-toolkit';
import BackgroundFetch from 'react-native-background-fetch';

/** iOS ends a background task after 30 s. */
const TASK_LIMIT_MS = 25_000;

/** Runs `task` about every 15 minutes, on Android also after the app was closed. */
export function scheduleInBackground(task: () => Promise<void>): void {
  const run = async (taskId: string): Promise<void> => {
    // What a run leaves undone stays queued for the next one.
    await withTimeout(task, TASK_LIMIT_MS).catch(() => {});
    BackgroundFetch.finish(taskId);
  };
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : run(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: 15,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    },
    run,
    taskId => BackgroundFetch.finish(taskId),
    // It rejects when the user has turned background refresh off.
  ).catch(() => {});
}
