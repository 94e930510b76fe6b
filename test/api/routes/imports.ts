import type { ImportPreview } from '../../../src/api/endpoints/imports';
import type { PickedFile } from '../../../src/services/types';
import type { AuthenticatedRequest, Route } from '../types';

/** Returns a file that the in-memory API reads as `rows`. Only the real server parses sheets. */
export function buildSpreadsheetFile(rows: ImportPreview['rows']): PickedFile {
  const columns = (['date', 'source', 'gross'] as const).map(field => ({
    header: field,
    examples: [],
    field,
  }));
  const preview: ImportPreview = {
    layouts: [{ sheetNames: [], columns, rowCount: rows.length, isRead: true }],
    sheetsWithoutTable: [],
    questions: { dateWithoutYear: null, dateWithAmbiguousOrder: null, unknownStatuses: [] },
    rows,
    errors: [],
  };
  const blob = new Blob([JSON.stringify(preview)]);
  return {
    name: 'shifts.csv',
    uri: 'file:///shifts.csv',
    sizeBytes: blob.size,
    formDataValue: blob,
  };
}

async function previewImport({ body }: AuthenticatedRequest<Pick<Map<string, Blob>, 'get'>>) {
  return JSON.parse(await new Response(body.get('file')).text());
}

export const IMPORT_ROUTES: Route[] = [{ name: 'POST /imports/preview', handle: previewImport }];
