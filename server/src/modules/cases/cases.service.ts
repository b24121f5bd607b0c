import type { OrgContext, RequestContext } from '../../context.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { assertNotInFuture } from '../../http/date-validation.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { getToday } from '../../lib/dates.ts';
import { listCaseCalls } from '../calls/call-views.service.ts';
import { calls } from '../calls/calls.tables.ts';
import { formatSequenceNumber, reserveSequenceNumbers } from '../organisations/sequences.service.ts';
import { indexRecord } from '../search-index/search-index.service.ts';
import type { CloseCaseInput, CreateCaseInput, UpdateCaseInput } from './cases.schemas.ts';
import { cases, type Case } from './cases.tables.ts';
import { assertAssignableOfficer } from './officers.ts';

export function formatCaseNumber(sequenceNumber: number): string {
  return formatSequenceNumber('CASE', sequenceNumber);
}

export function indexCase(
  context: OrgContext,
  { id, number, title, location }: Pick<Case, 'id' | 'number' | 'title' | 'location'>,
): void {
  indexRecord(context, cases, id, [number, title, location]);
}

export function assertCaseIsOpen(context: OrgContext, id: string): void {
  const { number, status } = getRecord(context, cases, id);
  if (status === 'closed')
    throw new BusinessRuleError('case_closed', `${number} is closed. Reopen it first.`);
}

export function createCase(context: RequestContext, input: CreateCaseInput): Case {
  const { officerId = context.userId, openedDate = getToday(context) } = input;
  assertAssignableOfficer(context, officerId);
  assertNotInFuture(context, 'openedDate', openedDate);
  const sequenceNumber = reserveSequenceNumbers(context, 'case');
  const number = formatCaseNumber(sequenceNumber);
  const officerCase = insertRecord(context, cases, {
    ...input,
    officerId,
    openedDate,
    sequenceNumber,
    number,
  });
  indexCase(context, officerCase);
  return officerCase;
}

export function updateCase(
  context: OrgContext,
  id: string,
  { updatedAt, ...changes }: UpdateCaseInput,
): Case {
  const previous = getRecord(context, cases, id);
  assertNotStale(previous, updatedAt);
  if (changes.officerId !== previous.officerId) assertAssignableOfficer(context, changes.officerId);
  if (changes.openedDate) {
    assertNotInFuture(context, 'openedDate', changes.openedDate);
    if (previous.closedDate && changes.openedDate > previous.closedDate)
      throw new ValidationError({ openedDate: 'This cannot be after the case was closed' });
  }
  const officerCase = updateRecord(context, cases, id, changes);
  indexCase(context, officerCase);
  return officerCase;
}

/** Also resolves the case's open calls. Holds on its animals stay active. */
export function closeCase(
  context: OrgContext,
  id: string,
  { resolution, closedDate = getToday(context) }: CloseCaseInput,
): Case {
  assertCaseIsOpen(context, id);
  assertNotInFuture(context, 'closedDate', closedDate);
  if (closedDate < getRecord(context, cases, id).openedDate)
    throw new ValidationError({ closedDate: 'This cannot be before the case was opened' });
  for (const call of listCaseCalls(context, id))
    updateRecord(context, calls, call.id, { status: 'resolved' });
  return updateRecord(context, cases, id, { status: 'closed', resolution, closedDate });
}

export function reopenCase(context: OrgContext, id: string): Case {
  return updateRecord(context, cases, id, { status: 'open', resolution: null, closedDate: null });
}
