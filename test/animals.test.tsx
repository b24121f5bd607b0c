import { fireEvent, screen } from '@testing-library/react-native';
import { createOrganisation } from '../dev/test-api';
import { expectSharedPdf } from './support/device-files';
import { fillField, interceptRequests, pressControl, renderApp } from './support/render-app';

jest.mock('expo-camera', () => jest.requireActual('./support/mocks/expo-camera'));

async function createShelterWithAnimal() {
  const admin = await createOrganisation();
  const animal = await admin.post('/animals', {
    species: 'dog',
    intakeType: 'surrender',
    name: 'Biscuit',
    microchip: '985112004567893',
  });
  return { admin, animal };
}

async function scanBarcode(data: string) {
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data });
}

it("opens the animal from a kennel card's QR code", async () => {
  const { admin, animal } = await createShelterWithAnimal();
  await renderApp(admin, 'scan');

  await scanBarcode(`https://shelter.example/animals/${animal.id}`);

  expect(await screen.findByRole('heading', { name: 'Biscuit' })).toBeOnTheScreen();
});

it("opens the animal from its microchip's barcode", async () => {
  const { admin, animal } = await createShelterWithAnimal();
  await renderApp(admin, 'scan');

  await scanBarcode(animal.microchip);

  expect(await screen.findByRole('heading', { name: 'Biscuit' })).toBeOnTheScreen();
});

it('starts an intake with a scanned microchip that is unknown', async () => {
  await renderApp(await createOrganisation(), 'scan');
  await scanBarcode('900000000000001');
  await screen.findByText('No animal matches 900000000000001');

  await pressControl('Add intake');

  expect(await screen.findByDisplayValue('900000000000001')).toBeOnTheScreen();
});

it('warns about open tasks and then marks the animal adoptable', async () => {
  const { admin, animal } = await createShelterWithAnimal();
  await renderApp(admin, `animals/${animal.id}`);
  await pressControl('Mark adoptable');
  await screen.findByText(`Biscuit still has ${animal.openTaskTitles.length} open tasks`);

  await pressControl('Mark adoptable anyway');

  expect(await screen.findByText('Start adoption')).toBeOnTheScreen();
});

it('opens the share sheet with the kennel card', async () => {
  const { admin, animal } = await createShelterWithAnimal();
  await renderApp(admin, `animals/${animal.id}`);
  await pressControl('More actions');

  await pressControl('Print kennel card');

  await expectSharedPdf('Kennel card Biscuit.pdf');
});

describe('the edit form', () => {
  it('opens with one request about animals', async () => {
    const { admin, animal } = await createShelterWithAnimal();
    const urls: string[] = [];
    interceptRequests(({ url }) => urls.push(url));

    await renderApp(admin, `animals/${animal.id}/edit`);
    await screen.findByDisplayValue('Biscuit');

    expect(urls.filter((url) => url.includes('/animals'))).toEqual([expect.stringContaining(animal.id)]);
  });

  it('suggests breeds once that field has focus', async () => {
    const { admin, animal } = await createShelterWithAnimal();
    await renderApp(admin, `animals/${animal.id}/edit`);

    fireEvent(await screen.findByLabelText('Breed'), 'focus');
    await fillField('Breed', 'beag');

    expect(await screen.findByLabelText('Beagle')).toBeOnTheScreen();
  });

  it("warns when another animal's microchip is entered", async () => {
    const { admin, animal } = await createShelterWithAnimal();
    const { id } = await admin.post('/animals', { species: 'cat', intakeType: 'stray' });
    await renderApp(admin, `animals/${id}/edit`);

    await fillField('Microchip', animal.microchip);

    expect(await screen.findByText(/Biscuit/)).toBeOnTheScreen();
  });
});
