import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { recordLinkSchema } from '../../http/record-link.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { outcomeTypeSchema } from '../outcomes/outcome-types.ts';

export const PERSON_RECORD_KINDS = [
  'outcome',
  'foster',
  'intake',
  'licence',
  'lost_report',
  'found_report',
  'invoice',
  'donation',
  'case',
] as const;

const personRecordKindSchema = z.enum(PERSON_RECORD_KINDS).meta({ id: 'PersonRecordKind' });

const personRecordStatusSchema = z
  .enum([
    'pending',
    'active',
    'ended',
    'returned',
    'renewed',
    'expired',
    'open',
    'matched',
    'closed',
    'draft',
    'unpaid',
    'paid',
    'voided',
  ])
  .meta({ id: 'PersonRecordStatus' });

const personRecordSchema = z
  .object({
    id: z.string(),
    kind: personRecordKindSchema,
    date: z.string(),
    status: personRecordStatusSchema.nullable(),
    outcomeType: outcomeTypeSchema.nullable(),
    /** The record's number or name. */
    label: z.string().nullable(),
    amountCents: z.int().nullable(),
    animal: animalReferenceSchema.nullable(),
    link: recordLinkSchema,
  })
  .meta({ id: 'PersonRecord' });

export const personRecordPageSchema = createPageSchema(personRecordSchema).extend({
  /** One entry for each kind of which the person has a record that the user may read. */
  kindCounts: z.array(z.object({ kind: personRecordKindSchema, count: z.int() })),
});

export const listPersonRecordsQuerySchema = pageQuerySchema.extend({
  kind: personRecordKindSchema.optional(),
});

export type PersonRecord = z.output<typeof personRecordSchema>;
export type ListPersonRecordsQuery = z.output<typeof listPersonRecordsQuerySchema>;
