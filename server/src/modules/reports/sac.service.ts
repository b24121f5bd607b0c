import { and, count, eq, gt, inArray, isNull, lte, or } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { countWhere } from '../../db/expressions.ts';
import { addDays } from '../../lib/dates.ts';
import { getMonthPeriod, type Period } from '../../lib/periods.ts';
import { sumBy } from '../../lib/sum.ts';
import { SPECIES, type Species } from '../animals/animal-enums.ts';
import { animals, stays } from '../animals/animals.tables.ts';
import { outcomes } from '../outcomes/outcomes.tables.ts';
import type { SacReport, SacRow } from './reports.schemas.ts';
import {
  SAC_COLUMNS,
  SAC_INTAKE_CATEGORIES,
  SAC_OUTCOME_CATEGORIES,
  type AgeGroup,
  type SacCategory,
} from './sac-categories.ts';
import { sumCounts } from './statistics.ts';
import { listMeasureConditions, matchesMeasure } from './stay-conditions.ts';

/** Shelter Animals Count has no group for wildlife, which is what 'other' mostly holds. */
const SAC_SPECIES = SPECIES.filter((species) => species !== 'other');

interface EventCount {
  species: Species;
  category: SacCategory;
  ageGroup: AgeGroup;
  count: number;
}

function countEvents(context: OrgContext, measure: keyof typeof SAC_COLUMNS, period: Period): EventCount[] {
  const { category, ageGroup } = SAC_COLUMNS[measure];
  return context.db
    .select({ species: animals.species, category, ageGroup, count: count() })
    .from(stays)
    .innerJoin(animals, eq(animals.id, stays.animalId))
    .where(matchesMeasure(context, measure, period))
    .groupBy(animals.species, category, ageGroup)
    .all();
}

/** Counts the animals in care at the end of `date`, and those of them in foster homes. */
function countPopulation(context: OrgContext, date: string) {
  const fosteredStayIds = context.db
    .select({ stayId: outcomes.stayId })
    .from(outcomes)
    .where(
      and(
        eq(outcomes.orgId, context.orgId),
        eq(outcomes.type, 'foster'),
        eq(outcomes.status, 'completed'),
        lte(outcomes.date, date),
        or(isNull(outcomes.endDate), gt(outcomes.endDate, date)),
      ),
    );
  return listMeasureConditions(context, 'closing', { startDate: date, endDate: date }).flatMap((condition) =>
    context.db
      .select({
        species: animals.species,
        count: count(),
        fosterCount: countWhere(inArray(stays.id, fosteredStayIds)),
      })
      .from(stays)
      .innerJoin(animals, eq(animals.id, stays.animalId))
      .where(condition)
      .groupBy(animals.species)
      .all(),
  );
}

function toSacRows(categories: readonly SacCategory[], events: EventCount[]): SacRow[] {
  return categories.map((category) => {
    const categoryEvents = events.filter((event) => event.category === category);
    const countAgeGroup = (ageGroup: AgeGroup) =>
      sumCounts(categoryEvents.filter((event) => event.ageGroup === ageGroup));
    return {
      category,
      young: countAgeGroup('young'),
      adult: countAgeGroup('adult'),
      unknown: countAgeGroup('unknown'),
      total: sumCounts(categoryEvents),
    };
  });
}

/** Returns one table for each species that was in care during `month`. */
export function getSacReport(context: OrgContext, month: string): SacReport {
  const period = getMonthPeriod(month);
  const openingPopulation = countPopulation(context, addDays(period.startDate, -1));
  const closingPopulation = countPopulation(context, period.endDate);
  const intakeEvents = countEvents(context, 'intakes', period);
  const outcomeEvents = countEvents(context, 'outcomes', period);

  const tables = SAC_SPECIES.map((species) => {
    const isOfSpecies = (row: { species: Species }) => row.species === species;
    const opening = openingPopulation.filter(isOfSpecies);
    const closing = closingPopulation.filter(isOfSpecies);
    const speciesIntakes = intakeEvents.filter(isOfSpecies);
    const speciesOutcomes = outcomeEvents.filter(isOfSpecies);
    return {
      species,
      openingCount: sumCounts(opening),
      openingFosterCount: sumBy(opening, (row) => row.fosterCount),
      intakeCount: sumCounts(speciesIntakes),
      outcomeCount: sumCounts(speciesOutcomes),
      closingCount: sumCounts(closing),
      closingFosterCount: sumBy(closing, (row) => row.fosterCount),
      intakes: toSacRows(SAC_INTAKE_CATEGORIES, speciesIntakes),
      outcomes: toSacRows(SAC_OUTCOME_CATEGORIES, speciesOutcomes),
    };
  });
  return { month, tables: tables.filter((table) => table.openingCount + table.intakeCount > 0) };
}
