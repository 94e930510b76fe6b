import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { FormIntro } from '../../../components/form/FormIntro';
import { Header } from '../../../components/Header';
import { IconCircle } from '../../../components/IconCircle';
import { Screen } from '../../../components/Screen';
import { SwitchRow } from '../../../components/SwitchRow';
import { showToast } from '../../../components/Toast';
import type { ReminderSettings } from '../../../domain/reminders';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { useReminderSettings } from '../hooks/useReminderSettings';

const LEAD_OPTIONS_MINUTES = [60, 120, 720, 1440];
const DEFAULT_LEAD_MINUTES = 120;

export function RemindersScreen() {
  const { t } = useTranslation(['reminders', 'common']);
  const { formatDuration } = useFormatters();
  const { notifications, filePicker, crashReporter } = useServices();
  const [settings, setSettings] = useReminderSettings();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const isAnyEnabled = settings.isOverdueEnabled || settings.shiftLeadMinutes !== null;

  // The user can revoke the permission in the system settings after opting in.
  useEffect(() => {
    if (isAnyEnabled) {
      notifications
        .requestPermission()
        .then(isAllowed => setIsPermissionDenied(!isAllowed), crashReporter.reportError);
    }
  }, [isAnyEnabled, notifications, crashReporter]);

  function saveSettings(change: Partial<ReminderSettings>) {
    setSettings({ ...settings, ...change }).catch(() =>
      showToast({ message: t('common:saveFailed'), isError: true }),
    );
  }

  async function enableReminder(change: Partial<ReminderSettings>) {
    const isAllowed = await notifications.requestPermission();
    setIsPermissionDenied(!isAllowed);
    if (isAllowed) {
      saveSettings(change);
    }
  }

  return (
    <Screen header={<Header title={t('title')} />}>
      <FormIntro icon="bell-ring-outline" title={t('introTitle')} message={t('introMessage')} />
      {isPermissionDenied && (
        <Banner
          tone="warning"
          icon="bell-off-outline"
          title={t('permissionDenied')}
          message={t('openSettings')}
          onPress={() => filePicker.openSystemSettings()}
        />
      )}
      <ListCard>
        <SwitchRow
          leading={<IconCircle icon="clock-alert-outline" tone="danger" />}
          title={t('overdue')}
          subtitle={t('overdueDescription')}
          value={settings.isOverdueEnabled}
          onChange={isOn =>
            isOn
              ? enableReminder({ isOverdueEnabled: true })
              : saveSettings({ isOverdueEnabled: false })
          }
        />
        <SwitchRow
          leading={<IconCircle icon="stethoscope" />}
          title={t('beforeShift')}
          subtitle={t('beforeShiftDescription')}
          value={settings.shiftLeadMinutes !== null}
          onChange={isOn =>
            isOn
              ? enableReminder({ shiftLeadMinutes: DEFAULT_LEAD_MINUTES })
              : saveSettings({ shiftLeadMinutes: null })
          }
        />
      </ListCard>
      {settings.shiftLeadMinutes !== null && (
        <Field label={t('leadTime')}>
          <ChipRow>
            {LEAD_OPTIONS_MINUTES.map(minutes => (
              <Chip
                key={minutes}
                role="radio"
                label={formatDuration(minutes)}
                isSelected={minutes === settings.shiftLeadMinutes}
                onPress={() => saveSettings({ shiftLeadMinutes: minutes })}
              />
            ))}
          </ChipRow>
        </Field>
      )}
    </Screen>
  );
}
