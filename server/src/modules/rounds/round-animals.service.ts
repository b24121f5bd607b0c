import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, gte, inArray, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { isInLargeList } from '../../db/expressions.ts';
import { getRecord } from '../../db/records.ts';
import { createKeyset, type Page } from '../../http/pagination.ts';
import { CURRENT_STATUSES, type Species } from '../animals/animal-enums.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { careEntries, ROUTINE_CARE_KINDS } from '../care/care.tables.ts';
import { kennels } from '../kennels/kennels.tables.ts';
import { formatInstant } from '../medications/dose-schedule.ts';
import { users } from '../users/users.tables.ts';
import { listRoundEntries } from './round-checks.service.ts';
import { listAnimalIdsWithDoses, listRoundDoses } from './round-doses.ts';
import { wardKeyColumn, wardOrderColumns } from './round-summary.service.ts';
import { getRound, type Round } from './round.ts';
import { isInRounds } from './rounds-progress.ts';
import type { ListRoundAnimalsQuery, RoundAnimal } from './rounds.schemas.ts';

const WALKED_SPECIES: Species[] = ['dog', 'equine'];

function getAnimalCondition(
  context: OrgContext,
  round: Round,
  query: ListRoundAnimalsQuery,
): SQL | undefined {
  const isCurrent = and(inArray(animals.status, CURRENT_STATUSES), isNull(animals.archivedAt));
  if (query.animalId) return and(eq(animals.id, getRecord(context, animals, query.animalId).id), isCurrent);
  if (query.hasDoses)
    return and(isInLargeList(animals.id, listAnimalIdsWithDoses(context, round)), isCurrent);
  return and(isInRounds(context), query.wardKey ? eq(wardKeyColumn, query.wardKey) : undefined);
}

/** Returns each animal's latest entry with notes, keyed by animal id. */
function loadRecentNotes(context: OrgContext, round: Round, animalIds: string[]) {
  const rows = context.db
    .select({ entry: careEntries, userName: users.name })
    .from(careEntries)
    .innerJoin(users, eq(users.id, careEntries.userId))
    .where(
      and(
        inArray(careEntries.animalId, animalIds),
        gte(careEntries.createdAt, formatInstant(round.start - millisecondsInDay)),
        ne(careEntries.notes, ''),
        isNull(careEntries.archivedAt),
      ),
    )
    .orderBy(careEntries.createdAt)
    .all();
  return new Map(rows.map(({ entry, userName }) => [entry.animalId, { ...entry, userName }]));
}

/** Lists the animals of a round by ward and kennel, each with its checks and doses. */
export function listRoundAnimals(context: OrgContext, query: ListRoundAnimalsQuery): Page<RoundAnimal> {
  const round = getRound(context, query.period);
  const keyset = createKeyset(query, 'asc', [
    ...wardOrderColumns,
    sql`coalesce(${kennels.sortKey}, '')`,
    animals.sequenceNumber,
  ]);
  const rows = context.db
    .select({
      ...animalReferenceColumns,
      status: animals.status,
      diet: animals.diet,
      warnings: animals.warnings,
      kennelCode: kennels.code,
      wardKey: wardKeyColumn,
      cursor: keyset.cursor,
    })
    .from(animals)
    .leftJoin(kennels, eq(kennels.id, animals.kennelId))
    .where(and(getAnimalCondition(context, round, query), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();

  const animalIds = rows.map((row) => row.id);
  const entries = listRoundEntries(context, round, animalIds);
  const recentNotes = loadRecentNotes(context, round, animalIds);
  const doses = listRoundDoses(context, round, animalIds);
  return keyset.toPage(rows, (row) => {
    const isFostered = row.status === 'fostered';
    const careKinds = isFostered
      ? []
      : ROUTINE_CARE_KINDS.filter((kind) => kind !== 'walked' || WALKED_SPECIES.includes(row.species));
    return {
      ...row,
      period: round.period,
      isFostered,
      checks: careKinds.map((kind) => ({
        kind,
        isDone: entries.some((entry) => entry.kind === kind && entry.animalId === row.id),
      })),
      recentNote: recentNotes.get(row.id) ?? null,
      doses: doses.filter((dose) => dose.animal.id === row.id),
    };
  });
}
