import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createKeyedLock } from '../../../lib/keyed-lock.ts';
import {
  MAX_HEADER_LINE_NUMBER,
  MAX_ROW_COUNT,
  MAX_UNPACKED_MEGABYTES,
  SheetLimitError,
  UnreadableFileError,
  type SheetLimit,
} from './sheet-limits.ts';

const LAUNCHER_URL = new URL('../../../../workers/launch-worker.js', import.meta.url);
const WORKER_HEAP_MEGABYTES = 512;
const WORKER_TIMEOUT_MS = 120_000;

export interface ConvertedUpload {
  /** Delimited UTF-8 text. */
  content: Buffer;
  /** Null unless the workbook has several sheets with data. */
  sheetName: string | null;
}

type WorkerResult = { content: Uint8Array; sheetName: string | null } | { exceededLimit: SheetLimit };

const runExclusively = createKeyedLock();

/** The parser holds the whole workbook. Only the exit of a process returns all of that memory to the system. */
async function runXlsxWorker(content: Buffer): Promise<WorkerResult> {
  const child = fork(LAUNCHER_URL, ['read-xlsx.js'], {
    execArgv: [],
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: WORKER_TIMEOUT_MS,
  });
  const exitController = new AbortController();
  child.once('exit', () => exitController.abort());
  child.on('error', (error) => exitController.abort(error));
  child.send({
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MEGABYTES },
    workerData: {
      content,
      maxUnpackedBytes: MAX_UNPACKED_MEGABYTES * 1024 * 1024,
      maxRowCount: MAX_ROW_COUNT + MAX_HEADER_LINE_NUMBER,
    },
  });
  const [result] = await once(child, 'message', { signal: exitController.signal }).finally(() =>
    child.kill(),
  );
  return result;
}

/** Converts the sheet with the most rows to CSV, for one workbook at a time. */
export async function convertXlsx(content: Buffer): Promise<ConvertedUpload> {
  const result = await runExclusively('xlsx', () => runXlsxWorker(content)).catch(() => {
    throw new UnreadableFileError('We could not read this workbook. Save it as CSV and try again.');
  });
  if ('exceededLimit' in result) throw new SheetLimitError(result.exceededLimit);
  const { buffer, byteOffset, byteLength } = result.content;
  return { ...result, content: Buffer.from(buffer, byteOffset, byteLength) };
}
