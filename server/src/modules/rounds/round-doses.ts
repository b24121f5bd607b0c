import { millisecondsInHour } from 'date-fns/constants';
import { and, eq, gte, isNull, lt, or, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { isInLargeList } from '../../db/expressions.ts';
import { sumBy } from '../../lib/sum.ts';
import { formatInstant } from '../medications/dose-schedule.ts';
import {
  loadDoses,
  MAX_EARLY_HOURS,
  selectRecordedDoses,
  sortOccurrences,
} from '../medications/dose-views.ts';
import type { Dose } from '../medications/medications.schemas.ts';
import { doses, medications } from '../medications/medications.tables.ts';
import {
  listDistinctPendingSchedules,
  listGroupDoses,
  listPendingCourseGroups,
  listPendingTimes,
  type PendingSchedule,
} from '../medications/pending-doses.ts';
import { aggregateIds } from './round-care.ts';
import type { Round } from './round.ts';

/** Of the doses before `round` only the last is carried over, so that a backlog does not fill the animal's card. */
function listPendingRoundTimes(round: Round, pending: PendingSchedule): number[] {
  const [start = round.start] =
    pending.nextDueTime < round.start ? pending.schedule.listBefore(round.start, 1) : [];
  return listPendingTimes(pending, start, round.end);
}

/** Counts the unrecorded doses of `round`, including those of fostered animals. */
export function countPendingRoundDoses(context: OrgContext, round: Round): number {
  return sumBy(
    listDistinctPendingSchedules(context, formatInstant(round.end)),
    (pending) => pending.courseCount * listPendingRoundTimes(round, pending).length,
  );
}

const roundStartsAt = sql.placeholder('startsAt');

/** Matches the records of doses that were due in the round, or were due earlier and recorded since it began. */
const isRoundRecord = and(
  gte(doses.recordedAt, sql.placeholder('earliestRecordedAt')),
  or(
    and(gte(doses.dueAt, roundStartsAt), lt(doses.dueAt, sql.placeholder('endsAt'))),
    and(lt(doses.dueAt, roundStartsAt), gte(doses.recordedAt, roundStartsAt)),
  ),
  isNull(doses.voidedAt),
);

/** Returns the values of the placeholders in `isRoundRecord`. */
function getRecordRange(round: Round) {
  return {
    startsAt: formatInstant(round.start),
    endsAt: formatInstant(round.end),
    earliestRecordedAt: formatInstant(round.start - MAX_EARLY_HOURS * millisecondsInHour),
  };
}

const getRecordedAnimalIdsQuery = definePreparedQuery((db) =>
  db
    .select({ animalIds: aggregateIds(medications.animalId) })
    .from(doses)
    .innerJoin(medications, eq(medications.id, doses.medicationId))
    .where(and(eq(doses.orgId, sql.placeholder('orgId')), isRoundRecord))
    .prepare(),
);

export function listAnimalIdsWithDoses(context: OrgContext, round: Round): string[] {
  const pendingAnimalIds = listPendingCourseGroups(context, formatInstant(round.end))
    .filter((group) => listPendingRoundTimes(round, group).length > 0)
    .flatMap((group) => group.courses.map(([, animalId]) => animalId));
  const recorded = getRecordedAnimalIdsQuery(context.db).get({
    ...getRecordRange(round),
    orgId: context.orgId,
  });
  return [...new Set([...pendingAnimalIds, ...(recorded?.animalIds ?? [])])];
}

const getRecordedDosesQuery = definePreparedQuery((db) =>
  selectRecordedDoses({ db })
    .where(and(isInLargeList(medications.animalId, sql.placeholder('animalIds')), isRoundRecord))
    .prepare(),
);

/** Returns the recorded doses that were due in `round`, and per course the last earlier dose recorded since it began. */
function listRecordedRoundDoses({ db }: OrgContext, round: Round, animalIds: string[]) {
  const range = getRecordRange(round);
  const rows = getRecordedDosesQuery(db).all({ ...range, animalIds });
  const earlierRows = sortOccurrences(rows.filter((row) => row.dueAt < range.startsAt));
  const carriedOverRows = new Map(earlierRows.map((row) => [row.medicationId, row])).values();
  return [...carriedOverRows, ...rows.filter((row) => row.dueAt >= range.startsAt)];
}

export function listRoundDoses(context: OrgContext, round: Round, animalIds: string[]): Dose[] {
  const groups = listPendingCourseGroups(context, formatInstant(round.end), animalIds);
  const pendingOccurrences = listGroupDoses(groups, (pending) => listPendingRoundTimes(round, pending)).map(
    ({ medicationId, dueTime }) => ({ medicationId, dueAt: formatInstant(dueTime), record: null }),
  );
  return loadDoses(
    context,
    sortOccurrences([...pendingOccurrences, ...listRecordedRoundDoses(context, round, animalIds)]),
  );
}
