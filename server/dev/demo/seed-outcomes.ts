import { countDaysBetween } from '../../src/lib/dates.ts';
import { createOutcome } from '../../src/modules/outcomes/outcomes.service.ts';
import { listCurrentAnimals, listDemoContacts } from './demo-lookups.ts';
import { completeDemoOutcome } from './demo-outcomes.ts';
import type { DemoShelter } from './demo-shelter.ts';

const FOSTER_HOME_COUNT = 5;
const PENDING_ADOPTION_COUNT = 2;

/** Fosters the current animals that have no kennel, each litter under one contract, and starts two adoptions. */
export async function seedOutcomes({ random, getContext, getDate }: DemoShelter): Promise<void> {
  const context = getContext('coordinator');
  const { volunteers, residents } = listDemoContacts(context);
  const currentAnimals = listCurrentAnimals(context);
  const unhousedAnimals = currentAnimals.filter((animal) => animal.kennelId === null);
  const groupIds = new Set(unhousedAnimals.map((animal) => animal.litterId ?? animal.id));

  for (const [index, groupId] of [...groupIds].entries()) {
    const [animal, ...littermates] = unhousedAnimals.filter(
      ({ id, litterId }) => (litterId ?? id) === groupId,
    );
    if (!animal) continue;
    const daysAgo = Math.max(0, countDaysBetween(animal.latestIntakeDate, getDate(0)) - 2);
    await completeDemoOutcome(getContext('coordinator', { daysAgo, time: '15:00' }), {
      type: 'foster',
      animalId: animal.id,
      additionalAnimalIds: littermates.map(({ id }) => id),
      personId: volunteers[index % FOSTER_HOME_COUNT]?.id,
      isKeptListed: littermates.length === 0 && index % 2 === 0,
    });
  }

  for (const { id } of currentAnimals
    .filter((animal) => animal.status === 'adoptable')
    .slice(-PENDING_ADOPTION_COUNT)) {
    createOutcome(context, { type: 'adoption', animalId: id, personId: random.pickItem(residents).id });
  }
}
