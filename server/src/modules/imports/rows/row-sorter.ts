import type { ValidRow } from '../import-tally.ts';
import type { ScratchDatabase } from '../scratch-database.ts';

export interface RowKeys {
  groupKey: string;
  sortKey: string;
}

export interface RowPosition {
  groupKey: string;
  groupSize: number;
  indexInGroup: number;
}

/**
 * Sorts rows on disk: within a group by `sortKey`, and the groups by their lowest `sortKey`. Ties keep file order.
 * A row's value is stored as JSON.
 */
export function createRowSorter<Value>(scratch: ScratchDatabase) {
  scratch.exec(`
    create table row_groups (id integer primary key, group_key text unique, sort_key text, row_count integer);
    create index row_groups_order on row_groups (sort_key);
    create table sheet_rows (line_number integer primary key, group_id integer, sort_key text, json text);
    create index sheet_rows_order on sheet_rows (group_id, sort_key)`);
  const upsertGroup = scratch.prepare<RowKeys>(`
    insert into row_groups values (null, :groupKey, :sortKey, 1)
    on conflict do update set sort_key = min(sort_key, :sortKey), row_count = row_count + 1`);
  const insertRow = scratch.prepare<RowKeys & { lineNumber: number; json: string }>(`
    insert into sheet_rows
    values (:lineNumber, (select id from row_groups where group_key = :groupKey), :sortKey, :json)`);
  const selectRows = scratch.prepare<[], { groupKey: string; groupSize: number; json: string }>(`
    select group_key groupKey, row_count groupSize, json
    from row_groups cross join sheet_rows on group_id = id
    order by row_groups.sort_key, id, sheet_rows.sort_key, line_number`);

  return {
    addRow(row: ValidRow<Value>, keys: RowKeys): void {
      upsertGroup.run(keys);
      insertRow.run({ ...keys, lineNumber: row.source.lineNumber, json: JSON.stringify(row) });
    },
    *iterateRows(): Generator<{ row: ValidRow<Value>; position: RowPosition }, void> {
      let indexInGroup = 0;
      for (const { groupKey, groupSize, json } of selectRows.iterate()) {
        yield { row: JSON.parse(json), position: { groupKey, groupSize, indexInGroup } };
        indexInGroup = (indexInGroup + 1) % groupSize;
      }
    },
  };
}
