import { DAY_MS, TRIAL_DAYS, type Subscription } from '../src/domain/subscription';
import type { Timestamp } from '../src/domain/types';

export function buildTrial(signedUpAt: Timestamp, overrides?: Partial<Subscription>): Subscription {
  const trialEndsAt = new Date(signedUpAt + TRIAL_DAYS * DAY_MS).toISOString();
  return {
    status: 'trial',
    trialEndsAt,
    expiresAt: trialEndsAt,
    renewsAt: null,
    firstChargeAt: null,
    refundDeadline: null,
    refundRequestedAt: null,
    listPriceCents: 2990,
    priceCents: 2990,
    discountPercent: 0,
    referralCount: 0,
    qualifiedReferralCount: 0,
    ...overrides,
  };
}
