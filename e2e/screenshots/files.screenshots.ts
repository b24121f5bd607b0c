import { createOrganisation } from '../../dev/test-api';
import { fillField, getControl, getVisibleText, openApp, signInToDemoShelter, test } from '../support/app';
import { uploadDocument } from '../support/files';
import { saveScreenshot } from '../support/screenshots';

test('files', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/files');
  await saveScreenshot(page, 'files/list');
  await getControl(page, /^Volunteer guides/).click();
  await saveScreenshot(page, 'files/folder');
  await getControl(page, 'Actions for Dog walking guide.pdf').click();
  await saveScreenshot(page, 'files/actions');
  await getControl(page, 'Move to a folder').click();
  await saveScreenshot(page, 'files/move');
  await getControl(page, 'Close').click();
  await getControl(page, 'Add file').click();
  await saveScreenshot(page, 'files/sources');
});

test('first upload', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/files');
  await saveScreenshot(page, 'files/empty');
  await getControl(page, 'New folder').click();
  await fillField(page, 'Folder name', 'Forms');
  await saveScreenshot(page, 'files/new-folder');
  await getControl(page, 'Save folder').click();
  await getVisibleText(page, 'This folder is empty').waitFor();
  await saveScreenshot(page, 'files/empty-folder');
  await uploadDocument(page, 'Annual report.pdf', 21 * 1024 * 1024);
  // The handler never responds, which keeps the upload in progress.
  await page.route('**/api/files', () => undefined);
  await uploadDocument(page, 'Surrender form.pdf');
  await saveScreenshot(page, 'files/uploading');
});
