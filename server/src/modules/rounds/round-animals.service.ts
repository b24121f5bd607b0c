import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, gte, isNull, ne, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { isInLargeList } from '../../db/expressions.ts';
import { getRecord } from '../../db/records.ts';
import { createKeyset, type Page } from '../../http/pagination.ts';
import type { Species } from '../animals/animal-enums.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals, hasCurrentStatus } from '../animals/animals.tables.ts';
import { careEntries, ROUTINE_CARE_KINDS } from '../care/care.tables.ts';
import { kennels } from '../kennels/kennels.tables.ts';
import { formatInstant } from '../medications/dose-schedule.ts';
import { users } from '../users/users.tables.ts';
import { listAnimalIds } from './round-care.ts';
import { listRoundEntries } from './round-checks.service.ts';
import { listAnimalIdsWithDoses, listRoundDoses } from './round-doses.ts';
import { isWardOccupant, listWardAnimalIds, NO_KENNEL_WARD_KEY, toWardKey } from './round-wards.ts';
import { getRound, type Round } from './round.ts';
import type { ListRoundAnimalsQuery, RoundAnimal } from './rounds.schemas.ts';

const WALKED_SPECIES: Species[] = ['dog', 'equine'];

const KENNEL_ORDER = [kennels.wardSortKey, kennels.ward, kennels.sortKey];

/** The same order for a left join of `kennels`. Animals without a kennel follow, and fostered ones sort last. */
const ROUND_ORDER = [
  sql`(${isNull(animals.kennelId)}) + (${eq(animals.status, 'fostered')})`,
  ...KENNEL_ORDER.map((column) => sql`coalesce(${column}, '')`),
  animals.sequenceNumber,
];

const roundAnimalColumns = {
  ...animalReferenceColumns,
  status: animals.status,
  diet: animals.diet,
  warnings: animals.warnings,
  kennelCode: kennels.code,
  wardName: kennels.ward,
};

type Keyset = ReturnType<typeof createKeyset>;

function listRowsByIds(context: OrgContext, keyset: Keyset, animalIds: string[]) {
  const isCurrent = and(hasCurrentStatus, isNull(animals.archivedAt));
  return context.db
    .select({ ...roundAnimalColumns, cursor: keyset.cursor })
    .from(animals)
    .leftJoin(kennels, eq(kennels.id, animals.kennelId))
    .where(and(isInLargeList(animals.id, animalIds), isCurrent, keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
}

function listKennelledRows(context: OrgContext, keyset: Keyset, wardKey?: string, animalIds?: string[]) {
  // The unary plus keeps SQLite on the kennel index.
  const isListed = animalIds && isInLargeList(sql`+${animals.id}`, animalIds);
  return context.db
    .select({ ...roundAnimalColumns, cursor: keyset.cursor })
    .from(kennels)
    .crossJoin(animals)
    .where(and(isWardOccupant(context, wardKey), isListed, keyset.condition))
    .orderBy(...KENNEL_ORDER, animals.sequenceNumber)
    .limit(keyset.limit)
    .all();
}

/** Returns the animals that follow the wards: those on site without a kennel, and fostered ones with a dose. */
function listUnkennelledAnimalIds(context: OrgContext, round: Round): string[] {
  const fosteredAnimalIds = listAnimalIds(context, eq(animals.status, 'fostered'));
  return [
    ...listWardAnimalIds(context, NO_KENNEL_WARD_KEY),
    ...listAnimalIdsWithDoses(context, round, fosteredAnimalIds),
  ];
}

function listRowsWithDoses(context: OrgContext, round: Round, keyset: Keyset) {
  const animalIds = listAnimalIdsWithDoses(context, round);
  // The kennels are read in order until the page is full. Only the last pages need every animal sorted.
  const rows = listKennelledRows(context, keyset, undefined, animalIds);
  return rows.length === keyset.limit ? rows : listRowsByIds(context, keyset, animalIds);
}

function listRows(context: OrgContext, round: Round, keyset: Keyset, query: ListRoundAnimalsQuery) {
  const { animalId, hasDoses, wardKey } = query;
  if (animalId) return listRowsByIds(context, keyset, [getRecord(context, animals, animalId).id]);
  if (hasDoses) return listRowsWithDoses(context, round, keyset);
  if (wardKey === NO_KENNEL_WARD_KEY)
    return listRowsByIds(context, keyset, listWardAnimalIds(context, wardKey));
  const rows = listKennelledRows(context, keyset, wardKey);
  if (wardKey || rows.length === keyset.limit) return rows;
  return [...rows, ...listRowsByIds(context, keyset, listUnkennelledAnimalIds(context, round))];
}

const getNotesQuery = definePreparedQuery((db) =>
  db
    .select({ entry: careEntries, userName: users.name })
    .from(careEntries)
    .innerJoin(users, eq(users.id, careEntries.userId))
    .where(
      and(
        isInLargeList(careEntries.animalId, sql.placeholder('animalIds')),
        gte(careEntries.createdAt, sql.placeholder('earliestCreatedAt')),
        ne(careEntries.notes, ''),
        isNull(careEntries.archivedAt),
      ),
    )
    .orderBy(careEntries.createdAt)
    .prepare(),
);

/** Returns each animal's latest entry with notes, keyed by animal id. */
function loadRecentNotes(context: OrgContext, round: Round, animalIds: string[]) {
  const earliestCreatedAt = formatInstant(round.start - millisecondsInDay);
  const rows = getNotesQuery(context.db).all({ animalIds, earliestCreatedAt });
  return new Map(rows.map(({ entry, userName }) => [entry.animalId, { ...entry, userName }]));
}

/** Lists the animals of a round by ward and kennel, each with its checks and doses. */
export function listRoundAnimals(context: OrgContext, query: ListRoundAnimalsQuery): Page<RoundAnimal> {
  const round = getRound(context, query.period);
  const keyset = createKeyset(query, 'asc', ROUND_ORDER);
  const rows = listRows(context, round, keyset, query);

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
      period: round.period,
      wardKey: toWardKey(row.wardName),
      isFostered,
      checks: careKinds.map((kind) => ({
        kind,
        isDone: entries.some((entry) => entry.kind === kind && entry.animalId === row.id),
      })),
      recentNote: recentNotes.get(row.id) ?? null,
      doses: doses.filter((dose) => dose.animal.id === row.id),
      ...row,
    };
  });
}
