import { t } from '@/i18n';
import { releaseHoldMutation } from '@/services/api';
import { SaveReasonSheet } from '../SaveReasonSheet';

interface ReleaseHoldSheetProps {
  holdId: string;
  onClose: () => void;
  onReleased?: () => unknown;
}

export function ReleaseHoldSheet({ holdId, onClose, onReleased }: ReleaseHoldSheetProps) {
  return (
    <SaveReasonSheet
      title={t('holds.releaseHold')}
      message={t('holds.releaseMessage')}
      mutation={releaseHoldMutation()}
      recordId={holdId}
      successMessage={t('holds.holdReleased')}
      onSuccess={() => {
        onClose();
        onReleased?.();
      }}
      onClose={onClose}
    />
  );
}
