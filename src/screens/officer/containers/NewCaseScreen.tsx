import { FormScreen } from '@/components/shared/FormScreen';
import { useSession } from '@/context/SessionContext';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { createCaseMutation } from '@/services/api';
import { caseFormSchema, toCaseFormValues } from '../incident-form';
import { CaseFields } from './IncidentFields';

export function NewCaseScreen() {
  const navigation = useAppNavigation();
  const form = useAppForm(
    caseFormSchema,
    toCaseFormValues({ officer: useSession().user, openedDate: useFormat().getToday() }),
  );
  const { save, isSaving } = useSave(createCaseMutation(), {
    form,
    successMessage: ({ number }) => t('cases.caseOpened', { number }),
    onSuccess: ({ id }) => navigation.replace('Case', { caseId: id }),
  });

  return (
    <FormScreen
      title={t('cases.newCase')}
      form={form}
      submitLabel={t('cases.openCase')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((body) => save({ body }))}
    >
      <CaseFields form={form} />
    </FormScreen>
  );
}
