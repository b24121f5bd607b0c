import type { Page } from '@playwright/test';
import { createOrganisation } from '../../dev/test-api';
import { expect, fillField, getControl, getVisibleText, openApp, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

async function openEditedForm(page: Page) {
  const admin = await createOrganisation();
  const person = await admin.post('/people', { name: 'Sam Rivera' });
  await openApp(page, admin, `/people/${person.id}/edit`);
  await fillField(page, 'Full name', 'Samira Rivera');
  return { admin, person };
}

test('expired session', async ({ page }) => {
  const { admin } = await openEditedForm(page);
  await admin.delete('/auth/sessions');
  await getControl(page, 'Save').click();
  await expect(getVisibleText(page, 'Sign in again')).toBeVisible();
  await saveScreenshot(page, 'states/session-expired');

  await getControl(page, 'Close').click();
  await saveScreenshot(page, 'states/discard');
});

test('concurrent change', async ({ page }) => {
  const { admin, person } = await openEditedForm(page);
  await admin.patch(`/people/${person.id}`, { phone: '555-0100', updatedAt: person.updatedAt });
  await getControl(page, 'Save').click();
  await expect(getControl(page, 'Reload')).toBeVisible();
  await saveScreenshot(page, 'states/concurrent-change');
});

test('failed load', async ({ page }) => {
  await page.route(/api\/people/, (route) => route.fulfill({ status: 500 }));
  await openApp(page, await createOrganisation(), '/people');
  await expect(getControl(page, 'Try again')).toBeVisible();
  await saveScreenshot(page, 'states/load-failed');
});
