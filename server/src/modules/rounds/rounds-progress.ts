import { and, count, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { OrgContext } from '../../context.ts';
import { animals } from '../animals/animals.tables.ts';
import { formatInstant } from '../medications/dose-schedule.ts';
import { listPendingCourses, listPendingTimes } from '../medications/pending-doses.ts';
import { getCarryOverStart, getRound, ROUND_PERIODS, type Round } from './round.ts';

export const roundPeriodSchema = z.enum(ROUND_PERIODS).meta({ id: 'RoundPeriod' });

export const roundsProgressSchema = z
  .object({
    period: roundPeriodSchema,
    animalCount: z.int(),
    /** The animals on site that have been fed and cleaned in this round. */
    doneCount: z.int(),
    dueDoseCount: z.int(),
  })
  .meta({ id: 'RoundsProgress' });

export function isOnSite(context: OrgContext): SQL | undefined {
  return and(
    eq(animals.orgId, context.orgId),
    inArray(animals.status, ['in_care', 'adoptable']),
    isNull(animals.archivedAt),
  );
}

/** Counts the rows of `animals` that have an entry of every one of `kinds` in `round`. */
export function countAnimalsWithCare(context: OrgContext, round: Round, kinds: string[]): SQL<number> {
  return sql<number>`count(*) filter (where animals.id in (
    select animal_id from care_entries
    where care_entries.org_id = ${context.orgId} and round_key = ${round.key} and kind in ${kinds}
    group by animal_id having count(*) = ${kinds.length}
  ))`;
}

export function countDoneAnimals(context: OrgContext, round: Round): SQL<number> {
  return countAnimalsWithCare(context, round, ['fed', 'cleaned']);
}

/** Returns one animal id for each unrecorded dose of `round`. Fostered animals are included. */
export function listDueDoseAnimalIds(context: OrgContext, round: Round): string[] {
  return listPendingCourses(context, formatInstant(round.end)).flatMap((course) => {
    const start = course.nextDueTime < round.start ? getCarryOverStart(round, course.schedule) : round.start;
    return listPendingTimes(course, start, round.end).map(() => course.animalId);
  });
}

export function getRoundsProgress(context: OrgContext): z.output<typeof roundsProgressSchema> {
  const round = getRound(context);
  const counts = context.db
    .select({ animalCount: count(), doneCount: countDoneAnimals(context, round) })
    .from(animals)
    .where(isOnSite(context))
    .get();
  return {
    period: round.period,
    animalCount: counts?.animalCount ?? 0,
    doneCount: counts?.doneCount ?? 0,
    dueDoseCount: listDueDoseAnimalIds(context, round).length,
  };
}
