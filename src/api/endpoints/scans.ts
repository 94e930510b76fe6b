import type { CalendarDate } from '../../domain/types';
import type { PickedFile } from '../../services/types';
import { TRANSFER_TIMEOUT_MS, type ApiClient } from '../client';
import { ApiError } from '../errors';
import type { components } from '../schema';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

export type ScanJob = components['schemas']['ScanJob'];

export interface ScanRequest {
  file: PickedFile;
  /** The name to look for in the schedule. */
  name: string;
  /** Dates without a year take the one nearest to this date. */
  referenceDate: CalendarDate;
}

export async function createScan(
  api: ApiClient,
  { file, name, referenceDate }: ScanRequest,
  signal: AbortSignal,
): Promise<ScanJob> {
  if (file.sizeBytes !== null && file.sizeBytes > MAX_FILE_BYTES) {
    throw new ApiError('file_too_large');
  }
  const body = new FormData();
  body.append('file', file.formDataValue);
  body.append('name', name);
  body.append('referenceDate', referenceDate);
  return (await api.postForm<ScanJob>('/scans', body, { signal, timeout: TRANSFER_TIMEOUT_MS }))
    .data;
}

export async function getScan(
  api: ApiClient,
  scanId: string,
  signal: AbortSignal,
): Promise<ScanJob> {
  return (await api.get<ScanJob>(`/scans/${scanId}`, { signal })).data;
}

/** Returns the shifts of another name in the same schedule. */
export async function updateScanName(
  api: ApiClient,
  scanId: string,
  name: string,
): Promise<ScanJob> {
  return (await api.put<ScanJob>(`/scans/${scanId}/name`, { name })).data;
}

export async function deleteScan(api: ApiClient, scanId: string): Promise<void> {
  await api.delete(`/scans/${scanId}`);
}
