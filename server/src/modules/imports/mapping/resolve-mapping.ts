import { ValidationError } from '../../../http/errors.ts';
import type { ImportMapping, MappingInput } from '../imports.schemas.ts';
import type { Sheet } from '../sheets/read-sheet.ts';
import { detectRecordType, proposeColumns } from './column-mapping.ts';
import { createDateOrderDetector } from './date-order.ts';
import { createFieldReader } from './field-reader.ts';
import { DATE_FIELDS, listFields, REQUIRED_FIELDS } from './import-fields.ts';
import { createValueCollector } from './value-mapping.ts';

/** Completes `input` with a proposal for every field that it omits. */
export async function resolveMapping(sheet: Sheet, input: MappingInput) {
  const recordType = input.recordType ?? detectRecordType(sheet.headers);
  const columns = input.columns ?? proposeColumns(recordType, sheet.headers);
  const fields = listFields(recordType);
  if (columns.length !== sheet.headers.length || columns.some((field) => field && !fields.includes(field))) {
    throw new ValidationError({
      columns: `Give each of the ${sheet.headers.length} columns a field of ${recordType}, or null`,
    });
  }

  const reader = createFieldReader(recordType, sheet.headers, columns);
  const valueCollector = createValueCollector(recordType, reader, input.values ?? []);
  const dateOrderDetector = createDateOrderDetector();
  await sheet.forEachRow((row) => {
    // A totals row or a repeated header is rejected whatever its values mean, so the user is not asked about them.
    if (recordType !== 'people' && !/\p{N}/u.test(reader.getText(row, REQUIRED_FIELDS[recordType]))) return;
    valueCollector.addRow(row);
    for (const field of DATE_FIELDS) dateOrderDetector.addDate(reader.getText(row, field));
  });

  const mapping: ImportMapping = {
    recordType,
    columns,
    values: valueCollector.listValues(),
    dateOrder: input.dateOrder ?? dateOrderDetector.detectOrder(),
  };
  return { mapping, ambiguousDate: dateOrderDetector.getAmbiguousDate() };
}
