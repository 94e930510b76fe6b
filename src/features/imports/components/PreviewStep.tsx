import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { planImport } from '../../../domain/importPlan';
import { useToday } from '../../../hooks/useToday';
import type { ImportReview } from '../hooks/useImportReview';
import { type ImportResult, useSaveImport } from '../hooks/useSaveImport';
import type { Spreadsheet } from '../hooks/useSpreadsheetReader';
import { ImportTotals } from './ImportTotals';
import { ExistingRowList, NewRowList } from './RowLists';
import { StepScreen } from './StepScreen';
import { UnreadRows } from './UnreadRows';

interface PreviewStepProps {
  spreadsheet: Spreadsheet;
  review: ImportReview;
  onBack(): void;
  onImported(result: ImportResult): void;
}

export function PreviewStep({ spreadsheet, review, onBack, onImported }: PreviewStepProps) {
  const { t } = useTranslation(['imports', 'common']);
  const today = useToday();
  const { saveImport, progress } = useSaveImport();
  const { newRows, existingRows, answers, linking } = review;
  const plan = useMemo(
    () =>
      planImport(newRows, {
        today,
        answers,
        defaultColleagueName: t('unnamedColleague'),
        getSource: row => linking.getSource(row.source),
      }),
    [newRows, today, answers, linking, t],
  );
  const entryCount = plan.entries.length;
  const isSaving = progress !== null;
  const emptyReason = existingRows.length > 0 ? 'nothingNew' : 'nothingRead';

  async function confirmImport() {
    const result = await saveImport(plan.entries, linking.getNewSourceChanges());
    if (result) {
      onImported(result);
    }
  }

  return (
    <StepScreen
      title={t('preview.title')}
      onBack={() => !isSaving && onBack()}
      footer={
        <>
          {isSaving && <ProgressBar fraction={progress} label={t('preview.saving')} />}
          {entryCount > 0 ? (
            <Button label={t('preview.confirm', { count: entryCount })} onPress={confirmImport} />
          ) : (
            <Button variant="outline" label={t('common:back')} onPress={onBack} />
          )}
        </>
      }
    >
      {entryCount > 0 ? (
        <ImportTotals entries={plan.entries} />
      ) : (
        <EmptyState
          isCompact
          icon={emptyReason === 'nothingNew' ? 'check-all' : 'table-alert'}
          tone={emptyReason === 'nothingNew' ? 'primary' : 'warning'}
          title={t(`preview.${emptyReason}.title`)}
          message={t(`preview.${emptyReason}.message`)}
        />
      )}
      <UnreadRows preview={spreadsheet.preview} invalidRows={plan.invalidRows} />
      <NewRowList entries={plan.entries} linking={linking} />
      <ExistingRowList rows={existingRows} linking={linking} />
    </StepScreen>
  );
}
