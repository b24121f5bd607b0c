import { createReadStream } from 'node:fs';
import { text as readText } from 'node:stream/consumers';
import Papa from 'papaparse';
import { countRecognisedHeaders } from '../mapping/column-mapping.ts';
import { cleanCell } from './clean-cell.ts';
import {
  MAX_HEADER_LINE_NUMBER,
  MAX_ROW_COUNT,
  SheetLimitError,
  UnreadableFileError,
} from './sheet-limits.ts';
import { streamRows, type SheetRow } from './stream-rows.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_BYTES = 64 * 1024;
const MIN_RECOGNISED_HEADER_COUNT = 2;
const SAMPLED_ROW_COUNT = 100;

export interface Sheet {
  headers: string[];
  rowCount: number;
  firstRows: SheetRow[];
  /** Reads the file again, and calls `visitRow` for each non-empty row below the header. */
  forEachRow(visitRow: (row: SheetRow) => void): Promise<void>;
}

/** Returns the delimiter and row with the most known column names or, failing that, the most cells. */
function locateHeader(text: string) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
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

/** Checks the delimited UTF-8 text at `filePath` against the limits. Its rows are not held in memory. */
export async function readSheet(filePath: string): Promise<Sheet> {
  const header = locateHeader(await readText(createReadStream(filePath, { end: HEADER_SEARCH_BYTES })));
  if (!header?.cellCount) throw new UnreadableFileError('The file is empty.');
  const { delimiter, lineNumber } = header;

  let headers: string[] = [];
  let rowCount = 0;
  const firstRows: SheetRow[] = [];
  await streamRows({ filePath, delimiter, firstLineNumber: lineNumber }, (row) => {
    if (row.lineNumber === lineNumber) headers = row.cells;
    else if (++rowCount <= SAMPLED_ROW_COUNT) firstRows.push(row);
    if (rowCount > MAX_ROW_COUNT) throw new SheetLimitError('rowCount');
  });
  if (rowCount === 0) throw new UnreadableFileError('The file has column names but no rows below them.');
  return {
    headers,
    rowCount,
    firstRows,
    forEachRow: (visitRow) => streamRows({ filePath, delimiter, firstLineNumber: lineNumber + 1 }, visitRow),
  };
}
