import { createOrganisation } from '../../dev/test-api';
import {
  importFile,
  INTAKES_CSV,
  OUTCOMES_CSV,
  SAMPLE_IMPORT_CSV,
  uploadImport,
} from '../../dev/test-imports';
import { expect, getControl, getVisibleText, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('import', async ({ page }) => {
  const admin = await createOrganisation();
  await openApp(page, admin, '/imports');
  await saveScreenshot(page, 'imports/start');
  const { id } = await uploadImport(admin, SAMPLE_IMPORT_CSV, 'Intakes 2025.csv');
  await page.goto(`/imports/${id}`);
  await saveScreenshot(page, 'imports/columns');
  await getControl(page, 'Continue').click();
  await saveScreenshot(page, 'imports/values');
  await getControl(page, /^March 4, 2025/, 'radio').click();
  await getControl(page, 'Continue').click();
  await saveScreenshot(page, 'imports/preview');
  await getControl(page, 'Import 2 rows').click();
  await getControl(page, 'Import').click();
  await expect(getVisibleText(page, 'Import finished')).toBeVisible();
  await saveScreenshot(page, 'imports/completed');
  const { items: animals } = await admin.get('/animals', { search: 'A1001' });
  await page.goto(`/animals/${animals[0].id}`);
  await saveScreenshot(page, 'imports/imported-animal');
  await getControl(page, 'Outcomes', 'tab').click();
  await saveScreenshot(page, 'imports/imported-outcome');
  await page.goto('/imports');
  await saveScreenshot(page, 'imports/history');

  // A small import ends too soon to capture, so these two states are served as fixed responses.
  const record = { ...(await admin.get(`/imports/${id}`)), rowCount: 9000, importedRowCount: 5120 };
  for (const status of ['running', 'failed']) {
    await page.route(`**/api/imports/${id}`, (route) => route.fulfill({ json: { ...record, status } }));
    await page.goto(`/imports/${id}`);
    await saveScreenshot(page, `imports/${status}`);
  }
});

test('intakes and outcomes in two files', async ({ page }) => {
  const admin = await createOrganisation();
  const fileName = 'Shelterluv intake report, all species, January to December 2025.csv';
  await openApp(page, admin, `/imports/${await importFile(admin, INTAKES_CSV, fileName)}`);
  await saveScreenshot(page, 'imports/intakes-only');
  await page.goto(`/imports/${(await uploadImport(admin, OUTCOMES_CSV, 'Outcomes.csv')).id}`);
  await saveScreenshot(page, 'imports/outcome-columns');
});

test('export', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/export');
  await saveScreenshot(page, 'imports/export');
});
