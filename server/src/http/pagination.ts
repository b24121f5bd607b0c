import { asc, desc, sql, type Placeholder, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { defineQueryVariants, type Database } from '../db/connection.ts';
import { InvalidCursorError } from './errors.ts';

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(200).default(50),
  cursor: z.string().max(8000).optional(),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

function decodeCursor(cursor: string, valueCount: number): (string | number)[] {
  try {
    const values: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z
      .array(z.union([z.string(), z.number()]))
      .length(valueCount)
      .parse(values);
  } catch {
    throw new InvalidCursorError();
  }
}

type Direction = 'asc' | 'desc';

function createClauses(direction: Direction, sortColumns: SQLWrapper[], cursor?: string | Placeholder) {
  const columnList = sql.join(sortColumns, sql`, `);
  const comparison = direction === 'asc' ? sql`>` : sql`<`;
  const cursorValues = sortColumns.map((_column, index) =>
    sql.param(cursor, {
      mapToDriverValue: (value) => decodeCursor(String(value), sortColumns.length)[index],
    }),
  );
  return {
    cursor: sql<string>`json_array(${columnList})`,
    condition: cursor ? sql`(${columnList}) ${comparison} ${cursorValues}` : undefined,
    orderBy: sortColumns.map((column) => (direction === 'asc' ? asc(column) : desc(column))),
  };
}

/** The extra row shows whether another page exists. */
function getRowLimit(query: PageQuery): number {
  return query.limit + 1;
}

function toPage<Row extends { cursor: string }>(query: PageQuery, rows: Row[]): Page<Row> {
  const lastRow = rows.length > query.limit ? rows[query.limit - 1] : undefined;
  return {
    items: rows.slice(0, query.limit),
    nextCursor: lastRow ? Buffer.from(lastRow.cursor).toString('base64url') : null,
  };
}

export function mapPage<Row, Item>({ items, nextCursor }: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: items.map(toItem), nextCursor };
}

/**
 * Returns the clauses of a keyset-paginated query. `sortColumns` must be non-null and unique together.
 * Select `cursor`, apply `condition`, `orderBy` and `limit`, then pass the rows to `toPage`.
 */
export function createKeyset(query: PageQuery, direction: Direction, sortColumns: SQLWrapper[]) {
  return {
    ...createClauses(direction, sortColumns, query.cursor),
    limit: getRowLimit(query),
    toPage: <Row extends { cursor: string }, Item>(rows: Row[], toItem: (row: Row) => Item) =>
      mapPage(toPage(query, rows), toItem),
  };
}

/** Like `createKeyset`, with placeholders for the cursor and the limit. */
export type KeysetFactory = (
  direction: Direction,
  sortColumns: SQLWrapper[],
) => ReturnType<typeof createClauses> & { limit: Placeholder };

type PlaceholderValues = Record<string, unknown>;

/** Like `defineQueryVariants`, for a keyset-paginated query. The returned function reads one page. */
export function definePageQuery<Row extends { cursor: string }, Variant = void>(
  prepareQuery: (
    db: Database,
    getKeyset: KeysetFactory,
    variant: Variant,
  ) => { all(values: PlaceholderValues): Row[] },
) {
  const getQuery = defineQueryVariants((db, [hasCursor, variant]: [boolean, Variant]) => {
    const getKeyset: KeysetFactory = (direction, sortColumns) => ({
      ...createClauses(direction, sortColumns, hasCursor ? sql.placeholder('cursor') : undefined),
      limit: sql.placeholder('limit'),
    });
    return prepareQuery(db, getKeyset, variant);
  });

  return (db: Database, query: PageQuery, values: PlaceholderValues, variant: Variant): Page<Row> => {
    const preparedQuery = getQuery(db, [Boolean(query.cursor), variant]);
    return toPage(query, preparedQuery.all({ ...values, cursor: query.cursor, limit: getRowLimit(query) }));
  };
}
