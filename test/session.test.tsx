import { screen } from '@testing-library/react-native';
import { createColleague, createOrganisation, TEST_PASSWORD } from '../dev/test-api';
import { fillField, pressControl, renderApp, restartApp } from './support/render-app';

async function submitCredentials(email, password) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

it('stays signed in after a restart', async () => {
  const admin = await createOrganisation();
  await renderApp();
  await submitCredentials(admin.session.user.email, TEST_PASSWORD);
  await screen.findByRole('tab', { name: 'Animals' });

  restartApp();

  expect(await screen.findByRole('tab', { name: 'Animals' })).toBeOnTheScreen();
});

it('shows a wrong password as a field error', async () => {
  const admin = await createOrganisation();
  await renderApp();

  await submitCredentials(admin.session.user.email, 'incorrect password');

  expect(await screen.findByText('That email and password do not match.')).toBeOnTheScreen();
});

it('returns to sign-in when the session has been revoked', async () => {
  const admin = await createOrganisation();
  await admin.delete('/auth/sessions');

  await renderApp(admin);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('shows "Not allowed" for a deep link that the role cannot open', async () => {
  const volunteer = await createColleague(await createOrganisation(), 'volunteer');

  await renderApp(volunteer, 'people');

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});
