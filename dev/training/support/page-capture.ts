import { expect, type Page, type Request } from '@playwright/test';

/** Longer than the app's debounce delays and transitions. */
const CLOCK_STEP_MS = 350;
const STABILITY_TIMEOUT_MS = 60_000;
/** Exceeds the length of a video, so that the page never sends a time in the server's future. */
const CLOCK_OFFSET_MS = 180_000;

/** Captures a page whose clock is paused, so that timers such as a snackbar's follow video time. */
export class PageCapture {
  private readonly pendingRequests = new Set<Request>();

  constructor(private readonly page: Page) {
    page.on('request', (request) => {
      // A navigation discards the previous document's requests without an event.
      if (request.isNavigationRequest()) this.pendingRequests.clear();
      this.pendingRequests.add(request);
    });
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
  }

  async pauseClock(): Promise<void> {
    await this.page.clock.install({ time: 0 });
    await this.page.clock.pauseAt(Date.now() - CLOCK_OFFSET_MS);
  }

  captureImage(): Promise<Buffer> {
    return this.page.screenshot({ type: 'jpeg', quality: 95, animations: 'disabled' });
  }

  /** Advances the clock until nothing is loading and two consecutive captures are identical. */
  async captureStableImage(): Promise<Buffer> {
    const pollOptions = { intervals: [10], timeout: STABILITY_TIMEOUT_MS };
    let image: Buffer = Buffer.alloc(0);
    await expect(async () => {
      await expect.poll(() => this.listPendingUrls(), pollOptions).toEqual([]);
      await this.page.clock.runFor(CLOCK_STEP_MS);
      expect(await this.page.getByRole('progressbar', { name: 'Loading' }).count()).toBe(0);
      expect(this.listPendingUrls()).toEqual([]);
      const previousImage = image;
      image = await this.captureImage();
      expect(image.equals(previousImage), 'consecutive captures are identical').toBe(true);
    }).toPass(pollOptions);
    return image;
  }

  private listPendingUrls(): string[] {
    return [...this.pendingRequests].map((request) => request.url());
  }
}
