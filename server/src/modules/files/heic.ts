import { createKeyedLock } from '../../lib/keyed-lock.ts';
import { runWorker } from '../../lib/worker.ts';

const WORKER_URL = new URL('../../../workers/decode-heic.js', import.meta.url);
const MAX_PIXEL_COUNT = 50_000_000;
const DECODE_TIMEOUT_MS = 60_000;

interface RgbaImage {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

const runExclusively = createKeyedLock();

/** Decodes HEIC `content` to upright pixels in a worker thread. Images are decoded one at a time to bound memory. */
export function decodeHeic(content: Buffer): Promise<RgbaImage> {
  // `stdout: true` keeps the decoder's diagnostics out of the server's JSON log.
  const options = { workerData: { content, maxPixelCount: MAX_PIXEL_COUNT }, stdout: true };
  return runExclusively('decode', () => runWorker(WORKER_URL, DECODE_TIMEOUT_MS, options));
}
