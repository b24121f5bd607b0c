import { useState } from 'react';
import { DetailRow } from '@/components/shared/DetailRow';
import { Button } from '@/components/shared/Button';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { ContractCard, type ContractProps } from '../components/ContractCard';
import { useContractDownload } from '../useContractDownload';
import { OutcomePaymentCard } from './OutcomePaymentCard';

export function OutcomeContractSection({ outcome, contract }: ContractProps) {
  const { formatDateTime } = useFormat();
  const { downloadContract, isDownloading } = useContractDownload(contract);
  const [isExpanded, setIsExpanded] = useState(useLayout().isWide);
  return (
    <Section title={t('outcomes.detail.contract')}>
      {contract.signedAt ? (
        <ListGroup>
          <ListRow
            title={t('outcomes.detail.signedBy', { name: contract.signerName })}
            subtitle={formatDateTime(contract.deviceSignedAt ?? contract.signedAt)}
            leading={<IconTile icon="document-text-outline" />}
            control={
              <Button
                label={t('common.open')}
                accessibilityLabel={t('outcomes.detail.openContract')}
                variant="secondary"
                size="small"
                isBusy={isDownloading}
                onPress={downloadContract}
              />
            }
          />
          {contract.emailedTo ? (
            <DetailRow label={t('outcomes.detail.emailedTo')} value={contract.emailedTo} />
          ) : null}
        </ListGroup>
      ) : null}
      {outcome.invoice && <OutcomePaymentCard invoice={outcome.invoice} />}
      <ContractCard
        outcome={outcome}
        contract={contract}
        onExpand={isExpanded ? undefined : () => setIsExpanded(true)}
      />
    </Section>
  );
}
