import { getControl, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('signed-out screens', async ({ page }) => {
  await page.goto('/');
  await saveScreenshot(page, 'auth/sign-in');
  await getControl(page, 'Create an organisation').click();
  await getControl(page, 'Create organisation').click();
  await saveScreenshot(page, 'auth/create-organisation-invalid');
  await page.goto('/forgot-password');
  await saveScreenshot(page, 'auth/forgot-password');
  await page.goto('/choose-password/token');
  await saveScreenshot(page, 'auth/choose-password');
});
