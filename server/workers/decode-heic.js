// Plain JavaScript, because a worker thread does not inherit the TypeScript loader of the dev server or the tests.
import { parentPort, workerData } from 'node:worker_threads';
import decodeHeic from 'heic-decode';

const { content, maxPixelCount } = workerData;
const [image] = await decodeHeic.all({ buffer: content });
if (image.width * image.height > maxPixelCount) {
  throw new RangeError(`Image of ${image.width}x${image.height} exceeds maxPixelCount ${maxPixelCount}`);
}
const { width, height, data } = await image.decode();
parentPort.postMessage({ width, height, data }, [data.buffer]);
