import { randomUUID } from 'node:crypto';
import type { OrgContext, RequestContext } from '../../context.ts';
import { getRecord, insertRecord } from '../../db/records.ts';
import { getToday } from '../../lib/dates.ts';
import type { AnimalStatus, IntakeType } from '../animals/animal-enums.ts';
import { changeAnimalStatus } from '../animals/animal-status.ts';
import { insertAnimal, prependPhotos } from '../animals/animals.service.ts';
import { animals, stays, type Animal, type Stay } from '../animals/animals.tables.ts';
import { assertIntakeDate, findLatestStay, refreshLatestIntakeDate } from '../animals/stays.service.ts';
import { addTimelineEntry } from '../animals/timeline.service.ts';
import { recordSeizure } from '../cases/case-animals.service.ts';
import { applyStrayHold } from '../holds/holds.service.ts';
import { assignKennel } from '../kennels/kennel-moves.service.ts';
import { alertLostReportMatches } from '../lost-reports/lost-report-alerts.ts';
import { recordUnsignedOutcome } from '../outcomes/unsigned-outcomes.service.ts';
import { addPersonRole } from '../people/people.service.ts';
import { people, type PersonRole } from '../people/people.tables.ts';
import { startStayWorkflow } from '../workflow/stay-workflow.service.ts';
import type { ArrivalInput, IntakeInput, LitterIntakeInput, ReintakeInput } from './intake.schemas.ts';

export const INTAKE_TITLES: Record<IntakeType, string> = {
  stray: 'Arrived as a stray',
  surrender: 'Surrendered by the owner',
  transfer_in: 'Transferred in',
  seized: 'Seized',
  born: 'Born in care',
  adoption_return: 'Came back after adoption',
  other: 'Taken into care',
};

const SOURCE_PERSON_ROLES: Partial<Record<IntakeType, PersonRole>> = {
  surrender: 'owner',
  transfer_in: 'rescue_partner',
};

export function tagSourcePerson(context: OrgContext, { intakeType, sourcePersonId }: Stay): void {
  const role = SOURCE_PERSON_ROLES[intakeType];
  if (sourcePersonId && role) addPersonRole(context, sourcePersonId, role);
}

/** Opens a stay for an animal that is already `in_care`, and starts everything that follows an arrival. */
function openStay(
  context: RequestContext,
  animalId: string,
  { kennelId, isDeadOnArrival, seizure, intakeDate = getToday(context), ...facts }: ArrivalInput,
  previousStatus: AnimalStatus | null,
): Stay {
  assertIntakeDate(context, intakeDate, findLatestStay(context, animalId));
  if (facts.sourcePersonId) getRecord(context, people, facts.sourcePersonId);
  const stay = insertRecord(context, stays, { ...facts, animalId, intakeDate, previousStatus });
  const animal = refreshLatestIntakeDate(context, animalId);
  addTimelineEntry(context, {
    animalId,
    kind: 'intake',
    title: INTAKE_TITLES[stay.intakeType],
    detail: stay.foundLocation,
    date: intakeDate,
    readPermission: 'animals:read',
  });
  tagSourcePerson(context, stay);
  alertLostReportMatches(context, animal);

  if (isDeadOnArrival) {
    if (seizure) recordSeizure(context, stay, { ...seizure, hasCourtHold: false });
    recordUnsignedOutcome(context, { animalId, type: 'dead_on_arrival', date: intakeDate });
    return getRecord(context, stays, stay.id);
  }
  if (kennelId) assignKennel(context, animalId, kennelId);
  applyStrayHold(context, stay);
  startStayWorkflow(context, stay);
  if (seizure) recordSeizure(context, stay, seizure);
  return stay;
}

export function recordIntake(context: RequestContext, input: IntakeInput, litterId?: string): Animal {
  const {
    intakeType,
    intakeDate,
    sourcePersonId,
    foundLocation,
    kennelId,
    isDeadOnArrival,
    seizure,
    ...profile
  } = input;
  const arrival = {
    intakeType,
    intakeDate,
    sourcePersonId,
    foundLocation,
    kennelId,
    isDeadOnArrival,
    seizure,
  };
  const latestIntakeDate = intakeDate ?? getToday(context);
  const { id } = insertAnimal(context, profile, { status: 'in_care', latestIntakeDate, litterId });
  openStay(context, id, arrival, null);
  return getRecord(context, animals, id);
}

/** Opens a new stay on an existing record and leaves its earlier stays unchanged. */
export function recordReintake(
  context: RequestContext,
  animalId: string,
  { photoKeys, ...arrival }: ReintakeInput,
): Stay {
  const { status: previousStatus } = getRecord(context, animals, animalId);
  const animal = changeAnimalStatus(context, animalId, 'intake');
  if (photoKeys) prependPhotos(context, animal, photoKeys);
  return openStay(context, animalId, arrival, previousStatus);
}

export function recordLitterIntake(context: RequestContext, { members, ...shared }: LitterIntakeInput) {
  const id = randomUUID();
  return { id, animals: members.map((member) => recordIntake(context, { ...shared, ...member }, id)) };
}
