import { createOrganisation } from '../../dev/test-api';
import { getControl, getVisibleText, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('open reports', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/lost-and-found');
  await saveScreenshot(page, 'lost-reports/list');
  await getControl(page, /^Nova/).click();
  await saveScreenshot(page, 'lost-reports/likely-matches');
  await getControl(page, 'Close report').click();
  await saveScreenshot(page, 'lost-reports/close');
  await getControl(page, 'Close').click();
  await getControl(page, /^Juno/).click();
  await getControl(page, /^Nova/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'lost-reports/animal');
});

test('matched report', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/lost-and-found');
  await getControl(page, 'Matched', 'tab').click();
  await getControl(page, /^Duke/).click();
  await saveScreenshot(page, 'lost-reports/matched');
  await getControl(page, 'Edit report').click();
  await saveScreenshot(page, 'lost-reports/edit');
});

test('long names', async ({ page }) => {
  const admin = await createOrganisation();
  await admin.post('/lost-reports', {
    kind: 'lost',
    species: 'dog',
    name: 'Sir Reginald Fluffington the Third of Willow Creek',
    breed: 'Nova Scotia Duck Tolling Retriever mix',
    colour: 'Red with white chest and paws',
    area: 'Behind the community garden on Old Orchard Lane',
  });
  await openApp(page, admin, '/lost-and-found');
  await saveScreenshot(page, 'lost-reports/long-names');
  await getControl(page, /^Sir Reginald/).click();
  await getVisibleText(page, 'Likely matches').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'lost-reports/no-matches');
  await getControl(page, 'Close report').click();
  await getControl(page, 'Back with their owner').click();
  await getControl(page, 'Reopen').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'lost-reports/closed');
});

test('no reports', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/lost-and-found');
  await saveScreenshot(page, 'lost-reports/empty');
  await getControl(page, 'Add report').click();
  await page.getByLabel('Description').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'lost-reports/new');
});
