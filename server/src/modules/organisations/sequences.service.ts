import { sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { sequences } from './organisations.tables.ts';

const getIncrementQuery = definePreparedQuery((db) =>
  db
    .insert(sequences)
    .values({
      orgId: sql.placeholder('orgId'),
      name: sql.placeholder('name'),
      lastValue: sql.placeholder('count'),
    })
    .onConflictDoUpdate({
      target: [sequences.orgId, sequences.name],
      set: { lastValue: sql`${sequences.lastValue} + excluded.last_value` },
    })
    .returning({ lastValue: sequences.lastValue })
    .prepare(),
);

/** Reserves `count` consecutive numbers of the organisation's sequence `name` and returns the first. Starts at 1. */
export function reserveSequenceNumbers({ db, orgId }: OrgContext, name: string, count = 1): number {
  return getIncrementQuery(db).get({ orgId, name, count }).lastValue - count + 1;
}

/** Returns the number that users see, such as "INV-0042". */
export function formatSequenceNumber(prefix: string, sequenceNumber: number): string {
  return `${prefix}-${String(sequenceNumber).padStart(4, '0')}`;
}
