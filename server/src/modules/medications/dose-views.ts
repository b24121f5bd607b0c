import { millisecondsInHour } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { users } from '../users/users.tables.ts';
import type { Dose } from './medications.schemas.ts';
import { doses, medications, type Medication } from './medications.tables.ts';
import { loadMedicationsById, type DoseSubject } from './pending-doses.ts';

const OVERDUE_AFTER_HOURS = 1;
export const MAX_EARLY_HOURS = 12;

/** A scheduled dose with its record, if it has one. */
export type DoseOccurrence = Pick<Dose, 'medicationId' | 'dueAt' | 'record'>;

function countHoursLate(dueAt: string, time: Date): number {
  return (time.getTime() - Date.parse(dueAt)) / millisecondsInHour;
}

export function isDoseOverdue(context: OrgContext, dueAt: string): boolean {
  return countHoursLate(dueAt, context.clock.now()) > OVERDUE_AFTER_HOURS;
}

export function isTooEarly(
  { everyHours }: Pick<Medication, 'everyHours'>,
  dueAt: string,
  recordedAt: Date,
): boolean {
  return -countHoursLate(dueAt, recordedAt) > Math.min(everyHours / 2, MAX_EARLY_HOURS);
}

/** Starts a query that yields DoseOccurrence rows. `medications` is joined for conditions. */
export function selectRecordedDoses({ db }: Pick<OrgContext, 'db'>) {
  return db
    .select({
      medicationId: doses.medicationId,
      animalId: medications.animalId,
      dueAt: doses.dueAt,
      record: {
        id: doses.id,
        status: doses.status,
        recordedAt: doses.recordedAt,
        recordedByName: users.name,
        notes: doses.notes,
        voidReason: doses.voidReason,
      },
    })
    .from(doses)
    .innerJoin(medications, eq(medications.id, doses.medicationId))
    .innerJoin(users, eq(users.id, doses.recordedById));
}

export function toDose(
  context: OrgContext,
  { medication, animal }: DoseSubject,
  { dueAt, record }: Pick<Dose, 'dueAt' | 'record'>,
): Dose {
  return {
    medicationId: medication.id,
    dueAt,
    status: record?.status ?? 'due',
    isOverdue: !record && !medication.stoppedAt && isDoseOverdue(context, dueAt),
    isMissed: !record && countHoursLate(dueAt, context.clock.now()) >= medication.everyHours,
    canRecord: !record && !isTooEarly(medication, dueAt, context.clock.now()),
    drug: medication.drug,
    dose: medication.dose,
    instructions: medication.instructions,
    animal,
    record,
  };
}

export function loadDoses(context: OrgContext, occurrences: DoseOccurrence[]): Dose[] {
  const rowsById = loadMedicationsById(
    context,
    occurrences.map((occurrence) => occurrence.medicationId),
  );
  return occurrences.flatMap((occurrence) => {
    const row = rowsById.get(occurrence.medicationId);
    return row ? toDose(context, row, occurrence) : [];
  });
}

/** Returns a key that is unique per dose and whose binary order is the order of `dueAt`. */
export function getDoseSortKey({ dueAt, medicationId }: Pick<Dose, 'dueAt' | 'medicationId'>): string {
  return `${dueAt}_${medicationId}`;
}

export function sortOccurrences<Occurrence extends DoseOccurrence>(occurrences: Occurrence[]): Occurrence[] {
  return occurrences.toSorted((first, second) => (getDoseSortKey(first) < getDoseSortKey(second) ? -1 : 1));
}
