import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { freeText, recordFields, requiredText, versionFields } from '../../http/schemas.ts';
import { signedOutcomeTypeSchema } from '../outcomes/outcome-types.ts';
import { contractBlockSchema } from './contract-text.ts';
import { placeholderSchema } from './placeholders.ts';

const MAX_BODY_LENGTH = 30_000;

export const contractTemplateSummarySchema = z
  .object({
    ...recordFields,
    type: signedOutcomeTypeSchema,
    name: z.string(),
    returnWindowDays: z.int().nullable(),
    isDefault: z.boolean(),
  })
  .meta({ id: 'ContractTemplateSummary' });

export const contractTemplateSchema = z
  .object({ ...contractTemplateSummarySchema.shape, body: z.string() })
  .meta({ id: 'ContractTemplate' });

export const createContractTemplateSchema = z.object({
  type: signedOutcomeTypeSchema,
  name: requiredText(100),
  body: requiredText(MAX_BODY_LENGTH),
  returnWindowDays: z.int().min(0).max(3650).optional(),
  isDefault: z.boolean().optional(),
});

export const updateContractTemplateSchema = createContractTemplateSchema
  .omit({ type: true })
  .partial()
  .extend(versionFields);

export const listContractTemplatesQuerySchema = pageQuerySchema.extend({
  type: signedOutcomeTypeSchema.optional(),
});

export const previewContractTemplateSchema = createContractTemplateSchema
  .pick({ type: true, returnWindowDays: true })
  .extend({ body: freeText(MAX_BODY_LENGTH) });

export const contractPreviewSchema = z
  .object({
    blocks: z.array(contractBlockSchema),
    unknownPlaceholders: z.array(z.string()),
    placeholders: z.array(z.object({ name: placeholderSchema, example: z.string().nullable() })),
  })
  .meta({ id: 'ContractPreview' });

export type CreateContractTemplateInput = z.output<typeof createContractTemplateSchema>;
export type UpdateContractTemplateInput = z.output<typeof updateContractTemplateSchema>;
export type ListContractTemplatesQuery = z.output<typeof listContractTemplatesQuerySchema>;
export type PreviewContractTemplateInput = z.output<typeof previewContractTemplateSchema>;
