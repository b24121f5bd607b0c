import { createOrganisation } from '../../dev/test-api';
import { expect, getControl, openApp, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('training', async ({ page }) => {
  const admin = await createOrganisation();
  for (const id of ['setup', 'intake'])
    await admin.put(`/training-videos/${id}/watched`, { isWatched: true });
  await openApp(page, admin, '/training');
  await saveScreenshot(page, 'training/list');
  await getControl(page, /^Calls, cases and mileage/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'training/all-videos');

  await getControl(page, /^Take in an animal/).click();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await getControl(page, /^Play from step 4/).click();
  await expect(page.locator('video')).toHaveJSProperty('seeking', false);
  await page.locator('video').evaluate((video: HTMLVideoElement) => video.pause());
  await saveScreenshot(page, 'training/player');
  await getControl(page, /^Rounds and medication/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'training/steps');
});

test('unavailable video', async ({ page }) => {
  const admin = await createOrganisation();
  // A handler that never responds keeps the request pending.
  await page.route(/setup\/video\.mp4/, () => {});
  await page.route(/intake\/video\.mp4/, (route) => route.abort());
  await openApp(page, admin, '/training/setup');
  await saveScreenshot(page, 'training/poster');
  await getControl(page, /^Take in an animal/).click();
  await getControl(page, 'Try again').waitFor();
  await saveScreenshot(page, 'training/failed');
});
