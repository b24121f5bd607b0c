import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { animals } from '../animals/animals.tables.ts';
import { lostReports, type LostReport } from './lost-reports.tables.ts';

function assertReportStatus(report: LostReport, allowedStatuses: LostReport['status'][]): void {
  if (!allowedStatuses.includes(report.status)) {
    throw new BusinessRuleError('invalid_transition', `This report is already ${report.status}.`);
  }
}

export function matchLostReport(context: OrgContext, id: string, animalId: string): LostReport {
  const report = getRecord(context, lostReports, id);
  getRecord(context, animals, animalId);
  assertReportStatus(report, ['open']);
  return updateRecord(context, lostReports, id, { status: 'matched', matchedAnimalId: animalId });
}

export function closeLostReport(
  context: OrgContext,
  id: string,
  resolution: NonNullable<LostReport['resolution']>,
): LostReport {
  assertReportStatus(getRecord(context, lostReports, id), ['open', 'matched']);
  return updateRecord(context, lostReports, id, { status: 'closed', resolution });
}

/** Reverts a match or a closure. */
export function reopenLostReport(context: OrgContext, id: string): LostReport {
  assertReportStatus(getRecord(context, lostReports, id), ['matched', 'closed']);
  return updateRecord(context, lostReports, id, { status: 'open', matchedAnimalId: null, resolution: null });
}

export function listMatchedReports(context: OrgContext, animalId: string): LostReport[] {
  return context.db
    .select()
    .from(lostReports)
    .where(
      and(
        eq(lostReports.orgId, context.orgId),
        eq(lostReports.matchedAnimalId, animalId),
        eq(lostReports.status, 'matched'),
      ),
    )
    .all();
}

/** Closes the reports that are matched to the animal. Call it when a return to owner completes. */
export function closeMatchedLostReports(context: OrgContext, animalId: string): void {
  for (const report of listMatchedReports(context, animalId)) closeLostReport(context, report.id, 'reunited');
}
