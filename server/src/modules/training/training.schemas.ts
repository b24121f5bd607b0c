import { z } from 'zod';
import { freeText } from '../../http/schemas.ts';

const trainingStepSchema = z
  .object({ startSeconds: z.number(), text: z.string() })
  .meta({ id: 'TrainingStep' });

export const catalogueEntrySchema = z.object({
  id: z.string(),
  sortOrder: z.int(),
  title: z.string(),
  summary: z.string(),
  audience: z.string(),
  /** A hash of the video and its poster. */
  version: z.string(),
  durationSeconds: z.int(),
  steps: z.array(trainingStepSchema),
});

const trainingVideoSchema = catalogueEntrySchema
  .omit({ sortOrder: true })
  .extend({ isWatched: z.boolean() })
  .meta({ id: 'TrainingVideo' });

export const trainingVideoListSchema = z.object({ items: z.array(trainingVideoSchema) });

export const watchedStateSchema = z.object({ isWatched: z.boolean() });

export const assetQuerySchema = z.object({ version: freeText(64).optional() });

export type CatalogueEntry = z.output<typeof catalogueEntrySchema>;
