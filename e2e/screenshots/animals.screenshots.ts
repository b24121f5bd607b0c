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

test('long names', async ({ page }) => {
  const admin = await createOrganisation();
  const kennel = await admin.post('/kennels', {
    code: 'Quarantine-Annexe-12B',
    ward: 'Margaret Featherstonehaugh Memorial Isolation Wing',
  });
  const animal = await admin.post('/animals', {
    species: 'dog',
    intakeType: 'stray',
    name: 'Sir Bartholomew Wigglesworth-Montgomery the Third',
    breed: 'Nova Scotia Duck Tolling Retriever and Petit Basset Griffon Vendéen mix',
    warnings: ['Climbs fences and opens gates when left alone in the yard'],
    kennelId: kennel.id,
  });
  const person = await admin.post('/people', { name: 'María Guadalupe Fernández de Córdoba y Villaseñor' });
  const outcome = await admin.post('/outcomes', {
    type: 'foster',
    animalId: animal.id,
    personId: person.id,
    feeCents: 125_000,
  });
  await admin.post(`/animals/${animal.id}/holds`, { kind: 'bite', reason: 'Bit a visitor' });
  const paths = {
    list: '/animals',
    detail: `/animals/${animal.id}`,
    kennels: '/kennels',
    outcomes: '/outcomes',
    contract: `/outcomes/${outcome.id}/sign`,
  };
  for (const [name, path] of Object.entries(paths)) {
    await openApp(page, admin, path);
    await saveScreenshot(page, `animals/long-${name}`);
  }
});
