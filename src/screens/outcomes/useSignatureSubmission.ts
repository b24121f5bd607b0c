import { onlineManager, useMutation } from '@tanstack/react-query';
import { useSession } from '@/context/SessionContext';
import { useSnackbar } from '@/context/SnackbarContext';
import { useQueuedSignatures } from '@/hooks/useQueuedSignatures';
import { t } from '@/i18n';
import type { Signature } from '@/services/api';
import { playErrorHaptic, playSuccessHaptic } from '@/services/device/haptics';
import {
  computeSignatureMac,
  sendQueuedSignature,
  storeQueuedSignature,
  type QueuedSignature,
} from '@/services/queued-signatures';
import type { ContractProps } from './components/ContractCard';
import { formatContractSubject } from './outcome-text';

/** Stores the contract's signature on the device, then sends it. `unsentSignature` is set while it remains there. */
export function useSignatureSubmission({ outcome, contract }: ContractProps) {
  const { organisation, user } = useSession();
  const showSnackbar = useSnackbar();
  const storedSignature = useQueuedSignatures().find((entry) => entry.contractId === contract.id);
  const { mutate, isPending } = useMutation({
    async mutationFn(values: Signature) {
      const signature = { ...values, deviceSignedAt: new Date().toISOString() };
      const entry: QueuedSignature = {
        orgId: organisation.id,
        collectorId: user.id,
        outcomeId: outcome.id,
        contractId: contract.id,
        type: contract.type,
        title: formatContractSubject(outcome, contract.type),
        animal: outcome.animal,
        signature,
        mac: computeSignatureMac(contract.macKey ?? '', signature),
      };
      await storeQueuedSignature(entry);
      return onlineManager.isOnline() ? sendQueuedSignature(entry, user.id) : 'deferred';
    },
    onSuccess: (result) => (result === 'refused' ? playErrorHaptic() : playSuccessHaptic()),
    onError: () => showSnackbar(t('signing.storageFailed')),
  });
  return {
    submitSignature: mutate,
    isSubmitting: isPending,
    unsentSignature: isPending ? undefined : storedSignature,
  };
}
