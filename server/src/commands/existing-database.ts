import { existsSync } from 'node:fs';
import { openDatabase, type Database } from '../db/connection.ts';
import { getDataPaths } from '../lib/data-paths.ts';

/** Unlike `openDatabase`, this throws instead of creating a database when `dataDirectory` has none. */
export function openExistingDatabase(dataDirectory: string): Database {
  const { databasePath } = getDataPaths(dataDirectory);
  if (!existsSync(databasePath)) throw new Error(`DATA_DIRECTORY contains no database: ${databasePath}`);
  return openDatabase(databasePath);
}
