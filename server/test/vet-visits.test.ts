import { describe, expect, it } from 'vitest';
import { createAnimal, getAnimal } from './support/animals.ts';
import { adoptAnimal } from './support/outcomes.ts';
import { createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

const PAST_INSTANT = '2026-06-10T02:00:00.000Z';
const FUTURE_INSTANT = '2026-06-12T14:00:00.000Z';

async function setUpVisit(fields: object = {}) {
  const client = await createTestClient();
  const animal = await createAnimal(client, { sterilised: 'no' });
  const visit = await getSuccessBody(
    client.post('/vet-visits', { animalId: animal.id, startsAt: PAST_INSTANT, reason: 'Limping', ...fields }),
  );
  return { client, animal, visit };
}

function sendProcedure(client: TestClient, animalId: string, fields: object = {}) {
  return client.post(`/animals/${animalId}/procedures`, {
    kind: 'sterilisation',
    name: 'Neuter',
    date: '2026-06-10',
    ...fields,
  });
}

describe('vet visits', () => {
  it.each([
    [PAST_INSTANT, 'completed', '2026-06-09'],
    [FUTURE_INSTANT, 'planned', '2026-06-12'],
  ])('stores a visit at %s as %s on the local date %s', async (startsAt, status, date) => {
    const { visit } = await setUpVisit({ startsAt });

    expect(visit).toMatchObject({ status, date });
  });

  it('refuses to complete a visit on a later day', async () => {
    const { client, visit } = await setUpVisit({ startsAt: FUTURE_INSTANT });

    const response = await client.patch(`/vet-visits/${visit.id}`, {
      updatedAt: visit.updatedAt,
      status: 'completed',
    });

    expect(response.body.fieldErrors).toHaveProperty('startsAt');
  });

  it('adds the costs of its procedures to the total', async () => {
    const { client, animal, visit } = await setUpVisit({ costCents: 6500 });
    await sendProcedure(client, animal.id, { vetVisitId: visit.id, costCents: 12_000 });

    const response = await client.get(`/vet-visits/${visit.id}`);

    expect(response.body).toMatchObject({ costCents: 6500, totalCostCents: 18_500 });
  });

  it('refuses to cancel a visit that has a procedure', async () => {
    const { client, animal, visit } = await setUpVisit();
    await sendProcedure(client, animal.id, { vetVisitId: visit.id });

    const response = await client.patch(`/vet-visits/${visit.id}`, {
      updatedAt: visit.updatedAt,
      status: 'cancelled',
    });

    expect(response.body.code).toBe('visit_has_procedures');
  });

  it('is cancelled by an adoption and restored when that is voided', async () => {
    const { client, animal, visit } = await setUpVisit({ startsAt: FUTURE_INSTANT });
    const getStatus = async () => (await client.get(`/vet-visits/${visit.id}`)).body.status;

    const outcome = await adoptAnimal(client, animal.id);
    const statusAfterAdoption = await getStatus();
    await client.post(`/outcomes/${outcome.id}/void`, { reason: 'Wrong animal' });

    expect([statusAfterAdoption, await getStatus()]).toEqual(['cancelled', 'planned']);
  });

  it('keeps an archived office on its visit', async () => {
    const { client, visit } = await setUpVisit();
    const office = await getSuccessBody(client.post('/vet-offices', { name: 'Riverside Clinic' }));
    await client.patch(`/vet-visits/${visit.id}`, { updatedAt: visit.updatedAt, vetOfficeId: office.id });

    await client.delete(`/vet-offices/${office.id}`);

    expect((await client.get('/vet-offices')).body.items).toEqual([]);
    expect((await client.get('/vet-visits')).body.items).toMatchObject([
      { vetOffice: { name: 'Riverside Clinic' } },
    ]);
  });

  it('cancels the visits planned for after an outcome that is entered late', async () => {
    const { client, animal, visit } = await setUpVisit({ startsAt: FUTURE_INSTANT });
    client.server.clock.advance({ days: 4 });

    await adoptAnimal(client, animal.id, { date: '2026-06-11' });

    expect((await client.get(`/vet-visits/${visit.id}`)).body.status).toBe('cancelled');
  });
});

describe('procedures', () => {
  it.each([
    ['sterilisation', 'yes'],
    ['surgery', 'no'],
  ])('leaves the profile after a %s with sterilised %j', async (kind, sterilised) => {
    const { client, animal } = await setUpVisit();

    await sendProcedure(client, animal.id, { kind });

    expect(await getAnimal(client, animal.id)).toMatchObject({ sterilised });
  });

  it('restores the profile when every sterilisation record is archived', async () => {
    const { client, animal } = await setUpVisit();
    const records = [
      await getSuccessBody(sendProcedure(client, animal.id)),
      await getSuccessBody(sendProcedure(client, animal.id)),
    ];

    for (const { id } of records) await client.delete(`/procedures/${id}`);

    expect(await getAnimal(client, animal.id)).toMatchObject({ sterilised: 'no' });
  });

  it('restores the profile when a sterilisation is corrected to another kind', async () => {
    const { client, animal } = await setUpVisit();
    const { id, updatedAt } = await getSuccessBody(sendProcedure(client, animal.id));

    await client.patch(`/procedures/${id}`, { updatedAt, kind: 'surgery' });

    expect(await getAnimal(client, animal.id)).toMatchObject({ sterilised: 'no' });
  });

  it("refuses another animal's visit", async () => {
    const { client, visit } = await setUpVisit();

    const response = await sendProcedure(client, (await createAnimal(client)).id, { vetVisitId: visit.id });

    expect(response.body.fieldErrors).toHaveProperty('vetVisitId');
  });

  it('refuses a cancelled visit', async () => {
    const { client, animal, visit } = await setUpVisit({ status: 'cancelled' });

    const response = await sendProcedure(client, animal.id, { vetVisitId: visit.id });

    expect(response.body.fieldErrors).toHaveProperty('vetVisitId');
  });

  it('refuses a future date', async () => {
    const { client, animal } = await setUpVisit();

    const response = await sendProcedure(client, animal.id, { date: '2026-06-11' });

    expect(response.body.fieldErrors).toHaveProperty('date');
  });
});
