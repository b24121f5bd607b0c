import { describe, expect, it } from 'vitest';
import { createAnimal, getAnimal } from './support/animals.ts';
import { createKennel } from './support/kennels.ts';
import { adoptAnimal, fosterAnimal, getOutcome } from './support/outcomes.ts';
import { createPerson } from './support/people.ts';
import { createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

describe('a foster', () => {
  async function startFoster(client: TestClient, fields: object = {}) {
    const animal = await createAnimal(client, { intakeDate: '2026-05-01' });
    return fosterAnimal(client, animal.id, { date: '2026-06-01', ...fields });
  }

  it('ends with the animal in care in the chosen kennel', async () => {
    const client = await createTestClient();
    const foster = await startFoster(client);
    const kennel = await createKennel(client);

    const response = await client.post(`/outcomes/${foster.id}/end`, { kennelId: kennel.id });

    expect(response.body).toMatchObject({ endDate: '2026-06-10', fosterDayCount: 9, isActiveFoster: false });
    expect(await getAnimal(client, foster.animal.id)).toMatchObject({
      status: 'in_care',
      kennelId: kennel.id,
    });
    expect((await client.post(`/outcomes/${foster.id}/end`)).body.code).toBe('invalid_transition');
  });

  it('cannot end before it began', async () => {
    const client = await createTestClient();
    const foster = await startFoster(client);

    expect(
      (await client.post(`/outcomes/${foster.id}/end`, { date: '2026-05-31' })).body.fieldErrors,
    ).toHaveProperty('date');
  });

  it('is ended by an adoption, for which the carer is proposed', async () => {
    const client = await createTestClient();
    const foster = await startFoster(client);
    const defaults = await getSuccessBody(
      client.get(`/animals/${foster.animal.id}/outcome-defaults`, { type: 'adoption' }),
    );

    const adoption = await adoptAnimal(client, foster.animal.id, { personId: defaults.person.id });

    expect(adoption.person).toEqual(foster.person);
    expect((await getOutcome(client, foster.id)).endDate).toBe('2026-06-10');
  });

  it('is not listed for adoption until that is chosen', async () => {
    const client = await createTestClient();
    const { id, updatedAt, isKeptListed } = await startFoster(client);

    const response = await client.patch(`/outcomes/${id}`, { updatedAt, isKeptListed: true });

    expect([isKeptListed, response.body.isKeptListed]).toEqual([false, true]);
  });

  it('is listed by carer, apart from completed outcomes', async () => {
    const client = await createTestClient();
    for (const name of ['Zoë Park', 'Alan Kim'])
      await startFoster(client, { personId: (await createPerson(client, { name })).id });

    const firstPage = await getSuccessBody(client.get('/outcomes', { view: 'fostering', limit: 1 }));
    const secondPage = await getSuccessBody(
      client.get('/outcomes', { view: 'fostering', cursor: firstPage.nextCursor }),
    );

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { person: { name: 'Alan Kim' }, fosterDayCount: 9 },
      { person: { name: 'Zoë Park' } },
    ]);
    expect((await client.get('/outcomes', { view: 'completed' })).body.items).toEqual([]);
  });

  it('that has ended refuses an outcome before its start, and is shortened by one within it', async () => {
    const client = await createTestClient();
    const { id: animalId } = await createAnimal(client, { intakeDate: '2026-05-01' });
    const foster = await fosterAnimal(client, animalId, { date: '2026-06-01' });
    await getSuccessBody(client.post(`/outcomes/${foster.id}/end`));
    const recordDeath = (date: string) => client.post('/outcomes', { animalId, type: 'died_in_care', date });

    expect((await recordDeath('2026-05-31')).body.fieldErrors).toHaveProperty('date');

    await getSuccessBody(recordDeath('2026-06-08'));
    expect((await getOutcome(client, foster.id)).endDate).toBe('2026-06-08');
  });
});
