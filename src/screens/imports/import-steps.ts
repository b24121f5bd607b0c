import { t } from '@/i18n';
import type { ImportDetail, ImportMappingInput } from '@/services/api';

export type ImportStep = 'columns' | 'values' | 'preview';

export interface MappingStepProps {
  record: ImportDetail;
  onChange: (changes: ImportMappingInput) => void;
}

export function listSteps({ mapping }: ImportDetail): ImportStep[] {
  const hasValues = mapping.recordType !== 'people' || mapping.values.length > 0;
  return hasValues ? ['columns', 'values', 'preview'] : ['columns', 'preview'];
}

export function isRequiredFieldMissing({ mapping, options }: ImportDetail): boolean {
  return !mapping.columns.includes(options.requiredField);
}

/** Returns why `step` is incomplete, or undefined when the user may continue. */
export function getValidationMessage(record: ImportDetail, step: ImportStep): string | undefined {
  if (step === 'columns' && isRequiredFieldMissing(record)) {
    return t('imports.columns.requiredTitle', { field: t(`imports.fields.${record.options.requiredField}`) });
  }
  if (step === 'values' && record.preview.ambiguousDate && !record.mapping.dateOrder)
    return t('imports.values.dateOrderRequired');
  return undefined;
}
