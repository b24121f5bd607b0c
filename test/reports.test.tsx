import { screen, waitFor } from '@testing-library/react-native';
import * as Sharing from 'expo-sharing';
import { createColleague, createOrganisation } from '../dev/test-api';
import { deviceFiles } from './support/mocks/expo-file-system';
import { pressControl, renderApp } from './support/render-app';

async function createShelterWithIntakes() {
  const admin = await createOrganisation();
  await admin.post('/animals', { name: 'Biscuit', species: 'dog', intakeType: 'stray' });
  await admin.post('/animals', { name: 'Marble', species: 'cat', intakeType: 'surrender' });
  return admin;
}

it('offers the import when there is nothing to report', async () => {
  await renderApp(await createOrganisation(), 'reports');

  await pressControl('Import from a spreadsheet');

  expect(await screen.findByText('Bring your records with you')).toBeOnTheScreen();
});

it('opens the stays behind a count, for the chosen species', async () => {
  await renderApp(await createShelterWithIntakes(), 'reports');
  await pressControl('All species');
  await pressControl('Cat', 'radio');

  await pressControl('At end, 1');

  expect(await screen.findByText('Marble')).toBeOnTheScreen();
  expect(screen.queryByText('Biscuit')).toBeNull();
});

it("shares a coordinator's report as a CSV file, and shows no donations", async () => {
  await renderApp(await createColleague(await createShelterWithIntakes(), 'coordinator'), 'reports');
  await screen.findByText('Live-release rate');

  await pressControl('Export as CSV');

  await waitFor(() => expect(Sharing.shareAsync).toHaveBeenCalled());
  const [uri = ''] = jest.mocked(Sharing.shareAsync).mock.lastCall ?? [];
  expect(new TextDecoder().decode(deviceFiles.get(uri))).toContain('Intakes,2,0');
  expect(screen.queryByText('Donations')).toBeNull();
});
