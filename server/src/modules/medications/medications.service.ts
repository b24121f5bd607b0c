import { and, eq, isNull, max, sql } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { createKeyset, type PageQuery } from '../../http/pagination.ts';
import { getNow, getToday, toLocalDate } from '../../lib/dates.ts';
import { formatDateTime } from '../../lib/format.ts';
import { toAnimalReference } from '../animals/animal-reference.ts';
import { animals, type Animal } from '../animals/animals.tables.ts';
import { getOpenStay } from '../animals/stays.service.ts';
import { addTimelineEntry } from '../animals/timeline.service.ts';
import { inventoryItems, type InventoryItem } from '../inventory/inventory.tables.ts';
import { hasPermission } from '../users/permissions.ts';
import { DoseSchedule, formatInstant } from './dose-schedule.ts';
import { isDoseOverdue } from './dose-views.ts';
import { refreshPendingDoses } from './medication-state.ts';
import type { CreateMedicationInput, MedicationResponse } from './medications.schemas.ts';
import { doses, medications, type Medication } from './medications.tables.ts';

function getMedicationStatus(medication: Medication, today: string): MedicationResponse['status'] {
  if (medication.stoppedAt) return 'stopped';
  if (!medication.nextDueAt) return medication.replacedAt ? 'replaced' : 'completed';
  return medication.startDate > today ? 'scheduled' : 'active';
}

function getProposedChangeAt(context: OrgContext, medication: Medication): string | null {
  const { nextDueAt, timezone } = medication;
  if (!nextDueAt || toLocalDate(nextDueAt, timezone) >= getToday(context)) return nextDueAt;
  const [doseTime] = new DoseSchedule(medication).listBetween(context.clock.now().getTime(), Infinity, 1);
  return doseTime === undefined ? null : formatInstant(doseTime);
}

function toMedicationResponse(
  context: RequestContext,
  { medication, animal, item }: { medication: Medication; animal: Animal; item: InventoryItem | null },
): MedicationResponse {
  const { nextDueAt, quantityPerDose, replacedAt } = medication;
  return {
    ...medication,
    animal: toAnimalReference(animal),
    status: getMedicationStatus(medication, getToday(context)),
    isOverdue: nextDueAt !== null && isDoseOverdue(context, nextDueAt),
    stockUse:
      item && quantityPerDose && hasPermission(context, 'inventory:read')
        ? { itemId: item.id, name: item.name, unit: item.unit, quantityPerDose }
        : null,
    proposedChangeAt: getProposedChangeAt(context, medication),
    canReplace: nextDueAt !== null && !replacedAt,
    canStop: nextDueAt !== null,
  };
}

export function getMedication(context: RequestContext, id: string): MedicationResponse {
  const medication = getRecord(context, medications, id);
  return toMedicationResponse(context, {
    medication,
    animal: getRecord(context, animals, medication.animalId),
    item: medication.inventoryItemId ? getRecord(context, inventoryItems, medication.inventoryItemId) : null,
  });
}

/** Lists the courses that still have doses first, then the others, each group newest first. */
export function listMedications(context: RequestContext, animalId: string, query: PageQuery) {
  const animal = getRecord(context, animals, animalId);
  const keyset = createKeyset(query, 'desc', [
    sql`(${medications.nextDueAt} is not null)`,
    medications.startDate,
    medications.createdAt,
    medications.id,
  ]);
  const rows = context.db
    .select({ medication: medications, item: inventoryItems, cursor: keyset.cursor })
    .from(medications)
    .leftJoin(inventoryItems, eq(inventoryItems.id, medications.inventoryItemId))
    .where(and(eq(medications.animalId, animal.id), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => toMedicationResponse(context, { ...row, animal }));
}

function addCourseTimelineEntry(context: OrgContext, animalId: string, title: string, detail: string): void {
  addTimelineEntry(context, { animalId, kind: 'medication', title, detail, readPermission: 'care:read' });
}

function insertMedication(context: OrgContext, animalId: string, input: CreateMedicationInput) {
  getOpenStay(context, animalId);
  if (input.inventoryItemId) getRecord(context, inventoryItems, input.inventoryItemId);
  const { timezone } = context.organisation;
  const firstDueAt = formatInstant(
    new DoseSchedule({ ...input, timezone, endDate: null, replacedAt: null }).start,
  );
  const { id } = insertRecord(context, medications, { ...input, animalId, timezone, nextDueAt: firstDueAt });
  return { id, firstDueAt };
}

export function createMedication(context: RequestContext, animalId: string, input: CreateMedicationInput) {
  const { id } = insertMedication(context, animalId, input);
  addCourseTimelineEntry(context, animalId, `${input.drug} prescribed`, input.dose);
  return getMedication(context, id);
}

function getActiveMedication(context: OrgContext, id: string): Medication {
  const medication = getRecord(context, medications, id);
  if (!medication.nextDueAt)
    throw new BusinessRuleError('medication_ended', 'This course has already ended.');
  return medication;
}

function assertNoRecordFrom(context: OrgContext, medicationId: string, firstDueAt: string): void {
  const latest = context.db
    .select({ dueAt: max(doses.dueAt) })
    .from(doses)
    .where(and(eq(doses.medicationId, medicationId), isNull(doses.voidedAt)))
    .get();
  if (latest?.dueAt && latest.dueAt >= firstDueAt) {
    throw new ValidationError({
      firstDoseTime: `Start after the last recorded dose, ${formatDateTime(context.organisation, latest.dueAt)}`,
    });
  }
}

function assertNoOverlapWithPredecessor(
  context: OrgContext,
  { id, animalId }: Medication,
  firstDueAt: string,
): void {
  const predecessor = context.db
    .select({ replacedAt: medications.replacedAt })
    .from(medications)
    .where(and(eq(medications.animalId, animalId), eq(medications.replacementId, id)))
    .get();
  if (predecessor?.replacedAt && predecessor.replacedAt > firstDueAt) {
    throw new ValidationError({
      firstDoseTime: `The earlier course runs until ${formatDateTime(context.organisation, predecessor.replacedAt)}`,
    });
  }
}

/** Ends the course `id` at the first dose of a new course, and returns the new one. Earlier doses are unchanged. */
export function replaceMedication(context: RequestContext, id: string, input: CreateMedicationInput) {
  const previous = getActiveMedication(context, id);
  if (previous.replacedAt)
    throw new BusinessRuleError('medication_replaced', 'This course has already been changed.');
  if (input.startDate < getToday(context))
    throw new ValidationError({ startDate: 'A change starts today or later' });

  const replacement = insertMedication(context, previous.animalId, input);
  assertNoRecordFrom(context, id, replacement.firstDueAt);
  assertNoOverlapWithPredecessor(context, previous, replacement.firstDueAt);
  refreshPendingDoses(
    context,
    updateRecord(context, medications, id, {
      replacementId: replacement.id,
      replacedAt: replacement.firstDueAt,
    }),
  );
  addCourseTimelineEntry(
    context,
    previous.animalId,
    `${previous.drug} changed`,
    `${input.drug}, ${input.dose}`,
  );
  return getMedication(context, replacement.id);
}

/** Also stops each scheduled replacement, which would otherwise restart the drug. */
function stopCourseAndReplacements(context: OrgContext, id: string, stopReason: string): void {
  const { nextDueAt, replacementId, replacedAt } = getRecord(context, medications, id);
  const now = getNow(context);
  if (nextDueAt) updateRecord(context, medications, id, { stoppedAt: now, stopReason, nextDueAt: null });
  if (replacementId && replacedAt && replacedAt > now)
    stopCourseAndReplacements(context, replacementId, stopReason);
}

export function stopMedication(context: RequestContext, id: string, reason: string) {
  const { animalId, drug } = getActiveMedication(context, id);
  stopCourseAndReplacements(context, id, reason);
  addCourseTimelineEntry(context, animalId, `${drug} stopped`, reason);
  return getMedication(context, id);
}
