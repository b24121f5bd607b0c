import { setTimeout } from 'node:timers/promises';

const SLICE_DURATION_MS = 12;

/** Uses a timer because a request needs several turns of the event loop, and setImmediate would grant only one. */
export function yieldToEventLoop(): Promise<void> {
  return setTimeout(1);
}

/** Calls `processItem` for each of `items` in short synchronous slices. `runSlice` can wrap each slice. */
export async function processInSlices<Item>(
  items: Iterable<Item>,
  processItem: (item: Item) => void,
  runSlice: (processSlice: () => void) => void = (processSlice) => processSlice(),
): Promise<void> {
  const iterator = items[Symbol.iterator]();
  let next = iterator.next();
  while (!next.done) {
    runSlice(() => {
      const deadline = performance.now() + SLICE_DURATION_MS;
      while (!next.done && performance.now() < deadline) {
        processItem(next.value);
        next = iterator.next();
      }
    });
    await yieldToEventLoop();
  }
}
