import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppForm } from '@/hooks/useAppForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import {
  createContractTemplateMutation,
  getContractTemplateOptions,
  type ContractTemplate,
} from '@/services/api';
import { templateFormSchema, toTemplateFormValues } from '../template-form';
import { TemplateEditor } from './TemplateEditor';

function NewTemplateForm({ source }: { source: ContractTemplate }) {
  const form = useAppForm(templateFormSchema, {
    ...toTemplateFormValues(source),
    name: '',
    isDefault: false,
  });
  const { save, isSaving } = useSaveAndGoBack(createContractTemplateMutation(), {
    form,
    successMessage: t('contractTemplates.saved'),
  });
  return (
    <TemplateEditor
      title={t('contractTemplates.newTemplate')}
      type={source.type}
      form={form}
      canBecomeDefault
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ body: { ...values, type: source.type } }))}
    />
  );
}

export function NewContractTemplateScreen() {
  const { sourceTemplateId } = useRouteParams<'NewContractTemplate'>();
  const query = useApiQuery(getContractTemplateOptions({ path: { id: sourceTemplateId } }));
  return (
    <QueryScreen title={t('contractTemplates.newTemplate')} query={query}>
      {(source) => <NewTemplateForm key={source.updatedAt} source={source} />}
    </QueryScreen>
  );
}
