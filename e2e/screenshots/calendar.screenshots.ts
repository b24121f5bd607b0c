import { createOrganisation } from '../../dev/test-api';
import { fillField, getControl, getVisibleText, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('calendar', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/calendar');
  await saveScreenshot(page, 'calendar/month');
  await getControl(page, 'Day', 'tab').click();
  await saveScreenshot(page, 'calendar/day');
  await getControl(page, /Volunteer orientation/).click();
  await getControl(page, 'Edit event').waitFor();
  await saveScreenshot(page, 'calendar/event');
});

test('new event', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/calendar');
  await saveScreenshot(page, 'calendar/empty');
  await getControl(page, 'Add event').click();
  await fillField(page, 'Title', 'Adoption day');
  await getControl(page, '30 min', 'radio').click();
  await saveScreenshot(page, 'calendar/new-event');
  await getControl(page, 'SMS', 'checkbox').click();
  await getVisibleText(page, 'Last day').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'calendar/new-event-reminder');
  await getControl(page, 'Add number').click();
  await saveScreenshot(page, 'calendar/add-number');
  await getControl(page, 'Close').click();
  await getControl(page, 'Save event').click();
  await getControl(page, 'Cancel event').click();
  await getControl(page, 'Restore event').waitFor();
  await saveScreenshot(page, 'calendar/cancelled');
});

test('vet visit reminder', async ({ page }) => {
  const vet = await signInToDemoShelter('vet');
  const { items } = await vet.get('/vet-visits', { status: 'planned' });
  await openApp(page, vet, `/vet-visits/${items.at(-1).id}`);
  await getControl(page, 'Edit reminder').click();
  await getControl(page, 'Everyone', 'checkbox').waitFor();
  await saveScreenshot(page, 'calendar/vet-visit-reminder');
  await getControl(page, 'Other').click();
  await saveScreenshot(page, 'calendar/other-lead-time');
});
