import { LedgerGate } from '../../../components/LedgerGate';
import { Screen } from '../../../components/Screen';
import { useSyncRefreshControl } from '../../../hooks/useSyncRefreshControl';
import { useLedgerStore } from '../../../store/ledgerStore';
import { SubscriptionNotice } from '../../subscription/components/SubscriptionNotice';
import { DashboardHeader } from '../components/DashboardHeader';
import { FirstEntryPrompt } from '../components/FirstEntryPrompt';
import { MonthOverview } from '../components/MonthOverview';
import { OutstandingItems } from '../components/OutstandingItems';

export function DashboardScreen() {
  const refreshControl = useSyncRefreshControl();
  const hasEntries = useLedgerStore(state => state.ledger.entries.size > 0);
  return (
    <Screen header={<DashboardHeader />} refreshControl={refreshControl}>
      <SubscriptionNotice />
      <LedgerGate skeletonHeights={[118, 92, 88, 200]}>
        {hasEntries ? (
          <>
            <MonthOverview />
            <OutstandingItems />
          </>
        ) : (
          <FirstEntryPrompt />
        )}
      </LedgerGate>
    </Screen>
  );
}
