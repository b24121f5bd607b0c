import { and, eq, min } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { assertNotStale, getRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { formatDate } from '../../lib/format.ts';
import { stays, type Stay } from '../animals/animals.tables.ts';
import type { UpdateStayInput } from '../animals/stays.schemas.ts';
import { assertIntakeDate, listValidStays, refreshLatestIntakeDate } from '../animals/stays.service.ts';
import { addTimelineEntry } from '../animals/timeline.service.ts';
import { applyStrayHold } from '../holds/holds.service.ts';
import { outcomes } from '../outcomes/outcomes.tables.ts';
import { people } from '../people/people.tables.ts';
import { refreshStayStep } from '../workflow/step-periods.service.ts';
import { INTAKE_TITLES, tagSourcePerson } from './intake.service.ts';

/** Includes fosters, which do not close the stay. */
function findFirstOutcomeDate(context: OrgContext, stay: Stay): string | null {
  const row = context.db
    .select({ date: min(outcomes.date) })
    .from(outcomes)
    .where(and(eq(outcomes.stayId, stay.id), eq(outcomes.status, 'completed')))
    .get();
  return row?.date ?? stay.outcomeDate;
}

function assertCorrectedDate(context: OrgContext, stay: Stay, intakeDate: string): void {
  const validStays = listValidStays(context, stay.animalId);
  const stayIndex = validStays.findIndex(({ id }) => id === stay.id);
  assertIntakeDate(context, intakeDate, validStays[stayIndex + 1]);
  const firstOutcomeDate = findFirstOutcomeDate(context, stay);
  if (firstOutcomeDate && intakeDate > firstOutcomeDate) {
    const outcomeDate = formatDate(context.organisation, firstOutcomeDate);
    throw new ValidationError({
      intakeDate: `This stay has an outcome on ${outcomeDate}. Choose that date or earlier`,
    });
  }
}

export function correctIntake(
  context: OrgContext,
  stayId: string,
  { updatedAt, ...changes }: UpdateStayInput,
): Stay {
  const previous = getRecord(context, stays, stayId);
  assertNotStale(previous, updatedAt);
  if (previous.voidedAt) throw new BusinessRuleError('already_voided', 'A voided intake cannot be changed.');
  if (changes.sourcePersonId) getRecord(context, people, changes.sourcePersonId);
  if (changes.intakeDate) assertCorrectedDate(context, previous, changes.intakeDate);

  const stay = updateRecord(context, stays, stayId, changes);
  refreshLatestIntakeDate(context, stay.animalId);
  tagSourcePerson(context, stay);
  const canExtendHold = stay.intakeType !== previous.intakeType || stay.intakeDate > previous.intakeDate;
  if (canExtendHold && !stay.outcomeDate) {
    applyStrayHold(context, stay);
    refreshStayStep(context, stay);
  }
  if (stay.intakeType !== previous.intakeType || stay.intakeDate !== previous.intakeDate) {
    addTimelineEntry(context, {
      animalId: stay.animalId,
      kind: 'intake',
      title: 'Intake corrected',
      detail: `${INTAKE_TITLES[stay.intakeType]} on ${formatDate(context.organisation, stay.intakeDate)}`,
      readPermission: 'animals:read',
    });
  }
  return stay;
}
