import { createOrganisation } from '../../dev/test-api';
import {
  expect,
  fillField,
  getControl,
  getVisibleText,
  openApp,
  signInToDemoShelter,
  test,
} from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('accounting overview', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('bookkeeper'), '/accounting');
  await saveScreenshot(page, 'accounting/overview');
  await getVisibleText(page, 'Administration').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'accounting/overview-charts');
  await getControl(page, /^Food/).click();
  await saveScreenshot(page, 'accounting/period-expenses');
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

test('payments and unpaid invoices of a period', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('bookkeeper'), '/accounting');
  await getControl(page, /^Received/).click();
  await saveScreenshot(page, 'accounting/received');
  await getControl(page, 'Back').click();
  await getControl(page, /^Outstanding/).click();
  await saveScreenshot(page, 'accounting/period-invoices');
});

test('payments that fail to load', async ({ page }) => {
  await page.route(/api\/payments/, (route) => route.fulfill({ status: 500 }));
  await openApp(page, await createOrganisation(), '/accounting/payments/2026-01-01/2026-12-31');
  await expect(getControl(page, 'Try again')).toBeVisible();
  await saveScreenshot(page, 'accounting/failed-received');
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
  await getControl(page, 'Add').click();
  await saveScreenshot(page, 'accounting/add-menu');
  await getControl(page, 'Close').click();
  for (const tab of ['Invoices', 'Donations', 'Expenses']) {
    await getControl(page, tab, 'tab').click();
    await saveScreenshot(page, `accounting/empty-${tab.toLowerCase()}`);
  }
  await page.goto('/accounting/payments/2026-01-01/2026-12-31');
  await saveScreenshot(page, 'accounting/empty-received');
});

test('long names, large amounts and voided records', async ({ page }) => {
  const admin = await createOrganisation();
  const name = 'Maximiliana Featherstone-Bergerdorff de la Santísima Trinidad';
  const description =
    'Emergency veterinary treatment with radiographs, sedation and two weeks of antibiotics';
  const amountCents = 12_345_678;
  const { id: personId } = await admin.post('/people', { name });
  const lines = [{ description, quantity: 1, unitPriceCents: amountCents }];
  const invoice = await admin.post('/invoices', { personId, lines });
  await admin.post(`/invoices/${invoice.id}/payments`, { amountCents, method: 'bank_transfer' });
  await admin.post(`/invoices/${invoice.id}/payments`, { kind: 'refund', amountCents: 5000, method: 'card' });
  await admin.post('/donations', { personId, amountCents, method: 'bank_transfer' });
  const donation = await admin.post('/donations', {
    personId,
    kind: 'in_kind',
    description,
    notes: description,
  });
  const expense = await admin.post('/expenses', {
    category: 'other',
    amountCents,
    description,
    vendor: name,
  });
  await admin.post(`/expenses/${expense.id}/void`, { reason: 'Entered twice' });
  await openApp(page, admin, '/accounting');
  await saveScreenshot(page, 'accounting/long-overview');
  await getControl(page, /^Received/).click();
  await saveScreenshot(page, 'accounting/long-received');
  for (const [screenshotName, path] of [
    ['invoices', '/accounting?tab=invoices'],
    ['expenses', '/accounting?tab=expenses'],
    ['donation', `/donations/${donation.id}`],
    ['invoice', `/invoices/${invoice.id}`],
  ] as const) {
    await page.goto(path);
    await saveScreenshot(page, `accounting/long-${screenshotName}`);
  }
  await getVisibleText(page, 'Refund').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'accounting/long-payments');
});
