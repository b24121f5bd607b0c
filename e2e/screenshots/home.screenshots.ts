import { createOrganisation } from '../../dev/test-api';
import { createDueMedication } from '../../dev/test-care';
import { SIGNATURE_STROKE } from '../../dev/test-outcomes';
import { getControl, getVisibleText, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

for (const role of ['admin', 'staff', 'vet', 'officer', 'coordinator', 'bookkeeper', 'volunteer'] as const) {
  test(`home as ${role}`, async ({ page }) => {
    await openApp(page, await signInToDemoShelter(role));
    await saveScreenshot(page, `home/${role}`);
  });
}

test('home modules', async ({ page }) => {
  await openApp(page, await signInToDemoShelter());
  await getControl(page, 'Open calendar').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'home/alerts-and-agenda');
  await getControl(page, 'Training').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'home/modules');
  await page.goto('/more');
  await getVisibleText(page, /^\d+ contacts$/).waitFor();
  await saveScreenshot(page, 'home/more');
});

test('inbox and search', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('vet'), '/notifications');
  await saveScreenshot(page, 'home/inbox');
  await page.goto('/search');
  await saveScreenshot(page, 'home/search-prompt');
  await page.getByRole('searchbox').fill('mar');
  await getVisibleText(page, 'Marble').waitFor();
  await saveScreenshot(page, 'home/search-results');
  await page.getByRole('searchbox').fill('zzzz');
  await getControl(page, 'Clear filters').waitFor();
  await saveScreenshot(page, 'home/search-no-results');
});

test('new organisation', async ({ page }) => {
  await openApp(page, await createOrganisation());
  await saveScreenshot(page, 'home/setup-checklist');
  await getControl(page, 'Notifications').click();
  await saveScreenshot(page, 'home/inbox-empty');
});

test('rescue without kennels', async ({ page }) => {
  const admin = await createOrganisation();
  const animal = await admin.post('/animals', { name: 'Fig', species: 'cat', intakeType: 'surrender' });
  const person = await admin.post('/people', { name: 'Sam Rivera' });
  const { contract } = await admin.post('/outcomes', {
    animalId: animal.id,
    personId: person.id,
    type: 'foster',
  });
  await admin.post(`/contracts/${contract.id}/signature`, {
    signerName: person.name,
    hasConsented: true,
    strokes: [SIGNATURE_STROKE],
  });
  await createDueMedication(admin, animal.id);
  await openApp(page, admin);
  await getControl(page, 'Hide the checklist').click();
  await getVisibleText(page, 'Set up your shelter').waitFor({ state: 'hidden' });
  await saveScreenshot(page, 'home/rescue');
  await page.goto('/rounds');
  await saveScreenshot(page, 'home/rescue-rounds');
});
