import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import { Mutex } from '../../sync/Mutex';
import type { Notifications, ScheduledNotification } from '../types';

const CHANNEL_ID = 'reminders';
/** iOS keeps no more pending notifications than this. */
const MAX_PENDING_COUNT = 64;
/** The library throws on a trigger time that has passed by the time of the call. */
const MIN_LEAD_TIME_MS = 5000;

function scheduleNotification({ triggerAt, ...content }: ScheduledNotification): Promise<string> {
  return notifee.createTriggerNotification(
    {
      ...content,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        visibility: AndroidVisibility.PRIVATE,
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: triggerAt,
      // An inexact alarm needs no special permission, and still fires in Doze.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function replaceScheduled(
  notifications: ScheduledNotification[],
  channelName: string,
): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.cancelTriggerNotifications();
  await Promise.all(
    notifications
      .filter(({ triggerAt }) => triggerAt > Date.now() + MIN_LEAD_TIME_MS)
      .sort((first, second) => first.triggerAt - second.triggerAt)
      .slice(0, MAX_PENDING_COUNT)
      .map(scheduleNotification),
  );
}

export function createNotifications(): Notifications {
  // The library requires a handler. A tap only opens the app.
  notifee.onBackgroundEvent(async () => {});
  // Overlapping calls would leave reminders behind, for example after sign-out.
  const mutex = new Mutex();
  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    replaceScheduled: (notifications, channelName) =>
      mutex.runExclusive(() => replaceScheduled(notifications, channelName)),
    cancelAll: () => mutex.runExclusive(() => notifee.cancelAllNotifications()),
  };
}
