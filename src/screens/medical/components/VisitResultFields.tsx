import type { FieldValues, Path } from 'react-hook-form';
import { MoneyField } from '@/components/shared/fields/MoneyField';
import { TextField } from '@/components/shared/fields/TextField';
import type { FieldProps } from '@/components/shared/fields/useField';
import { t } from '@/i18n';

interface VisitResultFieldsProps<Values extends FieldValues> extends Pick<FieldProps<Values>, 'control'> {
  findingsName: Path<Values>;
  costName: Path<Values>;
}

export function VisitResultFields<Values extends FieldValues>({
  control,
  findingsName,
  costName,
}: VisitResultFieldsProps<Values>) {
  return (
    <>
      <TextField
        control={control}
        name={findingsName}
        label={t('medical.visits.findings')}
        hint={t('medical.visits.findingsHint')}
        multiline
      />
      <MoneyField
        control={control}
        name={costName}
        label={t('medical.visits.cost')}
        hint={t('medical.visits.costHint')}
      />
    </>
  );
}
