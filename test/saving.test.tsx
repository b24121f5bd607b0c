import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createOrganisation, TEST_PASSWORD } from '../dev/test-api';
import {
  dropNextPostResponse,
  fillField,
  pressControl,
  renderApp,
  restartApp,
  setNetworkAvailable,
} from './support/render-app';

async function openEditedPersonForm() {
  const admin = await createOrganisation();
  const person = await admin.post('/people', { name: 'Sam Rivera' });
  await renderApp(admin, `people/${person.id}/edit`);
  await fillField('Full name', 'Samira Rivera');
  return { admin, person };
}

it('refuses an offline save and keeps what was typed', async () => {
  await openEditedPersonForm();
  setNetworkAvailable(false);

  await pressControl('Save');

  expect(await screen.findByText('No connection, not saved')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Samira Rivera')).toBeOnTheScreen();
});

it('shows a cached list after an offline restart', async () => {
  const admin = await createOrganisation();
  await admin.post('/people', { name: 'Sam Rivera' });
  await renderApp(admin, 'people');
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringContaining('listPeople')),
  );
  setNetworkAvailable(false);

  restartApp('people');

  expect(await screen.findByText('Sam Rivera')).toBeOnTheScreen();
  expect(await screen.findByText(/^No connection\. Last updated/)).toBeOnTheScreen();
});

it("merges a colleague's change with the user's edit after a reload", async () => {
  const { admin, person } = await openEditedPersonForm();
  await admin.patch(`/people/${person.id}`, { phone: '555-0100', updatedAt: person.updatedAt });
  await pressControl('Save');
  await pressControl('Reload');
  await screen.findByDisplayValue('555-0100');

  await pressControl('Save');

  await screen.findByText('Saved');
  expect(await admin.get(`/people/${person.id}`)).toMatchObject({ name: 'Samira Rivera', phone: '555-0100' });
});

it('creates one record when a save is retried after a lost response', async () => {
  const admin = await createOrganisation();
  await renderApp(admin, 'people/new');
  await fillField('Full name', 'Sam Rivera');
  dropNextPostResponse();
  await pressControl('Save person');
  await screen.findByText('No connection, not saved');

  await pressControl('Save person');

  await screen.findByText('Sam Rivera added');
  expect((await admin.get('/people')).items).toHaveLength(1);
});

it('keeps a changed form while the user renews an expired session', async () => {
  const { admin } = await openEditedPersonForm();
  await admin.delete('/auth/sessions');
  await pressControl('Save');

  await fillField('Password', TEST_PASSWORD);
  await pressControl('Sign in');
  await pressControl('Save');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

it('asks before leaving a changed form', async () => {
  await openEditedPersonForm();

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
