import { desc, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import type { Species } from './animal-enums.ts';
import { animals } from './animals.tables.ts';
import { COMMON_BREEDS, COMMON_COLOURS, SPECIES_COLOURS } from './common-terms.ts';

const RECENT_ANIMAL_COUNT = 400;

/** Returns the distinct `terms`, most frequent first. Spellings that differ only in case count as the first one. */
function rankTerms(terms: string[]): string[] {
  const entries = new Map<string, { term: string; count: number }>();
  for (const term of terms.filter(Boolean)) {
    const entry = entries.get(term.toLowerCase()) ?? { term, count: 0 };
    entries.set(term.toLowerCase(), { ...entry, count: entry.count + 1 });
  }
  return [...entries.values()].sort((first, second) => second.count - first.count).map(({ term }) => term);
}

/** Returns the breeds and colours of the organisation's recent animals of `species`, then the common ones. */
export function getAnimalSuggestions(context: OrgContext, species: Species) {
  const recent = context.db
    .select({ species: animals.species, breed: animals.breed, colour: animals.colour })
    .from(animals)
    .where(eq(animals.orgId, context.orgId))
    .orderBy(desc(animals.sequenceNumber))
    .limit(RECENT_ANIMAL_COUNT)
    .as('recent');
  const rows = context.db.select().from(recent).where(eq(recent.species, species)).all();
  const commonColours = [...COMMON_COLOURS, ...(SPECIES_COLOURS[species] ?? [])];
  return {
    breeds: rankTerms([...COMMON_BREEDS[species], ...rows.map((row) => row.breed)]),
    colours: rankTerms([...commonColours, ...rows.map((row) => row.colour)]),
  };
}
