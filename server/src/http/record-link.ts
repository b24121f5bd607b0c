import { z } from 'zod';

/** Identifies the screen that a notification, a search result or a linked record opens. `id` is null for a list. */
export const recordLinkSchema = z
  .object({
    type: z.enum([
      'animal',
      'person',
      'task',
      'outcome',
      'event',
      'vet_visit',
      'lost_report',
      'inventory_item',
      'invoice',
      'donation',
      'case',
      'call',
      'rounds',
      'medical_due',
      'listing_feeds',
      'message_log',
      'medication',
      'euthanasia_record',
      'drug_bottle',
      'folder',
      'import',
      'user',
      'expenses',
      'mileage',
      'kennels',
      'workflow',
      'contract_templates',
      'medical_protocols',
      'organisation',
      'subscription',
    ]),
    id: z.string().nullable(),
  })
  .meta({ id: 'RecordLink' });

export type RecordLink = z.output<typeof recordLinkSchema>;
