import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { createSliceTimer } from '../slices.ts';
import { cleanCell } from './clean-cell.ts';
import { MAX_COLUMN_COUNT, SheetLimitError, UnreadableFileError } from './sheet-limits.ts';

const CHUNK_BYTES = 16 * 1024;
/** Bounds what is buffered after a quotation mark that is never closed. */
const MAX_ROW_BYTES = 1024 * 1024;

export interface SheetRow {
  /** The row number that a spreadsheet program shows, starting at 1. */
  lineNumber: number;
  cells: string[];
}

interface RowSource {
  filePath: string;
  delimiter: string;
  firstLineNumber: number;
}

/** Calls `visitRow` for each non-empty row of a delimited UTF-8 file, in short synchronous slices. */
export function streamRows(
  { filePath, delimiter, firstLineNumber }: RowSource,
  visitRow: (row: SheetRow) => void,
): Promise<void> {
  // Papa treats a quote as an opening quote only directly after the delimiter.
  const paddedQuote = new RegExp(`([${delimiter}]) +"(?!")`, 'g');
  const normaliseLines = (lines: string[]) => `${lines.join('\n')}\n`.replace(paddedQuote, '$1"');
  let lineNumber = 0;
  let unparsedByteCount = 0;

  async function* readWholeLines(): AsyncGenerator<string> {
    const decoder = new TextDecoder();
    const sliceTimer = createSliceTimer();
    let partialLine = '';
    for await (const chunk of createReadStream(filePath, { highWaterMark: CHUNK_BYTES })) {
      unparsedByteCount += chunk.length;
      if (unparsedByteCount > MAX_ROW_BYTES) {
        throw new UnreadableFileError(
          `Line ${lineNumber + 1} is longer than 1 MB. Check it for a quotation mark that is not closed.`,
        );
      }
      // A final CR may be the first half of a CRLF.
      const lines = (partialLine + decoder.decode(chunk, { stream: true })).split(/\r?\n|\r(?!$)/);
      partialLine = lines.pop() ?? '';
      if (lines.length > 0) yield normaliseLines(lines);
      if (sliceTimer.hasExpired()) await sliceTimer.waitForNextSlice();
    }
    yield normaliseLines([partialLine.trimEnd()]);
  }

  function handleRow({ data, errors }: Papa.ParseStepResult<string[]>): void {
    unparsedByteCount = 0;
    if (++lineNumber < firstLineNumber) return;
    if (errors.length > 0) {
      throw new UnreadableFileError(
        `Line ${lineNumber} has a quotation mark that is not closed. Correct it and try again.`,
      );
    }
    if (data.length > MAX_COLUMN_COUNT) throw new SheetLimitError('columnCount');
    const cells = data.map(cleanCell);
    if (cells.some(Boolean)) visitRow({ lineNumber, cells });
  }

  const lines = Readable.from(readWholeLines());
  return new Promise<void>((resolve, reject) => {
    Papa.parse(lines, {
      delimiter,
      newline: '\n',
      step: handleRow,
      complete: () => resolve(),
      error: reject,
    });
  }).finally(() => lines.destroy());
}
