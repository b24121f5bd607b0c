import { useWatch } from 'react-hook-form';
import { useApiQuery } from '@/hooks/useApiQuery';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import { getAnimalSuggestionsOptions } from '@/services/api';
import { ChipsField } from '../fields/ChipsField';
import { SuggestionField } from '../fields/SuggestionField';
import { AgeFields } from './AgeFields';
import { useProfileForm } from './profile-form';

export function AppearanceFields() {
  const { control } = useProfileForm();
  const species = useWatch({ control, name: 'species' }) ?? 'other';
  const { data: suggestions } = useApiQuery(getAnimalSuggestionsOptions({ query: { species } }));
  return (
    <>
      <AgeFields />
      <SuggestionField
        control={control}
        name="breed"
        label={t('animals.fields.breed')}
        suggestions={suggestions?.breeds ?? []}
        maxLength={100}
      />
      <SuggestionField
        control={control}
        name="colour"
        label={t('animals.fields.colour')}
        suggestions={suggestions?.colours ?? []}
        maxLength={100}
      />
      <ChipsField
        control={control}
        name="size"
        label={t('animals.fields.size')}
        options={toOptions(t('labels.size', { returnObjects: true }))}
      />
    </>
  );
}
