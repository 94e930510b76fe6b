import { canRequestRefund, getStatus } from '../../../src/domain/subscription';
import { HttpError, type AuthenticatedRequest, type Route } from '../types';

export const CHECKOUT_URL = 'https://pay.example.com/checkout';

export function getSubscription({ database, user }: AuthenticatedRequest<never>) {
  return { ...user.subscription, status: getStatus(user.subscription, database.clock.getTime()) };
}

function requestRefund(request: AuthenticatedRequest<never>) {
  const { database, user } = request;
  const now = database.clock.getTime();
  if (!user.subscription.refundRequestedAt && !canRequestRefund(user.subscription, now)) {
    throw new HttpError(409, 'refund_unavailable');
  }
  user.subscription.refundRequestedAt ??= new Date(now).toISOString();
  database.notifyDevices(user);
  return getSubscription(request);
}

/** This API has no billing secret. A test assigns `user.subscription` instead. */
function refuseBillingEvent() {
  throw new HttpError(503, 'billing_unavailable');
}

export const BILLING_ROUTES: Route[] = [
  { name: 'GET /billing/subscription', handle: getSubscription },
  { name: 'POST /billing/checkout', handle: () => ({ url: CHECKOUT_URL }) },
  { name: 'POST /billing/refund-request', handle: requestRefund },
  { name: 'POST /billing/events', isPublic: true, handle: refuseBillingEvent },
];
