import { sql } from 'drizzle-orm';
import { outcomes } from './outcomes.tables.ts';

// The values are literals because SQLite matches a partial index against literals when it plans a query.

export const isPending = sql`${outcomes.status} = 'pending'`;

export const isActiveFoster = sql`(${outcomes.type} = 'foster' and ${outcomes.status} = 'completed' and ${outcomes.endDate} is null)`;
