import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import {
  archiveContractTemplateMutation,
  getContractTemplateOptions,
  updateContractTemplateMutation,
  type ContractTemplate,
} from '@/services/api';
import { templateFormSchema, toTemplateFormValues } from '../template-form';
import { TemplateEditor } from './TemplateEditor';

function EditTemplateForm({ template }: { template: ContractTemplate }) {
  const form = useRecordForm(templateFormSchema, template, toTemplateFormValues);
  const update = useSaveAndGoBack(updateContractTemplateMutation(), {
    form,
    successMessage: t('contractTemplates.saved'),
  });
  const removal = useSaveAndGoBack(archiveContractTemplateMutation(), {
    form,
    confirmation: {
      title: t('contractTemplates.removeTitle'),
      message: t('contractTemplates.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
    successMessage: t('contractTemplates.removed'),
  });
  const path = { id: template.id };

  return (
    <TemplateEditor
      title={t('contractTemplates.editTemplate')}
      actions={
        template.isDefault
          ? []
          : [
              {
                icon: 'trash-outline',
                label: t('contractTemplates.remove'),
                isBusy: removal.isSaving,
                onPress: () => removal.save({ path }),
              },
            ]
      }
      type={template.type}
      form={form}
      canBecomeDefault={!template.isDefault}
      isSaving={update.isSaving}
      onSubmit={form.handleSubmit((values) => update.save({ path, body: form.getChanges(values) }))}
    />
  );
}

export function EditContractTemplateScreen() {
  const { templateId } = useRouteParams<'EditContractTemplate'>();
  const query = useApiQuery(getContractTemplateOptions({ path: { id: templateId } }));
  return (
    <QueryScreen title={t('contractTemplates.editTemplate')} query={query}>
      {(template) => <EditTemplateForm template={template} />}
    </QueryScreen>
  );
}
