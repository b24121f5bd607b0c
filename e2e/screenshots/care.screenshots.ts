import { createOrganisation } from '../../dev/test-api';
import { createDueMedication } from '../../dev/test-care';
import { fillField, getControl, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('rounds', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('staff'), '/rounds');
  await saveScreenshot(page, 'care/rounds');
  await getControl(page, /^Doses/, 'radio').click();
  await saveScreenshot(page, 'care/rounds-doses');
  await getControl(page, /^Dog ward/, 'radio').click();
  await saveScreenshot(page, 'care/rounds-ward');
  await getControl(page, /^Amoxicillin/).click();
  await saveScreenshot(page, 'care/record-dose');
  await getControl(page, 'Close').click();
  await getControl(page, 'Add a note or concern for Biscuit').click();
  await getControl(page, 'Concern for the vet', 'radio').click();
  await saveScreenshot(page, 'care/concern');
});

test('the other round', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('staff'), '/rounds');
  await getControl(page, 'All', 'radio').waitFor();
  await getControl(page, /^Show (morning|evening) rounds$/).click();
  await saveScreenshot(page, 'care/rounds-other');
});

test('rounds as a volunteer', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('volunteer'), '/rounds');
  await getControl(page, /^Dog ward/, 'radio').click();
  await saveScreenshot(page, 'care/rounds-volunteer');
});

test('empty rounds', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/rounds');
  await saveScreenshot(page, 'care/rounds-empty');
});

test('care tab and medication', async ({ page }) => {
  const account = await signInToDemoShelter('staff');
  const [animal] = (await account.get('/animals', { search: 'Biscuit', status: 'in_care' })).items;
  await openApp(page, account, `/animals/${animal.id}?tab=care`);
  await getControl(page, 'Add note').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'care/tab');
  await getControl(page, /^Fed /).first().click();
  await saveScreenshot(page, 'care/edit-entry');
  await getControl(page, 'Close').click();
  await getControl(page, 'Add medication').click();
  await fillField(page, 'Medication', 'Metronidazole 250 mg');
  await saveScreenshot(page, 'care/new-medication');

  const [medication] = (await account.get(`/animals/${animal.id}/medications`)).items;
  await getControl(page, 'Back').click();
  await getControl(page, 'Discard').click();
  await page.goto(`/medications/${medication.id}`);
  await saveScreenshot(page, 'care/medication');
  await getControl(page, /Given$/)
    .first()
    .click();
  await saveScreenshot(page, 'care/dose-record');
  await getControl(page, 'Close').click();
  await getControl(page, 'Stop').click();
  await saveScreenshot(page, 'care/stop-medication');
  await getControl(page, 'Close').click();
  await getControl(page, 'Change course').click();
  await saveScreenshot(page, 'care/change-medication');
});

test('long names', async ({ page }) => {
  const admin = await createOrganisation({ name: 'Alexandria Wolfeschlegelstein-Hausenberger' });
  const kennel = await admin.post('/kennels', {
    code: 'ISOLATION-12',
    ward: 'Infectious disease isolation annexe',
  });
  const animal = await admin.post('/animals', {
    name: 'Sir Bartholomew Fluffington-Smythe the Third',
    species: 'dog',
    intakeType: 'stray',
    kennelId: kennel.id,
    diet: 'Hydrolysed protein prescription kibble, soaked, in four small meals a day',
    warnings: ['Guards food and toys from other dogs', 'Escape risk'],
  });
  await createDueMedication(admin, animal.id, {
    drug: 'Amoxicillin and clavulanate potassium 62.5 mg/mL suspension',
  });
  await openApp(page, admin, '/rounds');
  await saveScreenshot(page, 'care/long-rounds');
  for (const [name, path] of Object.entries({
    tasks: '/tasks',
    workflow: '/tasks?view=workflow',
    due: '/medical',
  })) {
    await page.goto(path);
    await saveScreenshot(page, `care/long-${name}`);
  }
});
