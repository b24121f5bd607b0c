import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { freeText, requiredText } from '../../http/schemas.ts';
import { FEED_TARGETS, SITE_EXCLUSION_REASONS } from '../../integrations/listing-feeds/listing-feed.ts';
import { speciesSchema } from '../animals/animal-enums.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { FEED_RUN_STATUSES, FEED_RUN_TRIGGERS } from './feeds.tables.ts';

const feedTargetSchema = z.enum(FEED_TARGETS).meta({ id: 'FeedTarget' });

const exclusionReasonSchema = z
  .enum(['on_hold', 'no_photo', 'no_description', ...SITE_EXCLUSION_REASONS])
  .meta({ id: 'FeedExclusionReason' });

export const targetInputSchema = z.object({ target: feedTargetSchema });

export const feedRunSchema = z
  .object({
    id: z.string(),
    createdAt: z.string(),
    target: feedTargetSchema,
    trigger: z.enum(FEED_RUN_TRIGGERS),
    status: z.enum(FEED_RUN_STATUSES),
    animalCount: z.int(),
    excludedCount: z.int(),
    error: z.string().nullable(),
  })
  .meta({ id: 'FeedRun' });

export const listFeedRunsQuerySchema = pageQuerySchema.extend({ target: feedTargetSchema.optional() });

export const feedStatusSchema = z
  .object({
    target: feedTargetSchema,
    isEnabled: z.boolean(),
    accountStatus: z.enum(['saved', 'rejected', 'missing', 'not_required']),
    hasHeaderRow: z.boolean(),
    eligibleCount: z.int(),
    excludedCount: z.int(),
    /** False until the first upload, which can replace listings that were entered on the site. */
    hasDelivered: z.boolean(),
    lastRun: feedRunSchema.nullable(),
  })
  .meta({ id: 'FeedStatus' });

export const listingGapSchema = z
  .object({ reason: exclusionReasonSchema, targets: z.array(feedTargetSchema) })
  .meta({ id: 'ListingGap' });

export const feedExclusionSchema = z
  .object({
    animal: animalReferenceSchema,
    breed: z.string(),
    reasons: z.array(listingGapSchema),
  })
  .meta({ id: 'FeedExclusion' });

/** A value that is sent in an FTP command. Trimmed, because pasted passwords often end in a space. */
const ftpArgumentSchema = requiredText().regex(/^\P{Cc}*$/u, 'Remove line breaks and tabs');

export const saveFeedAccountSchema = targetInputSchema
  .extend({
    username: ftpArgumentSchema,
    password: ftpArgumentSchema,
    shelterId: freeText(20)
      .regex(/^[A-Za-z0-9]*$/, 'Use letters and digits only, such as TX123')
      .default(''),
    hasHeaderRow: z.boolean().default(false),
  })
  .refine(({ target, shelterId }) => target !== 'a' || shelterId !== '', {
    path: ['shelterId'],
    error: 'Required',
  });

export const feedBreedSchema = z
  .object({
    species: speciesSchema,
    breed: z.string(),
    animalCount: z.int(),
    /** Null when the site has no matching breed. */
    siteBreed: z.string().nullable(),
    /** True when an admin chose `siteBreed`. */
    isMapped: z.boolean(),
  })
  .meta({ id: 'FeedBreed' });

export const siteBreedsQuerySchema = targetInputSchema.extend({ species: speciesSchema });

export const saveBreedMappingSchema = siteBreedsQuerySchema.extend({
  breed: freeText(),
  /** Null restores automatic matching. */
  siteBreed: requiredText(100).nullable(),
});

export type ExclusionReason = z.output<typeof exclusionReasonSchema>;
export type ListingGap = z.output<typeof listingGapSchema>;
export type FeedStatus = z.output<typeof feedStatusSchema>;
export type FeedExclusion = z.output<typeof feedExclusionSchema>;
export type FeedBreed = z.output<typeof feedBreedSchema>;
export type ListFeedRunsQuery = z.output<typeof listFeedRunsQuerySchema>;
export type SaveFeedAccountInput = z.output<typeof saveFeedAccountSchema>;
export type SaveBreedMappingInput = z.output<typeof saveBreedMappingSchema>;
