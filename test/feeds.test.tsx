import { fireEvent, screen } from '@testing-library/react-native';
import { createAccount, createOrganisation } from '../dev/test-api';
import { fillField, pressControl, renderApp } from './support/render-app';

it('saves a Petfinder login only when it has a shelter ID', async () => {
  await renderApp(await createOrganisation(), 'listing-sites');
  const [petfinderLogin] = await screen.findAllByRole('button', { name: /FTP login/ });
  fireEvent.press(petfinderLogin);
  await fillField('FTP user name', 'willowcreek');
  await fillField('FTP password', 'secret');

  await pressControl('Save login');
  expect(await screen.findByText('Required')).toBeOnTheScreen();
  await fillField('Shelter ID', 'CA123');
  await pressControl('Save login');

  expect(await screen.findByText('Saved and encrypted')).toBeOnTheScreen();
});

it('asks before turning on the first nightly upload', async () => {
  const admin = await createOrganisation();
  await renderApp(admin, 'listing-sites');

  fireEvent(await screen.findByLabelText('Update Adopt-a-Pet nightly'), 'valueChange', true);
  await pressControl('Replace listings');

  expect(await screen.findByText('Adopt-a-Pet will be updated every night')).toBeOnTheScreen();
  expect(await admin.get('/orgs/current')).toMatchObject({ feedAEnabled: false, feedBEnabled: true });
});

it('tells staff on the profile of an adoptable animal what its listing lacks', async () => {
  const staff = await createAccount('staff');
  const { id } = await staff.post('/animals', { species: 'dog', intakeType: 'surrender' });
  await staff.put(`/animals/${id}/adoptability`, { isAdoptable: true });

  await renderApp(staff, `animals/${id}`);

  expect(await screen.findByText('No photo · No description')).toBeOnTheScreen();
});

it('lets a coordinator send a feed but not change its settings', async () => {
  await renderApp(await createAccount('coordinator'), 'listing-sites');

  expect(await screen.findByRole('button', { name: 'Send now to Petfinder' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Update Petfinder nightly')).toBeNull();
  expect(screen.queryByText('FTP login')).toBeNull();
});
