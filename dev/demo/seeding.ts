import { v4 as createUuid } from 'uuid';
import { createApiClient, type ApiClient } from '../../src/api/client';
import { getAccount, updateAccount } from '../../src/api/endpoints/account';
import { signUp, type SignInRequest } from '../../src/api/endpoints/auth';
import { pushOperations } from '../../src/api/endpoints/sync';
import { ApiError } from '../../src/api/errors';
import { MAX_RECORDS_PER_REQUEST } from '../../src/domain/limits';
import type { Entry, LedgerChange, Source } from '../../src/domain/types';
import { createActivation } from '../billing/events';
import { sendBillingEvent } from '../billing/sendBillingEvent';

const PROFILE = { displayName: 'Helena Prado', cpf: '52998224725' };
const CENTURY_DAYS = 36_525;

export interface LedgerRecords {
  sources?: Source[];
  entries?: Entry[];
}

export function createClient(apiUrl: string, token: string | null = null): ApiClient {
  return createApiClient(apiUrl, { getToken: () => token, onRejected: () => {} });
}

/** Signs up and completes onboarding. Returns a client that is signed in to the new account. */
export async function registerAccount(
  apiUrl: string,
  credentials: SignInRequest,
): Promise<ApiClient> {
  const { token } = await signUp(createClient(apiUrl), { ...credentials, language: 'pt-BR' });
  const api = createClient(apiUrl, token);
  await updateAccount(api, PROFILE);
  return api;
}

/** Keeps the account writable whatever the date on the server or the device. */
export async function subscribeIndefinitely(apiUrl: string, api: ApiClient): Promise<void> {
  const { id } = await getAccount(api);
  await sendBillingEvent(apiUrl, id, createActivation(0, CENTURY_DAYS));
}

/** Pushes the records, as a device would. */
export async function seedLedger(
  api: ApiClient,
  { sources = [], entries = [] }: LedgerRecords,
): Promise<void> {
  const timestamp = Date.now();
  const operations = [
    ...sources.map((source): LedgerChange => ({ type: 'upsertSource', source })),
    ...entries.map((entry): LedgerChange => ({ type: 'upsertEntry', entry })),
  ].map(change => ({ ...change, id: createUuid(), timestamp }));

  while (operations.length > 0) {
    const batch = operations.splice(0, MAX_RECORDS_PER_REQUEST);
    await pushOperations(api, { operations: batch }).catch(error => {
      const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
      throw new Error(`Seeding failed: ${error.message} ${JSON.stringify(fieldErrors)}`);
    });
  }
}
