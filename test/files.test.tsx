import { screen } from '@testing-library/react-native';
import { createColleague, createOrganisation } from '../dev/test-api';
import { expectSharedPdf, mockPickedDocument } from './support/device-files';
import { Camera } from './support/mocks/expo-camera';
import { pressControl, renderApp, setNetworkAvailable } from './support/render-app';

jest.mock('expo-camera', () => jest.requireActual('./support/mocks/expo-camera'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./support/mocks/expo-image-manipulator'));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///gallery/1.heic' }] }),
}));

async function openFolder(role = 'admin') {
  const admin = await createOrganisation();
  const folder = await admin.post('/folders', { name: 'Forms', audience: 'everyone' });
  await renderApp(role === 'admin' ? admin : await createColleague(admin, role), `files/${folder.id}`);
  await screen.findByText('This folder is empty');
  return admin;
}

async function pickDocument(size?: number) {
  mockPickedDocument('Intake form.pdf', 'application/pdf', '%PDF-1.7\n', size);
  await pressControl('Add file');
  await pressControl('Choose documents');
}

it('opens an uploaded document in the share sheet', async () => {
  await openFolder();
  await pickDocument();

  await pressControl('Actions for Intake form.pdf');
  await pressControl('Share or save');

  await expectSharedPdf('Intake form.pdf');
});

it('deletes a document after a confirmation', async () => {
  await openFolder();
  await pickDocument();
  await pressControl('Actions for Intake form.pdf');
  await pressControl('Delete');
  await screen.findByText('Delete Intake form.pdf?');

  await pressControl('Delete');

  expect(await screen.findByText('This folder is empty')).toBeOnTheScreen();
});

it('keeps an offline upload for a retry', async () => {
  const admin = await openFolder();
  setNetworkAvailable(false);
  await pickDocument();
  await screen.findByText('No connection, not saved');
  setNetworkAvailable(true);

  await pressControl('Try Intake form.pdf again');

  await screen.findByText('Intake form.pdf added');
  expect((await admin.get('/files')).items).toHaveLength(1);
});

it('refuses a document over 20 MB without sending it', async () => {
  const admin = await openFolder();

  await pickDocument(20 * 1024 * 1024 + 1);

  expect(await screen.findByText('This file is larger than the 20 MB limit.')).toBeOnTheScreen();
  expect((await admin.get('/files')).items).toEqual([]);
});

it('adds a photo from the camera', async () => {
  const admin = await openFolder();
  await pressControl('Add file');
  await pressControl('Take a photo');

  await pressControl('Take photo');

  await screen.findByText(/^Photo .* added$/);
  expect((await admin.get('/files')).items).toMatchObject([{ isImage: true, ownerName: 'Forms' }]);
});

it('explains a denied camera permission', async () => {
  await openFolder();
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await pressControl('Add file');

  await pressControl('Take a photo');

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
});

it("attaches a gallery photo without making it the animal's photo", async () => {
  const admin = await createOrganisation();
  const { id: animalId } = await admin.post('/animals', { species: 'dog', intakeType: 'stray' });
  await renderApp(admin, `animals/${animalId}?tab=files`);
  await pressControl('Add file');

  await pressControl('Choose from gallery');

  await screen.findByText(/^Photo .* added$/);
  expect((await admin.get('/files', { animalId })).items).toHaveLength(1);
  expect(await admin.get(`/animals/${animalId}`)).toMatchObject({ photoKeys: [] });
});

it('hides the write controls from a volunteer', async () => {
  await openFolder('volunteer');

  expect(screen.queryByRole('button', { name: /Add file|Edit folder/ })).toBeNull();
});
