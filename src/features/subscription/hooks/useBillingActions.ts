import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/Toast';
import { SUBSCRIPTION_VALUE_NAME } from '../../../hooks/useSubscription';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useServices } from '../../../services/ServicesContext';
import { useApi, useSession } from '../../../sync/SessionProvider';
import { SUBSCRIPTION_QUERY_KEY } from './useSubscriptionQuery';

type BillingAction = 'subscribe' | 'restore' | 'requestRefund';

interface BillingActions {
  runAction(action: BillingAction): void;
  pendingAction: BillingAction | null;
  /** Why the latest action failed. */
  errorMessage: string | null;
}

export function useBillingActions(): BillingActions {
  const { t } = useTranslation('subscription');
  const api = useApi();
  const queryClient = useQueryClient();
  const { createBillingService } = useServices();
  const { setUserValue } = useSession();
  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(action: BillingAction) {
      const subscription = await createBillingService(api)[action]();
      await queryClient.cancelQueries({ queryKey: SUBSCRIPTION_QUERY_KEY });
      await setUserValue(SUBSCRIPTION_VALUE_NAME, subscription);
      return subscription;
    },
    onSuccess({ status }, action) {
      if (action !== 'requestRefund' && status === 'active') {
        showToast({ message: t('toasts.active') });
      } else if (action === 'restore') {
        showToast({ message: t('toasts.nothingToRestore') });
      }
    },
  });
  return {
    runAction(action) {
      if (!isPending) {
        mutate(action);
      }
    },
    pendingAction: isPending ? variables : null,
    errorMessage: error && getErrorMessage(error),
  };
}
