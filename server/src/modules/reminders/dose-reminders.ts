import { eq, sql } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import type { RecordLink } from '../../http/record-link.ts';
import { addMinutes, getNow } from '../../lib/dates.ts';
import { formatCount, formatTime } from '../../lib/format.ts';
import {
  listDosesDueBetween,
  listDistinctPendingSchedules,
  listPendingTimes,
} from '../medications/pending-doses.ts';
import { CHANNELS } from '../messages/messages.tables.ts';
import { listActiveUsers } from '../users/users.service.ts';
import type { Role } from '../users/users.tables.ts';
import { sendReminder, type ReminderMessage } from './reminder-delivery.ts';
import type { UpcomingReminder } from './reminders.schemas.ts';
import { doseReminderCursors } from './reminders.tables.ts';

const RECIPIENT_ROLES: Role[] = ['admin', 'staff', 'vet'];
/** After downtime, unrecorded doses that became due this long ago are still announced. */
const CATCH_UP_MINUTES = 7 * 24 * 60;
const UPCOMING_PERIOD_MINUTES = 48 * 60;
const SUMMARY_DOSE_LIMIT = 3;
const EMAIL_DOSE_LIMIT = 50;
const ROUNDS_LINK: RecordLink = { type: 'rounds', id: null };

type DueDose = ReturnType<typeof listDosesDueBetween>[number];

const getCursorQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(doseReminderCursors)
    .where(eq(doseReminderCursors.orgId, sql.placeholder('orgId')))
    .prepare(),
);

function formatTitle(doseCount: number): string {
  return `${formatCount(doseCount, 'dose')} due`;
}

function formatDose({ animal, drug, dose }: DueDose): string {
  return `${animal.displayName}: ${drug} ${dose}`;
}

function formatDoseLines(doses: DueDose[], limit: number, formatLine: (dose: DueDose) => string): string[] {
  const lines = doses.slice(0, limit).map(formatLine);
  return doses.length > limit ? [...lines, `and ${doses.length - limit} more`] : lines;
}

function createDoseMessage({ organisation }: OrgContext, doses: DueDose[]): ReminderMessage {
  const title = formatTitle(doses.length);
  const formatTimedDose = (dose: DueDose) =>
    `${formatDose(dose)}, at ${formatTime(organisation, dose.dueAt)}`;
  return {
    notification: {
      kind: 'medication_due',
      title,
      body: formatDoseLines(doses, SUMMARY_DOSE_LIMIT, formatDose).join(', '),
      link: ROUNDS_LINK,
      readPermission: 'care:read',
    },
    email: {
      subject: `Medication: ${title}`,
      paragraphs: [formatDoseLines(doses, EMAIL_DOSE_LIMIT, formatTimedDose).join('\n')],
      actionLabel: 'Open rounds',
      actionPath: '/rounds?filter=doses',
    },
  };
}

/** Sends each recipient one message for all unrecorded doses that became due since the last message. */
export function sendDueDoseReminders(context: OrgContext): void {
  const { db, orgId } = context;
  // The range excludes its end, and a dose is due at exactly `now`.
  const remindedUntil = new Date(context.clock.now().getTime() + 1).toISOString();
  const earliestDueAt = addMinutes(remindedUntil, -CATCH_UP_MINUTES);
  const cursor = getCursorQuery(db).get({ orgId });
  const startsAt = cursor && cursor.remindedUntil > earliestDueAt ? cursor.remindedUntil : earliestDueAt;
  const doses = listDosesDueBetween(context, startsAt, remindedUntil);
  if (doses.length === 0) return;

  const message = createDoseMessage(context, doses);
  for (const user of listActiveUsers(context, RECIPIENT_ROLES)) {
    // An invited user who has no password yet cannot turn these messages off.
    sendReminder(context, user, user.passwordHash ? CHANNELS : [], message);
  }
  db.insert(doseReminderCursors)
    .values({ orgId, remindedUntil })
    .onConflictDoUpdate({ target: doseReminderCursors.orgId, set: { remindedUntil } })
    .run();
}

export function listUpcomingDoseReminders(context: RequestContext): UpcomingReminder[] {
  if (!RECIPIENT_ROLES.includes(context.user.role)) return [];
  const now = getNow(context);
  const endsAt = addMinutes(now, UPCOMING_PERIOD_MINUTES);
  const doseCounts = new Map<number, number>();
  for (const pending of listDistinctPendingSchedules(context, endsAt)) {
    for (const dueTime of listPendingTimes(pending, Date.parse(now), Date.parse(endsAt))) {
      doseCounts.set(dueTime, (doseCounts.get(dueTime) ?? 0) + pending.courseCount);
    }
  }
  return [...doseCounts].map(([dueTime, doseCount]) => ({
    id: `doses-${dueTime}`,
    dueAt: new Date(dueTime).toISOString(),
    title: formatTitle(doseCount),
    body: 'Open rounds to record medication.',
    link: ROUNDS_LINK,
  }));
}
