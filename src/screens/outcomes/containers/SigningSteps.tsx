import { useState } from 'react';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import type { Signature } from '@/services/api';
import { ContractCard, type ContractProps } from '../components/ContractCard';
import { SignatureStep } from '../components/SignatureStep';
import { StepProgress } from '../components/StepProgress';
import { signatureFormSchema } from '../outcome-forms';

interface SigningStepsProps extends ContractProps {
  isSaving: boolean;
  onSign: (signature: Signature) => void;
}

export function SigningSteps({ outcome, contract, isSaving, onSign }: SigningStepsProps) {
  const [step, setStep] = useState<'review' | 'signature'>('review');
  const personName = outcome.person?.name ?? '';
  const form = useAppForm(signatureFormSchema, {
    // A rescue partner is an organisation, whose representative signs under their own name.
    signerName: contract.type === 'rescue' ? '' : personName,
    strokes: [],
    hasConsented: false,
  });

  if (step === 'signature') {
    return (
      <SignatureStep
        outcome={outcome}
        contract={contract}
        form={form}
        isSaving={isSaving}
        onSubmit={form.handleSubmit((signature) => onSign(signature))}
        onBack={() => setStep('review')}
      />
    );
  }
  return (
    <ScreenScaffold
      title={t('signing.reviewTitle')}
      headerContent={<StepProgress step="review" />}
      isNarrow
      isRefreshable={false}
      footer={
        <Button label={t('signing.continueToSignature')} isFlexible onPress={() => setStep('signature')} />
      }
    >
      <Banner tone="info" icon="phone-portrait-outline" title={t('signing.handOver', { name: personName })} />
      <ContractCard outcome={outcome} contract={contract} />
    </ScreenScaffold>
  );
}
