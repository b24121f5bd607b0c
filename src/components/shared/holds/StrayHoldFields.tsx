import type { FieldValues, Path } from 'react-hook-form';
import { t } from '@/i18n';
import { addDays } from '@/lib/dates';
import { formatDate } from '@/lib/format';
import { MultiChipsField } from '../fields/ChipsField';
import { TextField } from '../fields/TextField';
import type { FieldProps } from '../fields/useField';

const REFERENCE_SUNDAY = '2023-01-01';
export const WEEKDAY_OPTIONS = [1, 2, 3, 4, 5, 6, 0].map((value) => ({
  value,
  label: formatDate(addDays(REFERENCE_SUNDAY, value), 'shortWeekday'),
}));

interface StrayHoldFieldsProps<Values extends FieldValues> extends Pick<FieldProps<Values>, 'control'> {
  dayCountName: Path<Values>;
  weekdaysName: Path<Values>;
}

export function StrayHoldFields<Values extends FieldValues>({
  control,
  dayCountName,
  weekdaysName,
}: StrayHoldFieldsProps<Values>) {
  return (
    <>
      <TextField
        control={control}
        name={dayCountName}
        label={t('admin.organisation.strayHoldDays')}
        hint={t('admin.organisation.strayHoldHint')}
        unit={t('admin.organisation.strayHoldUnit')}
        kind="integer"
      />
      <MultiChipsField
        control={control}
        name={weekdaysName}
        label={t('admin.organisation.strayHoldWeekdays')}
        options={WEEKDAY_OPTIONS}
      />
    </>
  );
}
