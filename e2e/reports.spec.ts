import { readFile } from 'node:fs/promises';
import { createOrganisation } from '../dev/test-api';
import { importStays } from '../dev/test-imports';
import { SIGNATURE_STROKE } from '../dev/test-outcomes';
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
import { downloadFile } from './support/files';

test('acceptance 11: three adoptions, one transfer and one death give a live-release rate of 80%', async ({
  page,
}) => {
  const admin = await createOrganisation();
  const person = await admin.post('/people', { name: 'Sam Rivera' });
  for (const type of ['adoption', 'adoption', 'adoption', 'rescue', 'died_in_care']) {
    const animal = await admin.post('/animals', { species: 'dog', intakeType: 'surrender' });
    await admin.put(`/animals/${animal.id}/adoptability`, { isAdoptable: true });
    const { contract } = await admin.post('/outcomes', { animalId: animal.id, type, personId: person.id });
    if (contract)
      await admin.post(`/contracts/${contract.id}/signature`, {
        signerName: person.name,
        hasConsented: true,
        strokes: [SIGNATURE_STROKE],
      });
  }
  await openApp(page, admin, '/more');

  await getControl(page, /^Reports/).click();

  await expect(getControl(page, /Live-release rate/)).toHaveText(/^80%Live-release rate4 of 5 outcomes/);
});

test('a custom range shows its stays and exports as CSV', async ({ page }) => {
  const admin = await createOrganisation();
  await importStays(admin, [
    'Biscuit,Dog,2018-03-01,Stray,2018-03-11,Adoption',
    'Rex,Dog,2019-03-01,Stray,2019-03-02,Adoption',
  ]);
  await openApp(page, admin, '/reports');
  await getControl(page, 'Custom', 'radio').click();
  await fillField(page, 'From', '2018-01-01');
  await fillField(page, 'To', '2018-12-31');
  await getControl(page, 'Show these dates').click();

  await getControl(page, 'Export as CSV').click();
  const download = await downloadFile(page, /^Intakes and outcomes/);
  await getControl(page, 'Adopted, 1').click();

  await expect(getVisibleText(page, 'Biscuit')).toBeVisible();
  expect(await readFile(await download.path(), 'utf8')).toContain('Average stay (days),10,');
});

test('the report screens have no serious accessibility violations', async ({ page }) => {
  const admin = await signInToDemoShelter();
  await expectAccessibleScreens(page, admin, ['/reports', '/reports/time', '/reports/shelter-animals-count']);
});
