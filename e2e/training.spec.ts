import { createOrganisation } from '../dev/test-api';
import { expect, expectAccessibleScreens, getControl, getVisibleText, openApp, test } from './support/app';

test('each video plays, is marked watched at its end and leads to the next', async ({ page }) => {
  const admin = await createOrganisation();
  const { items: videos } = await admin.get('/training-videos');
  const player = page.locator('video');
  await openApp(page, admin, '/more');
  await getControl(page, /^Training/).click();

  for (const { id, title } of videos) {
    await getControl(page, new RegExp(`^${title}`))
      .first()
      .click();
    await expect(player).toHaveAttribute('src', new RegExp(`/${id}/video.mp4`));
    await expect
      .poll(() => player.evaluate((video: HTMLVideoElement) => video.currentTime))
      .toBeGreaterThan(0.1);
    await player.evaluate((video: HTMLVideoElement) => (video.currentTime = video.duration - 0.2));
    await expect(getControl(page, 'Watched', 'switch')).toBeChecked();
  }
  await getControl(page, 'Back').click();

  await expect(getVisibleText(page, '6 of 6 watched')).toBeVisible();
  await expect(player).toHaveCount(0);
});

test('a video that failed to load plays after "Try again"', async ({ page }) => {
  await page.route(/video\.mp4/, (route) => route.abort());
  await openApp(page, await createOrganisation(), '/training/intake');
  await expect(getVisibleText(page, 'This video could not be played')).toBeVisible();
  await page.unrouteAll();

  await getControl(page, 'Try again').click();

  await expect(page.locator('video')).toHaveJSProperty('paused', false);
});

test('the training screens have no serious accessibility violations', async ({ page }) => {
  const admin = await createOrganisation();

  await expectAccessibleScreens(page, admin, ['/training', '/training/setup']);
});
