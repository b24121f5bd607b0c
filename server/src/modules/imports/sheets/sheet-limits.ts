import { BusinessRuleError } from '../../../http/errors.ts';
import { formatCount } from '../../../lib/format.ts';

export const MAX_ROW_COUNT = 200_000;
export const MAX_COLUMN_COUNT = 500;
export const MAX_UNPACKED_MEGABYTES = 100;
/** The header must be among this many leading rows. */
export const MAX_HEADER_LINE_NUMBER = 50;

const LIMIT_DESCRIPTIONS = {
  rowCount: `The file has more than the limit of ${formatCount(MAX_ROW_COUNT, 'row')}. Split it into smaller files.`,
  columnCount: `The file has more than the limit of ${formatCount(MAX_COLUMN_COUNT, 'column')}.`,
  unpackedSize: `The workbook is larger than the ${MAX_UNPACKED_MEGABYTES} MB limit when unpacked. Save it as CSV, or split it.`,
};

export type SheetLimit = keyof typeof LIMIT_DESCRIPTIONS;

export class SheetLimitError extends BusinessRuleError {
  constructor(limit: SheetLimit) {
    super('import_limit_exceeded', LIMIT_DESCRIPTIONS[limit]);
  }
}

export class UnreadableFileError extends BusinessRuleError {
  constructor(message: string) {
    super('unreadable_file', message);
  }
}
