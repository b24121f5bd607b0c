import { millisecondsInHour } from 'date-fns/constants';
import { and, eq, gte, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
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
import type { Round } from './round.ts';

/** Of the doses before `round` only the last is carried over, so that a backlog does not fill the animal's card. */
function listPendingRoundTimes(round: Round, pending: PendingSchedule): number[] {
  const [start = round.start] =
    pending.nextDueTime < round.start ? pending.schedule.listBefore(round.start, 1) : [];
  return listPendingTimes(pending, start, round.end);
}

function listPendingRoundDoses(context: OrgContext, round: Round, animalIds?: string[]) {
  const groups = listPendingCourseGroups(context, formatInstant(round.end), animalIds);
  return listGroupDoses(groups, (pending) => listPendingRoundTimes(round, pending));
}

/** Counts the unrecorded doses of `round`, including those of fostered animals. */
export function countPendingRoundDoses(context: OrgContext, round: Round): number {
  return sumBy(
    listDistinctPendingSchedules(context, formatInstant(round.end)),
    (pending) => pending.courseCount * listPendingRoundTimes(round, pending).length,
  );
}

function defineRecordedDosesQuery(condition: SQL) {
  const startsAt = sql.placeholder('startsAt');
  return definePreparedQuery((db) =>
    selectRecordedDoses({ db })
      .where(
        and(
          condition,
          gte(doses.recordedAt, sql.placeholder('earliestRecordedAt')),
          or(
            and(gte(doses.dueAt, startsAt), lt(doses.dueAt, sql.placeholder('endsAt'))),
            and(lt(doses.dueAt, startsAt), gte(doses.recordedAt, startsAt)),
          ),
          isNull(doses.voidedAt),
        ),
      )
      .prepare(),
  );
}

const getRecordedDosesQuery = defineRecordedDosesQuery(eq(doses.orgId, sql.placeholder('orgId')));
const getAnimalRecordedDosesQuery = defineRecordedDosesQuery(
  isInLargeList(medications.animalId, sql.placeholder('animalIds')),
);

/** Returns the recorded doses that were due in `round`, and per course the last earlier dose recorded since it began. */
function listRecordedRoundDoses({ db, orgId }: OrgContext, round: Round, animalIds?: string[]) {
  const startsAt = formatInstant(round.start);
  const range = {
    startsAt,
    endsAt: formatInstant(round.end),
    earliestRecordedAt: formatInstant(round.start - MAX_EARLY_HOURS * millisecondsInHour),
  };
  const rows = animalIds
    ? getAnimalRecordedDosesQuery(db).all({ ...range, animalIds })
    : getRecordedDosesQuery(db).all({ ...range, orgId });
  const earlierRows = sortOccurrences(rows.filter((row) => row.dueAt < startsAt));
  const carriedOverRows = new Map(earlierRows.map((row) => [row.medicationId, row])).values();
  return [...carriedOverRows, ...rows.filter((row) => row.dueAt >= startsAt)];
}

/** Returns the animals that have a dose in `round`, among `animalIds` or among all. */
export function listAnimalIdsWithDoses(context: OrgContext, round: Round, animalIds?: string[]): string[] {
  const roundDoses = [
    ...listPendingRoundDoses(context, round, animalIds),
    ...listRecordedRoundDoses(context, round, animalIds),
  ];
  return [...new Set(roundDoses.map((dose) => dose.animalId))];
}

export function listRoundDoses(context: OrgContext, round: Round, animalIds: string[]): Dose[] {
  const pendingOccurrences = listPendingRoundDoses(context, round, animalIds).map(
    ({ medicationId, dueTime }) => ({
      medicationId,
      dueAt: formatInstant(dueTime),
      record: null,
    }),
  );
  return loadDoses(
    context,
    sortOccurrences([...pendingOccurrences, ...listRecordedRoundDoses(context, round, animalIds)]),
  );
}
