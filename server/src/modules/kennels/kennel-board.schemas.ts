import { z } from 'zod';
import { animalReferenceSchema } from '../animals/animal-reference.ts';

/** The most important fact about an occupant, in this order. */
const occupantMarkerSchema = z.enum(['hold', 'medication', 'adoptable']).meta({ id: 'OccupantMarker' });

const boardOccupantSchema = z
  .object({ ...animalReferenceSchema.shape, marker: occupantMarkerSchema.nullable() })
  .meta({ id: 'BoardOccupant' });

const boardKennelSchema = z
  .object({ id: z.string(), code: z.string(), capacity: z.int(), occupants: z.array(boardOccupantSchema) })
  .meta({ id: 'BoardKennel' });

const boardWardSchema = z
  .object({
    /** Empty for the kennels that are in no ward. */
    name: z.string(),
    /** The number of kennels without an occupant. */
    freeCount: z.int(),
    kennels: z.array(boardKennelSchema),
  })
  .meta({ id: 'BoardWard' });

export const kennelBoardSchema = z
  .object({
    kennelCount: z.int(),
    occupiedCount: z.int(),
    /** The number of animals on site that have no kennel. */
    unassignedCount: z.int(),
    wards: z.array(boardWardSchema),
  })
  .meta({ id: 'KennelBoard' });

export type BoardOccupant = z.output<typeof boardOccupantSchema>;
export type KennelBoard = z.output<typeof kennelBoardSchema>;
