import { TRANSFER_TIMEOUT_MS, type ApiClient } from '../client';
import type { components } from '../schema';

export type Account = components['schemas']['Account'];
export type AccountUpdate = components['schemas']['AccountUpdate'];
export type AccountExport = components['schemas']['AccountExport'];

export async function getAccount(api: ApiClient): Promise<Account> {
  return (await api.get<Account>('/account')).data;
}

export async function updateAccount(api: ApiClient, body: AccountUpdate): Promise<Account> {
  return (await api.put<Account>('/account', body)).data;
}

export async function exportAccount(api: ApiClient): Promise<AccountExport> {
  return (await api.get<AccountExport>('/account/export', { timeout: TRANSFER_TIMEOUT_MS })).data;
}

/** Screens call `useSession().deleteAccount()`, which also wipes the device. */
export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.delete('/account', { timeout: TRANSFER_TIMEOUT_MS });
}
