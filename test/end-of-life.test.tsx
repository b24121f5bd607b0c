import { screen } from '@testing-library/react-native';
import { createAccount, type TestAccount } from '../dev/test-api';
import { fillField, pressControl, renderApp } from './support/render-app';

const TRAITS = { species: 'cat', microchip: '985112004567893' };

async function openEuthanasiaForm(vet: TestAccount) {
  const { id } = await vet.post('/animals', { ...TRAITS, name: 'Mabel', intakeType: 'stray' });
  await renderApp(vet, `animals/${id}/euthanasia`);
}

it('links the euthanasia form to a lost report that fits the animal', async () => {
  const vet = await createAccount('vet');
  await vet.post('/lost-reports', { ...TRAITS, kind: 'lost' });
  await openEuthanasiaForm(vet);

  await pressControl('Open report');

  expect(await screen.findByRole('button', { name: 'Match to Mabel' })).toBeOnTheScreen();
});

it('asks for the witness of wasted drug before the confirmation', async () => {
  const vet = await createAccount('vet');
  await vet.post('/drug-bottles', {
    drug: 'Pentobarbital',
    lotNumber: 'PB-1',
    unit: 'mL',
    receivedQuantity: 100,
    receivedDate: '2024-01-01',
  });
  await openEuthanasiaForm(vet);
  await fillField('Reason', 'Kidney failure');
  await fillField('Method', 'Intravenous injection');
  await pressControl('Add drug');
  await fillField('Amount given', '1.5');
  await fillField('Amount wasted', '0.5');

  await pressControl('Review');

  expect(await screen.findByText('Name who witnessed the waste')).toBeOnTheScreen();
});
