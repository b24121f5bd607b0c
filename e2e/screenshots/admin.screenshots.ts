import { createOrganisation } from '../../dev/test-api';
import { getControl, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('admin screens', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/profile');
  await saveScreenshot(page, 'admin/profile');
  await getControl(page, /^Change password/).click();
  await saveScreenshot(page, 'admin/change-password');
  for (const path of ['', 'organisation', 'tax', 'subscription', 'activity', 'users/new', 'users']) {
    await page.goto(`/admin/${path}`);
    await saveScreenshot(page, `admin/${path.replace('/', '-') || 'overview'}`);
  }
  await getControl(page, /^Marco Reyes/).click();
  await saveScreenshot(page, 'admin/user');
});

test('lapsed subscriptions', async ({ page }) => {
  const admin = await createOrganisation();
  for (const planStatus of ['past_due', 'cancelled']) {
    await admin.put('/dev/billing', { orgId: admin.session.organisation.id, planStatus });
    await openApp(page, admin, '/admin/subscription');
    await saveScreenshot(page, `admin/subscription-${planStatus}`);
  }
});
