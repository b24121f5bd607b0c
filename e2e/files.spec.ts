import { createOrganisation } from '../dev/test-api';
import {
  expect,
  fillField,
  findAccessibilityViolations,
  getControl,
  getVisibleText,
  openApp,
  test,
} from './support/app';
import { downloadFile, uploadDocument } from './support/files';

test('Add file on Files opens the file sources in the chosen folder', async ({ page }) => {
  const admin = await createOrganisation();
  const folder = await admin.post('/folders', { name: 'Guides', audience: 'everyone' });
  await openApp(page, admin, '/files');

  await getControl(page, 'Add file').click();
  await getControl(page, 'Guides Everyone').click();

  await expect(getControl(page, 'Choose documents')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/files/${folder.id}`));
});

test('a document is uploaded, renamed, moved, opened and deleted', async ({ page }) => {
  const admin = await createOrganisation();
  await admin.post('/folders', { name: 'Guides', audience: 'everyone' });
  await openApp(page, admin, '/files');

  await getControl(page, 'New folder').click();
  await fillField(page, 'Folder name', 'Drafts');
  await getControl(page, 'Save folder').click();
  await expect(getVisibleText(page, 'This folder is empty')).toBeVisible();
  await uploadDocument(page, 'scan.pdf');
  await getControl(page, 'Actions for scan.pdf').click();
  await getControl(page, 'Rename').click();
  await fillField(page, 'File name', 'Dog walking');
  await getControl(page, 'Save').click();
  await getControl(page, 'Actions for Dog walking.pdf').click();
  await getControl(page, 'Move to a folder').click();
  await getControl(page, /^Guides/).click();
  await expect(getVisibleText(page, 'This folder is empty')).toBeVisible();

  await getControl(page, 'Edit folder').click();
  await getControl(page, 'Delete folder').click();
  const download = await downloadFile(page, /^Dog walking\.pdf Guides/);
  expect(download.suggestedFilename()).toBe('Dog walking.pdf');
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await getControl(page, 'Actions for Dog walking.pdf').click();
  await getControl(page, 'Delete').click();
  await getVisibleText(page, 'Delete Dog walking.pdf?').waitFor();
  await getControl(page, 'Delete').click();
  await expect(getVisibleText(page, 'File deleted')).toBeVisible();
  expect((await admin.get('/folders')).items).toMatchObject([{ name: 'Guides', fileCount: 0 }]);
});
