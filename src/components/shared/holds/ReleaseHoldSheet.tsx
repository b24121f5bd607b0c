import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { releaseHoldMutation } from '@/services/api';
import { ReasonSheet } from '../ReasonSheet';

interface ReleaseHoldSheetProps {
  holdId: string;
  onClose: () => void;
  onReleased?: () => unknown;
}

export function ReleaseHoldSheet({ holdId, onClose, onReleased }: ReleaseHoldSheetProps) {
  const { save, isSaving } = useSave(releaseHoldMutation(), {
    successMessage: t('holds.holdReleased'),
    onSuccess() {
      onClose();
      onReleased?.();
    },
  });

  return (
    <ReasonSheet
      title={t('holds.releaseHold')}
      message={t('holds.releaseMessage')}
      submitLabel={t('holds.releaseHold')}
      isSaving={isSaving}
      onSubmit={(reason) => save({ path: { id: holdId }, body: { reason } })}
      onClose={onClose}
    />
  );
}
