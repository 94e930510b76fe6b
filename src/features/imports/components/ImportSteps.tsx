import { useState } from 'react';
import { useImportReview } from '../hooks/useImportReview';
import type { ImportResult } from '../hooks/useSaveImport';
import type { Spreadsheet } from '../hooks/useSpreadsheetReader';
import { ColumnsStep } from './ColumnsStep';
import { FileQuestionsStep, hasOpenFileQuestions } from './FileQuestionsStep';
import { PreviewStep } from './PreviewStep';
import { QuestionsStep } from './QuestionsStep';

interface ImportStepsProps {
  spreadsheet: Spreadsheet;
  onSpreadsheetChange(spreadsheet: Spreadsheet): void;
  onImported(result: ImportResult): void;
  onCancel(): void;
}

/** Leads from a file's columns to its import. A step with nothing to ask is skipped. */
export function ImportSteps({
  spreadsheet,
  onSpreadsheetChange,
  onImported,
  onCancel,
}: ImportStepsProps) {
  const [step, setStep] = useState<'columns' | 'questions' | 'preview'>('columns');
  const review = useImportReview(spreadsheet.preview.rows);
  const showColumns = () => setStep('columns');
  const hasQuestions =
    review.questions.length > 0 || review.linking.links.some(link => link.status !== 'sameName');

  if (step === 'columns') {
    return (
      <ColumnsStep
        spreadsheet={spreadsheet}
        onBack={onCancel}
        onContinue={updated => {
          onSpreadsheetChange(updated);
          setStep('questions');
        }}
      />
    );
  }
  if (hasOpenFileQuestions(spreadsheet)) {
    return (
      <FileQuestionsStep
        spreadsheet={spreadsheet}
        onBack={showColumns}
        onContinue={onSpreadsheetChange}
      />
    );
  }
  // A sync can delete a linked source, which reopens its question.
  if ((step === 'questions' && hasQuestions) || !review.isComplete) {
    return (
      <QuestionsStep review={review} onBack={showColumns} onContinue={() => setStep('preview')} />
    );
  }
  return (
    <PreviewStep
      spreadsheet={spreadsheet}
      review={review}
      onBack={() => setStep(hasQuestions ? 'questions' : 'columns')}
      onImported={onImported}
    />
  );
}
