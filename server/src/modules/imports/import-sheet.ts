import type { OrgContext } from '../../context.ts';
import { createImportTally } from './import-tally.ts';
import type { ImportPreview, MappingInput } from './imports.schemas.ts';
import type { RecordType } from './mapping/import-fields.ts';
import { resolveMapping } from './mapping/resolve-mapping.ts';
import { importAnimals } from './records/animal-importer.ts';
import type { ImportRun } from './records/import-run.ts';
import { importOutcomes } from './records/outcome-importer.ts';
import { importPeople } from './records/person-importer.ts';
import { withScratchDatabase } from './scratch-database.ts';
import { readSheet, type Sheet } from './sheets/read-sheet.ts';

const SAMPLES_PER_COLUMN = 3;
const MAX_SAMPLE_LENGTH = 60;

const IMPORTERS: Record<RecordType, (run: ImportRun) => Promise<void>> = {
  animals: importAnimals,
  outcomes: importOutcomes,
  people: importPeople,
};

export function importSheet(run: ImportRun): Promise<void> {
  return IMPORTERS[run.mapping.recordType](run);
}

function sampleColumns({ headers, firstRows }: Sheet): ImportPreview['columns'] {
  return headers.map((header, index) => {
    const texts = firstRows.flatMap((row) => row.cells[index]?.slice(0, MAX_SAMPLE_LENGTH) || []);
    return {
      header: header.slice(0, MAX_SAMPLE_LENGTH),
      samples: [...new Set(texts)].slice(0, SAMPLES_PER_COLUMN),
    };
  });
}

/** Reads the stored file `sourceKey`, completes `mappingInput` and makes a dry run. */
export async function analyseFile(
  context: OrgContext,
  { sourceKey, sheetName }: { sourceKey: string; sheetName: string | null },
  mappingInput: MappingInput = {},
) {
  const sheet = await readSheet(context.fileStore.getPath(sourceKey));
  const { mapping, ambiguousDate } = await resolveMapping(sheet, mappingInput);
  const tally = createImportTally();
  await withScratchDatabase((scratch) =>
    importSheet({ context, sheet, mapping, tally, scratch, isDryRun: true }),
  );
  const preview: ImportPreview = {
    ...tally.getSummary(),
    sheetName,
    columns: sampleColumns(sheet),
    ambiguousDate,
  };
  return { mapping, preview, rowCount: sheet.rowCount };
}

export type FileAnalysis = Awaited<ReturnType<typeof analyseFile>>;
