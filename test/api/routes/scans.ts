import type { ScanJob } from '../../../src/api/endpoints/scans';
import { createTestId } from '../../builders';
import { HttpError, type AuthenticatedRequest, type Route } from '../types';

function createScan({ database }: AuthenticatedRequest<never>): ScanJob {
  const job: ScanJob = {
    id: createTestId(),
    status: 'uploading',
    proposals: [],
    candidateNames: [],
    dateRange: null,
    error: null,
  };
  database.scanReader.jobs.set(job.id, job);
  return job;
}

function getScan({ database, params }: AuthenticatedRequest<never>): ScanJob {
  const job = database.scanReader.jobs.get(params.scan_id);
  if (!job) {
    throw new HttpError(404, 'not_found');
  }
  return { ...job, ...database.scanReader.outcome };
}

function deleteScan({ database, params }: AuthenticatedRequest<never>) {
  database.scanReader.jobs.delete(params.scan_id);
}

export const SCAN_ROUTES: Route[] = [
  { name: 'POST /scans', status: 201, handle: createScan },
  { name: 'GET /scans/{scan_id}', handle: getScan },
  { name: 'PUT /scans/{scan_id}/name', handle: getScan },
  { name: 'DELETE /scans/{scan_id}', handle: deleteScan },
];
