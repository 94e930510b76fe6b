import { MAX_RECORDS_PER_REQUEST } from '../../domain/limits';
import type { Entry, Source } from '../../domain/types';
import type { Operation } from '../../sync/operations';
import type { ApiClient } from '../client';

/** A full page takes this long on a weak mobile signal. */
const SYNC_TIMEOUT_MS = 30_000;

export interface PullPage {
  sources: Source[];
  entries: Entry[];
  deletedSourceIds: string[];
  deletedEntryIds: string[];
  cursor: number;
  hasMore: boolean;
  serverTime: number;
}

export async function pushOperations(api: ApiClient, operations: Operation[]): Promise<void> {
  await api.post('/sync/push', { operations }, { timeout: SYNC_TIMEOUT_MS });
}

export async function pullChanges(api: ApiClient, cursor: number): Promise<PullPage> {
  const params = { cursor, limit: MAX_RECORDS_PER_REQUEST };
  return (await api.get<PullPage>('/sync/pull', { params, timeout: SYNC_TIMEOUT_MS })).data;
}
