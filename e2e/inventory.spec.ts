import { createAccount, createOrganisation } from '../dev/test-api';
import {
  expect,
  fillField,
  findAccessibilityViolations,
  getControl,
  getVisibleText,
  openApp,
  test,
} from './support/app';

test('acceptance 12: reducing a medication at its reorder level creates a low-stock alert', async ({
  page,
}) => {
  await openApp(page, await createOrganisation(), '/inventory/new');
  await fillField(page, 'Name', 'Amoxicillin');
  await getControl(page, 'Medication', 'radio').click();
  await fillField(page, 'Counted in', 'tablets');
  await fillField(page, 'In stock', '20');
  await fillField(page, 'Reorder at', '20');
  await getControl(page, 'Save item').click();

  await getControl(page, 'Use').click();
  await fillField(page, 'Quantity used', '0.5');
  await getControl(page, 'Save').click();

  await expect(getVisibleText(page, '19.5 tablets')).toBeVisible();
  await page.goto('/notifications');
  await expect(getVisibleText(page, 'Running low: Amoxicillin')).toBeVisible();
});

test('Undo returns a kit item that was used in one tap', async ({ page }) => {
  const officer = await createAccount('officer');
  await officer.post('/inventory-items', {
    name: 'Slip leads',
    unit: 'leads',
    quantity: 5,
    reorderAt: 2,
    isOfficerKit: true,
  });
  await openApp(page, officer, '/inventory');
  await getControl(page, 'Officer kit 1', 'radio').click();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await getControl(page, 'Use 1 of Slip leads').click();
  await expect(getVisibleText(page, '4 leads')).toBeVisible();

  await getControl(page, 'Undo').click();

  await expect(getVisibleText(page, '5 leads')).toBeVisible();
});
