import { and, eq, gte, type SQL } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { addTimelineEntry } from '../animals/timeline.service.ts';
import { getUnarchivedAnimal } from '../animals/unarchived-animal.ts';
import { lostReports, type LostReport } from './lost-reports.tables.ts';

function assertReportStatus(report: LostReport, allowedStatuses: LostReport['status'][]): void {
  if (!allowedStatuses.includes(report.status)) {
    throw new BusinessRuleError('invalid_transition', `This report is already ${report.status}.`);
  }
}

function addMatchTimelineEntry(
  context: OrgContext,
  report: LostReport,
  animalId: string,
  title: string,
): void {
  addTimelineEntry(context, {
    animalId,
    kind: 'lost_report',
    title,
    link: { type: 'lost_report', id: report.id },
    readPermission: 'lostReports:read',
  });
}

export function matchLostReport(context: OrgContext, id: string, animalId: string): LostReport {
  const report = getRecord(context, lostReports, id);
  getUnarchivedAnimal(context, animalId);
  assertReportStatus(report, ['open']);
  addMatchTimelineEntry(context, report, animalId, `Matched to a ${report.kind} report`);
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
  const report = getRecord(context, lostReports, id);
  assertReportStatus(report, ['matched', 'closed']);
  if (report.matchedAnimalId) {
    addMatchTimelineEntry(
      context,
      report,
      report.matchedAnimalId,
      `Match to a ${report.kind} report removed`,
    );
  }
  return updateRecord(context, lostReports, id, { status: 'open', matchedAnimalId: null, resolution: null });
}

function listAnimalReports(context: OrgContext, animalId: string, condition: SQL | undefined): LostReport[] {
  return context.db
    .select()
    .from(lostReports)
    .where(and(eq(lostReports.orgId, context.orgId), eq(lostReports.matchedAnimalId, animalId), condition))
    .all();
}

export function listMatchedReports(context: OrgContext, animalId: string): LostReport[] {
  return listAnimalReports(context, animalId, eq(lostReports.status, 'matched'));
}

/** Closes the reports that are matched to the animal. Call it when a return to owner completes. */
export function closeMatchedLostReports(context: OrgContext, animalId: string): void {
  for (const report of listMatchedReports(context, animalId)) closeLostReport(context, report.id, 'reunited');
}

/** Reverts `closeMatchedLostReports` for the reports closed at or after the instant `closedSince`. */
export function restoreMatchedLostReports(context: OrgContext, animalId: string, closedSince: string): void {
  const wasClosedByReturn = and(
    eq(lostReports.resolution, 'reunited'),
    gte(lostReports.updatedAt, closedSince),
  );
  for (const report of listAnimalReports(context, animalId, wasClosedByReturn)) {
    updateRecord(context, lostReports, report.id, { status: 'matched', resolution: null });
  }
}
