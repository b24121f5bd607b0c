import { and, eq, sql } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { deleteRecord, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { events } from '../calendar/calendar.tables.ts';
import { vetVisits } from '../medical/medical.tables.ts';
import { listActiveUsers, parseUserPhone } from '../users/users.service.ts';
import { users } from '../users/users.tables.ts';
import {
  belongsToEntry,
  isReminderScheduled,
  isReminderSent,
  selectDueAt,
  type EntryTable,
} from './reminder-conditions.ts';
import { listReachableChannels } from './reminder-delivery.ts';
import type { ReminderDetail, ReminderInput } from './reminders.schemas.ts';
import { reminders } from './reminders.tables.ts';

const NO_REMINDER: ReminderDetail = {
  remindMinutes: null,
  channels: [],
  recipients: [],
  reminderDueAt: null,
  reminderStatus: null,
};

function defineReminderQuery(entryTable: EntryTable) {
  return definePreparedQuery((db) =>
    db
      .select({
        reminder: reminders,
        dueAt: selectDueAt(entryTable),
        isSent: isReminderSent(entryTable).mapWith(Boolean),
        isScheduled: isReminderScheduled(entryTable).mapWith(Boolean),
      })
      .from(entryTable)
      .innerJoin(reminders, belongsToEntry(entryTable))
      .where(
        and(eq(entryTable.id, sql.placeholder('entryId')), eq(entryTable.orgId, sql.placeholder('orgId'))),
      )
      .prepare(),
  );
}

const getEventReminderQuery = defineReminderQuery(events);
const getVetVisitReminderQuery = defineReminderQuery(vetVisits);

/** Throws NotFoundError when the entry itself does not exist. */
function findReminder(context: OrgContext, entryTable: EntryTable, entryId: string) {
  getRecord(context, entryTable, entryId);
  const getQuery = entryTable === events ? getEventReminderQuery : getVetVisitReminderQuery;
  return getQuery(context.db).get({ entryId, orgId: context.orgId });
}

export function getReminder(context: OrgContext, entryTable: EntryTable, entryId: string): ReminderDetail {
  const row = findReminder(context, entryTable, entryId);
  if (!row) return NO_REMINDER;
  const { remindMinutes, channels, recipientIds } = row.reminder;
  const unsentStatus = row.isScheduled ? 'scheduled' : 'inactive';
  return {
    remindMinutes,
    channels,
    recipients: listActiveUsers(context)
      .filter((user) => recipientIds.includes(user.id))
      .map((user) => ({
        id: user.id,
        name: user.name,
        channels: listReachableChannels(context, user, channels),
      })),
    reminderDueAt: row.dueAt,
    reminderStatus: row.isSent ? 'sent' : unsentStatus,
  };
}

function assertActiveRecipients(context: OrgContext, recipientIds: string[]): void {
  const inactiveUser = recipientIds.map((id) => getRecord(context, users, id)).find((user) => !user.isActive);
  if (inactiveUser)
    throw new ValidationError({ recipientIds: `${inactiveUser.name} is no longer on the team` });
}

/** Creates, changes or removes the entry's reminder; an undefined field is unchanged. Returns whether it wrote. */
export function saveReminder(
  context: RequestContext,
  entryTable: EntryTable,
  entryId: string,
  input: ReminderInput,
): boolean {
  const previous = findReminder(context, entryTable, entryId)?.reminder;
  assertActiveRecipients(context, input.recipientIds ?? []);
  const {
    remindMinutes = previous?.remindMinutes ?? null,
    channels = previous?.channels ?? [],
    recipientIds = previous?.recipientIds ?? [context.userId],
  } = input;
  if (remindMinutes === null) {
    const entry = getRecord(context, entryTable, entryId);
    if (previous)
      deleteRecord(context, reminders, previous.id, 'title' in entry ? entry.title : entry.reason);
    return previous !== undefined;
  }

  const values = {
    remindMinutes,
    channels: [...new Set(channels)],
    recipientIds: [...new Set(recipientIds)],
  };
  const entryReference = entryTable === events ? { eventId: entryId } : { vetVisitId: entryId };
  const reminder = previous
    ? updateRecord(context, reminders, previous.id, values)
    : insertRecord(context, reminders, { ...values, ...entryReference });
  return reminder.updatedAt !== previous?.updatedAt;
}

/** Lets whoever sets an SMS reminder supply a missing number. Only its owner or an admin can change one. */
export function addRecipientPhone(context: OrgContext, userId: string, phone: string): void {
  const user = getRecord(context, users, userId);
  if (user.phone)
    throw new BusinessRuleError('phone_already_set', `${user.name} already has a mobile number.`);
  updateRecord(context, users, userId, { phone: parseUserPhone(context, phone) });
}
