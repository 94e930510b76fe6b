import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { HelpButton } from '../../../components/HelpButton';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import type { Month } from '../../../domain/types';
import { useAppNavigation } from '../../../navigation/routes';
import { ExportShiftsButton } from './ExportShiftsButton';

const GUIDE_STEPS = [
  { topic: 'dots', icon: 'calendar-month-outline' },
  { topic: 'add', icon: 'gesture-tap-hold' },
  { topic: 'scan', icon: 'camera-outline' },
  { topic: 'export', icon: 'calendar-export-outline' },
] as const;

const HeaderActions = memo(function HeaderActionsView() {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useAppNavigation();
  const guideSteps = GUIDE_STEPS.map(({ topic, icon }) => ({
    icon,
    title: t(`guide.${topic}.title`),
    message: t(`guide.${topic}.message`),
  }));
  return (
    <>
      <IconButton
        icon="camera-outline"
        label={t('common:scanSchedule')}
        onPress={() => navigation.navigate('Scan')}
      />
      <HelpButton steps={guideSteps} />
    </>
  );
});

export function CalendarHeader({ month }: { month: Month }) {
  const { t } = useTranslation();
  return (
    <Header
      title={t('tabs.calendar')}
      leading={<ExportShiftsButton month={month} />}
      actions={<HeaderActions />}
    />
  );
}
