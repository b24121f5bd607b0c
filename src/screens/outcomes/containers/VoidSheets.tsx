import { SaveReasonSheet } from '@/components/shared/SaveReasonSheet';
import { t } from '@/i18n';
import { voidIntakeMutation, voidOutcomeMutation } from '@/services/api';

export function VoidOutcomeSheet({ outcomeId, onClose }: { outcomeId: string; onClose: () => void }) {
  return (
    <SaveReasonSheet
      title={t('outcomes.void.outcome')}
      message={t('outcomes.void.outcomeMessage')}
      mutation={voidOutcomeMutation()}
      recordId={outcomeId}
      successMessage={t('outcomes.void.outcomeDone')}
      onClose={onClose}
    />
  );
}

export function VoidIntakeSheet({ stayId, onClose }: { stayId: string; onClose: () => void }) {
  return (
    <SaveReasonSheet
      title={t('outcomes.void.intake')}
      message={t('outcomes.void.intakeMessage')}
      mutation={voidIntakeMutation()}
      recordId={stayId}
      successMessage={t('outcomes.void.intakeDone')}
      onClose={onClose}
    />
  );
}
