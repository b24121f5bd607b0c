import type { z } from 'zod';
import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { getCallOptions, updateCallMutation, type Call } from '@/services/api';
import { callFormSchema, toCallFormValues } from '../incident-form';
import { CallFields } from './IncidentFields';

function EditCallForm({ call }: { call: Call }) {
  const formatters = useFormat();
  const form = useRecordForm(callFormSchema, call, (record) => toCallFormValues(record, formatters));
  const { save, isSaving } = useSaveAndGoBack(updateCallMutation(), { form });

  function saveChanges(values: z.output<typeof callFormSchema>) {
    const { date, time, ...changes } = form.getChanges(values);
    const receivedAt = date || time ? formatters.toInstant(values.date, values.time) : undefined;
    return save({ path: { id: call.id }, body: { ...changes, receivedAt } });
  }

  return (
    <FormScreen
      title={t('calls.editCall')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit(saveChanges)}
    >
      <CallFields form={form} />
    </FormScreen>
  );
}

export function EditCallScreen() {
  const { callId } = useRouteParams<'EditCall'>();
  const query = useApiQuery(getCallOptions({ path: { id: callId } }));
  return (
    <QueryScreen title={t('calls.editCall')} query={query}>
      {(call) => <EditCallForm call={call} />}
    </QueryScreen>
  );
}
