import { createOrganisation } from '../../dev/test-api';
import { getControl, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('open reports', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/lost-and-found');
  await saveScreenshot(page, 'lost-reports/list');
  await getControl(page, /^Nova/).click();
  await saveScreenshot(page, 'lost-reports/likely-matches');
  await getControl(page, 'Close report').click();
  await saveScreenshot(page, 'lost-reports/close');
  await getControl(page, 'Close').click();
  await getControl(page, /^Juno/).click();
  await saveScreenshot(page, 'lost-reports/animal');
});

test('matched report', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/lost-and-found');
  await getControl(page, 'Matched', 'tab').click();
  await getControl(page, /^Duke/).click();
  await saveScreenshot(page, 'lost-reports/matched');
  await getControl(page, 'Edit report').click();
  await saveScreenshot(page, 'lost-reports/edit');
});

test('no reports', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/lost-and-found');
  await saveScreenshot(page, 'lost-reports/empty');
  await getControl(page, 'Add report').click();
  await page.getByLabel('Description').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'lost-reports/new');
});
