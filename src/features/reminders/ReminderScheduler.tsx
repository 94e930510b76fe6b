import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getSource, type Ledger } from '../../domain/ledger';
import { planReminders, type Reminder } from '../../domain/reminders';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import type { Formatters } from '../../i18n/formatters';
import { useServices } from '../../services/ServicesContext';
import type { ScheduledNotification } from '../../services/types';
import { useLedgerStore } from '../../store/ledgerStore';
import { useSessionStore } from '../../store/sessionStore';
import { useReminderSettings } from './hooks/useReminderSettings';

/** Coalesces a save and the sync that follows it into one rescheduling. */
const DEBOUNCE_MS = 500;

function createNotification(
  { id, kind, sourceId, date, startTime, triggerAt }: Reminder,
  ledger: Ledger,
  t: TFunction<'reminders'>,
  { formatDate }: Formatters,
): ScheduledNotification {
  const values = {
    source: getSource(ledger, sourceId).name,
    date: formatDate(date, kind === 'shift' ? 'heading' : 'short'),
    time: startTime,
  };
  const textKey = kind === 'shift' && startTime === null ? 'untimedShift' : kind;
  return {
    id,
    triggerAt,
    title: t(`notifications.${textKey}.title`, values),
    body: t(`notifications.${textKey}.body`, values),
  };
}

/** Keeps the device's pending notifications equal to the plan for the current ledger. */
export function ReminderScheduler() {
  const { t } = useTranslation('reminders');
  const formatters = useFormatters();
  const { notifications, clock, crashReporter } = useServices();
  const { ledger, status } = useLedgerStore();
  const [settings] = useReminderSettings();
  // Rescheduling each day replaces delivered reminders with those beyond MAX_REMINDER_COUNT.
  const today = useToday();

  useEffect(() => {
    if (status !== 'ready') {
      return;
    }
    const timer = setTimeout(() => {
      const scheduled = planReminders(ledger, settings, clock.getTime()).map(reminder =>
        createNotification(reminder, ledger, t, formatters),
      );
      notifications.replaceScheduled(scheduled, t('title')).catch(crashReporter.reportError);
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [ledger, status, settings, today, t, formatters, notifications, clock, crashReporter]);

  // The timer above can fire while sign-out wipes the device, after its own cancellation.
  // Android also unmounts the app when its activity closes, and those reminders must stay.
  useEffect(
    () => () => {
      if (useSessionStore.getState().status === 'signedOut') {
        notifications.cancelAll().catch(crashReporter.reportError);
      }
    },
    [notifications, crashReporter],
  );

  return null;
}
