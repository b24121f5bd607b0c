import path from 'node:path';
import type { Page } from '@playwright/test';
import { expect, findAccessibilityViolations, test, waitUntilLoaded } from './app';

/** Together these cover both themes and both the phone and the desktop layout. */
const AXE_PROJECT_NAMES = ['390-light', '1440-dark'];

/** Saves the page to screenshots/<width>-<theme>/<name>.png once two consecutive captures are identical. */
export async function saveScreenshot(page: Page, name: string) {
  await waitUntilLoaded(page);
  const projectName = test.info().project.name;
  const outputPath = path.join('screenshots', projectName, `${name}.png`);
  let previousImage = Buffer.alloc(0);
  await expect(async () => {
    const image = await page.screenshot({ path: outputPath, animations: 'disabled' });
    const isStable = image.equals(previousImage);
    previousImage = image;
    expect(isStable).toBe(true);
  }).toPass({ intervals: [400], timeout: 20_000 });
  if (AXE_PROJECT_NAMES.includes(projectName)) {
    expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
  }
}
