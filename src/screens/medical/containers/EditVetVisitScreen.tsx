import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { FormScreen } from '@/components/shared/FormScreen';
import { ListGroup } from '@/components/shared/ListGroup';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { getVetVisitOptions, updateVetVisitMutation, type VetVisit } from '@/services/api';
import { toVetVisitBody, toVetVisitFormValues, vetVisitFormSchema } from '../vet-visit-form';
import { VetVisitFields } from './VetVisitFields';

function EditVetVisitForm({ visit }: { visit: VetVisit }) {
  const format = useFormat();
  const form = useRecordForm(vetVisitFormSchema, visit, (record) => toVetVisitFormValues(record, format));
  const { save, isSaving } = useSaveAndGoBack(updateVetVisitMutation(), { form });

  return (
    <FormScreen
      title={t('medical.visits.edit')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) =>
        save({
          path: { id: visit.id },
          body: { ...toVetVisitBody(values, format), updatedAt: form.getChanges(values).updatedAt },
        }),
      )}
    >
      <ListGroup>
        <AnimalLinkRow animal={visit.animal} />
      </ListGroup>
      <VetVisitFields form={form} hasResults={visit.status === 'completed'} />
    </FormScreen>
  );
}

export function EditVetVisitScreen() {
  const { vetVisitId } = useRouteParams<'EditVetVisit'>();
  const query = useApiQuery(getVetVisitOptions({ path: { id: vetVisitId } }));
  return (
    <QueryScreen title={t('medical.visits.edit')} query={query}>
      {(visit) => <EditVetVisitForm visit={visit} />}
    </QueryScreen>
  );
}
