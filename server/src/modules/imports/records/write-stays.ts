import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../../../context.ts';
import { insertRow } from '../../../db/insert-row.ts';
import { insertRecord, updateRecord } from '../../../db/records.ts';
import { stays, type Stay } from '../../animals/animals.tables.ts';
import { addTimelineEntry } from '../../animals/timeline.service.ts';
import { INTAKE_TITLES } from '../../intake/intake.service.ts';
import { stopStayActivity } from '../../outcomes/outcome-completion.ts';
import { OUTCOME_LABELS } from '../../outcomes/outcome-types.ts';
import { outcomes } from '../../outcomes/outcomes.tables.ts';
import { refreshStayStep } from '../../workflow/step-periods.service.ts';
import { stepPeriods } from '../../workflow/workflow.tables.ts';
import { pendingIntakes } from '../pending-intakes.tables.ts';
import type { StayPeriod } from '../rows/parse-stay.ts';
import type { StoredAnimal } from './find-stored-animal.ts';
import type { NewStay } from './select-new-stays.ts';
import { getStatusAfter } from './write-animal.ts';

const TIMELINE_DETAIL = 'Imported from a spreadsheet';

export interface LinkedStay
  extends StayPeriod, Pick<NewStay, 'foundLocation' | 'outcomeNotes' | 'closesStayId'> {
  sourcePersonId: string | null;
  recipientId: string | null;
}

export function insertPendingIntake(context: OrgContext, animalId: string, intake: LinkedStay): void {
  insertRow(context.db, pendingIntakes, { ...intake, orgId: context.orgId, animalId });
}

function deletePendingIntake(context: OrgContext, { animalId, intakeDate, intakeType }: Stay): void {
  context.db
    .delete(pendingIntakes)
    .where(
      and(
        eq(pendingIntakes.animalId, animalId),
        eq(pendingIntakes.intakeDate, intakeDate),
        eq(pendingIntakes.intakeType, intakeType),
      ),
    )
    .run();
}

function insertStay(
  context: OrgContext,
  animalId: string,
  stay: LinkedStay,
  previousStay?: StayPeriod,
): Stay {
  const { intakeDate, intakeType, outcomeDate, outcomeType, foundLocation, sourcePersonId } = stay;
  addTimelineEntry(context, {
    animalId,
    kind: 'intake',
    title: INTAKE_TITLES[intakeType],
    detail: TIMELINE_DETAIL,
    date: intakeDate,
    readPermission: 'animals:read',
  });
  return insertRecord(context, stays, {
    animalId,
    intakeDate,
    intakeType,
    outcomeDate,
    outcomeType,
    foundLocation,
    sourcePersonId,
    previousStatus: previousStay ? getStatusAfter(previousStay) : null,
  });
}

function closeStay(context: OrgContext, stayId: string, { outcomeDate, outcomeType }: StayPeriod): Stay {
  const stay = updateRecord(context, stays, stayId, { outcomeDate, outcomeType });
  // The time between the two imports was not spent in a workflow step.
  context.db.delete(stepPeriods).where(eq(stepPeriods.stayId, stayId)).run();
  stopStayActivity(context, stay);
  return stay;
}

function insertOutcome(context: OrgContext, { id: stayId, animalId }: Stay, stay: LinkedStay): void {
  const { outcomeType: type, outcomeDate: date } = stay;
  if (!type || !date) return;
  const { id } = insertRecord(context, outcomes, {
    animalId,
    stayId,
    type,
    status: 'completed',
    date,
    personId: stay.recipientId,
    notes: stay.outcomeNotes,
  });
  addTimelineEntry(context, {
    animalId,
    kind: getStatusAfter(stay) === 'deceased' ? 'end_of_life' : 'outcome',
    title: OUTCOME_LABELS[type],
    detail: TIMELINE_DETAIL,
    date,
    link: { type: 'outcome', id },
    readPermission: 'outcomes:read',
  });
}

/** Stores `newStays` and returns their ids. */
export function writeStays(
  context: OrgContext,
  animalId: string,
  newStays: LinkedStay[],
  storedAnimal?: StoredAnimal,
): string[] {
  return newStays.map((stay, index) => {
    const record = stay.closesStayId
      ? closeStay(context, stay.closesStayId, stay)
      : insertStay(context, animalId, stay, newStays[index - 1]);
    if (storedAnimal?.pendingIntakes.length) deletePendingIntake(context, record);
    if (record.outcomeDate) insertOutcome(context, record, stay);
    else refreshStayStep(context, record);
    return record.id;
  });
}
