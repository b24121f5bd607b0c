import { createOrganisation } from '../dev/test-api';
import { navigation } from '../src/i18n/en/navigation';
import {
  expect,
  fillField,
  findAccessibilityViolations,
  getControl,
  getVisibleText,
  openApp,
  signInToDemoShelter,
  test,
} from './support/app';

test.use({ viewport: { width: 1440, height: 900 } });

test('the sidebar shows every destination and marks the area of a sub-screen', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/vet-visits/new');

  await expect(getControl(page, 'Medical', 'link')).toHaveAttribute('aria-current', 'page');
  await expect(getControl(page, 'End of life', 'link')).toBeInViewport({ ratio: 1 });
  await expect(getControl(page, 'Admin', 'link')).toBeInViewport({ ratio: 1 });
});

test('a dialog confines Tab, and Escape closes only the topmost dialog', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/kennels');
  await getControl(page, 'Add kennels').click();
  await getControl(page, 'Add').press('Tab');
  await expect(getControl(page, 'Close')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getControl(page, 'Add kennels')).toBeFocused();

  await getControl(page, 'Add kennels').click();
  await fillField(page, 'Number of kennels', '3');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('alertdialog')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('alertdialog')).toBeHidden();
  await expect(page.getByLabel('Number of kennels')).toHaveValue('3');
});

test('an Undo message does not follow the user to the next screen', async ({ page }) => {
  await openApp(page, await createOrganisation());
  await getControl(page, 'Hide the checklist').click();
  await expect(getControl(page, 'Undo')).toBeVisible();

  await getControl(page, 'Add intake').click();

  await expect(getControl(page, 'Save intake')).toBeVisible();
  expect(await getControl(page, 'Undo').count()).toBe(0);
});

test('every sidebar destination opens by keyboard without an error or an accessibility violation', async ({
  page,
}) => {
  test.slow();
  const failedUrls: string[] = [];
  page.on('response', (response) => {
    if (response.status() >= 400) failedUrls.push(response.url());
  });
  await openApp(page, await signInToDemoShelter(), '/profile');
  const sidebar = getControl(page, navigation.mainMenu, 'navigation');
  const labels = Object.values(navigation.destinations).filter(
    (label) => label !== navigation.destinations.More,
  );

  for (const label of labels) {
    await test.step(label, async () => {
      await sidebar.getByRole('link', { name: label, exact: true }).press('Enter');

      await expect(page).toHaveTitle(`${label} · Tailstead`);
      expect(await findAccessibilityViolations(page)).toEqual([]);
      await expect(getVisibleText(page, /^(Try again|Not allowed)$/)).toHaveCount(0);
      expect(failedUrls).toEqual([]);
    });
  }
});

test('top bar search finds and opens an animal', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/profile');

  await page.getByRole('banner').getByRole('searchbox').fill('985112004567893');
  await getControl(page, /^Juno/).click();

  await expect(getControl(page, 'Juno', 'heading')).toBeVisible();
});

test('a narrow list scrolls while the pointer is beside its column', async ({ page }) => {
  const admin = await createOrganisation();
  for (let number = 1; number <= 30; number++) await admin.post('/people', { name: `Walker ${number}` });
  await openApp(page, admin, '/admin/activity');
  const newestEntry = getVisibleText(page, /Walker 30/);
  await expect(newestEntry).toBeInViewport();

  await page.mouse.move(1400, 500);
  await page.mouse.wheel(0, 800);

  await expect(newestEntry).not.toBeInViewport();
});
