import { useSave, type RecordMutation } from '@/hooks/useSave';
import { ReasonSheet, type ReasonSheetProps } from './ReasonSheet';

interface SaveReasonSheetProps extends Omit<ReasonSheetProps, 'isSaving' | 'onSubmit'> {
  mutation: RecordMutation<{ body: { reason: string } }>;
  recordId: string;
  successMessage: string;
  /** Called in place of `onClose` after a successful save. */
  onSuccess?: () => void;
}

/** A ReasonSheet that sends the reason with `mutation`. */
export function SaveReasonSheet({
  mutation,
  recordId,
  successMessage,
  onSuccess,
  ...sheetProps
}: SaveReasonSheetProps) {
  const { save, isSaving } = useSave(mutation, {
    successMessage,
    onSuccess: onSuccess ?? sheetProps.onClose,
  });

  return (
    <ReasonSheet
      {...sheetProps}
      isSaving={isSaving}
      onSubmit={(reason) => save({ path: { id: recordId }, body: { reason } })}
    />
  );
}
