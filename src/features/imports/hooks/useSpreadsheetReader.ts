import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  type ImportOptions,
  type ImportPreview,
  previewImport,
} from '../../../api/endpoints/imports';
import { ApiError } from '../../../api/errors';
import { imports } from '../../../i18n/en/imports';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { PickedFile } from '../../../services/types';
import { useApi } from '../../../sync/SessionProvider';

export interface SpreadsheetRequest {
  file: PickedFile;
  options: ImportOptions;
}

export interface Spreadsheet extends SpreadsheetRequest {
  preview: ImportPreview;
}

interface SpreadsheetReader {
  isReading: boolean;
  errorMessage: string | undefined;
  /** `onRead` is not called after a failure, or once the component has unmounted. */
  readSpreadsheet(request: SpreadsheetRequest, onRead: (spreadsheet: Spreadsheet) => void): void;
}

function isFileErrorCode(code: string): code is keyof typeof imports.fileErrors {
  return code in imports.fileErrors;
}

export function useSpreadsheetReader(): SpreadsheetReader {
  const { t } = useTranslation('imports');
  const api = useApi();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async ({ file, options }: SpreadsheetRequest) => ({
      file,
      options,
      preview: await previewImport(api, file, options),
    }),
    // A preview can take megabytes, and the caller keeps the one that it needs.
    gcTime: 0,
  });

  function describeError(cause: Error): string {
    return cause instanceof ApiError && isFileErrorCode(cause.code)
      ? t(`fileErrors.${cause.code}`)
      : getErrorMessage(cause);
  }

  return {
    isReading: isPending,
    errorMessage: error ? describeError(error) : undefined,
    readSpreadsheet: (request, onRead) => mutate(request, { onSuccess: onRead }),
  };
}
