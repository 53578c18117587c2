import BackgroundFetch from 'react-native-background-fetch';
import {MINUTE} from '../../../core/time.js';
import {BACKGROUND_INTERVAL} from '../constants/refresh';

export function startBackgroundRefresh(refresh) {
  const finish = taskId => BackgroundFetch.finish(taskId);

  async function run(taskId) {
    try {
      await refresh();
    } catch (error) {
      console.warn(`Background refresh failed: ${error.message}`);
    } finally {
      finish(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? finish(taskId) : run(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: BACKGROUND_INTERVAL / MINUTE,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    },
    run,
    finish,
  ).catch(() => {
    // The fan has switched Background App Refresh off. Opening the app still refreshes.
  });
}
