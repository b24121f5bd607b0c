import { createOrganisation } from '../../dev/test-api';
import { fillField, getControl, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('calls', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('officer'), '/officer');
  await saveScreenshot(page, 'officer/calls');
  await getControl(page, /77 Quarry Road/).click();
  await saveScreenshot(page, 'officer/call');
  await getControl(page, 'Resolve').click();
  await saveScreenshot(page, 'officer/resolve-call');
  await page.goto('/officer/calls/new');
  await saveScreenshot(page, 'officer/new-call');
});

test('cases', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('officer'), '/officer?tab=cases');
  await saveScreenshot(page, 'officer/cases');
  await getControl(page, /^Chained dog/).click();
  await saveScreenshot(page, 'officer/case');
  await getControl(page, 'Notes', 'tab').click();
  await saveScreenshot(page, 'officer/case-notes');
  await getControl(page, 'Files', 'tab').click();
  await saveScreenshot(page, 'officer/case-files');
  await getControl(page, 'Mileage', 'tab').click();
  await saveScreenshot(page, 'officer/case-mileage');
  await getControl(page, 'Take in animal').click();
  await saveScreenshot(page, 'officer/seizure');
});

test('mileage and kit', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('officer'), '/officer?tab=kit');
  await saveScreenshot(page, 'officer/kit');
  await getControl(page, 'Mileage', 'tab').click();
  await saveScreenshot(page, 'officer/mileage');
  await getControl(page, 'Add trip').click();
  await fillField(page, 'End reading', '990');
  await getControl(page, 'Save trip').click();
  await saveScreenshot(page, 'officer/invalid-trip');
});

test('no records', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/officer');
  await saveScreenshot(page, 'officer/empty');
  for (const tab of ['Mileage', 'Kit']) {
    await getControl(page, tab, 'tab').click();
    await saveScreenshot(page, `officer/empty-${tab.toLowerCase()}`);
  }
  await page.goto('/officer/cases/new');
  await fillField(page, 'Title', 'Kennel inspection');
  await getControl(page, 'Other', 'radio').click();
  await getControl(page, 'Open case').click();
  await getControl(page, 'Add offender').waitFor();
  await saveScreenshot(page, 'officer/empty-case');
});

test('a case with long names', async ({ page }) => {
  const name = 'Maximiliana Featherstone-Bergerdorff de la Santísima Trinidad';
  const admin = await createOrganisation({ name });
  const location = 'Behind the old lumber mill at 12345 North Fork Trinity River Road, past the cattle grid';
  const call = await admin.post('/calls', { type: 'cruelty', location });
  const { id: caseId } = await admin.post(`/calls/${call.id}/case`);
  await admin.post('/animals', { name, species: 'dog', intakeType: 'seized', seizure: { caseId } });
  await admin.put(`/cases/${caseId}/offenders/${(await admin.post('/people', { name })).id}`);
  await openApp(page, admin, '/officer?tab=cases');
  await saveScreenshot(page, 'officer/long-cases');
  await getControl(page, /^Cruelty/).click();
  await getControl(page, 'Close case').click();
  await saveScreenshot(page, 'officer/close-case');
  await getControl(page, 'Prosecuted').click();
  await getControl(page, 'Reopen').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'officer/closed-case');
  await getControl(page, 'Add offender').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'officer/long-case-links');
});
