import { and, eq } from 'drizzle-orm';
import { getRecord } from '../../src/db/records.ts';
import { addMinutes } from '../../src/lib/dates.ts';
import { animals } from '../../src/modules/animals/animals.tables.ts';
import { createCareEntry } from '../../src/modules/care/care.service.ts';
import { ROUTINE_CARE_KINDS } from '../../src/modules/care/care.tables.ts';
import { inventoryItems } from '../../src/modules/inventory/inventory.tables.ts';
import { formatInstant } from '../../src/modules/medications/dose-schedule.ts';
import { recordDose } from '../../src/modules/medications/doses.service.ts';
import { createMedication } from '../../src/modules/medications/medications.service.ts';
import { listDosesDueBetween } from '../../src/modules/medications/pending-doses.ts';
import { listRoundAnimals } from '../../src/modules/rounds/round-animals.service.ts';
import { setRoundChecks } from '../../src/modules/rounds/round-checks.service.ts';
import { getRound } from '../../src/modules/rounds/round.ts';
import { createAdjustableClock } from '../fakes/adjustable-clock.ts';
import { getCurrentAnimalId } from './demo-lookups.ts';
import type { DemoShelter } from './demo-shelter.ts';

const COURSES = [
  {
    animalName: 'Biscuit',
    drug: 'Amoxicillin 250 mg',
    dose: '1 tablet',
    everyHours: 12,
    daysAgo: 3,
    dayCount: 10,
  },
  {
    animalName: 'Maple',
    drug: 'Carprofen 75 mg',
    dose: '1 tablet',
    instructions: 'With food',
    everyHours: 24,
    daysAgo: 19,
  },
  {
    animalName: 'Pepper',
    drug: 'Doxycycline liquid',
    dose: '0.8 mL',
    instructions: 'Follow with water',
    everyHours: 24,
    daysAgo: 5,
    dayCount: 10,
  },
  {
    animalName: 'Ash',
    drug: 'Eye ointment',
    dose: 'Thin strip',
    instructions: 'Left eye',
    everyHours: 12,
    daysAgo: 2,
    dayCount: 7,
  },
  { animalName: 'Sadie', drug: 'Gabapentin 100 mg', dose: '1 capsule', everyHours: 12, daysAgo: 8 },
  { animalName: 'Finn', drug: 'Carprofen 75 mg', dose: '1 tablet', everyHours: 24, daysAgo: 11, dayCount: 4 },
];

const NOTES = [
  {
    animalName: 'Pebble',
    kind: 'concern',
    daysAgo: 1,
    notes: 'Ate only half her dinner, second day running.',
  },
  { animalName: 'Pepper', kind: 'note', daysAgo: 1, notes: 'Less sneezing, and finished her food.' },
  {
    animalName: 'Biscuit',
    kind: 'note',
    daysAgo: 2,
    notes: 'Paw looks clean and dry. Takes his tablet in a piece of cheese.',
  },
  { animalName: 'Marble', kind: 'note', daysAgo: 3, notes: 'Came to the front for chin scratches.' },
] as const;

const CHECK_TIMES = [
  { fed: '07:40', cleaned: '08:25', walked: '09:30' },
  { fed: '16:30', cleaned: '17:05', walked: '17:45' },
];
const CHECK_HISTORY_DAY_COUNT = 2;
const FINISHED_KENNEL_PATTERN = /^(C([3-9]|1\d)|D1\d|S\d)$/;
const FED_KENNEL_CODES = ['C1', 'D3', 'D5'];

function addCourses(shelter: DemoShelter): void {
  for (const { animalName, daysAgo, dayCount, ...fields } of COURSES) {
    const context = shelter.getContext('vet', { daysAgo, time: '07:30' });
    const item = context.db
      .select()
      .from(inventoryItems)
      .where(and(eq(inventoryItems.orgId, context.orgId), eq(inventoryItems.name, fields.drug)))
      .get();
    createMedication(context, getCurrentAnimalId(shelter, animalName), {
      ...fields,
      startDate: shelter.getDate(-daysAgo),
      firstDoseTime: '08:00',
      endDate: dayCount ? shelter.getDate(dayCount - daysAgo - 1) : null,
      inventoryItemId: item?.id,
      quantityPerDose: item && 1,
    });
  }
}

/** Records every dose that was due before the current round. */
function recordEarlierDoses({ getContext, random }: DemoShelter): void {
  const context = getContext('staff');
  for (const { medicationId, dueAt } of listDosesDueBetween(
    context,
    formatInstant(0),
    formatInstant(getRound(context).start),
  )) {
    const clock = createAdjustableClock(addMinutes(dueAt, random.nextInteger(-15, 25)));
    const result = random.nextBoolean(0.05)
      ? ({ status: 'refused', notes: 'Would not hold still.' } as const)
      : ({ status: 'given' } as const);
    recordDose({ ...context, clock }, medicationId, { dueAt, ...result });
  }
}

/** Completes the rounds of the last days, and about half of the current one. */
function addRoundChecks({ getContext, getDate }: DemoShelter): void {
  const currentContext = getContext('staff');
  const currentRoundKey = getRound(currentContext).key;
  const roundAnimals = listRoundAnimals(currentContext, { limit: 200 }).items;

  for (let daysAgo = CHECK_HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo--) {
    const presentAnimals = roundAnimals.filter(
      ({ id }) => getRecord(currentContext, animals, id).latestIntakeDate < getDate(-daysAgo),
    );
    for (const times of CHECK_TIMES) {
      for (const kind of ROUTINE_CARE_KINDS) {
        const context = getContext('staff', { daysAgo, time: times[kind] });
        const isCurrentRound = getRound(context).key === currentRoundKey;
        const isReached = (code: string) =>
          FINISHED_KENNEL_PATTERN.test(code) || (kind === 'fed' && FED_KENNEL_CODES.includes(code));
        const animalIds = presentAnimals
          .filter(({ checks }) => checks.some((check) => check.kind === kind))
          .filter(({ kennelCode }) => !isCurrentRound || isReached(kennelCode ?? ''))
          .map(({ id }) => id);
        setRoundChecks(context, { kind, animalIds, isDone: true });
      }
    }
  }
}

export function seedCare(shelter: DemoShelter): void {
  addCourses(shelter);
  recordEarlierDoses(shelter);
  addRoundChecks(shelter);
  for (const { animalName, daysAgo, ...note } of NOTES) {
    createCareEntry(
      shelter.getContext('staff', { daysAgo, time: '18:10' }),
      getCurrentAnimalId(shelter, animalName),
      note,
    );
  }
}
