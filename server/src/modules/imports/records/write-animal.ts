import type { OrgContext } from '../../../context.ts';
import { getRecord, insertRecord, updateRecord } from '../../../db/records.ts';
import { toSortKey } from '../../../lib/text.ts';
import type { AnimalStatus } from '../../animals/animal-enums.ts';
import { getOutcomeStatus } from '../../animals/animal-status.ts';
import { ANIMAL_SEQUENCE, formatShortId, indexAnimal } from '../../animals/animals.service.ts';
import { animals, stays } from '../../animals/animals.tables.ts';
import { findLatestStay } from '../../animals/stays.service.ts';
import { addTimelineEntry } from '../../animals/timeline.service.ts';
import { INTAKE_TITLES } from '../../intake/intake.service.ts';
import { reserveSequenceNumbers } from '../../organisations/sequences.service.ts';
import { OUTCOME_LABELS } from '../../outcomes/outcome-types.ts';
import { outcomes } from '../../outcomes/outcomes.tables.ts';
import { refreshStayStep } from '../../workflow/step-periods.service.ts';
import { importFingerprints } from '../fingerprints.tables.ts';
import type { ParsedProfile } from '../rows/parse-profile.ts';
import type { ParsedStay, StayPeriod } from '../rows/parse-stay.ts';
import type { AnimalGroup } from './animal-groups.ts';

const TIMELINE_DETAIL = 'Imported from a spreadsheet';

interface StayLinks {
  animalId: string;
  sourcePersonId: string | null;
  recipientId: string | null;
  previousStay: StayPeriod | undefined;
}

function getStatusAfter(stay: StayPeriod): AnimalStatus {
  return stay.outcomeType ? getOutcomeStatus(stay.outcomeType) : 'in_care';
}

export function insertImportedAnimal(
  context: OrgContext,
  identity: AnimalGroup['identity'],
  profile: ParsedProfile,
  latestStay: StayPeriod,
): string {
  const sequenceNumber = reserveSequenceNumbers(context, ANIMAL_SEQUENCE);
  const shortId = formatShortId(sequenceNumber);
  const values = {
    ...profile,
    sequenceNumber,
    shortId,
    externalId: 'externalId' in identity ? identity.externalId : null,
    sortKey: toSortKey(profile.name || shortId),
    status: getStatusAfter(latestStay),
    latestIntakeDate: latestStay.intakeDate,
  };
  const animal = insertRecord(context, animals, values);
  indexAnimal(context, animal);
  if ('fingerprint' in identity)
    context.db
      .insert(importFingerprints)
      .values({ ...identity, orgId: context.orgId, animalId: animal.id })
      .run();
  return animal.id;
}

export function insertImportedStay(context: OrgContext, stay: ParsedStay, links: StayLinks): string {
  const { intakeDate, intakeType, outcomeDate, outcomeType, foundLocation } = stay;
  const { animalId, sourcePersonId, recipientId, previousStay } = links;
  const { id: stayId } = insertRecord(context, stays, {
    animalId,
    intakeDate,
    intakeType,
    outcomeDate,
    outcomeType,
    foundLocation,
    sourcePersonId,
    previousStatus: previousStay ? getStatusAfter(previousStay) : null,
  });
  addTimelineEntry(context, {
    animalId,
    kind: 'intake',
    title: INTAKE_TITLES[intakeType],
    detail: TIMELINE_DETAIL,
    date: intakeDate,
    readPermission: 'animals:read',
  });
  if (!outcomeType || !outcomeDate) {
    refreshStayStep(context, getRecord(context, stays, stayId));
    return stayId;
  }

  const { id: outcomeId } = insertRecord(context, outcomes, {
    animalId,
    stayId,
    type: outcomeType,
    status: 'completed',
    date: outcomeDate,
    personId: recipientId,
    notes: stay.outcomeNotes,
  });
  addTimelineEntry(context, {
    animalId,
    kind: getStatusAfter(stay) === 'deceased' ? 'end_of_life' : 'outcome',
    title: OUTCOME_LABELS[outcomeType],
    detail: TIMELINE_DETAIL,
    date: outcomeDate,
    link: { type: 'outcome', id: outcomeId },
    readPermission: 'outcomes:read',
  });
  return stayId;
}

/** Updates a stored animal whose latest stay is now one of `importedStayIds`. */
export function applyLatestStay(context: OrgContext, animalId: string, importedStayIds: string[]): void {
  const stay = findLatestStay(context, animalId);
  if (!stay || !importedStayIds.includes(stay.id)) return;
  updateRecord(context, animals, animalId, {
    status: getStatusAfter(stay),
    latestIntakeDate: stay.intakeDate,
    archivedAt: null,
  });
}
