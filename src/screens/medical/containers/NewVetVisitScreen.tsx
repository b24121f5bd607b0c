import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { AnimalField } from '@/components/shared/fields/AnimalField';
import { FormScreen } from '@/components/shared/FormScreen';
import { OptionalRecordScreen } from '@/components/shared/OptionalRecordScreen';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { createVetVisitMutation, getAnimalOptions, type AnimalReference } from '@/services/api';
import { toVetVisitBody, vetVisitFormSchema } from '../vet-visit-form';
import { VetVisitFields } from './VetVisitFields';

function NewVetVisitForm({ animal, initialDate }: { animal: AnimalReference | null; initialDate?: string }) {
  const navigation = useAppNavigation();
  const format = useFormat();
  const form = useAppForm(vetVisitFormSchema, {
    animal,
    reason: '',
    startsAt: z.iso.date().catch(format.getToday()).parse(initialDate),
    time: format.getCurrentTime(),
    vetOffice: null,
    findings: '',
    costCents: '',
  });
  const [date, time] = useWatch({ control: form.control, name: ['startsAt', 'time'] });
  const isPast = `${date}T${time}` <= `${format.getToday()}T${format.getCurrentTime()}`;
  const { save, isSaving } = useSave(createVetVisitMutation(), {
    form,
    successMessage: t('medical.visits.saved'),
    onSuccess: ({ id }) => navigation.replace('VetVisit', { vetVisitId: id }),
  });

  return (
    <FormScreen
      title={t('medical.visits.newTitle')}
      form={form}
      submitLabel={t(isPast ? 'medical.visits.save' : 'medical.visits.book')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) =>
        save({
          body: {
            ...toVetVisitBody(values, format),
            animalId: values.animal.id,
            status: isPast ? 'completed' : 'planned',
          },
        }),
      )}
    >
      <AnimalField control={form.control} name="animal" label={t('medical.visits.animal')} canCreate />
      <VetVisitFields form={form} hasResults={isPast} />
    </FormScreen>
  );
}

export function NewVetVisitScreen() {
  const params = useRouteParams<'NewVetVisit'>();
  return (
    <OptionalRecordScreen
      title={t('medical.visits.newTitle')}
      recordId={params?.animalId}
      getQueryOptions={getAnimalOptions}
    >
      {(animal) => <NewVetVisitForm animal={animal} initialDate={params?.date} />}
    </OptionalRecordScreen>
  );
}
