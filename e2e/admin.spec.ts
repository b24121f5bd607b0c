import { randomUUID } from 'node:crypto';
import { createApiClient, createColleague, createOrganisation, TEST_PASSWORD } from '../dev/test-api';
import {
  expect,
  expectAccessibleScreens,
  fillField,
  getControl,
  getVisibleText,
  openApp,
  signInToDemoShelter,
  test,
} from './support/app';

async function waitForAccountLinkPath(recipient: string): Promise<string> {
  const findPath = async () => {
    const { items } = await createApiClient().get('/dev/messages');
    return items
      .find((message) => message.recipient === recipient)
      ?.body.match(/\/choose-password\/[\w-]+/)[0];
  };
  await expect.poll(findPath).toBeDefined();
  return findPath();
}

async function choosePassword(page, recipient: string) {
  await page.goto(await waitForAccountLinkPath(recipient));
  await fillField(page, 'New password', 'a new password');
  await getControl(page, 'Save and sign in').tap();
}

test('a new organisation opens on Home', async ({ page }) => {
  await page.goto('/');
  await getControl(page, 'Create an organisation').tap();
  await fillField(page, 'Shelter or rescue name', 'Oak Rescue');
  await fillField(page, 'Your name', 'Ada Oak');
  await fillField(page, 'Email', `${randomUUID()}@test.example`);
  await fillField(page, 'Password', TEST_PASSWORD);

  await getControl(page, 'Create organisation').tap();

  await expect(getControl(page, 'Home', 'tab')).toHaveAttribute('aria-selected', 'true');
});

test('a deep link opens after sign-in', async ({ page }) => {
  const admin = await createOrganisation();
  await page.goto('/admin/users');
  await fillField(page, 'Email', admin.session.user.email);
  await fillField(page, 'Password', TEST_PASSWORD);

  await getControl(page, 'Sign in').tap();

  await expect(getControl(page, 'Users and roles', 'heading')).toBeVisible();
});

test('an admin who gives up the role returns to Home', async ({ page }) => {
  const admin = await createOrganisation();
  await createColleague(admin, 'admin');
  await openApp(page, admin, '/admin/users');
  await getControl(page, /^Alex Admin/).tap();
  await getControl(page, /^Bookkeeper/, 'radio').tap();

  await getControl(page, 'Save').tap();

  await expect(getControl(page, 'Home', 'tab')).toHaveAttribute('aria-selected', 'true');
});

test('an invited user joins with the chosen role', async ({ page }) => {
  const email = `${randomUUID()}@test.example`;
  await openApp(page, await createOrganisation(), '/admin/users/new');
  await fillField(page, 'Full name', 'Ivy Lee');
  await fillField(page, 'Email', email);
  await getControl(page, /^Vet staff/, 'radio').tap();
  await getControl(page, 'Send invitation').tap();

  await choosePassword(page, email);

  await getControl(page, 'More', 'tab').tap();
  await expect(getVisibleText(page, 'Test Shelter · Vet staff')).toBeVisible();
});

test('a forgotten password is reset by email', async ({ page }) => {
  const { email } = (await createOrganisation()).session.user;
  await page.goto('/');
  await getControl(page, 'Forgot password?').tap();
  await fillField(page, 'Email', email);
  await getControl(page, 'Send link').tap();

  await choosePassword(page, email);

  await expect(getControl(page, 'Home', 'tab')).toBeVisible();
});

test("signing out removes the shelter's records from the device", async ({ page }) => {
  await openApp(page, await createOrganisation(), '/profile');

  await getControl(page, /^Sign out Removes/).tap();

  await expect(getControl(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a cancelled subscription hides editing under a banner', async ({ page }) => {
  const admin = await createOrganisation();
  const staff = await createColleague(admin, 'staff');
  await admin.put('/dev/billing', { orgId: admin.session.organisation.id, planStatus: 'cancelled' });

  await openApp(page, staff, '/people');

  await expect(getVisibleText(page, 'Read-only: the subscription is cancelled.')).toBeVisible();
  await expect(getControl(page, 'Add person')).toBeHidden();
});

test('the admin and profile screens have no serious accessibility violation', async ({ page }) => {
  await expectAccessibleScreens(page, await signInToDemoShelter(), [
    '/profile',
    '/admin',
    '/admin/organisation',
    '/admin/users/new',
  ]);
});
