import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { dateSchema, freeText, idSchema, recordFields, versionFields } from '../../http/schemas.ts';
import { animalStatusSchema, sexSchema, speciesSchema } from '../animals/animal-enums.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { animalProfileSchema } from '../animals/animals.schemas.ts';
import { personContactSchema } from '../people/people.schemas.ts';
import { LOST_REPORT_KINDS, LOST_REPORT_RESOLUTIONS, LOST_REPORT_STATUSES } from './lost-reports.tables.ts';
import { MATCH_REASONS, MATCH_STRENGTHS } from './match-ranking.ts';

const kindSchema = z.enum(LOST_REPORT_KINDS).meta({ id: 'LostReportKind' });
const statusSchema = z.enum(LOST_REPORT_STATUSES).meta({ id: 'LostReportStatus' });
const resolutionSchema = z.enum(LOST_REPORT_RESOLUTIONS).meta({ id: 'LostReportResolution' });

const summaryFields = {
  ...recordFields,
  kind: kindSchema,
  status: statusSchema,
  resolution: resolutionSchema.nullable(),
  date: z.string(),
  area: z.string(),
  name: z.string(),
  species: speciesSchema,
  breed: z.string(),
  colour: z.string(),
  sex: sexSchema,
  photoKeys: z.array(z.string()),
};

export const lostReportSummarySchema = z.object(summaryFields).meta({ id: 'LostReportSummary' });

export const lostReportSchema = z
  .object({
    ...summaryFields,
    microchip: z.string().nullable(),
    description: z.string(),
    contact: personContactSchema.nullable(),
    matchedAnimal: animalReferenceSchema.nullable(),
    canReturnToOwner: z.boolean(),
    /** The contact of a lost report. A found report's contact is the finder and is never proposed. */
    proposedOwnerId: z.string().nullable(),
  })
  .meta({ id: 'LostReport' });

const matchFields = {
  strength: z.enum(MATCH_STRENGTHS).meta({ id: 'MatchStrength' }),
  reasons: z.array(z.enum(MATCH_REASONS).meta({ id: 'MatchReason' })),
};

const reportMatchSchema = z
  .object({ ...matchFields, report: lostReportSummarySchema })
  .meta({ id: 'ReportMatch' });

const animalMatchSchema = z
  .object({
    ...matchFields,
    animal: z.object({
      ...animalReferenceSchema.shape,
      status: animalStatusSchema,
      breed: z.string(),
      colour: z.string(),
      sex: sexSchema,
    }),
    /** Null for an animal without an open stay. */
    intakeDate: z.string().nullable(),
  })
  .meta({ id: 'AnimalMatch' });

export const lostReportMatchesSchema = z
  .object({ animals: z.array(animalMatchSchema), reports: z.array(reportMatchSchema) })
  .meta({ id: 'LostReportMatches' });

export const animalLostReportsSchema = z
  .object({ matchedReports: z.array(lostReportSummarySchema), likelyMatches: z.array(reportMatchSchema) })
  .meta({ id: 'AnimalLostReports' });

export const createLostReportSchema = animalProfileSchema
  .pick({
    species: true,
    name: true,
    breed: true,
    colour: true,
    sex: true,
    microchip: true,
    description: true,
    photoKeys: true,
  })
  .extend({
    kind: kindSchema,
    date: dateSchema.optional(),
    area: freeText().optional(),
    contactPersonId: idSchema.nullish(),
  });

export const updateLostReportSchema = createLostReportSchema.partial().extend(versionFields);
export const matchLostReportSchema = z.object({ animalId: idSchema });
export const closeLostReportSchema = z.object({ resolution: resolutionSchema });

export const listLostReportsQuerySchema = pageQuerySchema.extend({
  search: freeText().optional(),
  status: statusSchema.optional(),
  kind: kindSchema.optional(),
});

export type CreateLostReportInput = z.output<typeof createLostReportSchema>;
export type UpdateLostReportInput = z.output<typeof updateLostReportSchema>;
export type ListLostReportsQuery = z.output<typeof listLostReportsQuerySchema>;
