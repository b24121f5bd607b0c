import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiQuery } from '@/hooks/useApiQuery';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import { getAnimalSuggestionsOptions } from '@/services/api';
import { ChipsField } from '../fields/ChipsField';
import { SuggestionField } from '../fields/SuggestionField';
import { AgeFields } from './AgeFields';
import { useProfileForm } from './profile-form';

interface AppearanceFieldsProps {
  /** Loads the suggestions only once the breed or colour field has had focus. */
  areSuggestionsDeferred?: boolean;
}

export function AppearanceFields({ areSuggestionsDeferred = false }: AppearanceFieldsProps) {
  const [hasSuggestions, setHasSuggestions] = useState(!areSuggestionsDeferred);
  const { control } = useProfileForm();
  const species = useWatch({ control, name: 'species' }) ?? 'other';
  const { data } = useApiQuery({
    ...getAnimalSuggestionsOptions({ query: { species } }),
    enabled: hasSuggestions,
  });
  const suggestions = hasSuggestions ? data : undefined;
  const showSuggestions = () => setHasSuggestions(true);
  return (
    <>
      <AgeFields />
      <SuggestionField
        control={control}
        name="breed"
        label={t('animals.fields.breed')}
        suggestions={suggestions?.breeds ?? []}
        onFocus={showSuggestions}
        maxLength={100}
      />
      <SuggestionField
        control={control}
        name="colour"
        label={t('animals.fields.colour')}
        suggestions={suggestions?.colours ?? []}
        onFocus={showSuggestions}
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
