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

const CASE = { type: 'cruelty', title: 'Chained dog' };

async function openNewCase(page: Page, tab = 'overview') {
  const officer = await createAccount('officer');
  const { id } = await officer.post('/cases', CASE);
  await openApp(page, officer, `/officer/cases/${id}?tab=${tab}`);
  return officer;
}

async function openNewCall(page: Page) {
  const officer = await createAccount('officer');
  const call = await officer.post('/calls', { type: 'stray', location: '12 Mill Road' });
  await openApp(page, officer, `/officer/calls/${call.id}`);
  return { officer, call };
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
});

test('a trip added from a case counts in its total', async ({ page }) => {
  await openNewCase(page, 'mileage');
  await getControl(page, 'Add trip').click();
  await fillField(page, 'Start reading', '1,000');
  await fillField(page, 'End reading', '1,025');

  await getControl(page, 'Save trip').click();

  await expect(getControl(page, /^Trips.*25 mi$/, 'heading')).toBeVisible();
});

test("a corrected reading changes the trip's distance", async ({ page }) => {
  const officer = await createAccount('officer');
  const { openedDate: date } = await officer.post('/cases', CASE);
  await officer.post('/mileage-entries', { date, startOdometer: 1000, endOdometer: 1025, purpose: 'Patrol' });
  await openApp(page, officer, '/officer?tab=mileage');
  await getControl(page, /^Patrol/).click();
  await fillField(page, 'End reading', '1040');

  await getControl(page, 'Save').click();

  await expect(getControl(page, /^Patrol.*1,000 to 1,040.*40 mi/)).toBeVisible();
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

test('a call joins an open case', async ({ page }) => {
  const { officer } = await openNewCall(page);
  await officer.post('/cases', CASE);
  await getControl(page, 'Add to case').click();
  await getControl(page, /^Add to an open case/).click();

  await getControl(page, /^Chained dog/).click();

  await expect(getControl(page, 'Remove from case')).toBeVisible();
});

test('a resolved call records the action taken', async ({ page }) => {
  const { officer, call } = await openNewCall(page);
  await getControl(page, 'Resolve').click();
  await getControl(page, 'Animal picked up', 'radio').click();

  await getControl(page, 'Resolve call').click();

  await expect(getControl(page, 'Reopen')).toBeVisible();
  expect((await officer.get(`/calls/${call.id}`)).actionTaken).toBe('Animal picked up');
});

test("editing a call's priority keeps its exact time", async ({ page }) => {
  const { officer, call } = await openNewCall(page);
  await getControl(page, 'Edit call').click();
  await getControl(page, 'Urgent', 'radio').click();

  await getControl(page, 'Save').click();

  await expect(getVisibleText(page, 'Saved')).toBeVisible();
  expect(await officer.get(`/calls/${call.id}`)).toMatchObject({
    priority: 'urgent',
    receivedAt: call.receivedAt,
  });
});

test('an animal taken in from a case has a court hold', async ({ page }) => {
  const officer = await openNewCase(page);
  await getControl(page, 'Take in animal').click();
  await getControl(page, 'Dog', 'radio').click();

  await getControl(page, 'Save intake').click();

  await expect(getControl(page, /Taken in.*Court hold/)).toBeVisible();
  expect((await officer.get('/animals')).items).toMatchObject([{ intakeType: 'seized' }]);
});

test('a person added to a case is tagged as an offender', async ({ page }) => {
  const officer = await openNewCase(page);
  const person = await officer.post('/people', { name: 'Wade Strickland' });
  await getControl(page, 'Add offender').click();

  await getControl(page, /Wade Strickland/).click();

  await expect(getControl(page, /^Remove Wade Strickland/)).toBeVisible();
  expect((await officer.get(`/people/${person.id}`)).roles).toEqual(['offender']);
});

test('a changed case note is marked as edited', async ({ page }) => {
  await openNewCase(page);
  await getControl(page, 'Add note').click();
  await fillField(page, 'Note', 'Water bowl empty');
  await getControl(page, 'Save').click();
  await getControl(page, /^Edit the note/).click();
  await fillField(page, 'Note', 'Water bowl frozen');

  await getControl(page, 'Save').click();

  await expect(getVisibleText(page, /Edited$/)).toBeVisible();
});

test('a closed case offers no intake', async ({ page }) => {
  await openNewCase(page);
  await getControl(page, 'Close case').click();

  await getControl(page, 'Citation issued').click();

  await expect(getControl(page, 'Reopen')).toBeVisible();
  await expect(getControl(page, 'Take in animal')).toHaveCount(0);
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
