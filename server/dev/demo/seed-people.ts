import { normaliseText } from '../../src/lib/text.ts';
import { addPersonRole, createPerson } from '../../src/modules/people/people.service.ts';
import { FAMILY_NAMES, GIVEN_NAMES, STREET_NAMES } from '../sample-names.ts';
import type { DemoShelter } from './demo-shelter.ts';

const RESIDENT_COUNT = 88;
const VOLUNTEER_COUNT = 8;
const RESCUE_PARTNERS = ['North Coast Hound Rescue', 'Redwood Cat Alliance', 'Hoppy Endings Rabbit Rescue'];

export function seedPeople({ random, getContext }: DemoShelter): void {
  const context = getContext('coordinator', { daysAgo: 370 });
  const names = new Set<string>();
  while (names.size < RESIDENT_COUNT)
    names.add(`${random.pickItem(GIVEN_NAMES)} ${random.pickItem(FAMILY_NAMES)}`);

  [...names, ...RESCUE_PARTNERS].forEach((name, index) => {
    const person = createPerson(context, {
      name,
      email: `${normaliseText(name).replaceAll(' ', '.')}@mail.example`,
      phone: `(530) 555-01${String(index).padStart(2, '0')}`,
      address: `${random.nextInteger(10, 980)} ${random.pickItem(STREET_NAMES)}\nWillow Creek, CA 95573`,
    });
    if (index < VOLUNTEER_COUNT) addPersonRole(context, person.id, 'volunteer');
    if (RESCUE_PARTNERS.includes(name)) addPersonRole(context, person.id, 'rescue_partner');
  });
}
