import { ReasonSheet } from '@/components/shared/ReasonSheet';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { voidIntakeMutation, voidOutcomeMutation } from '@/services/api';

export function VoidOutcomeSheet({ outcomeId, onClose }: { outcomeId: string; onClose: () => void }) {
  const { save, isSaving } = useSave(voidOutcomeMutation(), {
    successMessage: t('outcomes.void.outcomeDone'),
    onSuccess: onClose,
  });
  return (
    <ReasonSheet
      title={t('outcomes.void.outcome')}
      message={t('outcomes.void.outcomeMessage')}
      submitLabel={t('outcomes.void.outcome')}
      isSaving={isSaving}
      onSubmit={(reason) => save({ path: { id: outcomeId }, body: { reason } })}
      onClose={onClose}
    />
  );
}

export function VoidIntakeSheet({ stayId, onClose }: { stayId: string; onClose: () => void }) {
  const { save, isSaving } = useSave(voidIntakeMutation(), {
    successMessage: t('outcomes.void.intakeDone'),
    onSuccess: onClose,
  });
  return (
    <ReasonSheet
      title={t('outcomes.void.intake')}
      message={t('outcomes.void.intakeMessage')}
      submitLabel={t('outcomes.void.intake')}
      isSaving={isSaving}
      onSubmit={(reason) => save({ path: { id: stayId }, body: { reason } })}
      onClose={onClose}
    />
  );
}
