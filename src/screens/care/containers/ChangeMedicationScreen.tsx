import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { Banner } from '@/components/shared/Banner';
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
import { getMedicationOptions, replaceMedicationMutation, type Medication } from '@/services/api';
import { medicationFormSchema, toReplacementFormValues } from '../medication-form';
import { MedicationFields } from './MedicationFields';

function ChangeMedicationForm({ medication }: { medication: Medication }) {
  const navigation = useAppNavigation();
  const format = useFormat();
  const form = useAppForm(medicationFormSchema, toReplacementFormValues(medication, format));
  const { save, isSaving } = useSave(replaceMedicationMutation(), {
    form,
    successMessage: t('medications.form.changed'),
    onSuccess: ({ id }) => navigation.popTo('Medication', { medicationId: id }),
  });

  return (
    <FormScreen
      title={t('medications.change')}
      form={form}
      submitLabel={t('medications.form.saveChange')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((body) => save({ path: { id: medication.id }, body }))}
    >
      <ListGroup>
        <AnimalLinkRow animal={medication.animal} />
      </ListGroup>
      <Banner
        tone="info"
        icon="information-circle"
        title={t('medications.form.changeNoticeTitle')}
        message={t('medications.form.changeNoticeMessage')}
      />
      <MedicationFields form={form} />
    </FormScreen>
  );
}

export function ChangeMedicationScreen() {
  const { medicationId } = useRouteParams<'ChangeMedication'>();
  const query = useApiQuery(getMedicationOptions({ path: { id: medicationId } }));
  return (
    <QueryScreen title={t('medications.change')} query={query}>
      {(medication) => <ChangeMedicationForm medication={medication} />}
    </QueryScreen>
  );
}
