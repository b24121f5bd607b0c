import type { Page } from '@playwright/test';
import { getControl } from './app';

/** Adds a PDF of `byteCount` bytes through "Add file" and the document picker. */
export async function uploadDocument(page: Page, name: string, byteCount = 4096) {
  const buffer = Buffer.alloc(byteCount);
  buffer.write('%PDF-1.7\n');
  await getControl(page, 'Add file').click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getControl(page, 'Choose documents').click(),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'application/pdf', buffer });
}
