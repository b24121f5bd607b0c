import { z } from 'zod';
import { TextField } from '@/components/shared/fields/TextField';
import { FormSheet } from '@/components/shared/FormSheet';
import { RemoveRecordButton } from '@/components/shared/RemoveRecordButton';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { allowEmpty, emailSchema, requiredTextSchema, textSchema } from '@/lib/form-schemas';
import {
  archiveVetOfficeMutation,
  createVetOfficeMutation,
  updateVetOfficeMutation,
  type VetOffice,
} from '@/services/api';
import type { Editable, EditorSheetProps } from '../useRecordEditor';

const vetOfficeFormSchema = z.object({
  name: requiredTextSchema,
  contact: textSchema,
  phone: allowEmpty(textSchema),
  email: allowEmpty(emailSchema),
  address: textSchema,
});

function toFormValues({ name, contact, phone, email, address }: Editable<VetOffice>) {
  return { name, contact, phone: phone ?? '', email: email ?? '', address };
}

interface VetOfficeSheetProps extends EditorSheetProps<VetOffice> {
  initialName?: string;
  /** Called in place of `onClose` when a new office is saved. */
  onCreated?: (office: VetOffice) => void;
}

export function VetOfficeSheet({ record, initialName = '', onCreated, onClose }: VetOfficeSheetProps) {
  const draft = { updatedAt: '', name: initialName, contact: '', phone: null, email: null, address: '' };
  const form = useRecordForm(vetOfficeFormSchema, record ?? draft, toFormValues);
  const creation = useSave(createVetOfficeMutation(), {
    form,
    successMessage: ({ name }) => t('medical.offices.added', { name }),
    onSuccess: onCreated ?? onClose,
  });
  const update = useSave(updateVetOfficeMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t(record ? 'medical.offices.edit' : 'medical.offices.add')}
      form={form}
      isSaving={creation.isSaving || update.isSaving}
      onSubmit={form.handleSubmit((values) =>
        record
          ? update.save({ path: { id: record.id }, body: form.getChanges(values) })
          : creation.save({ body: values }),
      )}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" kind="name" label={t('medical.offices.name')} />
      <TextField control={form.control} name="contact" kind="name" label={t('medical.offices.contact')} />
      <TextField control={form.control} name="phone" kind="phone" label={t('medical.offices.phone')} />
      <TextField control={form.control} name="email" kind="email" label={t('medical.offices.email')} />
      <TextField control={form.control} name="address" label={t('medical.offices.address')} multiline />
      {record && (
        <RemoveRecordButton
          label={t('medical.offices.remove')}
          mutation={archiveVetOfficeMutation()}
          recordId={record.id}
          message={t('medical.offices.removeMessage')}
          successMessage={t('medical.offices.removed')}
          onSuccess={onClose}
        />
      )}
    </FormSheet>
  );
}
