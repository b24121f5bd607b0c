import { EmptyState } from '@/components/shared/EmptyState';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { getOutcomeOptions } from '@/services/api';
import type { ContractProps } from '../components/ContractCard';
import { useSignatureSubmission } from '../useSignatureSubmission';
import { useSignerLock } from '../useSignerLock';
import { OutcomeCompletion } from './OutcomeCompletion';
import { SigningSteps } from './SigningSteps';
import { UnsentSignatureNotice } from './UnsentSignatureNotice';

function UnavailableContract() {
  return (
    <ScreenScaffold title={t('signing.signatureTitle')} isNarrow>
      <EmptyState
        icon="document-text"
        title={t('signing.unavailableTitle')}
        message={t('signing.unavailableMessage')}
      />
    </ScreenScaffold>
  );
}

/** Every state that can appear while the signer holds the device. */
function SigningFlow(props: ContractProps) {
  const { status } = props.outcome;
  const { submitSignature, isSubmitting, unsentSignature } = useSignatureSubmission(props);
  const lock = useSignerLock(status === 'pending' && !unsentSignature);

  if (status === 'completed') return <OutcomeCompletion {...props} lock={lock} />;
  if (unsentSignature) return <UnsentSignatureNotice entry={unsentSignature} />;
  if (status !== 'pending') return <UnavailableContract />;
  return <SigningSteps {...props} isSaving={isSubmitting} onSign={submitSignature} />;
}

export function SignContractScreen() {
  const { outcomeId } = useRouteParams<'SignContract'>();
  const query = useApiQuery(getOutcomeOptions({ path: { id: outcomeId } }));
  return (
    <QueryScreen title={t('signing.reviewTitle')} query={query}>
      {(outcome) =>
        outcome.contract ? (
          <SigningFlow outcome={outcome} contract={outcome.contract} />
        ) : (
          <UnavailableContract />
        )
      }
    </QueryScreen>
  );
}
