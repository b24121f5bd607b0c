import { openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('backups', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/admin/backups');
  await saveScreenshot(page, 'backups/status');
});
