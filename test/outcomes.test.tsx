import { fireEvent, screen } from '@testing-library/react-native';
import { createColleague, createOrganisation } from '../dev/test-api';
import { completeOutcome, createAdoptionRecords } from '../dev/test-outcomes';
import { fillField, pressControl, renderApp } from './support/render-app';

it('continues to the contract after a hold is released at the refusal', async () => {
  const admin = await createOrganisation();
  const { animal, person } = await createAdoptionRecords(admin);
  await admin.post(`/animals/${animal.id}/holds`, { kind: 'medical', reason: 'Coughing' });
  await renderApp(admin, `animals/${animal.id}/outcomes/adoption?personId=${person.id}`);

  await pressControl('Continue to contract');
  await pressControl('Release hold');
  await fillField('Reason', 'Recovered');
  await pressControl('Release hold');

  expect(await screen.findByText('Please hand the device to Sam Rivera')).toBeOnTheScreen();
});

it('lets an admin override a do-not-adopt flag with a reason', async () => {
  const admin = await createOrganisation();
  const { animal, person } = await createAdoptionRecords(admin);
  await admin.put(`/people/${person.id}/do-not-adopt`, { reason: 'No fence' });
  await renderApp(admin, `animals/${animal.id}/outcomes/foster?personId=${person.id}`);

  await pressControl('Continue to contract');
  await fillField('Reason', 'Fence inspected');
  await pressControl('Override and continue');

  expect(await screen.findByText('Please hand the device to Sam Rivera')).toBeOnTheScreen();
});

it('shows staff an adoption without its contract or actions', async () => {
  const admin = await createOrganisation();
  const outcome = await completeOutcome(admin);

  await renderApp(await createColleague(admin, 'staff'), `outcomes/${outcome.id}`);

  expect(await screen.findByText('Sam Rivera')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /contract|Record a return|More actions/ })).toBeNull();
});

it('inserts a placeholder at the cursor and previews it', async () => {
  await renderApp(await createOrganisation(), 'admin/contract-templates');
  await pressControl(/Foster agreement/);
  await fillField('Contract text', 'I will feed  daily.');
  fireEvent(screen.getByLabelText('Contract text'), 'selectionChange', {
    nativeEvent: { selection: { start: 12, end: 12 } },
  });

  await pressControl('Insert placeholder');
  await pressControl(/Animal’s name/);
  await pressControl('Preview', 'tab');

  expect(await screen.findByText('I will feed Marble daily.')).toBeOnTheScreen();
});
