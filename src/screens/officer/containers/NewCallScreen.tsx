import { FormScreen } from '@/components/shared/FormScreen';
import { useSession } from '@/context/SessionContext';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { createCallMutation } from '@/services/api';
import { callFormSchema, toCallFormValues } from '../incident-form';
import { CallFields } from './IncidentFields';

export function NewCallScreen() {
  const navigation = useAppNavigation();
  const formatters = useFormat();
  const form = useAppForm(callFormSchema, toCallFormValues({ officer: useSession().user }, formatters));
  const { save, isSaving } = useSave(createCallMutation(), {
    form,
    successMessage: t('calls.callLogged'),
    onSuccess: (call) => navigation.replace('Call', { callId: call.id }),
  });

  return (
    <FormScreen
      title={t('calls.newCall')}
      form={form}
      submitLabel={t('calls.saveCall')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit(({ date, time, ...fields }) =>
        save({ body: { ...fields, receivedAt: formatters.toInstant(date, time) } }),
      )}
    >
      <CallFields form={form} />
    </FormScreen>
  );
}
