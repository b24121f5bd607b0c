import type { Page } from '@playwright/test';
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
import { downloadFile, selectFile } from './support/files';

/** Creates the folders Drafts and Guides, and leaves Drafts open with scan.pdf in it. */
async function openFolderWithDocument(page: Page) {
  const admin = await createOrganisation();
  const { id } = await admin.post('/folders', { name: 'Drafts', audience: 'staff' });
  await admin.post('/folders', { name: 'Guides', audience: 'everyone' });
  const upload = new FormData();
  upload.append('folderId', id);
  upload.append('file', new Blob(['%PDF-1.7\n']), 'scan.pdf');
  await admin.post('/files', upload);
  await openApp(page, admin, `/files/${id}`);
  return admin;
}

test('Add file on Files uploads to the chosen folder', async ({ page }) => {
  const admin = await createOrganisation();
  await admin.post('/folders', { name: 'Guides', audience: 'everyone' });
  await openApp(page, admin, '/files');

  await getControl(page, 'Add file').click();
  await getControl(page, 'Guides Everyone').click();
  await selectFile(page, 'Choose documents', 'README.md');

  await expect(getControl(page, 'Actions for README.md')).toBeVisible();
  expect((await admin.get('/files')).items).toMatchObject([{ ownerName: 'Guides' }]);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('a new folder can be deleted while it is empty', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/files');
  await getControl(page, 'New folder').click();
  await fillField(page, 'Folder name', 'Drafts');
  await getControl(page, 'Save folder').click();

  await getControl(page, 'Edit folder').click();
  await getControl(page, 'Delete folder').click();

  await expect(getVisibleText(page, 'No shared folders yet')).toBeVisible();
});

test('a renamed document downloads under its new name', async ({ page }) => {
  await openFolderWithDocument(page);

  await getControl(page, 'Actions for scan.pdf').click();
  await getControl(page, 'Rename').click();
  await fillField(page, 'File name', 'Dog walking');
  await getControl(page, 'Save').click();
  const download = await downloadFile(page, /^Dog walking\.pdf/);

  expect(download.suggestedFilename()).toBe('Dog walking.pdf');
});

test('a document moves to another folder', async ({ page }) => {
  const admin = await openFolderWithDocument(page);

  await getControl(page, 'Actions for scan.pdf').click();
  await getControl(page, 'Move to a folder').click();
  await getControl(page, /^Guides/).click();

  await expect(getVisibleText(page, 'This folder is empty')).toBeVisible();
  expect((await admin.get('/files')).items).toMatchObject([{ ownerName: 'Guides' }]);
});
