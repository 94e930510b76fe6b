import { ApiError } from '../../api/errors';
import { i18n } from '../../i18n';
import { scans } from '../../i18n/en/scans';
import { getErrorMessage } from '../../i18n/errorMessages';

type ScanErrorCode = keyof typeof scans.errors;

export function getScanErrorMessage(error: unknown): string {
  return error instanceof ApiError && error.code in scans.errors
    ? i18n.t(`scans:errors.${error.code as ScanErrorCode}`)
    : getErrorMessage(error);
}
