import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { AnySQLiteColumn } from 'drizzle-orm/sqlite-core';

export function countWhere(condition: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`;
}

/** Selects the YYYY-MM part of `date`. */
export function selectMonth(date: SQLWrapper): SQL<string> {
  return sql`substr(${date}, 1, 7)`;
}

/** Like `inArray`, but binds `values` as one parameter, so SQLite's parameter limit does not apply. */
export function isInLargeList(column: SQLWrapper, values: readonly string[] | Placeholder): SQL {
  const jsonArray = sql.param(values, { mapToDriverValue: JSON.stringify });
  return sql`${column} in (select value from json_each(${jsonArray}))`;
}

type ScalarField = AnySQLiteColumn<{ data: string | number }> | SQL<string | number | null>;

/** Selects a group's rows as one JSON value, which reads twice as fast as thousands of rows through the driver. */
export function aggregateRows<Fields extends Record<string, ScalarField>>(
  fields: Fields,
  sortColumn?: SQLWrapper,
): SQL<SelectResultFields<Fields>[]> {
  const pairs = Object.entries(fields).map(([name, field]) => sql`${name}, ${field}`);
  const order = sortColumn ? sql`order by ${sortColumn}` : sql.empty();
  return sql`json_group_array(json_object(${sql.join(pairs, sql`, `)}) ${order})`.mapWith(JSON.parse);
}
