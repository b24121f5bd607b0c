import { count, eq, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { sumBy } from '../../lib/sum.ts';
import { animals } from '../animals/animals.tables.ts';
import { kennels } from '../kennels/kennels.tables.ts';
import { countPendingRoundDoses } from './round-doses.ts';
import { getRound, type RoundPeriod } from './round.ts';
import { countAnimalsWithCare, countDoneAnimals, isInRounds } from './rounds-progress.ts';
import type { RoundSummary } from './rounds.schemas.ts';

/** Identifies the wards in a query that left-joins `kennels`. */
export const wardKeyColumn = sql<string>`coalesce('in:' || ${kennels.ward}, 'none')`;

/** Orders the wards in the same query. Animals without a kennel sort last. */
export const wardOrderColumns = [sql`coalesce('in:' || ${kennels.wardSortKey}, 'none')`, wardKeyColumn];

function getNextCareKind(ward: { animalCount: number; fedCount: number; doneCount: number }) {
  if (ward.fedCount < ward.animalCount) return 'fed';
  return ward.doneCount < ward.animalCount ? 'cleaned' : null;
}

export function getRoundSummary(context: OrgContext, period?: RoundPeriod): RoundSummary {
  const round = getRound(context, period);
  const wards = context.db
    .select({
      key: wardKeyColumn,
      name: kennels.ward,
      animalCount: count(),
      fedCount: countAnimalsWithCare(context, round, ['fed']),
      doneCount: countDoneAnimals(context, round),
    })
    .from(animals)
    .leftJoin(kennels, eq(kennels.id, animals.kennelId))
    .where(isInRounds(context))
    .groupBy(...wardOrderColumns)
    .orderBy(...wardOrderColumns)
    .all();
  return {
    period: round.period,
    hasStarted: round.hasStarted,
    animalCount: sumBy(wards, (ward) => ward.animalCount),
    doneCount: sumBy(wards, (ward) => ward.doneCount),
    dueDoseCount: countPendingRoundDoses(context, round),
    wards: wards.map((ward) => ({
      ...ward,
      remainingCount: ward.animalCount - ward.doneCount,
      nextCareKind: getNextCareKind(ward),
    })),
  };
}
