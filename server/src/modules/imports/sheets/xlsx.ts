import { runWorker } from '../../../lib/worker.ts';
import {
  MAX_HEADER_LINE_NUMBER,
  MAX_ROW_COUNT,
  MAX_UNPACKED_MEGABYTES,
  SheetLimitError,
  UnreadableFileError,
  type SheetLimit,
} from './sheet-limits.ts';

const WORKER_URL = new URL('../../../../workers/read-xlsx.js', import.meta.url);
const WORKER_HEAP_MEGABYTES = 512;
const WORKER_TIMEOUT_MS = 120_000;

export interface SheetText {
  text: string;
  /** Null unless the workbook has several sheets with data. */
  sheetName: string | null;
}

function runXlsxWorker(content: Buffer): Promise<SheetText | { exceededLimit: SheetLimit }> {
  return runWorker(WORKER_URL, WORKER_TIMEOUT_MS, {
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MEGABYTES },
    workerData: {
      content,
      maxUnpackedBytes: MAX_UNPACKED_MEGABYTES * 1024 * 1024,
      maxRowCount: MAX_ROW_COUNT + MAX_HEADER_LINE_NUMBER,
    },
  });
}

/** Converts the sheet with the most rows to CSV text. The parser is synchronous, so it runs in a worker thread. */
export async function convertXlsxToText(content: Buffer): Promise<SheetText> {
  const result = await runXlsxWorker(content).catch(() => {
    throw new UnreadableFileError('We could not read this workbook. Save it as CSV and try again.');
  });
  if ('exceededLimit' in result) throw new SheetLimitError(result.exceededLimit);
  return result;
}
