import path from 'node:path';
import type { Page } from '@playwright/test';
import { expect, test, waitUntilLoaded } from './app';

/** Saves the page to screenshots/<width>-<theme>/<name>.png once two consecutive captures are identical. */
export async function saveScreenshot(page: Page, name: string) {
  await waitUntilLoaded(page);
  const outputPath = path.join('screenshots', test.info().project.name, `${name}.png`);
  let previousImage = Buffer.alloc(0);
  await expect(async () => {
    const image = await page.screenshot({ path: outputPath, animations: 'disabled' });
    const isStable = image.equals(previousImage);
    previousImage = image;
    expect(isStable).toBe(true);
  }).toPass({ intervals: [400], timeout: 20_000 });
}
