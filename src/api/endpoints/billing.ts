import type { ApiClient } from '../client';
import type { components } from '../schema';

type Subscription = components['schemas']['Subscription'];
type Checkout = components['schemas']['Checkout'];

export async function getSubscription(api: ApiClient): Promise<Subscription> {
  return (await api.get<Subscription>('/billing/subscription')).data;
}

export async function createCheckout(api: ApiClient): Promise<Checkout> {
  return (await api.post<Checkout>('/billing/checkout')).data;
}

export async function requestRefund(api: ApiClient): Promise<Subscription> {
  return (await api.post<Subscription>('/billing/refund-request')).data;
}
