import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Subscription } from '../../../domain/subscription';
import { SUBSCRIPTION_VALUE_NAME } from '../../../hooks/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { useApi, useSession } from '../../../sync/SessionProvider';

export const SUBSCRIPTION_QUERY_KEY = ['subscription'];

/** Fetches the subscription into the device's cache, from which `useSubscription` reads it. */
export function useSubscriptionQuery(): UseQueryResult<Subscription> {
  const api = useApi();
  const { createBillingService } = useServices();
  const { setUserValue } = useSession();
  return useQuery({
    queryKey: SUBSCRIPTION_QUERY_KEY,
    async queryFn({ signal }) {
      const subscription = await createBillingService(api).getStatus();
      // The answer to a cancelled fetch can be older than the cached value.
      if (!signal.aborted) {
        await setUserValue(SUBSCRIPTION_VALUE_NAME, subscription);
      }
      return subscription;
    },
  });
}
