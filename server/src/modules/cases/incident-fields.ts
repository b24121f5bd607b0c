import { z } from 'zod';
import { freeText, idSchema, namedReferenceSchema } from '../../http/schemas.ts';

// The fields that a call and a case have in common.

export const INCIDENT_TYPES = [
  'stray',
  'injured',
  'cruelty',
  'bite',
  'nuisance',
  'wildlife',
  'deceased',
  'other',
] as const;

export type IncidentType = (typeof INCIDENT_TYPES)[number];

export const INCIDENT_TYPE_LABELS: Record<IncidentType, string> = {
  stray: 'Stray',
  injured: 'Sick or injured',
  cruelty: 'Cruelty or neglect',
  bite: 'Bite or attack',
  nuisance: 'Nuisance',
  wildlife: 'Wildlife',
  deceased: 'Dead animal',
  other: 'Other',
};

const incidentTypeSchema = z.enum(INCIDENT_TYPES).meta({ id: 'IncidentType' });

/** WGS 84 degrees. */
const positionSchema = z
  .object({ latitude: z.number().min(-90).max(90), longitude: z.number().min(-180).max(180) })
  .meta({ id: 'Position' });

export type Position = z.output<typeof positionSchema>;

export const incidentFields = {
  type: incidentTypeSchema,
  location: z.string(),
  position: positionSchema.nullable(),
  officer: namedReferenceSchema.nullable(),
};

export const incidentInputFields = {
  type: incidentTypeSchema,
  location: freeText(300).optional(),
  position: positionSchema.nullish(),
  /** Omitted on creation: the current user. Null: unassigned. */
  officerId: idSchema.nullish(),
};
