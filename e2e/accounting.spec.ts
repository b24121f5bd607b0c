import type { Page } from '@playwright/test';
import { createColleague, createOrganisation } from '../dev/test-api';
import {
  expect,
  expectAccessibleScreens,
  fillField,
  getControl,
  getVisibleText,
  openApp,
  signInToDemoShelter,
  test,
} from './support/app';
import { downloadFile } from './support/files';

async function fillLine(page: Page, lineNumber: number, values: Record<string, string>) {
  for (const [label, text] of Object.entries(values))
    await fillField(page, `${label}, line ${lineNumber}`, text);
}

test('acceptance 5: an invoice of 2 × 10.00 and 1 × 5.00 at 10% totals 27.50', async ({ page }) => {
  const admin = await createOrganisation();
  await admin.patch('/orgs/current', {
    taxRatePercent: 10,
    updatedAt: (await admin.get('/orgs/current')).updatedAt,
  });
  await admin.post('/people', { name: 'Sam Rivera' });
  await openApp(page, await createColleague(admin, 'bookkeeper'), '/accounting');
  await getControl(page, 'Invoices', 'tab').click();
  await getControl(page, 'New invoice').click();
  await getControl(page, /^Bill to/).click();
  await getControl(page, /Sam Rivera/).click();
  await fillLine(page, 1, { Description: 'Collar', Quantity: '2', 'Unit price': '10.00' });
  await getControl(page, 'Add line').click();
  await fillLine(page, 2, { Description: 'Name tag', 'Unit price': '5.00' });

  await getControl(page, 'Save invoice').click();

  await expect(getControl(page, 'Invoice INV-0001', 'heading')).toBeVisible();
  await expect(getVisibleText(page, '$27.50').first()).toBeVisible();
  await expect(getVisibleText(page, '$2.50')).toBeVisible();
});

test('a payment typed as "$12.50" leaves the rest of the invoice owed', async ({ page }) => {
  const admin = await createOrganisation();
  const person = await admin.post('/people', { name: 'Sam Rivera' });
  const { id } = await admin.post('/invoices', {
    personId: person.id,
    lines: [{ description: 'Boarding', quantity: 1, unitPriceCents: 5000 }],
  });
  await admin.post(`/invoices/${id}/issue`);
  await openApp(page, admin, `/invoices/${id}`);
  await getControl(page, 'Record payment').click();
  await fillField(page, 'Amount', '$12.50');

  await getControl(page, 'Save').click();

  await expect(getVisibleText(page, 'Part paid')).toBeVisible();
  await expect(getVisibleText(page, '$37.50')).toBeVisible();
});

test("Received opens the payments of the overview's period, also those for an older invoice", async ({
  page,
}) => {
  const admin = await createOrganisation();
  const { id: personId } = await admin.post('/people', { name: 'Sam Rivera' });
  const lines = [{ description: 'Boarding', quantity: 1, unitPriceCents: 5000 }];
  const { id } = await admin.post('/invoices', { personId, lines, date: '2020-01-15' });
  await admin.post(`/invoices/${id}/payments`, { amountCents: 1000, method: 'cash', date: '2020-01-15' });
  await admin.post(`/invoices/${id}/payments`, { amountCents: 1500, method: 'cash' });
  await openApp(page, admin, '/accounting');

  await getControl(page, /^Received/).click();

  await expect(getControl(page, /INV-0001/)).toHaveText([/\$15\.00/]);
});

test('a saved donation has a receipt to share', async ({ page }) => {
  const admin = await createOrganisation();
  const person = await admin.post('/people', { name: 'Sam Rivera' });
  await openApp(page, admin, `/donations/new?personId=${person.id}`);
  await fillField(page, 'Amount', '1,000');

  await getControl(page, 'Save donation').click();

  await expect(getVisibleText(page, '$1,000.00')).toBeVisible();
  const receipt = await downloadFile(page, 'Share PDF');
  expect(receipt.suggestedFilename()).toBe('DON-0001.pdf');
});

test("an expense added on the animal's tab raises its total", async ({ page }) => {
  const admin = await createOrganisation();
  const animal = await admin.post('/animals', { species: 'dog', intakeType: 'stray', name: 'Biscuit' });
  await admin.post('/expenses', { animalId: animal.id, category: 'food', amountCents: 1200 });
  await openApp(page, await createColleague(admin, 'bookkeeper'), `/animals/${animal.id}?tab=expenses`);
  await getControl(page, 'Add expense').click();
  await fillField(page, 'Amount', '35');
  await getControl(page, /^Category/).click();
  await getControl(page, 'Grooming', 'radio').click();

  await getControl(page, 'Save expense').click();

  await expect(getVisibleText(page, '$47.00')).toBeVisible();
});

test('the accounting screens have no serious accessibility violations', async ({ page }) => {
  const bookkeeper = await signInToDemoShelter('bookkeeper');
  const [invoice] = (await bookkeeper.get('/invoices', { status: 'paid' })).items;

  await expectAccessibleScreens(page, bookkeeper, [
    '/accounting',
    '/accounting?tab=invoices',
    '/invoices/new',
    `/invoices/${invoice.id}`,
  ]);
});
