import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const WORKER_URL = new URL('../../../workers/decode-heic.js', import.meta.url);
const MAX_PIXEL_COUNT = 50_000_000;
const DECODE_TIMEOUT_MS = 60_000;

interface RgbaImage {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

let previousDecode: Promise<unknown> = Promise.resolve();

async function runDecodeWorker(content: Buffer): Promise<RgbaImage> {
  // `stdout: true` keeps the decoder's diagnostics out of the server's JSON log.
  const worker = new Worker(WORKER_URL, {
    workerData: { content, maxPixelCount: MAX_PIXEL_COUNT },
    stdout: true,
  });
  try {
    const [image] = await once(worker, 'message', { signal: AbortSignal.timeout(DECODE_TIMEOUT_MS) });
    return image;
  } finally {
    await worker.terminate();
  }
}

/** Decodes HEIC `content` to upright pixels in a worker thread. Images are decoded one at a time to bound memory. */
export function decodeHeic(content: Buffer): Promise<RgbaImage> {
  const decode = previousDecode.then(() => runDecodeWorker(content));
  previousDecode = Promise.allSettled([decode]).then(() => undefined);
  return decode;
}
