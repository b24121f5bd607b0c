import { describe, expect, it } from 'vitest';
import { createAdoptableAnimal, createAnimal, getAnimal } from './support/animals.ts';
import { createKennel } from './support/kennels.ts';
import { adoptAnimal, completeOutcome, getOutcome, sendSignature, startOutcome } from './support/outcomes.ts';
import { createPerson } from './support/people.ts';
import { createColleague, createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

async function createAdoptionBody(client: TestClient, personFields: object = {}) {
  const animal = await createAdoptableAnimal(client);
  return { animalId: animal.id, type: 'adoption', personId: (await createPerson(client, personFields)).id };
}

describe('POST /outcomes', () => {
  it("starts a pending adoption at the animal's fee and changes no status", async () => {
    const client = await createTestClient({ role: 'coordinator' });
    const animal = await createAdoptableAnimal(client, { adoptionFeeCents: 8500 });

    const outcome = await startOutcome(client, animal.id);

    expect(outcome).toMatchObject({ status: 'pending', contract: { totalCents: 8500, pdfKey: null } });
    expect((await getAnimal(client, animal.id)).status).toBe('adoptable');
  });

  it.each([
    ['adoption', 'adopted', ['adopter']],
    ['foster', 'fostered', ['foster']],
    ['rescue', 'transferred', ['rescue_partner']],
    ['return_to_owner', 'returned', ['owner']],
    ['return_to_field', 'returned', []],
    ['lost_in_care', 'missing', []],
    ['died_in_care', 'deceased', []],
  ])('completes %s as %s', async (type, status, roles) => {
    const client = await createTestClient();
    const animal = await createAdoptableAnimal(client, { kennelId: (await createKennel(client)).id });
    const person = await createPerson(client);

    await completeOutcome(client, animal.id, { type, personId: person.id });

    expect(await getAnimal(client, animal.id)).toMatchObject({ status, kennelId: null });
    expect((await client.get(`/people/${person.id}`)).body.roles).toEqual(roles);
  });

  it('refuses to adopt out an animal that is not adoptable', async () => {
    const client = await createTestClient();
    const body = { ...(await createAdoptionBody(client)), animalId: (await createAnimal(client)).id };

    expect((await client.post('/outcomes', body)).body.code).toBe('invalid_transition');
  });

  it('accepts one of two simultaneous adoptions and names it to the other', async () => {
    const client = await createTestClient();
    const body = await createAdoptionBody(client);

    const responses = await Promise.all([client.post('/outcomes', body), client.post('/outcomes', body)]);

    const [accepted, refused] = responses.sort((first, second) => first.status - second.status);
    expect(refused.body).toEqual({
      code: 'outcome_pending',
      message: 'Biscuit already has a pending adoption with Sam Rivera. Finish or cancel it first.',
      details: { outcomeId: accepted.body.id },
    });
  });

  it.each([
    ['date', '2026-06-11'],
    ['date', '2026-06-09'],
    ['personId', undefined],
    ['type', 'euthanasia'],
    ['type', 'dead_on_arrival'],
  ])('refuses %s %s', async (field, value) => {
    const client = await createTestClient();

    const response = await client.post('/outcomes', {
      ...(await createAdoptionBody(client)),
      [field]: value,
    });

    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it('refuses a template of another type', async () => {
    const client = await createTestClient();
    const [template] = (await client.get('/contract-templates', { type: 'foster' })).body.items;

    const response = await client.post('/outcomes', {
      ...(await createAdoptionBody(client)),
      templateId: template.id,
    });

    expect(response.body.fieldErrors).toHaveProperty('templateId');
  });

  it.each([
    ['medical', 'adoption', 422],
    ['medical', 'rescue', 422],
    ['medical', 'return_to_field', 422],
    ['medical', 'return_to_owner', 201],
    ['court', 'return_to_owner', 422],
    ['court', 'foster', 201],
    ['court', 'died_in_care', 201],
  ])('under a %s hold answers %s with %i', async (kind, type, expectedStatus) => {
    const client = await createTestClient();
    const body = await createAdoptionBody(client);
    await getSuccessBody(client.post(`/animals/${body.animalId}/holds`, { kind, reason: 'Under review' }));

    expect((await client.post('/outcomes', { ...body, type })).status).toBe(expectedStatus);
  });

  it.each([
    ['adoption', 403],
    ['foster', 403],
    ['rescue', 403],
    ['return_to_owner', 201],
  ])("answers a caretaker's %s with %i", async (type, expectedStatus) => {
    const client = await createTestClient({ role: 'staff' });

    expect((await client.post('/outcomes', { ...(await createAdoptionBody(client)), type })).status).toBe(
      expectedStatus,
    );
  });
});

describe('a restricted person', () => {
  it('is refused without revealing the offender tag to a coordinator', async () => {
    const admin = await createTestClient();
    const body = await createAdoptionBody(admin, { roles: ['offender'] });

    const response = await createColleague(admin, 'coordinator').post('/outcomes', body);

    expect(response.body.code).toBe('person_restricted');
    expect(response.text).not.toMatch(/offender/i);
    expect((await admin.post('/outcomes', body)).body.message).toContain('offender');
  });

  it('can be overridden by an admin only', async () => {
    const admin = await createTestClient();
    const coordinator = createColleague(admin, 'coordinator');
    const body = {
      ...(await createAdoptionBody(admin, { roles: ['offender'] })),
      overrideReason: 'Case dismissed',
    };

    expect((await coordinator.post('/outcomes', body)).status).toBe(403);
    const { contract } = await getSuccessBody(admin.post('/outcomes', body));

    expect(contract.overrideReason).toBe('Case dismissed');
    expect(await getSuccessBody(sendSignature(coordinator, contract.id))).not.toHaveProperty(
      'overrideReason',
    );
  });
});

describe('a contract for several animals', () => {
  async function startLitterFoster(client: TestClient) {
    const litter = { species: 'cat', intakeType: 'born', members: [{ name: 'Ink' }, { name: 'Ash' }] };
    const [first, second] = (await getSuccessBody(client.post('/litters', litter))).animals;
    const outcome = await startOutcome(client, first.id, {
      type: 'foster',
      additionalAnimalIds: [second.id, first.id],
    });
    return { first, second, outcome };
  }

  it('completes with one signature and is filed under each animal', async () => {
    const client = await createTestClient();
    const { second, outcome } = await startLitterFoster(client);

    const contract = await getSuccessBody(sendSignature(client, outcome.contract.id));

    expect(contract.body).toContain('give Ink and Ash a safe temporary home');
    expect((await client.get('/outcomes/counts')).body).toEqual({
      pendingCount: 0,
      fosteredCount: 2,
      fosterHomeCount: 1,
    });
    expect((await client.get('/files', { animalId: second.id })).body.items).toHaveLength(1);
  });

  it('is cancelled as a whole', async () => {
    const client = await createTestClient();
    const { outcome } = await startLitterFoster(client);

    const response = await client.post(`/outcomes/${outcome.id}/cancel`);

    expect(response.body).toMatchObject({ status: 'cancelled', relatedOutcomes: [{ status: 'cancelled' }] });
    expect((await sendSignature(client, outcome.contract.id)).body.code).toBe('invalid_transition');
  });

  it("is cancelled when one animal's stay closes", async () => {
    const client = await createTestClient();
    const { second, outcome } = await startLitterFoster(client);

    await completeOutcome(client, second.id, { type: 'died_in_care' });

    expect((await getOutcome(client, outcome.id)).status).toBe('cancelled');
  });

  it('proposes the littermates', async () => {
    const client = await createTestClient();
    const { first, second } = await startLitterFoster(client);

    const response = await client.get(`/animals/${first.id}/outcome-defaults`, { type: 'rescue' });

    expect(response.body.littermates).toMatchObject([{ id: second.id }]);
  });
});

describe('GET /outcomes', () => {
  it('lists every status without a filter, and filters by animal and person', async () => {
    const client = await createTestClient();
    const pending = await startOutcome(client, (await createAdoptableAnimal(client)).id);
    const { id, animal, person } = await adoptAnimal(client, (await createAnimal(client)).id);

    expect((await client.get('/outcomes')).body.items).toMatchObject([{ id: pending.id }, { id }]);
    expect((await client.get('/outcomes', { animalId: animal.id })).body.items).toMatchObject([{ id }]);
    expect((await client.get('/outcomes', { personId: person.id })).body.items).toMatchObject([{ id }]);
  });
});
