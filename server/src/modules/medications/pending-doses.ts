import { and, count, eq, inArray, lt, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { DoseSchedule, formatInstant, type ScheduleFields } from './dose-schedule.ts';
import { medications } from './medications.tables.ts';
import { createWallTimeConverter, type WallTimeConverter } from './wall-clock.ts';

/** A schedule that has at least one dose without a record. Times are timestamps in milliseconds. */
export interface PendingSchedule {
  schedule: DoseSchedule;
  nextDueTime: number;
  /** The doses after `nextDueTime` that already have a record. */
  recordedTimes: number[];
}

const pendingScheduleColumns = {
  nextDueAt: sql<string>`${medications.nextDueAt}`,
  everyHours: medications.everyHours,
  startDate: medications.startDate,
  firstDoseTime: medications.firstDoseTime,
  endDate: medications.endDate,
  timezone: medications.timezone,
  replacedAt: medications.replacedAt,
  recordedInstants: sql<string | null>`(
    select group_concat(doses.due_at) from doses
    where doses.medication_id = medications.id
      and doses.due_at > medications.next_due_at
      and doses.voided_at is null
  )`,
};

function toPendingSchedule(
  row: ScheduleFields & { nextDueAt: string; recordedInstants: string | null },
  toTimestamp: WallTimeConverter,
): PendingSchedule {
  return {
    schedule: new DoseSchedule(row, toTimestamp),
    nextDueTime: Date.parse(row.nextDueAt),
    recordedTimes: row.recordedInstants?.split(',').map(Date.parse) ?? [],
  };
}

function hasDoseDueBefore(context: OrgContext, endsAt: string) {
  return and(eq(medications.orgId, context.orgId), lt(medications.nextDueAt, endsAt));
}

/** Returns the courses that have an unrecorded dose before the instant `endsAt`. */
export function listPendingCourses(context: OrgContext, endsAt: string, animalIds?: string[]) {
  const toTimestamp = createWallTimeConverter();
  return context.db
    .select({ id: medications.id, animalId: medications.animalId, ...pendingScheduleColumns })
    .from(medications)
    .where(and(hasDoseDueBefore(context, endsAt), animalIds && inArray(medications.animalId, animalIds)))
    .all()
    .map((row) => ({ medicationId: row.id, animalId: row.animalId, ...toPendingSchedule(row, toTimestamp) }));
}

/** Returns the same courses as `listPendingCourses`, with those that have identical remaining doses merged. */
export function listDistinctPendingSchedules(context: OrgContext, endsAt: string) {
  // Given the other columns, the start date does not affect the doses from `nextDueAt` on.
  const { startDate, ...groupColumns } = pendingScheduleColumns;
  const toTimestamp = createWallTimeConverter();
  return context.db
    .select({ courseCount: count(), ...pendingScheduleColumns })
    .from(medications)
    .where(hasDoseDueBefore(context, endsAt))
    .groupBy(...Object.values(groupColumns))
    .all()
    .map((row) => ({ courseCount: row.courseCount, ...toPendingSchedule(row, toTimestamp) }));
}

/** Returns the first `limit` unrecorded dose times of `course` in [rangeStart, rangeEnd). */
export function listPendingTimes(
  course: PendingSchedule,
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
