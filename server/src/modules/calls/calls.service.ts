import type { OrgContext, RequestContext } from '../../context.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { addMinutes, getNow } from '../../lib/dates.ts';
import { normaliseText } from '../../lib/text.ts';
import { MAX_CASE_TITLE_LENGTH } from '../cases/cases.schemas.ts';
import { assertCaseIsOpen, createCase } from '../cases/cases.service.ts';
import type { Case } from '../cases/cases.tables.ts';
import { INCIDENT_TYPE_LABELS } from '../cases/incident-fields.ts';
import { assertAssignableOfficer } from '../cases/officers.ts';
import { notifyUsers } from '../notifications/notify-users.ts';
import { indexRecord } from '../search-index/search-index.service.ts';
import { users } from '../users/users.tables.ts';
import type { CreateCallInput, UpdateCallInput } from './calls.schemas.ts';
import { calls, type Call } from './calls.tables.ts';

/** `receivedAt` comes from a device whose clock can be ahead of the server's. */
const MAX_CLOCK_SKEW_MINUTES = 5;

const ASSIGNMENT_TITLES: Record<Call['priority'], string> = {
  routine: 'Call assigned to you',
  urgent: 'Urgent call assigned to you',
  emergency: 'Emergency call assigned to you',
};

function assertValidCall(context: OrgContext, { location, position, receivedAt }: CreateCallInput): void {
  if (!location && !position)
    throw new ValidationError({ location: 'Type where it is, or use your location' });
  if (receivedAt && receivedAt > addMinutes(getNow(context), MAX_CLOCK_SKEW_MINUTES))
    throw new ValidationError({ receivedAt: 'The time of the call cannot be in the future' });
}

function describeCall({ type, location }: Call): string {
  return [INCIDENT_TYPE_LABELS[type], location].filter(Boolean).join(', ');
}

function indexCall(context: OrgContext, call: Call): void {
  indexRecord(context, calls, call.id, [describeCall(call), call.callerName, call.callerPhone]);
}

function notifyAssignedOfficer(context: RequestContext, call: Call): void {
  if (!call.officerId || call.officerId === context.userId || call.status !== 'open') return;
  notifyUsers(context, [getRecord(context, users, call.officerId)], {
    kind: 'call_assigned',
    title: ASSIGNMENT_TITLES[call.priority],
    body: describeCall(call),
    link: { type: 'call', id: call.id },
    readPermission: 'cases:read',
    replacementKey: `call:${call.id}`,
  });
}

export function createCall(context: RequestContext, input: CreateCallInput): Call {
  const { officerId = context.userId, receivedAt = getNow(context), location = '' } = input;
  assertAssignableOfficer(context, officerId);
  assertValidCall(context, input);
  const call = insertRecord(context, calls, {
    ...input,
    officerId,
    receivedAt,
    normalisedLocation: normaliseText(location),
  });
  indexCall(context, call);
  notifyAssignedOfficer(context, call);
  return call;
}

export function updateCall(
  context: RequestContext,
  id: string,
  { updatedAt, ...changes }: UpdateCallInput,
): Call {
  const previous = getRecord(context, calls, id);
  assertNotStale(previous, updatedAt);
  if (changes.officerId !== previous.officerId) assertAssignableOfficer(context, changes.officerId);
  if (changes.caseId && changes.caseId !== previous.caseId) assertCaseIsOpen(context, changes.caseId);
  assertValidCall(context, { ...previous, ...changes });

  const normalisedLocation = normaliseText(changes.location ?? previous.location);
  const call = updateRecord(context, calls, id, { ...changes, normalisedLocation });
  indexCall(context, call);
  if (call.officerId !== previous.officerId) notifyAssignedOfficer(context, call);
  return call;
}

/** Opens a case with the call's details, links the call to it and resolves the call. */
export function createCaseFromCall(context: RequestContext, id: string): Case {
  const call = getRecord(context, calls, id);
  if (call.caseId) throw new BusinessRuleError('call_has_case', 'This call already belongs to a case.');
  const officerCase = createCase(context, {
    title: describeCall(call).slice(0, MAX_CASE_TITLE_LENGTH),
    type: call.type,
    location: call.location,
    position: call.position,
    summary: call.description,
  });
  updateRecord(context, calls, id, { caseId: officerCase.id, status: 'resolved' });
  return officerCase;
}
