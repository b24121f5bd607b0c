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

test('a pet that never had a stay gets a licence', async ({ page }) => {
  const admin = await createOrganisation();
  await admin.post('/people', { name: 'Sam Rivera', phone: '(707) 555-0142' });
  await openApp(page, admin, '/licences');

  await getControl(page, 'Add licence').click();
  await getControl(page, /^Animal\b/).click();
  await getControl(page, 'New owned pet').click();
  await getControl(page, 'Dog', 'radio').click();
  await fillField(page, 'Name', 'Rex');
  await getControl(page, 'Save pet').click();
  await getControl(page, /^Owner/).click();
  await getControl(page, /^Sam Rivera/).click();
  await fillField(page, 'Licence number', 'wc-100');
  await getControl(page, 'Save licence').click();
  await getControl(page, /^Rex/).click();

  await expect(getVisibleText(page, 'WC-100')).toBeVisible();
  await expect(getControl(page, 'Call Sam Rivera')).toBeVisible();
  expect((await admin.get('/animals')).items).toMatchObject([{ name: 'Rex', status: 'owned' }]);
});

test('an expired licence is renewed for a new owner', async ({ page }) => {
  const admin = await createOrganisation();
  await admin.post('/people', { name: 'Lee Park' });
  const { id: animalId } = await admin.post('/owned-animals', { species: 'dog', name: 'Rex' });
  await admin.post('/licences', {
    animalId,
    number: 'WC-100',
    issueDate: '2020-01-01',
    expiryDate: '2020-12-31',
  });
  await openApp(page, admin, '/licences');
  await getControl(page, 'Expired', 'radio').click();
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await getControl(page, 'Renew the licence of Rex').click();
  await getControl(page, /^Owner/).click();
  await getControl(page, /^Lee Park/).click();
  await getControl(page, 'Renew licence').click();

  await expect(getVisibleText(page, 'No results')).toBeVisible();
  expect((await admin.get('/licences')).items).toMatchObject([
    { status: 'valid', owner: { name: 'Lee Park' } },
  ]);
});
