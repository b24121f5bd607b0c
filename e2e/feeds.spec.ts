import { readFileSync } from 'node:fs';
import { createOrganisation, type TestAccount } from '../dev/test-api';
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

async function createListableAnimal(admin: TestAccount, fields: object = {}) {
  const form = new FormData();
  form.append('file', new Blob([readFileSync('assets/illustrations/dog-beagle.png')]), 'maple.png');
  const photo = await admin.post('/files', form);
  const profile = { name: 'Maple', description: 'Enjoys walks.', photoKeys: [photo.key], ...fields };
  const { id } = await admin.post('/animals', { species: 'dog', intakeType: 'surrender', ...profile });
  return admin.put(`/animals/${id}/adoptability`, { isAdoptable: true });
}

test('acceptance 9: the feed counts an adoptable animal with a photo, and not without one', async ({
  page,
}) => {
  const admin = await createOrganisation();
  const { id, updatedAt } = await createListableAnimal(admin);
  await openApp(page, admin, '/listing-sites');

  await getControl(page, 'Send now to Petfinder').click();
  await getControl(page, 'Replace listings').click();
  await expect(getVisibleText(page, '1 animal delivered to Petfinder')).toBeVisible();
  await expect(getVisibleText(page, /^Delivered · /)).toBeVisible();
  await admin.patch(`/animals/${id}`, { updatedAt, photoKeys: [] });
  await getControl(page, 'Send now to Petfinder').click();

  await expect(getVisibleText(page, '0 animals delivered to Petfinder · 1 left out')).toBeVisible();
  expect((await admin.get('/feed-runs')).items).toMatchObject([
    { status: 'ok', animalCount: 0 },
    { status: 'ok', animalCount: 1 },
  ]);
  await getControl(page, 'Add photo').click();
  await expect(page).toHaveURL(new RegExp(`/animals/${id}/edit`));
});

test("an admin maps a breed to the site's name for it", async ({ page }) => {
  const admin = await createOrganisation();
  await createListableAnimal(admin, { breed: 'Sausage dog' });
  await openApp(page, admin, '/listing-sites');

  await getControl(page, 'Breed names on Petfinder').click();
  await getControl(page, /Sausage dog/).click();
  await fillField(page, 'Name on Petfinder', 'dachs');
  await getControl(page, 'Dachshund', 'radio').click();
  await getControl(page, 'Save').click();

  await expect(getVisibleText(page, 'Sent as Dachshund · Your choice')).toBeVisible();
});

test('the listing screens have no serious accessibility violations', async ({ page }) => {
  await expectAccessibleScreens(page, await signInToDemoShelter(), [
    '/listing-sites',
    '/listing-sites/breeds',
  ]);
});
