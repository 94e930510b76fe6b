import notifee, { AlarmType, AuthorizationStatus } from 'react-native-notify-kit';
import { createNotifications } from './notifications';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const HOUR_MS = 3_600_000;

let pendingIds;

function buildReminder(hoursAhead) {
  const triggerAt = Date.now() + hoursAhead * HOUR_MS;
  return { id: `in-${hoursAhead}`, title: 'Plantão', body: '19:00', triggerAt };
}

beforeEach(() => {
  pendingIds = [];
  const clearPending = async () => pendingIds.splice(0);
  notifee.createTriggerNotification.mockImplementation(async ({ id }) => pendingIds.push(id));
  notifee.cancelTriggerNotifications.mockImplementation(clearPending);
  notifee.cancelAllNotifications.mockImplementation(clearPending);
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('maps authorization %s to %s', async (status, isAllowed) => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus[status] });
  expect(await createNotifications().requestPermission()).toBe(isAllowed);
});

test('replaces the pending notifications', async () => {
  const notifications = createNotifications();
  await notifications.replaceScheduled([buildReminder(1)], 'Lembretes');
  await notifications.replaceScheduled([buildReminder(2)], 'Lembretes');
  expect(pendingIds).toEqual(['in-2']);
});

test('schedules an inexact alarm on the named channel', async () => {
  const reminder = buildReminder(1);
  await createNotifications().replaceScheduled([reminder], 'Lembretes');
  const [channel] = notifee.createChannel.mock.lastCall;
  expect(channel.name).toBe('Lembretes');
  expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
    { title: 'Plantão', body: '19:00', android: { channelId: channel.id } },
    { timestamp: reminder.triggerAt, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  ]);
});

test('skips a notification whose time has passed', async () => {
  await createNotifications().replaceScheduled([buildReminder(-1), buildReminder(1)], 'Lembretes');
  expect(pendingIds).toEqual(['in-1']);
});

test('keeps the 64 earliest notifications', async () => {
  const reminders = Array.from({ length: 70 }, (_, index) => buildReminder(70 - index));
  await createNotifications().replaceScheduled(reminders, 'Lembretes');
  expect(pendingIds).toEqual(Array.from({ length: 64 }, (_, index) => `in-${index + 1}`));
});

test('cancelling during a replacement leaves nothing pending', async () => {
  const notifications = createNotifications();
  await Promise.all([
    notifications.replaceScheduled([buildReminder(1)], 'Lembretes'),
    notifications.cancelAll(),
  ]);
  expect(pendingIds).toEqual([]);
});
