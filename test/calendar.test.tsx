import { act, screen, waitFor } from '@testing-library/react-native';
import { clearSession } from '@/services/session-storage';
import { createColleague, createOrganisation, type TestAccount } from '../dev/test-api';
import {
  getPermissionsAsync,
  listPendingNotifications,
  requestPermissionsAsync,
  tapNotification,
} from './support/mocks/expo-notifications';
import { pressControl, renderApp, restartApp } from './support/render-app';

const HOUR_MS = 3_600_000;

function createEvent(account: TestAccount, hoursFromNow: number) {
  const startsAt = new Date(Date.now() + hoursFromNow * HOUR_MS).toISOString();
  const endsAt = new Date(Date.parse(startsAt) + HOUR_MS).toISOString();
  return account.post('/events', {
    title: 'Adoption day',
    notes: 'Bring crates',
    startsAt,
    endsAt,
    remindMinutes: 30,
  });
}

async function startAppWithScheduledReminder() {
  const admin = await createOrganisation();
  const event = await createEvent(admin, 48);
  await renderApp(admin, 'people');
  const notification = await waitFor(() => {
    const [request] = listPendingNotifications();
    if (!request) throw new Error('No notification is pending');
    return request;
  });
  return { event, notification };
}

describe('local notifications', () => {
  it("are scheduled at the reminder's due time", async () => {
    const { event, notification } = await startAppWithScheduledReminder();

    expect(notification).toMatchObject({
      content: { body: expect.stringContaining('Adoption day') },
      trigger: { type: 'date', date: new Date(event.reminderDueAt) },
    });
  });

  it('open the event when tapped', async () => {
    const { notification } = await startAppWithScheduledReminder();

    await act(async () => tapNotification(notification));

    expect(await screen.findByText('Bring crates')).toBeOnTheScreen();
  });

  it('open the event when the tap launches the app', async () => {
    const { notification } = await startAppWithScheduledReminder();

    restartApp();
    tapNotification(notification);

    expect(await screen.findByText('Bring crates')).toBeOnTheScreen();
  });

  it('are cancelled when the session ends', async () => {
    await startAppWithScheduledReminder();

    await act(clearSession);

    await waitFor(() => expect(listPendingNotifications()).toEqual([]));
  });

  it('are not scheduled when the user denies the permission', async () => {
    const admin = await createOrganisation();
    const event = await createEvent(admin, 48);
    getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
    requestPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });

    await renderApp(admin, `events/${event.id}`);

    await waitFor(() => expect(requestPermissionsAsync).toHaveBeenCalledTimes(1));
    expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
    expect(listPendingNotifications()).toEqual([]);
  });
});

it("shows a volunteer the day's events without edit controls", async () => {
  const admin = await createOrganisation();
  await createEvent(admin, 0);
  await renderApp(await createColleague(admin, 'volunteer'), 'calendar');

  await pressControl('Day', 'tab');
  expect(screen.queryByRole('button', { name: 'Add event' })).toBeNull();
  await pressControl(/Adoption day/);

  expect(await screen.findByText('Bring crates')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit event' })).toBeNull();
});

it('adds a reminder to a vet visit', async () => {
  const admin = await createOrganisation();
  const animal = await admin.post('/animals', { species: 'dog', intakeType: 'surrender' });
  const startsAt = new Date(Date.now() + 48 * HOUR_MS).toISOString();
  const visit = await admin.post('/vet-visits', { animalId: animal.id, startsAt, reason: 'Dental' });
  await renderApp(admin, `vet-visits/${visit.id}`);

  await pressControl('Add reminder');
  await pressControl('1 hour', 'radio');
  await pressControl('Save');

  expect(await screen.findByText('1 hour before')).toBeOnTheScreen();
});
