import { randomUUID } from 'node:crypto';
import { createOrganisation } from '../../dev/test-api';
import { getControl, getVisibleText, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

const LONG_NAME = 'Maria-Wilhelmina Featherstonehaugh-Montgomery';

test('profile', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/profile');
  await saveScreenshot(page, 'admin/profile');
  await getControl(page, 'Edit profile').click();
  await saveScreenshot(page, 'admin/edit-profile');
  await getControl(page, 'Close').click();
  await getControl(page, /^Change password/).click();
  await saveScreenshot(page, 'admin/change-password');
});

test('settings', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/admin');
  await saveScreenshot(page, 'admin/overview');
  for (const path of ['organisation', 'tax', 'subscription', 'users/new', 'users']) {
    await page.goto(`/admin/${path}`);
    await saveScreenshot(page, `admin/${path.replace('/', '-')}`);
  }
  await getControl(page, /^Marco Reyes/).click();
  await getControl(page, /^Deactivate/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'admin/user');
});

test('activity log', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/admin/activity');
  await saveScreenshot(page, 'admin/activity');
  const searchResponse = page.waitForResponse(/search=Biscuit/);
  await page.getByPlaceholder('Record name or type').fill('Biscuit');
  await searchResponse;
  await saveScreenshot(page, 'admin/activity-search');
});

test('invited user', async ({ page }) => {
  const admin = await createOrganisation();
  const email = `${randomUUID().slice(0, 8)}@test.example`;
  const user = await admin.post('/users', { name: LONG_NAME, email, role: 'coordinator' });
  await openApp(page, admin, `/admin/users/${user.id}`);
  await saveScreenshot(page, 'admin/user-invited');
});

test('read-only settings', async ({ page }) => {
  const admin = await createOrganisation();
  const { id: orgId, updatedAt } = admin.session.organisation;
  await admin.patch('/orgs/current', {
    updatedAt,
    name: 'Humane Society of the Greater Willow Creek and Trinity River Valley',
    address: '410 Orchard Lane\nWillow Creek, CA 95573',
    phone: '(707) 555-0100',
    strayHoldDays: 5,
    taxId: '00-1234567',
    taxRatePercent: 7.25,
    taxStatusStatement: 'The Humane Society is a 501(c)(3) charitable organisation.',
  });
  await admin.put('/dev/billing', { orgId, planStatus: 'cancelled' });
  for (const path of ['', 'organisation', 'tax']) {
    await openApp(page, admin, `/admin/${path}`);
    await getVisibleText(page, /^Read-only/).waitFor();
    await saveScreenshot(page, `admin/${path || 'overview'}-read-only`);
  }
});

test('lapsed subscriptions', async ({ page }) => {
  const admin = await createOrganisation();
  for (const planStatus of ['past_due', 'cancelled']) {
    await admin.put('/dev/billing', { orgId: admin.session.organisation.id, planStatus });
    await openApp(page, admin, '/admin/subscription');
    await saveScreenshot(page, `admin/subscription-${planStatus}`);
  }
});
