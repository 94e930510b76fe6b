import type { RouteProp } from '@react-navigation/native';
import { memo, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../../components/FloatingButton';
import { HelpButton } from '../../../components/HelpButton';
import { Header } from '../../../components/Header';
import { HideAmountsButton } from '../../../components/HideAmountsButton';
import { LedgerGate } from '../../../components/LedgerGate';
import { Screen } from '../../../components/Screen';
import { sumBy } from '../../../domain/collections';
import { getMonth } from '../../../domain/dates';
import { getAdjustedOwnShareCents } from '../../../domain/ownShare';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { type TabParamList, useAppNavigation } from '../../../navigation/routes';
import { useLedgerStore } from '../../../store/ledgerStore';
import { EntryRow } from '../components/EntryRow';
import { EntryListEmptyState } from '../list/EntryListEmptyState';
import { EntryListHeader } from '../list/EntryListHeader';
import { SwipeList } from '../list/SwipeList';
import { useEntryList } from '../list/useEntryList';

const EntriesGuide = memo(function EntriesGuideView() {
  const { t } = useTranslation('entries');
  return (
    <HelpButton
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
});

export function EntriesScreen({ route }: { route: RouteProp<TabParamList, 'Entries'> }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const isLedgerReady = useLedgerStore(state => state.status === 'ready');
  const currentMonth = getMonth(useToday());
  const list = useEntryList();
  const { month } = list;

  // The tab stays mounted. Each navigation to it has new `params`, even with the same entry.
  const revealEntry = useEffectEvent(list.revealEntry);
  useEffect(() => {
    if (route.params?.entryId) {
      revealEntry(route.params.entryId);
    }
  }, [route.params]);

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
          header={<EntryListHeader list={list} />}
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
