import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { FormScreen } from '@/components/shared/FormScreen';
import { ListGroup } from '@/components/shared/ListGroup';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { createCremationMutation, getAnimalOptions } from '@/services/api';
import { CremationFields } from '../components/CremationFields';
import { cremationFormSchema, toCremationFormValues } from '../cremation-form';

export function NewCremationScreen() {
  const path = { id: useRouteParams<'NewCremation'>().animalId };
  const navigation = useAppNavigation();
  const query = useApiQuery(getAnimalOptions({ path }));
  const form = useAppForm(cremationFormSchema, toCremationFormValues({ date: useFormat().getToday() }));
  const { save, isSaving } = useSave(createCremationMutation(), {
    form,
    successMessage: t('endOfLife.cremation.recorded'),
    onSuccess: () => navigation.goBack(),
  });
  const title = t('endOfLife.cremation.record');

  return (
    <QueryScreen title={title} query={query}>
      {(animal) => (
        <FormScreen
          title={title}
          form={form}
          isSaving={isSaving}
          onSubmit={form.handleSubmit((body) => save({ path, body }))}
        >
          <ListGroup>
            <AnimalLinkRow animal={animal} />
          </ListGroup>
          <CremationFields form={form} />
        </FormScreen>
      )}
    </QueryScreen>
  );
}
