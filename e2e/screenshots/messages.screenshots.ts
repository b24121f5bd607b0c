import { createOrganisation } from '../../dev/test-api';
import { openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('message log', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/admin/messages');
  await saveScreenshot(page, 'messages/log');
});

test('failed message', async ({ page }) => {
  // The dev server's mail server accepts every message, so the failure is added to the response.
  await page.route('**/api/messages*', async (route) => {
    const { items } = await (await route.fetch()).json();
    Object.assign(items[0], {
      status: 'failed',
      attemptCount: 5,
      nextAttemptAt: null,
      lastError: 'Connection timeout',
      canRetry: true,
    });
    await route.fulfill({ json: { items, nextCursor: null } });
  });
  await openApp(page, await signInToDemoShelter(), '/admin/messages');
  await saveScreenshot(page, 'messages/failed');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('no messages', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/admin/messages');
  await saveScreenshot(page, 'messages/empty');
});
