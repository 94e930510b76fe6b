import type { RouteProp } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { FloatingButton } from '../../../components/FloatingButton';
import { LedgerGate } from '../../../components/LedgerGate';
import { Screen } from '../../../components/Screen';
import { getInitialDate, summarizeCalendarMonth } from '../../../domain/calendarMonth';
import { addMonthsToMonth, getMonth, isValidMonth } from '../../../domain/dates';
import type { CalendarDate, Month } from '../../../domain/types';
import { useSyncRefreshControl } from '../../../hooks/useSyncRefreshControl';
import { useToday } from '../../../hooks/useToday';
import { useAppNavigation, type TabParamList } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useLedger, useLedgerStore } from '../../../store/ledgerStore';
import { spacing } from '../../../theme';
import { CalendarHeader } from '../components/CalendarHeader';
import { DayEntries } from '../components/DayEntries';
import { MonthGrid } from '../components/MonthGrid';
import { MonthHeading } from '../components/MonthHeading';

export function CalendarScreen({ route }: { route: RouteProp<TabParamList, 'Calendar'> }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const refreshControl = useSyncRefreshControl();
  const ledger = useLedger();
  const isLedgerReady = useLedgerStore(state => state.status === 'ready');
  const today = useToday();
  const [pickedDate, setPickedDate] = useState(route.params?.date);
  const selectedDate = pickedDate ?? today;
  const month = getMonth(selectedDate);
  const summary = useMemo(() => summarizeCalendarMonth(ledger, month), [ledger, month]);

  // The tab stays mounted. Each navigation to it has new `params`, even with the same date.
  useEffect(() => {
    if (route.params?.date) {
      setPickedDate(route.params.date);
    }
  }, [route.params]);

  function showMonth(nextMonth: Month) {
    if (isValidMonth(nextMonth)) {
      setPickedDate(getInitialDate(ledger, nextMonth, today));
    }
  }

  function addEntry(serviceDate: CalendarDate) {
    navigation.navigate('EntryForm', { serviceDate });
  }

  function handleLongPress(date: CalendarDate) {
    haptics.trigger('selection');
    setPickedDate(date);
    addEntry(date);
  }

  return (
    <Screen
      header={<CalendarHeader month={month} />}
      refreshControl={refreshControl}
      floatingButton={
        isLedgerReady && (
          <FloatingButton label={t('addEntry')} onPress={() => addEntry(selectedDate)} />
        )
      }
    >
      <LedgerGate skeletonHeights={[340, 28, 132]}>
        <Card style={styles.calendar}>
          <MonthHeading month={month} summary={summary} onMonthChange={showMonth} />
          <MonthGrid
            selectedDate={selectedDate}
            onSelect={setPickedDate}
            onLongPress={handleLongPress}
            onSwipe={monthCount => showMonth(addMonthsToMonth(month, monthCount))}
          />
        </Card>
        <DayEntries
          date={selectedDate}
          entries={summary.entriesByDate.get(selectedDate) ?? []}
          onAdd={() => addEntry(selectedDate)}
        />
      </LedgerGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: 0, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
