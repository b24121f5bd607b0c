import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useConfirmation } from '@/context/DialogContext';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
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

/** The steps during which the signer holds the device. Every way of leaving them asks for a member of staff. */
export function SigningSteps({ outcome, contract, isSaving, onSign }: SigningStepsProps) {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const [step, setStep] = useState<'review' | 'signature'>('review');
  const personName = outcome.person?.name ?? '';
  const form = useAppForm(signatureFormSchema, {
    // A rescue partner is an organisation, whose representative signs under their own name.
    signerName: contract.type === 'rescue' ? '' : personName,
    strokes: [],
    hasConsented: false,
  });

  usePreventRemove(true, async ({ data }) => {
    if (step === 'signature') return setStep('review');
    const isConfirmed = await requestConfirmation({
      title: t('signing.leaveTitle'),
      message: t('signing.leaveMessage'),
      confirmLabel: t('signing.leave'),
      cancelLabel: t('signing.stay'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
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
