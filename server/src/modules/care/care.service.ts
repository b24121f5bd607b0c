import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { createKeyset } from '../../http/pagination.ts';
import { getNow, getToday } from '../../lib/dates.ts';
import { getDisplayName } from '../animals/animal-reference.ts';
import { animals, type Animal } from '../animals/animals.tables.ts';
import { addTimelineEntry } from '../animals/timeline.service.ts';
import { getUnarchivedAnimal } from '../animals/unarchived-animal.ts';
import { toEndOfDay } from '../tasks/task-schedule.ts';
import { createTask } from '../tasks/tasks.service.ts';
import { listActiveUsers } from '../users/users.service.ts';
import { users } from '../users/users.tables.ts';
import type { CreateCareEntryInput, ListCareEntriesQuery, UpdateCareEntryInput } from './care.schemas.ts';
import { careEntries, type CareEntry } from './care.tables.ts';

function addUserName(context: OrgContext, entry: CareEntry) {
  return { ...entry, userName: getRecord(context, users, entry.userId).name };
}

function escalateConcern(context: RequestContext, animal: Animal, notes: string): void {
  const hasVet = listActiveUsers(context, ['vet']).length > 0;
  createTask(context, {
    title: `Check a concern about ${getDisplayName(animal)}`,
    notes: `${notes}\n\nRaised by ${context.user.name}.`,
    animalId: animal.id,
    role: hasVet ? 'vet' : 'admin',
    dueAt: toEndOfDay(context, getToday(context)),
  });
  addTimelineEntry(context, {
    animalId: animal.id,
    kind: 'care',
    title: 'Concern raised',
    detail: notes,
    readPermission: 'care:read',
  });
}

export function listCareEntries(context: OrgContext, animalId: string, query: ListCareEntriesQuery) {
  getRecord(context, animals, animalId);
  const keyset = createKeyset(query, 'desc', [careEntries.createdAt, sql`care_entries.rowid`]);
  const rows = context.db
    .select({ entry: careEntries, userName: users.name, cursor: keyset.cursor })
    .from(careEntries)
    .innerJoin(users, eq(users.id, careEntries.userId))
    .where(
      and(
        eq(careEntries.animalId, animalId),
        isNull(careEntries.archivedAt),
        query.hasNotes ? ne(careEntries.notes, '') : undefined,
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, ({ entry, userName }) => ({ ...entry, userName }));
}

export function createCareEntry(context: RequestContext, animalId: string, input: CreateCareEntryInput) {
  const animal = getUnarchivedAnimal(context, animalId);
  const entry = insertRecord(context, careEntries, { ...input, animalId, userId: context.userId });
  if (entry.kind === 'concern') escalateConcern(context, animal, entry.notes);
  return addUserName(context, entry);
}

export function updateCareEntry(context: OrgContext, id: string, { updatedAt, notes }: UpdateCareEntryInput) {
  assertNotStale(getRecord(context, careEntries, id), updatedAt);
  return addUserName(context, updateRecord(context, careEntries, id, { notes }));
}

export function archiveCareEntry(context: OrgContext, id: string): void {
  updateRecord(context, careEntries, id, { archivedAt: getNow(context), roundKey: null });
}
