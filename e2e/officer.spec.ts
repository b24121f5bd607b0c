import type { Page } from '@playwright/test';
import { createAccount } from '../dev/test-api';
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
import { downloadFile, uploadDocument } from './support/files';

async function openNewCase(page: Page) {
  const officer = await createAccount('officer');
  const { id } = await officer.post('/cases', { type: 'cruelty', title: 'Chained dog' });
  await openApp(page, officer, `/officer/cases/${id}`);
  return officer;
}

test('acceptance 6: mileage from 1,000 to 990 shows an error', async ({ page }) => {
  const officer = await createAccount('officer');
  await openApp(page, officer, '/officer?tab=mileage');
  await getControl(page, 'Add trip').click();
  await fillField(page, 'Start reading', '1,000');
  await fillField(page, 'End reading', '990');
  await fillField(page, 'Purpose', 'Patrol');

  await getControl(page, 'Save trip').click();

  await expect(getVisibleText(page, 'The end reading must be at least the start reading')).toBeVisible();
  expect((await officer.get('/mileage-entries')).items).toEqual([]);

  await fillField(page, 'End reading', '1,025');
  await getControl(page, 'Save trip').click();
  await expect(getControl(page, /^Patrol.*1,000 to 1,025.*25 mi/)).toBeVisible();
});

test('a trip is corrected, exported and removed', async ({ page }) => {
  const officer = await createAccount('officer');
  const { openedDate: date } = await officer.post('/cases', { type: 'other', title: 'Inspection' });
  await officer.post('/mileage-entries', { date, startOdometer: 1000, endOdometer: 1025, purpose: 'Patrol' });
  await openApp(page, officer, '/officer?tab=mileage');
  await getControl(page, /^Patrol/).click();
  await fillField(page, 'End reading', '1040');
  await getControl(page, 'Save').click();

  const download = await downloadFile(page, 'Export CSV');
  expect(download.suggestedFilename()).toMatch(/^Mileage .*\.csv$/);

  await getControl(page, /^Patrol.*40 mi/).click();
  await getControl(page, 'Remove trip').click();
  await getControl(page, 'Remove').click();
  await expect(getVisibleText(page, 'No trips in this period')).toBeVisible();
});

test('a call logged with a position becomes a case', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 40.94, longitude: -123.63 });
  await openApp(page, await createAccount('officer'));
  await getControl(page, 'Log call').click();
  await getControl(page, 'Cruelty or neglect', 'radio').click();
  await getControl(page, 'Use my location').click();
  await expect(getVisibleText(page, 'Position added')).toBeVisible();
  await getControl(page, 'Save call').click();

  await getControl(page, 'Add to case').click();
  await getControl(page, /^Open a new case/).click();

  await expect(getControl(page, 'CASE-0001', 'heading')).toBeVisible();
  await expect(getVisibleText(page, '40.94000, -123.63000')).toBeVisible();
});

test('a call joins an open case and is resolved', async ({ page }) => {
  const officer = await createAccount('officer');
  await officer.post('/cases', { type: 'cruelty', title: 'Chained dog' });
  const { id } = await officer.post('/calls', { type: 'nuisance', location: '12 Mill Road' });
  await openApp(page, officer, `/officer/calls/${id}`);
  await getControl(page, 'Add to case').click();
  await getControl(page, /^Add to an open case/).click();
  await getControl(page, /^Chained dog/).click();
  await expect(getControl(page, 'Remove from case')).toBeVisible();

  await getControl(page, 'Resolve').click();
  await getControl(page, 'Animal picked up', 'radio').click();
  await getControl(page, 'Resolve call').click();

  await expect(getControl(page, 'Reopen')).toBeVisible();
  expect(await officer.get(`/calls/${id}`)).toMatchObject({
    actionTaken: 'Animal picked up',
    case: { number: 'CASE-0001' },
  });
});

test('a call is found by search and edited', async ({ page }) => {
  const officer = await createAccount('officer');
  const { id, receivedAt } = await officer.post('/calls', { type: 'stray', location: '12 Mill Road' });
  await officer.post('/calls', { type: 'bite', location: 'Park' });
  await openApp(page, officer, '/officer');
  await fillField(page, 'Location, caller or phone', 'mill');
  await expect(getControl(page, /12 Mill Road/)).toBeVisible();
  await expect(getControl(page, /^Bite/)).toHaveCount(0);
  await expect(getControl(page, 'Location, caller or phone', 'searchbox')).toBeFocused();
  await getControl(page, /12 Mill Road/).click();
  await getControl(page, 'Edit call').click();
  await getControl(page, 'Urgent', 'radio').click();

  await getControl(page, 'Save').click();

  await expect(getVisibleText(page, 'Saved')).toBeVisible();
  expect(await officer.get(`/calls/${id}`)).toMatchObject({ priority: 'urgent', receivedAt });
});

test('an animal taken in from a case has a court hold', async ({ page }) => {
  const officer = await openNewCase(page);
  await getControl(page, 'Take in animal').click();
  await getControl(page, 'Dog', 'radio').click();

  await getControl(page, 'Save intake').click();

  await expect(getControl(page, /Taken in.*Court hold/)).toBeVisible();
  expect((await officer.get('/animals')).items).toMatchObject([{ intakeType: 'seized' }]);
});

test('a case takes an offender, a note and a file, and is closed', async ({ page }) => {
  const officer = await openNewCase(page);
  const person = await officer.post('/people', { name: 'Wade Strickland' });
  await getControl(page, 'Add offender').click();
  await getControl(page, /Wade Strickland/).click();
  await getControl(page, 'Add note').click();
  await fillField(page, 'Note', 'Water bowl empty');
  await getControl(page, 'Save').click();
  await getControl(page, /^Edit the note/).click();
  await fillField(page, 'Note', 'Water bowl frozen');
  await getControl(page, 'Save').click();
  await expect(getVisibleText(page, /Edited$/)).toBeVisible();
  await getControl(page, 'Photos and files', 'tab').click();
  await uploadDocument(page, 'Warrant.pdf');
  await expect(getControl(page, /^Warrant\.pdf.*Today/)).toBeVisible();

  await getControl(page, 'Close case').click();
  await getControl(page, 'Citation issued').click();

  await expect(getControl(page, 'Reopen')).toBeVisible();
  await expect(getControl(page, 'Take in animal')).toHaveCount(0);
  expect((await officer.get(`/people/${person.id}`)).roles).toEqual(['offender']);
});

test('the officer screens have no serious accessibility violations', async ({ page }) => {
  const officer = await signInToDemoShelter('officer');
  const [officerCase] = (await officer.get('/cases', { search: 'Chained' })).items;
  const [call] = (await officer.get('/calls', { search: 'Quarry' })).items;

  await expectAccessibleScreens(page, officer, [
    '/officer',
    '/officer?tab=mileage',
    '/officer/calls/new',
    `/officer/calls/${call.id}`,
    `/officer/cases/${officerCase.id}`,
  ]);
});
