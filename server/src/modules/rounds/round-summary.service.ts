import type { OrgContext } from '../../context.ts';
import { sumBy } from '../../lib/sum.ts';
import { countRoundAnimals, loadRoundCare } from './round-care.ts';
import { countPendingRoundDoses } from './round-doses.ts';
import { listRoundWards, toWardKey } from './round-wards.ts';
import { getRound, type RoundPeriod } from './round.ts';
import type { RoundsProgress, RoundSummary } from './rounds.schemas.ts';

export function getRoundsProgress(context: OrgContext): RoundsProgress {
  const round = getRound(context);
  return {
    period: round.period,
    ...countRoundAnimals(context, round),
    dueDoseCount: countPendingRoundDoses(context, round),
  };
}

export function getRoundSummary(context: OrgContext, period?: RoundPeriod): RoundSummary {
  const round = getRound(context, period);
  const { isFed, isDone } = loadRoundCare(context, round);
  const wards: RoundSummary['wards'] = listRoundWards(context).map(({ name, animalIds }) => {
    const remainingIds = animalIds.filter((animalId) => !isDone(animalId));
    const nextCareKind = remainingIds.every(isFed) ? 'cleaned' : 'fed';
    return {
      key: toWardKey(name),
      name,
      animalCount: animalIds.length,
      remainingCount: remainingIds.length,
      nextCareKind: remainingIds.length > 0 ? nextCareKind : null,
    };
  });
  return {
    period: round.period,
    hasStarted: round.hasStarted,
    animalCount: sumBy(wards, (ward) => ward.animalCount),
    doneCount: sumBy(wards, (ward) => ward.animalCount - ward.remainingCount),
    dueDoseCount: countPendingRoundDoses(context, round),
    wards,
  };
}
