import { createOrganisation } from '../../dev/test-api';
import { getControl, openApp, signInToDemoShelter, test, waitUntilLoaded } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('medical', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('vet'), '/medical');
  await saveScreenshot(page, 'medical/due');
  await getControl(page, 'Vet offices', 'tab').click();
  await saveScreenshot(page, 'medical/offices');
  await getControl(page, 'Add vet office').click();
  await saveScreenshot(page, 'medical/new-office');
  await getControl(page, 'Close').click();
  await getControl(page, 'Vaccination schedules').click();
  await saveScreenshot(page, 'medical/schedules');
  await getControl(page, /^FVRCP/).click();
  await saveScreenshot(page, 'medical/edit-schedule');
});

test('vet visits', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('vet'), '/medical');
  await getControl(page, 'Visits', 'tab').click();
  await saveScreenshot(page, 'medical/visits');
  await getControl(page, /^Neuter Otis/).click();
  await saveScreenshot(page, 'medical/visit-planned');
  await getControl(page, 'Back').click();
  await getControl(page, 'Add vet visit').click();
  await saveScreenshot(page, 'medical/visit-new');
  await getControl(page, 'Back').click();
  await getControl(page, 'Finished', 'radio').click();
  await getControl(page, /Cleo ·/).click();
  await saveScreenshot(page, 'medical/visit-finished');
  await getControl(page, 'Record procedure').click();
  await saveScreenshot(page, 'medical/record-procedure');
});

test('medical tab', async ({ page }) => {
  const account = await signInToDemoShelter('vet');
  const [animal] = (await account.get('/animals', { search: 'Biscuit', status: 'in_care' })).items;
  await openApp(page, account, `/animals/${animal.id}?tab=medical`);
  await saveScreenshot(page, 'medical/tab');
  await getControl(page, 'Show weighings').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'medical/tab-weight');
  await getControl(page, 'Record weight').click();
  await saveScreenshot(page, 'medical/record-weight');
  await getControl(page, 'Close').click();
  await getControl(page, 'Record vaccination').click();
  await getControl(page, 'Rabies', 'radio').click();
  await saveScreenshot(page, 'medical/record-vaccination');
});

test('no medical records', async ({ page }) => {
  const account = await createOrganisation();
  const animal = await account.post('/animals', { species: 'cat', intakeType: 'surrender', name: 'Fig' });
  await openApp(page, account, '/medical');
  await saveScreenshot(page, 'medical/due-empty');
  await page.goto(`/animals/${animal.id}?tab=medical`);
  await waitUntilLoaded(page);
  await getControl(page, 'Share the medical history PDF').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'medical/tab-empty');
});
