import { fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AxiosError } from 'axios';
import { createColleague, createOrganisation, type TestAccount } from '../dev/test-api';
import { Camera } from './support/mocks/expo-camera';
import { decodedImage, manipulatorContext } from './support/mocks/expo-image-manipulator';
import {
  fillField,
  interceptRequests,
  pressControl,
  renderApp,
  setNetworkAvailable,
} from './support/render-app';

jest.mock('expo-camera', () => jest.requireActual('./support/mocks/expo-camera'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./support/mocks/expo-image-manipulator'));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => ({
    assets: [{ uri: 'file:///gallery/1.heic' }, { uri: 'file:///gallery/2.heic' }],
  })),
}));

async function openDogIntake(admin: TestAccount) {
  await renderApp(admin, 'intake');
  await pressControl('Dog', 'radio');
}

async function takePhoto() {
  await pressControl('Camera');
  fireEvent.press(await screen.findByRole('button', { name: 'Take photo', disabled: false }));
  await screen.findByLabelText('Photo 1');
}

async function getSavedAnimal(admin: TestAccount) {
  await screen.findByText('Intake saved');
  const { items } = await admin.get('/animals');
  return admin.get(`/animals/${items[0].id}`);
}

it('records a stray with a photo and a kennel in five taps from Home', async () => {
  const admin = await createOrganisation();
  await admin.post('/kennels', { code: 'D1' });
  await renderApp(await createColleague(admin, 'staff'));

  await pressControl('Add intake');
  await takePhoto();
  await pressControl('Dog', 'radio');
  await screen.findByLabelText('Kennel: D1');
  await pressControl('Save intake');

  expect(await getSavedAnimal(admin)).toMatchObject({
    intakeType: 'stray',
    kennel: { code: 'D1' },
    photoKeys: [expect.any(String)],
  });
});

it('uploads camera and gallery photos as reduced JPEGs', async () => {
  const admin = await createOrganisation();
  await openDogIntake(admin);
  await takePhoto();
  await pressControl('Gallery');
  await screen.findByLabelText('Photo 3');

  await pressControl('Save intake');

  expect((await getSavedAnimal(admin)).photoKeys).toHaveLength(3);
  expect(manipulatorContext.resize).toHaveBeenCalledWith({ height: 1600 });
  expect(decodedImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('saves without a photo when camera and gallery access are denied', async () => {
  const admin = await createOrganisation();
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  jest.mocked(launchImageLibraryAsync).mockRejectedValueOnce(new Error('Missing photo library permission'));
  await openDogIntake(admin);
  await pressControl('Camera');
  await screen.findByText('Camera access is off');
  await pressControl('Gallery');
  await screen.findByText('We could not add that photo');

  await pressControl('Save intake');

  expect(await getSavedAnimal(admin)).toMatchObject({ species: 'dog', photoKeys: [] });
});

it('keeps the photo and the typed name through a failed save', async () => {
  const admin = await createOrganisation();
  await openDogIntake(admin);
  await takePhoto();
  await fillField('Name', 'Biscuit');
  setNetworkAvailable(false);
  await pressControl('Save intake');
  await screen.findByText('No connection, not saved');
  setNetworkAvailable(true);

  await pressControl('Save intake');

  expect(await getSavedAnimal(admin)).toMatchObject({ name: 'Biscuit', photoKeys: [expect.any(String)] });
});

it('resumes an upload at the photo that failed', async () => {
  const admin = await createOrganisation();
  await openDogIntake(admin);
  await pressControl('Gallery');
  await screen.findByLabelText('Photo 2');
  const uploadKeys: string[] = [];
  interceptRequests((config) => {
    if (!config.url.endsWith('/files')) return;
    uploadKeys.push(config.headers['Idempotency-Key']);
    if (uploadKeys.length === 2) throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
  });
  await pressControl('Save intake');
  await screen.findByText(/not saved|not confirm/i);

  await pressControl('Save intake');

  expect((await getSavedAnimal(admin)).photoKeys).toHaveLength(2);
  const [firstKey, secondKey] = uploadKeys;
  expect(uploadKeys).toEqual([firstKey, secondKey, secondKey]);
});

it('offers a free kennel when a colleague fills the proposed one first', async () => {
  const admin = await createOrganisation();
  const { items: kennels } = await admin.post('/kennel-batches', { kennelCount: 2 });
  await openDogIntake(admin);
  await takePhoto();
  await screen.findByLabelText('Kennel: K1');
  await admin.post('/animals', { species: 'dog', intakeType: 'stray', kennelId: kennels[0].id });
  await pressControl('Save intake');

  await pressControl('Save here: K2');

  expect(await getSavedAnimal(admin)).toMatchObject({
    kennel: { code: 'K2' },
    photoKeys: [expect.any(String)],
  });
});

it('says why no kennel is proposed for a litter that fits in none', async () => {
  const admin = await createOrganisation();
  await admin.post('/kennels', { code: 'D1' });
  await openDogIntake(admin);

  await pressControl('Litter', 'tab');

  expect(await screen.findByText(/^No kennel for this species has enough space/)).toBeOnTheScreen();
});

it('opens a new stay on the record of a scanned microchip', async () => {
  const admin = await createOrganisation();
  const { id, microchip } = await admin.post('/animals', {
    species: 'cat',
    intakeType: 'stray',
    microchip: '985112004567893',
  });
  await admin.post('/outcomes', { animalId: id, type: 'return_to_field' });
  await renderApp(admin, 'intake');
  await pressControl('Scan a microchip label');
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data: microchip });
  await pressControl('Use this record');
  await screen.findByText('Not this animal');

  await pressControl('Save intake');

  expect(await getSavedAnimal(admin)).toMatchObject({ id, status: 'in_care' });
});

it("requests a kennel for a re-intake without waiting for the animal's record", async () => {
  const admin = await createOrganisation();
  await admin.post('/kennels', { code: 'C1' });
  const { id } = await admin.post('/animals', { species: 'cat', intakeType: 'stray' });
  await admin.post('/outcomes', { animalId: id, type: 'return_to_field' });
  let resumeAnimalRequest = () => {};
  const proposalRequested = new Promise<void>((resolve) => (resumeAnimalRequest = resolve));
  interceptRequests(async ({ url }) => {
    if (url.includes('/kennels/proposal')) resumeAnimalRequest();
    if (url.endsWith(id)) await proposalRequested;
  });

  await renderApp(admin, `intake?animalId=${id}&species=cat`);

  expect(await screen.findByLabelText('Kennel: C1')).toBeOnTheScreen();
});
