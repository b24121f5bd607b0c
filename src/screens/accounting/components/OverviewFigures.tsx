import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Grid } from '@/components/shared/Grid';
import type { IconName } from '@/components/shared/Icon';
import { IconTile } from '@/components/shared/IconTile';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import type { DateRange } from '@/lib/date-ranges';
import type { AccountingOverview } from '@/services/api';
import type { Tone } from '@/theme/colors';
import type { AccountingView } from '../accounting-view';

interface FigureCardProps {
  icon: IconName;
  tone: Tone;
  label: string;
  cents: number;
  note: string;
  onPress: () => void;
}

/** A browser ignores `adjustsFontSizeToFit`, so a long `amountText` needs a smaller variant. */
function getAmountVariant(amountText: string) {
  if (amountText.length <= 10) return 'figure';
  return amountText.length <= 12 ? 'heading' : 'body';
}

function FigureCard({ icon, tone, label, cents, note, onPress }: FigureCardProps) {
  const amountText = useFormat().formatMoney(cents);
  return (
    <Card onPress={onPress} className="grow">
      <View className="mb-2 flex-row items-center gap-2">
        <IconTile icon={icon} tone={tone} size={32} />
        <AppText variant="label" color="textMuted" className="flex-1">
          {label}
        </AppText>
      </View>
      <AppText variant={getAmountVariant(amountText)} weight="bold" numberOfLines={1} adjustsFontSizeToFit>
        {amountText}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {note}
      </AppText>
    </Card>
  );
}

interface OverviewFiguresProps {
  overview: AccountingOverview;
  range: DateRange;
  onChangeView: (view: AccountingView) => void;
  onOpenPayments: () => void;
}

export function OverviewFigures({ overview, range, onChangeView, onOpenPayments }: OverviewFiguresProps) {
  const { isDesktop } = useLayout();
  const { formatMoney } = useFormat();
  const { refundedCents } = overview;
  return (
    <Grid columnCount={isDesktop ? 4 : 2}>
      <FigureCard
        icon="wallet-outline"
        tone="success"
        label={t('accounting.overview.received')}
        cents={overview.receivedCents}
        note={
          refundedCents > 0
            ? t('accounting.overview.afterRefunds', { amount: formatMoney(refundedCents) })
            : t('accounting.overview.receivedNote')
        }
        onPress={onOpenPayments}
      />
      <FigureCard
        icon="time-outline"
        tone="info"
        label={t('accounting.overview.outstanding')}
        cents={overview.outstandingCents}
        note={t('accounting.overview.unpaidCount', { count: overview.unpaidInvoiceCount })}
        onPress={() => onChangeView({ tab: 'invoices', status: 'sent', endDate: range.endDate })}
      />
      <FigureCard
        icon="gift-outline"
        tone="tertiary"
        label={t('accounting.tabs.donations')}
        cents={overview.donationCents}
        note={t('donations.giftCount', { count: overview.donationCount })}
        onPress={() => onChangeView({ tab: 'donations', ...range })}
      />
      <FigureCard
        icon="cart-outline"
        tone="warning"
        label={t('accounting.tabs.expenses')}
        cents={overview.expenseCents}
        note={t('accounting.overview.expensesNote')}
        onPress={() => onChangeView({ tab: 'expenses', ...range })}
      />
    </Grid>
  );
}
