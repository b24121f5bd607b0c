import { screen } from '@testing-library/react-native';
import { createColleague, createOrganisation } from '../dev/test-api';
import { fillField, pressControl, renderApp, setNetworkAvailable } from './support/render-app';

async function createKitItem(role: string) {
  const admin = await createOrganisation();
  const item = await admin.post('/inventory-items', {
    name: 'Gloves',
    unit: 'boxes',
    quantity: 2,
    reorderAt: 1,
    isOfficerKit: true,
  });
  return { item, account: await createColleague(admin, role) };
}

it('lets staff use stock, without the controls to receive or recount it', async () => {
  const { account, item } = await createKitItem('staff');
  await renderApp(account, `inventory/${item.id}`);
  await pressControl('Use');
  await fillField('Quantity used', '1');

  await pressControl('Save');

  expect(await screen.findByText('1 box')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Receive|Recount/ })).toBeNull();
});

it('shows the count under the field when more is used than is in stock', async () => {
  const { account, item } = await createKitItem('bookkeeper');
  await renderApp(account, `inventory/${item.id}`);
  await pressControl('Use');
  await fillField('Quantity used', '2.5');

  await pressControl('Save');

  expect(await screen.findByText(/^The count of Gloves is 2\./)).toBeOnTheScreen();
});

it('leaves the kit count unchanged after a tap without a connection', async () => {
  const { account } = await createKitItem('officer');
  await renderApp(account, 'inventory');
  await pressControl('Officer kit 1', 'radio');
  await pressControl('Restock Gloves');
  await screen.findByText('3 boxes');
  setNetworkAvailable(false);

  await pressControl('Use 1 of Gloves');

  expect(await screen.findByText('No connection, not saved')).toBeOnTheScreen();
  expect(screen.getByText('3 boxes')).toBeOnTheScreen();
});

it('restores an archived item from its banner', async () => {
  const { account, item } = await createKitItem('bookkeeper');
  await account.patch(`/inventory-items/${item.id}`, { isArchived: true, updatedAt: item.updatedAt });
  await renderApp(account, `inventory/${item.id}`);

  await pressControl('Restore item');

  expect(await screen.findByRole('button', { name: 'Receive' })).toBeOnTheScreen();
});
