import { countDaysBetween, toInstant } from '../../src/lib/dates.ts';
import type { Animal } from '../../src/modules/animals/animals.tables.ts';
import { createProcedure } from '../../src/modules/medical/procedures.service.ts';
import { listVaccinationProposals } from '../../src/modules/medical/protocols.service.ts';
import { createVaccination } from '../../src/modules/medical/vaccinations.service.ts';
import { createVetOffice } from '../../src/modules/medical/vet-offices.service.ts';
import { createVetVisit } from '../../src/modules/medical/vet-visits.service.ts';
import { createWeight } from '../../src/modules/medical/weights.service.ts';
import { getCurrentAnimalId, listCurrentAnimals } from './demo-lookups.ts';
import type { DemoShelter } from './demo-shelter.ts';
import { DEMO_VET_OFFICES, DEMO_VET_VISITS } from './demo-vet-visits.ts';

const LOTS_BY_PRODUCT = { DAPP: 'D2291A', Bordetella: 'B7740', FVRCP: 'F5106C', Rabies: 'R8832' };
const OVERDUE_ANIMAL_NAMES = ['Olive', 'Rook'];
const DOG_GRAMS_BY_SIZE = { small: 6500, medium: 12_000, large: 27_000, extra_large: 42_000 };
const ADULT_AGE_DAYS = 270;

function countDaysAgo({ getDate }: DemoShelter, date: string): number {
  return countDaysBetween(date, getDate(0));
}

/** Records `product` on `date`, and each repeat that the schedule has called for since. */
function addVaccinationSeries(
  shelter: DemoShelter,
  animal: Animal,
  [product, lot]: [string, string],
  date: string,
): void {
  const context = shelter.getContext('vet', { daysAgo: countDaysAgo(shelter, date) });
  const proposal = listVaccinationProposals(context, animal.id, date).find(
    (candidate) => candidate.product === product,
  );
  if (!proposal || proposal.unmetMinimumAgeWeeks) return;
  const { nextDueDate } = proposal;
  createVaccination(context, animal.id, { product, lot, date, nextDueDate });
  if (nextDueDate && nextDueDate < shelter.getDate(0) && !OVERDUE_ANIMAL_NAMES.includes(animal.name)) {
    addVaccinationSeries(shelter, animal, [product, lot], nextDueDate);
  }
}

function addWeights(shelter: DemoShelter, animal: Animal, stayDayCount: number): void {
  const { random, getDate, getContext } = shelter;
  const ageDays = animal.estimatedBirthDate ? countDaysAgo(shelter, animal.estimatedBirthDate) : Infinity;
  const otherGrams = animal.species === 'cat' ? 4000 : 2000;
  const adultGrams =
    (animal.species === 'dog' ? DOG_GRAMS_BY_SIZE[animal.size ?? 'medium'] : otherGrams) *
    (0.9 + random.nextFraction() * 0.2);
  const context = getContext('staff');
  for (let daysAgo = stayDayCount; daysAgo > 0; daysAgo -= stayDayCount > 14 ? 7 : 2) {
    const maturity = Math.min(1, (ageDays - daysAgo) / ADULT_AGE_DAYS);
    const condition = 1 - (0.06 * daysAgo) / stayDayCount + random.nextFraction() * 0.02;
    const grams = Math.round((adultGrams * maturity * condition) / 20) * 20;
    createWeight(context, animal.id, { date: getDate(-daysAgo), grams });
  }
}

function addVetVisits(shelter: DemoShelter): void {
  const offices = new Map(
    Object.entries(DEMO_VET_OFFICES).map(([key, office]) => [
      key,
      createVetOffice(shelter.getContext('vet', { daysAgo: 360 }), office),
    ]),
  );
  for (const { animalName, dayOffset, time, office: officeKey, procedure, ...fields } of DEMO_VET_VISITS) {
    const isPast = dayOffset < 0;
    const context = shelter.getContext('vet', { daysAgo: isPast ? -dayOffset : 1, time: '16:00' });
    const animalId = getCurrentAnimalId(shelter, animalName);
    const date = shelter.getDate(dayOffset);
    const office = officeKey && offices.get(officeKey);
    const visit = createVetVisit(context, {
      ...fields,
      animalId,
      vetOfficeId: office?.id,
      startsAt: toInstant(date, time, context.organisation.timezone),
      status: isPast ? 'completed' : 'planned',
    });
    if (procedure)
      createProcedure(context, animalId, {
        ...procedure,
        date,
        vetVisitId: visit.id,
        performedBy: office?.contact,
      });
  }
}

export function seedMedical(shelter: DemoShelter): void {
  for (const animal of listCurrentAnimals(shelter.getContext('vet'))) {
    const stayDayCount = countDaysAgo(shelter, animal.latestIntakeDate);
    if (stayDayCount === 0) continue;
    for (const vaccine of Object.entries(LOTS_BY_PRODUCT))
      addVaccinationSeries(shelter, animal, vaccine, animal.latestIntakeDate);
    addWeights(shelter, animal, stayDayCount);
  }
  addVetVisits(shelter);
}
