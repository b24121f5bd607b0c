import { createColleague, createOrganisation, type TestAccount } from '../dev/test-api';
import { createDueMedication } from '../dev/test-care';
import { completeOutcome } from '../dev/test-outcomes';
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

test("gives a fostered animal's dose in two taps from Home", async ({ page }) => {
  const admin = await createOrganisation();
  const { animal } = await completeOutcome(admin, { type: 'foster' });
  await createDueMedication(admin, animal.id);
  await openApp(page, admin);

  await getControl(page, '1 dose due').tap();
  await getControl(page, 'Give Amoxicillin to Marble').tap();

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

test('adds a course from the Care tab', async ({ page }) => {
  const admin = await createOrganisation();
  const animal = await createKennelledDog(admin);
  await openApp(page, admin, `/animals/${animal.id}?tab=care`);

  await getControl(page, 'Add medication').tap();
  await fillField(page, 'Medication', 'Carprofen');
  await fillField(page, 'Dose', '1 tablet');
  await getControl(page, 'Once a day', 'radio').tap();
  await getControl(page, 'Save medication').tap();

  await expect(getControl(page, /^Carprofen 1 tablet · Once a day/)).toBeVisible();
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

test('records a visit at an office created from the picker', async ({ page }) => {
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

  await expect(getControl(page, 'Edit visit')).toBeVisible();
  expect((await admin.get('/vet-visits')).items).toMatchObject([
    { costCents: 4000, vetOffice: { name: 'Riverside Clinic' } },
  ]);
});

test('requests the parts of a detail screen without waiting for its record', async ({ page }) => {
  const id = crypto.randomUUID();
  const admin = await createOrganisation();
  // A handler that neither continues nor fulfils the route leaves the request pending.
  await page.route(`**/api/*/${id}`, () => {});

  for (const { path, expectedUrl } of [
    { path: `/medications/${id}`, expectedUrl: /\/doses\?/ },
    { path: `/vet-visits/${id}`, expectedUrl: /\/reminder$/ },
    { path: `/tasks/${id}/edit`, expectedUrl: /\/workflow$/ },
  ]) {
    const request = page.waitForRequest(expectedUrl);
    await openApp(page, admin, path);
    await expect(request, path).resolves.toBeDefined();
  }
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
