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
import { selectFile } from './support/files';
import { signContract } from './support/signing';

test('a lost report leads through a match to a signed return to its contact', async ({ page }) => {
  const admin = await createOrganisation();
  const owner = await admin.post('/people', { name: 'Sam Rivera', email: 'sam@mail.example' });
  await admin.post('/animals', {
    name: 'Juno',
    species: 'dog',
    intakeType: 'stray',
    microchip: '985112004567893',
  });
  await openApp(page, admin, '/lost-and-found');

  await getControl(page, 'Add report').click();
  await selectFile(page, 'Gallery', 'assets/illustrations/dog-husky.png');
  await getControl(page, 'Photo 1').waitFor();
  await getControl(page, 'Dog', 'radio').click();
  await getControl(page, /^Owner/).click();
  await getControl(page, /^Sam Rivera/).click();
  await fillField(page, 'Microchip', '985 112 004 567 893');
  await getControl(page, 'Save report').click();
  await expect(getVisibleText(page, 'Same microchip')).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await getControl(page, 'Match to Juno').click();
  await getControl(page, 'Return to owner').click();
  await getControl(page, 'Continue to contract').click();
  await signContract(page);

  await expect
    .poll(async () => (await admin.get('/lost-reports')).items)
    .toMatchObject([{ status: 'closed', resolution: 'reunited', photoKeys: [expect.any(String)] }]);
  expect((await admin.get('/outcomes', { personId: owner.id })).items).toMatchObject([
    { type: 'return_to_owner' },
  ]);
});
