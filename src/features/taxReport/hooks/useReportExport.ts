import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/Toast';
import { createTaxReport } from '../../../domain/taxReport';
import { useToday } from '../../../hooks/useToday';
import { useServices } from '../../../services/ServicesContext';
import type { SharedFile } from '../../../services/types';
import { useLedgerStore } from '../../../store/ledgerStore';
import { useSessionStore } from '../../../store/sessionStore';
import { useSession } from '../../../sync/SessionProvider';
import { createReportDocument } from '../export/createReportDocument';
import { renderCsv } from '../export/renderCsv';
import type { ReportDocument } from '../export/types';

export type ExportFormat = 'csv' | 'pdf';

async function renderFile(
  reportDocument: ReportDocument,
  format: ExportFormat,
): Promise<Omit<SharedFile, 'name'>> {
  if (format === 'csv') {
    return { mimeType: 'text/csv', encoding: 'utf8', content: renderCsv(reportDocument) };
  }
  // pdf-lib is large, so it is evaluated on the first export instead of at launch.
  const { renderPdf } = await import('../export/renderPdf');
  return {
    mimeType: 'application/pdf',
    encoding: 'base64',
    content: await renderPdf(reportDocument),
  };
}

/** Syncs, then opens the share sheet with the report for `year`. It reports its own failures. */
export function useReportExport(year: number): (format: ExportFormat) => Promise<void> {
  const { t } = useTranslation('taxReport');
  const { sharing, crashReporter } = useServices();
  const { syncNow } = useSession();
  const today = useToday();

  return async format => {
    const isSynced = await syncNow();
    // The stores are read after the sync, which may have changed the ledger or ended the session.
    const { account } = useSessionStore.getState();
    if (!isSynced || !account) {
      showToast({ message: t('export.offline'), isError: true });
      return;
    }
    try {
      const report = createTaxReport(useLedgerStore.getState().ledger, year);
      const file = await renderFile(createReportDocument(report, account, today), format);
      await sharing.shareFile({ name: `${t('fileName', { year })}.${format}`, ...file });
    } catch (error) {
      crashReporter.reportError(error as Error);
      showToast({ message: t('export.failed'), isError: true });
    }
  };
}
