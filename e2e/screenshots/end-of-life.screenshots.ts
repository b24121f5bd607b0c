import { createOrganisation } from '../../dev/test-api';
import { getControl, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('records', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('vet'), '/end-of-life');
  await saveScreenshot(page, 'end-of-life/euthanasia-list');
  await getControl(page, /^Sarge/).click();
  await saveScreenshot(page, 'end-of-life/euthanasia-record');
  await getControl(page, 'Correct this record').click();
  await saveScreenshot(page, 'end-of-life/euthanasia-edit');
  await getControl(page, 'Close').click();
  await getControl(page, 'Back').click();
  await getControl(page, 'Cremations', 'tab').click();
  await saveScreenshot(page, 'end-of-life/cremation-list');
  await getControl(page, 'Edit the cremation record of Sarge').click();
  await saveScreenshot(page, 'end-of-life/cremation-edit');
});

test('drug log', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('vet'), '/end-of-life');
  await getControl(page, 'Drug log', 'tab').click();
  await saveScreenshot(page, 'end-of-life/bottle-list');
  await getControl(page, /^Pentobarbital/).click();
  await saveScreenshot(page, 'end-of-life/bottle');
  await getControl(page, 'Add entry').click();
  await saveScreenshot(page, 'end-of-life/bottle-new-entry');
});

test('recording euthanasia', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('vet'), '/end-of-life');
  await getControl(page, 'Record euthanasia').click();
  await getControl(page, /^Juno/).click();
  await getControl(page, 'Severe injury', 'radio').click();
  await getControl(page, 'Intravenous injection', 'radio').click();
  await saveScreenshot(page, 'end-of-life/new');
  await getControl(page, 'Review').click();
  await saveScreenshot(page, 'end-of-life/new-confirmation');
  await getControl(page, 'Cancel').click();
  await getControl(page, 'Add drug').click();
  await page.getByLabel('Animal’s weight').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'end-of-life/new-drugs');
});

test('recording a cremation', async ({ page }) => {
  const admin = await createOrganisation();
  const { id } = await admin.post('/animals', { name: 'Mabel', species: 'cat', intakeType: 'surrender' });
  await admin.post('/outcomes', { animalId: id, type: 'died_in_care' });
  await openApp(page, admin, `/animals/${id}/cremation`);
  await saveScreenshot(page, 'end-of-life/cremation-new');
});

test('no records', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/end-of-life');
  await saveScreenshot(page, 'end-of-life/empty');
  await getControl(page, 'Drug log', 'tab').click();
  await getControl(page, 'Add bottle').click();
  await saveScreenshot(page, 'end-of-life/bottle-new');
});
