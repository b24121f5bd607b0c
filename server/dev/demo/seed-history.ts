import type { IntakeType } from '../../src/modules/animals/animal-enums.ts';
import { setAdoptability } from '../../src/modules/animals/animals.service.ts';
import { recordIntake } from '../../src/modules/intake/intake.service.ts';
import { recordAdoptionReturn } from '../../src/modules/outcomes/adoption-returns.service.ts';
import type { CreateOutcomeInput } from '../../src/modules/outcomes/outcomes.schemas.ts';
import { STREET_NAMES } from '../sample-names.ts';
import { CAT_COATS, DOG_COATS, RABBIT_COATS } from './demo-coats.ts';
import { listDemoContacts } from './demo-lookups.ts';
import { completeDemoOutcome } from './demo-outcomes.ts';
import { uploadPortrait } from './demo-photos.ts';
import type { DemoShelter } from './demo-shelter.ts';
import { completeDemoTasks } from './demo-workflow.ts';

interface StayPattern {
  type: Exclude<CreateOutcomeInput['type'], 'foster'> | 'dead_on_arrival';
  count: number;
  /** A stay that a stray hold would block lasts longer than the hold. */
  dayRange: [number, number];
  intakeTypes: IntakeType[];
}

const STAY_PATTERNS: StayPattern[] = [
  {
    type: 'adoption',
    count: 86,
    dayRange: [8, 38],
    intakeTypes: ['stray', 'stray', 'stray', 'surrender', 'surrender', 'transfer_in'],
  },
  { type: 'return_to_owner', count: 26, dayRange: [0, 5], intakeTypes: ['stray'] },
  { type: 'rescue', count: 13, dayRange: [8, 45], intakeTypes: ['stray', 'surrender', 'seized'] },
  { type: 'return_to_field', count: 21, dayRange: [7, 9], intakeTypes: ['stray'] },
  { type: 'died_in_care', count: 9, dayRange: [1, 12], intakeTypes: ['stray', 'seized'] },
  { type: 'lost_in_care', count: 2, dayRange: [6, 12], intakeTypes: ['stray'] },
  { type: 'dead_on_arrival', count: 3, dayRange: [0, 0], intakeTypes: ['stray'] },
];

const CATS = Object.values(CAT_COATS).map((coat) => ({
  species: 'cat' as const,
  breed: 'Domestic Shorthair',
  coat,
  feeCents: 8500,
}));
const DOGS = [
  { breed: 'Beagle mix', coat: DOG_COATS.beagle },
  { breed: 'Shepherd mix', coat: DOG_COATS.sable },
  { breed: 'Terrier mix', coat: DOG_COATS.whitePatch },
  { breed: 'Pit Bull mix', coat: DOG_COATS.blue },
  { breed: 'Labrador mix', coat: DOG_COATS.chocolate },
  { breed: 'Retriever mix', coat: DOG_COATS.golden },
  { breed: 'Husky', coat: DOG_COATS.husky },
  { breed: 'Hound mix', coat: DOG_COATS.blackTan },
  { breed: 'Boxer mix', coat: DOG_COATS.fawn },
].map((dog) => ({ ...dog, species: 'dog' as const, feeCents: 15_000 }));
const RABBIT = { species: 'rabbit' as const, breed: 'Rex', coat: RABBIT_COATS.fawn, feeCents: 4000 };

const NAMES = (
  'Alfie Apollo Aspen Bandit Basil Bean Benny Birdie Blue Boots Bramble Buddy Button Casper Cedar Chai Chester Cinder ' +
  'Comet Cookie Cricket Dash Dexter Dolly Dottie Echo Elsie Fern Fig Frankie Freya Gizmo Goose Gracie Harley Hattie ' +
  'Hugo Indie Jade Jet Kit Koda Lady Lark Lenny Lottie Louie Lucky Mabel Marley Millie Minnie Mochi Murphy Nellie Nova ' +
  'Oakley Ollie Opal Ozzy Patch Peanut Penny Phoebe Pickle Poppy Quill Radar Remy Riley Ripley Roxy Ruby Rufus Rusty ' +
  'Sage Sasha Socks Sparky Stella Sunny Tango Tess Toast Toby Trixie Tucker Violet Wally Winnie Wren Yuki Zelda Zeus'
).split(' ');

const HISTORY_DAY_COUNT = 365;
/** Rendering a photo is slow, so only the animals at the top of the lists have one. */
const PHOTO_DAY_COUNT = 28;
const FOSTER_DAY_COUNT = 21;
/** Of the adoptions after a long stay, every third was fostered first and every eighth had come back once. */
const LONG_STAY_DAY_COUNT = 30;

function planStays({ random }: DemoShelter) {
  return STAY_PATTERNS.flatMap(({ type, count, dayRange, intakeTypes }) =>
    Array.from({ length: count }, (_, index) => {
      const outcomeDaysAgo = 1 + Math.floor(((index + random.nextFraction()) * HISTORY_DAY_COUNT) / count);
      const intakeDaysAgo = outcomeDaysAgo + random.nextInteger(...dayRange);
      const kind = random.pickItem(type === 'return_to_field' ? CATS : [...CATS, ...DOGS, RABBIT]);
      return { ...kind, type, outcomeDaysAgo, intakeDaysAgo, intakeType: random.pickItem(intakeTypes) };
    }),
  ).sort((first, second) => second.intakeDaysAgo - first.intakeDaysAgo);
}

type PlannedStay = ReturnType<typeof planStays>[number];

async function admitAnimal(
  { random, getContext, getDate }: DemoShelter,
  stay: PlannedStay,
  index: number,
): Promise<string> {
  const context = getContext('staff', { daysAgo: stay.intakeDaysAgo, time: '09:30' });
  const isDeadOnArrival = stay.type === 'dead_on_arrival';
  const hasPhoto = stay.outcomeDaysAgo <= PHOTO_DAY_COUNT && !isDeadOnArrival;
  return recordIntake(context, {
    name: isDeadOnArrival ? '' : NAMES[(index * 37) % NAMES.length],
    species: stay.species,
    breed: stay.breed,
    colour: stay.coat.colour,
    sex: random.pickItem(['male', 'female']),
    estimatedBirthDate: getDate(
      -stay.intakeDaysAgo - random.nextInteger(70, random.pickItem([140, 1200, 3600])),
    ),
    intakeType: stay.intakeType,
    foundLocation: stay.intakeType === 'stray' ? random.pickItem(STREET_NAMES) : '',
    photoKeys: hasPhoto ? [await uploadPortrait(context, stay.coat, index)] : [],
    isDeadOnArrival,
  }).id;
}

export async function seedHistory(shelter: DemoShelter): Promise<void> {
  const { random } = shelter;
  const getContext = (daysAgo: number) => shelter.getContext('coordinator', { daysAgo, time: '14:30' });
  const { partners, volunteers, residents } = listDemoContacts(getContext(0));
  let longStayCount = 0;

  for (const [index, stay] of planStays(shelter).entries()) {
    const { type, intakeDaysAgo, outcomeDaysAgo } = stay;
    const animalId = await admitAnimal(shelter, stay, index);
    if (type === 'dead_on_arrival') continue;
    const completeOutcome = (
      daysAgo: number,
      input: Omit<CreateOutcomeInput, 'animalId'>,
      people = residents,
    ) => {
      completeDemoTasks(shelter, animalId, daysAgo);
      return completeDemoOutcome(getContext(daysAgo), {
        ...input,
        animalId,
        personId: random.pickItem(people).id,
      });
    };

    if (type !== 'adoption') {
      const feeCents = type === 'return_to_owner' ? (intakeDaysAgo - outcomeDaysAgo) * 1500 : 0;
      await completeOutcome(outcomeDaysAgo, { type, feeCents }, type === 'rescue' ? partners : residents);
      continue;
    }
    setAdoptability(getContext(intakeDaysAgo - 7), animalId, true);
    if (intakeDaysAgo - outcomeDaysAgo >= LONG_STAY_DAY_COUNT) {
      longStayCount++;
      if (longStayCount % 8 === 0) {
        await completeOutcome(intakeDaysAgo - 9, { type, feeCents: stay.feeCents });
        recordAdoptionReturn(getContext(intakeDaysAgo - 16), animalId, {
          reason: 'Did not settle with their other pet.',
        });
        setAdoptability(getContext(intakeDaysAgo - 18), animalId, true);
      } else if (longStayCount % 3 === 0) {
        await completeOutcome(outcomeDaysAgo + FOSTER_DAY_COUNT, { type: 'foster' }, volunteers);
      }
    }
    await completeOutcome(outcomeDaysAgo, { type, feeCents: stay.feeCents });
  }
}
