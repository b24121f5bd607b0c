import { createOrganisation } from '../../dev/test-api';
import { fillField, getControl, getVisibleText, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('intake', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('staff'), '/intake');
  const fileChooser = page.waitForEvent('filechooser');
  await getControl(page, 'Gallery').click();
  await (await fileChooser).setFiles('server/dev/demo/portraits/dog-red.svg');
  await getControl(page, 'Dog', 'radio').click();
  await getControl(page, 'Female', 'radio').click();
  await saveScreenshot(page, 'intake/form');
  await fillField(page, 'Age', '3 months');
  await fillField(page, 'Breed', 'ter');
  await saveScreenshot(page, 'intake/form-details');
  await getControl(page, 'Litter', 'tab').click();
  await getVisibleText(page, 'Animal 2').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'intake/litter');
});

test('returning animal', async ({ page }) => {
  const admin = await createOrganisation();
  const animal = await admin.post('/animals', {
    species: 'cat',
    intakeType: 'stray',
    name: 'Tiger',
    microchip: '985112004567893',
  });
  await admin.post('/outcomes', { animalId: animal.id, type: 'return_to_field' });
  await openApp(page, admin, '/intake');
  await fillField(page, 'Microchip', animal.microchip);
  await getControl(page, 'Use this record').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'intake/known-microchip');
  await getControl(page, 'Use this record').click();
  await getControl(page, 'Not this animal').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'intake/returning');
});

test('scanner', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('staff'), '/scan');
  await saveScreenshot(page, 'intake/scanner');
  await fillField(page, 'Name, ID or microchip', '900000000000001');
  await getControl(page, 'Add intake').waitFor();
  await saveScreenshot(page, 'intake/scanner-no-match');
});
