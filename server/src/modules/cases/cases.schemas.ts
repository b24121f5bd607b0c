import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  dateSchema,
  freeText,
  idSchema,
  namedReferenceSchema,
  notesSchema,
  recordFields,
  requiredText,
  versionFields,
} from '../../http/schemas.ts';
import { animalStatusSchema } from '../animals/animal-enums.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { callSchema } from '../calls/calls.schemas.ts';
import { holdKindSchema } from '../holds/holds.schemas.ts';
import { personContactSchema } from '../people/people.schemas.ts';
import { CASE_RESOLUTIONS, CASE_STATUSES } from './cases.tables.ts';
import { incidentFields, incidentInputFields } from './incident-fields.ts';

export const MAX_CASE_TITLE_LENGTH = 200;

const caseStatusSchema = z.enum(CASE_STATUSES).meta({ id: 'CaseStatus' });
const caseResolutionSchema = z.enum(CASE_RESOLUTIONS);

const caseFields = {
  ...recordFields,
  ...incidentFields,
  number: z.string(),
  title: z.string(),
  status: caseStatusSchema,
  openedDate: z.string(),
  closedDate: z.string().nullable(),
  resolution: caseResolutionSchema.nullable(),
};

export const caseSummarySchema = z
  .object({ ...caseFields, animalCount: z.int(), offenderCount: z.int() })
  .meta({ id: 'CaseSummary' });

const caseAnimalSchema = z.object({
  ...animalReferenceSchema.shape,
  status: animalStatusSchema,
  holdKind: holdKindSchema.nullable(),
  intakeDate: z.string().nullable(),
});

export const caseSchema = z
  .object({
    ...caseFields,
    summary: z.string(),
    calls: z.array(callSchema),
    offenders: z.array(z.object({ ...personContactSchema.shape, otherCaseCount: z.int() })),
    animals: z.array(caseAnimalSchema),
    /** The total of the case's mileage entries, in the organisation's unit. */
    distance: z.number(),
  })
  .meta({ id: 'Case' });

export const createCaseSchema = z.object({
  ...incidentInputFields,
  title: requiredText(MAX_CASE_TITLE_LENGTH),
  summary: notesSchema.optional(),
  openedDate: dateSchema.optional(),
});

export const updateCaseSchema = createCaseSchema.partial().extend(versionFields);

export const closeCaseSchema = z.object({
  resolution: caseResolutionSchema,
  closedDate: dateSchema.optional(),
});

export const listCasesQuerySchema = pageQuerySchema.extend({
  search: freeText().optional(),
  status: caseStatusSchema.optional(),
  animalId: idSchema.optional(),
});

export const caseNoteSchema = z
  .object({
    ...recordFields,
    date: z.string(),
    body: z.string(),
    authorName: z.string(),
    isEdited: z.boolean(),
    isEditable: z.boolean(),
  })
  .meta({ id: 'CaseNote' });

export const createCaseNoteSchema = z.object({ body: requiredText(10_000), date: dateSchema.optional() });

export const updateCaseNoteSchema = createCaseNoteSchema.partial().extend(versionFields);

export const officerListSchema = z.object({ items: z.array(namedReferenceSchema) });

export type CreateCaseInput = z.output<typeof createCaseSchema>;
export type UpdateCaseInput = z.output<typeof updateCaseSchema>;
export type CloseCaseInput = z.output<typeof closeCaseSchema>;
export type ListCasesQuery = z.output<typeof listCasesQuerySchema>;
export type CreateCaseNoteInput = z.output<typeof createCaseNoteSchema>;
export type UpdateCaseNoteInput = z.output<typeof updateCaseNoteSchema>;
