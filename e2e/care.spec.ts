import { createColleague, createOrganisation, type TestAccount } from '../dev/test-api';
import { createDueMedication } from '../dev/test-care';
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

async function createKennelledDog(admin: TestAccount, name = 'Biscuit', code = 'D1') {
  const kennel = await admin.post('/kennels', { code, ward: 'Dog ward' });
  return admin.post('/animals', { species: 'dog', intakeType: 'surrender', name, kennelId: kennel.id });
}

test('gives a dose in two taps from Home', async ({ page }) => {
  const admin = await createOrganisation();
  await createDueMedication(admin, (await createKennelledDog(admin)).id);
  await openApp(page, admin);

  await getControl(page, /^(Start|Continue).* rounds/i).tap();
  await getControl(page, 'Give Amoxicillin to Biscuit').tap();

  await expect(getVisibleText(page, /Given · Alex Admin/)).toBeVisible();
});

test("shows a colleague's check and keeps it when a ward action is undone", async ({ page }) => {
  const admin = await createOrganisation();
  const colleague = await createColleague(admin, 'staff');
  const animal = await createKennelledDog(admin);
  await createKennelledDog(admin, 'Maple', 'D2');
  await openApp(page, admin, '/rounds');
  await expect(getControl(page, 'Fed: Biscuit', 'checkbox')).not.toBeChecked();

  await colleague.put('/rounds/checks', { animalIds: [animal.id], kind: 'fed', isDone: true });
  await expect(getControl(page, 'Fed: Biscuit', 'checkbox')).toBeChecked();
  await getControl(page, 'Mark the rest of Dog ward fed').tap();
  await expect(getControl(page, 'Fed: Maple', 'checkbox')).toBeChecked();
  await getControl(page, 'Undo').tap();

  await expect(getControl(page, 'Fed: Maple', 'checkbox')).not.toBeChecked();
  await expect(getControl(page, 'Fed: Biscuit', 'checkbox')).toBeChecked();
});

test('sends a concern to the vet as a task', async ({ page }) => {
  const admin = await createOrganisation();
  const vet = await createColleague(admin, 'vet');
  await createKennelledDog(admin);
  await openApp(page, admin, '/rounds');

  await getControl(page, 'Add a note or concern for Biscuit').tap();
  await getControl(page, 'Concern for the vet', 'radio').tap();
  await fillField(page, 'What did you notice?', 'Limping');
  await getControl(page, 'Send to the vet').tap();
  await expect(getVisibleText(page, 'Concern sent to the vet')).toBeVisible();
  await openApp(page, vet, '/tasks');

  await expect(getVisibleText(page, 'Check a concern about Biscuit')).toBeVisible();
});

test('adds, changes and stops a course', async ({ page }) => {
  const admin = await createOrganisation();
  const animal = await createKennelledDog(admin);
  await openApp(page, admin, `/animals/${animal.id}?tab=care`);

  await getControl(page, 'Add medication').tap();
  await fillField(page, 'Medication', 'Carprofen');
  await fillField(page, 'Dose', '1 tablet');
  await getControl(page, 'Once a day', 'radio').tap();
  await getControl(page, 'Save medication').tap();
  await getControl(page, /^Carprofen 1 tablet · Once a day/).tap();
  await getControl(page, 'Change course').tap();
  await fillField(page, 'Dose', '2 tablets');
  await getControl(page, 'Save change').tap();
  await expect(getVisibleText(page, '2 tablets · Once a day')).toBeVisible();
  await getControl(page, 'Stop').tap();
  await fillField(page, 'Reason', 'Vomiting');
  await getControl(page, 'Stop course').tap();

  await expect(getVisibleText(page, 'Stopped')).toBeVisible();
});

test('records a vaccination with the proposed next due date', async ({ page }) => {
  const admin = await createOrganisation();
  const animal = await createKennelledDog(admin);
  await openApp(page, admin, `/animals/${animal.id}?tab=medical`);

  await getControl(page, 'Record vaccination').tap();
  await getControl(page, 'DAPP', 'radio').tap();
  await fillField(page, 'Date given', '2025-03-01');
  await expect(page.getByLabel('Next due', { exact: true })).toHaveValue('2025-03-15');
  await getControl(page, 'Save').tap();

  await expect(getVisibleText(page, 'Overdue since Mar 15, 2025')).toBeVisible();
});

test('records a visit at a new office, with a sterilisation', async ({ page }) => {
  const admin = await createOrganisation();
  const animal = await createKennelledDog(admin);
  await openApp(page, await createColleague(admin, 'vet'), `/vet-visits/new?animalId=${animal.id}`);

  await fillField(page, 'Reason', 'Surgery day');
  await fillField(page, 'Visit cost', '40');
  await getControl(page, /^Vet office/).tap();
  await getControl(page, 'Add vet office').tap();
  await fillField(page, 'Name', 'Riverside Clinic');
  await getControl(page, 'Save').tap();
  await getControl(page, 'Save visit').tap();
  await getControl(page, 'Record procedure').tap();
  await getControl(page, 'Spay or neuter', 'radio').tap();
  await fillField(page, 'What was done', 'Neuter');
  await fillField(page, 'Cost', '120');
  await getControl(page, 'Save').tap();

  await expect(getVisibleText(page, '$160.00')).toBeVisible();
  expect(await admin.get(`/animals/${animal.id}`)).toMatchObject({ sterilised: 'yes' });
});

test('the care and medical screens have no serious accessibility violations', async ({ page }) => {
  const vet = await signInToDemoShelter('vet');
  const [animal] = (await vet.get('/animals', { search: 'Biscuit', status: 'in_care' })).items;

  await expectAccessibleScreens(page, vet, [
    '/rounds',
    '/medical',
    `/animals/${animal.id}?tab=care`,
    `/animals/${animal.id}?tab=medical`,
  ]);
});
