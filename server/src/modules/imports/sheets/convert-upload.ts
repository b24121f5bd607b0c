import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { UnreadableFileError } from './sheet-limits.ts';
import { convertXlsx, type ConvertedUpload } from './xlsx.ts';

const XLSX_SIGNATURE = '504b0304';
const LEGACY_EXCEL_SIGNATURE = 'd0cf11e0';

/** Converts CSV, TSV or xlsx `content` to UTF-8 text. The format is detected from the content, not from the file name. */
export async function convertUpload(content: Buffer): Promise<ConvertedUpload> {
  const signature = content.toString('hex', 0, 4);
  if (signature === XLSX_SIGNATURE) return convertXlsx(content);
  if (signature === LEGACY_EXCEL_SIGNATURE) {
    throw new UnreadableFileError(
      'This is an old or password-protected Excel file. Save it as CSV or as .xlsx without a password.',
    );
  }
  // A byte order mark overrides the encoding that is named here.
  const utf8Content = isUtf8(content) ? content : Buffer.from(legacyHookDecode(content, 'windows-1252'));
  return { content: utf8Content, sheetName: null };
}
