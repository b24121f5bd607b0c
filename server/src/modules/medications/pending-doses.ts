import { and, count, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { isInLargeList } from '../../db/expressions.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { DoseSchedule, formatInstant, type ScheduleFields } from './dose-schedule.ts';
import { medications } from './medications.tables.ts';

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
  recordedAheadInstants: medications.recordedAheadInstants,
};

function toPendingSchedule(
  row: ScheduleFields & { nextDueAt: string; recordedAheadInstants: string[] },
): PendingSchedule {
  return {
    schedule: new DoseSchedule(row),
    nextDueTime: Date.parse(row.nextDueAt),
    recordedTimes: row.recordedAheadInstants.map(Date.parse),
  };
}

/** Prepares a query that groups the courses with identical remaining doses, and selects `aggregate` per group. */
function defineScheduleGroupQuery<Value>(aggregate: SQL<Value>, condition: SQL) {
  // Given the other columns, the start date does not affect the doses from `nextDueAt` on.
  const { startDate, ...groupColumns } = pendingScheduleColumns;
  return definePreparedQuery((db) =>
    db
      .select({ aggregate, ...pendingScheduleColumns })
      .from(medications)
      .where(and(condition, lt(medications.nextDueAt, sql.placeholder('endsAt'))))
      .groupBy(...Object.values(groupColumns))
      .prepare(),
  );
}

const isInOrganisation = eq(medications.orgId, sql.placeholder('orgId'));
const idPairs = sql`json_group_array(json_array(${medications.id}, ${medications.animalId}))`.mapWith(
  (json: string): [medicationId: string, animalId: string][] => JSON.parse(json),
);
const getCourseCountsQuery = defineScheduleGroupQuery(count(), isInOrganisation);
const getCoursesQuery = defineScheduleGroupQuery(idPairs, isInOrganisation);
const getAnimalCoursesQuery = defineScheduleGroupQuery(
  idPairs,
  isInLargeList(medications.animalId, sql.placeholder('animalIds')),
);

/** Returns the courses that have an unrecorded dose before the instant `endsAt`, grouped by their remaining doses. */
export function listPendingCourseGroups(context: OrgContext, endsAt: string, animalIds?: string[]) {
  const rows = animalIds
    ? getAnimalCoursesQuery(context.db).all({ endsAt, animalIds })
    : getCoursesQuery(context.db).all({ endsAt, orgId: context.orgId });
  return rows.map((row) => ({ courses: row.aggregate, ...toPendingSchedule(row) }));
}

/** Returns one dose for each course of `groups` and each time that `listDueTimes` returns for its group. */
export function listGroupDoses(
  groups: ReturnType<typeof listPendingCourseGroups>,
  listDueTimes: (pending: PendingSchedule) => number[],
) {
  return groups.flatMap((group) =>
    listDueTimes(group).flatMap((dueTime) =>
      group.courses.map(([medicationId, animalId]) => ({ medicationId, animalId, dueTime })),
    ),
  );
}

/** Like `listPendingCourseGroups`, but only counts the courses of each group. */
export function listDistinctPendingSchedules(context: OrgContext, endsAt: string) {
  return getCourseCountsQuery(context.db)
    .all({ endsAt, orgId: context.orgId })
    .map((row) => ({ courseCount: row.aggregate, ...toPendingSchedule(row) }));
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

const getMedicationsQuery = definePreparedQuery((db) => {
  const { id, drug, dose, instructions, everyHours, stoppedAt } = medications;
  return db
    .select({
      medication: { id, drug, dose, instructions, everyHours, stoppedAt },
      animal: animalReferenceColumns,
    })
    .from(medications)
    .innerJoin(animals, eq(animals.id, medications.animalId))
    .where(and(isInLargeList(id, sql.placeholder('medicationIds')), isInOrganisation))
    .prepare();
});

/** The fields of a medication and of its animal that a dose shows. */
export type DoseSubject = ReturnType<ReturnType<typeof getMedicationsQuery>['all']>[number];

/** Returns the medications with `medicationIds` and their animals, keyed by medication id. */
export function loadMedicationsById(context: OrgContext, medicationIds: string[]) {
  const rows = getMedicationsQuery(context.db).all({ medicationIds, orgId: context.orgId });
  return new Map(rows.map((row) => [row.medication.id, row]));
}

/** Returns the unrecorded doses whose `dueAt` is in the instant range [startsAt, endsAt), earliest first. */
export function listDosesDueBetween(context: OrgContext, startsAt: string, endsAt: string) {
  const pendingDoses = listGroupDoses(listPendingCourseGroups(context, endsAt), (pending) =>
    listPendingTimes(pending, Date.parse(startsAt), Date.parse(endsAt)),
  ).sort((first, second) => first.dueTime - second.dueTime);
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
