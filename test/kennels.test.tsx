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

it('takes a new animal into the free kennel that was tapped', async () => {
  const admin = await createOrganisation();
  await admin.post('/kennel-batches', { kennelCount: 2 });
  await renderApp(admin, 'kennels');
  await pressControl(/K2/);
  await pressControl('Add intake');
  await pressControl('Dog', 'radio');
  await screen.findByLabelText('Kennel: K2');

  await pressControl('Save intake');

  await screen.findByText('Intake saved');
  expect((await admin.get('/animals')).items).toMatchObject([{ kennel: { code: 'K2' } }]);
});
