import type { UseMutationOptions } from '@tanstack/react-query';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { Button, type ButtonProps } from './Button';

interface RemovalRequest {
  path: { id: string };
  headers?: Record<string, string>;
}

interface RemoveRecordButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'size'> {
  mutation: Pick<UseMutationOptions<unknown, unknown, RemovalRequest>, 'mutationFn'>;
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
  message = t('care.removeMessage'),
  successMessage,
  onSuccess,
  ...buttonProps
}: RemoveRecordButtonProps) {
  const { save, isSaving } = useSave(mutation, {
    confirmation: {
      title: t('care.removeTitle'),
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
