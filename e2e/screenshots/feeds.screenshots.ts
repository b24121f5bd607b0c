import { createOrganisation } from '../../dev/test-api';
import { getControl, getVisibleText, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('listing sites', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/listing-sites');
  await saveScreenshot(page, 'feeds/sites');
  await getVisibleText(page, 'Upload history').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'feeds/left-out');
  await getControl(page, /FTP login/)
    .first()
    .click();
  await saveScreenshot(page, 'feeds/login');
  await getControl(page, 'Close').click();
  await getControl(page, 'Breed names on Adopt-a-Pet').click();
  await getVisibleText(page, 'Matched').waitFor();
  await saveScreenshot(page, 'feeds/breeds');
  await getControl(page, /Dog · /)
    .first()
    .click();
  await saveScreenshot(page, 'feeds/breed-mapping');
});

test('animal that is left out', async ({ page }) => {
  const admin = await signInToDemoShelter();
  const { items } = await admin.get('/feed-exclusions');
  await openApp(page, admin, `/animals/${items[0].animal.id}`);
  await saveScreenshot(page, 'feeds/animal-left-out');
});

test('first upload', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/listing-sites');
  await getVisibleText(page, 'No uploads yet').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'feeds/empty');
  await getControl(page, 'Send now to Petfinder').click();
  await saveScreenshot(page, 'feeds/first-upload');
});
