import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportOptions } from '../../../api/endpoints/imports';
import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/form/SelectField';
import { Section } from '../../../components/Section';
import { createRange } from '../../../domain/collections';
import { getYear } from '../../../domain/dates';
import { MIN_DATE } from '../../../domain/limits';
import { useToday } from '../../../hooks/useToday';
import { type Spreadsheet, useSpreadsheetReader } from '../hooks/useSpreadsheetReader';
import { QuestionCard } from './QuestionCard';
import { StepScreen } from './StepScreen';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

/** An answer can reveal another question. Statuses are asked once, and may stay unanswered. */
export function hasOpenFileQuestions({ preview: { questions }, options }: Spreadsheet): boolean {
  return (
    (questions.dateWithoutYear !== null && !options.year) ||
    (questions.dateWithAmbiguousOrder !== null && !options.dateOrder) ||
    (questions.unknownStatuses.length > 0 && !options.statuses)
  );
}

interface FileQuestionsStepProps {
  spreadsheet: Spreadsheet;
  onBack(): void;
  onContinue(spreadsheet: Spreadsheet): void;
}

/** Asks what the server needs to know before it can read some of the rows. */
export function FileQuestionsStep({ spreadsheet, onBack, onContinue }: FileQuestionsStepProps) {
  const { t } = useTranslation(['imports', 'common']);
  const nextYear = getYear(useToday()) + 1;
  const { dateWithoutYear, dateWithAmbiguousOrder, unknownStatuses } =
    spreadsheet.preview.questions;
  const [options, setOptions] = useState<ImportOptions>(spreadsheet.options);
  const { readSpreadsheet, isReading, errorMessage } = useSpreadsheetReader();
  const answered = unknownStatuses.length > 0 ? { statuses: {}, ...options } : options;
  const years = createRange(nextYear - getYear(MIN_DATE) + 1).map(index => nextYear - index);

  return (
    <StepScreen
      title={t('fileQuestions.title')}
      errorMessage={errorMessage}
      onBack={onBack}
      footer={
        <Button
          label={t('common:continue')}
          disabled={hasOpenFileQuestions({ ...spreadsheet, options: answered })}
          isBusy={isReading}
          onPress={() => readSpreadsheet({ file: spreadsheet.file, options: answered }, onContinue)}
        />
      }
    >
      {dateWithoutYear !== null && (
        <Section title={t('fileQuestions.year.question', { example: dateWithoutYear })}>
          <SelectField
            label={t('fileQuestions.year.label')}
            hint={t('fileQuestions.year.hint')}
            options={years.map(year => ({ value: year, label: String(year) }))}
            value={options.year ?? null}
            onChange={year => setOptions({ ...options, year })}
          />
        </Section>
      )}
      {dateWithAmbiguousOrder !== null && (
        <QuestionCard
          question={t('fileQuestions.dateOrder.question', { example: dateWithAmbiguousOrder })}
          options={DATE_ORDERS.map(order => ({
            value: order,
            label: t(`fileQuestions.dateOrder.${order}.label`),
            description: t(`fileQuestions.dateOrder.${order}.description`),
          }))}
          value={options.dateOrder}
          onChange={dateOrder => setOptions({ ...options, dateOrder })}
        />
      )}
      {unknownStatuses.map(status => (
        <QuestionCard
          key={status}
          question={t('fileQuestions.status.question', { status })}
          options={[
            { value: true, label: t('fileQuestions.status.received') },
            { value: false, label: t('fileQuestions.status.notReceived') },
          ]}
          value={options.statuses?.[status]}
          onChange={isReceived =>
            setOptions({ ...options, statuses: { ...options.statuses, [status]: isReceived } })
          }
        />
      ))}
    </StepScreen>
  );
}
