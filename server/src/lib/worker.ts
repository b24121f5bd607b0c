import { once } from 'node:events';
import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Runs the script at `url` in a worker thread, resolves to its first message and terminates the thread. */
export async function runWorker<Result>(
  url: URL,
  timeoutMs: number,
  options: WorkerOptions,
): Promise<Result> {
  const worker = new Worker(url, options);
  try {
    const [result] = await once(worker, 'message', { signal: AbortSignal.timeout(timeoutMs) });
    return result;
  } finally {
    await worker.terminate();
  }
}
