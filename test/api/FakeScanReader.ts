import type { ScanJob } from '../../src/api/endpoints/scans';

/** Stands in for OCR. Until a test sets an outcome, it never answers. */
export class FakeScanReader {
  readonly jobs = new Map<string, ScanJob>();
  outcome: Partial<ScanJob> = { status: 'reading' };

  propose(proposals: ScanJob['proposals']): void {
    this.outcome = { status: 'ready', proposals };
  }

  fail(error: ScanJob['error']): void {
    this.outcome = { status: 'failed', error };
  }
}
