import { z } from 'zod';
import { freeText, recordFields } from '../../http/schemas.ts';
import { MAX_SOURCE_VALUE_LENGTH } from './mapping/field-reader.ts';
import { CHOICE_FIELDS, listFields, listTargets, RECORD_TYPES } from './mapping/import-fields.ts';
import { DATE_ORDERS } from './mapping/parse-date.ts';
import { MAX_COLUMN_COUNT } from './sheets/sheet-limits.ts';

const recordTypeSchema = z.enum(RECORD_TYPES).meta({ id: 'ImportRecordType' });
const fieldSchema = z.enum([...new Set(RECORD_TYPES.flatMap(listFields))]).meta({ id: 'ImportField' });
const choiceFieldSchema = z.enum(CHOICE_FIELDS).meta({ id: 'ImportChoiceField' });
const targetSchema = z.enum([...new Set(CHOICE_FIELDS.flatMap(listTargets))]).meta({ id: 'ImportTarget' });
const dateOrderSchema = z.enum(DATE_ORDERS).meta({ id: 'ImportDateOrder' });

const valueMappingSchema = z.object({
  field: choiceFieldSchema,
  /** The text in the file; '' stands for an empty cell. */
  source: freeText(MAX_SOURCE_VALUE_LENGTH),
  /** Null rejects the rows that have this value. */
  target: targetSchema.nullable(),
});

/** An omitted field is proposed by the server. */
export const mappingInputSchema = z
  .object({
    recordType: recordTypeSchema,
    columns: z.array(fieldSchema.nullable()).max(MAX_COLUMN_COUNT),
    values: z
      .array(
        valueMappingSchema.refine(
          ({ field, target }) => target === null || listTargets(field).includes(target),
          {
            path: ['target'],
            error: 'Choose one of the options for this field',
          },
        ),
      )
      .max(2000),
    dateOrder: dateOrderSchema.nullable(),
  })
  .partial()
  .meta({ id: 'ImportMappingInput' });

export const commitImportSchema = z.object({ mapping: mappingInputSchema.optional() });

const mappingSchema = z
  .object({
    recordType: recordTypeSchema,
    /** One field per column of the file, or null for a column that is not imported. */
    columns: z.array(fieldSchema.nullable()),
    values: z.array(valueMappingSchema.extend({ rowCount: z.int() }).meta({ id: 'ImportValue' })),
    dateOrder: dateOrderSchema.nullable(),
  })
  .meta({ id: 'ImportMapping' });

const issueSchema = z
  .object({ message: z.string(), rowCount: z.int(), firstLineNumber: z.int(), firstValue: z.string() })
  .meta({ id: 'ImportIssue' });

const ambiguousDateSchema = z.object({
  text: z.string(),
  monthFirstDate: z.string(),
  dayFirstDate: z.string(),
});

const rowCountsSchema = z.object({
  importedRowCount: z.int(),
  duplicateRowCount: z.int(),
  rejectedRowCount: z.int(),
});

const previewSchema = rowCountsSchema
  .extend({
    /** Null unless the workbook has several sheets with data. */
    sheetName: z.string().nullable(),
    columns: z.array(z.object({ header: z.string(), samples: z.array(z.string()) })),
    /** The first date that is valid in both orders. */
    ambiguousDate: ambiguousDateSchema.nullable(),
    newAnimalCount: z.int(),
    newPersonCount: z.int(),
    openStayCount: z.int(),
    notes: z.array(issueSchema),
    rejections: z.array(issueSchema),
  })
  .meta({ id: 'ImportPreview' });

const statusSchema = z.enum(['preview', 'running', 'completed', 'failed']).meta({ id: 'ImportStatus' });

export const importSummarySchema = rowCountsSchema
  .extend({ ...recordFields, fileName: z.string(), status: statusSchema, rowCount: z.int() })
  .meta({ id: 'ImportSummary' });

export const importSchema = z
  .object({
    ...importSummarySchema.shape,
    mapping: mappingSchema,
    preview: previewSchema,
    /** The choices that a mapping of this record type can use. */
    options: z.object({
      fields: z.array(fieldSchema),
      requiredField: fieldSchema,
      choices: z.array(z.object({ field: choiceFieldSchema, targets: z.array(targetSchema) })),
    }),
  })
  .meta({ id: 'ImportDetail' });

export type ValueMapping = z.output<typeof valueMappingSchema>;
export type MappingInput = z.output<typeof mappingInputSchema>;
export type ImportMapping = z.output<typeof mappingSchema>;
export type ImportIssue = z.output<typeof issueSchema>;
export type AmbiguousDate = z.output<typeof ambiguousDateSchema>;
export type RowCounts = z.output<typeof rowCountsSchema>;
export type ImportPreview = z.output<typeof previewSchema>;
export type ImportStatus = z.output<typeof statusSchema>;
