import { z } from 'zod';
import { createNumberSchema, requiredTextSchema } from '@/lib/form-schemas';
import type { IntakeType, Role, Species, TaskTemplate } from '@/services/api';

export const templateFormSchema = z.object({
  title: requiredTextSchema,
  stepId: z.string(),
  role: z.custom<Role>(),
  dueOffsetDays: createNumberSchema(0),
  species: z.array(z.custom<Species>()),
  intakeTypes: z.array(z.custom<IntakeType>()),
  isSkippedIfSterilised: z.boolean(),
});

export function toTemplateFormValues(
  template: Partial<TaskTemplate> & Pick<TaskTemplate, 'stepId'>,
): z.input<typeof templateFormSchema> {
  return {
    title: template.title ?? '',
    stepId: template.stepId,
    role: template.role ?? 'staff',
    dueOffsetDays: String(template.dueOffsetDays ?? 1),
    species: template.species ?? [],
    intakeTypes: template.intakeTypes ?? [],
    isSkippedIfSterilised: template.isSkippedIfSterilised ?? false,
  };
}
