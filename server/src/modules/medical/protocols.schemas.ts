import { z } from 'zod';
import { dateSchema, freeText, recordFields, requiredText, versionFields } from '../../http/schemas.ts';
import { speciesSchema } from '../animals/animal-enums.ts';

const ageWeeksSchema = z.int().min(1).max(520);
const intervalDaysSchema = z.int().min(1).max(3660);

export const medicalProtocolSchema = z
  .object({
    ...recordFields,
    species: speciesSchema,
    product: z.string(),
    minimumAgeWeeks: z.int().nullable(),
    seriesCount: z.int(),
    seriesIntervalDays: z.int().nullable(),
    seriesEndAgeWeeks: z.int().nullable(),
    boosterIntervalDays: z.int().nullable(),
    notes: z.string(),
  })
  .meta({ id: 'MedicalProtocol' });

export const createMedicalProtocolSchema = z.object({
  species: speciesSchema,
  product: requiredText(),
  minimumAgeWeeks: ageWeeksSchema.nullish(),
  seriesCount: z.int().min(1).max(20).optional(),
  seriesIntervalDays: intervalDaysSchema.nullish(),
  seriesEndAgeWeeks: ageWeeksSchema.nullish(),
  boosterIntervalDays: intervalDaysSchema.nullish(),
  notes: freeText(1000).optional(),
});

export const updateMedicalProtocolSchema = createMedicalProtocolSchema.partial().extend(versionFields);

export const vaccinationProposalsQuerySchema = z.object({ date: dateSchema });

const vaccinationProposalSchema = z
  .object({
    product: z.string(),
    nextDueDate: z.string().nullable(),
    /** The protocol's minimum age when the animal is younger than that; otherwise null. */
    unmetMinimumAgeWeeks: z.int().nullable(),
    notes: z.string(),
  })
  .meta({ id: 'VaccinationProposal' });

export const vaccinationProposalsSchema = z.object({ proposals: z.array(vaccinationProposalSchema) });

export type VaccinationProposal = z.output<typeof vaccinationProposalSchema>;
export type CreateMedicalProtocolInput = z.output<typeof createMedicalProtocolSchema>;
export type UpdateMedicalProtocolInput = z.output<typeof updateMedicalProtocolSchema>;
