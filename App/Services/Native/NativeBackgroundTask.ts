import type BackgroundActions from 'react-native-background-actions';

import {LightPalette} from '../../Theme';
import {createTaskQueue} from '../../Helpers/TaskQueue';
import type {BackgroundNotification, BackgroundTaskService} from '../BackgroundTaskService';
import {rejectAfterTimeout, type PhonePlatform} from './NativeLibrary';

const SERVICE_START_TIMEOUT_MS = 5000;

/** Runs Android's microphone foreground service. On iOS the audio background mode keeps a capturing app running. */
export function createNativeBackgroundTask(
  backgroundActions: typeof BackgroundActions,
  platform: PhonePlatform,
): BackgroundTaskService {
  // Android kills an app that stops a service before it has reached the foreground, so stop waits for start.
  const enqueueTask = createTaskQueue();

  /** Resolves when the task runs; the library's own promise resolves before the service exists. */
  function startService({title, description}: BackgroundNotification) {
    return new Promise<void>((resolve, reject) => {
      function runUntilStopped() {
        resolve();
        // Never settles: the library would answer by stopping whichever service is then running.
        return new Promise<void>(() => undefined);
      }
      backgroundActions
        .start(runUntilStopped, {
          taskName: 'Measurement',
          taskTitle: title,
          taskDesc: description,
          taskIcon: {name: 'ic_notification', type: 'drawable'},
          color: LightPalette.link,
          foregroundServiceType: ['microphone'],
        })
        .catch(reject);
    });
  }

  return {
    start: notification =>
      enqueueTask(async () => {
        if (platform !== 'android' || backgroundActions.isRunning()) return;
        try {
          await rejectAfterTimeout(startService(notification), SERVICE_START_TIMEOUT_MS, 'The foreground service');
        } catch (error) {
          await backgroundActions.stop();
          throw error;
        }
      }),
    stop: () =>
      enqueueTask(async () => {
        if (backgroundActions.isRunning()) await backgroundActions.stop();
      }),
  };
}
