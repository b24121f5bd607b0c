import { describe, expect, it } from 'vitest';
import { assertNoBlockingHold } from '../src/modules/holds/active-holds.ts';
import { expireHolds } from '../src/modules/holds/holds.jobs.ts';
import { HOLD_KINDS } from '../src/modules/holds/holds.tables.ts';
import { createAdoptableAnimal, createAnimal, getAnimal } from './support/animals.ts';
import { createHold } from './support/holds.ts';
import { updateOrganisation } from './support/organisations.ts';
import { completeOutcome } from './support/outcomes.ts';
import { createPerson } from './support/people.ts';
import { completeStep } from './support/tasks.ts';
import { createColleague, createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

async function listHolds(client: TestClient, animalId: string) {
  return (await getSuccessBody(client.get(`/animals/${animalId}/holds`))).items;
}

async function createHeldAnimal(holdFields: object = {}) {
  const client = await createTestClient();
  const { id: animalId } = await createAdoptableAnimal(client);
  return { client, animalId, hold: await createHold(client, animalId, holdFields) };
}

describe('the automatic stray hold', () => {
  it.each([
    [{ strayHoldDays: 3 }, '2026-06-13'],
    [{ strayHoldDays: 3, strayHoldWeekdays: [1, 2, 3, 4, 5] }, '2026-06-15'],
  ])('ends per %j for an intake on a Wednesday', async (settings, endDate) => {
    const client = await createTestClient();
    await updateOrganisation(client, settings);

    const { id } = await createAnimal(client, { intakeType: 'stray' });

    expect(await listHolds(client, id)).toMatchObject([{ kind: 'stray', status: 'active', endDate }]);
  });

  it.each([
    [null, 'stray'],
    [0, 'stray'],
    [3, 'surrender'],
  ])(
    'is not placed when strayHoldDays is %j and the intake type is %s',
    async (strayHoldDays, intakeType) => {
      const client = await createTestClient();
      await updateOrganisation(client, { strayHoldDays });

      const { id } = await createAnimal(client, { intakeType });

      expect(await listHolds(client, id)).toEqual([]);
    },
  );
});

describe('POST /animals/:id/holds', () => {
  it('ends a bite quarantine 10 days after the bite', async () => {
    const { hold } = await createHeldAnimal({ kind: 'bite', startDate: '2026-06-07' });

    expect(hold.endDate).toBe('2026-06-17');
  });

  it.each([
    [{ startDate: '2026-06-11' }, 'startDate'],
    [{ startDate: '2026-06-09', endDate: '2026-06-08' }, 'endDate'],
  ])('returns a field error for %j', async (dates, field) => {
    const client = await createTestClient();
    const { id } = await createAnimal(client);

    const response = await client.post(`/animals/${id}/holds`, {
      kind: 'bite',
      reason: 'Bit a visitor',
      ...dates,
    });

    expect(response.body.fieldErrors).toHaveProperty(field);
  });

  it('refuses a deceased animal', async () => {
    const client = await createTestClient();
    const { id } = await createAnimal(client, { isDeadOnArrival: true });

    const response = await client.post(`/animals/${id}/holds`, { kind: 'court', reason: 'Evidence' });

    expect(response.body.code).toBe('animal_deceased');
  });
});

describe('an active hold', () => {
  it.each(HOLD_KINDS)(
    'of kind %s refuses adoption, transfer, return to field and euthanasia',
    async (kind) => {
      const { client, animalId } = await createHeldAnimal({ kind });

      for (const outcomeType of ['adoption', 'rescue', 'return_to_field', 'euthanasia'] as const)
        expect(() => assertNoBlockingHold(client.getContext(), animalId, outcomeType)).toThrow(/is under a/);
    },
  );

  it('of kind court refuses a return to owner and names the hold', async () => {
    const { client, animalId, hold } = await createHeldAnimal({ kind: 'court' });
    const { id: personId } = await createPerson(client);

    const response = await client.post('/outcomes', { animalId, personId, type: 'return_to_owner' });

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'active_hold', details: { holdId: hold.id } },
    });
  });

  it("lasts through its end date in the organisation's timezone", async () => {
    const { client, animalId } = await createHeldAnimal({ endDate: '2026-06-10' });

    client.server.clock.setTime('2026-06-11T03:59:00Z');
    expect((await getAnimal(client, animalId)).isOnHold).toBe(true);

    client.server.clock.setTime('2026-06-11T04:00:00Z');
    expect((await getAnimal(client, animalId)).isOnHold).toBe(false);
  });

  it('shows a volunteer only that it exists', async () => {
    const { client, animalId } = await createHeldAnimal({ kind: 'court', reason: 'Neglect case' });
    const volunteer = createColleague(client, 'volunteer');

    const animal = await getAnimal(volunteer, animalId);
    const timeline = await getSuccessBody(volunteer.get(`/animals/${animalId}/timeline`));

    expect(animal.isOnHold).toBe(true);
    expect(JSON.stringify([animal, timeline])).not.toMatch(/court|neglect/i);
    expect((await volunteer.get(`/animals/${animalId}/holds`)).status).toBe(403);
  });

  it.each([
    ['stray', 'stay_closed'],
    ['bite', 'active'],
  ])('of kind %s has status %s after a return to owner', async (kind, status) => {
    const { client, animalId } = await createHeldAnimal({ kind });

    await completeOutcome(client, animalId, { type: 'return_to_owner' });

    expect(await listHolds(client, animalId)).toMatchObject([{ status }]);
  });

  it('is restored when the outcome that ended it is voided', async () => {
    const { client, animalId } = await createHeldAnimal({ kind: 'stray' });
    const outcome = await completeOutcome(client, animalId, { type: 'return_to_owner' });

    await getSuccessBody(client.post(`/outcomes/${outcome.id}/void`, { reason: 'Wrong owner' }));

    expect(await listHolds(client, animalId)).toMatchObject([{ status: 'active', endedAt: null }]);
  });
});

describe('changing a hold', () => {
  it('extends the end date', async () => {
    const { client, hold } = await createHeldAnimal({ endDate: '2026-06-12' });

    const response = await client.patch(`/holds/${hold.id}`, {
      endDate: '2026-06-20',
      updatedAt: hold.updatedAt,
    });

    expect(response.body.endDate).toBe('2026-06-20');
  });

  it('refuses a past end date, which would release it without a reason', async () => {
    const { client, hold } = await createHeldAnimal();

    const response = await client.patch(`/holds/${hold.id}`, {
      endDate: '2026-06-09',
      updatedAt: hold.updatedAt,
    });

    expect(response.body.fieldErrors).toHaveProperty('endDate');
  });

  it('releases it once, keeping the reason', async () => {
    const { client, animalId, hold } = await createHeldAnimal();

    await client.post(`/holds/${hold.id}/release`, { reason: 'Recovered' });
    const repeatedResponse = await client.post(`/holds/${hold.id}/release`, { reason: 'Again' });

    expect(await listHolds(client, animalId)).toMatchObject([
      { status: 'released', releaseReason: 'Recovered' },
    ]);
    expect(repeatedResponse.body.code).toBe('hold_ended');
  });
});

describe('expireHolds', () => {
  it('notifies once after the last day', async () => {
    const { client, animalId } = await createHeldAnimal({ kind: 'stray', endDate: '2026-06-10' });
    expireHolds(client.getContext());
    expect((await client.get('/notifications')).body.items).toEqual([]);
    client.server.clock.advance({ days: 1 });

    expireHolds(client.getContext());
    expireHolds(client.getContext());

    expect((await client.get('/notifications')).body.items).toMatchObject([
      { kind: 'hold_ended', title: 'Stray hold ended for Biscuit', link: { type: 'animal', id: animalId } },
    ]);
  });

  it('dates the move to the next step from the end of the hold after downtime', async () => {
    const { client, animalId } = await createHeldAnimal({ endDate: '2026-06-11' });
    await completeStep(client, animalId, 'Intake');
    client.server.clock.advance({ days: 5 });

    expireHolds(client.getContext());

    expect((await client.get('/workflow/board')).body.items).toMatchObject([
      { dayCount: 3, nextTask: { title: 'Vet exam' } },
    ]);
  });
});
