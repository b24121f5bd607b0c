import Papa from 'papaparse';
import type { Download } from '../http/route.ts';

export type CsvCell = string | number | boolean | null | undefined;

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

/** Excel reads a CSV file as UTF-8 only when it starts with this mark. */
export const BYTE_ORDER_MARK = '\uFEFF';

// Papa's default pattern does not match a value that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** Serialises `rows`, each ending in CRLF. Pass amounts as numbers: a string that starts with "-" is escaped. */
export function formatCsvRows(rows: CsvCell[][]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX })}\r\n`;
}

export function createCsvDownload(fileName: string, rows: CsvCell[][]): Download {
  return {
    fileName,
    contentType: CSV_CONTENT_TYPE,
    content: Buffer.from(BYTE_ORDER_MARK + formatCsvRows(rows)),
  };
}
