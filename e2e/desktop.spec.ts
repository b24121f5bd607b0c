import { createOrganisation } from '../dev/test-api';
import { expect, fillField, getControl, openApp, test } from './support/app';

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
