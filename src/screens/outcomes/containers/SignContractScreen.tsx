import { onlineManager, useMutation } from '@tanstack/react-query';
import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useSession } from '@/context/SessionContext';
import { useSnackbar } from '@/context/SnackbarContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useQueuedSignatures } from '@/hooks/useQueuedSignatures';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { getOutcomeOptions, type Signature } from '@/services/api';
import { playErrorHaptic, playSuccessHaptic } from '@/services/device/haptics';
import {
  sendQueuedSignature,
  storeQueuedSignature,
  type QueuedSignature,
} from '@/services/queued-signatures';
import type { ContractProps } from '../components/ContractCard';
import { formatContractSubject } from '../outcome-text';
import { OutcomeCompletion } from './OutcomeCompletion';
import { SigningSteps } from './SigningSteps';

/** The signer reads this, so the reason for a refusal is left to the staff's screen. */
function QueuedSignatureNotice({ entry }: { entry: QueuedSignature }) {
  const navigation = useAppNavigation();
  const action = entry.refusal
    ? { label: t('signing.queued.seeWhy'), onPress: () => navigation.replace('QueuedSignatures') }
    : { label: t('common.done'), onPress: () => navigation.goBack() };
  return (
    <ScreenScaffold
      title={t('signing.thankYou')}
      isNarrow
      isRefreshable={false}
      footer={<Button {...action} isFlexible />}
    >
      <ListGroup>
        <ListRow
          title={entry.title}
          subtitle={t('outcomes.detail.signedBy', { name: entry.signature.signerName })}
          leading={<AnimalPhoto animal={entry.animal} size={48} />}
        />
      </ListGroup>
      {entry.refusal ? (
        <EmptyState
          isCompact
          tone="warning"
          icon="hand-left-outline"
          title={t('signing.leaveTitle')}
          message={t('signing.queued.handBackMessage')}
        />
      ) : (
        <EmptyState
          isCompact
          tone="info"
          icon="cloud-upload-outline"
          title={t('signing.queued.waiting')}
          message={t('signing.queued.waitingMessage')}
        />
      )}
    </ScreenScaffold>
  );
}

function PendingContract({ outcome, contract }: ContractProps) {
  const orgId = useSession().organisation.id;
  const showSnackbar = useSnackbar();
  const storedSignature = useQueuedSignatures().find((entry) => entry.contractId === contract.id);
  const submission = useMutation({
    async mutationFn(signature: Signature) {
      const entry: QueuedSignature = {
        orgId,
        outcomeId: outcome.id,
        contractId: contract.id,
        type: contract.type,
        title: formatContractSubject(outcome, contract.type),
        animal: outcome.animal,
        signature: { ...signature, deviceSignedAt: new Date().toISOString() },
      };
      await storeQueuedSignature(entry);
      return onlineManager.isOnline() ? sendQueuedSignature(entry) : 'deferred';
    },
    onSuccess: (result) => (result === 'refused' ? playErrorHaptic() : playSuccessHaptic()),
    onError: () => showSnackbar(t('signing.storageFailed')),
  });

  if (storedSignature && !submission.isPending) return <QueuedSignatureNotice entry={storedSignature} />;
  return (
    <SigningSteps
      outcome={outcome}
      contract={contract}
      isSaving={submission.isPending}
      onSign={submission.mutate}
    />
  );
}

export function SignContractScreen() {
  const { outcomeId } = useRouteParams<'SignContract'>();
  const query = useApiQuery(getOutcomeOptions({ path: { id: outcomeId } }));
  return (
    <QueryScreen title={t('signing.reviewTitle')} query={query}>
      {(outcome) => {
        const { contract, status } = outcome;
        if (contract && status === 'pending')
          return <PendingContract outcome={outcome} contract={contract} />;
        if (contract && status === 'completed')
          return <OutcomeCompletion outcome={outcome} contract={contract} />;
        return (
          <ScreenScaffold title={t('signing.signatureTitle')} isNarrow>
            <EmptyState
              icon="document-text"
              title={t('signing.unavailableTitle')}
              message={t('signing.unavailableMessage')}
            />
          </ScreenScaffold>
        );
      }}
    </QueryScreen>
  );
}
