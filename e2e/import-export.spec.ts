import { readFile } from 'node:fs/promises';
import { createOrganisation } from '../dev/test-api';
import { SAMPLE_IMPORT_CSV, uploadImport } from '../dev/test-imports';
import {
  expect,
  findAccessibilityViolations,
  getControl,
  getVisibleText,
  openApp,
  test,
} from './support/app';
import { downloadFile, selectFile } from './support/files';

test('an admin imports a file, answers its questions and gets the rejected rows back', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/imports');
  await selectFile(page, 'Choose a file', {
    name: 'intakes.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(SAMPLE_IMPORT_CSV),
  });
  await getControl(page, 'Continue').click();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await getControl(page, /^March 4, 2025/, 'radio').click();
  await getControl(page, /^Night drop/).click();
  await getControl(page, 'Stray', 'radio').click();
  for (const label of ['Continue', 'Import 3 rows', 'Import']) await getControl(page, label).click();

  const download = await downloadFile(page, 'Download rejected rows');
  await getControl(page, 'See animals').click();

  await expect(getVisibleText(page, 'Biscuit')).toBeVisible();
  expect(await readFile(await download.path(), 'utf8')).toContain(
    '6,Intake date is not readable: soon,A1004,Clover',
  );
});

test('an admin maps a column that is not recognised', async ({ page }) => {
  const admin = await createOrganisation();
  const { id } = await uploadImport(admin, 'Name,Species,Intake Type,Came to us\nRex,Dog,Stray,2025-01-15');
  await openApp(page, admin, `/imports/${id}`);
  await expect(getVisibleText(page, 'Which column is “Intake date”?')).toBeVisible();

  await getControl(page, /^Came to us/).click();
  await getControl(page, 'Intake date', 'radio').click();
  await getControl(page, 'Continue').click();
  await expect(getVisibleText(page, 'Every value has a match')).toBeVisible();
  await getControl(page, 'Continue').click();

  await expect(getControl(page, 'Import 1 row')).toBeVisible();
});

test('an admin downloads everything after the subscription is cancelled', async ({ page }) => {
  const admin = await createOrganisation();
  await admin.put('/dev/billing', { orgId: admin.session.organisation.id, planStatus: 'cancelled' });
  await openApp(page, admin, '/export');

  const download = await downloadFile(page, 'Download everything');

  expect(download.suggestedFilename()).toMatch(/^tailstead-export-.+\.zip$/);
  expect(await readFile(await download.path(), 'latin1')).toContain('records/animals.csv');
});
