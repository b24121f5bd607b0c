import { screen, waitFor } from '@testing-library/react-native';
import { createAccount, createOrganisation, type TestAccount } from '../dev/test-api';
import { expectSharedPdf } from './support/device-files';
import { fillField, pressControl, renderApp } from './support/render-app';

const EXPENSE = { category: 'food', amountCents: 1200 };

async function createDraft(admin: TestAccount, email?: string) {
  const person = await admin.post('/people', { name: 'Sam Rivera', email });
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

it('marks a draft as sent when it is emailed', async () => {
  const admin = await createOrganisation();
  await renderApp(admin, `invoices/${(await createDraft(admin, 'sam@test.example')).id}`);
  await pressControl('Send');

  await pressControl(/Email invoice/);

  await screen.findByText('On its way to sam@test.example');
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect((await admin.get('/messages')).items).toMatchObject([{ recipient: 'sam@test.example' }]);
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

it('shows a voided payment as owed again', async () => {
  const admin = await createOrganisation();
  const { id } = await createDraft(admin);
  await admin.post(`/invoices/${id}/payments`, { amountCents: 5000, method: 'cheque' });
  await renderApp(admin, `invoices/${id}`);
  await pressControl('Void payment of $50.00');
  await fillField('Reason', 'Cheque bounced');

  await pressControl('Void payment');

  expect(await screen.findByText('$0.00 of $50.00 paid')).toBeOnTheScreen();
});

it('marks a donor whose statement was emailed earlier', async () => {
  const admin = await createOrganisation();
  const donor = await admin.post('/people', { name: 'Sam Rivera', email: 'sam@mail.example' });
  const year = new Date().getFullYear() - 3;
  await admin.post('/donations', {
    personId: donor.id,
    amountCents: 2500,
    method: 'cash',
    date: `${year}-03-01`,
  });
  await admin.post(`/donors/${donor.id}/statement/email`, { year });
  await renderApp(admin, 'donor-statements');

  await pressControl(String(year), 'radio');

  expect(await screen.findByText(/1 gift · Emailed /)).toBeOnTheScreen();
});

it("shares a donor's statement for the chosen year", async () => {
  const admin = await createOrganisation();
  const donor = await admin.post('/people', { name: 'Sam Rivera' });
  const year = new Date().getFullYear() - 3;
  const gift = { personId: donor.id, amountCents: 2500, method: 'cash' };
  await admin.post('/donations', { ...gift, date: `${year}-03-01` });
  await admin.post('/donations', { ...gift, date: `${year}-09-01` });
  await renderApp(admin, 'donor-statements');
  await pressControl(String(year), 'radio');
  await screen.findByText('$50.00 · 2 gifts');

  await pressControl('Share the statement for Sam Rivera');

  await expectSharedPdf(`Donor statement ${year} Sam Rivera.pdf`);
});

it('opens the invoice of a received payment', async () => {
  const admin = await createOrganisation();
  const { id } = await createDraft(admin);
  await admin.post(`/invoices/${id}/payments`, { amountCents: 1500, method: 'cash' });
  await renderApp(admin, 'accounting');
  await pressControl(/^Received/);

  await pressControl(/INV-0001/);

  expect(await screen.findByText('Part paid')).toBeOnTheScreen();
});

it("lists as outstanding only the invoices dated up to the end of the overview's period", async () => {
  const admin = await createOrganisation();
  const { id, updatedAt } = await createDraft(admin);
  await admin.patch(`/invoices/${id}`, { date: '2020-01-15', updatedAt });
  for (const invoiceId of [id, (await createDraft(admin)).id])
    await admin.post(`/invoices/${invoiceId}/issue`);
  await renderApp(admin, 'accounting');
  await pressControl('Custom', 'radio');
  await pressControl('Last month', 'radio');

  await pressControl(/^Outstanding/);

  await screen.findByText(/INV-0001/);
  expect(screen.queryByText(/INV-0002/)).toBeNull();
});

it('keeps a voided expense in the list with its reason', async () => {
  const admin = await createOrganisation();
  await admin.post('/expenses', { ...EXPENSE, description: 'Kibble' });
  await renderApp(admin, 'accounting?tab=expenses');
  await pressControl(/Kibble/);
  await pressControl('Void expense');
  await fillField('Reason', 'Entered twice');

  await pressControl('Void expense');

  expect(await screen.findByText('Voided: Entered twice')).toBeOnTheScreen();
});

it('shows one add button on each empty tab', async () => {
  await renderApp(await createOrganisation(), 'accounting');

  for (const [tab, emptyTitle] of [
    ['Overview', 'Nothing in this period'],
    ['Invoices', 'No invoices yet'],
    ['Donations', 'No donations yet'],
    ['Expenses', 'No expenses yet'],
  ] as const) {
    await pressControl(tab, 'tab');
    await screen.findByText(emptyTitle);

    expect(screen.getAllByRole('button', { name: /^(Add|New)/ })).toHaveLength(1);
  }
});

it('finds an expense by its payee', async () => {
  const admin = await createOrganisation();
  await admin.post('/expenses', { ...EXPENSE, description: 'Kibble', vendor: 'Valley Supply' });
  await admin.post('/expenses', { ...EXPENSE, description: 'Hay' });
  await renderApp(admin, 'accounting?tab=expenses');
  await screen.findByText('Hay');

  await fillField('Description or payee', 'valley');

  await waitFor(() => expect(screen.queryByText('Hay')).not.toBeOnTheScreen());
  expect(await screen.findByText('Kibble')).toBeOnTheScreen();
});

it("lists only the period's expenses after a tap on the overview's figure", async () => {
  const admin = await createOrganisation();
  await admin.post('/expenses', { ...EXPENSE, description: 'Kibble' });
  await admin.post('/expenses', { ...EXPENSE, description: 'Hay', date: '2020-01-15' });
  await renderApp(admin, 'accounting');

  await pressControl(/With vet costs/);

  await screen.findByText('Kibble');
  expect(screen.queryByText('Hay')).not.toBeOnTheScreen();
});

it('filters the donations by the chosen dates', async () => {
  const admin = await createOrganisation();
  await admin.post('/donations', { amountCents: 1000, method: 'cash', date: '2020-01-15' });
  await admin.post('/donations', { amountCents: 2000, method: 'cash' });
  await renderApp(admin, 'accounting?tab=donations');
  await screen.findByText('$10.00');
  await pressControl('All dates');

  await pressControl('This year', 'radio');

  await waitFor(() => expect(screen.queryByText('$10.00')).not.toBeOnTheScreen());
  expect(await screen.findByText('$20.00')).toBeOnTheScreen();
});

it('shows "Not allowed" to staff who open a link to Accounting', async () => {
  const staff = await createAccount('staff');

  await renderApp(staff, 'accounting');

  expect(
    await screen.findByText('Your role cannot open this. An admin can change your role.'),
  ).toBeOnTheScreen();
});
