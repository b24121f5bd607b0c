import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { createOrganisation } from '../dev/test-api';
import { importFile, INTAKES_CSV, OUTCOMES_CSV, SAMPLE_IMPORT_CSV, uploadImport } from '../dev/test-imports';
import { mockPickedDocument, readSharedFile } from './support/device-files';
import { pressControl, renderApp } from './support/render-app';

async function chooseFile(text: string, size?: number) {
  mockPickedDocument('picked.csv', 'text/csv', text, size);
  await pressControl('Choose a file');
}

it('imports people from a file on the device', async () => {
  await renderApp(await createOrganisation(), 'imports');
  await chooseFile('Name,Email\nAda Okafor,ada@mail.example');

  for (const label of ['Continue', 'Import 1 row', 'Import', 'See people']) await pressControl(label);

  expect(await screen.findByText('Ada Okafor')).toBeOnTheScreen();
});

it('leads from a file of intakes to the import of their outcomes', async () => {
  const admin = await createOrganisation();
  await renderApp(admin, `imports/${await importFile(admin, INTAKES_CSV)}`);

  await pressControl('Import it');
  await chooseFile(OUTCOMES_CSV);
  for (const label of ['Continue', 'Continue', 'Import 1 row', 'Import']) await pressControl(label);

  await screen.findByText('Import finished');
  expect((await admin.get('/animals')).items).toMatchObject([{ status: 'adopted' }]);
});

it('refuses a file over 20 MB before uploading it', async () => {
  await renderApp(await createOrganisation(), 'imports');

  await chooseFile('Name\nAda Okafor', 21 * 1024 * 1024);

  expect(await screen.findByText('The file is larger than the 20 MB limit.')).toBeOnTheScreen();
});

it('shows why the server cannot read a file', async () => {
  await renderApp(await createOrganisation(), 'imports');

  await chooseFile('Name,Email');

  expect(await screen.findByText('The file has column names but no rows below them.')).toBeOnTheScreen();
});

it('does not continue until the order of day and month is chosen', async () => {
  const admin = await createOrganisation();
  await renderApp(admin, `imports/${(await uploadImport(admin, SAMPLE_IMPORT_CSV)).id}`);
  await pressControl('Continue');
  await screen.findByText('Which date is 03/04/2025?');

  await pressControl('Continue');

  expect(await screen.findByText('Choose how to read the dates first.')).toBeOnTheScreen();
});

it('downloads the export to disk and opens the share sheet', async () => {
  await renderApp(await createOrganisation(), 'export');

  await pressControl('Download everything');

  const { uri, text } = await readSharedFile();
  expect(uri).toMatch(/tailstead-export-.+\.zip$/);
  expect(text).toContain('records/animals.csv');
});

it('reports an export download that failed', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('ENOSPC'));
  await renderApp(await createOrganisation(), 'export');

  await pressControl('Download everything');

  expect(await screen.findByText(/^The download did not finish/)).toBeOnTheScreen();
});
