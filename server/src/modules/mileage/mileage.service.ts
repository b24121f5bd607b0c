import type { OrgContext, RequestContext } from '../../context.ts';
import {
  assertNotStale,
  getRecord,
  getUnarchivedRecord,
  insertRecord,
  updateRecord,
} from '../../db/records.ts';
import { assertNotInFuture } from '../../http/date-validation.ts';
import { ValidationError } from '../../http/errors.ts';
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
  const previous = getUnarchivedRecord(context, mileageEntries, id);
  assertNotStale(previous, updatedAt);
  assertValidEntry(context, { ...previous, ...changes });
  return updateRecord(context, mileageEntries, id, changes);
}

export function archiveMileageEntry(context: OrgContext, id: string): void {
  getUnarchivedRecord(context, mileageEntries, id);
  updateRecord(context, mileageEntries, id, { archivedAt: getNow(context) });
}
