import { createOwnedAnimal } from '../../src/modules/animals/animals.service.ts';
import { createLicence, renewLicence } from '../../src/modules/licences/licences.service.ts';
import { CAT_COATS, DOG_COATS } from './demo-coats.ts';
import { listDemoContacts } from './demo-lookups.ts';
import { uploadPortrait } from './demo-photos.ts';
import type { DemoShelter } from './demo-shelter.ts';

const LICENCE_TERM_DAYS = 365;
const RENEWED_BEFORE_DAY_OFFSET = -100;

const LICENSED_PETS = [
  { name: 'Rufus', species: 'dog', breed: 'Labrador', coat: DOG_COATS.chocolate, expiryDayOffset: -130 },
  { name: 'Poppy', species: 'dog', breed: 'Beagle', coat: DOG_COATS.beagle, expiryDayOffset: -38 },
  { name: 'Oscar', species: 'cat', breed: 'Shorthair', coat: CAT_COATS.tuxedo, expiryDayOffset: -5 },
  { name: 'Bear', species: 'dog', breed: 'Shepherd mix', coat: DOG_COATS.blackTan, expiryDayOffset: 3 },
  { name: 'Lottie', species: 'dog', breed: 'Terrier', coat: DOG_COATS.whitePatch, expiryDayOffset: 12 },
  { name: 'Fig', species: 'cat', breed: 'Shorthair', coat: CAT_COATS.greyTabby, expiryDayOffset: 26 },
  { name: 'Yuki', species: 'dog', breed: 'Shiba Inu', coat: DOG_COATS.red, expiryDayOffset: 140 },
  { name: 'Dolly', species: 'dog', breed: 'Retriever', coat: DOG_COATS.cream, expiryDayOffset: 310 },
] as const;

export async function seedLicences({ random, getContext, getDate }: DemoShelter): Promise<void> {
  const { residents } = listDemoContacts(getContext('officer'));
  for (const [index, { coat, expiryDayOffset, ...profile }] of LICENSED_PETS.entries()) {
    const daysAgo = LICENCE_TERM_DAYS - expiryDayOffset;
    const context = getContext('officer', { daysAgo });
    const animal = createOwnedAnimal(context, {
      ...profile,
      colour: coat.colour,
      photoKeys: [await uploadPortrait(context, coat, index)],
    });
    const { id } = createLicence(context, {
      animalId: animal.id,
      ownerId: random.pickItem(residents).id,
      number: `WC-${2041 + index * 17}`,
      issueDate: getDate(-daysAgo),
      expiryDate: getDate(expiryDayOffset),
    });
    if (expiryDayOffset < RENEWED_BEFORE_DAY_OFFSET)
      renewLicence(getContext('officer', { daysAgo: -expiryDayOffset }), id, {});
  }
}
