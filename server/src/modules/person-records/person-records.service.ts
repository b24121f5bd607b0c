import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import type { RequestContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { createKeyset } from '../../http/pagination.ts';
import type { RecordLink } from '../../http/record-link.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { people } from '../people/people.tables.ts';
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

function selectSourceRows(context: RequestContext, source: RecordSource): SQL {
  return sql`select ${source.table.id} as id, ${source.kind} as kind, ${source.linkType} as link_type,
      ${source.date} as date, ${source.status ?? null} as status, ${source.outcomeType ?? null} as outcome_type,
      ${source.label ?? null} as label, ${source.amountCents ?? null} as amount_cents,
      ${source.animalId ?? null} as animal_id
    from ${source.table} where ${and(eq(source.table.orgId, context.orgId), source.condition)}`;
}

function countRecordsByKind(context: RequestContext, records: SQL) {
  // With `count(*)`, SQLite prefers a scan of a narrow covering index to the index on the person.
  const rows = context.db
    .select({ kind: recordColumns.kind, count: count(recordColumns.id) })
    .from(records)
    .groupBy(recordColumns.kind)
    .all();
  return PERSON_RECORD_KINDS.flatMap((kind) => rows.filter((row) => row.kind === kind));
}

/** Returns the records linked to the person that the user may read, newest first. */
export function listPersonRecords(context: RequestContext, personId: string, query: ListPersonRecordsQuery) {
  getRecord(context, people, personId);
  const selects = listReadableSources(context, personId).map((source) => selectSourceRows(context, source));
  const records = sql`(${sql.join(selects, sql` union all `)}) as record`;
  const keyset = createKeyset(query, 'desc', [recordColumns.date, recordColumns.id]);
  const rows = context.db
    .select({ record: recordColumns, animal: animalReferenceColumns, cursor: keyset.cursor })
    .from(records)
    .leftJoin(animals, sql`${animals.id} = record.animal_id`)
    .where(and(query.kind && eq(recordColumns.kind, query.kind), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  const page = keyset.toPage(rows, ({ record, animal }) => ({
    ...record,
    animal,
    link: { type: record.linkType, id: animal && record.linkType === 'animal' ? animal.id : record.id },
  }));
  return { ...page, kindCounts: countRecordsByKind(context, records) };
}
