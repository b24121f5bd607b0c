import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { EmptyState } from '@/components/shared/EmptyState';
import { HoldRefusalSheet } from '@/components/shared/holds/HoldRefusalSheet';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useConfirmation } from '@/context/DialogContext';
import { useSnackbar } from '@/context/SnackbarContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useHeldSignatures } from '@/hooks/useHeldSignatures';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { getOutcomePermission } from '@/lib/outcome-types';
import type { ErrorBody } from '@/services/api';
import { removeHeldSignature, sendHeldSignature, type HeldSignature } from '@/services/held-signatures';

function HeldSignatureCard({ held }: { held: HeldSignature }) {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const { formatDateTime } = useFormat();
  const [holdRefusal, setHoldRefusal] = useState<ErrorBody | null>(null);
  const { refusal, signature } = held;
  const { mutate: sendSignature, isPending } = useMutation({
    mutationFn: () => sendHeldSignature(held),
    onSuccess(result) {
      if (result === 'sent') navigation.replace('SignContract', { outcomeId: held.outcomeId });
      else showSnackbar(t(result === 'refused' ? 'signing.held.refused' : 'signing.held.stillWaiting'));
    },
  });
  const holdAction =
    refusal?.code === 'active_hold'
      ? { label: t('signing.held.reviewHold'), onPress: () => setHoldRefusal(refusal) }
      : undefined;

  async function discardSignature() {
    const isConfirmed = await requestConfirmation({
      title: t('signing.held.discardTitle'),
      message: t('signing.held.discardMessage', { name: signature.signerName }),
      confirmLabel: t('signing.held.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await removeHeldSignature(held);
  }

  return (
    <Card isPadded={false} className="px-3.5 pb-3.5">
      <AnimalLinkRow
        animal={held.animal}
        title={held.title}
        subtitle={joinDetails(
          t('outcomes.detail.signedBy', { name: signature.signerName }),
          formatDateTime(signature.deviceSignedAt),
        )}
      />
      <View className="gap-2.5">
        {refusal ? (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            title={t('signing.held.refused')}
            message={Object.values(refusal.fieldErrors ?? {}).join('\n') || refusal.message}
            action={holdAction}
          />
        ) : (
          <Banner
            tone="info"
            icon="cloud-upload-outline"
            title={t('signing.held.waiting')}
            message={t('signing.held.waitingMessage')}
          />
        )}
        <View className="flex-row gap-2.5">
          <Button
            label={t('common.discard')}
            variant="neutral"
            size="small"
            isFlexible
            onPress={discardSignature}
          />
          <Button
            label={t(refusal ? 'common.tryAgain' : 'signing.held.sendNow')}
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

export function HeldSignaturesScreen() {
  const { hasPermission } = usePermissions();
  const heldSignatures = useHeldSignatures();
  return (
    <ScreenScaffold title={t('signing.held.title')} isNarrow isRefreshable={false}>
      {heldSignatures.map((held) =>
        hasPermission(getOutcomePermission(held.type)) ? (
          <HeldSignatureCard key={held.contractId} held={held} />
        ) : (
          <Banner
            key={held.contractId}
            tone="info"
            icon="lock-closed-outline"
            title={held.title}
            message={t('signing.held.needsRoleMessage')}
          />
        ),
      )}
      {heldSignatures.length === 0 && (
        <EmptyState
          icon="cloud-done"
          title={t('signing.held.emptyTitle')}
          message={t('signing.held.emptyMessage')}
        />
      )}
    </ScreenScaffold>
  );
}
