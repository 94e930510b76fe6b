import type { components } from '../../src/api/schema';
import { DAY_MS } from '../../src/domain/subscription';

type Schemas = components['schemas'];
type WithoutEnvelope<Event> = Omit<Event, 'id' | 'userId' | 'occurredAt'>;

/** A billing event without the fields that its sender adds. */
export type EventContent =
  | WithoutEnvelope<Schemas['ChargeEvent']>
  | WithoutEnvelope<Schemas['TerminationEvent']>
  | WithoutEnvelope<Schemas['TrialEvent']>;

function formatRelativeTime(dayOffset: number): string {
  return new Date(Date.now() + dayOffset * DAY_MS).toISOString();
}

export function createActivation(daysSinceFirstCharge = 0, periodDays = 30): EventContent {
  return {
    type: 'activated',
    firstChargeAt: formatRelativeTime(-daysSinceFirstCharge),
    renewsAt: formatRelativeTime(periodDays - daysSinceFirstCharge),
  };
}

export function createTrial(daysLeft: number): EventContent {
  return { type: 'trial_granted', trialEndsAt: formatRelativeTime(daysLeft) };
}
