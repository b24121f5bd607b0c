import { z } from 'zod';
import { DateField } from '@/components/shared/fields/DateField';
import { TextField } from '@/components/shared/fields/TextField';
import { FormSheet } from '@/components/shared/FormSheet';
import { RemoveRecordButton } from '@/components/shared/RemoveRecordButton';
import { useAppForm, type FormOf } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { requiredTextSchema } from '@/lib/form-schemas';
import {
  archiveCaseNoteMutation,
  createCaseNoteMutation,
  updateCaseNoteMutation,
  type CaseNote,
} from '@/services/api';

const noteFormSchema = z.object({ body: requiredTextSchema, date: requiredTextSchema });

function NoteFields({ form: { control } }: { form: FormOf<typeof noteFormSchema> }) {
  const { getToday } = useFormat();
  return (
    <>
      <TextField
        control={control}
        name="body"
        label={t('cases.note')}
        placeholder={t('cases.notePlaceholder')}
        multiline
        autoFocus
      />
      <DateField control={control} name="date" label={t('common.date')} maxDate={getToday()} />
    </>
  );
}

interface NewCaseNoteSheetProps {
  caseId: string;
  onSaved: () => void;
  onClose: () => void;
}

export function NewCaseNoteSheet({ caseId, onSaved, onClose }: NewCaseNoteSheetProps) {
  const form = useAppForm(noteFormSchema, { body: '', date: useFormat().getToday() });
  const { save, isSaving } = useSave(createCaseNoteMutation(), {
    form,
    successMessage: t('cases.noteAdded'),
    onSuccess: onSaved,
  });
  return (
    <FormSheet
      title={t('cases.addNote')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((body) => save({ path: { id: caseId }, body }))}
      onClose={onClose}
    >
      <NoteFields form={form} />
    </FormSheet>
  );
}

export function EditCaseNoteSheet({ note, onClose }: { note: CaseNote; onClose: () => void }) {
  const path = { id: note.id };
  const form = useRecordForm(noteFormSchema, note, ({ body, date }) => ({ body, date }));
  const { save, isSaving } = useSave(updateCaseNoteMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('cases.editNote')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ path, body: form.getChanges(values) }))}
      onClose={onClose}
    >
      <NoteFields form={form} />
      <RemoveRecordButton
        icon="trash-outline"
        label={t('cases.removeNote')}
        mutation={archiveCaseNoteMutation()}
        recordId={note.id}
        message={t('cases.removeNoteMessage')}
        successMessage={t('cases.noteRemoved')}
        onSuccess={onClose}
      />
    </FormSheet>
  );
}
