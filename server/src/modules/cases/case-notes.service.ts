import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { RequestContext } from '../../context.ts';
import {
  assertNotStale,
  getRecord,
  getUnarchivedRecord,
  insertRecord,
  updateRecord,
} from '../../db/records.ts';
import { assertNotInFuture } from '../../http/date-validation.ts';
import { ForbiddenError } from '../../http/errors.ts';
import { createKeyset, type PageQuery } from '../../http/pagination.ts';
import { getNow, getToday } from '../../lib/dates.ts';
import { users } from '../users/users.tables.ts';
import type { CreateCaseNoteInput, UpdateCaseNoteInput } from './cases.schemas.ts';
import { caseNotes, cases, type CaseNote } from './cases.tables.ts';

const SORT_COLUMNS = [caseNotes.date, caseNotes.createdAt, caseNotes.id];

/** A note is its author's statement, so another officer cannot change it. */
function canEditNote({ user }: RequestContext, note: CaseNote): boolean {
  return note.authorId === user.id || user.role === 'admin';
}

function toNoteView(context: RequestContext, { note, authorName }: { note: CaseNote; authorName: string }) {
  return {
    ...note,
    authorName,
    isEdited: note.updatedAt !== note.createdAt,
    isEditable: canEditNote(context, note),
  };
}

function getEditableNote(context: RequestContext, id: string): CaseNote {
  const note = getUnarchivedRecord(context, caseNotes, id);
  if (!canEditNote(context, note)) throw new ForbiddenError();
  return note;
}

function selectNotes(context: RequestContext, caseId: string, condition?: SQL, cursor = sql<string>`''`) {
  getRecord(context, cases, caseId);
  return context.db
    .select({ note: caseNotes, authorName: users.name, cursor })
    .from(caseNotes)
    .innerJoin(users, eq(users.id, caseNotes.authorId))
    .where(and(eq(caseNotes.caseId, caseId), isNull(caseNotes.archivedAt), condition));
}

/** Returns one page of notes, newest first. */
export function listCaseNotes(context: RequestContext, caseId: string, query: PageQuery) {
  const keyset = createKeyset(query, 'desc', SORT_COLUMNS);
  const rows = selectNotes(context, caseId, keyset.condition, keyset.cursor)
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => toNoteView(context, row));
}

/** Returns every note, oldest first. */
export function listAllCaseNotes(context: RequestContext, caseId: string) {
  const rows = selectNotes(context, caseId)
    .orderBy(...SORT_COLUMNS)
    .all();
  return rows.map((row) => toNoteView(context, row));
}

export function createCaseNote(
  context: RequestContext,
  caseId: string,
  { body, date = getToday(context) }: CreateCaseNoteInput,
) {
  getRecord(context, cases, caseId);
  assertNotInFuture(context, 'date', date);
  const note = insertRecord(context, caseNotes, { caseId, body, date, authorId: context.userId });
  return toNoteView(context, { note, authorName: context.user.name });
}

export function updateCaseNote(
  context: RequestContext,
  id: string,
  { updatedAt, ...changes }: UpdateCaseNoteInput,
) {
  assertNotStale(getEditableNote(context, id), updatedAt);
  assertNotInFuture(context, 'date', changes.date);
  const note = updateRecord(context, caseNotes, id, changes);
  return toNoteView(context, { note, authorName: getRecord(context, users, note.authorId).name });
}

export function archiveCaseNote(context: RequestContext, id: string): void {
  getEditableNote(context, id);
  updateRecord(context, caseNotes, id, { archivedAt: getNow(context) });
}
