import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { daysInYear, monthsInYear } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import type { Download } from '../../http/route.ts';
import { BYTE_ORDER_MARK, CSV_CONTENT_TYPE, formatCsvRows, type CsvCell } from '../../lib/csv.ts';
import { countDaysBetween, getToday } from '../../lib/dates.ts';
import { animals, type Animal } from '../animals/animals.tables.ts';
import { users } from '../users/users.tables.ts';
import { drugBottles, drugLogEntries, type DrugBottle, type DrugLogEntry } from './drug-log.tables.ts';
import { euthanasiaRecords } from './euthanasia.tables.ts';

interface ExportRow {
  bottle: DrugBottle;
  entry: DrugLogEntry;
  animal: Animal | null;
  euthanasiaMethod: string | null;
  recordedBy: string;
}

function getAgeMonths({ animal, entry }: ExportRow): number | null {
  if (!animal?.estimatedBirthDate) return null;
  return Math.round((countDaysBetween(animal.estimatedBirthDate, entry.date) * monthsInYear) / daysInYear);
}

const COLUMNS: Record<string, (row: ExportRow) => CsvCell> = {
  Bottle: ({ bottle }) => bottle.number,
  Drug: ({ bottle }) => bottle.drug,
  Strength: ({ bottle }) => bottle.strength,
  Lot: ({ bottle }) => bottle.lotNumber,
  'Expiry date': ({ bottle }) => bottle.expiryDate,
  Supplier: ({ bottle }) => bottle.supplier,
  Line: ({ entry }) => entry.lineNumber,
  Entry: ({ entry }) => entry.kind,
  Date: ({ entry }) => entry.date,
  Time: ({ entry }) => entry.time,
  Administered: ({ entry }) => entry.administeredQuantity,
  Wasted: ({ entry }) => entry.wastedQuantity,
  Change: ({ entry }) => entry.quantityChange,
  Balance: ({ entry }) => entry.balance,
  Unit: ({ bottle }) => bottle.unit,
  'Animal ID': ({ animal }) => animal?.shortId,
  'Animal name': ({ animal }) => animal?.name,
  Species: ({ animal }) => animal?.species,
  Breed: ({ animal }) => animal?.breed,
  Sex: ({ animal }) => animal?.sex,
  'Age (months)': getAgeMonths,
  'Weight (kg)': ({ entry }) => entry.animalWeightGrams && entry.animalWeightGrams / 1000,
  'Euthanasia method': ({ euthanasiaMethod }) => euthanasiaMethod,
  'Handled by': ({ entry }) => entry.handledBy,
  Witness: ({ entry }) => entry.witness,
  Notes: ({ entry }) => entry.notes,
  'Recorded by': ({ recordedBy }) => recordedBy,
  'Recorded at': ({ entry }) => entry.createdAt,
};

function listExportRows(context: OrgContext, bottle: DrugBottle): ExportRow[] {
  return context.db
    .select({
      entry: drugLogEntries,
      animal: animals,
      euthanasiaMethod: euthanasiaRecords.method,
      recordedBy: users.name,
    })
    .from(drugLogEntries)
    .innerJoin(users, eq(users.id, drugLogEntries.recordedById))
    .leftJoin(animals, eq(animals.id, drugLogEntries.animalId))
    .leftJoin(euthanasiaRecords, eq(euthanasiaRecords.id, drugLogEntries.euthanasiaRecordId))
    .where(eq(drugLogEntries.bottleId, bottle.id))
    .orderBy(drugLogEntries.lineNumber)
    .all()
    .map((row) => ({ ...row, bottle }));
}

async function* generateCsvChunks(context: OrgContext, bottles: DrugBottle[]): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatCsvRows([Object.keys(COLUMNS)]);
  for (const bottle of bottles) {
    const rows = listExportRows(context, bottle);
    yield formatCsvRows(rows.map((row) => Object.values(COLUMNS).map((getCell) => getCell(row))));
    // Lets other requests run between bottles.
    await setImmediate();
  }
}

/** Streams the ledger of the bottle with `bottleId`, or of every bottle. */
export function exportDrugLog(context: OrgContext, bottleId?: string): Download {
  const bottles = bottleId
    ? [getRecord(context, drugBottles, bottleId)]
    : context.db
        .select()
        .from(drugBottles)
        .where(eq(drugBottles.orgId, context.orgId))
        .orderBy(drugBottles.number)
        .all();
  return {
    fileName: `drug-log-${getToday(context)}.csv`,
    contentType: CSV_CONTENT_TYPE,
    content: Readable.from(generateCsvChunks(context, bottles)),
  };
}
