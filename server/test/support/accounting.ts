import { updateOrganisation } from './organisations.ts';
import { createPerson } from './people.ts';
import { getSuccessBody, type TestClient } from './test-client.ts';

export function setTaxRate(admin: TestClient, taxRatePercent: number) {
  return updateOrganisation(admin, { taxRatePercent });
}

/** Creates a draft with one taxable line of 50.00 for a person with an email address, unless `fields` say otherwise. */
export async function createInvoice(
  client: TestClient,
  fields: { personId?: string; [field: string]: unknown } = {},
) {
  const personId = fields.personId ?? (await createPerson(client, { email: 'sam@mail.example' })).id;
  const lines = [{ description: 'Boarding', quantity: 1, unitPriceCents: 5000 }];
  return getSuccessBody(client.post('/invoices', { personId, lines, ...fields }));
}

export function postPayment(client: TestClient, invoiceId: string, amountCents: number, fields: object = {}) {
  return client.post(`/invoices/${invoiceId}/payments`, { amountCents, method: 'cash', ...fields });
}

export function createDonation(client: TestClient, fields: object = {}) {
  return getSuccessBody(client.post('/donations', { amountCents: 25_000, method: 'cheque', ...fields }));
}

export function createExpense(client: TestClient, fields: object = {}) {
  return getSuccessBody(client.post('/expenses', { category: 'food', amountCents: 1200, ...fields }));
}
