import type { Database } from '../../src/db/connection.ts';

function selectStrings(db: Database, query: string): string[] {
  return db.$client.prepare<[], string>(query).pluck().all();
}

/** Excludes virtual tables and their shadow tables, whose content is derived from other tables. */
export function listTableNames(db: Database): string[] {
  return selectStrings(
    db,
    "select name from pragma_table_list where type = 'table' and name not like 'sqlite_%' order by name",
  );
}

export function listColumnNames(db: Database, tableName: string): string[] {
  return selectStrings(db, `select name from pragma_table_info('${tableName}')`);
}

/** Returns the statements that create the schema: tables, then indexes, then triggers. */
export function listSchemaStatements(db: Database): string[] {
  return selectStrings(
    db,
    `select sql from sqlite_schema
     where sql is not null and name not like 'sqlite_%'
       and name not in (select name from pragma_table_list where type = 'shadow')
     order by type <> 'table', type, name`,
  );
}

function listInsertStatements(db: Database, tableName: string): string[] {
  const literals = listColumnNames(db, tableName).map((columnName) => `quote("${columnName}")`);
  const rows = selectStrings(db, `select concat_ws(',', ${literals.join(', ')}) from "${tableName}"`);
  return rows.map((row) => `INSERT INTO "${tableName}" VALUES(${row})`);
}

/** Returns SQL text that recreates `db`. Triggers follow the rows, so that no row is counted twice. */
export function dumpDatabase(db: Database): string {
  const schemaStatements = listSchemaStatements(db);
  const isTrigger = (statement: string) => statement.startsWith('CREATE TRIGGER');
  const statements = [
    'PRAGMA foreign_keys = OFF',
    'BEGIN',
    ...schemaStatements.filter((statement) => !isTrigger(statement)),
    ...listTableNames(db).flatMap((tableName) => listInsertStatements(db, tableName)),
    "INSERT INTO search_trigrams(search_trigrams) VALUES ('rebuild')",
    ...schemaStatements.filter(isTrigger),
    'COMMIT',
  ];
  return statements.map((statement) => `${statement};\n`).join('');
}
