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

test('a known phone number leads to the existing person, who can be flagged', async ({ page }) => {
  const admin = await createOrganisation();
  await admin.post('/people', { name: 'Sam Rivera', phone: '(707) 555-0142' });
  await openApp(page, admin, '/people');
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await getControl(page, 'Add person').click();
  await fillField(page, 'Full name', 'Samuel Rivera');
  await fillField(page, 'Phone', '+1 707.555.0142');
  await getControl(page, 'Save person').click();
  await getControl(page, 'Use Sam Rivera').click();
  await getControl(page, 'More actions').click();
  await getControl(page, 'Mark as do not adopt').click();
  await fillField(page, 'Reason', 'Resold a puppy');
  await getControl(page, 'Mark as do not adopt').click();

  await expect(getVisibleText(page, 'Cannot adopt or foster')).toBeVisible();
  expect((await admin.get('/people')).items).toMatchObject([
    { name: 'Sam Rivera', doNotAdoptReason: 'Resold a puppy' },
  ]);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});
