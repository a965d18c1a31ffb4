import {AppState, Platform} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import type {BackgroundPort, LocationPort} from '../service/ports';
import {offerNotifications} from './permissions';

/** React Native runs timers off screen only while a task is unfinished. `stop` ends it. */
const untilStopped = (): Promise<void> => new Promise(() => undefined);

const waitForForeground = (): Promise<void> =>
  new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });

export const createBackground = (
  location: Pick<LocationPort, 'permission'>,
): BackgroundPort => ({
  async start({title, text}) {
    if ((await location.permission()) !== 'granted') {
      throw new Error('A location service needs location permission');
    }
    if (Platform.OS === 'android') {
      // The service runs either way. A refusal only hides its notification.
      await offerNotifications();
    }
    if (BackgroundService.isRunning()) {
      await BackgroundService.updateNotification({
        taskTitle: title,
        taskDesc: text,
      });
      return;
    }
    // Android 14 refuses a location service started from the background, and
    // `start` still resolves, so the caller would never retry.
    if (AppState.currentState === 'background') {
      await waitForForeground();
    }
    await BackgroundService.start(untilStopped, {
      taskName: 'trip',
      taskTitle: title,
      taskDesc: text,
      taskIcon: {name: 'ic_notification', type: 'drawable'},
      foregroundServiceType: ['location'],
    });
  },
  stop: () => BackgroundService.stop(),
});
