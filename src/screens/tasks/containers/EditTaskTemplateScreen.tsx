import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import {
  deleteTaskTemplateMutation,
  getTaskTemplateOptions,
  getWorkflowOptions,
  updateTaskTemplateMutation,
  type TaskTemplate,
  type WorkflowStep,
} from '@/services/api';
import { TemplateFields } from '../components/TemplateFields';
import { templateFormSchema, toTemplateFormValues } from '../template-form';

function EditTemplateForm({ template, steps }: { template: TaskTemplate; steps: WorkflowStep[] }) {
  const form = useRecordForm(templateFormSchema, template, toTemplateFormValues);
  const update = useSaveAndGoBack(updateTaskTemplateMutation(), { form });
  const removal = useSaveAndGoBack(deleteTaskTemplateMutation(), {
    form,
    confirmation: {
      title: t('workflow.setup.removeTemplateTitle', { title: template.title }),
      message: t('workflow.setup.removeTemplateMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
    successMessage: t('workflow.setup.templateRemoved'),
  });
  const path = { id: template.id };

  return (
    <FormScreen
      title={t('workflow.setup.editTemplate')}
      actions={[
        {
          icon: 'trash-outline',
          label: t('tasks.removeTask'),
          isBusy: removal.isSaving,
          onPress: () => removal.save({ path }),
        },
      ]}
      form={form}
      isSaving={update.isSaving}
      onSubmit={form.handleSubmit((values) => update.save({ path, body: form.getChanges(values) }))}
    >
      <TemplateFields form={form} steps={steps} />
    </FormScreen>
  );
}

export function EditTaskTemplateScreen() {
  const { templateId } = useRouteParams<'EditTaskTemplate'>();
  const query = useApiQuery(getTaskTemplateOptions({ path: { id: templateId } }));
  const steps = useApiQuery(getWorkflowOptions()).data?.steps ?? [];
  return (
    <QueryScreen title={t('workflow.setup.editTemplate')} query={query}>
      {(template) => <EditTemplateForm template={template} steps={steps} />}
    </QueryScreen>
  );
}
