import { z } from 'zod';
import { namedReferenceSchema, recordFields } from '../../http/schemas.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { staySchema } from '../animals/stays.schemas.ts';
import { contractTemplateSummarySchema } from '../contract-templates/contract-templates.schemas.ts';
import { contractSchema } from '../contracts/contracts.schemas.ts';
import { invoiceSchema } from '../invoices/invoices.schemas.ts';
import { personContactSchema } from '../people/people.schemas.ts';
import { outcomeStatusSchema, outcomeTypeSchema } from './outcome-types.ts';

export const outcomeSummarySchema = z
  .object({
    ...recordFields,
    type: outcomeTypeSchema,
    status: outcomeStatusSchema,
    date: z.string(),
    endDate: z.string().nullable(),
    animal: animalReferenceSchema,
    person: namedReferenceSchema.optional(),
    isActiveFoster: z.boolean(),
    isKeptListed: z.boolean(),
    /** The length of a completed foster, up to today while it is active. */
    fosterDayCount: z.int().nullable(),
    voidReason: z.string().nullable(),
  })
  .meta({ id: 'OutcomeSummary' });

export const outcomeActionSchema = z
  .enum(['sign', 'cancel', 'edit', 'end_foster', 'adopt', 'record_return', 'void'])
  .meta({ id: 'OutcomeAction' });

export const outcomeSchema = z
  .object({
    ...outcomeSummarySchema.shape,
    person: personContactSchema.optional(),
    notes: z.string(),
    recordedBy: namedReferenceSchema.optional(),
    /** The days from intake to this outcome. */
    stayDayCount: z.int(),
    /** Absent for an outcome without one, and for a user who may not record this type of outcome. */
    contract: contractSchema.optional(),
    /** The invoice for the fee of `contract`, once that is signed. */
    invoice: invoiceSchema.optional(),
    /** The other outcomes that the same contract covers. */
    relatedOutcomes: z.array(outcomeSummarySchema),
    returnDeadline: z.string().nullable(),
    vacatedKennel: z.object({ code: z.string(), needsCleaning: z.boolean() }).nullable(),
    /** The days from an adoption to each of its open check-ins. */
    checkInDayOffsets: z.array(z.int()),
    actions: z.array(outcomeActionSchema),
  })
  .meta({ id: 'Outcome' });

export const outcomeCountsSchema = z
  .object({ pendingCount: z.int(), fosteredCount: z.int(), fosterHomeCount: z.int() })
  .meta({ id: 'OutcomeCounts' });

export const outcomeHistorySchema = z
  .object({
    stays: z.array(
      z
        .object({ ...staySchema.shape, outcomes: z.array(outcomeSummarySchema) })
        .meta({ id: 'StayWithOutcomes' }),
    ),
    voidableOutcomeId: z.string().nullable(),
    voidableStayId: z.string().nullable(),
  })
  .meta({ id: 'OutcomeHistory' });

export const outcomeDefaultsSchema = z
  .object({
    animal: animalReferenceSchema,
    intakeDate: z.string().nullable(),
    /** The requested person, or the current foster carer for an adoption. */
    person: namedReferenceSchema.optional(),
    feeCents: z.int().nullable(),
    taxRatePercent: z.number(),
    templates: z.array(contractTemplateSummarySchema),
    /** The littermates whose status allows the same outcome. */
    littermates: z.array(animalReferenceSchema),
    pendingOutcome: outcomeSummarySchema.optional(),
  })
  .meta({ id: 'OutcomeDefaults' });

export const adoptionReturnResultSchema = z
  .object({
    stayId: z.string(),
    isWithinContractPeriod: z.boolean(),
    refundableInvoiceId: z.string().nullable(),
  })
  .meta({ id: 'AdoptionReturnResult' });

export type OutcomeAction = z.output<typeof outcomeActionSchema>;
export type OutcomeDetail = z.output<typeof outcomeSchema>;
