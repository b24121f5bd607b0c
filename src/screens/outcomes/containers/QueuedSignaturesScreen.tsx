import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { Banner } from '@/components/shared/Banner';
import { Button, type ButtonAction } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { EmptyState } from '@/components/shared/EmptyState';
import { HoldRefusalSheet } from '@/components/shared/holds/HoldRefusalSheet';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useConfirmation } from '@/context/DialogContext';
import { useSession } from '@/context/SessionContext';
import { useSnackbar } from '@/context/SnackbarContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { usePermissions } from '@/hooks/usePermissions';
import { useQueuedSignatures } from '@/hooks/useQueuedSignatures';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { getOutcomePermission } from '@/lib/outcome-types';
import type { ErrorBody } from '@/services/api';
import {
  removeQueuedSignature,
  sendQueuedSignature,
  type QueuedSignature,
} from '@/services/queued-signatures';

function SignatureStatus({ refusalMessage, action }: { refusalMessage?: string; action?: ButtonAction }) {
  return (
    <Banner
      tone={refusalMessage ? 'danger' : 'info'}
      icon={refusalMessage ? 'alert-circle-outline' : 'cloud-upload-outline'}
      title={t(refusalMessage ? 'signing.queued.refused' : 'signing.queued.waiting')}
      message={refusalMessage ?? t('signing.queued.waitingMessage')}
      action={action}
    />
  );
}

function QueuedSignatureCard({ entry }: { entry: QueuedSignature }) {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { user } = useSession();
  const showSnackbar = useSnackbar();
  const { formatDateTime } = useFormat();
  const [holdRefusal, setHoldRefusal] = useState<ErrorBody | null>(null);
  const { refusal, signature } = entry;
  const { mutate: sendSignature, isPending } = useMutation({
    mutationFn: () => sendQueuedSignature(entry, user.id),
    onSuccess(result) {
      if (result === 'sent') navigation.replace('Outcome', { outcomeId: entry.outcomeId });
      else showSnackbar(t(result === 'refused' ? 'signing.queued.refused' : 'signing.queued.stillWaiting'));
    },
  });
  const holdAction =
    refusal?.code === 'active_hold'
      ? { label: t('signing.queued.reviewHold'), onPress: () => setHoldRefusal(refusal) }
      : undefined;

  async function discardSignature() {
    const isConfirmed = await requestConfirmation({
      title: t('signing.queued.discardTitle'),
      message: t('signing.queued.discardMessage', { name: signature.signerName }),
      confirmLabel: t('signing.queued.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await removeQueuedSignature(entry);
  }

  return (
    <Card isPadded={false} className="px-3.5 pb-3.5">
      <AnimalLinkRow
        animal={entry.animal}
        title={entry.title}
        subtitle={joinDetails(
          t('outcomes.detail.signedBy', { name: signature.signerName }),
          formatDateTime(signature.deviceSignedAt),
        )}
      />
      <View className="gap-2.5">
        <SignatureStatus
          refusalMessage={refusal && (Object.values(refusal.fieldErrors ?? {}).join('\n') || refusal.message)}
          action={holdAction}
        />
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            label={t('common.discard')}
            variant="neutral"
            size="small"
            isFlexible
            onPress={discardSignature}
          />
          <Button
            label={t(refusal ? 'common.tryAgain' : 'signing.queued.sendNow')}
            size="small"
            isBusy={isPending}
            isFlexible
            onPress={sendSignature}
          />
        </View>
      </View>
      <HoldRefusalSheet
        error={holdRefusal}
        onClose={() => setHoldRefusal(null)}
        onReleased={() => sendSignature()}
      />
    </Card>
  );
}

export function QueuedSignaturesScreen() {
  const { hasPermission } = usePermissions();
  const queuedSignatures = useQueuedSignatures();
  return (
    <ScreenScaffold title={t('signing.queued.title')} isNarrow isRefreshable={false}>
      {queuedSignatures.map((entry) =>
        hasPermission(getOutcomePermission(entry.type)) ? (
          <QueuedSignatureCard key={entry.contractId} entry={entry} />
        ) : (
          <SignatureStatus
            key={entry.contractId}
            refusalMessage={entry.refusal && t('signing.queued.needsRoleMessage')}
          />
        ),
      )}
      {queuedSignatures.length === 0 && (
        <EmptyState
          icon="cloud-done"
          title={t('signing.queued.emptyTitle')}
          message={t('signing.queued.emptyMessage')}
        />
      )}
    </ScreenScaffold>
  );
}
