import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { OptionSheet } from '../../../components/OptionSheet';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { filterEntries } from '../../../domain/entryFilters';
import { createICalendar } from '../../../domain/iCalendar';
import type { Entry, Month } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { useServices } from '../../../services/ServicesContext';
import { useLedger, useLedgerStore } from '../../../store/ledgerStore';

const RANGES = ['month', 'upcoming', 'all'] as const;
type ExportRange = (typeof RANGES)[number];

/** Shares shifts as an .ics file. `month` is offered as one of the ranges. */
export function ExportShiftsButton({ month }: { month: Month }) {
  const { t } = useTranslation('calendar');
  const isLedgerReady = useLedgerStore(state => state.status === 'ready');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="calendar-export-outline"
        label={t('export.title')}
        disabled={!isLedgerReady}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportRangeSheet month={month} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ExportRangeSheet({ month, onClose }: { month: Month; onClose(): void }) {
  const { t } = useTranslation(['calendar', 'common']);
  const { formatMonth } = useFormatters();
  const { clock, crashReporter, sharing } = useServices();
  const ledger = useLedger();
  const today = useToday();
  const all = filterEntries(ledger, { type: 'shift' }, today);
  const shiftsByRange: Record<ExportRange, Entry[]> = {
    month: all.filter(shift => shift.serviceDate.startsWith(month)),
    upcoming: all.filter(shift => shift.serviceDate >= today),
    all,
  };
  const options = RANGES.filter(range => shiftsByRange[range].length > 0).map(range => ({
    value: range,
    label: range === 'month' ? formatMonth(month) : t(`export.${range}`),
    description: t('common:shiftCount', { count: shiftsByRange[range].length }),
  }));

  async function shareShifts(range: ExportRange) {
    const content = createICalendar(ledger, shiftsByRange[range], {
      exportedAt: clock.getTime(),
      formatTitle: sourceName => `${t('common:entryTypes.shift')} · ${sourceName}`,
    });
    const name = `${t('export.fileName')}${range === 'month' ? `-${month}` : ''}.ics`;
    try {
      await sharing.shareFile({ name, content, mimeType: 'text/calendar', encoding: 'utf8' });
    } catch (error) {
      crashReporter.reportError(error as Error);
      showToast({ message: t('export.failed'), isError: true });
    }
  }

  return (
    <OptionSheet
      title={t('export.title')}
      options={options}
      onSelect={shareShifts}
      onClose={onClose}
    >
      <Text color="textSecondary">
        {t(options.length > 0 ? 'export.explanation' : 'export.empty')}
      </Text>
    </OptionSheet>
  );
}
