import { z } from 'zod';

export const SPECIES = [
  'dog',
  'cat',
  'rabbit',
  'small_mammal',
  'bird',
  'reptile',
  'equine',
  'farm_animal',
  'other',
] as const;
export const SEXES = ['male', 'female', 'unknown'] as const;
export const SIZES = ['small', 'medium', 'large', 'extra_large'] as const;
export const TRI_STATES = ['yes', 'no', 'unknown'] as const;
export const INTAKE_TYPES = [
  'stray',
  'surrender',
  'transfer_in',
  'seized',
  'born',
  'adoption_return',
  'other',
] as const;

/** The statuses of an animal that can occupy a kennel. */
export const ON_SITE_STATUSES = ['in_care', 'adoptable'] as const;
/** The statuses of an animal that has an open stay. */
export const CURRENT_STATUSES = [...ON_SITE_STATUSES, 'fostered'] as const;
export const ANIMAL_STATUSES = [
  ...CURRENT_STATUSES,
  'adopted',
  'transferred',
  'returned',
  'deceased',
  'missing',
  'owned',
] as const;

export const LIVE_OUTCOME_TYPES = ['adoption', 'rescue', 'return_to_owner', 'return_to_field'] as const;

/** The outcome types that close a stay. A foster does not. */
export const CLOSING_OUTCOME_TYPES = [
  ...LIVE_OUTCOME_TYPES,
  'lost_in_care',
  'died_in_care',
  'euthanasia',
  'dead_on_arrival',
] as const;

export const speciesSchema = z.enum(SPECIES).meta({ id: 'Species' });
export const sexSchema = z.enum(SEXES).meta({ id: 'Sex' });
export const sizeSchema = z.enum(SIZES).meta({ id: 'AnimalSize' });
export const triStateSchema = z.enum(TRI_STATES).meta({ id: 'TriState' });
export const intakeTypeSchema = z.enum(INTAKE_TYPES).meta({ id: 'IntakeType' });
export const animalStatusSchema = z.enum(ANIMAL_STATUSES).meta({ id: 'AnimalStatus' });
export const closingOutcomeTypeSchema = z.enum(CLOSING_OUTCOME_TYPES).meta({ id: 'ClosingOutcomeType' });

export type Species = z.output<typeof speciesSchema>;
export type Sex = z.output<typeof sexSchema>;
export type AnimalSize = z.output<typeof sizeSchema>;
export type TriState = z.output<typeof triStateSchema>;
export type IntakeType = z.output<typeof intakeTypeSchema>;
export type AnimalStatus = z.output<typeof animalStatusSchema>;
export type ClosingOutcomeType = z.output<typeof closingOutcomeTypeSchema>;

export function isOnSite(status: AnimalStatus): boolean {
  return ON_SITE_STATUSES.some((onSiteStatus) => onSiteStatus === status);
}
