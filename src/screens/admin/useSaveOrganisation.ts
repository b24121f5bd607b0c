import type { FormHandle } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { updateOrganisationMutation } from '@/services/api';

export function useSaveOrganisation(form: FormHandle) {
  const navigation = useAppNavigation();
  return useSave(updateOrganisationMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: () => navigation.goBack(),
  });
}
