import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { t } from '@/i18n';
import type { QueuedSignature } from '@/services/queued-signatures';

/** The signer reads this, so the reason for a refusal is left to the staff's screen. */
export function UnsentSignatureNotice({ entry }: { entry: QueuedSignature }) {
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
          title={t('signing.handBack')}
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
