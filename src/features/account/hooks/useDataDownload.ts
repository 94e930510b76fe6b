import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { exportAccount } from '../../../api/endpoints/account';
import { ApiError } from '../../../api/errors';
import { showToast } from '../../../components/Toast';
import { useToday } from '../../../hooks/useToday';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useServices } from '../../../services/ServicesContext';
import { useApi, useSession } from '../../../sync/SessionProvider';

/** Sends queued edits first, so that the server's export is complete, and shares it as a file. */
export function useDataDownload(): { downloadData(): void; isDownloading: boolean } {
  const { t } = useTranslation();
  const api = useApi();
  const { syncNow } = useSession();
  const { sharing } = useServices();
  const today = useToday();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (!(await syncNow())) {
        throw new ApiError('network');
      }
      await sharing.shareFile({
        name: `provento-${today}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(await exportAccount(api), null, 2),
        encoding: 'utf8',
      });
    },
    onError(error): void {
      showToast({
        message: getErrorMessage(error),
        isError: true,
        action: { label: t('retry'), onPress: () => mutate() },
      });
    },
  });
  return { downloadData: () => mutate(), isDownloading: isPending };
}
