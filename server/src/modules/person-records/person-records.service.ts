import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import type { RequestContext } from '../../context.ts';
import { defineQueryVariants } from '../../db/connection.ts';
import { getRecord } from '../../db/records.ts';
import { definePageQuery, mapPage } from '../../http/pagination.ts';
import type { RecordLink } from '../../http/record-link.ts';
import { getToday } from '../../lib/dates.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { people } from '../people/people.tables.ts';
import { ROLE_PERMISSIONS } from '../users/permissions.ts';
import type { Role } from '../users/users.tables.ts';
import {
  PERSON_RECORD_KINDS,
  type ListPersonRecordsQuery,
  type PersonRecord,
} from './person-records.schemas.ts';
import { listReadableSources, type RecordSource } from './record-sources.ts';

const recordColumns = {
  id: sql<string>`record.id`,
  kind: sql<PersonRecord['kind']>`record.kind`,
  linkType: sql<RecordLink['type']>`record.link_type`,
  date: sql<string>`record.date`,
  status: sql<PersonRecord['status']>`record.status`,
  outcomeType: sql<PersonRecord['outcomeType']>`record.outcome_type`,
  label: sql<string | null>`record.label`,
  amountCents: sql<number | null>`record.amount_cents`,
};

function selectSourceRows(source: RecordSource): SQL {
  return sql`select ${source.table.id} as id, ${source.kind} as kind, ${source.linkType} as link_type,
      ${source.date} as date, ${source.status ?? null} as status, ${source.outcomeType ?? null} as outcome_type,
      ${source.label ?? null} as label, ${source.amountCents ?? null} as amount_cents,
      ${source.animalId ?? null} as animal_id
    from ${source.table} where ${and(eq(source.table.orgId, sql.placeholder('orgId')), source.condition)}`;
}

function selectReadableRecords(role: Role): SQL {
  const selects = listReadableSources(ROLE_PERMISSIONS[role]).map(selectSourceRows);
  return sql`(${sql.join(selects, sql` union all `)}) as record`;
}

// With `count(*)`, SQLite prefers a scan of a narrow covering index to the index on the person.
const getKindCountsQuery = defineQueryVariants((db, role: Role) =>
  db
    .select({ kind: recordColumns.kind, count: count(recordColumns.id) })
    .from(selectReadableRecords(role))
    .groupBy(recordColumns.kind)
    .prepare(),
);

const hasRequestedKind = sql`coalesce(${recordColumns.kind} = ${sql.placeholder('kind')}, true)`;

const readRecordPage = definePageQuery((db, getKeyset, role: Role) => {
  const keyset = getKeyset('desc', [recordColumns.date, recordColumns.id]);
  return db
    .select({ record: recordColumns, animal: animalReferenceColumns, cursor: keyset.cursor })
    .from(selectReadableRecords(role))
    .leftJoin(animals, sql`${animals.id} = record.animal_id`)
    .where(and(hasRequestedKind, keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .prepare();
});

/** Returns the records linked to the person that the user may read, newest first. */
export function listPersonRecords(context: RequestContext, personId: string, query: ListPersonRecordsQuery) {
  const { db, orgId, user } = context;
  getRecord(context, people, personId);
  const values = { orgId, personId, today: getToday(context), kind: query.kind ?? null };
  const page = mapPage(readRecordPage(db, query, values, user.role), ({ record, animal }) => ({
    ...record,
    animal,
    link: { type: record.linkType, id: animal && record.linkType === 'animal' ? animal.id : record.id },
  }));
  const counts = getKindCountsQuery(db, user.role).all(values);
  return {
    ...page,
    kindCounts: PERSON_RECORD_KINDS.flatMap((kind) => counts.filter((row) => row.kind === kind)),
  };
}
