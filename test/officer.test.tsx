import { screen } from '@testing-library/react-native';
import { format, subDays } from 'date-fns';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { createAccount } from '../dev/test-api';
import { expectSharedPdf, mockPickedDocument, readSharedFile } from './support/device-files';
import { fillField, pressControl, renderApp, setNetworkAvailable } from './support/render-app';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 40.94, longitude: -123.63, altitude: 180 },
  })),
}));

const POSITION = { latitude: 40.94, longitude: -123.63 };
const TRIP = { date: '2026-01-05', startOdometer: 1000, purpose: 'Patrol' };

async function openMileageTabWithTrip() {
  const officer = await createAccount('officer');
  const date = format(subDays(new Date(), 7), 'yyyy-MM-dd');
  await officer.post('/mileage-entries', { ...TRIP, date, endOdometer: 1025 });
  await renderApp(officer, 'officer?tab=mileage');
}

it("logs a call with the device's position and no typing", async () => {
  const officer = await createAccount('officer');
  await renderApp(officer, 'officer/calls/new');
  await pressControl('Stray', 'radio');
  await pressControl('Use my location');
  await screen.findByText('Position added');

  await pressControl('Save call');

  await screen.findByText('Pinned location');
  expect((await officer.get('/calls')).items).toMatchObject([{ position: POSITION }]);
});

it.each([
  [
    'Location access is off',
    () => (Location.requestForegroundPermissionsAsync as jest.Mock).mockResolvedValueOnce({ granted: false }),
  ],
  [
    'We could not find your position',
    () =>
      jest
        .mocked(Location.getCurrentPositionAsync)
        .mockRejectedValueOnce(new Error('Location services are disabled')),
  ],
])('saves a typed location after "%s"', async (expectedMessage, mockFailure) => {
  mockFailure();
  await renderApp(await createAccount('officer'), 'officer/calls/new');
  await pressControl('Stray', 'radio');
  await pressControl('Use my location');
  await screen.findByText(expectedMessage);
  await fillField('Location', 'Mill & Main');
  await pressControl('Save call');

  await pressControl('Open in Maps');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.OS === 'ios' ? 'https://maps.apple.com/?q=Mill%20%26%20Main' : 'geo:0,0?q=Mill%20%26%20Main',
  );
});

it('shows the map on iOS, and only the link on Android without a Google Maps key', async () => {
  const officer = await createAccount('officer');
  const call = await officer.post('/calls', { type: 'stray', location: 'Park', position: POSITION });
  await renderApp(officer, `officer/calls/${call.id}`);

  await pressControl('Open in Maps');

  expect(screen.queryAllByRole('img', { name: 'Map of Park' })).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining('q=40.94,-123.63'));
});

it('finds a resolved call by its caller', async () => {
  const officer = await createAccount('officer');
  await officer.post('/calls', { type: 'stray', location: 'Park' });
  const call = await officer.post('/calls', {
    type: 'stray',
    location: 'Mill Road',
    callerName: 'Dana Cole',
  });
  await officer.patch(`/calls/${call.id}`, { status: 'resolved', updatedAt: call.updatedAt });
  await renderApp(officer, 'officer');
  await screen.findByText('Park');

  await fillField('Location, caller or phone', 'dana');

  expect(await screen.findByText('Mill Road')).toBeOnTheScreen();
  expect(screen.queryByText('Park')).not.toBeOnTheScreen();
});

it("proposes the chosen vehicle's last reading until one is typed", async () => {
  const officer = await createAccount('officer');
  await officer.post('/mileage-entries', { ...TRIP, vehicle: 'Truck', endOdometer: 7000 });
  await officer.post('/mileage-entries', { ...TRIP, vehicle: 'Van', endOdometer: 1025, date: '2026-01-06' });
  await renderApp(officer, 'officer/mileage/new');
  await screen.findByDisplayValue('1025');

  await pressControl('Truck', 'radio');
  await screen.findByDisplayValue('7000');
  await fillField('Start reading', '1030');
  await pressControl('Van', 'radio');

  expect(screen.getByLabelText('Start reading')).toHaveDisplayValue('1030');
});

it('shows only the format error for an odometer reading that is not an integer', async () => {
  await renderApp(await createAccount('officer'), 'officer/mileage/new');
  await fillField('Start reading', '12,50');
  await fillField('End reading', '20');

  await pressControl('Save trip');

  expect(await screen.findByText('“12,50” is not a whole number')).toBeOnTheScreen();
  expect(screen.queryByText(/^The end reading must/)).toBeNull();
});

it('opens the share sheet with the trips as CSV', async () => {
  await openMileageTabWithTrip();

  await pressControl('Export CSV');

  const { mimeType, text } = await readSharedFile();
  expect(mimeType).toBe('text/csv');
  expect(text).toMatch(/1000,1025,25,/);
});

it('takes a removed trip off the list', async () => {
  await openMileageTabWithTrip();
  await pressControl(/Patrol/);
  await pressControl('Remove trip');

  await pressControl('Remove');

  expect(await screen.findByText('No trips in this period')).toBeOnTheScreen();
});

it('attaches an uploaded document to the case', async () => {
  const officer = await createAccount('officer');
  const { id } = await officer.post('/cases', { type: 'cruelty', title: 'Chained dog' });
  mockPickedDocument('Warrant.pdf', 'application/pdf', '%PDF-1.7\n');
  await renderApp(officer, `officer/cases/${id}?tab=files`);
  await pressControl('Add file');

  await pressControl('Choose documents');

  await screen.findByRole('button', { name: 'Actions for Warrant.pdf' });
  expect((await officer.get('/files', { caseId: id })).items).toMatchObject([{ name: 'Warrant.pdf' }]);
});

it('keeps a note that could not be saved without a connection', async () => {
  const officer = await createAccount('officer');
  const { id } = await officer.post('/cases', { type: 'cruelty', title: 'Chained dog' });
  await renderApp(officer, `officer/cases/${id}`);
  await pressControl('Add note');
  await fillField('Note', 'Water bowl empty');
  setNetworkAvailable(false);

  await pressControl('Save');

  expect(await screen.findByText('No connection, not saved')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Water bowl empty', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('opens the share sheet with the case report', async () => {
  const officer = await createAccount('officer');
  const { id } = await officer.post('/cases', { type: 'cruelty', title: 'Chained dog' });
  await renderApp(officer, `officer/cases/${id}`);

  await pressControl('Case report');

  await expectSharedPdf('CASE-0001.pdf');
});

it('shows "Not allowed" to staff who follow a link to the calls', async () => {
  await renderApp(await createAccount('staff'), 'officer');

  expect(
    await screen.findByText('Your role cannot open this. An admin can change your role.'),
  ).toBeOnTheScreen();
});
