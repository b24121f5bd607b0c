import { createOrganisation } from '../../dev/test-api';
import { fillField, getControl, getVisibleText, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('people', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/people');
  await saveScreenshot(page, 'people/list');
  await getControl(page, 'Add person').click();
  await fillField(page, 'Full name', 'Sam Rivera');
  await fillField(page, 'Phone', '530.555.0103');
  await saveScreenshot(page, 'people/new');
  await getControl(page, 'Save person').click();
  await getVisibleText(page, 'Already in your records?').waitFor();
  await saveScreenshot(page, 'people/duplicate');
  await getControl(page, 'Close').click();
  await getControl(page, 'Back').click();
  await saveScreenshot(page, 'people/discard-changes');
});

test('person', async ({ page }) => {
  const admin = await signInToDemoShelter();
  const people: { id: string; roles: string[] }[] = (await admin.get('/people', { limit: 200 })).items;
  const [person] = people.sort((first, second) => second.roles.length - first.roles.length);
  await openApp(page, admin, `/people/${person?.id}`);
  await saveScreenshot(page, 'people/detail');
  await getControl(page, 'Add file').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'people/detail-files');
  await getControl(page, 'More actions').click();
  await saveScreenshot(page, 'people/actions');
  await getControl(page, 'Mark as do not adopt').click();
  await saveScreenshot(page, 'people/flag');
});

test('no people', async ({ page }) => {
  const admin = await createOrganisation();
  await openApp(page, admin, '/people');
  await saveScreenshot(page, 'people/empty');
  const { id } = await admin.post('/people', { name: 'Bartholomew Featherstonehaugh-Montgomery' });
  await admin.put(`/people/${id}/do-not-adopt`, { reason: 'Sold an adopted puppy online.' });
  await page.goto(`/people/${id}`);
  await saveScreenshot(page, 'people/do-not-adopt');
  await getControl(page, 'Edit person').click();
  await saveScreenshot(page, 'people/edit');
  await page.goto('/people');
  await saveScreenshot(page, 'people/long-name');
});
