import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { animals } from '../animals/animals.tables.ts';
import { holds, type HoldKind } from './holds.tables.ts';

// Columns are qualified by hand, because Drizzle omits table names in the select list of a single-table query.

export const latestEndFirst = sql`${holds}.end_date desc nulls first`;

/** A condition on `holds`. `today` is the organisation's date. */
export function isActiveHold(today: string | Placeholder): SQL {
  return sql`${holds}.status = 'active' and (${holds}.end_date is null or ${holds}.end_date >= ${today})`;
}

function selectActiveHoldKinds(today: string | Placeholder): SQL {
  return sql`select ${holds}.kind from ${holds} where ${holds}.animal_id = ${animals}.id and ${isActiveHold(today)}`;
}

/** A condition on `animals`. */
export function hasActiveHold(today: string | Placeholder): SQL {
  return sql`exists (${selectActiveHoldKinds(today)})`;
}

/** Selects, in a query on `animals`, the kind of the active hold that ends last, or null without one. */
export function selectActiveHoldKind(today: string | Placeholder): SQL<HoldKind | null> {
  return sql`(${selectActiveHoldKinds(today)} order by ${latestEndFirst} limit 1)`;
}
