import { sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { sequences } from './organisations.tables.ts';

/** Reserves `count` consecutive numbers of the organisation's sequence `name` and returns the first. Starts at 1. */
export function reserveSequenceNumbers(context: OrgContext, name: string, count = 1): number {
  const { lastValue } = context.db
    .insert(sequences)
    .values({ orgId: context.orgId, name, lastValue: count })
    .onConflictDoUpdate({
      target: [sequences.orgId, sequences.name],
      set: { lastValue: sql`${sequences.lastValue} + ${count}` },
    })
    .returning({ lastValue: sequences.lastValue })
    .get();
  return lastValue - count + 1;
}
