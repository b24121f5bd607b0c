import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { getCaseOptions, updateCaseMutation, type Case } from '@/services/api';
import { caseFormSchema, toCaseFormValues } from '../incident-form';
import { CaseFields } from './IncidentFields';

function EditCaseForm({ officerCase }: { officerCase: Case }) {
  const form = useRecordForm(caseFormSchema, officerCase, toCaseFormValues);
  const { save, isSaving } = useSaveAndGoBack(updateCaseMutation(), { form });

  return (
    <FormScreen
      title={t('cases.editCase')}
      subtitle={officerCase.number}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) =>
        save({ path: { id: officerCase.id }, body: form.getChanges(values) }),
      )}
    >
      <CaseFields form={form} />
    </FormScreen>
  );
}

export function EditCaseScreen() {
  const { caseId } = useRouteParams<'EditCase'>();
  const query = useApiQuery(getCaseOptions({ path: { id: caseId } }));
  return (
    <QueryScreen title={t('cases.editCase')} query={query}>
      {(officerCase) => <EditCaseForm officerCase={officerCase} />}
    </QueryScreen>
  );
}
