import { z } from 'zod';
import { ChipsField } from '@/components/shared/fields/ChipsField';
import { TextField } from '@/components/shared/fields/TextField';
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
  const commonActions = Object.values(t('calls.commonActions', { returnObjects: true }));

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
      <ChipsField
        control={form.control}
        name="actionTaken"
        label={t('calls.actionTaken')}
        options={commonActions.map((label) => ({ value: label, label }))}
      />
      <TextField control={form.control} name="actionTaken" label={t('calls.actionDetails')} multiline />
    </FormSheet>
  );
}
