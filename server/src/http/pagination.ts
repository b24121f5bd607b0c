import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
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

/**
 * Returns the clauses of a keyset-paginated query. `sortColumns` must be non-null and unique together.
 * Select `cursor`, apply `condition`, `orderBy` and `limit`, then pass the rows to `toPage`.
 */
export function createKeyset(query: PageQuery, direction: 'asc' | 'desc', sortColumns: SQLWrapper[]) {
  const columnList = sql.join(sortColumns, sql`, `);
  const comparison = direction === 'asc' ? sql`>` : sql`<`;
  const condition: SQL | undefined = query.cursor
    ? sql`(${columnList}) ${comparison} ${decodeCursor(query.cursor, sortColumns.length)}`
    : undefined;

  return {
    cursor: sql<string>`json_array(${columnList})`,
    condition,
    orderBy: sortColumns.map((column) => (direction === 'asc' ? asc(column) : desc(column))),
    // The extra row shows whether another page exists.
    limit: query.limit + 1,
    toPage<Row extends { cursor: string }, Item>(rows: Row[], toItem: (row: Row) => Item): Page<Item> {
      const lastRow = rows.length > query.limit ? rows[query.limit - 1] : undefined;
      return {
        items: rows.slice(0, query.limit).map(toItem),
        nextCursor: lastRow ? Buffer.from(lastRow.cursor).toString('base64url') : null,
      };
    },
  };
}
