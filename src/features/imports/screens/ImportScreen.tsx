import { useState } from 'react';
import { ImportSteps } from '../components/ImportSteps';
import { PickStep } from '../components/PickStep';
import { ResultStep } from '../components/ResultStep';
import type { ImportResult } from '../hooks/useSaveImport';
import type { Spreadsheet } from '../hooks/useSpreadsheetReader';

type Stage =
  | { name: 'pick' }
  | { name: 'review'; spreadsheet: Spreadsheet }
  | { name: 'result'; result: ImportResult };

export function ImportScreen() {
  const [stage, setStage] = useState<Stage>({ name: 'pick' });
  const showPickStep = () => setStage({ name: 'pick' });
  const showSpreadsheet = (spreadsheet: Spreadsheet) => setStage({ name: 'review', spreadsheet });

  switch (stage.name) {
    case 'pick':
      return <PickStep onRead={showSpreadsheet} />;
    case 'review':
      return (
        <ImportSteps
          spreadsheet={stage.spreadsheet}
          onSpreadsheetChange={showSpreadsheet}
          onImported={result => setStage({ name: 'result', result })}
          onCancel={showPickStep}
        />
      );
    case 'result':
      return <ResultStep result={stage.result} onUndone={showPickStep} />;
  }
}
