import { useWatch } from 'react-hook-form';
import { AnimalField } from '@/components/shared/fields/AnimalField';
import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { createVetVisitMutation, getAnimalOptions, type AnimalReference } from '@/services/api';
import { toVetVisitBody, vetVisitFormSchema } from '../vet-visit-form';
import { VetVisitFields } from './VetVisitFields';

function NewVetVisitForm({ animal }: { animal: AnimalReference | null }) {
  const navigation = useAppNavigation();
  const format = useFormat();
  const form = useAppForm(vetVisitFormSchema, {
    animal,
    reason: '',
    startsAt: format.getToday(),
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

function NewVetVisitForAnimal({ animalId }: { animalId: string }) {
  const query = useApiQuery(getAnimalOptions({ path: { id: animalId } }));
  return (
    <QueryScreen title={t('medical.visits.newTitle')} query={query}>
      {(animal) => <NewVetVisitForm animal={animal} />}
    </QueryScreen>
  );
}

export function NewVetVisitScreen() {
  const animalId = useRouteParams<'NewVetVisit'>()?.animalId;
  return animalId ? <NewVetVisitForAnimal animalId={animalId} /> : <NewVetVisitForm animal={null} />;
}
