import { useWatch } from 'react-hook-form';
import { ChipsField } from '@/components/shared/fields/ChipsField';
import { DateField } from '@/components/shared/fields/DateField';
import { MicrochipField } from '@/components/shared/fields/MicrochipField';
import { PersonField } from '@/components/shared/fields/PersonField';
import { PhotosField } from '@/components/shared/fields/PhotosField';
import { SpeciesField } from '@/components/shared/fields/SpeciesField';
import { SuggestionField } from '@/components/shared/fields/SuggestionField';
import { TextField } from '@/components/shared/fields/TextField';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { FormOf } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import { getAnimalSuggestionsOptions } from '@/services/api';
import type { reportFormSchema } from '../report-form';

const MAX_PHOTO_COUNT = 4;

export function ReportFields({ form: { control } }: { form: FormOf<typeof reportFormSchema> }) {
  const { getToday } = useFormat();
  const [kind, species] = useWatch({ control, name: ['kind', 'species'] });
  const { data: suggestions } = useApiQuery(
    getAnimalSuggestionsOptions({ query: { species: species ?? 'other' } }),
  );

  return (
    <>
      <ChipsField
        control={control}
        name="kind"
        label={t('lostReports.kind')}
        options={toOptions(t('lostReports.kindChoices', { returnObjects: true }))}
      />
      <PhotosField
        control={control}
        name="photos"
        label={t('lostReports.photos')}
        maxCount={MAX_PHOTO_COUNT}
      />
      <SpeciesField control={control} name="species" label={t('lostReports.species')} />
      <PersonField
        control={control}
        name="contactPersonId"
        label={t(`lostReports.contacts.${kind}`)}
        isOptional
      />
      <DateField control={control} name="date" label={t(`lostReports.dates.${kind}`)} maxDate={getToday()} />
      <TextField
        control={control}
        name="area"
        label={t('lostReports.area')}
        placeholder={t('lostReports.areaPlaceholder')}
        kind="name"
      />
      <TextField control={control} name="name" label={t(`lostReports.names.${kind}`)} kind="name" />
      <SuggestionField
        control={control}
        name="breed"
        label={t('lostReports.breed')}
        suggestions={suggestions?.breeds ?? []}
      />
      <SuggestionField
        control={control}
        name="colour"
        label={t('lostReports.colour')}
        suggestions={suggestions?.colours ?? []}
      />
      <ChipsField
        control={control}
        name="sex"
        label={t('lostReports.sex')}
        options={toOptions(t('labels.sex', { returnObjects: true }))}
      />
      <MicrochipField control={control} name="microchip" label={t('lostReports.microchip')} />
      <TextField
        control={control}
        name="description"
        label={t('lostReports.description')}
        placeholder={t('lostReports.descriptionPlaceholder')}
        multiline
      />
    </>
  );
}
