import { FormScreen } from '@/components/shared/FormScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppForm } from '@/hooks/useAppForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { createTaskTemplateMutation, getWorkflowOptions } from '@/services/api';
import { TemplateFields } from '../components/TemplateFields';
import { templateFormSchema, toTemplateFormValues } from '../template-form';

export function NewTaskTemplateScreen() {
  const { stepId } = useRouteParams<'NewTaskTemplate'>();
  const steps = useApiQuery(getWorkflowOptions()).data?.steps ?? [];
  const form = useAppForm(templateFormSchema, toTemplateFormValues({ stepId }));
  const { save, isSaving } = useSaveAndGoBack(createTaskTemplateMutation(), { form });

  return (
    <FormScreen
      title={t('workflow.setup.newTemplate')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((body) => save({ body }))}
    >
      <TemplateFields form={form} steps={steps} />
    </FormScreen>
  );
}
