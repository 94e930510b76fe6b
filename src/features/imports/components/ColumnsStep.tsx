import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { getMappings, hasRequiredFields } from '../columnMapping';
import { type Spreadsheet, useSpreadsheetReader } from '../hooks/useSpreadsheetReader';
import { LayoutColumns } from './LayoutColumns';
import { StepScreen } from './StepScreen';

interface ColumnsStepProps {
  spreadsheet: Spreadsheet;
  onBack(): void;
  onContinue(spreadsheet: Spreadsheet): void;
}

export function ColumnsStep({ spreadsheet, onBack, onContinue }: ColumnsStepProps) {
  const { t } = useTranslation(['imports', 'common']);
  const { file, options, preview } = spreadsheet;
  const [mappings, setMappings] = useState(() => getMappings(preview.layouts));
  const { readSpreadsheet, isReading, errorMessage } = useSpreadsheetReader();

  function confirmMappings() {
    const isChanged = JSON.stringify(mappings) !== JSON.stringify(getMappings(preview.layouts));
    // Earlier answers are dropped too, so that coming back here lets the user change them.
    if (isChanged || Object.keys(options).length > 0) {
      readSpreadsheet({ file, options: { mappings } }, onContinue);
    } else {
      onContinue(spreadsheet);
    }
  }

  return (
    <StepScreen
      title={t('columns.title')}
      errorMessage={errorMessage}
      onBack={onBack}
      footer={
        <Button
          label={t('common:continue')}
          disabled={!mappings.some(hasRequiredFields)}
          isBusy={isReading}
          onPress={confirmMappings}
        />
      }
    >
      <ListCard>
        <ListRow
          leading={<IconCircle icon="file-table-outline" />}
          title={file.name}
          subtitle={t('columns.hint')}
        />
      </ListCard>
      {preview.layouts.map((layout, layoutIndex) => (
        <LayoutColumns
          key={layoutIndex}
          layout={layout}
          mapping={mappings[layoutIndex]}
          onChange={mapping =>
            setMappings(mappings.map((other, index) => (index === layoutIndex ? mapping : other)))
          }
        />
      ))}
    </StepScreen>
  );
}
