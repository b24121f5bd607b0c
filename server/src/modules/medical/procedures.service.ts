import { and, eq, isNull } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { ValidationError } from '../../http/errors.ts';
import { createKeyset, type PageQuery } from '../../http/pagination.ts';
import { assertNotInFuture } from '../../http/date-validation.ts';
import { getNow } from '../../lib/dates.ts';
import { animals } from '../animals/animals.tables.ts';
import { getUnarchivedAnimal } from '../animals/unarchived-animal.ts';
import { indexProcedure } from './medical-index.ts';
import { addMedicalTimelineEntry } from './medical-timeline.ts';
import { procedures, vetVisits, type Procedure } from './medical.tables.ts';
import type { CreateProcedureInput, UpdateProcedureInput } from './procedures.schemas.ts';

function listSterilisations(context: OrgContext, animalId: string): Procedure[] {
  return context.db
    .select()
    .from(procedures)
    .where(
      and(
        eq(procedures.animalId, animalId),
        eq(procedures.kind, 'sterilisation'),
        isNull(procedures.archivedAt),
      ),
    )
    .all();
}

function applySterilisation(context: OrgContext, { id, animalId }: Procedure): void {
  const duplicate = listSterilisations(context, animalId).find((procedure) => procedure.id !== id);
  const previousSterilised =
    duplicate?.previousSterilised ?? getRecord(context, animals, animalId).sterilised;
  updateRecord(context, procedures, id, { previousSterilised });
  updateRecord(context, animals, animalId, { sterilised: 'yes' });
}

/** Restores the profile's earlier value unless another sterilisation record remains. */
function revertSterilisation(context: OrgContext, { animalId, previousSterilised }: Procedure): void {
  if (previousSterilised && listSterilisations(context, animalId).length === 0) {
    updateRecord(context, animals, animalId, { sterilised: previousSterilised });
  }
}

function assertVisitAcceptsProcedure(context: OrgContext, vetVisitId: string, animalId: string): void {
  const visit = getRecord(context, vetVisits, vetVisitId);
  if (visit.animalId !== animalId)
    throw new ValidationError({ vetVisitId: 'This visit is for another animal' });
  if (visit.status === 'cancelled') throw new ValidationError({ vetVisitId: 'This visit was cancelled' });
}

export function listProcedures(context: OrgContext, animalId: string, query: PageQuery) {
  getRecord(context, animals, animalId);
  const keyset = createKeyset(query, 'desc', [procedures.date, procedures.id]);
  const rows = context.db
    .select({ procedure: procedures, cursor: keyset.cursor })
    .from(procedures)
    .where(and(eq(procedures.animalId, animalId), isNull(procedures.archivedAt), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => row.procedure);
}

export function createProcedure(
  context: OrgContext,
  animalId: string,
  input: CreateProcedureInput,
): Procedure {
  getUnarchivedAnimal(context, animalId);
  if (input.vetVisitId) assertVisitAcceptsProcedure(context, input.vetVisitId, animalId);
  assertNotInFuture(context, 'date', input.date);
  const procedure = insertRecord(context, procedures, { ...input, animalId });
  indexProcedure(context, procedure);
  if (procedure.kind === 'sterilisation') applySterilisation(context, procedure);
  addMedicalTimelineEntry(context, {
    animalId,
    title: procedure.name,
    detail: procedure.performedBy,
    date: procedure.date,
  });
  return getRecord(context, procedures, procedure.id);
}

export function updateProcedure(
  context: OrgContext,
  id: string,
  { updatedAt, ...changes }: UpdateProcedureInput,
): Procedure {
  const previous = getRecord(context, procedures, id);
  assertNotStale(previous, updatedAt);
  assertNotInFuture(context, 'date', changes.date);
  const procedure = updateRecord(context, procedures, id, changes);
  indexProcedure(context, procedure);
  if (procedure.kind !== previous.kind) {
    if (procedure.kind === 'sterilisation') applySterilisation(context, procedure);
    if (previous.kind === 'sterilisation') revertSterilisation(context, procedure);
  }
  return getRecord(context, procedures, id);
}

export function archiveProcedure(context: OrgContext, id: string): void {
  if (getRecord(context, procedures, id).archivedAt) return;
  const procedure = updateRecord(context, procedures, id, { archivedAt: getNow(context) });
  if (procedure.kind === 'sterilisation') revertSterilisation(context, procedure);
  addMedicalTimelineEntry(context, {
    animalId: procedure.animalId,
    title: `${procedure.name} record removed`,
  });
}
