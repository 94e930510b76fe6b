import type { PickedFile } from '../../services/types';
import { TRANSFER_TIMEOUT_MS, type ApiClient } from '../client';
import { ApiError } from '../errors';
import type { components } from '../schema';

const MAX_FILE_BYTES = 5 * 1024 * 1024;

export type ImportPreview = components['schemas']['ImportPreview'];
export type ImportLayout = components['schemas']['ImportLayout'];
export type ImportRowError = components['schemas']['ImportRowError'];
export type ColumnField = NonNullable<components['schemas']['ImportColumn']['field']>;
/** The field of each column, by column index. Null ignores the column. */
export type ColumnMapping = (ColumnField | null)[];

/** Corrections to an earlier preview of the same file. */
export interface ImportOptions {
  /** One mapping per layout. Omitted, the server suggests them. */
  mappings?: ColumnMapping[];
  /** The year of service dates that have none. */
  year?: number;
  dateOrder?: 'dayFirst' | 'monthFirst';
  /** Whether each unknown status text means received. */
  statuses?: Record<string, boolean>;
}

/** The server stores nothing, so each change of `options` uploads the file again. */
export async function previewImport(
  api: ApiClient,
  file: PickedFile,
  options: ImportOptions,
): Promise<ImportPreview> {
  if (file.sizeBytes !== null && file.sizeBytes > MAX_FILE_BYTES) {
    throw new ApiError('payload_too_large');
  }
  const body = new FormData();
  body.append('file', file.formDataValue);
  body.append('options', JSON.stringify(options));
  const response = await api.postForm<ImportPreview>('/imports/preview', body, {
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return response.data;
}
