import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { signInAccount, type TestAccount } from '../../dev/test-api';
import demoLogins from '../../server/dev/demo/demo-logins.json';

export { expect };

/** Playwright's `test`, with an uncaught error in the page failing the test. */
export const test = base.extend({
  async page({ page }, provide) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});

/** The demo shelter is shared by all tests, so a test that changes data creates its own organisation. */
export function signInToDemoShelter(role: keyof typeof demoLogins.accounts = 'admin') {
  return signInAccount(demoLogins.accounts[role].email, demoLogins.password);
}

/** Opens `path` in the app, signed in as `account`. */
export async function openApp(page: Page, { token, session }: TestAccount, path = '/') {
  await page.goto('/api/health');
  await page.evaluate((entries) => Object.assign(localStorage, entries), {
    'session-token': token,
    session: JSON.stringify(session),
  });
  await page.evaluate(() => localStorage.removeItem('device-handover'));
  await page.goto(path);
}

export function getControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  return page.getByRole(role, { name, exact: true });
}

/** Covered screens stay in the document, so text is matched only where it is visible. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function fillField(page: Page, label: string, text: string) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator('input:visible, textarea:visible'))
    .fill(text);
}

export async function waitUntilLoaded(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/** Returns axe's serious and critical violations on the current page. */
export async function findAccessibilityViolations(page: Page) {
  await waitUntilLoaded(page);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html.slice(0, 200)) }));
}

export async function expectAccessibleScreens(page: Page, account: TestAccount, paths: string[]) {
  for (const path of paths) {
    await openApp(page, account, path);
    expect(await findAccessibilityViolations(page), path).toEqual([]);
  }
}
