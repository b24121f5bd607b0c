import { screen } from '@testing-library/react-native';
import { createColleague, createOrganisation } from '../dev/test-api';
import { readSharedFile } from './support/device-files';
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

it('lists the stays that a count includes, filtered by species', async () => {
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

  expect((await readSharedFile()).text).toContain('Intakes,2,0');
  expect(screen.queryByText('Donations')).toBeNull();
});
