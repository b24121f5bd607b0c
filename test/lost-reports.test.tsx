import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createOrganisation } from '../dev/test-api';
import { fillField, pressControl, renderApp } from './support/render-app';

it('does not truncate a likely match at 200% text', async () => {
  const admin = await createOrganisation();
  const traits = { species: 'dog', microchip: '985112004567893' };
  await admin.post('/animals', { ...traits, name: 'Juno', breed: 'Siberian Husky', intakeType: 'stray' });
  const { id } = await admin.post('/lost-reports', { ...traits, kind: 'lost' });
  await renderApp(admin, `lost-and-found/${id}`);
  await screen.findByText('Juno');

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));

  for (const text of ['Juno', 'Siberian Husky'])
    expect(screen.getByText(text).props.numberOfLines).toBeUndefined();
});

it('finds a closed report from the list of open ones', async () => {
  const admin = await createOrganisation();
  const { id } = await admin.post('/lost-reports', { species: 'dog', kind: 'lost', name: 'Captain' });
  await admin.post(`/lost-reports/${id}/close`, { resolution: 'reunited' });
  await renderApp(admin, 'lost-and-found');

  await fillField('Name, breed, area or microchip', 'captain');

  expect(await screen.findByRole('button', { name: /Captain/ })).toHaveTextContent(/Closed/);
});

it('opens the editor to add the missing owner of a lost pet', async () => {
  const admin = await createOrganisation();
  const { id } = await admin.post('/lost-reports', { species: 'dog', kind: 'lost' });
  await renderApp(admin, `lost-and-found/${id}`);

  await pressControl('Add owner');

  expect(await screen.findByRole('heading', { name: 'Edit report' })).toBeOnTheScreen();
});
