import type { ApiClient } from '../../api/client';
import {
  createScan,
  deleteScan,
  getScan,
  type ScanJob,
  type ScanRequest,
} from '../../api/endpoints/scans';
import { ApiError, hasErrorCode } from '../../api/errors';

export const SCAN_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 400;

interface ReadOptions {
  /** Aborted by the caller to cancel, and by `readSchedule` at the timeout. */
  controller: AbortController;
  onUploaded(): void;
}

/** Resolves to the job's next state, or to `job` itself when the request gets no response. */
async function pollScan(api: ApiClient, job: ScanJob, signal: AbortSignal): Promise<ScanJob> {
  await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  try {
    return await getScan(api, job.id, signal);
  } catch (error) {
    if (hasErrorCode(error, 'network', 'timeout')) {
      return job;
    }
    throw error;
  }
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
      job = await pollScan(api, job, controller.signal);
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
