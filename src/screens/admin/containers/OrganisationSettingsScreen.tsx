import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useSession } from '@/context/SessionContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { listRegionsOptions, updateOrganisationMutation } from '@/services/api';
import { OrganisationDetails } from '../components/OrganisationDetails';
import { OrganisationFields } from '../components/OrganisationFields';
import { organisationFormSchema, toOrganisationFormValues } from '../organisation-form';
import { LogoField } from './LogoField';

export function OrganisationSettingsScreen() {
  const title = t('admin.links.OrganisationSettings.title');
  const optionsQuery = useApiQuery(listRegionsOptions());
  const { organisation, subscription } = useSession();
  const form = useRecordForm(organisationFormSchema, organisation, toOrganisationFormValues);
  const { save, isSaving } = useSaveAndGoBack(updateOrganisationMutation(), { form });

  return (
    <QueryScreen title={title} query={optionsQuery}>
      {(options) =>
        subscription.isReadOnly ? (
          <ScreenScaffold title={title} isNarrow>
            <OrganisationDetails organisation={organisation} options={options} />
          </ScreenScaffold>
        ) : (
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
        )
      }
    </QueryScreen>
  );
}
