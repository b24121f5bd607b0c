import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';

export function countWhere(condition: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`;
}

/** Selects the YYYY-MM part of `date`. */
export function selectMonth(date: SQLWrapper): SQL<string> {
  return sql`substr(${date}, 1, 7)`;
}

/** Like `inArray`, but binds `values` as one parameter, so SQLite's parameter limit does not apply. */
export function isInLargeList(column: SQLWrapper, values: string[] | Placeholder): SQL {
  const jsonArray = sql.param(values, { mapToDriverValue: JSON.stringify });
  return sql`${column} in (select value from json_each(${jsonArray}))`;
}
