import { z } from 'zod';
import { SuggestionField } from '@/components/shared/fields/SuggestionField';
import { FormSheet } from '@/components/shared/FormSheet';
import { useAppForm } from '@/hooks/useAppForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { textSchema } from '@/lib/form-schemas';
import { updateCallMutation, type Call } from '@/services/api';
import { getLocationLabel } from '../incident-display';

const resolutionSchema = z.object({ actionTaken: textSchema });

export function ResolveCallSheet({ call, onClose }: { call: Call; onClose: () => void }) {
  const { id, updatedAt, actionTaken } = call;
  const form = useAppForm(resolutionSchema, { actionTaken });
  const { save, isSaving } = useSave(updateCallMutation(), {
    form,
    successMessage: t('calls.callResolved'),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t('calls.resolveCall')}
      subtitle={getLocationLabel(call)}
      form={form}
      submitLabel={t('calls.resolveCall')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) =>
        save({ path: { id }, body: { ...values, status: 'resolved', updatedAt } }),
      )}
      onClose={onClose}
    >
      <SuggestionField
        control={form.control}
        name="actionTaken"
        label={t('calls.actionTaken')}
        suggestions={Object.values(t('calls.commonActions', { returnObjects: true }))}
      />
    </FormSheet>
  );
}
