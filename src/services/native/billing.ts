import { Linking } from 'react-native';
import type { ApiClient } from '../../api/client';
import { createCheckout, getSubscription, requestRefund } from '../../api/endpoints/billing';
import type { BillingService } from '../types';

/** Payment happens on the provider's page, and the provider then tells the server. */
export function createBillingService(api: ApiClient): BillingService {
  return {
    getStatus: () => getSubscription(api),
    async subscribe() {
      const { url } = await createCheckout(api);
      // Read first, because opening the page can suspend the app and its requests.
      const subscription = await getSubscription(api);
      await Linking.openURL(url);
      return subscription;
    },
    restore: () => getSubscription(api),
    requestRefund: () => requestRefund(api),
  };
}
