import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { DetailRow } from '@/components/shared/DetailRow';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { PersonLinkRow } from '@/components/shared/PersonLinkRow';
import { Section } from '@/components/shared/Section';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { useSession } from '@/context/SessionContext';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { formatDate } from '@/lib/format';
import type { Donation } from '@/services/api';
import { DonationBadge } from './DonationRow';

function GiftCard({ donation }: { donation: Donation }) {
  const { formatMoney } = useFormat();
  const { kind, voidReason } = donation;
  return (
    <Card isPadded={false} className="items-center gap-2 px-3.5 py-5">
      <IconTile
        icon={kind === 'money' ? 'gift' : 'cube'}
        tone={voidReason ? 'neutral' : 'tertiary'}
        size={56}
      />
      <View>
        <AppText
          variant={kind === 'money' ? 'title' : 'figure'}
          color={voidReason ? 'textMuted' : 'text'}
          className="text-center"
        >
          {kind === 'money' ? formatMoney(donation.amountCents) : donation.description}
        </AppText>
        <AppText color="textMuted" className="text-center">
          {formatDate(donation.date, 'long')}
        </AppText>
      </View>
      <DonationBadge donation={donation} />
      {voidReason ? (
        <AppText variant="caption" color="textMuted" className="text-center">
          {voidReason}
        </AppText>
      ) : null}
    </Card>
  );
}

export function DonationOverview({ donation }: { donation: Donation }) {
  const { formatMoney, formatDateTime } = useFormat();
  const { taxStatusStatement } = useSession().organisation;
  const { person, estimatedValueCents, emailedAt, notes } = donation;
  return (
    <SplitColumns
      first={
        <>
          <GiftCard donation={donation} />
          <ListGroup>
            {person ? (
              <PersonLinkRow person={person} subtitle={person.email ?? undefined} />
            ) : (
              <ListRow
                title={t('donations.anonymous')}
                subtitle={t('donations.anonymousNote')}
                leading={<IconTile icon="person-outline" tone="neutral" size={44} />}
              />
            )}
            {estimatedValueCents !== null && (
              <DetailRow label={t('donations.estimatedValue')} value={formatMoney(estimatedValueCents)} />
            )}
            {emailedAt ? (
              <DetailRow label={t('accounting.lastEmailed')} value={formatDateTime(emailedAt)} />
            ) : null}
            {notes ? (
              <AppText selectable className="py-3">
                {notes}
              </AppText>
            ) : null}
          </ListGroup>
        </>
      }
      second={
        <Section title={t('donations.onReceipt')}>
          <Card className="gap-2">
            <AppText>{donation.disclosure}</AppText>
            <AppText color={taxStatusStatement ? 'text' : 'textMuted'}>
              {taxStatusStatement || t('donations.noStatusStatement')}
            </AppText>
          </Card>
        </Section>
      }
    />
  );
}
