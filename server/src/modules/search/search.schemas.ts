import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { freeText } from '../../http/schemas.ts';
import { animalStatusSchema } from '../animals/animal-enums.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';

/** Each value is also a RecordLink type. */
export const searchTypeSchema = z.enum(['animal', 'person', 'case']).meta({ id: 'SearchType' });

const searchResultSchema = z
  .object({
    id: z.string(),
    type: searchTypeSchema,
    title: z.string(),
    /** Short facts that distinguish records with the same title. */
    details: z.array(z.string()),
    animal: animalReferenceSchema.optional(),
    animalStatus: animalStatusSchema.optional(),
  })
  .meta({ id: 'SearchResult' });

/** Without `type`, the response has the first few matches of each type and no `nextCursor`. */
export const searchQuerySchema = pageQuerySchema.extend({
  search: freeText().default(''),
  type: searchTypeSchema.optional(),
});

export const searchResultsSchema = createPageSchema(searchResultSchema).extend({
  /** The types that the user may search. */
  permittedTypes: z.array(searchTypeSchema),
  /** The types whose matches a search without `type` truncated. */
  truncatedTypes: z.array(searchTypeSchema),
});

export type SearchType = z.output<typeof searchTypeSchema>;
export type SearchResult = z.output<typeof searchResultSchema>;
export type SearchQuery = z.output<typeof searchQuerySchema>;
export type SearchResults = z.output<typeof searchResultsSchema>;
