import { and, eq, isNull } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { getNow, getToday, toLocalDate } from '../../lib/dates.ts';
import { formatDateTime, formatTime } from '../../lib/format.ts';
import { toAnimalReference } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { recordDoseStockUse, voidStockMovement } from '../inventory/stock-ledger.ts';
import { DoseSchedule } from './dose-schedule.ts';
import { isTooEarly, selectRecordedDoses, toDose } from './dose-views.ts';
import { refreshPendingDoses } from './medication-state.ts';
import type { Dose, RecordDoseInput } from './medications.schemas.ts';
import { doses, medications, type Medication } from './medications.tables.ts';

const RECORD_PHRASES = {
  given: 'gave this dose',
  skipped: 'skipped this dose',
  refused: 'marked this dose as refused',
};

function getDose(context: OrgContext, medication: Medication, dueAt: string): Dose {
  const recorded = selectRecordedDoses(context)
    .where(and(eq(doses.medicationId, medication.id), eq(doses.dueAt, dueAt), isNull(doses.voidedAt)))
    .get();
  const animal = toAnimalReference(getRecord(context, animals, medication.animalId));
  return toDose(context, { medication, animal }, recorded ?? { dueAt, record: null });
}

/** Returns "at 8:05 AM" for an instant of today, and "on June 9, 2026 at 8:05 AM" otherwise. */
function describeInstant(context: OrgContext, instant: string): string {
  const { organisation } = context;
  return toLocalDate(instant, organisation.timezone) === getToday(context)
    ? `at ${formatTime(organisation, instant)}`
    : `on ${formatDateTime(organisation, instant)}`;
}

function assertDoseRecordable(
  context: OrgContext,
  medication: Medication,
  dueAt: string,
  recordedAt: string,
): void {
  const { record, canRecord } = getDose(context, medication, dueAt);
  if (record) {
    throw new BusinessRuleError(
      'dose_already_recorded',
      `${record.recordedByName} already ${RECORD_PHRASES[record.status]} ${describeInstant(context, record.recordedAt)}.`,
      { status: record.status, recordedAt: record.recordedAt, recordedByName: record.recordedByName },
    );
  }
  const { drug, stoppedAt, replacedAt } = medication;
  if (stoppedAt && (recordedAt >= stoppedAt || dueAt >= stoppedAt)) {
    throw new BusinessRuleError(
      'medication_stopped',
      `${drug} was stopped ${describeInstant(context, stoppedAt)}.`,
    );
  }
  if (replacedAt && dueAt >= replacedAt) {
    throw new BusinessRuleError(
      'medication_replaced',
      `The course of ${drug} has changed. Check the new dose.`,
    );
  }
  if (!new DoseSchedule(medication).hasDoseAt(Date.parse(dueAt))) {
    throw new ValidationError({ dueAt: 'No dose is scheduled at this time' });
  }
  if (!canRecord) {
    throw new BusinessRuleError(
      'dose_not_due',
      `It is too early. This dose is due ${describeInstant(context, dueAt)}.`,
    );
  }
  if (recordedAt > getNow(context)) throw new ValidationError({ recordedAt: 'This cannot be in the future' });
  if (isTooEarly(medication, dueAt, new Date(recordedAt))) {
    throw new ValidationError({ recordedAt: 'This is too long before the dose was due' });
  }
}

export function recordDose(context: RequestContext, medicationId: string, input: RecordDoseInput): Dose {
  const medication = getRecord(context, medications, medicationId);
  const { dueAt, status, recordedAt = getNow(context) } = input;
  assertDoseRecordable(context, medication, dueAt, recordedAt);

  const { inventoryItemId: itemId, quantityPerDose: quantity, animalId } = medication;
  const movement =
    status === 'given' && itemId && quantity
      ? recordDoseStockUse(context, { itemId, quantity, animalId })
      : null;
  insertRecord(context, doses, {
    ...input,
    medicationId,
    recordedAt,
    recordedById: context.userId,
    stockMovementId: movement?.id,
  });
  if (medication.nextDueAt) refreshPendingDoses(context, medication, medication.nextDueAt);
  return getDose(context, medication, dueAt);
}

/** Voids the record `id`, which returns its stock and makes the dose due again. */
export function voidDose(context: OrgContext, id: string, reason: string): Dose {
  const record = getRecord(context, doses, id);
  if (record.voidedAt)
    throw new BusinessRuleError('already_voided', 'This dose record has already been voided.');
  updateRecord(context, doses, id, { voidedAt: getNow(context), voidReason: reason });
  if (record.stockMovementId) voidStockMovement(context, record.stockMovementId, reason);
  const medication = refreshPendingDoses(context, getRecord(context, medications, record.medicationId));
  return getDose(context, medication, record.dueAt);
}
