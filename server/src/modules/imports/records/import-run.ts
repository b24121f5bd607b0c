import type { OrgContext } from '../../../context.ts';
import type { ImportTally } from '../import-tally.ts';

export interface ImportRun {
  context: OrgContext;
  tally: ImportTally;
  /** A dry run makes every decision of a real run and writes nothing. */
  isDryRun: boolean;
  /** Wraps each slice that reads or writes records. */
  runSlice?: (processSlice: () => void) => void;
}
