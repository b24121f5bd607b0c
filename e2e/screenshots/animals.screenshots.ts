import { createOrganisation, type TestAccount } from '../../dev/test-api';
import { getControl, getVisibleText, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

async function findAnimalPath(account: TestAccount, query: object): Promise<string> {
  const { items } = await account.get('/animals', query);
  return `/animals/${items[0].id}`;
}

test('animal list', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/animals');
  await saveScreenshot(page, 'animals/list');
  await getControl(page, /^(Show as a table|Filter and sort)$/)
    .first()
    .click();
  await saveScreenshot(page, 'animals/list-options');
});

test('no animals', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/animals');
  await getVisibleText(page, 'No animals yet').waitFor();
  await saveScreenshot(page, 'animals/empty');
});

test('animal detail', async ({ page }) => {
  const admin = await signInToDemoShelter();
  await openApp(page, admin, await findAnimalPath(admin, { search: 'Biscuit', scope: 'current' }));
  await saveScreenshot(page, 'animals/detail');
  await getControl(page, 'More actions').click();
  await saveScreenshot(page, 'animals/detail-menu');
  await getControl(page, 'Close').click();
  await getVisibleText(page, 'Microchip').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'animals/detail-facts');
  await getControl(page, 'Show more').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'animals/detail-timeline');
  await getControl(page, 'Edit profile').click();
  await saveScreenshot(page, 'animals/edit');
  await getVisibleText(page, 'Handling warnings').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'animals/edit-care');
});

test('other animal records', async ({ page }) => {
  const admin = await signInToDemoShelter();
  await openApp(
    page,
    await signInToDemoShelter('volunteer'),
    await findAnimalPath(admin, { search: 'Juno', scope: 'current' }),
  );
  await saveScreenshot(page, 'animals/detail-volunteer');
  for (const status of ['fostered', 'adopted', 'deceased', 'owned']) {
    await openApp(page, admin, await findAnimalPath(admin, { status }));
    await saveScreenshot(page, `animals/detail-${status}`);
  }
});
