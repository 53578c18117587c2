import BackgroundFetch from 'react-native-background-fetch';
import {MINUTE} from '../../../core/time.js';
import {BACKGROUND_INTERVAL} from '../constants/refresh';

const finish = taskId => BackgroundFetch.finish(taskId);

async function run(refresh, taskId) {
  try {
    await refresh();
  } catch (error) {
    console.warn(`Background refresh failed: ${error.message}`);
  } finally {
    finish(taskId);
  }
}

/** Android runs this after the app was closed, with no screen mounted. */
export function registerHeadlessRefresh(refresh) {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? finish(taskId) : run(refresh, taskId),
  );
}

/** Not for a headless start: scheduling replaces the job, which would be the one that is running. */
export function scheduleBackgroundRefresh(refresh) {
  BackgroundFetch.configure(
    {
      minimumFetchInterval: BACKGROUND_INTERVAL / MINUTE,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    },
    taskId => run(refresh, taskId),
    finish,
  ).catch(() => {
    // The fan has switched Background App Refresh off. Opening the app still refreshes.
  });
}
