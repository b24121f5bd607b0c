import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { countRecognisedHeaders } from '../mapping/column-mapping.ts';
import { yieldToEventLoop } from '../slices.ts';
import { cleanCell } from './clean-cell.ts';
import {
  MAX_COLUMN_COUNT,
  MAX_HEADER_LINE_NUMBER,
  MAX_ROW_COUNT,
  SheetLimitError,
  UnreadableFileError,
} from './sheet-limits.ts';
import { convertXlsxToText, type SheetText } from './xlsx.ts';

const XLSX_SIGNATURE = '504b0304';
const LEGACY_EXCEL_SIGNATURE = 'd0cf11e0';
const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 64 * 1024;
const MIN_RECOGNISED_HEADER_COUNT = 2;

export interface SheetRow {
  /** The row number that a spreadsheet program shows, starting at 1. */
  lineNumber: number;
  cells: string[];
}

export interface Sheet {
  name: string | null;
  headers: string[];
  /** The non-empty rows below the header. */
  rows: SheetRow[];
}

async function readText(content: Buffer): Promise<SheetText> {
  const signature = content.toString('hex', 0, 4);
  if (signature === XLSX_SIGNATURE) return convertXlsxToText(content);
  if (signature === LEGACY_EXCEL_SIGNATURE) {
    throw new UnreadableFileError(
      'This is an old or password-protected Excel file. Save it as CSV or as .xlsx without a password.',
    );
  }
  return { text: legacyHookDecode(content, isUtf8(content) ? 'utf-8' : 'windows-1252'), sheetName: null };
}

/** Returns the delimiter and row with the most known column names or, failing that, the most cells. */
function locateHeader(text: string) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), {
      delimiter,
      newline: '\n',
      preview: MAX_HEADER_LINE_NUMBER,
    }).data.map((cells, index) => {
      const headers = cells.map(cleanCell).filter(Boolean);
      const recognisedCount = countRecognisedHeaders(headers);
      return {
        delimiter,
        lineNumber: index + 1,
        recognisedCount: recognisedCount < MIN_RECOGNISED_HEADER_COUNT ? 0 : recognisedCount,
        cellCount: headers.length,
      };
    }),
  );
  return candidates.toSorted(
    (first, second) => second.recognisedCount - first.recognisedCount || second.cellCount - first.cellCount,
  )[0];
}

async function* splitIntoChunks(text: string): AsyncGenerator<string> {
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    yield text.slice(offset, offset + CHUNK_LENGTH);
    await yieldToEventLoop();
  }
}

/** Returns the non-empty rows of `text` from `headerLineNumber` on. */
function parseRows(text: string, delimiter: string, headerLineNumber: number): Promise<SheetRow[]> {
  // Papa treats a quote as an opening quote only directly after the delimiter.
  const paddedQuote = new RegExp(`([${delimiter}]) +"(?!")`, 'g');
  const chunks = Readable.from(splitIntoChunks(text.replace(paddedQuote, '$1"')));
  const rows: SheetRow[] = [];
  let lineNumber = 0;

  function appendRow({ data, errors }: Papa.ParseStepResult<string[]>): void {
    if (++lineNumber < headerLineNumber) return;
    if (errors.length > 0) {
      throw new UnreadableFileError(
        `Line ${lineNumber} has a quotation mark that is not closed. Correct it and try again.`,
      );
    }
    if (data.length > MAX_COLUMN_COUNT) throw new SheetLimitError('columnCount');
    const cells = data.map(cleanCell);
    if (cells.some(Boolean)) rows.push({ lineNumber, cells });
    if (rows.length - 1 > MAX_ROW_COUNT) throw new SheetLimitError('rowCount');
  }

  return new Promise<SheetRow[]>((resolve, reject) => {
    Papa.parse(chunks, {
      delimiter,
      newline: '\n',
      step: appendRow,
      complete: () => resolve(rows),
      error: reject,
    });
  }).finally(() => chunks.destroy());
}

/** Reads CSV, TSV or xlsx `content`. The format is detected from the content, not from the file name. */
export async function readSheet(content: Buffer): Promise<Sheet> {
  const { text: originalText, sheetName } = await readText(content);
  const text = originalText.replace(/\r\n?/g, '\n');
  const header = locateHeader(text);
  const rows = header ? await parseRows(text, header.delimiter, header.lineNumber) : [];
  const headerRow = rows.shift();
  if (!headerRow) throw new UnreadableFileError('The file is empty.');
  if (rows.length === 0) throw new UnreadableFileError('The file has column names but no rows below them.');
  return { name: sheetName, headers: headerRow.cells, rows };
}
