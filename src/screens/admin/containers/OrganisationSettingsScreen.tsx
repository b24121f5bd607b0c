import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useSession } from '@/context/SessionContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { listRegionsOptions, updateOrganisationMutation } from '@/services/api';
import { OrganisationFields } from '../components/OrganisationFields';
import { organisationFormSchema, toOrganisationFormValues } from '../organisation-form';
import { LogoField } from './LogoField';

export function OrganisationSettingsScreen() {
  const title = t('admin.links.OrganisationSettings.title');
  const optionsQuery = useApiQuery(listRegionsOptions());
  const form = useRecordForm(organisationFormSchema, useSession().organisation, toOrganisationFormValues);
  const { save, isSaving } = useSaveAndGoBack(updateOrganisationMutation(), { form });

  return (
    <QueryScreen title={title} query={optionsQuery}>
      {(options) => (
        <FormScreen
          title={title}
          form={form}
          isSaving={isSaving}
          onSubmit={form.handleSubmit((values) => save({ body: form.getChanges(values) }))}
        >
          <LogoField
            control={form.control}
            name="logoKey"
            label={t('admin.organisation.logo')}
            hint={t('admin.organisation.logoHint')}
          />
          <OrganisationFields form={form} options={options} />
        </FormScreen>
      )}
    </QueryScreen>
  );
}
