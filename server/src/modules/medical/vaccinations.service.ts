import { and, eq, isNull } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { ValidationError } from '../../http/errors.ts';
import { createKeyset, type PageQuery } from '../../http/pagination.ts';
import { assertNotInFuture } from '../../http/date-validation.ts';
import { addDays, getNow, getToday } from '../../lib/dates.ts';
import { animals } from '../animals/animals.tables.ts';
import { getUnarchivedAnimal } from '../animals/unarchived-animal.ts';
import { DUE_SOON_DAYS, isSuperseded } from './due-vaccinations.ts';
import { addMedicalTimelineEntry } from './medical-timeline.ts';
import { vaccinations, type Vaccination } from './medical.tables.ts';
import type {
  CreateVaccinationInput,
  UpdateVaccinationInput,
  VaccinationResponse,
} from './vaccinations.schemas.ts';

function getDueStatus(nextDueDate: string | null, today: string): VaccinationResponse['status'] {
  if (!nextDueDate) return 'complete';
  if (nextDueDate < today) return 'overdue';
  return nextDueDate <= addDays(today, DUE_SOON_DAYS) ? 'due_soon' : 'current';
}

function toVaccinationResponse(
  row: { vaccination: Vaccination; isSuperseded: boolean },
  today: string,
): VaccinationResponse {
  return {
    ...row.vaccination,
    status: row.isSuperseded ? 'superseded' : getDueStatus(row.vaccination.nextDueDate, today),
  };
}

function loadVaccinationResponse(context: OrgContext, vaccination: Vaccination): VaccinationResponse {
  const row = context.db
    .select({ isSuperseded })
    .from(vaccinations)
    .where(eq(vaccinations.id, vaccination.id))
    .get();
  return toVaccinationResponse({ vaccination, isSuperseded: row?.isSuperseded ?? false }, getToday(context));
}

function assertDateOrder({ date, nextDueDate }: Vaccination): void {
  if (nextDueDate && nextDueDate <= date)
    throw new ValidationError({ nextDueDate: 'Choose a date after it was given' });
}

export function listVaccinations(context: OrgContext, animalId: string, query: PageQuery) {
  getRecord(context, animals, animalId);
  const keyset = createKeyset(query, 'desc', [vaccinations.date, vaccinations.createdAt, vaccinations.id]);
  const rows = context.db
    .select({ vaccination: vaccinations, isSuperseded, cursor: keyset.cursor })
    .from(vaccinations)
    .where(and(eq(vaccinations.animalId, animalId), isNull(vaccinations.archivedAt), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  const today = getToday(context);
  return keyset.toPage(rows, (row) => toVaccinationResponse(row, today));
}

export function createVaccination(context: RequestContext, animalId: string, input: CreateVaccinationInput) {
  getUnarchivedAnimal(context, animalId);
  assertNotInFuture(context, 'date', input.date);
  const vaccination = insertRecord(context, vaccinations, {
    ...input,
    animalId,
    givenBy: input.givenBy ?? context.user.name,
  });
  assertDateOrder(vaccination);
  addMedicalTimelineEntry(context, { animalId, title: `${input.product} given`, date: input.date });
  return loadVaccinationResponse(context, vaccination);
}

export function updateVaccination(
  context: OrgContext,
  id: string,
  { updatedAt, ...changes }: UpdateVaccinationInput,
) {
  assertNotStale(getRecord(context, vaccinations, id), updatedAt);
  assertNotInFuture(context, 'date', changes.date);
  const vaccination = updateRecord(context, vaccinations, id, changes);
  assertDateOrder(vaccination);
  return loadVaccinationResponse(context, vaccination);
}

export function archiveVaccination(context: OrgContext, id: string): void {
  const { animalId, product, archivedAt } = getRecord(context, vaccinations, id);
  if (archivedAt) return;
  updateRecord(context, vaccinations, id, { archivedAt: getNow(context) });
  addMedicalTimelineEntry(context, { animalId, title: `${product} record removed` });
}
