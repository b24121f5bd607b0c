import { screen } from '@testing-library/react-native';
import { createAccount, createOrganisation, type TestAccount } from '../dev/test-api';
import { expectSharedPdf } from './support/device-files';
import { fillField, pressControl, renderApp } from './support/render-app';

async function createDraft(admin: TestAccount) {
  const person = await admin.post('/people', { name: 'Sam Rivera' });
  return admin.post('/invoices', {
    personId: person.id,
    lines: [{ description: 'Boarding', quantity: 2, unitPriceCents: 2500 }],
  });
}

it('updates the total while a draft is edited, and saves it', async () => {
  const admin = await createOrganisation();
  const { id } = await createDraft(admin);
  await renderApp(admin, `invoices/${id}/edit`);
  await fillField('Unit price, line 1', '$1,000');
  await screen.findByText('$2,000.00');

  await pressControl('Save');

  await screen.findByText('Saved');
  expect((await admin.get(`/invoices/${id}`)).totalCents).toBe(200_000);
});

it('shows an overpayment error under the amount', async () => {
  const admin = await createOrganisation();
  const { id } = await admin.post(`/invoices/${(await createDraft(admin)).id}/issue`);
  await renderApp(admin, `invoices/${id}`);
  await pressControl('Record payment');
  await fillField('Amount', '60');

  await pressControl('Save');

  expect(await screen.findByText('The balance is only $50.00')).toBeOnTheScreen();
});

it('offers the share sheet when the person has no email address', async () => {
  const admin = await createOrganisation();
  await renderApp(admin, `invoices/${(await createDraft(admin)).id}`);
  await pressControl('Send');
  await pressControl(/Email invoice/);
  await screen.findByText('Not emailed');

  await pressControl('Share PDF');

  await expectSharedPdf('INV-0001.pdf');
});

it('shows "Not allowed" to staff who open a link to Accounting', async () => {
  const staff = await createAccount('staff');

  await renderApp(staff, 'accounting');

  expect(
    await screen.findByText('Your role cannot open this. An admin can change your role.'),
  ).toBeOnTheScreen();
});
