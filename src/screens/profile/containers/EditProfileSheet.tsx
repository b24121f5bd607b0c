import { z } from 'zod';
import { TextField } from '@/components/shared/fields/TextField';
import { FormSheet } from '@/components/shared/FormSheet';
import { useSession } from '@/context/SessionContext';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { requiredTextSchema, textSchema } from '@/lib/form-schemas';
import { updateProfileMutation } from '@/services/api';

const profileFormSchema = z.object({ name: requiredTextSchema, phone: textSchema });

export function EditProfileSheet({ onClose }: { onClose: () => void }) {
  const form = useRecordForm(profileFormSchema, useSession().user, ({ name, formattedPhone }) => ({
    name,
    phone: formattedPhone ?? '',
  }));
  const { save, isSaving } = useSave(updateProfileMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('profile.edit')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ body: form.getChanges(values) }))}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('users.name')} kind="name" autoComplete="name" />
      <TextField
        control={form.control}
        name="phone"
        label={t('users.phone')}
        hint={t('users.phoneHint')}
        kind="phone"
        autoComplete="tel"
      />
    </FormSheet>
  );
}
