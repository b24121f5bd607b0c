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

test('a known phone number leads to the existing person', async ({ page }) => {
  const admin = await createOrganisation();
  const { id } = await admin.post('/people', { name: 'Sam Rivera', phone: '(707) 555-0142' });
  await openApp(page, admin, '/people');

  await getControl(page, 'Add person').click();
  await fillField(page, 'Full name', 'Samuel Rivera');
  await fillField(page, 'Phone', '+1 707.555.0142');
  await getControl(page, 'Save person').click();
  await getControl(page, 'Use Sam Rivera').click();

  await expect(page).toHaveURL(`/people/${id}`);
  expect((await admin.get('/people')).items).toHaveLength(1);
});

test('a person is marked as do not adopt with a reason', async ({ page }) => {
  const admin = await createOrganisation();
  const { id } = await admin.post('/people', { name: 'Sam Rivera' });
  await openApp(page, admin, `/people/${id}`);

  await getControl(page, 'More actions').click();
  await getControl(page, 'Mark as do not adopt').click();
  await fillField(page, 'Reason', 'Resold a puppy');
  await getControl(page, 'Mark as do not adopt').click();

  await expect(getVisibleText(page, 'Cannot adopt or foster')).toBeVisible();
  await expect(getVisibleText(page, 'Resold a puppy')).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});
