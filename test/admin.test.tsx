import { screen, waitFor } from '@testing-library/react-native';
import { createOrganisation } from '../dev/test-api';
import { fillField, pressControl, renderApp } from './support/render-app';

it.each([
  { link: /^Organisation details/, expectedText: '(707) 555-0100' },
  { link: /^Tax/, expectedText: '7.125%' },
])(
  'shows $expectedText without a form while the subscription is read-only',
  async ({ link, expectedText }) => {
    const admin = await createOrganisation();
    const { id: orgId, updatedAt } = admin.session.organisation;
    await admin.patch('/orgs/current', { updatedAt, phone: '(707) 555-0100', taxRatePercent: 7.125 });
    await admin.put('/dev/billing', { orgId, planStatus: 'cancelled' });
    await renderApp(admin, 'admin');

    await pressControl(link);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  },
);

it('narrows the team to the users who match a search', async () => {
  const admin = await createOrganisation();
  await admin.post('/users', { name: 'José Núñez', email: `jn.${admin.session.user.email}`, role: 'staff' });
  await renderApp(admin, 'admin/users');
  await screen.findByText('You');

  await fillField('Name or email', 'nunez');

  await waitFor(() => expect(screen.queryByText('You')).toBeNull());
  expect(await screen.findByText('José Núñez')).toBeOnTheScreen();
});

it('shows the mobile number in the profile as people write it', async () => {
  const admin = await createOrganisation();
  await admin.patch('/profile', { updatedAt: admin.session.user.updatedAt, phone: '+17075550142' });

  await renderApp(admin, 'profile');

  expect(await screen.findByText('(707) 555-0142')).toBeOnTheScreen();
});

it("opens the event from its reminder's entry in the activity log", async () => {
  const admin = await createOrganisation();
  const period = { startsAt: '2099-05-04T10:00:00Z', endsAt: '2099-05-04T11:00:00Z' };
  await admin.post('/events', { ...period, title: 'Open day', notes: 'Bring crates', remindMinutes: 30 });
  await renderApp(admin, 'admin/activity');

  await pressControl(/^Added reminder “Open day”/);

  expect(await screen.findByText('Bring crates')).toBeOnTheScreen();
});
