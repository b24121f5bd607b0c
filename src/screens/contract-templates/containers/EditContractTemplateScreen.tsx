import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useApiQuery } from '@/hooks/useApiQuery';
import { usePermissions } from '@/hooks/usePermissions';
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

function ReadOnlyTemplate({ template }: { template: ContractTemplate }) {
  return (
    <ScreenScaffold title={template.name} isNarrow>
      <Card>
        <AppText selectable>{template.body}</AppText>
      </Card>
    </ScreenScaffold>
  );
}

export function EditContractTemplateScreen() {
  const TemplateScreen = usePermissions().canWrite('templates:configure')
    ? EditTemplateForm
    : ReadOnlyTemplate;
  const { templateId } = useRouteParams<'EditContractTemplate'>();
  const query = useApiQuery(getContractTemplateOptions({ path: { id: templateId } }));
  return (
    <QueryScreen title={t('contractTemplates.editTemplate')} query={query}>
      {(template) => <TemplateScreen template={template} />}
    </QueryScreen>
  );
}
