import { createHmac, randomUUID } from 'node:crypto';
import { BILLING_SECRET } from '../stack/settings';
import type { EventContent } from './events';

/** Signs and delivers an event, as a billing provider would. */
export async function sendBillingEvent(
  apiUrl: string,
  userId: string,
  content: EventContent,
): Promise<void> {
  const body = JSON.stringify({ ...content, id: randomUUID(), userId, occurredAt: new Date() });
  const timestamp = String(Math.floor(Date.now() / 1000));
  const signature = createHmac('sha256', BILLING_SECRET)
    .update(`billing-event:${timestamp}.${body}`)
    .digest('hex');
  const response = await fetch(`${apiUrl}/billing/events`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Billing-Timestamp': timestamp,
      'X-Billing-Signature': signature,
    },
    body,
  });
  if (!response.ok) {
    throw new Error(`POST /billing/events answered ${response.status}: ${await response.text()}`);
  }
}
