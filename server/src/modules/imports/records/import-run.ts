import type { OrgContext } from '../../../context.ts';
import type { ImportTally } from '../import-tally.ts';
import type { ImportMapping } from '../imports.schemas.ts';
import type { ScratchDatabase } from '../scratch-database.ts';
import type { Sheet } from '../sheets/read-sheet.ts';

export interface ImportRun {
  context: OrgContext;
  sheet: Sheet;
  mapping: ImportMapping;
  tally: ImportTally;
  scratch: ScratchDatabase;
  /** A dry run makes every decision of a real run and writes nothing. */
  isDryRun: boolean;
  /** Wraps each slice that reads or writes records. */
  runSlice?: (processSlice: () => void) => void;
}
