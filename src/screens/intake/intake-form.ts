import { useFormContext } from 'react-hook-form';
import { z } from 'zod';
import { arrivalFormSchema } from '@/components/shared/animals/ArrivalFields';
import { profileFormSchema, toProfileFormValues } from '@/components/shared/animals/profile-form';
import { createOptionalChoiceSchema } from '@/lib/form-schemas';
import type { KennelReference } from '@/services/api';
import type { IntakeRoutes } from './routes';

export const MIN_LITTER_SIZE = 2;
export const MAX_LITTER_SIZE = 20;

const litterMemberSchema = profileFormSchema
  .pick({ photos: true, name: true, sex: true, colour: true, microchip: true })
  .extend({ kennel: createOptionalChoiceSchema<KennelReference>() });

export const intakeFormSchema = profileFormSchema.extend({
  ...arrivalFormSchema.shape,
  /** 'proposed' follows the first free kennel until the user chooses or clears one. */
  kennel: createOptionalChoiceSchema<KennelReference | 'proposed'>(),
  isDeadOnArrival: z.boolean(),
  seizure: z.object({ caseId: z.string(), hasCourtHold: z.boolean() }).optional(),
  /** Whether the care and adoption fields are shown. It is not sent. */
  hasDetails: z.boolean().transform(() => undefined),
  members: z.array(litterMemberSchema),
});

export type IntakeFormValues = z.input<typeof intakeFormSchema>;
export type IntakeFormOutput = z.output<typeof intakeFormSchema>;

export function createLitterMember(): z.input<typeof litterMemberSchema> {
  return { photos: [], name: '', sex: 'unknown', colour: '', microchip: '', kennel: null };
}

export function isBlankMember(member: z.input<typeof litterMemberSchema>): boolean {
  return JSON.stringify(member) === JSON.stringify(createLitterMember());
}

export function createIntakeFormValues(
  today: string,
  { animalId, species, microchip = '', caseId }: IntakeRoutes['Intake'] = {},
): IntakeFormValues {
  return {
    ...toProfileFormValues(),
    ...(animalId && species && { species }),
    microchip,
    intakeType: caseId ? 'seized' : 'stray',
    ...(caseId && { seizure: { caseId, hasCourtHold: true } }),
    intakeDate: today,
    foundLocation: '',
    sourcePersonId: null,
    kennel: 'proposed',
    isDeadOnArrival: false,
    hasDetails: false,
    members: Array.from({ length: MIN_LITTER_SIZE }, createLitterMember),
  };
}

export function useIntakeForm() {
  return useFormContext<IntakeFormValues>();
}
