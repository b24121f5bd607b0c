import { screen } from '@testing-library/react-native';
import { createOrganisation } from '../dev/test-api';
import { fillField, pressControl, renderApp } from './support/render-app';

it('refuses fewer kennels than are in use', async () => {
  const admin = await createOrganisation();
  const kennel = await admin.post('/kennels', { code: 'D1', ward: 'Dog ward' });
  await admin.post('/animals', { species: 'dog', intakeType: 'stray', kennelId: kennel.id });
  await renderApp(admin, 'kennels/setup');
  await pressControl('Change the number of kennels in Dog ward');
  await fillField('Number of kennels', '0');

  await pressControl('Save');

  expect(await screen.findByText('1 kennel is in use, so you need at least 1')).toBeOnTheScreen();
});
