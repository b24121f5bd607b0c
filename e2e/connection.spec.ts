import type { Page } from '@playwright/test';
import { createOrganisation } from '../dev/test-api';
import { expect, fillField, getControl, getVisibleText, openApp, test } from './support/app';

/** Delays matching requests until the returned function is called. */
async function pauseRequests(page: Page, url: RegExp, method = 'GET') {
  let resumeRequests = () => {};
  const resumed = new Promise<void>((resolve) => (resumeRequests = resolve));
  await page.route(url, async (route) => {
    if (route.request().method() === method) await resumed;
    await route.continue();
  });
  return resumeRequests;
}

test('a slow search replaces the previous rows with a skeleton', async ({ page }) => {
  const admin = await createOrganisation();
  await admin.post('/people', { name: 'Sam Rivera' });
  await openApp(page, admin, '/people');
  await expect(getVisibleText(page, 'Sam Rivera')).toBeVisible();
  await pauseRequests(page, /api\/people/);

  await page.getByRole('searchbox').fill('Dana');

  await expect(getControl(page, 'Loading', 'progressbar')).toBeVisible();
  await expect(getVisibleText(page, 'Sam Rivera')).toBeHidden();
});

test('a save that completes after its form was left does not navigate', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/people/new');
  await fillField(page, 'Full name', 'Sam Rivera');
  const resumeRequests = await pauseRequests(page, /api\/people$/, 'POST');
  const request = page.waitForRequest(/api\/people$/);
  await getControl(page, 'Save person').click();
  await request;
  await getControl(page, 'Back').click();
  await getControl(page, 'Discard').click();
  await getControl(page, 'Add intake').click();

  resumeRequests();

  await expect(getVisibleText(page, 'Sam Rivera added')).toBeVisible();
  await expect(getControl(page, 'Save intake')).toBeVisible();
});

test('the browser warns before a reload only once a form has changes', async ({ page }) => {
  const dialogTypes: string[] = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    void dialog.accept();
  });
  await openApp(page, await createOrganisation(), '/people/new');
  // Chromium shows the warning only on a page that the user has interacted with.
  const nameField = getControl(page, 'Full name', 'textbox');
  await nameField.click();
  await page.reload();
  expect(dialogTypes).toEqual([]);

  await nameField.click();
  await nameField.fill('Sam Rivera');
  await page.reload();

  expect(dialogTypes).toEqual(['beforeunload']);
});
