import type { ScanJob } from '../../src/api/endpoints/scans';

/** Stands in for OCR. Until a test sets an outcome, it never answers. */
export class FakeScanReader {
  readonly jobs = new Map<string, ScanJob>();
  outcome: Partial<ScanJob> = { status: 'reading' };

  propose(proposals: ScanJob['proposals']): void {
    const dateRange = { first: proposals[0].date, last: proposals[proposals.length - 1].date };
    this.outcome = { status: 'ready', proposals, dateRange };
  }

  fail(error: ScanJob['error']): void {
    this.outcome = { status: 'failed', error };
  }
}
