import type { FieldValues } from 'react-hook-form';
import { ANY_SPECIES_OPTIONS } from '@/components/shared/animals/species-options';
import { SelectField } from '@/components/shared/fields/SelectField';
import { SuggestionField } from '@/components/shared/fields/SuggestionField';
import type { FieldProps } from '@/components/shared/fields/useField';
import { t } from '@/i18n';

type BoundFieldProps<Values extends FieldValues> = Pick<FieldProps<Values>, 'control' | 'name'>;

export function WardField<Values extends FieldValues>({
  wardNames,
  ...props
}: BoundFieldProps<Values> & { wardNames: string[] }) {
  return (
    <SuggestionField
      {...props}
      label={t('kennels.setup.ward')}
      placeholder={t('kennels.setup.wardPlaceholder')}
      suggestions={wardNames}
      maxLength={60}
    />
  );
}

export function KennelSpeciesField<Values extends FieldValues>(props: BoundFieldProps<Values>) {
  return <SelectField {...props} label={t('kennels.setup.species')} options={ANY_SPECIES_OPTIONS} />;
}
