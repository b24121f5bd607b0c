import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { calculateInvoiceTotals, sumLineCents } from '../src/modules/invoices/invoice-totals.ts';
import type { InvoiceDetail } from '../src/modules/invoices/invoices.schemas.ts';
import { ROLES } from '../src/modules/users/users.tables.ts';
import {
  createDonation,
  createExpense,
  createInvoice,
  postPayment,
  setTaxRate,
} from './support/accounting.ts';
import { createTestClient, type TestClient } from './support/test-client.ts';

const PERIOD = { startDate: '2026-04-15', endDate: '2026-06-10' };

const rateThousandthsArbitrary = fc.integer({ min: 0, max: 100_000 });
const linesArbitrary = fc.array(
  fc.record({
    description: fc.constant('Item'),
    quantity: fc.integer({ min: 1, max: 50_000 }).map((thousandths) => thousandths / 1000),
    unitPriceCents: fc.integer({ min: 0, max: 1_000_000 }),
    isTaxable: fc.boolean(),
  }),
  { minLength: 1, maxLength: 6 },
);
const operationArbitrary = fc.record({
  type: fc.constantFrom('payment', 'payment', 'refund', 'voidPayment', 'voidInvoice'),
  fractionOfTotal: fc.constantFrom(0.1, 0.25, 0.5, 1),
  paymentIndex: fc.nat(2),
});

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyOperation(
  client: TestClient,
  invoice: InvoiceDetail,
  operation: Operation,
): Promise<InvoiceDetail> {
  const amountCents = Math.ceil(invoice.totalCents * operation.fractionOfTotal);
  const paymentId = invoice.payments[operation.paymentIndex]?.id;
  const requestFactories = {
    payment: () => postPayment(client, invoice.id, amountCents),
    refund: () => postPayment(client, invoice.id, amountCents, { kind: 'refund' }),
    voidPayment: () => client.post(`/payments/${paymentId}/void`, { reason: 'Mistake' }),
    voidInvoice: () => client.post(`/invoices/${invoice.id}/void`, { reason: 'Mistake' }),
  };
  expect((await requestFactories[operation.type]()).status).toBeLessThan(500);
  return (await client.get(`/invoices/${invoice.id}`)).body;
}

function sumPayments(invoice: InvoiceDetail, kind: 'payment' | 'refund'): number {
  return invoice.payments
    .filter((payment) => payment.kind === kind && !payment.voidedAt)
    .reduce((sum, payment) => sum + payment.amountCents, 0);
}

async function createTransactions() {
  const client = await createTestClient({ role: 'bookkeeper' });
  const invoice = await createInvoice(client, { date: '2026-04-01', dueDate: '2026-05-01' });
  await createInvoice(client);
  await postPayment(client, invoice.id, 1000, { date: '2026-04-14' });
  await postPayment(client, invoice.id, 2500, { date: '2026-04-15' });
  await postPayment(client, invoice.id, 500, { kind: 'refund' });
  await createDonation(client);
  await createDonation(client, { kind: 'in_kind', description: 'Blankets', estimatedValueCents: 9000 });
  await client.post(`/donations/${(await createDonation(client)).id}/void`, { reason: 'Duplicate' });
  await createExpense(client);
  return client;
}

describe('GET /accounting/overview', () => {
  it('counts money in the month it moved, without drafts, voided records or the value of goods', async () => {
    const client = await createTransactions();

    const response = await client.get('/accounting/overview', PERIOD);

    expect(response.body).toMatchObject({
      receivedCents: 2000,
      donationCents: 25_000,
      donationCount: 2,
      expenseCents: 1200,
      netCents: 25_800,
      outstandingCents: 1500,
      overdueInvoiceCount: 1,
      months: [
        { month: '2026-04', incomeCents: 2500, expenseCents: 0 },
        { month: '2026-05', incomeCents: 0, expenseCents: 0 },
        { month: '2026-06', incomeCents: 24_500, expenseCents: 1200 },
      ],
    });
  });

  it.each(['2026-06-11', '2000-01-01'])('returns 422 for the start date %s', async (startDate) => {
    const client = await createTestClient();

    expect((await client.get('/accounting/overview', { ...PERIOD, startDate })).status).toBe(422);
  });
});

describe('GET /payments', () => {
  it("lists part payments and refunds by their own date, whatever the invoice's date", async () => {
    const client = await createTransactions();

    const response = await client.get('/payments', PERIOD);

    expect(response.body.items).toMatchObject([
      { kind: 'refund', amountCents: 500, date: '2026-06-10' },
      { kind: 'payment', amountCents: 2500, invoiceNumber: 'INV-0001', person: { name: 'Sam Rivera' } },
    ]);
  });

  it('omits a voided payment', async () => {
    const client = await createTestClient();
    const { body: invoice } = await postPayment(client, (await createInvoice(client)).id, 1000);
    await client.post(`/payments/${invoice.payments[0].id}/void`, { reason: 'Mistake' });

    expect((await client.get('/payments', PERIOD)).body.items).toEqual([]);
  });

  it('continues after the cursor', async () => {
    const client = await createTransactions();
    const { nextCursor: cursor } = (await client.get('/payments', { ...PERIOD, limit: 1 })).body;

    const response = await client.get('/payments', { ...PERIOD, cursor });

    expect(response.body).toMatchObject({ items: [{ amountCents: 2500 }], nextCursor: null });
  });
});

it('exports the transactions of a period with signed amounts', async () => {
  const client = await createTransactions();

  const response = await client.get('/accounting/transactions', PERIOD);

  expect(Papa.parse(response.text, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { Type: 'Payment', Number: 'INV-0001', Name: 'Sam Rivera', Amount: '25' },
    { Type: 'Refund', Amount: '-5' },
    { Type: 'Donation', Amount: '250' },
    { Type: 'Donation in kind', Description: 'Blankets', Amount: '0' },
    { Type: 'Expense', Category: 'food', Amount: '-12' },
  ]);
});

it.each(ROLES)('applies the role table to accounting for %s', async (role) => {
  const client = await createTestClient({ role });
  const paths = [
    '/accounting/overview',
    '/accounting/transactions',
    '/invoices',
    '/payments',
    '/donations',
    '/donors',
    '/expenses',
  ];

  const responses = await Promise.all([
    ...paths.map((path) => client.get(path, { ...PERIOD, year: 2026 })),
    client.post('/donations', { amountCents: 100 }),
    client.post('/expenses', { amountCents: 100, category: 'food' }),
  ]);

  const expectedStatuses = role === 'admin' || role === 'bookkeeper' ? [200, 201] : [403];
  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set(expectedStatuses));
});

describe('properties', () => {
  it('rounds tax half up to the nearest cent and adds it to the subtotal', () => {
    fc.assert(
      fc.property(linesArbitrary, rateThousandthsArbitrary, (lines, rateThousandths) => {
        const { subtotalCents, taxCents, totalCents } = calculateInvoiceTotals(lines, rateThousandths / 1000);

        const taxableCents = sumLineCents(lines.filter((line) => line.isTaxable));
        const scaledRoundingError = taxCents * 100_000 - taxableCents * rateThousandths;
        expect(scaledRoundingError).toBeGreaterThan(-50_000);
        expect(scaledRoundingError).toBeLessThanOrEqual(50_000);
        expect(totalCents).toBe(subtotalCents + taxCents);
      }),
      { seed: 6, numRuns: 1000 },
    );
  });

  it('reconciles invoices, payments and the overview after any sequence of operations', async () => {
    const client = await createTestClient();
    const getOverview = async () => (await client.get('/accounting/overview', PERIOD)).body;
    const operationsArbitrary = fc.array(operationArbitrary, { minLength: 3, maxLength: 8 });

    await fc.assert(
      fc.asyncProperty(
        linesArbitrary,
        rateThousandthsArbitrary,
        operationsArbitrary,
        async (lines, rateThousandths, operations) => {
          const previous = await getOverview();
          let invoice: InvoiceDetail = await createInvoice(client, { lines });
          await setTaxRate(client, rateThousandths / 1000);

          for (const operation of operations) invoice = await applyOperation(client, invoice, operation);

          const [paidCents, refundedCents] = [
            sumPayments(invoice, 'payment'),
            sumPayments(invoice, 'refund'),
          ];
          const balanceCents = invoice.status === 'void' ? 0 : invoice.totalCents - paidCents;
          expect(invoice).toMatchObject({ paidCents, refundedCents, balanceCents });
          expect(invoice.lines.reduce((sum, line) => sum + line.amountCents, invoice.taxCents)).toBe(
            invoice.totalCents,
          );
          expect(refundedCents).toBeLessThanOrEqual(paidCents);
          expect(paidCents).toBeLessThanOrEqual(invoice.totalCents);
          expect(await getOverview()).toMatchObject({
            receivedCents: previous.receivedCents + paidCents - refundedCents,
            outstandingCents: previous.outstandingCents + (invoice.status === 'draft' ? 0 : balanceCents),
          });
        },
      ),
      { seed: 6, numRuns: 25 },
    );
  });
});
