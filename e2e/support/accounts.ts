import { randomUUID } from 'node:crypto';
import type { EventContent } from '../../dev/billing/events';
import { sendBillingEvent } from '../../dev/billing/sendBillingEvent';
import { buildDemoLedger } from '../../dev/demo/demoLedger';
import {
  createClient,
  registerAccount,
  seedLedger,
  subscribeIndefinitely,
  type LedgerRecords,
} from '../../dev/demo/seeding';
import type { ApiClient } from '../../src/api/client';
import { getAccount } from '../../src/api/endpoints/account';
import { signIn, signUp, type AuthSession } from '../../src/api/endpoints/auth';
import type { CalendarDate } from '../../src/domain/types';
import { getApiUrl } from './stackSettings';

const TEST_PASSWORD = 'correct horse battery';

export interface TestAccount {
  email: string;
  password: string;
  /** Signed in with its own session, as another device would be. */
  api: ApiClient;
  createSession(): Promise<AuthSession>;
  seed(records: LedgerRecords): Promise<void>;
  sendBillingEvent(content: EventContent): Promise<void>;
}

export function createUniqueEmail(): string {
  return `helena.${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs up and completes onboarding through the API. The ledger is empty. */
export async function createTrialAccount(): Promise<TestAccount> {
  const credentials = { email: createUniqueEmail(), password: TEST_PASSWORD };
  const api = await registerAccount(getApiUrl(), credentials);
  return {
    ...credentials,
    api,
    createSession: () => signIn(createClient(getApiUrl()), credentials),
    seed: records => seedLedger(api, records),
    sendBillingEvent: async content =>
      sendBillingEvent(getApiUrl(), (await getAccount(api)).id, content),
  };
}

/** Returns an empty account that stays subscribed, whatever date a test gives the device. */
export async function createAccount(): Promise<TestAccount> {
  const account = await createTrialAccount();
  await subscribeIndefinitely(getApiUrl(), account.api);
  return account;
}

/** Signs up a colleague with the referral code of `referrer`. Returns the colleague's user id. */
export async function referColleague(referrer: TestAccount): Promise<string> {
  const { account } = await signUp(createClient(getApiUrl()), {
    email: createUniqueEmail(),
    password: TEST_PASSWORD,
    language: 'en',
    referralCode: (await getAccount(referrer.api)).referralCode,
  });
  return account.id;
}

/** Returns a private copy of the demo account, with its year of data up to `today`. */
export async function createDemoAccount(today: CalendarDate): Promise<TestAccount> {
  const account = await createAccount();
  await account.seed(buildDemoLedger(today));
  return account;
}
