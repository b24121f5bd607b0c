import { createOrganisation } from '../../dev/test-api';
import { fillField, getControl, getVisibleText, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('accounting overview', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('bookkeeper'), '/accounting');
  await saveScreenshot(page, 'accounting/overview');
  await getVisibleText(page, 'Administration').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'accounting/overview-charts');
});

test('invoices', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('bookkeeper'), '/accounting?tab=invoices');
  await saveScreenshot(page, 'accounting/invoices');
  await getControl(page, /Part paid/)
    .first()
    .click();
  await saveScreenshot(page, 'accounting/invoice');
  await getVisibleText(page, 'Last emailed').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'accounting/invoice-payments');
  await getControl(page, 'Record payment').click();
  await saveScreenshot(page, 'accounting/record-payment');
});

test('draft invoice', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('bookkeeper'), '/accounting?tab=invoices&status=draft');
  await getControl(page, /Community room hire/).click();
  await getControl(page, 'Send').click();
  await saveScreenshot(page, 'accounting/send-invoice');
  await getControl(page, 'Close').click();
  await getControl(page, 'Edit').click();
  await saveScreenshot(page, 'accounting/edit-invoice');
  await getControl(page, 'Add line').click();
  await fillField(page, 'Unit price, line 2', '12,50');
  await getControl(page, 'Save').click();
  await saveScreenshot(page, 'accounting/invalid-invoice');
});

test('donations', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('bookkeeper'), '/accounting?tab=donations');
  await saveScreenshot(page, 'accounting/donations');
  for (const [control, name] of [
    [/DON-/, 'donation'],
    [/Donor statements/, 'donor-statements'],
    ['Add donation', 'new-donation'],
  ] as const) {
    await getControl(page, control).first().click();
    await saveScreenshot(page, `accounting/${name}`);
    await getControl(page, 'Back').click();
  }
});

test('expenses', async ({ page }) => {
  const admin = await signInToDemoShelter();
  await openApp(page, admin, '/accounting?tab=expenses');
  await saveScreenshot(page, 'accounting/expenses');
  await getControl(page, 'Add expense').click();
  await saveScreenshot(page, 'accounting/new-expense');
  const [{ animal }] = (await admin.get('/expenses', { category: 'veterinary' })).items;
  await page.goto(`/animals/${animal.id}?tab=expenses`);
  await saveScreenshot(page, 'accounting/animal-expenses');
});

test('empty books', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/accounting');
  await saveScreenshot(page, 'accounting/empty-overview');
  await getControl(page, 'Invoices', 'tab').click();
  await saveScreenshot(page, 'accounting/empty-invoices');
});
