import type { FileChooser, Page } from '@playwright/test';
import { getControl } from './app';

/** Clicks the button `buttonName` and returns the download that it starts. */
export async function downloadFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), getControl(page, buttonName).click()]);
  return download;
}

/** Clicks the button `buttonName` and passes `file` to the file chooser that it opens. */
export async function selectFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getControl(page, buttonName).click(),
  ]);
  await fileChooser.setFiles(file);
}

/** Adds a PDF of `byteCount` bytes through "Add file" and the document picker. */
export async function uploadDocument(page: Page, name: string, byteCount = 4096) {
  const buffer = Buffer.alloc(byteCount);
  buffer.write('%PDF-1.7\n');
  await getControl(page, 'Add file').click();
  await selectFile(page, 'Choose documents', { name, mimeType: 'application/pdf', buffer });
}
