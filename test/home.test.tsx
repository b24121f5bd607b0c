import { screen, waitFor } from '@testing-library/react-native';
import { createAccount, createColleague, createOrganisation } from '../dev/test-api';
import { fillField, pressControl, renderApp } from './support/render-app';

it('hides the set-up checklist when it is dismissed', async () => {
  await renderApp(await createOrganisation());

  await pressControl('Hide the checklist');

  await screen.findByText('Checklist hidden');
  await waitFor(() => expect(screen.queryByText('Set up your shelter')).not.toBeOnTheScreen());
});

it("shows a volunteer's Home without intake, set-up or other roles' modules", async () => {
  await renderApp(await createAccount('volunteer'));

  expect(await screen.findByText('Nothing due today')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Training' })).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Add intake|Hide the checklist|People/ }),
  ).not.toBeOnTheScreen();
});

it('clears the unread badge when all notifications are marked as read', async () => {
  const admin = await createOrganisation();
  const staff = await createColleague(admin, 'staff');
  await admin.post('/tasks', { title: 'Wash bowls', dueAt: '2099-01-05T14:00:00Z', role: 'staff' });
  await renderApp(staff);
  await pressControl('Notifications, 1 unread');

  await pressControl('Mark all as read');
  await screen.findByText('All marked as read');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

it('finds animals and people from Home', async () => {
  const admin = await createOrganisation();
  await admin.post('/animals', { name: 'Marble', species: 'cat', intakeType: 'surrender' });
  await admin.post('/people', { name: 'Marta Marsh' });
  await renderApp(await createColleague(admin, 'bookkeeper'));
  await pressControl('Search');

  await fillField('Search animals and people', 'mar');

  expect(await screen.findByText('Marble')).toBeOnTheScreen();
  expect(screen.getByText('Marta Marsh')).toBeOnTheScreen();
});

it('shows a live figure under a tile in More', async () => {
  const admin = await createOrganisation();
  await admin.post('/people', { name: 'Marta Marsh' });

  await renderApp(admin, 'more');

  expect(await screen.findByText('1 contact')).toBeOnTheScreen();
});

it("requires a hold period in the checklist's stray hold step", async () => {
  await renderApp(await createOrganisation());
  await pressControl(/Choose your stray hold/);

  await pressControl('Save');

  expect(await screen.findByText('Required')).toBeOnTheScreen();
});
