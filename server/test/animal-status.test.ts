import fc from 'fast-check';
import { expect, it } from 'vitest';
import { runInTransaction } from '../src/db/connection.ts';
import { getRecord } from '../src/db/records.ts';
import type { AnimalStatus } from '../src/modules/animals/animal-enums.ts';
import { changeAnimalStatus, type StatusEvent } from '../src/modules/animals/animal-status.ts';
import { createOwnedAnimal } from '../src/modules/animals/animals.service.ts';
import { animals } from '../src/modules/animals/animals.tables.ts';
import { listValidStays } from '../src/modules/animals/stays.service.ts';
import { recordReintake } from '../src/modules/intake/intake.service.ts';
import { createAnimal } from './support/animals.ts';
import { createKennel } from './support/kennels.ts';
import { createTestClient } from './support/test-client.ts';

type Transitions = Partial<Record<StatusEvent, AnimalStatus | 'previous'>>;

const FROM_OPEN_STAY: Transitions = {
  rescue: 'transferred',
  return_to_owner: 'returned',
  return_to_field: 'returned',
  lost_in_care: 'missing',
  died_in_care: 'deceased',
  euthanasia: 'deceased',
};
const FROM_CLOSED_STAY: Transitions = { intake: 'in_care', void_outcome: 'in_care' };

const EXPECTED_TRANSITIONS: Record<AnimalStatus, Transitions> = {
  in_care: {
    ...FROM_OPEN_STAY,
    mark_adoptable: 'adoptable',
    foster: 'fostered',
    dead_on_arrival: 'deceased',
    void_intake: 'previous',
  },
  adoptable: {
    ...FROM_OPEN_STAY,
    unmark_adoptable: 'in_care',
    foster: 'fostered',
    adoption: 'adopted',
    void_intake: 'previous',
  },
  fostered: { ...FROM_OPEN_STAY, end_foster: 'in_care', adoption: 'adopted', void_outcome: 'in_care' },
  adopted: FROM_CLOSED_STAY,
  transferred: FROM_CLOSED_STAY,
  returned: FROM_CLOSED_STAY,
  missing: FROM_CLOSED_STAY,
  deceased: { void_outcome: 'in_care' },
  owned: { intake: 'in_care' },
};

const EVENTS = Object.values(EXPECTED_TRANSITIONS).flatMap(
  (transitions) => Object.keys(transitions) as StatusEvent[],
);

it('keeps status, stays and kennel consistent through any sequence of events', async () => {
  const client = await createTestClient();
  const kennel = await createKennel(client, { capacity: 500 });
  const context = client.getContext();
  const applyEvent = (animalId: string, event: StatusEvent) =>
    runInTransaction(context.db, () =>
      event === 'intake'
        ? recordReintake(context, animalId, { intakeType: 'stray', kennelId: kennel.id })
        : changeAnimalStatus(context, animalId, event),
    );

  const property = fc.property(
    fc.array(fc.constantFrom(...EVENTS), { minLength: 30, maxLength: 40 }),
    (events) => {
      const { id } = createOwnedAnimal(context, { species: 'dog' });
      const statusesBeforeIntake: AnimalStatus[] = [];
      for (const event of events) {
        const { status } = getRecord(context, animals, id);
        const target = EXPECTED_TRANSITIONS[status][event];
        if (!target) {
          expect(() => applyEvent(id, event)).toThrow(
            expect.objectContaining({ code: 'invalid_transition' }),
          );
          continue;
        }
        if (event === 'intake') statusesBeforeIntake.push(status);

        applyEvent(id, event);

        const animal = getRecord(context, animals, id);
        const validStays = listValidStays(context, id);
        const isOnSite = animal.status === 'in_care' || animal.status === 'adoptable';
        expect(animal.status).toBe(target === 'previous' ? statusesBeforeIntake.pop() : target);
        expect(validStays).toHaveLength(statusesBeforeIntake.length);
        expect(validStays.filter((stay) => !stay.outcomeDate)).toHaveLength(
          isOnSite || animal.status === 'fostered' ? 1 : 0,
        );
        if (!isOnSite || event === 'void_outcome') expect(animal.kennelId).toBeNull();
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 25 });
});

it('archives an animal whose first intake is voided', async () => {
  const client = await createTestClient();
  const { id } = await createAnimal(client);

  changeAnimalStatus(client.getContext(), id, 'void_intake', { reason: 'Entered twice' });

  expect((await client.get('/animals')).body.items).toEqual([]);
  expect((await client.post(`/animals/${id}/stays`, { intakeType: 'stray' })).status).toBe(422);
});

it.each(['2026-06-04', '2026-06-11'])(
  'refuses the outcome date %s for a stay from 5 June to today',
  async (date) => {
    const client = await createTestClient();
    const { id } = await createAnimal(client, { intakeDate: '2026-06-05' });

    expect(() => changeAnimalStatus(client.getContext(), id, 'rescue', { date })).toThrow(
      expect.objectContaining({ code: 'validation_failed' }),
    );
  },
);
