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

test('long names', async ({ page }) => {
  const admin = await createOrganisation();
  await admin.post('/inventory-items', {
    name: 'Amoxicillin and clavulanate potassium oral suspension, 62.5 mg per mL, 15 mL bottle',
    unit: 'single-use oral syringes',
    quantity: 12_345.125,
    reorderAt: 20_000,
  });
  await openApp(page, admin, '/inventory');
  await saveScreenshot(page, 'inventory/long-list');
  await getControl(page, /^Amoxicillin/).click();
  await saveScreenshot(page, 'inventory/long-item');
});
