import type { OrgContext, RequestContext } from '../../context.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { assertNotInFuture } from '../../http/date-validation.ts';
import { NotFoundError, ValidationError } from '../../http/errors.ts';
import { getNow } from '../../lib/dates.ts';
import { cases } from '../cases/cases.tables.ts';
import type { CreateMileageEntryInput, UpdateMileageEntryInput } from './mileage.schemas.ts';
import { mileageEntries, type MileageEntry } from './mileage.tables.ts';

function assertValidEntry(context: OrgContext, entry: CreateMileageEntryInput): void {
  if (entry.caseId) getRecord(context, cases, entry.caseId);
  if (entry.endOdometer < entry.startOdometer)
    throw new ValidationError({ endOdometer: 'The end reading must be at least the start reading' });
  assertNotInFuture(context, 'date', entry.date);
}

function getActiveEntry(context: OrgContext, id: string): MileageEntry {
  const entry = getRecord(context, mileageEntries, id);
  if (entry.archivedAt) throw new NotFoundError();
  return entry;
}

export function createMileageEntry(context: RequestContext, input: CreateMileageEntryInput): MileageEntry {
  assertValidEntry(context, input);
  const { distanceUnit } = context.organisation;
  return insertRecord(context, mileageEntries, { ...input, distanceUnit, driverId: context.userId });
}

export function updateMileageEntry(
  context: OrgContext,
  id: string,
  { updatedAt, ...changes }: UpdateMileageEntryInput,
): MileageEntry {
  const previous = getActiveEntry(context, id);
  assertNotStale(previous, updatedAt);
  assertValidEntry(context, { ...previous, ...changes });
  return updateRecord(context, mileageEntries, id, changes);
}

export function archiveMileageEntry(context: OrgContext, id: string): void {
  getActiveEntry(context, id);
  updateRecord(context, mileageEntries, id, { archivedAt: getNow(context) });
}
