import { ApiError } from '../api/errors';
import { errors } from './en/errors';
import { i18n } from './index';

type ErrorCode = keyof typeof errors.codes;

function translateCode(code: string, fallbackCode: ErrorCode): string {
  return i18n.t(`errors:codes.${code in errors.codes ? (code as ErrorCode) : fallbackCode}`);
}

/** Describes a failed call in the user's language. */
export function getErrorMessage(error: unknown): string {
  return translateCode(error instanceof ApiError ? error.code : 'unknown', 'unknown');
}

/** Describes the `code` of a field that the server refused in the user's language. */
export function getFieldErrorMessage(code: string): string {
  return translateCode(code, 'invalid');
}
