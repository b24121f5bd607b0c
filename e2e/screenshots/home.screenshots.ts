import { createOrganisation } from '../../dev/test-api';
import { getControl, getVisibleText, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

for (const role of ['admin', 'staff', 'vet', 'bookkeeper', 'volunteer'] as const) {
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
});

test('new organisation', async ({ page }) => {
  await openApp(page, await createOrganisation());
  await saveScreenshot(page, 'home/setup-checklist');
  await getControl(page, 'Notifications').click();
  await saveScreenshot(page, 'home/inbox-empty');
});
