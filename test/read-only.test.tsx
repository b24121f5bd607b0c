import { screen } from '@testing-library/react-native';
import { createOrganisation, type TestAccount } from '../dev/test-api';
import { INTAKES_CSV, uploadImport } from '../dev/test-imports';
import { pressControl, renderApp } from './support/render-app';

async function renderReadOnlyApp(admin: TestAccount, path: string) {
  await admin.put('/dev/billing', { orgId: admin.session.organisation.id, planStatus: 'cancelled' });
  await renderApp(admin, path);
  await screen.findByText('Read-only: the subscription is cancelled.');
}

it('shows the kennel set-up without its controls', async () => {
  const admin = await createOrganisation();
  await admin.post('/kennels', { code: 'D1', ward: 'Dog ward', capacity: 3 });
  await renderReadOnlyApp(admin, 'kennels');

  await pressControl('Set up kennels');

  expect(await screen.findByText('Holds 3')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /kennel/i })).toBeNull();
});

it('lists earlier imports without offering another', async () => {
  const admin = await createOrganisation();
  await uploadImport(admin, INTAKES_CSV);
  await renderReadOnlyApp(admin, 'admin');

  await pressControl(/^Import/);

  expect(await screen.findByText('animals.csv')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Choose a file' })).toBeNull();
});

it('shows the preview of an import that cannot be started or discarded', async () => {
  const admin = await createOrganisation();

  await renderReadOnlyApp(admin, `imports/${(await uploadImport(admin, INTAKES_CSV)).id}`);

  expect(await screen.findByText('New animals')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /continue|import/i })).toBeNull();
});

it('shows the breed mapping without its controls', async () => {
  const admin = await createOrganisation();
  const { id } = await admin.post('/animals', { species: 'dog', intakeType: 'surrender', breed: 'Beagle' });
  await admin.put(`/animals/${id}/adoptability`, { isAdoptable: true });
  await renderReadOnlyApp(admin, 'listing-sites');

  await pressControl(/^Breed.*Petfinder/);

  expect(await screen.findByText(/^Sent as .?Beagle/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Beagle/ })).toBeNull();
});
