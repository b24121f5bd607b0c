import { ChipsField } from '@/components/shared/fields/ChipsField';
import { FieldGroup } from '@/components/shared/fields/FieldGroup';
import { SelectField } from '@/components/shared/fields/SelectField';
import { TextField } from '@/components/shared/fields/TextField';
import { StrayHoldFields } from '@/components/shared/holds/StrayHoldFields';
import type { FormOf } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import type { RegionalOptions } from '@/services/api';
import type { organisationFormSchema } from '../organisation-form';

interface OrganisationFieldsProps {
  form: FormOf<typeof organisationFormSchema>;
  options: RegionalOptions;
}

export function OrganisationFields({ form: { control, getValues }, options }: OrganisationFieldsProps) {
  return (
    <>
      <TextField control={control} name="name" label={t('admin.organisation.name')} kind="name" />
      <TextField
        control={control}
        name="address"
        label={t('admin.organisation.address')}
        kind="name"
        multiline
      />
      <TextField control={control} name="phone" label={t('admin.organisation.phone')} kind="phone" />
      <TextField control={control} name="email" label={t('admin.organisation.email')} kind="email" />

      <FieldGroup title={t('admin.organisation.strayHold')}>
        <StrayHoldFields control={control} dayCountName="strayHoldDays" weekdaysName="strayHoldWeekdays" />
      </FieldGroup>

      <FieldGroup title={t('admin.organisation.region')}>
        <SelectField
          control={control}
          name="countryCode"
          label={t('admin.organisation.country')}
          options={options.countries}
        />
        <SelectField
          control={control}
          name="timezone"
          label={t('admin.organisation.timezone')}
          hint={t('admin.organisation.timezoneHint')}
          options={options.timezones}
          // A device can report an alias that the list of canonical names lacks.
          placeholder={getValues('timezone')}
        />
        <SelectField
          control={control}
          name="currency"
          label={t('admin.organisation.currency')}
          hint={t('admin.organisation.currencyHint')}
          options={options.currencies}
        />
        <ChipsField
          control={control}
          name="weightUnit"
          label={t('admin.organisation.weightUnit')}
          options={toOptions(t('admin.organisation.weightUnits', { returnObjects: true }))}
        />
        <ChipsField
          control={control}
          name="distanceUnit"
          label={t('admin.organisation.distanceUnit')}
          options={toOptions(t('admin.organisation.distanceUnits', { returnObjects: true }))}
        />
      </FieldGroup>
    </>
  );
}
