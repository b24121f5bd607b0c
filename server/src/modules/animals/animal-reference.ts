import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { speciesSchema } from './animal-enums.ts';
import { animals, type Animal } from './animals.tables.ts';

/** What another record embeds to show an animal with its photo and link to it. */
export const animalReferenceSchema = z
  .object({
    id: z.string(),
    shortId: z.string(),
    /** The name, or the short ID of an unnamed animal. */
    displayName: z.string(),
    species: speciesSchema,
    photoKey: z.string().nullable(),
  })
  .meta({ id: 'AnimalReference' });

export type AnimalReference = z.output<typeof animalReferenceSchema>;

/** Selects an AnimalReference in a query that joins `animals`. */
export const animalReferenceColumns = {
  id: animals.id,
  shortId: animals.shortId,
  displayName: sql<string>`coalesce(nullif(${animals.name}, ''), ${animals.shortId})`,
  species: animals.species,
  photoKey: sql<string | null>`${animals.photoKeys} ->> 0`,
};

export function getDisplayName({ name, shortId }: Pick<Animal, 'name' | 'shortId'>): string {
  return name || shortId;
}

export function toAnimalReference(animal: Animal): AnimalReference {
  const { id, shortId, species, photoKeys } = animal;
  return { id, shortId, displayName: getDisplayName(animal), species, photoKey: photoKeys[0] ?? null };
}
