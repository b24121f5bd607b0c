import { useSave, type RecordMutation } from '@/hooks/useSave';
import { t } from '@/i18n';
import { Button, type ButtonProps } from './Button';

interface RemoveRecordButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'size'> {
  mutation: RecordMutation;
  recordId: string;
  /** What the removal will do. */
  message?: string;
  successMessage: string;
  onSuccess: () => void;
}

/** Runs `mutation` on the record after the user has confirmed its removal. */
export function RemoveRecordButton({
  mutation,
  recordId,
  message = t('common.removeMessage'),
  successMessage,
  onSuccess,
  ...buttonProps
}: RemoveRecordButtonProps) {
  const { save, isSaving } = useSave(mutation, {
    confirmation: {
      title: t('common.removeTitle'),
      message,
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
    successMessage,
    onSuccess,
  });

  return (
    <Button
      size="small"
      {...buttonProps}
      variant="danger"
      isBusy={isSaving}
      onPress={() => save({ path: { id: recordId } })}
    />
  );
}
