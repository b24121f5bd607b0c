import type { Species } from '../../modules/animals/animal-enums.ts';
import type { Animal } from '../../modules/animals/animals.tables.ts';

export const FEED_TARGETS = ['a', 'b'] as const;
export type FeedTarget = (typeof FEED_TARGETS)[number];

/** The reasons for which a site refuses an animal that is otherwise eligible. */
export const SITE_EXCLUSION_REASONS = [
  'unsupported_species',
  'unknown_sex',
  'no_size',
  'no_age',
  'unmatched_breed',
] as const;
export type SiteExclusionReason = (typeof SITE_EXCLUSION_REASONS)[number];

export interface BreedTraits extends Pick<Animal, 'species' | 'breed' | 'size'> {
  /** The site's breed name that an admin chose for `breed`. */
  mappedBreed: string | null;
}

/** The facts that decide whether a site accepts an animal. */
export interface ListingTraits extends BreedTraits {
  hasSex: boolean;
  hasBirthDate: boolean;
}

type ProfileField =
  | 'shortId'
  | 'sex'
  | 'estimatedBirthDate'
  | 'colour'
  | 'description'
  | 'sterilised'
  | 'goodWithDogs'
  | 'goodWithCats'
  | 'goodWithChildren'
  | 'houseTrained'
  | 'hasSpecialNeeds'
  | 'adoptionFeeCents';

export interface Listing extends BreedTraits, Pick<Animal, ProfileField> {
  /** Letters and digits only; never changes. */
  listingId: string;
  displayName: string;
  ageYears: number | null;
  intakeDate: string | null;
  photoUrls: string[];
}

export interface FeedAccount {
  username: string;
  password: string;
  /** Petfinder names the data file after it. */
  shelterId: string;
  /** Adopt-a-Pet's account setting for the first line of the data file. */
  hasHeaderRow: boolean;
}

export interface FeedFile {
  path: string;
  content: string;
}

export interface BreedMatch {
  primary: string;
  secondary: string | null;
  isMix: boolean;
}

export type Vocabulary = Partial<Record<Species, string[]>>;

/** A site's vocabulary, validation and file format. */
export interface ListingSite {
  name: string;
  breeds: Vocabulary;
  matchBreed(traits: BreedTraits): BreedMatch | null;
  listExclusionReasons(traits: ListingTraits): SiteExclusionReason[];
  /** Returns the files in upload order. */
  formatFiles(listings: Listing[], account: FeedAccount): FeedFile[];
}

export interface ListingFeed extends Omit<ListingSite, 'formatFiles'> {
  requiresAccount: boolean;
  /** Replaces everything that the site lists for the shelter with `listings`. */
  upload(listings: Listing[], account: FeedAccount | null): Promise<void>;
}

export class MissingFeedAccountError extends Error {}

export class FeedLoginRejectedError extends Error {}
