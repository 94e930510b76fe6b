import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../../components/FloatingButton';
import { GuideButton } from '../../../components/GuideButton';
import { Header } from '../../../components/Header';
import { HideAmountsButton } from '../../../components/HideAmountsButton';
import { LedgerGate } from '../../../components/LedgerGate';
import { Screen } from '../../../components/Screen';
import { sumBy } from '../../../domain/collections';
import { getMonth } from '../../../domain/dates';
import { getAdjustedOwnShareCents } from '../../../domain/ownShare';
import type { Month } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { useAppNavigation } from '../../../navigation/routes';
import { useLedgerStore } from '../../../store/ledgerStore';
import { EntryRow } from '../components/EntryRow';
import { EntryListEmptyState } from '../list/EntryListEmptyState';
import { EntryListHeader } from '../list/EntryListHeader';
import { SwipeList } from '../list/SwipeList';
import { useEntryList } from '../list/useEntryList';

function EntriesGuide() {
  const { t } = useTranslation('entries');
  return (
    <GuideButton
      steps={[
        {
          icon: 'calendar-month-outline',
          title: t('guide.monthTitle'),
          message: t('guide.monthMessage'),
        },
        {
          icon: 'gesture-swipe-left',
          title: t('guide.swipeTitle'),
          message: t('guide.swipeMessage'),
        },
        { icon: 'magnify', title: t('guide.searchTitle'), message: t('guide.searchMessage') },
      ]}
    />
  );
}

export function EntriesScreen() {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const isLedgerReady = useLedgerStore(state => state.status === 'ready');
  const currentMonth = getMonth(useToday());
  const [chosenMonth, setChosenMonth] = useState<Month | null>(null);
  const month = chosenMonth ?? currentMonth;
  const list = useEntryList(month);

  function addEntry() {
    navigation.navigate('EntryForm', month === currentMonth ? {} : { serviceDate: `${month}-01` });
  }

  return (
    <Screen
      isScrollable={!isLedgerReady}
      header={
        <Header
          title={t('tabs.entries')}
          leading={<EntriesGuide />}
          actions={<HideAmountsButton />}
        />
      }
      floatingButton={
        isLedgerReady &&
        list.count > 0 && <FloatingButton label={t('addEntry')} onPress={addEntry} />
      }
    >
      <LedgerGate skeletonHeights={[100, 48, 36, 132, 66, 66]}>
        <SwipeList
          month={month}
          sections={list.sections}
          header={<EntryListHeader list={list} month={month} onMonthChange={setChosenMonth} />}
          emptyState={<EntryListEmptyState list={list} onAdd={addEntry} />}
          describeSection={({ key, data }) => ({
            title: formatDate(key, list.spansAllMonths ? 'medium' : 'heading'),
            summary: formatMoney(sumBy(data, item => getAdjustedOwnShareCents(item.entry))),
          })}
          renderRow={(item, onPress) => (
            <EntryRow entry={item.entry} showsNote={list.query !== ''} onPress={onPress} />
          )}
        />
      </LedgerGate>
    </Screen>
  );
}
