import { createKeyedLock } from '../../../lib/keyed-lock.ts';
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

export interface ConvertedUpload {
  /** Delimited UTF-8 text. */
  content: Buffer;
  /** Null unless the workbook has several sheets with data. */
  sheetName: string | null;
}

type WorkerResult = { bytes: ArrayBuffer; sheetName: string | null } | { exceededLimit: SheetLimit };

const runExclusively = createKeyedLock();

function runXlsxWorker(content: Buffer): Promise<WorkerResult> {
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

/**
 * Converts the sheet with the most rows to CSV. The parser holds the whole workbook in memory, so it runs in a
 * worker thread, which releases that memory, and for one workbook at a time.
 */
export async function convertXlsx(content: Buffer): Promise<ConvertedUpload> {
  const result = await runExclusively('xlsx', () => runXlsxWorker(content)).catch(() => {
    throw new UnreadableFileError('We could not read this workbook. Save it as CSV and try again.');
  });
  if ('exceededLimit' in result) throw new SheetLimitError(result.exceededLimit);
  return { content: Buffer.from(result.bytes), sheetName: result.sheetName };
}
