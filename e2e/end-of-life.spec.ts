import { readFile } from 'node:fs/promises';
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
import { downloadFile } from './support/files';

test('a cremated animal shows its record in place of the cremation form', async ({ page }) => {
  const admin = await createOrganisation();
  const { id } = await admin.post('/animals', { name: 'Mabel', species: 'cat', intakeType: 'surrender' });
  const { date } = await admin.post('/outcomes', { animalId: id, type: 'died_in_care' });
  await admin.post(`/animals/${id}/cremation`, { date, provider: 'Quiet Meadow' });

  await openApp(page, admin, `/animals/${id}/cremation`);

  await expect(getVisibleText(page, 'Mabel already has a cremation record')).toBeVisible();
  await expect(getControl(page, 'Edit the cremation record of Mabel')).toBeVisible();
});

test('a vet records a euthanasia with its drug, then the cremation', async ({ page }) => {
  const vet = await createAccount('vet');
  const animal = await vet.post('/animals', {
    name: 'Mabel',
    species: 'cat',
    intakeType: 'surrender',
    microchip: '985112004567893',
  });
  await vet.post('/drug-bottles', {
    drug: 'Pentobarbital',
    lotNumber: 'PB-1',
    unit: 'mL',
    receivedQuantity: 100,
    receivedDate: '2024-01-01',
  });
  await openApp(page, vet, '/end-of-life');

  await getControl(page, 'Record euthanasia').click();
  await getControl(page, /^Mabel/).click();
  await fillField(page, 'Reason', 'Kidney failure');
  await getControl(page, 'Intravenous injection', 'radio').click();
  await getControl(page, 'Add drug').click();
  await fillField(page, 'Amount given', '1.5');
  await fillField(page, 'Amount wasted', '0.5');
  await getControl(page, 'Review').click();
  await expect(getVisibleText(page, '985112004567893')).toBeVisible();
  await getControl(page, 'Confirm and record').click();
  await expect(getVisibleText(page, 'Name who witnessed the waste')).toBeVisible();
  await fillField(page, 'Witness', 'Marco Reyes');
  await getControl(page, 'Review').click();
  await getControl(page, 'Confirm and record').click();
  await expect(getVisibleText(page, /1\.5 mL given/)).toBeVisible();

  await getControl(page, 'Back').click();
  await getControl(page, 'Cremations', 'tab').click();
  await getControl(page, 'Record cremation').click();
  await getControl(page, /^Mabel/).click();
  await fillField(page, 'Provider', 'Quiet Meadow');
  await getControl(page, 'Save').click();

  await expect(getControl(page, 'Edit the cremation record of Mabel')).toBeVisible();
  expect(await vet.get(`/animals/${animal.id}`)).toMatchObject({ status: 'deceased' });
});

test('a bottle is received, counted and exported', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/end-of-life');

  await getControl(page, 'Drug log', 'tab').click();
  await getControl(page, 'Add bottle').click();
  await fillField(page, 'Drug', 'Ketamine');
  await fillField(page, 'Lot number', 'KT-7');
  await fillField(page, 'Amount received', '10');
  await getControl(page, 'Save bottle').click();
  await getControl(page, /^Ketamine/).click();
  await getControl(page, 'Add entry').click();
  await getControl(page, 'Count', 'radio').click();
  await fillField(page, 'Amount counted', '9.8');
  await fillField(page, 'Notes', 'Hub loss');
  await getControl(page, 'Save entry').click();
  await expect(getVisibleText(page, '−0.2 mL')).toBeVisible();
  const download = await downloadFile(page, 'Export as CSV');

  expect(await readFile(await download.path(), 'utf8')).toMatch(/KT-7.*count.*-0\.2,9\.8,mL.*Hub loss/);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});
