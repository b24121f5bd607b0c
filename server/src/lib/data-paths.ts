import path from 'node:path';

/** Returns the layout of a data directory. A backup has the same layout. */
export function getDataPaths(directory: string) {
  return {
    databasePath: path.join(directory, 'tailstead.sqlite'),
    filesDirectory: path.join(directory, 'files'),
  };
}
