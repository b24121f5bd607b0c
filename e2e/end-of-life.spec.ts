import { readFile } from 'node:fs/promises';
import { createAccount } from '../dev/test-api';
import {
  expect,
  fillField,
  findAccessibilityViolations,
  getControl,
  getVisibleText,
  openApp,
  test,
} from './support/app';
import { downloadFile } from './support/files';

const BOTTLE = {
  drug: 'Pentobarbital',
  lotNumber: 'PB-1',
  unit: 'mL',
  receivedQuantity: 10,
  receivedDate: '2024-01-01',
};
const ANIMAL = { name: 'Mabel', species: 'cat', intakeType: 'surrender', microchip: '985112004567893' };

test('a vet records a euthanasia with its drug after confirming the animal', async ({ page }) => {
  const vet = await createAccount('vet');
  const { id } = await vet.post('/animals', ANIMAL);
  await vet.post('/drug-bottles', BOTTLE);
  await openApp(page, vet, '/end-of-life');

  await getControl(page, 'Record euthanasia').click();
  await getControl(page, /^Mabel/).click();
  await fillField(page, 'Reason', 'Kidney failure');
  await getControl(page, 'Intravenous injection', 'radio').click();
  await getControl(page, 'Add drug').click();
  await fillField(page, 'Amount given', '1.5');
  await getControl(page, 'Review').click();
  await expect(getVisibleText(page, ANIMAL.microchip)).toBeVisible();
  await getControl(page, 'Confirm and record').click();

  await expect(getVisibleText(page, /1\.5 mL given/)).toBeVisible();
  await expect(getControl(page, 'Record cremation')).toBeVisible();
  expect(await vet.get(`/animals/${id}`)).toMatchObject({ status: 'deceased' });
});

test('a cremation is recorded once for an animal', async ({ page }) => {
  const vet = await createAccount('vet');
  const { id } = await vet.post('/animals', ANIMAL);
  await vet.post('/outcomes', { animalId: id, type: 'died_in_care' });
  await openApp(page, vet, '/end-of-life');

  await getControl(page, 'Cremations', 'tab').click();
  await getControl(page, 'Record cremation').click();
  await getControl(page, /^Mabel/).click();
  await fillField(page, 'Provider', 'Quiet Meadow');
  await getControl(page, 'Save').click();
  await getControl(page, 'Edit the cremation record of Mabel').waitFor();
  await page.goto(`/animals/${id}/cremation`);

  await expect(getVisibleText(page, 'Mabel already has a cremation record')).toBeVisible();
});

test('a received bottle is listed with its balance', async ({ page }) => {
  await openApp(page, await createAccount('vet'), '/end-of-life');

  await getControl(page, 'Drug log', 'tab').click();
  await getControl(page, 'Add bottle').click();
  await fillField(page, 'Drug', 'Ketamine');
  await fillField(page, 'Lot number', 'KT-7');
  await fillField(page, 'Amount received', '10');
  await getControl(page, 'Save bottle').click();

  await expect(getControl(page, /^Ketamine.*10 mL left/)).toBeVisible();
});

test('a count appears in the exported drug log', async ({ page }) => {
  const vet = await createAccount('vet');
  await vet.post('/drug-bottles', BOTTLE);
  await openApp(page, vet, '/end-of-life');
  await getControl(page, 'Drug log', 'tab').click();
  await getControl(page, /^Pentobarbital/).click();

  await getControl(page, 'Add entry').click();
  await getControl(page, 'Count', 'radio').click();
  await fillField(page, 'Amount counted', '9.8');
  await fillField(page, 'Notes', 'Hub loss');
  await getControl(page, 'Save entry').click();
  await getVisibleText(page, '−0.2 mL').waitFor();
  const download = await downloadFile(page, 'Export as CSV');

  expect(await readFile(await download.path(), 'utf8')).toMatch(/PB-1.*count.*-0\.2,9\.8,mL.*Hub loss/);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});
