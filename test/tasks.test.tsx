import { screen, waitFor } from '@testing-library/react-native';
import { createColleague, createOrganisation, type TestAccount } from '../dev/test-api';
import { fillField, pressControl, renderApp, setNetworkAvailable } from './support/render-app';

function createOverdueTask(account: TestAccount, fields: object = {}) {
  return account.post('/tasks', { title: 'Wash bowls', dueAt: '2024-01-05T14:00:00Z', ...fields });
}

it('completes a task in one tap and reopens it with Undo', async () => {
  const admin = await createOrganisation();
  await createOverdueTask(admin, { role: 'admin' });
  await renderApp(admin, 'tasks');

  await pressControl('Complete Wash bowls', 'checkbox');
  await screen.findByText('Nothing on your list');
  await pressControl('Undo');

  expect(await screen.findByText('Overdue · 1')).toBeOnTheScreen();
});

it('leaves a task open when it is completed offline', async () => {
  const admin = await createOrganisation();
  await createOverdueTask(admin, { role: 'admin' });
  await renderApp(admin, 'tasks');
  await screen.findByText('Wash bowls');
  setNetworkAvailable(false);

  await pressControl('Complete Wash bowls', 'checkbox');

  expect(await screen.findByText('No connection, not saved')).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByRole('checkbox', { name: 'Complete Wash bowls' })).not.toBeChecked(),
  );
});

it('lets a volunteer claim a task and add notes, without edit controls', async () => {
  const admin = await createOrganisation();
  const task = await createOverdueTask(admin, { role: 'volunteer' });
  await renderApp(await createColleague(admin, 'volunteer'), `tasks/${task.id}`);

  await pressControl('Claim');
  await pressControl('Add notes');
  await fillField('Notes', 'Two were cracked');
  await pressControl('Save');

  expect(await screen.findByText('Two were cracked')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit task|Remove task/ })).not.toBeOnTheScreen();
});

it('keeps the due time and role when only the title is edited', async () => {
  const admin = await createOrganisation();
  const { id, dueAt } = await createOverdueTask(admin, { role: 'vet' });
  await renderApp(admin, `tasks/${id}/edit`);

  await fillField('What needs doing?', 'Dry bowls');
  await pressControl('Save');

  await screen.findByText('Saved');
  expect(await admin.get(`/tasks/${id}`)).toMatchObject({ title: 'Dry bowls', dueAt, role: 'vet' });
});

it('shows what an animal is waiting for in the Workflow view', async () => {
  const admin = await createOrganisation();
  await admin.post('/animals', { name: 'Kiwi', species: 'bird', intakeType: 'stray' });
  await renderApp(admin, 'tasks');

  await pressControl('Workflow', 'tab');

  expect(await screen.findByText('Next: Intake check and weight')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Intake: 1' })).toBeSelected();
});
