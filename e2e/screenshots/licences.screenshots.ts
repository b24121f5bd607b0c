import { createOrganisation } from '../../dev/test-api';
import { getControl, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('licences', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/licences');
  await saveScreenshot(page, 'licences/list');
  await getControl(page, 'Renew the licence of Fig').click();
  await saveScreenshot(page, 'licences/renew');
  await getControl(page, 'Close').click();
  await getControl(page, /^Rufus/).click();
  await page.getByText('Renewed', { exact: true }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'licences/animal-tab');
  await getControl(page, /^Actions for/).click();
  await saveScreenshot(page, 'licences/actions');
  await getControl(page, 'Void licence').click();
  await saveScreenshot(page, 'licences/void');
});

test('no licences', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/licences');
  await saveScreenshot(page, 'licences/empty');
  await getControl(page, 'Add licence').click();
  await saveScreenshot(page, 'licences/new');
});
