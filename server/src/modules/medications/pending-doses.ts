import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { DoseSchedule, formatInstant } from './dose-schedule.ts';
import { medications } from './medications.tables.ts';
import { createWallTimeConverter } from './wall-clock.ts';

/** A medication that has at least one dose without a record. Times are timestamps in milliseconds. */
export interface PendingCourse {
  medicationId: string;
  animalId: string;
  schedule: DoseSchedule;
  nextDueTime: number;
  /** The doses after `nextDueTime` that already have a record. */
  recordedTimes: number[];
}

/** Returns the courses that have an unrecorded dose before the instant `endsAt`. */
export function listPendingCourses(
  context: OrgContext,
  endsAt: string,
  animalIds?: string[],
): PendingCourse[] {
  const rows = context.db
    .select({
      id: medications.id,
      animalId: medications.animalId,
      everyHours: medications.everyHours,
      startDate: medications.startDate,
      firstDoseTime: medications.firstDoseTime,
      endDate: medications.endDate,
      timezone: medications.timezone,
      replacedAt: medications.replacedAt,
      nextDueAt: sql<string>`${medications.nextDueAt}`,
      recordedInstants: sql<string | null>`(
        select group_concat(doses.due_at) from doses
        where doses.medication_id = medications.id
          and doses.due_at > medications.next_due_at
          and doses.voided_at is null
      )`,
    })
    .from(medications)
    .where(
      and(
        eq(medications.orgId, context.orgId),
        lt(medications.nextDueAt, endsAt),
        animalIds && inArray(medications.animalId, animalIds),
      ),
    )
    .all();
  const toTimestamp = createWallTimeConverter();
  return rows.map((row) => ({
    medicationId: row.id,
    animalId: row.animalId,
    schedule: new DoseSchedule(row, toTimestamp),
    nextDueTime: Date.parse(row.nextDueAt),
    recordedTimes: row.recordedInstants?.split(',').map(Date.parse) ?? [],
  }));
}

/** Returns the first `limit` unrecorded dose times of `course` in [rangeStart, rangeEnd). */
export function listPendingTimes(
  course: PendingCourse,
  rangeStart: number,
  rangeEnd: number,
  limit = Infinity,
): number[] {
  const { schedule, nextDueTime, recordedTimes } = course;
  return schedule
    .listBetween(Math.max(rangeStart, nextDueTime), rangeEnd, limit + recordedTimes.length)
    .filter((doseTime) => !recordedTimes.includes(doseTime))
    .slice(0, limit);
}

/** Returns the medications with `medicationIds` and their animals, keyed by medication id. */
export function loadMedicationsById(context: OrgContext, medicationIds: string[]) {
  const rows = context.db
    .select({ medication: medications, animal: animalReferenceColumns })
    .from(medications)
    .innerJoin(animals, eq(animals.id, medications.animalId))
    .where(and(inArray(medications.id, [...new Set(medicationIds)]), eq(medications.orgId, context.orgId)))
    .all();
  return new Map(rows.map((row) => [row.medication.id, row]));
}

/** Returns the unrecorded doses whose `dueAt` is in the instant range [startsAt, endsAt), earliest first. */
export function listDosesDueBetween(context: OrgContext, startsAt: string, endsAt: string) {
  const pendingDoses = listPendingCourses(context, endsAt)
    .flatMap((course) =>
      listPendingTimes(course, Date.parse(startsAt), Date.parse(endsAt)).map((dueTime) => ({
        medicationId: course.medicationId,
        dueTime,
      })),
    )
    .sort((first, second) => first.dueTime - second.dueTime);
  const rowsById = loadMedicationsById(
    context,
    pendingDoses.map((dose) => dose.medicationId),
  );
  return pendingDoses.flatMap(({ medicationId, dueTime }) => {
    const row = rowsById.get(medicationId);
    if (!row) return [];
    const { drug, dose } = row.medication;
    return { medicationId, dueAt: formatInstant(dueTime), drug, dose, animal: row.animal };
  });
}
