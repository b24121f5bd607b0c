import { z } from 'zod';
import type { PersonChoice } from '@/components/shared/fields/PersonField';
import { photosSchema, toFormPhotos } from '@/lib/form-photos';
import {
  createOptionalChoiceSchema,
  createRequiredChoiceSchema,
  requiredTextSchema,
  textSchema,
} from '@/lib/form-schemas';
import type { LostReport, LostReportKind, Sex, Species } from '@/services/api';

export const reportFormSchema = z.object({
  kind: z.custom<LostReportKind>(),
  photos: photosSchema,
  species: createRequiredChoiceSchema<Species>(),
  name: textSchema,
  breed: textSchema,
  colour: textSchema,
  sex: z.custom<Sex>(),
  microchip: textSchema,
  date: requiredTextSchema,
  area: textSchema,
  contactPersonId: createOptionalChoiceSchema<PersonChoice>().transform((person) => person?.id ?? null),
  description: textSchema,
});

export type ReportFormOutput = z.output<typeof reportFormSchema>;

export function toReportFormValues(report: Partial<LostReport>): z.input<typeof reportFormSchema> {
  return {
    kind: report.kind ?? 'lost',
    photos: toFormPhotos(report.photoKeys ?? []),
    species: report.species ?? null,
    name: report.name ?? '',
    breed: report.breed ?? '',
    colour: report.colour ?? '',
    sex: report.sex ?? 'unknown',
    microchip: report.microchip ?? '',
    date: report.date ?? '',
    area: report.area ?? '',
    contactPersonId: report.contact ?? null,
    description: report.description ?? '',
  };
}
