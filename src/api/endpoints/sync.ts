import { MAX_RECORDS_PER_REQUEST } from '../../domain/limits';
import type { ApiClient } from '../client';
import type { components } from '../schema';

/** Leaves time for a full page on a weak mobile signal. */
const SYNC_TIMEOUT_MS = 30_000;

export type PullPage = components['schemas']['PullResponse'];
export type PushRequest = components['schemas']['PushRequest'];

export async function pushOperations(api: ApiClient, body: PushRequest): Promise<void> {
  await api.post('/sync/push', body, { timeout: SYNC_TIMEOUT_MS });
}

export async function pullChanges(api: ApiClient, cursor: number): Promise<PullPage> {
  const params = { cursor, limit: MAX_RECORDS_PER_REQUEST };
  return (await api.get<PullPage>('/sync/pull', { params, timeout: SYNC_TIMEOUT_MS })).data;
}
