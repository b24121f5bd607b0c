import { Avatar } from '@/components/shared/Avatar';
import { Badge } from '@/components/shared/Badge';
import { IconTile } from '@/components/shared/IconTile';
import { t } from '@/i18n';
import type { DonationSummary } from '@/services/api';
import { LedgerRow } from './LedgerRow';

export function DonationBadge({ donation }: { donation: DonationSummary }) {
  if (donation.voidedAt) return <Badge label={t('accounting.voided')} />;
  if (donation.method) return <Badge label={t(`accounting.methods.${donation.method}`)} tone="success" />;
  return <Badge label={t('donations.kinds.in_kind')} tone="tertiary" icon="cube" />;
}

interface DonationRowProps {
  donation: DonationSummary;
  hasColumns: boolean;
  onPress: () => void;
}

export function DonationRow({ donation, ...rowProps }: DonationRowProps) {
  const { person } = donation;
  return (
    <LedgerRow
      {...rowProps}
      title={person?.name ?? t('donations.anonymous')}
      leading={
        person ? <Avatar name={person.name} /> : <IconTile icon="gift-outline" tone="neutral" size={44} />
      }
      date={donation.date}
      reference={donation.number}
      description={donation.description}
      amountCents={donation.kind === 'money' ? donation.amountCents : null}
      badge={<DonationBadge donation={donation} />}
      isVoid={donation.voidedAt !== null}
    />
  );
}
