import { randomUUID } from 'node:crypto';
import { fillField, getControl, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('signed-out screens', async ({ page }) => {
  await page.goto('/');
  await saveScreenshot(page, 'auth/sign-in');
  await getControl(page, 'Create an organisation').click();
  await getControl(page, 'Create organisation').click();
  await saveScreenshot(page, 'auth/create-organisation-invalid');
  await page.goto('/forgot-password');
  await saveScreenshot(page, 'auth/forgot-password');
  await fillField(page, 'Email', `${randomUUID().slice(0, 8)}@test.example`);
  await getControl(page, 'Send link').click();
  await getControl(page, 'Send link').waitFor({ state: 'hidden' });
  await saveScreenshot(page, 'auth/check-email');
  await page.goto('/choose-password/token');
  await saveScreenshot(page, 'auth/choose-password');
  await fillField(page, 'New password', 'a new password');
  await getControl(page, 'Save and sign in').click();
  await getControl(page, 'Save and sign in').waitFor({ state: 'hidden' });
  await saveScreenshot(page, 'auth/link-expired');
});
