import type { Species, TriState } from '../../modules/animals/animal-enums.ts';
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
import vocabulary from './petfinder-vocabulary.json' with { type: 'json' };

// prettier-ignore
const COLUMNS = [
  'ID', 'Internal', 'AnimalName', 'PrimaryBreed', 'SecondaryBreed', 'Sex', 'Size', 'Age', 'Desc', 'Type',
  'Status', 'Shots', 'Altered', 'NoDogs', 'NoCats', 'NoKids', 'Housetrained', 'Declawed', 'specialNeeds', 'Mix',
  'photo1', 'photo2', 'photo3', 'photo4', 'photo5', 'photo6', 'arrival_date', 'birth_date', 'primaryColor',
  'secondaryColor', 'tertiaryColor', 'coat_length', 'adoption_fee', 'display_adoption_fee',
  'adoption_fee_waived', 'special_needs_notes', 'no_other', 'no_other_note', 'tags',
] as const;

const TYPES: Partial<Record<Species, string>> = {
  dog: 'Dog',
  cat: 'Cat',
  rabbit: 'Rabbit',
  small_mammal: 'Small & Furry',
  bird: 'Bird',
  reptile: 'Scales, Fins & Other',
  equine: 'Horse',
  farm_animal: 'Barnyard',
};
const PIG_BREEDS = ['Pig (Farm)', 'Pot Bellied', 'Vietnamese Pot Bellied'];
const GENERIC_BREEDS: Partial<Record<Species, string>> = {
  dog: 'Mixed Breed',
  cat: 'Domestic Short Hair',
  rabbit: 'Bunny Rabbit',
};

/** The NoDogs, NoCats and NoKids columns are negated: true means unsuitable. */
const UNSUITABLE_CODES: Record<TriState, string> = { yes: '0', no: '1', unknown: '' };

const matchBreed = createBreedMatcher(vocabulary.breeds, ({ species }) => GENERIC_BREEDS[species]);
const matchColour = createColourMatcher(vocabulary.colours);

function getType(species: Species, primaryBreed = ''): string | undefined {
  if (PIG_BREEDS.includes(primaryBreed)) return 'Pig';
  return POULTRY_BREEDS.includes(primaryBreed) ? 'Bird' : TYPES[species];
}

function formatFlag(isSet: boolean | undefined): string {
  return isSet ? '1' : '';
}

function formatDescription(description: string): string {
  return description
    .replace(/<\/?[a-z][^<>]*>/gi, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(LINE_BREAK, '&#10;');
}

function formatRow(listing: Listing): Partial<Record<(typeof COLUMNS)[number], string | null>> {
  const breed = matchBreed(listing);
  const [photo1, photo2, photo3, photo4, photo5, photo6] = listing.photoUrls;
  return {
    ID: listing.listingId,
    Internal: listing.shortId,
    AnimalName: listing.displayName,
    PrimaryBreed: breed?.primary,
    SecondaryBreed: breed?.secondary,
    Sex: SEX_CODES[listing.sex],
    Size: listing.size && SIZE_CODES[listing.size],
    Age: getAgeGroup(listing.ageYears, { young: 1, adult: 3, senior: 8 }),
    Desc: formatDescription(listing.description),
    Type: getType(listing.species, breed?.primary),
    Status: 'A',
    Altered: formatFlag(listing.sterilised === 'yes'),
    NoDogs: UNSUITABLE_CODES[listing.goodWithDogs],
    NoCats: UNSUITABLE_CODES[listing.goodWithCats],
    NoKids: UNSUITABLE_CODES[listing.goodWithChildren],
    Housetrained: formatFlag(listing.houseTrained === 'yes'),
    specialNeeds: formatFlag(listing.hasSpecialNeeds),
    Mix: formatFlag(breed?.isMix),
    photo1,
    photo2,
    photo3,
    photo4,
    photo5,
    photo6,
    arrival_date: listing.intakeDate,
    birth_date: listing.estimatedBirthDate,
    primaryColor: matchColour(listing),
    adoption_fee: listing.adoptionFeeCents ? (listing.adoptionFeeCents / 100).toFixed(2) : '',
    display_adoption_fee: formatFlag(Boolean(listing.adoptionFeeCents)),
  };
}

export const petfinderSite: ListingSite = {
  name: 'Petfinder',
  breeds: vocabulary.breeds,
  matchBreed,
  listExclusionReasons(traits) {
    if (!TYPES[traits.species]) return ['unsupported_species'];
    return selectReasons({
      unknown_sex: !traits.hasSex,
      no_size: !traits.size,
      no_age: !traits.hasBirthDate,
      unmatched_breed: !matchBreed(traits),
    });
  },
  formatFiles: (listings, { shelterId }) => [
    {
      path: `/import/${shelterId.toUpperCase()}.csv`,
      // Petfinder ignores a zero-byte file; a file with only the header removes the last listing.
      content: formatFeedCsv(COLUMNS, listings.map(formatRow), { hasHeaderRow: true }),
    },
  ],
};
