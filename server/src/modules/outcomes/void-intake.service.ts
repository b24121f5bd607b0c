import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { changeAnimalStatus } from '../animals/animal-status.ts';
import { stays, type Stay } from '../animals/animals.tables.ts';
import { addTimelineEntry } from '../animals/timeline.service.ts';
import { listMatchedReports, reopenLostReport } from '../lost-reports/lost-report-status.ts';
import { stopStayActivity } from './outcome-completion.ts';
import { findLatestCompletedOutcome } from './outcome-records.ts';

/** Returns why the intake of `stay` cannot be voided, or null when it can. */
export function findIntakeVoidRefusal(context: OrgContext, stay: Stay): string | null {
  if (stay.voidedAt) return 'This intake is already voided.';
  if (stay.outcomeDate) return 'This stay has ended. Void its outcome first.';
  if (findLatestCompletedOutcome(context, stay.id))
    return 'This stay has a signed contract, so its intake cannot be voided.';
  return null;
}

export function voidIntake(context: OrgContext, stayId: string, reason: string): Stay {
  const stay = getRecord(context, stays, stayId);
  const refusal = findIntakeVoidRefusal(context, stay);
  if (refusal) throw new BusinessRuleError('invalid_transition', refusal);
  changeAnimalStatus(context, stay.animalId, 'void_intake', { reason });
  stopStayActivity(context, stay);
  for (const report of listMatchedReports(context, stay.animalId)) reopenLostReport(context, report.id);
  addTimelineEntry(context, {
    animalId: stay.animalId,
    kind: 'intake',
    title: 'Intake voided',
    detail: reason,
    readPermission: 'outcomes:read',
  });
  return getRecord(context, stays, stayId);
}
