import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createOrganisation } from '../dev/test-api';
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

test('acceptance 7: a 30-minute reminder arrives by email, by SMS and in the inbox', async ({ page }) => {
  const admin = await createOrganisation({ timezone: 'UTC' });
  const title = `Adoption day ${randomUUID().slice(0, 8)}`;
  const startsAt = new Date(Date.now() + 30 * 60_000).toISOString();
  await openApp(page, admin, '/calendar');

  await getControl(page, 'Add event').click();
  await fillField(page, 'Title', title);
  await fillField(page, 'Date', startsAt.slice(0, 10));
  await fillField(page, 'Starts', startsAt.slice(11, 16));
  await getControl(page, '30 min', 'radio').click();
  await getControl(page, 'SMS', 'checkbox').click();
  await getControl(page, 'Add number').click();
  await fillField(page, 'Mobile number', '(707) 555-0142');
  await getControl(page, 'Save number').click();
  await expect(getControl(page, 'Add number')).toBeHidden();
  await getControl(page, 'Save event').click();

  await expect(async () => {
    const { items } = await admin.get('/dev/messages');
    const body = expect.stringContaining(title);
    expect(items).toContainEqual(
      expect.objectContaining({ channel: 'email', recipient: admin.session.user.email, body }),
    );
    expect(items).toContainEqual(
      expect.objectContaining({ channel: 'sms', recipient: '+17075550142', body }),
    );
  }).toPass();
  await page.goto('/notifications');
  await getControl(page, new RegExp(title)).click();
  await expect(getVisibleText(page, 'Went out')).toBeVisible();
});

async function openEventWithReminder(page: Page) {
  const admin = await createOrganisation({ timezone: 'UTC' });
  const period = { startsAt: '2099-05-04T10:00:00Z', endsAt: '2099-05-04T11:00:00Z' };
  const event = await admin.post('/events', { ...period, title: 'Adoption fair', remindMinutes: 30 });
  await openApp(page, admin, `/events/${event.id}`);
}

test('moving an event moves its reminder', async ({ page }) => {
  await openEventWithReminder(page);

  await getControl(page, 'Edit event').click();
  await fillField(page, 'Starts', '14:00');
  await getControl(page, 'Save').click();

  await expect(getVisibleText(page, /May 4, 2099, 1:30\sPM/)).toBeVisible();
});

test('cancelling an event stops its reminder', async ({ page }) => {
  await openEventWithReminder(page);

  await getControl(page, 'Cancel event').click();

  await expect(getVisibleText(page, 'Will not go out')).toBeVisible();
});

test('the calendar, the event form, the message log and backups have no serious accessibility violations', async ({
  page,
}) => {
  await openApp(page, await signInToDemoShelter(), '/calendar');
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await getControl(page, 'Day', 'tab').click();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await getControl(page, 'Add event').click();
  await getControl(page, '30 min', 'radio').click();
  expect(await findAccessibilityViolations(page)).toEqual([]);

  for (const path of ['/admin/messages', '/admin/backups']) {
    await page.goto(path);
    expect(await findAccessibilityViolations(page)).toEqual([]);
  }
});
