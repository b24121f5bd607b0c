import { memoise } from '../../lib/memoise.ts';
import { normaliseText } from '../../lib/text.ts';
import type { BreedMatch, BreedTraits, Vocabulary } from './listing-feed.ts';

const MIX_WORDS = /\b(mixed breed|crossbreed|mixed|mix|cross|mutt|unknown)\b|\bx$/gi;
const BREED_SEPARATOR = /[/,&+]|\s(?:x|and)\s/i;

/** Maps the key of a common name to the key to try when a site does not have that name. */
const SYNONYMS = new Map([
  ['lab', 'labradorretriever'],
  ['labrador', 'labradorretriever'],
  ['golden', 'goldenretriever'],
  ['gsd', 'germanshepherddog'],
  ['pitbull', 'pitbullterrier'],
  ['staffy', 'staffordshirebullterrier'],
  ['jackrussell', 'jackrussellterrier'],
  ['heeler', 'blueheeler'],
  ['belgianmalinois', 'malinois'],
  ['budgie', 'parakeet'],
  ['cornsnake', 'snake'],
  ['ballpython', 'snake'],
  ['beardeddragon', 'lizard'],
  ['miniaturehorse', 'miniature'],
  ['cow', 'coworbull'],
  ['lop', 'lopeared'],
  ['shorthair', 'domesticshorthair'],
  ['mediumhair', 'domesticmediumhair'],
  ['longhair', 'domesticlonghair'],
  ['tabby', 'domesticshorthair'],
  ['dsh', 'domesticshorthair'],
  ['dmh', 'domesticmediumhair'],
  ['dlh', 'domesticlonghair'],
]);

/** Returns a key that ignores case, accents, punctuation and spaces. */
export const toBreedKey = memoise((breed: string) => normaliseText(breed).replaceAll(' ', ''));

/** "Lop, Holland" yields "Holland Lop"; "Sphynx / Hairless Cat" yields each half; "German Shepherd Dog" loses "Dog". */
function listAliases(siteBreed: string): string[] {
  return [
    ...siteBreed.split(/[/,]/),
    siteBreed.split(',').reverse().join(' '),
    siteBreed.replace(/ \(.*\)| Dog$| - Other$/, ''),
  ];
}

/** Indexes `siteBreeds` by their keys, and by each alias that identifies exactly one of them. */
function createBreedIndex(siteBreeds: string[]): Map<string, string | null> {
  const index = new Map<string, string | null>();
  for (const siteBreed of siteBreeds) {
    for (const key of new Set(listAliases(siteBreed).map(toBreedKey))) {
      index.set(key, index.has(key) ? null : siteBreed);
    }
  }
  for (const siteBreed of siteBreeds) index.set(toBreedKey(siteBreed), siteBreed);
  return index;
}

/** Returns a function that translates a free-text breed. `getGenericBreed` applies when the text names no breed. */
export function createBreedMatcher(
  vocabulary: Vocabulary,
  getGenericBreed: (traits: BreedTraits) => string | undefined,
): (traits: BreedTraits) => BreedMatch | null {
  const indexes = new Map(
    Object.entries(vocabulary).map(([species, breeds]) => [species, createBreedIndex(breeds)]),
  );

  function matchBreed(traits: BreedTraits): BreedMatch | null {
    function findSiteBreed(text = ''): string | null {
      const key = toBreedKey(text);
      // Adopt-a-Pet divides some groups by size, as in "Terrier (Unknown Type, Small)".
      const fallbackKey = SYNONYMS.get(key) ?? `${key}unknowntype${traits.size}`;
      const index = indexes.get(traits.species);
      return index?.get(key) ?? index?.get(fallbackKey) ?? null;
    }

    const breedText = traits.breed.replace(MIX_WORDS, '');
    const isUnspecified = toBreedKey(breedText) === '';
    const wholeMatch = isUnspecified ? getGenericBreed(traits) : findSiteBreed(breedText);
    const parts = wholeMatch ? [] : breedText.split(BREED_SEPARATOR);
    const primary = traits.mappedBreed ?? wholeMatch ?? findSiteBreed(parts[0]);
    if (!primary) return null;

    const secondary = parts[1] ? findSiteBreed(parts[1]) : null;
    return {
      primary,
      secondary: secondary === primary ? null : secondary,
      isMix: isUnspecified || breedText !== traits.breed || parts.length > 1,
    };
  }

  return memoise(
    matchBreed,
    ({ species, breed, size, mappedBreed }) =>
      `${species} ${size} ${breed.length} ${breed}${mappedBreed ?? ''}`,
  );
}
