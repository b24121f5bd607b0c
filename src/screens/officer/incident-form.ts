import { z } from 'zod';
import type { Formatters } from '@/hooks/useFormat';
import {
  createOptionalChoiceSchema,
  createRequiredChoiceSchema,
  requiredTextSchema,
  textSchema,
} from '@/lib/form-schemas';
import type { Call, CallPriority, Case, IncidentType, Position } from '@/services/api';

const incidentFormSchema = z.object({
  type: createRequiredChoiceSchema<IncidentType>(),
  location: textSchema,
  position: createOptionalChoiceSchema<Position>(),
  officerId: createOptionalChoiceSchema<string>(),
});

export const callFormSchema = incidentFormSchema.extend({
  priority: z.custom<CallPriority>(),
  description: textSchema,
  callerName: textSchema,
  callerPhone: textSchema,
  date: requiredTextSchema,
  time: requiredTextSchema,
});

export const caseFormSchema = incidentFormSchema.extend({
  title: requiredTextSchema,
  summary: textSchema,
  openedDate: requiredTextSchema,
});

export type IncidentFormValues = z.input<typeof incidentFormSchema>;

function toIncidentFormValues(incident: Partial<Call | Case>): IncidentFormValues {
  return {
    type: incident.type ?? null,
    location: incident.location ?? '',
    position: incident.position ?? null,
    officerId: incident.officer?.id ?? null,
  };
}

export function toCallFormValues(
  call: Partial<Call>,
  { toLocalDateTime }: Formatters,
): z.input<typeof callFormSchema> {
  return {
    ...toIncidentFormValues(call),
    ...toLocalDateTime(call.receivedAt ?? Date.now()),
    priority: call.priority ?? 'routine',
    description: call.description ?? '',
    callerName: call.callerName ?? '',
    callerPhone: call.callerPhone ?? '',
  };
}

export function toCaseFormValues(officerCase: Partial<Case>): z.input<typeof caseFormSchema> {
  return {
    ...toIncidentFormValues(officerCase),
    title: officerCase.title ?? '',
    summary: officerCase.summary ?? '',
    openedDate: officerCase.openedDate ?? '',
  };
}
