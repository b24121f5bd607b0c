import type { FieldValues } from 'react-hook-form';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import { ChipsField } from '../fields/ChipsField';
import { TextField } from '../fields/TextField';
import type { FieldProps } from '../fields/useField';

type BoundFieldProps<Values extends FieldValues> = Pick<FieldProps<Values>, 'control' | 'name'>;

export function NameField<Values extends FieldValues>(props: BoundFieldProps<Values>) {
  return (
    <TextField
      {...props}
      label={t('animals.fields.name')}
      placeholder={t('animals.fields.namePlaceholder')}
      kind="name"
      maxLength={100}
    />
  );
}

export function SexField<Values extends FieldValues>(props: BoundFieldProps<Values>) {
  return (
    <ChipsField
      {...props}
      label={t('animals.fields.sex')}
      options={toOptions(t('labels.sex', { returnObjects: true }))}
    />
  );
}
