import { setTimeout } from 'node:timers/promises';

const SLICE_DURATION_MS = 50;

export function createSliceTimer() {
  let deadline = performance.now() + SLICE_DURATION_MS;
  return {
    hasExpired: () => performance.now() >= deadline,
    /** Uses a timer because a request needs several turns of the event loop, and setImmediate would grant only one. */
    async waitForNextSlice(): Promise<void> {
      await setTimeout(1);
      deadline = performance.now() + SLICE_DURATION_MS;
    },
  };
}

/** Calls `processItem` for each of `items` in short synchronous slices. `runSlice` can wrap each slice. */
export async function processInSlices<Item>(
  items: Generator<Item, void>,
  processItem: (item: Item) => void,
  runSlice: (processSlice: () => void) => void = (processSlice) => processSlice(),
): Promise<void> {
  const sliceTimer = createSliceTimer();
  try {
    let next = items.next();
    while (!next.done) {
      await sliceTimer.waitForNextSlice();
      runSlice(() => {
        while (!next.done && !sliceTimer.hasExpired()) {
          processItem(next.value);
          next = items.next();
        }
      });
    }
  } finally {
    items.return();
  }
}
