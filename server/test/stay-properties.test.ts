import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createAnimal, getAnimal } from './support/animals.ts';
import { createKennel } from './support/kennels.ts';
import { sendSignature } from './support/outcomes.ts';
import { createPerson } from './support/people.ts';
import { createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';
import { createTestServer, type TestServer } from './support/test-server.ts';

const TODAY = '2026-06-10';
const ANIMAL_COUNT = 3;
const REASON = { reason: 'Entered by mistake' };

interface EventTarget {
  client: TestClient;
  animalId: string;
  otherAnimalId: string;
  kennelId: string;
  personId: string;
}

function selectValues(client: TestClient, query: string, id = client.orgId): unknown[] {
  return client.server.db.$client.prepare(query).pluck().all(id);
}

/** Returns `column` of the animal's latest row that satisfies `condition`, or an id that no record has. */
function selectLatest(
  { client, animalId }: EventTarget,
  table: string,
  condition: string,
  column = 'id',
): string {
  const query = `select ${column} from ${table} where animal_id = ? and ${condition} order by rowid desc`;
  return String(selectValues(client, query, animalId)[0] ?? animalId);
}

function defineOutcomeEvent(type: string) {
  return ({ client, animalId, personId }: EventTarget) =>
    client.post('/outcomes', { animalId, personId, type });
}

const EVENTS: Record<string, (target: EventTarget) => ReturnType<TestClient['post']>> = {
  adoption: defineOutcomeEvent('adoption'),
  foster: defineOutcomeEvent('foster'),
  rescue: defineOutcomeEvent('rescue'),
  returnToOwner: defineOutcomeEvent('return_to_owner'),
  returnToField: defineOutcomeEvent('return_to_field'),
  lostInCare: defineOutcomeEvent('lost_in_care'),
  diedInCare: defineOutcomeEvent('died_in_care'),
  litterFoster: ({ client, animalId, otherAnimalId, personId }) =>
    client.post('/outcomes', { animalId, personId, type: 'foster', additionalAnimalIds: [otherAnimalId] }),
  euthanasia: ({ client, animalId }) =>
    client.post(`/animals/${animalId}/euthanasia`, {
      date: TODAY,
      reason: 'Untreatable',
      method: 'Injection',
    }),
  signature: (target) =>
    sendSignature(target.client, selectLatest(target, 'outcomes', 'contract_id is not null', 'contract_id')),
  cancellation: (target) =>
    target.client.post(`/outcomes/${selectLatest(target, 'outcomes', 'true')}/cancel`),
  fosterEnd: (target) =>
    target.client.post(`/outcomes/${selectLatest(target, 'outcomes', "type = 'foster'")}/end`, {
      kennelId: target.kennelId,
    }),
  outcomeVoid: (target) =>
    target.client.post(`/outcomes/${selectLatest(target, 'outcomes', "status = 'completed'")}/void`, REASON),
  intakeVoid: (target) =>
    target.client.post(`/stays/${selectLatest(target, 'stays', 'previous_status is not null')}/void`, REASON),
  reintake: ({ client, animalId, kennelId }) =>
    client.post(`/animals/${animalId}/stays`, { intakeType: 'stray', kennelId }),
  adoptionReturn: ({ client, animalId, kennelId }) =>
    client.post(`/animals/${animalId}/adoption-returns`, { kennelId }),
  adoptable: ({ client, animalId }) => client.put(`/animals/${animalId}/adoptability`, { isAdoptable: true }),
  kennelMove: ({ client, animalId, kennelId }) =>
    client.post(`/animals/${animalId}/kennel-moves`, { kennelId }),
  task: ({ client, animalId }) =>
    client.post('/tasks', { animalId, title: 'Bath', dueAt: `${TODAY}T20:00:00Z` }),
  medication: ({ client, animalId }) =>
    client.post(`/animals/${animalId}/medications`, {
      drug: 'Amoxicillin',
      dose: '1 tablet',
      everyHours: 12,
      startDate: TODAY,
      firstDoseTime: '08:00',
    }),
};

/** Sequences that reach the states which independent events rarely do. */
const EVENT_SEQUENCES = [
  ['adoptable', 'adoption', 'signature'],
  ['adoptable', 'adoption', 'signature', 'adoptionReturn'],
  ['foster', 'signature'],
  ['medication', 'task', 'kennelMove'],
  ['outcomeVoid', 'reintake'],
];

const stepArbitrary = fc.record({
  eventNames: fc.constantFrom(...Object.keys(EVENTS).map((name) => [name]), ...EVENT_SEQUENCES),
  animalIndex: fc.nat(ANIMAL_COUNT - 1),
  kennelIndex: fc.nat(1),
});

const OPEN_STAY_COUNT =
  '(select count(*) from stays where animal_id = animals.id and outcome_date is null and voided_at is null)';

/** Each query selects the rows of one organisation that violate an invariant. */
const VIOLATION_QUERIES = {
  'one open stay for a current animal, otherwise none': `select id from animals where org_id = ?
    and ${OPEN_STAY_COUNT} <> (status in ('in_care', 'adoptable', 'fostered'))`,
  'no kennel over capacity': `select id from kennels where org_id = ?
    and capacity < (select count(*) from animals where kennel_id = kennels.id)`,
  'no kennel for an animal that has left': `select id from animals where org_id = ?
    and kennel_id is not null and status not in ('in_care', 'adoptable')`,
  'one active foster for a fostered animal, otherwise none': `select id from animals where org_id = ?
    and (status = 'fostered') <> (select count(*) from outcomes where animal_id = animals.id
      and type = 'foster' and outcomes.status = 'completed' and end_date is null)`,
  'no pending outcome without an open stay': `select outcomes.id from outcomes join stays on stays.id = stay_id
    where outcomes.org_id = ? and status = 'pending' and (outcome_date is not null or stays.voided_at is not null)`,
  'no open task but the check-ins of an adoption after a stay': `select title from tasks
    join animals on animals.id = tasks.animal_id left join workflow_steps on workflow_steps.id = step_id
    where tasks.org_id = ? and tasks.status in ('open', 'in_progress') and ${OPEN_STAY_COUNT} = 0
    and not (animals.status = 'adopted' and is_follow_up_step is true)`,
};

async function createShelter(server: TestServer) {
  const client = await createTestClient({ server });
  const animals = await Promise.all(Array.from({ length: ANIMAL_COUNT }, () => createAnimal(client)));
  return {
    client,
    animals,
    kennels: [await createKennel(client), await createKennel(client)],
    person: await createPerson(client),
  };
}

async function assertInvariants({ client, animalId }: EventTarget): Promise<void> {
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES))
    expect(selectValues(client, query), invariant).toEqual([]);
  if ((await getAnimal(client, animalId)).latestStay.outcomeDate === null) return;
  const doses = await getSuccessBody(
    client.get('/doses', { animalId, startDate: TODAY, endDate: '2026-06-12' }),
  );
  expect(doses.items).not.toContainEqual(expect.objectContaining({ status: 'due' }));
}

it('keeps stays, kennels, tasks and doses consistent under any sequence of events', async () => {
  const server = await createTestServer();
  const acceptedEventNames = new Set<string>();

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
    async (steps) => {
      const { client, animals, kennels, person } = await createShelter(server);
      const countWrites = () => selectValues(client, 'select count(*) from audit_entries where org_id = ?');
      for (const { eventNames, animalIndex, kennelIndex } of steps) {
        const target = {
          client,
          animalId: animals[animalIndex].id,
          otherAnimalId: animals[(animalIndex + 1) % ANIMAL_COUNT].id,
          kennelId: kennels[kennelIndex].id,
          personId: person.id,
        };
        for (const eventName of eventNames) {
          // A task added after the animal has left belongs to no stay and is meant to remain open.
          if (eventName === 'task' && (await getAnimal(client, target.animalId)).latestStay.outcomeDate)
            continue;
          const writeCount = countWrites();
          const response = await EVENTS[eventName](target);
          if (response.ok) {
            acceptedEventNames.add(eventName);
            await assertInvariants(target);
          } else {
            expect([404, 422], response.text).toContain(response.status);
            expect(countWrites()).toEqual(writeCount);
          }
        }
      }
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 25 });
  expect(acceptedEventNames).toEqual(new Set(Object.keys(EVENTS)));
});
