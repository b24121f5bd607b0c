import type { RequestContext } from '../../src/context.ts';
import { getRecord, updateRecord } from '../../src/db/records.ts';
import { animals } from '../../src/modules/animals/animals.tables.ts';
import { getReadableFile } from '../../src/modules/files/files.service.ts';
import { files } from '../../src/modules/files/files.tables.ts';
import { alertLostReportMatches } from '../../src/modules/lost-reports/lost-report-alerts.ts';
import { closeLostReport, matchLostReport } from '../../src/modules/lost-reports/lost-report-status.ts';
import type { CreateLostReportInput } from '../../src/modules/lost-reports/lost-reports.schemas.ts';
import { createLostReport } from '../../src/modules/lost-reports/lost-reports.service.ts';
import type { LostReport } from '../../src/modules/lost-reports/lost-reports.tables.ts';
import { CAT_COATS, DOG_COATS, RABBIT_COATS, type Coat } from './demo-coats.ts';
import { getCurrentAnimalId, listDemoContacts } from './demo-lookups.ts';
import { uploadPortrait } from './demo-photos.ts';
import type { DemoShelter } from './demo-shelter.ts';

interface DemoReport extends CreateLostReportInput {
  coat: Coat;
  daysAgo: number;
  matchedAnimalName?: string;
  resolution?: LostReport['resolution'];
}

const DEMO_REPORTS: DemoReport[] = [
  {
    kind: 'lost',
    name: 'Nova',
    species: 'dog',
    breed: 'Husky',
    sex: 'female',
    coat: DOG_COATS.husky,
    microchip: '985112004567893',
    area: 'Kimtu Beach',
    daysAgo: 4,
    description:
      'Blue eyes, orange collar. Slipped her lead during a thunderstorm. Friendly but will not come when called.',
  },
  {
    kind: 'lost',
    name: 'Willa',
    species: 'cat',
    breed: 'Shorthair',
    sex: 'female',
    coat: CAT_COATS.greyTabby,
    area: 'Orchard Lane',
    daysAgo: 11,
    description: 'Indoor cat, shy with strangers. A small notch in the left ear.',
  },
  {
    kind: 'found',
    species: 'dog',
    breed: 'Retriever',
    sex: 'male',
    coat: DOG_COATS.golden,
    area: 'Veterans Field',
    daysAgo: 1,
    description: 'No collar, well fed. The finder can keep him until the weekend.',
  },
  {
    kind: 'lost',
    name: 'Captain',
    species: 'dog',
    breed: 'Golden Retriever',
    sex: 'male',
    coat: DOG_COATS.golden,
    area: 'Veterans Field',
    daysAgo: 3,
    description: 'Nine years old and a little deaf. Takes a thyroid tablet every day.',
  },
  {
    kind: 'found',
    species: 'rabbit',
    coat: RABBIT_COATS.white,
    area: 'Community garden',
    daysAgo: 7,
    description: 'Tame, and used to being picked up.',
  },
  {
    kind: 'lost',
    name: 'Duke',
    species: 'dog',
    breed: 'Jack Russell',
    sex: 'male',
    coat: DOG_COATS.whitePatch,
    area: 'Mill Road',
    daysAgo: 9,
    matchedAnimalName: 'Scout',
    description: 'Got out while the family was moving house.',
  },
  {
    kind: 'lost',
    name: 'Winston',
    species: 'dog',
    breed: 'Beagle',
    sex: 'male',
    coat: DOG_COATS.blackWhite,
    area: 'River trail',
    daysAgo: 24,
    resolution: 'reunited',
  },
  {
    kind: 'found',
    species: 'cat',
    breed: 'Shorthair',
    coat: CAT_COATS.calico,
    area: 'Library car park',
    daysAgo: 53,
    resolution: 'admitted',
  },
];

async function uploadReportPhoto(context: RequestContext, coat: Coat, variant: number): Promise<string> {
  const { id } = getReadableFile(context, await uploadPortrait(context, coat, variant));
  return updateRecord(context, files, id, { readPermission: 'lostReports:read' }).key;
}

export async function seedLostReports(shelter: DemoShelter): Promise<void> {
  const { random, getContext, getDate } = shelter;
  const todayContext = getContext('staff');
  const { residents } = listDemoContacts(todayContext);
  for (const [index, { coat, daysAgo, matchedAnimalName, resolution, ...fields }] of DEMO_REPORTS.entries()) {
    const context = getContext('staff', { daysAgo });
    const { id } = createLostReport(context, {
      ...fields,
      colour: coat.colour,
      date: getDate(-daysAgo),
      contactPersonId: random.pickItem(residents).id,
      photoKeys: [await uploadReportPhoto(context, coat, index)],
    });
    if (matchedAnimalName) matchLostReport(todayContext, id, getCurrentAnimalId(shelter, matchedAnimalName));
    if (resolution) closeLostReport(context, id, resolution);
  }
  // Juno's intake is seeded before the report that it fits.
  alertLostReportMatches(todayContext, getRecord(todayContext, animals, getCurrentAnimalId(shelter, 'Juno')));
}
