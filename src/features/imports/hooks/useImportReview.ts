import { useMemo, useState } from 'react';
import { type ImportAnswers, listImportQuestions } from '../../../domain/importPlan';
import {
  findExistingRows,
  type ImportRow,
  inferImportedSourceIds,
} from '../../../domain/importRows';
import { useToday } from '../../../hooks/useToday';
import { useLedger } from '../../../store/ledgerStore';
import { type SourceLinking, useSourceLinking } from '../../sourceLinking/hooks/useSourceLinking';

export interface ImportReview {
  linking: SourceLinking;
  newRows: ImportRow[];
  existingRows: ImportRow[];
  questions: ReturnType<typeof listImportQuestions>;
  answers: ImportAnswers;
  /** Whether every source is linked and every question answered. */
  isComplete: boolean;
  setAnswers(answers: ImportAnswers): void;
}

/** Compares `rows` with the ledger and holds the user's decisions about them. */
export function useImportReview(rows: readonly ImportRow[]): ImportReview {
  const ledger = useLedger();
  const today = useToday();
  const [answers, setAnswers] = useState<ImportAnswers>({});
  const sourceNames = useMemo(() => rows.map(row => row.source), [rows]);
  const suggestedIds = useMemo(() => inferImportedSourceIds(rows, ledger), [rows, ledger]);
  const linking = useSourceLinking(sourceNames, suggestedIds);

  const comparison = useMemo(() => {
    const existingRows = findExistingRows(rows, ledger, row => linking.getSource(row.source)?.id);
    const newRows = rows.filter(row => !existingRows.has(row));
    const questions = listImportQuestions(newRows, today);
    return { newRows, existingRows: [...existingRows], questions };
  }, [rows, ledger, linking, today]);

  const isComplete =
    linking.isComplete && comparison.questions.every(({ question }) => answers[question]);
  return { ...comparison, linking, answers, isComplete, setAnswers };
}
