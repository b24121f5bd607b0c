import { describe, expect, it } from 'vitest';
import { createInvoice, postPayment, setTaxRate } from './support/accounting.ts';
import { deliverMessages } from './support/messages.ts';
import { getPdfText } from './support/pdf.ts';
import { createPerson } from './support/people.ts';
import { createTestClient } from './support/test-client.ts';
import { createTestServer } from './support/test-server.ts';

function createLine(quantity: number, unitPriceCents: number, fields: object = {}) {
  return { description: 'Item', quantity, unitPriceCents, ...fields };
}

describe('POST /invoices', () => {
  it('acceptance 5: totals 27.50 for 2 × 10.00 and 1 × 5.00 at 10%', async () => {
    const client = await createTestClient();
    await setTaxRate(client, 10);

    const invoice = await createInvoice(client, { lines: [createLine(2, 1000), createLine(1, 500)] });

    expect(invoice).toMatchObject({ number: 'INV-0001', status: 'draft', taxCents: 250, totalCents: 2750 });
  });

  it.each([
    {
      name: 'rounds half a cent up',
      rate: 7.25,
      lines: [createLine(1, 5000)],
      taxCents: 363,
      totalCents: 5363,
    },
    {
      name: 'uses a third decimal of the rate',
      rate: 8.875,
      lines: [createLine(1, 10_000)],
      taxCents: 888,
      totalCents: 10_888,
    },
    {
      name: 'rounds tax once',
      rate: 10,
      lines: [createLine(1, 5), createLine(1, 5)],
      taxCents: 1,
      totalCents: 11,
    },
    {
      name: 'multiplies a fractional quantity exactly',
      rate: 0,
      lines: [createLine(1.005, 100)],
      taxCents: 0,
      totalCents: 101,
    },
    {
      name: 'taxes only taxable lines',
      rate: 10,
      lines: [createLine(1, 1000), createLine(1, 500, { isTaxable: false })],
      taxCents: 100,
      totalCents: 1600,
    },
  ])('$name', async ({ rate, lines, taxCents, totalCents }) => {
    const client = await createTestClient();
    await setTaxRate(client, rate);

    expect(await createInvoice(client, { lines })).toMatchObject({ taxCents, totalCents });
  });

  it.each([
    ['lines', { lines: [] }],
    ['lines', { lines: [createLine(1_000_000, 100_000_000_000)] }],
    ['lines.0.quantity', { lines: [createLine(0.0001, 100)] }],
    ['lines.0.quantity', { lines: [createLine(1e308, 100)] }],
    ['lines.0.unitPriceCents', { lines: [createLine(1, 10.5)] }],
    ['date', { date: '2026-06-11' }],
    ['dueDate', { dueDate: '2026-06-09' }],
  ])('names the invalid field %s for %j', async (field, fields) => {
    const client = await createTestClient();
    const person = await createPerson(client);

    const response = await client.post('/invoices', {
      personId: person.id,
      lines: [createLine(1, 100)],
      ...fields,
    });

    expect(response.status).toBe(422);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it("returns 404 for another organisation's person", async () => {
    const client = await createTestClient();
    const person = await createPerson(await createTestClient({ server: client.server }));

    const response = await client.post('/invoices', { personId: person.id, lines: [createLine(1, 100)] });

    expect(response.status).toBe(404);
  });
});

describe('invoice status', () => {
  it('applies a new tax rate to a draft but not to a sent invoice', async () => {
    const client = await createTestClient();
    const [sent, draft] = [await createInvoice(client), await createInvoice(client)];
    await setTaxRate(client, 10);
    await client.post(`/invoices/${sent.id}/issue`);

    await setTaxRate(client, 20);

    expect((await client.get('/invoices')).body.items).toMatchObject([
      { id: draft.id, status: 'draft', totalCents: 6000 },
      { id: sent.id, status: 'sent', totalCents: 5500 },
    ]);
  });

  it('recalculates an edited draft', async () => {
    const client = await createTestClient();
    const { id, updatedAt } = await createInvoice(client);

    const response = await client.patch(`/invoices/${id}`, { updatedAt, lines: [createLine(3, 700)] });

    expect(response.body.totalCents).toBe(2100);
  });

  it('refuses to edit a sent invoice', async () => {
    const client = await createTestClient();
    const { id } = await createInvoice(client);
    const { updatedAt } = (await client.post(`/invoices/${id}/issue`)).body;

    const response = await client.patch(`/invoices/${id}`, { updatedAt, notes: 'Late change' });

    expect(response).toMatchObject({ status: 422, body: { code: 'invoice_not_draft' } });
  });

  it('keeps a voided invoice and does not reuse its number', async () => {
    const client = await createTestClient();
    const { id } = await createInvoice(client);

    const response = await client.post(`/invoices/${id}/void`, { reason: 'Duplicate' });

    expect(response.body).toMatchObject({
      status: 'void',
      voidReason: 'Duplicate',
      balanceCents: 0,
      permittedActions: [],
    });
    expect((await createInvoice(client)).number).toBe('INV-0002');
  });

  it('refuses to void an invoice that holds a payment', async () => {
    const client = await createTestClient();
    const { id } = await createInvoice(client);
    await postPayment(client, id, 100);

    const response = await client.post(`/invoices/${id}/void`, { reason: 'Duplicate' });

    expect(response).toMatchObject({ status: 422, body: { code: 'invoice_has_payments' } });
  });
});

describe('GET /invoices', () => {
  it('sorts by invoice date, newest first', async () => {
    const client = await createTestClient();
    await createInvoice(client);
    await createInvoice(client, { date: '2026-05-01' });

    const response = await client.get('/invoices');

    expect(response.body.items).toMatchObject([{ number: 'INV-0001' }, { number: 'INV-0002' }]);
  });

  it('includes both ends of a period', async () => {
    const client = await createTestClient();
    for (const date of ['2026-04-30', '2026-05-01', '2026-05-31', '2026-06-01'])
      await createInvoice(client, { date });

    const response = await client.get('/invoices', { startDate: '2026-05-01', endDate: '2026-05-31' });

    expect(response.body.items).toMatchObject([{ date: '2026-05-31' }, { date: '2026-05-01' }]);
  });

  it.each([{ search: 'INV-0001' }, { search: '1' }, { search: 'nunez' }, { status: 'overdue' }])(
    'filters by %j',
    async (query) => {
      const client = await createTestClient();
      const person = await createPerson(client, { name: 'Ana Núñez' });
      const overdue = await createInvoice(client, {
        personId: person.id,
        date: '2026-06-01',
        dueDate: '2026-06-09',
      });
      const dueToday = await createInvoice(client, { dueDate: '2026-06-10' });
      for (const { id } of [overdue, dueToday]) await client.post(`/invoices/${id}/issue`);

      const response = await client.get('/invoices', query);

      expect(response.body.items).toMatchObject([{ id: overdue.id, isOverdue: true }]);
    },
  );
});

describe('invoice documents', () => {
  it('prints the lines, tax, payments and balance', async () => {
    const client = await createTestClient();
    await setTaxRate(client, 7.25);
    const { id } = await createInvoice(client);
    await postPayment(client, id, 2000);

    const text = await getPdfText(client, `/invoices/${id}/pdf`);

    for (const expected of [
      'INV-0001',
      'Sam Rivera',
      'Boarding',
      'Tax (7.25%)',
      '$53.63',
      '$20.00',
      '$33.63',
    ]) {
      expect(text).toContain(expected);
    }
  });

  it('prints the balance on the first page of a long invoice', async () => {
    const client = await createTestClient();
    const { id } = await createInvoice(client, {
      lines: Array.from({ length: 60 }, () => createLine(1, 100)),
    });

    expect(await getPdfText(client, `/invoices/${id}/pdf`)).toMatch(/\$60\.00.*Page 1 of 3/s);
  });

  it('does not describe a refunded invoice as paid in full', async () => {
    const client = await createTestClient();
    const { id } = await createInvoice(client);
    await postPayment(client, id, 5000);
    await postPayment(client, id, 2000, { kind: 'refund' });

    const text = await getPdfText(client, `/invoices/${id}/pdf`);

    expect(text).toMatch(/Paid, after refunds.*\$30\.00/s);
    expect(text).not.toContain('Paid in full');
  });

  it('emails the PDF and marks a draft as sent', async () => {
    const client = await createTestClient();
    const { id } = await createInvoice(client);

    const response = await client.post(`/invoices/${id}/email`);

    expect(response.body.status).toBe('sent');
    expect(await deliverMessages(client.server)).toMatchObject([
      { recipient: 'sam@mail.example', attachments: [{ fileName: 'Invoice INV-0001.pdf' }] },
    ]);
  });

  it('leaves a draft unsent when the person has no email address', async () => {
    const client = await createTestClient();
    const { id } = await createInvoice(client, { personId: (await createPerson(client)).id });

    const response = await client.post(`/invoices/${id}/email`);

    expect(response).toMatchObject({ status: 422, body: { code: 'no_email_address' } });
    expect((await client.get(`/invoices/${id}`)).body.status).toBe('draft');
  });

  it('returns 422 when email is not configured', async () => {
    const client = await createTestClient({ server: await createTestServer({ mailer: null }) });
    const { id } = await createInvoice(client);

    const response = await client.post(`/invoices/${id}/email`);

    expect(response).toMatchObject({ status: 422, body: { code: 'email_not_configured' } });
  });
});
