import type { ApiClient } from '../../api/client';
import {
  createScan,
  deleteScan,
  getScan,
  type ScanJob,
  type ScanRequest,
} from '../../api/endpoints/scans';
import { ApiError } from '../../api/errors';

export const SCAN_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 400;

interface ReadOptions {
  /** Aborted by the caller to cancel, and by `readSchedule` at the timeout. */
  controller: AbortController;
  onUploaded(): void;
}

function waitForNextPoll(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
}

/** Deletes a job early. If that fails, the job still expires on the server. */
export function discardScan(api: ApiClient, scanId: string): void {
  deleteScan(api, scanId).catch(() => undefined);
}

/** Uploads a schedule and resolves to its ready job, or rejects with an `ApiError`. */
export async function readSchedule(
  api: ApiClient,
  request: ScanRequest,
  { controller, onUploaded }: ReadOptions,
): Promise<ScanJob> {
  let hasTimedOut = false;
  const timer = setTimeout(() => {
    hasTimedOut = true;
    controller.abort();
  }, SCAN_TIMEOUT_MS);
  let job: ScanJob | undefined;
  try {
    job = await createScan(api, request, controller.signal);
    onUploaded();
    while (job.status === 'uploading' || job.status === 'reading') {
      await waitForNextPoll();
      job = await getScan(api, job.id, controller.signal);
    }
    if (job.status === 'failed') {
      throw new ApiError(job.error ?? 'scan_failed');
    }
    return job;
  } catch (error) {
    if (job) {
      discardScan(api, job.id);
    }
    throw hasTimedOut ? new ApiError('scan_timeout') : error;
  } finally {
    clearTimeout(timer);
  }
}
