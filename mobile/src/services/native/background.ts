import { Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { requestNotifications } from 'react-native-permissions';
import { lightPalette } from '../../styles/palettes';
import type { BackgroundService, GuidanceNotification } from '../cues';
import { readLocationPermission } from './locationPermission';
import { withTimeout } from './withTimeout';

export const SERVICE_START_TIMEOUT_MS = 10_000;

/** iOS keeps the process running for the location watch, through UIBackgroundModes. */
const iosBackgroundService: BackgroundService = {
  start: async () => {},
  updateNotification: async () => {},
  stop: async () => {},
};

export function createBackgroundService(): BackgroundService {
  return Platform.OS === 'android' ? createAndroidBackgroundService() : iosBackgroundService;
}

/** Resolves once the service is in the foreground. Stopping it earlier would crash the app. */
function startForegroundService(): Promise<void> {
  const serviceStarted = new Promise<void>((resolve, reject) => {
    // JavaScript timers run in the background only while a headless task is pending.
    const runTask = () => new Promise<void>(() => resolve());
    BackgroundActions.start(runTask, {
      taskName: 'Guidance',
      // The first title and description also name the notification channel in the system settings.
      taskTitle: 'Navigation',
      taskDesc: 'Shows the next turn while you navigate',
      taskIcon: { name: 'ic_notification', type: 'drawable' },
      color: lightPalette.primary,
      foregroundServiceType: ['location'],
    }).catch(reject);
  });
  return withTimeout(serviceStarted, SERVICE_START_TIMEOUT_MS, 'startForegroundService');
}

function createAndroidBackgroundService(): BackgroundService {
  let lastOperation: Promise<unknown> = Promise.resolve();
  let latestNotification: GuidanceNotification;

  /** Operations run in call order, so that an update never posts a notification after `stop`. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  async function postNotification() {
    if (BackgroundActions.isRunning()) {
      const { title, text } = latestNotification;
      await BackgroundActions.updateNotification({ taskTitle: title, taskDesc: text });
    }
  }

  async function startService() {
    // Android 14 crashes an app that starts a location service without the permission.
    if (!BackgroundActions.isRunning() && (await readLocationPermission()) === 'granted') {
      await startForegroundService();
    }
    await postNotification();
  }

  return {
    async start(notification) {
      latestNotification = notification;
      await enqueueOperation(startService);
      // Guidance runs whatever the answer. A notification posted before it was not shown.
      await requestNotifications();
      await enqueueOperation(postNotification);
    },
    updateNotification(notification) {
      latestNotification = notification;
      return enqueueOperation(postNotification);
    },
    stop: () => enqueueOperation(() => BackgroundActions.stop()),
  };
}
