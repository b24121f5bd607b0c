import { and, eq, gte, isNotNull, isNull, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { updateRecord } from '../../db/records.ts';
import { getNow } from '../../lib/dates.ts';
import type { Stay } from '../animals/animals.tables.ts';
import { DoseSchedule, formatInstant } from './dose-schedule.ts';
import { doses, medications, type Medication } from './medications.tables.ts';

const NO_PENDING_DOSES = { nextDueAt: null, recordedAheadInstants: [] };

/** True for a row of `animals` that has a dose still to record. Usable as a condition and in a select list. */
export const isOnMedication = sql`exists (
  select 1 from medications
  where medications.animal_id = animals.id and medications.next_due_at is not null
)`.mapWith(Boolean);

function calculatePendingDoses(
  context: OrgContext,
  medication: Medication,
  earliestDueAt?: string,
): Pick<Medication, 'nextDueAt' | 'recordedAheadInstants'> {
  if (medication.stoppedAt) return NO_PENDING_DOSES;
  const schedule = new DoseSchedule(medication);
  const rangeStart = earliestDueAt ?? formatInstant(schedule.start);
  const recordedDoses = context.db
    .select({ dueAt: doses.dueAt })
    .from(doses)
    .where(and(eq(doses.medicationId, medication.id), gte(doses.dueAt, rangeStart), isNull(doses.voidedAt)))
    .orderBy(doses.dueAt)
    .all();
  const recordedInstants = new Set(recordedDoses.map((dose) => dose.dueAt));
  const candidates = schedule.listBetween(Date.parse(rangeStart), Infinity, recordedInstants.size + 1);
  const nextDueAt = candidates.map(formatInstant).find((dueAt) => !recordedInstants.has(dueAt));
  if (!nextDueAt) return NO_PENDING_DOSES;
  return { nextDueAt, recordedAheadInstants: [...recordedInstants].filter((dueAt) => dueAt > nextDueAt) };
}

/**
 * Recomputes `nextDueAt` and `recordedAheadInstants`. Pass `earliestDueAt` when every dose before it is known to be
 * recorded. The values are derived, so `updatedAt` is unchanged and a recorded dose does not make an open form stale.
 */
export function refreshPendingDoses(
  context: OrgContext,
  medication: Medication,
  earliestDueAt?: string,
): Medication {
  const pendingDoses = calculatePendingDoses(context, medication, earliestDueAt);
  context.db.update(medications).set(pendingDoses).where(eq(medications.id, medication.id)).run();
  return { ...medication, ...pendingDoses };
}

export function stopStayMedications(context: OrgContext, stay: Pick<Stay, 'id' | 'animalId'>): void {
  const activeMedications = context.db
    .select({ id: medications.id })
    .from(medications)
    .where(and(eq(medications.animalId, stay.animalId), isNotNull(medications.nextDueAt)))
    .all();
  for (const { id } of activeMedications) {
    updateRecord(context, medications, id, {
      stoppedAt: getNow(context),
      stoppedByStayId: stay.id,
      nextDueAt: null,
    });
  }
}

export function resumeStayMedications(context: OrgContext, stay: Pick<Stay, 'id' | 'animalId'>): void {
  const stoppedMedications = context.db
    .select({ id: medications.id })
    .from(medications)
    .where(and(eq(medications.animalId, stay.animalId), eq(medications.stoppedByStayId, stay.id)))
    .all();
  for (const { id } of stoppedMedications) {
    refreshPendingDoses(
      context,
      updateRecord(context, medications, id, { stoppedAt: null, stoppedByStayId: null }),
    );
  }
}
