import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAppForm } from '@/hooks/useAppForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { requiredTextSchema } from '@/lib/form-schemas';
import { createCareEntryMutation, type AnimalReference } from '@/services/api';
import { AnimalPhoto } from '../AnimalPhoto';
import { ChipsField } from '../fields/ChipsField';
import { TextField } from '../fields/TextField';
import { FormSheet } from '../FormSheet';
import { CARE_ICONS } from './care-icons';

const careNoteFormSchema = z.object({ kind: z.enum(['note', 'concern']), notes: requiredTextSchema });

export function CareNoteSheet({ animal, onClose }: { animal: AnimalReference; onClose: () => void }) {
  const form = useAppForm(careNoteFormSchema, { kind: 'note', notes: '' });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const { save, isSaving } = useSave(createCareEntryMutation(), {
    form,
    successMessage: t(`care.noteSaved.${kind}`),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t('care.noteTitle')}
      subtitle={animal.displayName}
      leading={<AnimalPhoto animal={animal} />}
      form={form}
      submitLabel={t(`care.submitNote.${kind}`)}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((body) => save({ path: { id: animal.id }, body }))}
      onClose={onClose}
    >
      <ChipsField
        control={form.control}
        name="kind"
        label={t('care.noteKindLabel')}
        hint={kind === 'concern' ? t('care.concernHint') : undefined}
        options={[
          { value: 'note', label: t('care.kind.note'), icon: CARE_ICONS.note },
          { value: 'concern', label: t('care.concernOption'), icon: CARE_ICONS.concern },
        ]}
      />
      <TextField
        control={form.control}
        name="notes"
        label={t('care.notesLabel')}
        placeholder={t('care.notesPlaceholder')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
