import { screen } from '@testing-library/react-native';
import { createAccount, createOrganisation } from '../dev/test-api';
import { renderApp, restartApp, submitCredentials } from './support/render-app';

it('stays signed in after a restart', async () => {
  const admin = await createOrganisation();
  await renderApp();
  await submitCredentials(admin);
  await screen.findByRole('tab', { name: 'Animals' });

  restartApp();

  expect(await screen.findByRole('tab', { name: 'Animals' })).toBeOnTheScreen();
});

it('shows a wrong password as a field error', async () => {
  const admin = await createOrganisation();
  await renderApp();

  await submitCredentials(admin, 'incorrect password');

  expect(await screen.findByText('That email and password do not match.')).toBeOnTheScreen();
});

it('returns to sign-in when the session has been revoked', async () => {
  const admin = await createOrganisation();
  await admin.delete('/auth/sessions');

  await renderApp(admin);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('shows "Not allowed" for a deep link that the role cannot open', async () => {
  const volunteer = await createAccount('volunteer');

  await renderApp(volunteer, 'people');

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});
