import { HeaderProgress } from '@/components/shared/ProgressBar';
import { t } from '@/i18n';

const STEPS = ['details', 'review', 'signature'] as const;

export function StepProgress({ step }: { step: (typeof STEPS)[number] }) {
  const stepNumber = STEPS.indexOf(step) + 1;
  return (
    <HeaderProgress
      value={stepNumber}
      total={STEPS.length}
      startLabel={t('signing.step', { step: stepNumber, total: STEPS.length })}
      endLabel={t(`signing.stepNames.${step}`)}
    />
  );
}
