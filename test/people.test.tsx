import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createOrganisation } from '../dev/test-api';
import { fillField, pressControl, renderApp } from './support/render-app';

const CONTACT = { name: 'Sam Rivera', phone: '(707) 555-0142 ext. 9', email: 'sam@mail.example' };

async function openPerson() {
  const admin = await createOrganisation();
  await renderApp(admin, `people/${(await admin.post('/people', CONTACT)).id}`);
}

it('passes the contact details to the phone, message and mail apps', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await openPerson();

  for (const channel of ['Call', 'Text', 'Email']) await pressControl(`${channel} Sam Rivera`);

  expect(jest.mocked(Linking.openURL).mock.calls.flat()).toEqual([
    'tel:7075550142',
    'sms:7075550142',
    'mailto:sam@mail.example',
  ]);
});

it('explains that a device cannot place a call', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity handles the URL'));
  await openPerson();

  await pressControl('Call Sam Rivera');

  expect(await screen.findByText('This device has no app for that')).toBeOnTheScreen();
});

it('creates a second person with the same email when the offer is declined', async () => {
  const admin = await createOrganisation();
  await admin.post('/people', CONTACT);
  await renderApp(admin, 'people/new');
  await fillField('Full name', 'Alex Rivera');
  await fillField('Email', 'SAM@mail.example');
  await pressControl('Save person');

  await pressControl('Add as a new person');

  await screen.findByText('Alex Rivera added');
  expect((await admin.get('/people')).items).toHaveLength(2);
});

it('restores an archived person with Undo', async () => {
  await openPerson();
  await pressControl('More actions');
  await pressControl(/^Archive/);

  await pressControl('Undo');

  expect(await screen.findByText('Person restored')).toBeOnTheScreen();
});

it('adds a phone number to a person who has no contact details', async () => {
  const admin = await createOrganisation();
  await renderApp(admin, `people/${(await admin.post('/people', { name: 'Sam Rivera' })).id}`);
  await pressControl('Add phone or email');
  await fillField('Phone', '(707) 555-0142');

  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Call Sam Rivera' })).toBeOnTheScreen();
});
