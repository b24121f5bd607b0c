import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { recordLinkSchema } from '../../http/record-link.ts';
import { freeText, idSchema } from '../../http/schemas.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { AUDIT_ACTIONS } from '../audit/audit.tables.ts';

export const activityEntrySchema = z
  .object({
    id: z.string(),
    createdAt: z.string(),
    /** Null for a change made by a scheduled job. */
    userName: z.string().nullable(),
    action: z.enum([...AUDIT_ACTIONS, 'void']),
    /** The kind of record, in words: "vet visit". */
    recordType: z.string(),
    label: z.string(),
    /** What the record belongs to, in words: "Biscuit", "invoice INV-0042". Can be empty. */
    parentName: z.string(),
    /** The animal that the record belongs to. */
    animal: animalReferenceSchema.nullable(),
    /** In words: "estimated birth date". Empty unless the action is an update. */
    changedFields: z.array(z.string()),
    link: recordLinkSchema.nullable(),
  })
  .meta({ id: 'ActivityEntry' });

export const listActivityQuerySchema = pageQuerySchema.extend({
  search: freeText().optional(),
  userId: idSchema.optional(),
});

export type ListActivityQuery = z.output<typeof listActivityQuerySchema>;
