import { and, eq, isNull } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { createKeyset } from '../../http/pagination.ts';
import { getNow, getToday, toLocalDate } from '../../lib/dates.ts';
import { sumBy } from '../../lib/sum.ts';
import { animalReferenceColumns, toAnimalReference } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { getUnarchivedAnimal } from '../animals/unarchived-animal.ts';
import { indexVetVisit } from './medical-index.ts';
import { addMedicalTimelineEntry } from './medical-timeline.ts';
import { procedures, vetOffices, vetVisits, type VetVisit } from './medical.tables.ts';
import type {
  CreateVetVisitInput,
  ListVetVisitsQuery,
  UpdateVetVisitInput,
  VetVisitDetail,
} from './vet-visits.schemas.ts';

const TIMELINE_TITLES = {
  planned: 'Vet visit booked',
  completed: 'Seen by the vet',
  cancelled: 'Vet visit cancelled',
};

function addVisitTimelineEntry(context: OrgContext, visit: VetVisit): void {
  addMedicalTimelineEntry(context, {
    animalId: visit.animalId,
    title: TIMELINE_TITLES[visit.status],
    detail: visit.reason,
    date: visit.status === 'completed' ? visit.date : undefined,
    link: { type: 'vet_visit', id: visit.id },
  });
}

function assertNotCompletedInFuture(context: OrgContext, visit: VetVisit): void {
  if (visit.status === 'completed' && visit.date > getToday(context)) {
    throw new ValidationError({ startsAt: 'A finished visit cannot be in the future' });
  }
}

/** Lists planned visits earliest first, and any other selection latest first. */
export function listVetVisits(context: OrgContext, query: ListVetVisitsQuery) {
  if (query.animalId) getRecord(context, animals, query.animalId);
  const direction = query.status === 'planned' ? 'asc' : 'desc';
  const keyset = createKeyset(query, direction, [vetVisits.startsAt, vetVisits.id]);
  const rows = context.db
    .select({
      visit: vetVisits,
      animal: animalReferenceColumns,
      vetOffice: vetOffices,
      cursor: keyset.cursor,
    })
    .from(vetVisits)
    .innerJoin(animals, eq(animals.id, vetVisits.animalId))
    .leftJoin(vetOffices, eq(vetOffices.id, vetVisits.vetOfficeId))
    .where(
      and(
        query.animalId ? eq(vetVisits.animalId, query.animalId) : eq(vetVisits.orgId, context.orgId),
        query.status && eq(vetVisits.status, query.status),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, ({ visit, animal, vetOffice }) => ({ ...visit, animal, vetOffice }));
}

export function getVetVisit(context: OrgContext, id: string): VetVisitDetail {
  const visit = getRecord(context, vetVisits, id);
  const visitProcedures = context.db
    .select()
    .from(procedures)
    .where(
      and(
        eq(procedures.animalId, visit.animalId),
        eq(procedures.vetVisitId, id),
        isNull(procedures.archivedAt),
      ),
    )
    .orderBy(procedures.createdAt)
    .all();
  const isCancelled = visit.status === 'cancelled';
  return {
    ...visit,
    animal: toAnimalReference(getRecord(context, animals, visit.animalId)),
    vetOffice: visit.vetOfficeId ? getRecord(context, vetOffices, visit.vetOfficeId) : null,
    procedures: visitProcedures,
    totalCostCents: visit.costCents + sumBy(visitProcedures, (procedure) => procedure.costCents),
    canRecordResults: !isCancelled && visit.date <= getToday(context),
    canCancel: !isCancelled && visitProcedures.length === 0,
  };
}

export function createVetVisit(context: OrgContext, input: CreateVetVisitInput): VetVisitDetail {
  getUnarchivedAnimal(context, input.animalId);
  if (input.vetOfficeId) getRecord(context, vetOffices, input.vetOfficeId);
  const visit = insertRecord(context, vetVisits, {
    ...input,
    date: toLocalDate(input.startsAt, context.organisation.timezone),
    status: input.status ?? (input.startsAt > getNow(context) ? 'planned' : 'completed'),
  });
  assertNotCompletedInFuture(context, visit);
  indexVetVisit(context, visit);
  addVisitTimelineEntry(context, visit);
  return getVetVisit(context, visit.id);
}

export function updateVetVisit(
  context: OrgContext,
  id: string,
  { updatedAt, ...changes }: UpdateVetVisitInput,
): VetVisitDetail {
  const previous = getVetVisit(context, id);
  assertNotStale(previous, updatedAt);
  if (changes.vetOfficeId) getRecord(context, vetOffices, changes.vetOfficeId);
  if (changes.status === 'cancelled' && previous.procedures.length > 0) {
    throw new BusinessRuleError(
      'visit_has_procedures',
      'Remove the procedures of this visit before cancelling it.',
    );
  }
  const visit = updateRecord(context, vetVisits, id, {
    ...changes,
    date: changes.startsAt && toLocalDate(changes.startsAt, context.organisation.timezone),
    cancelledByStayId: changes.status ? null : undefined,
  });
  assertNotCompletedInFuture(context, visit);
  indexVetVisit(context, visit);
  if (visit.status !== previous.status) addVisitTimelineEntry(context, visit);
  return getVetVisit(context, id);
}
