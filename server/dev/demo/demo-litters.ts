import type { DemoAnimal } from './demo-animal.ts';
import { CAT_COATS, DOG_COATS } from './demo-coats.ts';

const PUPPY = {
  litter: 'puppies',
  breed: 'Hound mix',
  ageMonths: 3,
  size: 'small',
  intakeType: 'surrender',
  daysInCare: 23,
  kennelCode: 'D18',
  diet: 'Puppy food, ½ cup three times a day',
  houseTrained: 'no',
  adoptionFeeCents: 25000,
} as const;

const KITTEN = {
  litter: 'kittens',
  breed: 'Shorthair',
  ageMonths: 2,
  intakeType: 'stray',
  foundLocation: 'Under a porch on Fern Way',
  daysInCare: 10,
  kennelCode: 'C14',
  diet: 'Kitten food, four small meals',
} as const;

export const DEMO_PUPPIES: DemoAnimal[] = [
  {
    ...PUPPY,
    name: 'Alder',
    sex: 'male',
    coat: DOG_COATS.beagle,
    description: 'Alder is first to the bowl and first asleep.',
  },
  {
    ...PUPPY,
    name: 'Birch',
    sex: 'male',
    coat: DOG_COATS.whitePatch,
    description: 'Birch is the thinker of his litter and already knows how to sit.',
  },
  {
    ...PUPPY,
    name: 'Fern',
    sex: 'female',
    coat: DOG_COATS.blackWhite,
    description: 'Fern is the smallest of three, and in charge of both her brothers.',
  },
];

export const DEMO_KITTENS: DemoAnimal[] = [
  { ...KITTEN, name: 'Basil', sex: 'male', coat: CAT_COATS.brownTabby },
  { ...KITTEN, name: 'Saffron', sex: 'female', coat: CAT_COATS.ginger },
  { ...KITTEN, name: 'Sage', sex: 'female', coat: CAT_COATS.blue },
  { ...KITTEN, name: 'Sesame', sex: 'male', coat: CAT_COATS.cream },
];
