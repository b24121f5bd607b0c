import { createOrganisation } from '../../dev/test-api';
import { getControl, getVisibleText, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('kennel board', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/kennels');
  await saveScreenshot(page, 'kennels/board');
  await getControl(page, /^Kennel C1,/).click();
  await saveScreenshot(page, 'kennels/occupants');
  await getControl(page, 'Move an animal in').click();
  await saveScreenshot(page, 'kennels/choose-animal');
  await page.getByRole('dialog').getByText('Smudge').click();
  await getVisibleText(page, 'Free nearby').waitFor();
  await saveScreenshot(page, 'kennels/full');
  await getControl(page, 'Cancel').click();
  await getControl(page, /^Kennel C1,/).click();
  await getControl(page, 'Move Ink').click();
  await saveScreenshot(page, 'kennels/choose-kennel');
});

test('kennel set-up', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/kennels/setup');
  await saveScreenshot(page, 'kennels/setup');
  await getControl(page, 'Edit kennel C9').click();
  await saveScreenshot(page, 'kennels/setup-edit');
  await getControl(page, 'Close').click();
  await getControl(page, 'Add kennels').click();
  await saveScreenshot(page, 'kennels/setup-add');
});

test('no kennels', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/kennels');
  await saveScreenshot(page, 'kennels/empty');
});
