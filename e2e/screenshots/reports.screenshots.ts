import { createOrganisation } from '../../dev/test-api';
import { getControl, getVisibleText, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('reports', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/reports');
  await saveScreenshot(page, 'reports/overview');
  await getControl(page, 'Custom', 'radio').click();
  await saveScreenshot(page, 'reports/custom-range');
  await getControl(page, 'Close').click();
  await getControl(page, /^Stray, /).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'reports/breakdowns');
  await getVisibleText(page, 'Shelter Animals Count').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'reports/donations');
  await getControl(page, /, Donations /)
    .nth(4)
    .click();
  await saveScreenshot(page, 'reports/donation-list');
  await getControl(page, 'Back').click();
  await getControl(page, /, Intakes \d+/)
    .nth(4)
    .click();
  await saveScreenshot(page, 'reports/month');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Adopted, / })
    .click();
  await saveScreenshot(page, 'reports/stays');
});

test('further reports', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/reports/time');
  await saveScreenshot(page, 'reports/time');
  await page.goto('/reports/shelter-animals-count');
  await saveScreenshot(page, 'reports/shelter-animals-count');
  await getVisibleText(page, 'Shelter euthanasia').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'reports/shelter-animals-count-table');
});

test('no reports', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/reports');
  await saveScreenshot(page, 'reports/empty');
});
