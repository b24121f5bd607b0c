import type { DemoAnimal } from './demo-animal.ts';
import { RABBIT_COATS as COATS } from './demo-coats.ts';

export const DEMO_RABBITS: DemoAnimal[] = [
  {
    name: 'Clover',
    breed: 'Rex',
    coat: COATS.fawn,
    sex: 'female',
    ageMonths: 15,
    intakeType: 'surrender',
    daysInCare: 6,
    kennelCode: 'S1',
  },
  {
    name: 'Snowdrop',
    breed: 'New Zealand',
    coat: COATS.white,
    sex: 'female',
    ageMonths: 32,
    intakeType: 'surrender',
    daysInCare: 42,
    kennelCode: 'S2',
    adoptionFeeCents: 3500,
    description: 'Snowdrop is litter trained and thumps for coriander. She is bonded with Thistle.',
  },
  {
    name: 'Thistle',
    breed: 'Netherland Dwarf',
    coat: COATS.grey,
    sex: 'male',
    ageMonths: 27,
    intakeType: 'surrender',
    daysInCare: 42,
    kennelCode: 'S2',
    adoptionFeeCents: 3500,
    description: 'Thistle remodels cardboard boxes and grooms Snowdrop, who comes with him.',
  },
  {
    name: 'Nutmeg',
    breed: 'Mini Rex',
    coat: COATS.fawn,
    sex: 'male',
    ageMonths: 8,
    intakeType: 'stray',
    daysInCare: 30,
    description: 'Nutmeg was found in a park and has turned out to be a curious house rabbit.',
  },
];
