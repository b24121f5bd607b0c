import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { AppState } from 'react-native';
import { createOrganisation, TEST_PASSWORD } from '../dev/test-api';
import { emitNativeEvent, fillField, openLink, pressControl, renderApp } from './support/render-app';

it('opens a link received on the sign-in screen above the tabs', async () => {
  const admin = await createOrganisation();
  const person = await admin.post('/people', { name: 'Sam Rivera' });
  await renderApp();
  await fillField('Email', admin.session.user.email);
  await fillField('Password', TEST_PASSWORD);
  // React Navigation logs the deferred action as unhandled.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();

  await openLink(`people/${person.id}`);
  consoleSpy.mockRestore();
  await pressControl('Sign in');

  await screen.findAllByText('Sam Rivera');
  await pressControl('Back');
  expect(await screen.findByRole('tab', { name: 'Animals' })).toBeOnTheScreen();
});

it('does not carry edits over to another record that a link opens', async () => {
  const admin = await createOrganisation();
  const firstPerson = await admin.post('/people', { name: 'Sam Rivera' });
  const secondPerson = await admin.post('/people', { name: 'Dana Lee' });
  await renderApp(admin, `people/${firstPerson.id}/edit`);
  await fillField('Full name', 'Samira Rivera');

  await openLink(`people/${secondPerson.id}/edit`);

  expect(await screen.findByDisplayValue('Dana Lee')).toBeOnTheScreen();
});

it('shows the new date when the app returns from the background a day later', async () => {
  const admin = await createOrganisation();
  const dateFormat = new Intl.DateTimeFormat('en-US', {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    timeZone: admin.session.organisation.timezone,
  });
  await renderApp(admin);
  await screen.findByRole('tab', { name: 'Animals' });
  const resumeTime = Date.now() + millisecondsInDay;
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(resumeTime);

  await emitNativeEvent(AppState, 'background');
  await emitNativeEvent(AppState, 'active');
  nowSpy.mockRestore();

  expect(screen.getByText(dateFormat.format(resumeTime))).toBeOnTheScreen();
});
