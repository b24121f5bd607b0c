import type { OrgContext } from '../../context.ts';
import { getToday } from '../../lib/dates.ts';
import { createImportTally, type ValidRow } from './import-tally.ts';
import type { ImportMapping, ImportPreview, MappingInput } from './imports.schemas.ts';
import { resolveMapping } from './mapping/resolve-mapping.ts';
import { importAnimals } from './records/animal-importer.ts';
import type { ImportRun } from './records/import-run.ts';
import { importPeople } from './records/person-importer.ts';
import { parsePersonRow } from './rows/parse-person.ts';
import { parseStayRow } from './rows/parse-stay.ts';
import { createRowParserFactory, RowRejection, type RowParser } from './rows/row-parser.ts';
import { readSheet, type Sheet, type SheetRow } from './sheets/read-sheet.ts';
import { processInSlices } from './slices.ts';

const SAMPLED_ROW_COUNT = 100;
const SAMPLES_PER_COLUMN = 3;
const MAX_SAMPLE_LENGTH = 60;

function assertRowShape(headers: string[], { cells }: SheetRow): void {
  const surplusCell = cells.slice(headers.length).find(Boolean);
  if (surplusCell) throw new RowRejection('The row has more cells than there are columns', surplusCell);
  if (headers.every((header, index) => header === cells[index]))
    throw new RowRejection('The row repeats the column names');
}

async function parseRows<Value>(
  { context, tally }: ImportRun,
  sheet: Sheet,
  mapping: ImportMapping,
  parseRow: (parser: RowParser) => Value,
): Promise<ValidRow<Value>[]> {
  const createRowParser = createRowParserFactory(sheet.headers, mapping, getToday(context));
  const validRows: ValidRow<Value>[] = [];
  await processInSlices(sheet.rows, (row) => {
    try {
      assertRowShape(sheet.headers, row);
      const parser = createRowParser(row);
      validRows.push({ source: row, value: parseRow(parser), notes: parser.notes });
    } catch (error) {
      if (!(error instanceof RowRejection)) throw error;
      tally.countRejected(row, error);
    }
  });
  return validRows;
}

export async function importSheet(run: ImportRun, sheet: Sheet, mapping: ImportMapping): Promise<void> {
  if (mapping.recordType === 'people')
    await importPeople(run, await parseRows(run, sheet, mapping, parsePersonRow));
  else await importAnimals(run, await parseRows(run, sheet, mapping, parseStayRow));
}

function sampleColumns({ headers, rows }: Sheet): ImportPreview['columns'] {
  return headers.map((header, index) => {
    const texts = rows
      .slice(0, SAMPLED_ROW_COUNT)
      .flatMap((row) => row.cells[index]?.slice(0, MAX_SAMPLE_LENGTH) || []);
    return {
      header: header.slice(0, MAX_SAMPLE_LENGTH),
      samples: [...new Set(texts)].slice(0, SAMPLES_PER_COLUMN),
    };
  });
}

/** Reads `content`, completes `mappingInput` and makes a dry run. */
export async function analyseFile(context: OrgContext, content: Buffer, mappingInput: MappingInput = {}) {
  const sheet = await readSheet(content);
  const { mapping, ambiguousDate } = await resolveMapping(sheet, mappingInput);
  const tally = createImportTally();
  await importSheet({ context, tally, isDryRun: true }, sheet, mapping);
  const preview: ImportPreview = {
    ...tally.getSummary(),
    sheetName: sheet.name,
    columns: sampleColumns(sheet),
    ambiguousDate,
  };
  return { mapping, preview, rowCount: sheet.rows.length };
}

export type FileAnalysis = Awaited<ReturnType<typeof analyseFile>>;
