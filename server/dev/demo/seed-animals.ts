import { randomUUID } from 'node:crypto';
import { setAdoptability } from '../../src/modules/animals/animals.service.ts';
import type { IntakeInput } from '../../src/modules/intake/intake.schemas.ts';
import { recordIntake } from '../../src/modules/intake/intake.service.ts';
import { listKennels } from '../../src/modules/kennels/kennels.service.ts';
import type { Random } from '../random.ts';
import { STREET_NAMES } from '../sample-names.ts';
import type { DemoAnimal } from './demo-animal.ts';
import { DEMO_CATS } from './demo-cats.ts';
import { DEMO_DOGS } from './demo-dogs.ts';
import { DEMO_KITTENS, DEMO_PUPPIES } from './demo-litters.ts';
import { listDemoContacts } from './demo-lookups.ts';
import { uploadPortrait } from './demo-photos.ts';
import { DEMO_RABBITS } from './demo-rabbits.ts';
import type { DemoShelter } from './demo-shelter.ts';

const DAYS_PER_MONTH = 31;
const LANDMARKS = ['Near the school on', 'Car park on', 'By the creek off', 'Back garden on'];

const SPECIES_GROUPS = [
  { species: 'dog', diet: '1 cup dry food, twice a day', members: [...DEMO_DOGS, ...DEMO_PUPPIES] },
  { species: 'cat', diet: '¼ cup dry, ½ can wet', members: [...DEMO_CATS, ...DEMO_KITTENS] },
  { species: 'rabbit', diet: 'Hay, greens, ¼ cup pellets', members: DEMO_RABBITS },
] as const;

/** The animals with an adoption fee are the adoptable ones. */
function isAdoptable(animal: DemoAnimal): boolean {
  return animal.adoptionFeeCents !== undefined;
}

function createAssessment(random: Random): Partial<IntakeInput> {
  return {
    microchip: `985112${random.nextInteger(100_000_000, 999_999_999)}`,
    sterilised: 'yes',
    houseTrained: 'yes',
    goodWithChildren: 'yes',
    goodWithDogs: random.pickItem(['yes', 'unknown']),
    goodWithCats: random.pickItem(['yes', 'unknown']),
  };
}

export async function seedAnimals({ random, getContext, getDate }: DemoShelter): Promise<void> {
  const staffContext = getContext('staff');
  const kennels = listKennels(staffContext, { limit: 200 }).items;
  const { partners, residents } = listDemoContacts(staffContext);
  const litterIds: Record<string, string> = {};

  const demoAnimals = await Promise.all(
    SPECIES_GROUPS.flatMap(({ members, ...defaults }) =>
      members.map((member) => ({ ...defaults, ...member })),
    )
      .sort((first, second) => second.daysInCare - first.daysInCare)
      .map(async ({ photoCount = 1, ...animal }, index) => {
        const uploads = Array.from({ length: photoCount }, (_, photoIndex) =>
          uploadPortrait(staffContext, animal.coat, index + photoIndex),
        );
        return { ...animal, photoKeys: await Promise.all(uploads) };
      }),
  );

  for (const animal of demoAnimals) {
    const { coat, ageMonths, daysInCare, kennelCode, litter, ...fields } = animal;
    const isFound = fields.intakeType === 'stray' || fields.intakeType === 'seized';
    const intake: IntakeInput = {
      ...(isAdoptable(animal) && createAssessment(random)),
      colour: coat.colour,
      estimatedBirthDate: getDate(-ageMonths * DAYS_PER_MONTH),
      intakeDate: getDate(-daysInCare),
      kennelId: kennels.find((kennel) => kennel.code === kennelCode)?.id,
      foundLocation: isFound ? `${random.pickItem(LANDMARKS)} ${random.pickItem(STREET_NAMES)}` : '',
      sourcePersonId: isFound
        ? null
        : random.pickItem(fields.intakeType === 'transfer_in' ? partners : residents).id,
      ...fields,
    };
    const context = getContext('staff', { daysAgo: daysInCare, time: '09:15' });
    const { id } = recordIntake(context, intake, litter && (litterIds[litter] ??= randomUUID()));
    if (isAdoptable(animal)) {
      setAdoptability(getContext('coordinator', { daysAgo: Math.max(1, daysInCare - 10) }), id, true);
    }
  }
}
