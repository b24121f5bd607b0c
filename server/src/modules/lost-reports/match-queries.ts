import { and, eq, inArray, isNull, ne, notInArray } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { CURRENT_STATUSES } from '../animals/animal-enums.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals, stays, type Animal } from '../animals/animals.tables.ts';
import { findOpenStay } from '../animals/stays.service.ts';
import { lostReports, type LostReport } from './lost-reports.tables.ts';
import { createMatchRanking, toMatch, type Match } from './match-ranking.ts';

const MICROCHIP_MATCH: Match = { strength: 'microchip', reasons: ['microchip'] };

const candidateAnimalColumns = {
  ...animalReferenceColumns,
  status: animals.status,
  breed: animals.breed,
  colour: animals.colour,
  sex: animals.sex,
};

const isOpenStay = and(isNull(stays.outcomeDate), isNull(stays.voidedAt));

function rankOpenReports(
  context: OrgContext,
  ranking: ReturnType<typeof createMatchRanking>,
  kind?: LostReport['kind'],
) {
  return context.db
    .select({ report: lostReports, ranking: ranking.selection })
    .from(lostReports)
    .where(
      and(
        eq(lostReports.orgId, context.orgId),
        eq(lostReports.status, 'open'),
        kind && eq(lostReports.kind, kind),
        ranking.condition,
      ),
    )
    .orderBy(...ranking.orderBy)
    .limit(ranking.limit)
    .all()
    .map((row) => ({ report: row.report, ...toMatch(row.ranking) }));
}

/** Returns the open reports that fit `animal`, best first. Empty unless the animal has an open stay. */
export function rankReportsForAnimal(context: OrgContext, animal: Animal) {
  const stay = findOpenStay(context, animal.id);
  if (!stay || stay.intakeType === 'born') return [];
  const subject = { ...animal, area: stay.foundLocation, date: stay.intakeDate };
  return rankOpenReports(context, createMatchRanking(subject, lostReports, 'earlier'));
}

/** Returns the open found reports that fit a lost `report`, or the open lost reports that fit a found one. */
export function rankCounterpartReports(context: OrgContext, report: LostReport) {
  return report.kind === 'lost'
    ? rankOpenReports(context, createMatchRanking(report, lostReports, 'later'), 'found')
    : rankOpenReports(context, createMatchRanking(report, lostReports, 'earlier'), 'lost');
}

/** Returns the animals that fit `report`, best first. An animal without an open stay fits by microchip only. */
export function rankAnimalsForReport(context: OrgContext, report: LostReport) {
  const { species, microchip, name, breed, colour, sex } = animals;
  const ranking = createMatchRanking(
    report,
    { species, microchip, name, breed, colour, sex, area: stays.foundLocation, date: stays.intakeDate },
    'later',
  );
  const currentMatches = context.db
    .select({ animal: candidateAnimalColumns, intakeDate: stays.intakeDate, ranking: ranking.selection })
    .from(animals)
    .innerJoin(stays, and(eq(stays.animalId, animals.id), isOpenStay))
    .where(
      and(
        eq(animals.orgId, context.orgId),
        inArray(animals.status, CURRENT_STATUSES),
        ne(stays.intakeType, 'born'),
        ranking.condition,
      ),
    )
    .orderBy(...ranking.orderBy)
    .limit(ranking.limit)
    .all()
    .map(({ animal, intakeDate, ranking }) => ({ animal, intakeDate, ...toMatch(ranking) }));
  if (!report.microchip) return currentMatches;

  const microchipMatches = context.db
    .select(candidateAnimalColumns)
    .from(animals)
    .where(
      and(
        eq(animals.orgId, context.orgId),
        eq(animals.microchip, report.microchip),
        notInArray(animals.status, [...CURRENT_STATUSES]),
        isNull(animals.archivedAt),
      ),
    )
    .limit(ranking.limit)
    .all()
    .map((animal) => ({ animal, intakeDate: null, ...MICROCHIP_MATCH }));
  return [...microchipMatches, ...currentMatches];
}
