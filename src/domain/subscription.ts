import { getDaysBetween, toCalendarDate } from './dates';
import type { Timestamp } from './types';

export const DAY_MS = 86_400_000;
export const TRIAL_DAYS = 30;
export const DISCOUNT_PERCENT_PER_REFERRAL = 10;
export const MAX_DISCOUNT_PERCENT = 50;
const TRIAL_REMINDER_MS = 5 * DAY_MS;

export type SubscriptionStatus = 'trial' | 'active' | 'expired' | 'refunded';

/** Times are ISO datetimes and prices are monthly. */
export interface Subscription {
  /** As of the server's answer. `getStatus` also applies the clock. */
  status: SubscriptionStatus;
  trialEndsAt: string;
  /** The account is read-only from this instant. */
  expiresAt: string;
  renewsAt: string | null;
  firstChargeAt: string | null;
  refundDeadline: string | null;
  refundRequestedAt: string | null;
  listPriceCents: number;
  priceCents: number;
  discountPercent: number;
  referralCount: number;
  qualifiedReferralCount: number;
}

export function getStatus({ status, expiresAt }: Subscription, now: Timestamp): SubscriptionStatus {
  return status !== 'refunded' && now >= Date.parse(expiresAt) ? 'expired' : status;
}

/** An unknown subscription allows writes, because the server checks each one again. */
export function isReadOnly(subscription: Subscription | undefined, now: Timestamp): boolean {
  const status = subscription && getStatus(subscription, now);
  return status === 'expired' || status === 'refunded';
}

/** Counts local calendar days, so it is 0 on the day on which the trial ends. */
export function getTrialDaysLeft({ trialEndsAt }: Subscription, now: Timestamp): number {
  return getDaysBetween(toCalendarDate(new Date(now)), toCalendarDate(new Date(trialEndsAt)));
}

export function isTrialEnding(subscription: Subscription, now: Timestamp): boolean {
  const remainingMs = Date.parse(subscription.trialEndsAt) - now;
  return getStatus(subscription, now) === 'trial' && remainingMs <= TRIAL_REMINDER_MS;
}

/** True in the grace period, from the renewal date until the charge or the expiry. */
export function isRenewalPending(subscription: Subscription, now: Timestamp): boolean {
  const { renewsAt } = subscription;
  const isDue = renewsAt !== null && now >= Date.parse(renewsAt);
  return isDue && getStatus(subscription, now) === 'active';
}

export function canRequestRefund(
  { refundDeadline, refundRequestedAt }: Subscription,
  now: Timestamp,
): boolean {
  return refundRequestedAt === null && refundDeadline !== null && now < Date.parse(refundDeadline);
}
