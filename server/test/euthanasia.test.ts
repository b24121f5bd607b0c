import { describe, expect, it } from 'vitest';
import { createAnimal, getAnimal } from './support/animals.ts';
import { createDrugBottle } from './support/drug-log.ts';
import { createKennel } from './support/kennels.ts';
import { createColleague, createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

const TODAY = '2026-06-10';

function postEuthanasia(client: TestClient, animalId: string, fields: object = {}) {
  return client.post(`/animals/${animalId}/euthanasia`, {
    date: TODAY,
    reason: 'Kidney failure',
    method: 'Intravenous injection',
    ...fields,
  });
}

function postCremation(client: TestClient, animalId: string, fields: object = {}) {
  return client.post(`/animals/${animalId}/cremation`, { date: TODAY, provider: 'Quiet Meadow', ...fields });
}

async function createEuthanasiaRecord(client: TestClient) {
  return getSuccessBody(postEuthanasia(client, (await createAnimal(client)).id));
}

describe('POST /animals/:id/euthanasia', () => {
  it('closes the stay and frees the kennel', async () => {
    const admin = await createTestClient();
    const { id } = await createAnimal(admin, { kennelId: (await createKennel(admin)).id });

    await postEuthanasia(createColleague(admin, 'vet'), id);

    expect(await getAnimal(admin, id)).toMatchObject({ status: 'deceased', kennelId: null });
  });

  it('names the recording user as authoriser and performer by default', async () => {
    const vet = await createTestClient({ role: 'vet' });

    const record = await createEuthanasiaRecord(vet);

    expect(record.authorisedBy).toEqual({ id: vet.user.id, name: 'Test vet' });
    expect(record).toMatchObject({ performedBy: 'Test vet', isOwnerRequested: false });
  });

  it.each(['staff', 'officer', 'coordinator', 'bookkeeper', 'volunteer'] as const)(
    'returns 403 for %s',
    async (role) => {
      const admin = await createTestClient();

      const response = await postEuthanasia(createColleague(admin, role), (await createAnimal(admin)).id);

      expect(response.status).toBe(403);
    },
  );

  it('refuses an authoriser who is not a vet or an admin', async () => {
    const admin = await createTestClient();
    const authorisedById = createColleague(admin, 'staff').user.id;

    const response = await postEuthanasia(admin, (await createAnimal(admin)).id, { authorisedById });

    expect(response.body.fieldErrors).toHaveProperty('authorisedById');
  });

  it('refuses an animal under a hold', async () => {
    const client = await createTestClient();
    const { id } = await createAnimal(client);
    await client.post(`/animals/${id}/holds`, { kind: 'court', reason: 'Evidence' });

    expect(await postEuthanasia(client, id)).toMatchObject({ status: 422, body: { code: 'active_hold' } });
  });

  it('refuses an animal that has already died', async () => {
    const client = await createTestClient();
    const { animal } = await createEuthanasiaRecord(client);

    expect(await postEuthanasia(client, animal.id)).toMatchObject({
      status: 422,
      body: { code: 'invalid_transition' },
    });
  });

  it('deducts the given and wasted amounts from the bottle', async () => {
    const client = await createTestClient();
    const { id: bottleId } = await createDrugBottle(client);
    const drugs = [{ bottleId, quantity: 4.1, wastedQuantity: 0.2, witness: 'Marco Reyes' }];

    const response = await postEuthanasia(client, (await createAnimal(client)).id, { drugs });

    expect(response.body.drugs).toMatchObject([{ drug: 'Pentobarbital', administeredQuantity: 4.1 }]);
    expect((await client.get(`/drug-bottles/${bottleId}`)).body.balance).toBe(95.7);
  });

  it('changes nothing when the balance of a bottle is insufficient', async () => {
    const client = await createTestClient();
    const { id: bottleId } = await createDrugBottle(client, { receivedQuantity: 3 });
    const { id } = await createAnimal(client);

    const response = await postEuthanasia(client, id, { drugs: [{ bottleId, quantity: 4 }] });

    expect(response.body.fieldErrors).toEqual({ 'drugs.0.quantity': 'Bottle 1 has 3 mL left' });
    expect(await getAnimal(client, id)).toMatchObject({ status: 'in_care' });
  });
});

describe('euthanasia records', () => {
  it('can be corrected', async () => {
    const client = await createTestClient();
    const { id, updatedAt } = await createEuthanasiaRecord(client);

    await client.patch(`/euthanasia-records/${id}`, { isOwnerRequested: true, updatedAt });

    expect((await client.get('/euthanasia-records')).body.items).toMatchObject([
      { id, isOwnerRequested: true },
    ]);
  });

  it('are voided with their outcome', async () => {
    const client = await createTestClient();
    const { id, outcomeId } = await createEuthanasiaRecord(client);

    await client.post(`/outcomes/${outcomeId}/void`, { reason: 'Wrong animal' });

    expect((await client.get(`/euthanasia-records/${id}`)).body).toMatchObject({
      voidedAt: expect.any(String),
      voidReason: 'Wrong animal',
      canRecordCremation: false,
    });
  });

  it('offer a cremation until one is recorded', async () => {
    const client = await createTestClient();
    const record = await createEuthanasiaRecord(client);

    await postCremation(client, record.animal.id);

    expect(record.canRecordCremation).toBe(true);
    expect((await client.get(`/euthanasia-records/${record.id}`)).body.canRecordCremation).toBe(false);
  });

  it('cannot be voided while the animal has a cremation record', async () => {
    const client = await createTestClient();
    const { animal, outcomeId } = await createEuthanasiaRecord(client);
    await postCremation(client, animal.id);

    const response = await client.post(`/outcomes/${outcomeId}/void`, { reason: 'Wrong animal' });

    expect(response).toMatchObject({ status: 422, body: { code: 'already_cremated' } });
  });
});

describe('cremations', () => {
  it('refuses a living animal', async () => {
    const client = await createTestClient();

    const response = await postCremation(client, (await createAnimal(client)).id);

    expect(response).toMatchObject({ status: 422, body: { code: 'not_deceased' } });
  });

  it.each(['2026-06-09', '2026-06-11'])('refuses the date %s for a death today', async (date) => {
    const client = await createTestClient();
    const { animal } = await createEuthanasiaRecord(client);

    expect((await postCremation(client, animal.id, { date })).body.fieldErrors).toHaveProperty('date');
  });

  it('accepts a second record only once the first is voided', async () => {
    const client = await createTestClient();
    const { animal } = await createEuthanasiaRecord(client);
    const { id } = await getSuccessBody(postCremation(client, animal.id));
    expect((await postCremation(client, animal.id)).body.code).toBe('already_cremated');

    await client.post(`/cremations/${id}/void`, { reason: 'Wrong provider' });

    expect((await postCremation(client, animal.id)).status).toBe(201);
  });

  it('records that the remains were returned later', async () => {
    const client = await createTestClient();
    const { animal } = await createEuthanasiaRecord(client);
    const { id, updatedAt } = await getSuccessBody(postCremation(client, animal.id));

    await client.patch(`/cremations/${id}`, { areRemainsReturned: true, updatedAt });

    expect((await client.get('/cremations')).body.items).toMatchObject([{ id, areRemainsReturned: true }]);
  });
});
