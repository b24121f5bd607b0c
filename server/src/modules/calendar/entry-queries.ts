import { eq, sql } from 'drizzle-orm';
import type { Dependencies } from '../../context.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { vetOffices, vetVisits } from '../medical/medical.tables.ts';
import { belongsToEntry } from '../reminders/reminder-conditions.ts';
import { reminders } from '../reminders/reminders.tables.ts';
import { hasPermission } from '../users/permissions.ts';
import type { User } from '../users/users.tables.ts';
import type { CalendarEntry } from './calendar.schemas.ts';
import { events } from './calendar.tables.ts';

// Events and vet visits as rows of one shape, each with its reminder.

const reminderColumns = {
  id: reminders.id,
  remindMinutes: reminders.remindMinutes,
  channels: reminders.channels,
  recipientIds: reminders.recipientIds,
};

export function selectEventRows({ db }: Pick<Dependencies, 'db'>) {
  return db
    .select({
      id: events.id,
      title: events.title,
      startsAt: events.startsAt,
      endsAt: events.endsAt,
      location: events.location,
      status: events.status,
      animal: sql<null>`null`,
      reminder: reminderColumns,
    })
    .from(events)
    .leftJoin(reminders, belongsToEntry(events));
}

export function selectVetVisitRows({ db }: Pick<Dependencies, 'db'>) {
  return db
    .select({
      id: vetVisits.id,
      title: vetVisits.reason,
      startsAt: vetVisits.startsAt,
      endsAt: sql<null>`null`,
      location: sql<string>`coalesce(${vetOffices.name}, '')`,
      status: vetVisits.status,
      animal: animalReferenceColumns,
      reminder: reminderColumns,
    })
    .from(vetVisits)
    .leftJoin(reminders, belongsToEntry(vetVisits))
    .innerJoin(animals, eq(animals.id, vetVisits.animalId))
    .leftJoin(vetOffices, eq(vetOffices.id, vetVisits.vetOfficeId));
}

export type EntryRow = Awaited<ReturnType<typeof selectEventRows | typeof selectVetVisitRows>>[number];

/** Merges rows in the order of `startsAt`, then `id`. */
export function mergeEntryRows(eventRows: EntryRow[], vetVisitRows: EntryRow[]): EntryRow[] {
  return [...eventRows, ...vetVisitRows].sort((first, second) =>
    first.startsAt + first.id < second.startsAt + second.id ? -1 : 1,
  );
}

/** A user without `medical:read` sees that an animal has a vet visit, but not its reason or its office. */
export function toCalendarEntry({ status, reminder, ...row }: EntryRow, user: User): CalendarEntry {
  const entry = {
    ...row,
    isCancelled: status === 'cancelled',
    hasReminder: reminder !== null && status === 'planned',
  };
  if (!row.animal) return { ...entry, kind: 'event', link: { type: 'event', id: row.id } };
  if (hasPermission({ user }, 'medical:read'))
    return { ...entry, kind: 'vet_visit', link: { type: 'vet_visit', id: row.id } };
  return {
    ...entry,
    kind: 'vet_visit',
    title: 'Vet visit',
    location: '',
    link: { type: 'animal', id: row.animal.id },
  };
}
