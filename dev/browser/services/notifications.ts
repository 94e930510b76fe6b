import type { Notifications, ScheduledNotification } from '../../../src/services/types';

/** End-to-end tests read the pending notifications from this `localStorage` key. */
export const NOTIFICATIONS_KEY = 'preview.notifications';
/** `setTimeout` fires at once for a longer delay. */
const MAX_DELAY_MS = 2 ** 31 - 1;

let timers: number[] = [];

async function replaceScheduled(scheduled: ScheduledNotification[]): Promise<void> {
  localStorage.setItem(NOTIFICATIONS_KEY, JSON.stringify(scheduled));
  timers.forEach(timer => window.clearTimeout(timer));
  timers = scheduled
    .filter(({ triggerAt }) => triggerAt - Date.now() <= MAX_DELAY_MS)
    .map(({ id, title, body, triggerAt }) =>
      window.setTimeout(() => new Notification(title, { body, tag: id }), triggerAt - Date.now()),
    );
}

/** Shows browser notifications while the page stays open. */
export const notifications: Notifications = {
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',
  replaceScheduled,
  cancelAll: () => replaceScheduled([]),
};
