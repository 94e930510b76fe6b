/**
 * Judges the outcome from what the users did and when, in true time. It knows nothing of the
 * timestamps that the sync layer assigns.
 */
import type { Ledger } from '../../src/domain/ledger';
import type { LedgerChange } from '../../src/domain/types';
import { getRecordIds } from '../../src/sync/operations';

type Unit = 'source' | 'entry' | 'receipts' | 'payout' | 'deletion';

export interface Write {
  deviceIndex: number;
  recordId: string;
  unit: Unit;
  value: unknown;
  /** The unit's value on the device before the write. */
  previousValue: unknown;
  trueTime: number;
  /** False if the device's clock has changed since it last learned the server's time. */
  isClockTrusted: boolean;
  /** Whether the app reported success and never listed the write as refused. */
  isConfirmed: boolean;
}

function describeChange(change: LedgerChange): Pick<Write, 'unit' | 'value'> {
  switch (change.type) {
    case 'upsertSource':
      return { unit: 'source', value: change.source.name };
    case 'upsertEntry':
      return { unit: 'entry', value: change.entry.note };
    case 'setReceipts':
      return { unit: 'receipts', value: change.updates[0].receipts[0]?.settledCents };
    case 'setPayoutStatuses':
      return { unit: 'payout', value: change.updates[0].paidAt };
    default:
      return { unit: 'deletion', value: undefined };
  }
}

function readValue(ledger: Ledger, recordId: string, unit: Unit): unknown {
  const entry = ledger.entries.get(recordId);
  return {
    source: ledger.sources.get(recordId)?.name,
    entry: entry?.note,
    receipts: entry?.installments[0].receipts[0]?.settledCents,
    payout: entry?.payouts[0].paidAt,
    deletion: undefined,
  }[unit];
}

export class History {
  readonly writes: Write[] = [];

  /** Devices cannot order two writes that are less than `toleranceMs` apart. */
  constructor(private readonly toleranceMs: number) {}

  recordAttempt(
    change: LedgerChange,
    ledger: Ledger,
    context: Pick<Write, 'deviceIndex' | 'trueTime' | 'isClockTrusted'>,
  ): Write {
    const [recordId] = getRecordIds(change);
    const { unit, value } = describeChange(change);
    const previousValue = readValue(ledger, recordId, unit);
    const write = { ...context, recordId, unit, value, previousValue, isConfirmed: false };
    this.writes.push(write);
    return write;
  }

  /** Excuses a refused change, and the device's earlier writes to the unit, which it replaced. */
  recordRefusal(deviceIndex: number, change: LedgerChange): void {
    const [recordId] = getRecordIds(change);
    const { unit, value } = describeChange(change);
    const writes = this.writes.filter(
      write =>
        write.deviceIndex === deviceIndex && write.recordId === recordId && write.unit === unit,
    );
    const refusedIndex = writes.findLastIndex(write => write.value === value);
    writes.slice(0, refusedIndex + 1).forEach(write => (write.isConfirmed = false));
  }

  /** Returns the confirmed writes that `ledger` lacks although no later edit replaced them. */
  findLostWrites(ledger: Ledger): Write[] {
    return this.writes.filter(write => write.isConfirmed && !this.isAccountedFor(write, ledger));
  }

  private isAccountedFor(write: Write, ledger: Ledger): boolean {
    const { recordId, unit } = write;
    const rivals = this.writes.filter(other => other !== write && other.recordId === recordId);
    const laterWrites = rivals.filter(other => this.mayBeLater(other, write));
    const source = ledger.sources.get(recordId);
    const exists = source !== undefined || ledger.entries.has(recordId);

    if (unit === 'deletion') {
      return !exists || source?.archived || laterWrites.length > 0;
    }
    if (laterWrites.some(other => other.unit === 'deletion')) {
      return true;
    }
    const value = readValue(ledger, recordId, unit);
    const isKeptOrReplaced = [write, ...laterWrites].some(
      other => other.unit === unit && other.value === value,
    );
    // An edit that outranks a deletion restores the whole record from its device's copy.
    const wasDeleted = rivals.some(other => other.unit === 'deletion');
    const wasRestored =
      wasDeleted && (source?.archived || (unit === 'entry' && laterWrites.length > 0));
    return exists && (isKeptOrReplaced || wasRestored);
  }

  private mayBeLater(rival: Write, write: Write): boolean {
    if (this.writes.indexOf(rival) > this.writes.indexOf(write)) {
      return true;
    }
    const wasSeen =
      rival.deviceIndex === write.deviceIndex ||
      (rival.value !== undefined && rival.value === write.previousValue);
    const isOrderUnknown =
      !rival.isClockTrusted ||
      !write.isClockTrusted ||
      write.trueTime - rival.trueTime < this.toleranceMs;
    return !wasSeen && isOrderUnknown;
  }
}
