import type { AnimalSize, Species, TriState } from '../../modules/animals/animal-enums.ts';
import { createBreedMatcher } from './breed-matching.ts';
import {
  createColourMatcher,
  formatFeedCsv,
  getAgeGroup,
  LINE_BREAK,
  POULTRY_BREEDS,
  selectReasons,
  SEX_CODES,
  SIZE_CODES,
} from './feed-values.ts';
import type { Listing, ListingSite } from './listing-feed.ts';
import vocabulary from './adopt-a-pet-vocabulary.json' with { type: 'json' };

// prettier-ignore
const COLUMNS = [
  'Id', 'Animal', 'Breed', 'Breed2', 'Purebred', 'Age', 'Name', 'Size', 'Sex', 'Color', 'Description', 'Status',
  'GoodWKids', 'GoodWCats', 'GoodWDogs', 'SpayedNeutered', 'Housetrained', 'SpecialNeeds', 'Birthdate',
  'AdoptionFee', 'PhotoURL', 'PhotoURL2', 'PhotoURL3', 'PhotoURL4',
] as const;

const TYPES: Partial<Record<Species, string>> = {
  dog: 'Dog',
  cat: 'Cat',
  rabbit: 'Rabbit',
  small_mammal: 'Small Animal',
  bird: 'Bird',
  reptile: 'Reptile',
  equine: 'Horse',
  farm_animal: 'Farm Animal',
};
const GENERIC_BREEDS: Partial<Record<Species, string>> = {
  cat: 'Domestic Shorthair',
  rabbit: 'Other/Unknown',
  equine: 'Other/Unknown',
};
const GENERIC_DOG_BREEDS: Record<AnimalSize, string> = {
  small: 'Mixed Breed (Small)',
  medium: 'Mixed Breed (Medium)',
  large: 'Mixed Breed (Large)',
  extra_large: 'Mixed Breed (Large)',
};
const BOOLEAN_CODES: Record<TriState, string> = { yes: '1', no: '0', unknown: '' };

const matchBreed = createBreedMatcher(vocabulary.breeds, ({ species, size }) =>
  species === 'dog' && size ? GENERIC_DOG_BREEDS[size] : GENERIC_BREEDS[species],
);
const matchColour = createColourMatcher(vocabulary.colours);

function formatDescription(description: string): string {
  return description
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replace(LINE_BREAK, '<br>');
}

function formatBirthDate(date: string): string {
  const [year, month, day] = date.split('-');
  return `${month}/${day}/${year}`;
}

function formatRow(listing: Listing): Partial<Record<(typeof COLUMNS)[number], string | null>> {
  const { species } = listing;
  const breed = matchBreed(listing);
  const ageGroup = getAgeGroup(listing.ageYears, { young: 0.5, adult: 2, senior: 9 });
  return {
    Id: listing.listingId,
    Animal: breed && POULTRY_BREEDS.includes(breed.primary) ? 'Bird' : TYPES[species],
    Breed: breed?.primary,
    Breed2: species === 'dog' || species === 'equine' ? breed?.secondary : '',
    // A single breed name is no evidence of pedigree, so only a known mix has a value.
    Purebred: breed?.isMix ? '0' : '',
    Age: species === 'rabbit' && ageGroup === 'Baby' ? 'Young' : ageGroup,
    Name: listing.displayName,
    Size: species === 'dog' && listing.size ? SIZE_CODES[listing.size] : '',
    Sex: SEX_CODES[listing.sex],
    Color: matchColour(listing),
    Description: formatDescription(listing.description),
    Status: 'Available',
    GoodWKids: BOOLEAN_CODES[listing.goodWithChildren],
    GoodWCats: BOOLEAN_CODES[listing.goodWithCats],
    GoodWDogs: BOOLEAN_CODES[listing.goodWithDogs],
    SpayedNeutered: BOOLEAN_CODES[listing.sterilised],
    Housetrained: BOOLEAN_CODES[listing.houseTrained],
    SpecialNeeds: listing.hasSpecialNeeds ? '1' : '0',
    Birthdate: listing.estimatedBirthDate && formatBirthDate(listing.estimatedBirthDate),
    AdoptionFee: listing.adoptionFeeCents ? String(Math.round(listing.adoptionFeeCents / 100)) : '',
    PhotoURL: listing.photoUrls[0],
    PhotoURL2: listing.photoUrls[1],
    PhotoURL3: listing.photoUrls[2],
    PhotoURL4: listing.photoUrls[3],
  };
}

export const adoptAPetSite: ListingSite = {
  name: 'Adopt-a-Pet',
  breeds: vocabulary.breeds,
  matchBreed,
  listExclusionReasons(traits) {
    if (!TYPES[traits.species]) return ['unsupported_species'];
    const isUnmatched = !matchBreed(traits);
    // The Size column may be empty, but some breed names contain a size, as in "Mixed Breed (Small)".
    const needsSize = isUnmatched && !traits.size && matchBreed({ ...traits, size: 'small' }) !== null;
    return selectReasons({
      unknown_sex: !traits.hasSex,
      no_size: needsSize,
      unmatched_breed: isUnmatched && !needsSize,
    });
  },
  formatFiles: (listings, account) => [
    {
      path: 'import.cfg',
      content: COLUMNS.map((column, index) => `#${index + 1}:${column}=${column}\n`).join(''),
    },
    { path: 'pets.csv', content: formatFeedCsv(COLUMNS, listings.map(formatRow), account) },
  ],
};
