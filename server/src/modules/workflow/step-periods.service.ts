import { eq, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { createTenantValues, insertRow } from '../../db/insert-row.ts';
import { addMinutes, getNow } from '../../lib/dates.ts';
import type { Stay } from '../animals/animals.tables.ts';
import { findOpenStay } from '../animals/stays.service.ts';
import { listActiveHolds } from '../holds/active-holds.ts';
import { listOpenStepIds } from '../tasks/task-records.ts';
import { listStaySteps } from './workflow-definition.ts';
import { stepPeriods, type StepPeriod, type WorkflowStep } from './workflow.tables.ts';

// Step periods are derived from tasks and holds, whose changes are audited, so they add no audit entries.

/** A stay that returns to a step within this time, as after Undo, continues its earlier period. */
const UNDO_WINDOW_MINUTES = 10;

const getPeriodsQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(stepPeriods)
    .where(eq(stepPeriods.stayId, sql.placeholder('stayId')))
    .orderBy(sql`rowid`)
    .prepare(),
);

export function listStepPeriods(context: OrgContext, stay: Stay): StepPeriod[] {
  return getPeriodsQuery(context.db).all({ stayId: stay.id });
}

function setLeftAt(context: OrgContext, period: StepPeriod, leftAt: string | null): void {
  context.db
    .update(stepPeriods)
    .set({ leftAt, updatedAt: getNow(context) })
    .where(eq(stepPeriods.id, period.id))
    .run();
}

/** Returns `instant`, or the start of `period` when that is later. */
function clampToPeriod(instant: string, period: StepPeriod | undefined): string {
  return period && period.enteredAt > instant ? period.enteredAt : instant;
}

/** Returns the first step with an open task or an active hold, otherwise the last step before adoption. */
export function findCurrentStep(context: OrgContext, stay: Stay): WorkflowStep | undefined {
  const steps = listStaySteps(context);
  const isHeld = listActiveHolds(context, stay.animalId).length > 0;
  const openStepIds = listOpenStepIds(context, stay);
  return steps.find((step) => openStepIds.includes(step.id) || (isHeld && step.isHoldStep)) ?? steps.at(-1);
}

/** Records a move of the open `stay` to its current step, dated `movedAt`, if that step has changed. */
export function refreshStayStep(context: OrgContext, stay: Stay, movedAt = getNow(context)): void {
  const step = findCurrentStep(context, stay);
  const periods = listStepPeriods(context, stay);
  const currentPeriod = periods.find((period) => period.leftAt === null);
  if (!step || currentPeriod?.stepId === step.id) return;

  const enteredAt = clampToPeriod(movedAt, currentPeriod);
  const isRecentMove = currentPeriod && addMinutes(currentPeriod.enteredAt, UNDO_WINDOW_MINUTES) > enteredAt;
  const previousPeriod = periods.findLast((period) => period.stepId === step.id);
  if (isRecentMove && previousPeriod?.leftAt === currentPeriod.enteredAt) {
    context.db.delete(stepPeriods).where(eq(stepPeriods.id, currentPeriod.id)).run();
    setLeftAt(context, previousPeriod, null);
    return;
  }

  if (currentPeriod) setLeftAt(context, currentPeriod, enteredAt);
  insertRow(context.db, stepPeriods, {
    ...createTenantValues(context),
    stayId: stay.id,
    stepId: step.id,
    enteredAt,
    previousLeftAt: previousPeriod?.leftAt,
  });
}

/** Calls `refreshStayStep` for the animal's open stay, if it has one. */
export function refreshAnimalStep(context: OrgContext, animalId: string, movedAt?: string): void {
  const stay = findOpenStay(context, animalId);
  if (stay) refreshStayStep(context, stay, movedAt);
}

export function closeStepPeriod(context: OrgContext, stay: Stay, leftAt: string): void {
  const period = listStepPeriods(context, stay).find((candidate) => candidate.leftAt === null);
  if (period) setLeftAt(context, period, clampToPeriod(leftAt, period));
}

/** Continues the period that `closeStepPeriod` ended. */
export function reopenStepPeriod(context: OrgContext, stay: Stay): void {
  const period = listStepPeriods(context, stay).at(-1);
  if (period) setLeftAt(context, period, null);
}
