import { describe, expect, it } from 'vitest';
import { createOutcomeInvoice, voidOutcomeInvoice } from '../src/modules/invoices/outcome-invoices.ts';
import type { Permission } from '../src/modules/users/permissions.ts';
import { createInvoice, postPayment, setTaxRate } from './support/accounting.ts';
import { deliverMessages } from './support/messages.ts';
import { createPerson } from './support/people.ts';
import { createColleague, createTestClient, type TestClient } from './support/test-client.ts';

async function createFeeInvoice(admin: TestClient, collectPermission: Permission = 'placements:write') {
  const person = await createPerson(admin);
  return createOutcomeInvoice(admin.getContext(), {
    personId: person.id,
    date: '2026-06-10',
    fees: [{ description: 'Fee', feeCents: 5000 }],
    taxRatePercent: 7.25,
    collectPermission,
  });
}

describe('POST /invoices/:id/payments', () => {
  it('keeps the invoice sent until part payments cover the total', async () => {
    const client = await createTestClient({ role: 'bookkeeper' });
    const { id } = await createInvoice(client);

    const first = await postPayment(client, id, 2000);
    const second = await postPayment(client, id, 3000);

    expect(first.body).toMatchObject({ status: 'sent', balanceCents: 3000 });
    expect(second.body).toMatchObject({ status: 'paid', balanceCents: 0 });
  });

  it.each([
    ['payment', 3001, 'The balance is only $30.00'],
    ['refund', 2001, 'At most $20.00 can be refunded'],
  ])('refuses a %s over its limit', async (kind, amountCents, message) => {
    const client = await createTestClient();
    const { id } = await createInvoice(client);
    await postPayment(client, id, 2000);

    const response = await postPayment(client, id, amountCents, { kind });

    expect(response).toMatchObject({ status: 422, body: { fieldErrors: { amountCents: message } } });
  });

  it('does not make a refunded amount outstanding again', async () => {
    const client = await createTestClient();
    const { id } = await createInvoice(client);
    await postPayment(client, id, 5000);

    const response = await postPayment(client, id, 5000, { kind: 'refund' });

    expect(response.body).toMatchObject({ status: 'paid', balanceCents: 0, refundedCents: 5000 });
  });

  it('refuses a payment on a void invoice', async () => {
    const client = await createTestClient();
    const { id } = await createInvoice(client);
    await client.post(`/invoices/${id}/void`, { reason: 'Duplicate' });

    expect(await postPayment(client, id, 100)).toMatchObject({ status: 422, body: { code: 'invoice_void' } });
  });

  it('emails a receipt unless shouldEmailReceipt is false', async () => {
    const client = await createTestClient();
    const { id } = await createInvoice(client);

    await postPayment(client, id, 2000, { shouldEmailReceipt: false });
    await postPayment(client, id, 3000);

    expect(await deliverMessages(client.server)).toMatchObject([
      {
        recipient: 'sam@mail.example',
        body: expect.stringContaining('$30.00'),
        attachments: [{ fileName: 'Receipt INV-0001.pdf' }],
      },
    ]);
  });
});

describe('POST /payments/:id/void', () => {
  it('reopens the balance once and keeps the payment visible', async () => {
    const client = await createTestClient();
    const { id } = await createInvoice(client);
    const [payment] = (await postPayment(client, id, 5000)).body.payments;
    await client.post(`/payments/${payment.id}/void`, { reason: 'Cheque bounced' });

    const response = await client.post(`/payments/${payment.id}/void`, { reason: 'Repeated request' });

    expect(response.body).toMatchObject({
      status: 'sent',
      balanceCents: 5000,
      payments: [{ voidReason: 'Cheque bounced' }],
    });
  });

  it('refuses to void a payment that has been refunded', async () => {
    const client = await createTestClient();
    const { id } = await createInvoice(client);
    const [payment] = (await postPayment(client, id, 5000)).body.payments;
    await postPayment(client, id, 1, { kind: 'refund' });

    const response = await client.post(`/payments/${payment.id}/void`, { reason: 'Mistake' });

    expect(response).toMatchObject({ status: 422, body: { code: 'payment_refunded' } });
  });

  it("lets a coordinator void their own payment but not a colleague's", async () => {
    const admin = await createTestClient();
    const [recorder, colleague] = [
      createColleague(admin, 'coordinator'),
      createColleague(admin, 'coordinator'),
    ];
    const [payment] = (await postPayment(recorder, (await createFeeInvoice(admin)).id, 100)).body.payments;

    expect((await colleague.post(`/payments/${payment.id}/void`, { reason: 'Mistake' })).status).toBe(403);
    expect((await recorder.post(`/payments/${payment.id}/void`, { reason: 'Mistake' })).status).toBe(200);
  });
});

describe("an outcome's invoice", () => {
  it("uses the contract's tax rate, not the current one", async () => {
    const admin = await createTestClient();
    await setTaxRate(admin, 20);

    expect(await createFeeInvoice(admin)).toMatchObject({ status: 'sent', totalCents: 5363 });
  });

  it('stays refundable after the outcome is voided', async () => {
    const admin = await createTestClient();
    const { id } = await createFeeInvoice(admin);
    await postPayment(admin, id, 5363);
    voidOutcomeInvoice(admin.getContext(), id, 'Wrong animal');

    const response = await postPayment(admin, id, 5363, { kind: 'refund' });

    expect(response.body).toMatchObject({ status: 'void', refundedCents: 5363, refundableCents: 0 });
  });

  it.each([
    ['coordinator', 'placements:write', true],
    ['bookkeeper', 'placements:write', true],
    ['staff', 'outcomes:write', true],
    ['staff', 'placements:write', false],
    ['officer', 'placements:write', false],
    ['volunteer', 'outcomes:write', false],
  ] as const)(
    'allows %s to read and collect a fee that needs %s: %s',
    async (role, permission, isAllowed) => {
      const admin = await createTestClient();
      const { id } = await createFeeInvoice(admin, permission);
      const client = createColleague(admin, role);

      const responses = [
        await client.get(`/invoices/${id}`),
        await client.get(`/invoices/${id}/pdf`),
        await postPayment(client, id, 100),
      ];

      expect(responses.map(({ status }) => status)).toEqual(isAllowed ? [200, 200, 201] : [403, 403, 403]);
    },
  );

  it('gives a coordinator no access to other invoices', async () => {
    const admin = await createTestClient();
    const { id } = await createInvoice(admin);
    const client = createColleague(admin, 'coordinator');

    const responses = [
      await client.get(`/invoices/${id}`),
      await client.post(`/invoices/${id}/email`),
      await postPayment(client, id, 100),
    ];

    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
  });
});
