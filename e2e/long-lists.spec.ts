import { createOrganisation } from '../dev/test-api';
import { expect, fillField, getControl, getVisibleText, openApp, test } from './support/app';

test('the kennel board stays virtualised while another screen covers it', async ({ page }) => {
  const admin = await createOrganisation();
  await admin.post('/kennel-batches', { ward: 'Dog ward', codePrefix: 'D', kennelCount: 500 });
  await openApp(page, admin, '/kennels');
  await expect(getVisibleText(page, 'D1')).toBeVisible();

  await getControl(page, 'Home', 'tab').click();
  await getControl(page, 'Add intake').click();

  await expect(getControl(page, 'Save intake')).toBeVisible();
  expect(await page.getByText(/^D\d+$/).count()).toBeLessThan(100);
});

test('a search scrolls a long list back to its first row', async ({ page }) => {
  const admin = await createOrganisation();
  for (let number = 1; number <= 40; number++) await admin.post('/people', { name: `Walker ${number}` });
  await openApp(page, admin, '/people');
  await getVisibleText(page, 'Walker 1').hover();
  await page.mouse.wheel(0, 2000);
  await expect(getVisibleText(page, 'Walker 1')).not.toBeInViewport();

  await page.getByRole('searchbox').fill('walker');

  await expect(getVisibleText(page, 'Walker 1')).toBeInViewport();
});

test('Tab visits the recycled rows of a long list in order', async ({ page }) => {
  const kennelCount = 60;
  const admin = await createOrganisation();
  await admin.post('/kennel-batches', { codePrefix: 'D', kennelCount });
  await openApp(page, admin, '/kennels');
  await getControl(page, /^Kennel D1,/).focus();

  for (let number = 2; number <= kennelCount; number++) {
    const nextKennel = page.getByLabel(`Kennel D${number},`);
    await nextKennel.waitFor();
    await page.keyboard.press('Tab');
    await expect(nextKennel).toBeFocused();
  }
});

test("the snackbar appears above a list's floating button", async ({ page }) => {
  const admin = await createOrganisation();
  await admin.post('/kennel-batches', { ward: 'Dog ward', codePrefix: 'D', kennelCount: 3 });
  await openApp(page, admin, '/kennels/setup');
  const floatingButton = getControl(page, 'Add kennels');
  await floatingButton.click();
  await fillField(page, 'Number of kennels', '2');

  await getControl(page, 'Add').click();

  const messageBottom = await getVisibleText(page, /kennels added/).evaluate(
    (element) => element.getBoundingClientRect().bottom,
  );
  expect((await floatingButton.boundingBox())?.y).toBeGreaterThan(messageBottom);
});
