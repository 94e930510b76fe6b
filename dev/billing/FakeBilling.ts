import type { ApiClient } from '../../src/api/client';
import { getSubscription, requestRefund } from '../../src/api/endpoints/billing';
import { ApiError } from '../../src/api/errors';
import type { BillingService } from '../../src/services/types';
import { useSessionStore } from '../../src/store/sessionStore';
import { createActivation, type EventContent } from './events';

/**
 * A store whose purchases succeed at once. It keeps the status on the local server, through signed
 * events, so that the server's 402s and referrals agree with the app.
 */
export class FakeBilling {
  /** Makes a purchase, a restore and a refund request fail. */
  shouldFail = false;

  constructor(private readonly signingServerUrl: string) {}

  createService = (api: ApiClient): BillingService => ({
    getStatus: () => getSubscription(api),
    subscribe: () =>
      this.runUnlessFailing(async () => {
        await this.sendEvent(createActivation());
        return getSubscription(api);
      }),
    restore: () => this.runUnlessFailing(() => getSubscription(api)),
    requestRefund: () => this.runUnlessFailing(() => requestRefund(api)),
  });

  /** Sends an event about the signed-in user. */
  async sendEvent(content: EventContent): Promise<void> {
    const body = JSON.stringify({ userId: useSessionStore.getState().account?.id, content });
    const response = await fetch(this.signingServerUrl, { method: 'POST', body });
    if (!response.ok) {
      throw new Error(await response.text());
    }
  }

  private runUnlessFailing<Result>(action: () => Promise<Result>): Promise<Result> {
    return this.shouldFail ? Promise.reject(new ApiError('billing_unavailable', 503)) : action();
  }
}
