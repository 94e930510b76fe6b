import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from '../../../domain/reminders';
import { useUserValue } from '../../../sync/useUserValue';

export function useReminderSettings(): [
  ReminderSettings,
  (settings: ReminderSettings) => Promise<void>,
] {
  const [settings = DEFAULT_REMINDER_SETTINGS, setSettings] =
    useUserValue<ReminderSettings>('reminders');
  return [settings, setSettings];
}
