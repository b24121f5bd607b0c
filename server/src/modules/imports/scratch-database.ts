import Sqlite from 'better-sqlite3';

const CACHE_KIB = 2048;

export type ScratchDatabase = Sqlite.Database;

/** Runs `operation` with an empty database in a temporary file, for working data that grows with the imported file. */
export async function withScratchDatabase<Result>(
  operation: (scratch: ScratchDatabase) => Promise<Result>,
): Promise<Result> {
  const scratch = new Sqlite('');
  try {
    scratch.pragma(`cache_size = -${CACHE_KIB}`);
    scratch.exec('begin');
    return await operation(scratch);
  } finally {
    scratch.close();
  }
}
