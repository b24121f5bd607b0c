import { addMinutes, getNow } from '../../src/lib/dates.ts';
import { createCall, createCaseFromCall, updateCall } from '../../src/modules/calls/calls.service.ts';
import { addCaseAnimal } from '../../src/modules/cases/case-animals.service.ts';
import { createCaseNote } from '../../src/modules/cases/case-notes.service.ts';
import { addCaseOffender } from '../../src/modules/cases/case-offenders.service.ts';
import { closeCase, updateCase } from '../../src/modules/cases/cases.service.ts';
import type { Case } from '../../src/modules/cases/cases.tables.ts';
import { createCaseAttachment } from '../../src/modules/files/files.service.ts';
import { createMileageEntry } from '../../src/modules/mileage/mileage.service.ts';
import { createPerson } from '../../src/modules/people/people.service.ts';
import { STREET_NAMES } from '../sample-names.ts';
import { DEMO_CALLS } from './demo-calls.ts';
import { DEMO_CASES, type DemoCase } from './demo-cases.ts';
import { writeDemoDocument } from './demo-documents.ts';
import { getCurrentAnimalId } from './demo-lookups.ts';
import type { DemoShelter } from './demo-shelter.ts';

const MILEAGE_DAY_COUNT = 180;
const CASE_VISIT_DISTANCE = 14;
const TRIP_PURPOSES = ['Patrol', 'Stray pick-up', 'Welfare check', 'Licence check'];

function listVisitDays({ notes }: DemoCase): number[] {
  return Object.keys(notes).map(Number);
}

async function createDemoCase(shelter: DemoShelter, demoCase: DemoCase): Promise<Case> {
  const { daysAgo, title, call, notes, offender, animalName, documents = {}, resolution } = demoCase;
  const context = shelter.getContext('officer', { daysAgo, time: '08:40' });
  const lastVisitContext = shelter.getContext('officer', { daysAgo: Math.min(...listVisitDays(demoCase)) });
  const { id, updatedAt } = createCaseFromCall(context, createCall(context, call).id);
  const officerCase = updateCase(context, id, { updatedAt, title });

  for (const [noteDaysAgo, body] of Object.entries(notes))
    createCaseNote(shelter.getContext('officer', { daysAgo: Number(noteDaysAgo) }), id, { body });
  for (const [name, text] of Object.entries(documents)) {
    createCaseAttachment(context, await writeDemoDocument(context, name, text), { caseId: id });
  }
  if (offender)
    addCaseOffender(context, id, createPerson(context, { ...offender, address: call.location }).id);
  if (animalName) addCaseAnimal(lastVisitContext, id, getCurrentAnimalId(shelter, animalName));
  if (resolution) closeCase(lastVisitContext, id, { resolution });
  return officerCase;
}

function createDemoCalls({ getContext }: DemoShelter): void {
  const context = getContext('officer');
  for (const { minutesAgo, actionTaken, ...fields } of DEMO_CALLS) {
    const { id, updatedAt } = createCall(context, {
      ...fields,
      receivedAt: addMinutes(getNow(context), -minutesAgo),
    });
    if (actionTaken) updateCall(context, id, { updatedAt, actionTaken, status: 'resolved' });
  }
}

function createDemoMileage(
  { random, getContext, getDate }: DemoShelter,
  casesByVisitDay: Map<number, Case>,
): void {
  let odometer = 48_210;
  for (let daysAgo = MILEAGE_DAY_COUNT; daysAgo > 0; daysAgo--) {
    const visitedCase = casesByVisitDay.get(daysAgo);
    if (!visitedCase && random.nextBoolean(0.5)) continue;
    const startOdometer = odometer;
    odometer += visitedCase ? CASE_VISIT_DISTANCE : random.nextInteger(8, 64);
    createMileageEntry(getContext('officer', { daysAgo, time: '16:30' }), {
      date: getDate(-daysAgo),
      startOdometer,
      endOdometer: odometer,
      vehicle: 'Van 1',
      purpose: visitedCase ? 'Case visit' : random.pickItem(TRIP_PURPOSES),
      destination: visitedCase?.location ?? random.pickItem(STREET_NAMES),
      caseId: visitedCase?.id,
    });
  }
}

export async function seedOfficer(shelter: DemoShelter): Promise<void> {
  const casesByVisitDay = new Map<number, Case>();
  for (const demoCase of DEMO_CASES) {
    const officerCase = await createDemoCase(shelter, demoCase);
    for (const daysAgo of listVisitDays(demoCase)) casesByVisitDay.set(daysAgo, officerCase);
  }
  createDemoCalls(shelter);
  createDemoMileage(shelter, casesByVisitDay);
}
