import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api/errors';
import { Header } from '../../../components/Header';
import { LedgerGate } from '../../../components/LedgerGate';
import { Screen } from '../../../components/Screen';
import { FailureStep } from '../components/FailureStep';
import { NameStep } from '../components/NameStep';
import { PickStep } from '../components/PickStep';
import { ReadingStep } from '../components/ReadingStep';
import { ReviewStep } from '../components/ReviewStep';
import { getScanErrorMessage } from '../getScanErrorMessage';
import { useScan, type ScanResult } from '../hooks/useScan';

/** Failures that can pass on another attempt with the same file. */
const TRANSIENT_ERROR_CODES = [
  'scan_timeout',
  'scan_failed',
  'network',
  'timeout',
  'service_unavailable',
  'rate_limited',
];

export function ScanScreen() {
  const { t } = useTranslation(['scans', 'common']);
  const scan = useScan();
  const { file, result, error } = scan;
  const [resultToRename, setResultToRename] = useState<ScanResult>();
  const isChangingName = result === resultToRename;

  function renderStep() {
    if (!file) {
      return <PickStep onPick={scan.start} />;
    }
    if (error) {
      return (
        <FailureStep
          title={t('failure.title')}
          message={getScanErrorMessage(error)}
          onRetry={
            hasErrorCode(error, ...TRANSIENT_ERROR_CODES) ? () => scan.start(file) : undefined
          }
          onRestart={scan.clearScan}
        />
      );
    }
    if (!result) {
      return <ReadingStep file={file} isUploaded={scan.isUploaded} onCancel={scan.clearScan} />;
    }
    if (isChangingName || result.job.candidateNames.length > 0) {
      return <NameStep result={result} onChoose={scan.chooseName} onRestart={scan.clearScan} />;
    }
    return (
      <FailureStep
        title={t('failure.emptyTitle')}
        message={t('failure.emptyMessage')}
        onRestart={scan.clearScan}
      />
    );
  }

  if (file && result?.job.proposals.length && !isChangingName) {
    return (
      <ReviewStep file={file} result={result} onChangeName={() => setResultToRename(result)} />
    );
  }
  return (
    <Screen header={<Header title={t('common:scanSchedule')} />}>
      <LedgerGate skeletonHeights={[180, 200]}>{renderStep()}</LedgerGate>
    </Screen>
  );
}
