import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { recordLinkSchema } from '../../http/record-link.ts';
import {
  centsSchema,
  dateSchema,
  freeText,
  idSchema,
  notesSchema,
  queryBooleanSchema,
  requiredText,
  versionFields,
} from '../../http/schemas.ts';
import { animalStatusSchema, sexSchema, sizeSchema, speciesSchema, triStateSchema } from './animal-enums.ts';
import { TIMELINE_KINDS } from './timeline.tables.ts';

export const MAX_PHOTO_COUNT = 12;
export const MAX_LITTER_SIZE = 20;

export const animalProfileSchema = z.object({
  species: speciesSchema,
  name: freeText(100).optional(),
  breed: freeText(100).optional(),
  colour: freeText(100).optional(),
  sex: sexSchema.optional(),
  size: sizeSchema.nullish(),
  estimatedBirthDate: dateSchema.nullish(),
  microchip: freeText(40).nullish(),
  sterilised: triStateSchema.optional(),
  goodWithDogs: triStateSchema.optional(),
  goodWithCats: triStateSchema.optional(),
  goodWithChildren: triStateSchema.optional(),
  houseTrained: triStateSchema.optional(),
  hasSpecialNeeds: z.boolean().optional(),
  diet: freeText(500).optional(),
  warnings: z.array(requiredText(60)).max(12).optional(),
  adoptionFeeCents: centsSchema.nullish(),
  photoKeys: z.array(requiredText(100)).max(MAX_PHOTO_COUNT).optional(),
  description: notesSchema.optional(),
  staffNotes: notesSchema.optional(),
});

export const updateAnimalSchema = animalProfileSchema.partial().extend(versionFields);

export const adoptabilitySchema = z.object({ isAdoptable: z.boolean() });

export const listAnimalsQuerySchema = pageQuerySchema.extend({
  search: freeText().optional(),
  status: animalStatusSchema.optional(),
  /** `current` is every animal with an open stay; `on_site` excludes those in foster homes. */
  scope: z.enum(['current', 'on_site', 'adoptable_or_fostered']).meta({ id: 'AnimalScope' }).optional(),
  species: speciesSchema.optional(),
  kennelId: idSchema.optional(),
  litterId: idSchema.optional(),
  /** Matches the whole normalised number. */
  microchip: requiredText(40).optional(),
  hasKennel: queryBooleanSchema.optional(),
  hasHold: queryBooleanSchema.optional(),
  sort: z.enum(['newest', 'oldest', 'name']).meta({ id: 'AnimalSort' }).optional(),
});

export const suggestionsQuerySchema = z.object({ species: speciesSchema });

export const suggestionsSchema = z
  .object({ breeds: z.array(z.string()), colours: z.array(z.string()) })
  .meta({ id: 'AnimalSuggestions' });

export const timelineEntrySchema = z
  .object({
    id: z.string(),
    kind: z.enum(TIMELINE_KINDS),
    title: z.string(),
    detail: z.string(),
    date: z.string(),
    link: recordLinkSchema.nullable(),
    userName: z.string().nullable(),
  })
  .meta({ id: 'TimelineEntry' });

export type AnimalProfileInput = z.output<typeof animalProfileSchema>;
export type UpdateAnimalInput = z.output<typeof updateAnimalSchema>;
export type ListAnimalsQuery = z.output<typeof listAnimalsQuerySchema>;
