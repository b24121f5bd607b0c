import { and, count, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { OrgContext } from '../../context.ts';
import { ON_SITE_STATUSES } from '../animals/animal-enums.ts';
import { animals } from '../animals/animals.tables.ts';
import { countPendingRoundDoses } from './round-doses.ts';
import { getRound, ROUND_PERIODS, type Round } from './round.ts';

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

export function isInRounds(context: OrgContext): SQL | undefined {
  return and(
    eq(animals.orgId, context.orgId),
    inArray(animals.status, ON_SITE_STATUSES),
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

export function getRoundsProgress(context: OrgContext): z.output<typeof roundsProgressSchema> {
  const round = getRound(context);
  const counts = context.db
    .select({ animalCount: count(), doneCount: countDoneAnimals(context, round) })
    .from(animals)
    .where(isInRounds(context))
    .get();
  return {
    period: round.period,
    animalCount: counts?.animalCount ?? 0,
    doneCount: counts?.doneCount ?? 0,
    dueDoseCount: countPendingRoundDoses(context, round),
  };
}
