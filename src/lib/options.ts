import type { IconName } from '@/components/shared/Icon';
import { t } from '@/i18n';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

/** The first option of a filter, which turns the filter off. */
export const ALL_OPTION: Option<undefined> = { value: undefined, label: t('common.all') };

/** Turns a table of labels into options: `toOptions(t('labels.sex', { returnObjects: true }))`. */
export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

/** Returns `values` without `value` if it is present, and with it otherwise. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
