import { describe, expect, it } from 'vitest';
import { createDonation } from './support/accounting.ts';
import { deliverMessages } from './support/messages.ts';
import { updateOrganisation } from './support/organisations.ts';
import { getPdfText } from './support/pdf.ts';
import { createPerson } from './support/people.ts';
import { createTestClient } from './support/test-client.ts';

const IN_KIND_GIFT = { kind: 'in_kind', description: '12 fleece blankets', estimatedValueCents: 18_000 };
const DINNER_GIFT = { amountCents: 10_000, benefitDescription: 'Gala dinner', benefitValueCents: 4000 };

describe('POST /donations', () => {
  it('numbers the receipt and tags the person as a donor', async () => {
    const client = await createTestClient({ role: 'bookkeeper' });
    const person = await createPerson(client);

    const donation = await createDonation(client, { personId: person.id });

    expect(donation).toMatchObject({ number: 'DON-0001', date: '2026-06-10' });
    expect((await client.get(`/people/${person.id}`)).body.roles).toEqual(['donor']);
  });

  it.each([
    ['amountCents', { amountCents: 0 }],
    ['description', { kind: 'in_kind' }],
    ['benefitValueCents', { amountCents: 100, benefitDescription: 'Dinner' }],
    ['benefitDescription', { amountCents: 100, benefitValueCents: 40 }],
    ['date', { amountCents: 100, date: '2026-06-11' }],
  ])('names the invalid field %s for %j', async (field, body) => {
    const client = await createTestClient();

    const response = await client.post('/donations', body);

    expect(response.status).toBe(422);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });
});

describe('GET /donations', () => {
  it.each([
    { search: 'don-0001' },
    { search: 'r' },
    { search: 'rivera' },
    { kind: 'in_kind' },
    { startDate: '2026-05-31', endDate: '2026-05-31' },
  ])('filters by %j', async (query) => {
    const client = await createTestClient();
    const person = await createPerson(client);
    const { id } = await createDonation(client, { ...IN_KIND_GIFT, personId: person.id, date: '2026-05-31' });
    await createDonation(client);

    expect((await client.get('/donations', query)).body.items).toMatchObject([{ id }]);
  });
});

describe('PATCH /donations/:id', () => {
  it('clears the amount and method when money becomes a gift in kind', async () => {
    const client = await createTestClient();
    const { id, updatedAt } = await createDonation(client);

    const response = await client.patch(`/donations/${id}`, { ...IN_KIND_GIFT, updatedAt });

    expect(response.body).toMatchObject({ number: 'DON-0001', amountCents: 0, method: null });
  });

  it('refuses to change a voided donation', async () => {
    const client = await createTestClient();
    const { id } = await createDonation(client);
    const { updatedAt } = (await client.post(`/donations/${id}/void`, { reason: 'Duplicate' })).body;

    const response = await client.patch(`/donations/${id}`, { amountCents: 1, updatedAt });

    expect(response).toMatchObject({ status: 422, body: { code: 'donation_void' } });
  });
});

describe('donation receipt', () => {
  it('states the organisation, its status, the amount and that nothing was provided in return', async () => {
    const client = await createTestClient();
    await updateOrganisation(client, {
      taxId: '00-1234567',
      taxStatusStatement: 'We are a charity.',
    });
    const { id } = await createDonation(client);

    const text = await getPdfText(client, `/donations/${id}/pdf`);

    for (const expected of [
      'Test Shelter',
      'Anonymous',
      '$250.00',
      '00-1234567',
      'We are a charity.',
      'No goods or services',
    ]) {
      expect(text).toContain(expected);
    }
  });

  it('describes goods without their value', async () => {
    const client = await createTestClient();
    const { id } = await createDonation(client, IN_KIND_GIFT);

    const text = await getPdfText(client, `/donations/${id}/pdf`);

    expect(text).toContain('12 fleece blankets');
    expect(text).not.toContain('$');
  });

  it('discloses that 60.00 of 100.00 paid for a 40.00 dinner is deductible', async () => {
    const client = await createTestClient();
    const { id } = await createDonation(client, DINNER_GIFT);

    const text = await getPdfText(client, `/donations/${id}/pdf`);

    expect(text).toMatch(/Gala dinner.*\$40\.00.*\$60\.00/s);
    expect(text).not.toContain('No goods or services');
  });

  it('is emailed to the donor', async () => {
    const client = await createTestClient();
    const person = await createPerson(client, { email: 'sam@mail.example' });
    const { id } = await createDonation(client, { personId: person.id });

    await client.post(`/donations/${id}/email`);

    expect(await deliverMessages(client.server)).toMatchObject([
      { recipient: 'sam@mail.example', attachments: [{ fileName: 'Donation receipt DON-0001.pdf' }] },
    ]);
  });
});

describe('donor statement', () => {
  async function createDonorHistory() {
    const client = await createTestClient();
    const { id: personId } = await createPerson(client, { email: 'sam@mail.example' });
    await createDonation(client, { personId, date: '2025-01-01' });
    await createDonation(client, { personId, date: '2025-12-31', ...DINNER_GIFT });
    await createDonation(client, { personId, date: '2025-07-01', ...IN_KIND_GIFT });
    await createDonation(client, { personId, date: '2026-01-01' });
    await createDonation(client, { date: '2025-03-01' });
    const voided = await createDonation(client, { personId, date: '2025-05-01' });
    await client.post(`/donations/${voided.id}/void`, { reason: 'Duplicate' });
    return { client, personId };
  }

  it("totals each named donor's gifts of the year, without voided ones", async () => {
    const { client, personId } = await createDonorHistory();

    const response = await client.get('/donors', { year: 2025 });

    expect(response.body.items).toMatchObject([{ id: personId, giftCount: 3, amountCents: 35_000 }]);
  });

  it('pages through donors, largest total first', async () => {
    const { client, personId } = await createDonorHistory();
    const otherDonor = await createPerson(client, { name: 'Ana Abbott' });
    await createDonation(client, { personId: otherDonor.id, date: '2025-02-01', amountCents: 900 });
    const firstPage = await client.get('/donors', { year: 2025, limit: 1 });

    const secondPage = await client.get('/donors', {
      year: 2025,
      limit: 1,
      cursor: firstPage.body.nextCursor,
    });

    expect(firstPage.body.items).toMatchObject([{ id: personId }]);
    expect(secondPage.body).toMatchObject({ items: [{ id: otherDonor.id }], nextCursor: null });
  });

  it('finds a donor by name or phone number, with the total of all their gifts', async () => {
    const { client } = await createDonorHistory();
    const { id } = await createPerson(client, { name: 'Ana Abbott', phone: '530 555 0007' });
    for (const date of ['2025-02-01', '2025-03-01']) await createDonation(client, { personId: id, date });

    for (const search of ['abbott', '0007']) {
      const response = await client.get('/donors', { year: 2025, search });

      expect(response.body.items).toMatchObject([{ id, giftCount: 2, amountCents: 50_000 }]);
    }
  });

  it('prints the gifts of the year with the total and the total net of benefits', async () => {
    const { client, personId } = await createDonorHistory();

    const text = await getPdfText(client, `/donors/${personId}/statement?year=2025`);

    for (const expected of ['$350.00', '$310.00', '12 fleece blankets', 'the other gifts'])
      expect(text).toContain(expected);
    expect(text).not.toMatch(/\$180\.00|DON-000[4-6]/);
  });

  it('is marked as emailed for its year only', async () => {
    const { client, personId } = await createDonorHistory();

    await client.post(`/donors/${personId}/statement/email`, { year: 2025 });

    const emailedAt = client.server.clock.now().toISOString();
    expect((await client.get('/donors', { year: 2025 })).body.items).toMatchObject([{ emailedAt }]);
    expect((await client.get('/donors', { year: 2026 })).body.items).toMatchObject([{ emailedAt: null }]);
  });

  it('is emailed to the donor', async () => {
    const { client, personId } = await createDonorHistory();

    await client.post(`/donors/${personId}/statement/email`, { year: 2025 });

    expect(await deliverMessages(client.server)).toMatchObject([
      { attachments: [{ fileName: 'Donor statement 2025.pdf' }] },
    ]);
  });

  it('returns 422 for a year without gifts', async () => {
    const { client, personId } = await createDonorHistory();

    const response = await client.get(`/donors/${personId}/statement`, { year: 2024 });

    expect(response).toMatchObject({ status: 422, body: { code: 'no_donations' } });
  });
});
