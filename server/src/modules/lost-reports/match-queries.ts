import { and, eq, gte, isNull, ne, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { defineQueryVariants, type Database } from '../../db/connection.ts';
import { addDays } from '../../lib/dates.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals, hasCurrentStatus, stays, type Animal } from '../animals/animals.tables.ts';
import { findOpenStay } from '../animals/stays.service.ts';
import { lostReports, type LostReport } from './lost-reports.tables.ts';
import {
  createMatchRanking,
  DATE_TOLERANCE_DAYS,
  describeSubject,
  MAX_MATCH_COUNT,
  toMatch,
  type KeywordCounts,
  type Match,
} from './match-ranking.ts';

const MICROCHIP_MATCH: Match = { strength: 'microchip', reasons: ['microchip'] };

const candidateAnimalColumns = {
  ...animalReferenceColumns,
  status: animals.status,
  breed: animals.breed,
  colour: animals.colour,
  sex: animals.sex,
};

const isOpenStay = and(isNull(stays.outcomeDate), isNull(stays.voidedAt));

function selectOpenReports(
  db: Database,
  ranking: ReturnType<typeof createMatchRanking>,
  kind?: LostReport['kind'],
) {
  return db
    .select({ report: lostReports, ranking: ranking.selection })
    .from(lostReports)
    .where(
      and(
        eq(lostReports.orgId, sql.placeholder('orgId')),
        eq(lostReports.status, 'open'),
        kind && eq(lostReports.kind, kind),
        ranking.condition,
      ),
    )
    .orderBy(...ranking.orderBy)
    .limit(ranking.limit);
}

function toReportMatch({ report, ranking }: Awaited<ReturnType<typeof selectOpenReports>>[number]) {
  return { report, ...toMatch(ranking) };
}

/** Every intake runs this query. */
const getAnimalReportsQuery = defineQueryVariants((db, keywordCounts: KeywordCounts) =>
  selectOpenReports(db, createMatchRanking(keywordCounts, lostReports, 'earlier')).prepare(),
);

/** Returns the open reports that fit `animal`, best first. Empty unless the animal has an open stay. */
export function rankReportsForAnimal(context: OrgContext, animal: Animal) {
  const stay = findOpenStay(context, animal.id);
  if (!stay || stay.intakeType === 'born') return [];
  const { keywordCounts, values } = describeSubject({
    ...animal,
    area: stay.foundLocation,
    date: stay.intakeDate,
  });
  return getAnimalReportsQuery(context.db, keywordCounts)
    .all({ ...values, orgId: context.orgId })
    .map(toReportMatch);
}

/** Returns the open found reports that fit a lost `report`, or the open lost reports that fit a found one. */
export function rankCounterpartReports({ db, orgId }: OrgContext, report: LostReport) {
  const { keywordCounts, values } = describeSubject(report);
  const query =
    report.kind === 'lost'
      ? selectOpenReports(db, createMatchRanking(keywordCounts, lostReports, 'later'), 'found')
      : selectOpenReports(db, createMatchRanking(keywordCounts, lostReports, 'earlier'), 'lost');
  return query.all({ ...values, orgId }).map(toReportMatch);
}

function rankCurrentAnimals(context: OrgContext, report: LostReport) {
  const { species, microchip, name, breed, colour, sex, latestIntakeDate } = animals;
  const { keywordCounts, values } = describeSubject(report);
  const ranking = createMatchRanking(
    keywordCounts,
    { species, microchip, name, breed, colour, sex, area: stays.foundLocation, date: latestIntakeDate },
    'later',
  );
  return context.db
    .select({ animal: candidateAnimalColumns, intakeDate: latestIntakeDate, ranking: ranking.selection })
    .from(animals)
    .innerJoin(stays, and(eq(stays.animalId, animals.id), isOpenStay))
    .where(
      and(
        eq(animals.orgId, context.orgId),
        hasCurrentStatus,
        gte(latestIntakeDate, addDays(report.date, -DATE_TOLERANCE_DAYS)),
        eq(species, report.species),
        ne(stays.intakeType, 'born'),
        ranking.condition,
      ),
    )
    .orderBy(...ranking.orderBy)
    .limit(ranking.limit)
    .all(values)
    .map(({ animal, intakeDate, ranking }) => ({ animal, intakeDate, ...toMatch(ranking) }));
}

function listMicrochipMatches(context: OrgContext, microchip: string) {
  return context.db
    .select({
      animal: candidateAnimalColumns,
      intakeDate: sql<string | null>`iif(${hasCurrentStatus}, ${animals.latestIntakeDate}, null)`,
    })
    .from(animals)
    .where(
      and(eq(animals.orgId, context.orgId), eq(animals.microchip, microchip), isNull(animals.archivedAt)),
    )
    .limit(MAX_MATCH_COUNT)
    .all()
    .map((row) => ({ ...row, ...MICROCHIP_MATCH }));
}

/** Returns the animals that fit `report`, best first. The same microchip fits regardless of status, species and date. */
export function rankAnimalsForReport(context: OrgContext, report: LostReport) {
  const rankedMatches = rankCurrentAnimals(context, report);
  const rankedIds = new Set(rankedMatches.map(({ animal }) => animal.id));
  const microchipMatches = report.microchip ? listMicrochipMatches(context, report.microchip) : [];
  return [...microchipMatches.filter(({ animal }) => !rankedIds.has(animal.id)), ...rankedMatches].slice(
    0,
    MAX_MATCH_COUNT,
  );
}
