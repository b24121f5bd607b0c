import type { ButtonAction } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { t } from '@/i18n';

export function EmptyStep({ stepName }: { stepName: string }) {
  return (
    <EmptyState
      isCompact
      icon="checkmark-done"
      title={t('workflow.emptyStepTitle', { step: stepName })}
      message={t('workflow.emptyStepMessage')}
    />
  );
}

export function EmptyBoard({ intakeAction }: { intakeAction: ButtonAction | undefined }) {
  return (
    <EmptyState
      icon="footsteps"
      animals={['redDog', 'greyCat']}
      title={t('workflow.emptyBoardTitle')}
      message={t('workflow.emptyBoardMessage')}
      action={intakeAction}
    />
  );
}
