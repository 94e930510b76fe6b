import { useState } from 'react';
import { createImportedEntry, type PlannedEntry } from '../../../domain/importPlan';
import type { LedgerChange } from '../../../domain/types';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useLedgerStore } from '../../../store/ledgerStore';
import { invertChanges } from '../../../sync/undo';

/** Entries created between two frames of the progress bar. */
const BATCH_SIZE = 1000;

export interface ImportResult {
  entryCount: number;
  /** Deletes the entries and the sources that the import created. */
  undoChanges: LedgerChange[];
}

interface ImportSaver {
  /** From 0 to 1, or null when no import is running. */
  progress: number | null;
  /** Resolves to null if nothing was saved, and the user has then been told why. */
  saveImport(entries: PlannedEntry[], sourceChanges: LedgerChange[]): Promise<ImportResult | null>;
}

function waitForFrame(): Promise<unknown> {
  return new Promise(resolve => requestAnimationFrame(resolve));
}

export function useSaveImport(): ImportSaver {
  const saveChanges = useSaveChanges();
  const [progress, setProgress] = useState<number | null>(null);

  async function saveImport(entries: PlannedEntry[], sourceChanges: LedgerChange[]) {
    const changes = [...sourceChanges];
    for (let index = 0; index < entries.length; index += BATCH_SIZE) {
      setProgress(index / entries.length);
      await waitForFrame();
      for (const planned of entries.slice(index, index + BATCH_SIZE)) {
        changes.push({ type: 'upsertEntry', entry: createImportedEntry(planned) });
      }
    }
    const undoChanges = invertChanges(changes, useLedgerStore.getState().ledger);
    // One write, so that an interrupted import leaves nothing behind.
    const isSaved = await saveChanges(changes);
    setProgress(null);
    return isSaved ? { entryCount: entries.length, undoChanges } : null;
  }

  return { progress, saveImport };
}
