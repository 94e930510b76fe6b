import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSession } from '../sync/SessionProvider';
import { useTheme } from '../theme';

/** Returns the `refreshControl` of a scroll view that syncs when pulled down. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { syncNow } = useSession();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await syncNow();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
