import type { ScratchDatabase } from '../scratch-database.ts';
import type { SheetRow } from '../sheets/stream-rows.ts';

export interface RowKeys {
  groupKey: string;
  sortKey: string;
}

export interface RowPosition {
  groupKey: string;
  groupSize: number;
  indexInGroup: number;
}

/** Sorts rows on disk: within a group by `sortKey`, and the groups by their lowest `sortKey`. Ties keep file order. */
export function createRowSorter(scratch: ScratchDatabase) {
  scratch.exec(`
    create table row_groups (id integer primary key, group_key text unique, sort_key text, row_count integer);
    create index row_groups_order on row_groups (sort_key);
    create table sheet_rows (line_number integer primary key, group_id integer, sort_key text, cells text);
    create index sheet_rows_order on sheet_rows (group_id, sort_key)`);
  const upsertGroup = scratch.prepare<RowKeys>(`
    insert into row_groups values (null, :groupKey, :sortKey, 1)
    on conflict do update set sort_key = min(sort_key, :sortKey), row_count = row_count + 1`);
  const insertRow = scratch.prepare<RowKeys & { lineNumber: number; cells: string }>(`
    insert into sheet_rows
    values (:lineNumber, (select id from row_groups where group_key = :groupKey), :sortKey, :cells)`);
  const selectRows = scratch.prepare<
    [],
    { groupKey: string; groupSize: number; lineNumber: number; cells: string }
  >(`
    select group_key groupKey, row_count groupSize, line_number lineNumber, cells
    from row_groups cross join sheet_rows on group_id = id
    order by row_groups.sort_key, id, sheet_rows.sort_key, line_number`);

  return {
    addRow({ lineNumber, cells }: SheetRow, keys: RowKeys): void {
      upsertGroup.run(keys);
      insertRow.run({ ...keys, lineNumber, cells: JSON.stringify(cells) });
    },
    *iterateRows(): Generator<{ row: SheetRow; position: RowPosition }, void> {
      let indexInGroup = 0;
      for (const { groupKey, groupSize, lineNumber, cells } of selectRows.iterate()) {
        yield {
          row: { lineNumber, cells: JSON.parse(cells) },
          position: { groupKey, groupSize, indexInGroup },
        };
        indexInGroup = (indexInGroup + 1) % groupSize;
      }
    },
  };
}
