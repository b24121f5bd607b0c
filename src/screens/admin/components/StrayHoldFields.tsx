import { MultiChipsField } from '@/components/shared/fields/ChipsField';
import { TextField } from '@/components/shared/fields/TextField';
import type { FormOf } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { addDays } from '@/lib/dates';
import { formatDate } from '@/lib/format';
import type { organisationFormSchema } from '../organisation-form';

const REFERENCE_SUNDAY = '2023-01-01';
const WEEKDAY_OPTIONS = [1, 2, 3, 4, 5, 6, 0].map((value) => ({
  value,
  label: formatDate(addDays(REFERENCE_SUNDAY, value), 'shortWeekday'),
}));

export function StrayHoldFields({ control }: Pick<FormOf<typeof organisationFormSchema>, 'control'>) {
  return (
    <>
      <TextField
        control={control}
        name="strayHoldDays"
        label={t('admin.organisation.strayHoldDays')}
        hint={t('admin.organisation.strayHoldHint')}
        unit={t('admin.organisation.strayHoldUnit')}
        kind="integer"
      />
      <MultiChipsField
        control={control}
        name="strayHoldWeekdays"
        label={t('admin.organisation.strayHoldWeekdays')}
        options={WEEKDAY_OPTIONS}
      />
    </>
  );
}
