import { createOrganisation } from '../../dev/test-api';
import { fillField, getControl, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('people', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/people');
  await saveScreenshot(page, 'people/list');
  await getControl(page, 'Add person').click();
  await fillField(page, 'Full name', 'Sam Rivera');
  await saveScreenshot(page, 'people/new');
  await getControl(page, 'Back').click();
  await saveScreenshot(page, 'people/discard-changes');
});

test('no people', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/people');
  await saveScreenshot(page, 'people/empty');
});
