import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, gte, isNull, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { isInLargeList } from '../../db/expressions.ts';
import { mapPage, type Page } from '../../http/pagination.ts';
import type { Species } from '../animals/animal-enums.ts';
import { careEntries, ROUTINE_CARE_KINDS } from '../care/care.tables.ts';
import { formatInstant } from '../medications/dose-schedule.ts';
import { users } from '../users/users.tables.ts';
import { listRoundEntries } from './round-checks.service.ts';
import { listRoundDoses } from './round-doses.ts';
import { listRoundRows } from './round-rows.ts';
import { toWardKey } from './round-wards.ts';
import { getRound, type Round } from './round.ts';
import type { ListRoundAnimalsQuery, RoundAnimal } from './rounds.schemas.ts';

const WALKED_SPECIES: Species[] = ['dog', 'equine'];

const getNotesQuery = definePreparedQuery((db) =>
  db
    .select({ entry: careEntries, userName: users.name })
    .from(careEntries)
    .innerJoin(users, eq(users.id, careEntries.userId))
    .where(
      and(
        isInLargeList(careEntries.animalId, sql.placeholder('animalIds')),
        gte(careEntries.createdAt, sql.placeholder('earliestCreatedAt')),
        eq(careEntries.orgId, sql.placeholder('orgId')),
        sql`${careEntries.notes} <> ''`,
        isNull(careEntries.archivedAt),
      ),
    )
    .orderBy(careEntries.createdAt)
    .prepare(),
);

/** Returns each animal's latest entry with notes, keyed by animal id. */
function loadRecentNotes(context: OrgContext, round: Round, animalIds: string[]) {
  const earliestCreatedAt = formatInstant(round.start - millisecondsInDay);
  const rows = getNotesQuery(context.db).all({ orgId: context.orgId, animalIds, earliestCreatedAt });
  return new Map(rows.map(({ entry, userName }) => [entry.animalId, { ...entry, userName }]));
}

/** Lists the animals of a round by ward and kennel, each with its checks and doses. */
export function listRoundAnimals(context: OrgContext, query: ListRoundAnimalsQuery): Page<RoundAnimal> {
  const round = getRound(context, query.period);
  const page = listRoundRows(context, round, query);

  const animalIds = page.items.map((row) => row.id);
  const entries = listRoundEntries(context, round, animalIds);
  const recentNotes = loadRecentNotes(context, round, animalIds);
  const doses = listRoundDoses(context, round, animalIds);
  return mapPage(page, (row) => {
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
