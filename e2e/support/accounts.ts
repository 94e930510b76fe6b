import { randomUUID } from 'node:crypto';
import { buildDemoLedger } from '../../dev/demo/demoLedger';
import {
  createClient,
  registerAccount,
  seedLedger,
  type LedgerRecords,
} from '../../dev/demo/seeding';
import type { ApiClient } from '../../src/api/client';
import { signIn, type AuthSession } from '../../src/api/endpoints/auth';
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
}

export function createUniqueEmail(): string {
  return `helena.${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs up and completes onboarding through the API. The ledger is empty. */
export async function createAccount(): Promise<TestAccount> {
  const credentials = { email: createUniqueEmail(), password: TEST_PASSWORD };
  const api = await registerAccount(getApiUrl(), credentials);
  return {
    ...credentials,
    api,
    createSession: () => signIn(createClient(getApiUrl()), credentials),
    seed: records => seedLedger(api, records),
  };
}

/** Returns a private copy of the demo account, with its year of data up to `today`. */
export async function createDemoAccount(today: CalendarDate): Promise<TestAccount> {
  const account = await createAccount();
  await account.seed(buildDemoLedger(today));
  return account;
}
