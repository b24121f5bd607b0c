import { z } from 'zod';
import { useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { requiredTextSchema } from '@/lib/form-schemas';
import { AppText } from './AppText';
import { TextField } from './fields/TextField';
import { FormSheet } from './FormSheet';

const reasonFormSchema = z.object({ reason: requiredTextSchema });

export interface ReasonSheetProps {
  title: string;
  /** What the action will do. */
  message: string;
  /** Defaults to `title`. */
  submitLabel?: string;
  isSaving: boolean;
  onSubmit: (reason: string) => void;
  onClose: () => void;
}

/** Asks for the reason that voiding, releasing or overriding needs. */
export function ReasonSheet({ message, onSubmit, ...sheetProps }: ReasonSheetProps) {
  const form = useAppForm(reasonFormSchema, { reason: '' });
  return (
    <FormSheet
      submitLabel={sheetProps.title}
      {...sheetProps}
      form={form}
      submitVariant="danger"
      onSubmit={form.handleSubmit(({ reason }) => onSubmit(reason))}
    >
      <AppText color="textMuted">{message}</AppText>
      <TextField control={form.control} name="reason" label={t('common.reason')} multiline />
    </FormSheet>
  );
}
