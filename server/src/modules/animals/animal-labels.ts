import type { Sex, Species, TriState } from './animal-enums.ts';

// Labels for text that the server writes, such as PDFs.

export const SPECIES_LABELS: Record<Species, string> = {
  dog: 'Dog',
  cat: 'Cat',
  rabbit: 'Rabbit',
  small_mammal: 'Small mammal',
  bird: 'Bird',
  reptile: 'Reptile',
  equine: 'Equine',
  farm_animal: 'Farm animal',
  other: 'Other',
};

export const SEX_LABELS: Record<Sex, string> = { male: 'Male', female: 'Female', unknown: 'Unknown' };

export const TRI_STATE_LABELS: Record<TriState, string> = { yes: 'Yes', no: 'No', unknown: 'Unknown' };
