import { createOrganisation } from '../../dev/test-api';
import { getControl, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('inventory', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/inventory');
  await saveScreenshot(page, 'inventory/list');
  await getControl(page, /^Amoxicillin/).click();
  await saveScreenshot(page, 'inventory/item');
  await getControl(page, 'Receive').click();
  await saveScreenshot(page, 'inventory/receive');
});

test('officer kit', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('officer'), '/inventory');
  await getControl(page, /^Officer kit/, 'radio').click();
  await saveScreenshot(page, 'inventory/officer-kit');
  await getControl(page, /^Nitrile gloves/).click();
  await saveScreenshot(page, 'inventory/low-stock-item');
});

test('empty inventory', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/inventory');
  await saveScreenshot(page, 'inventory/empty');
  await getControl(page, 'Add item').click();
  await saveScreenshot(page, 'inventory/new');
});
