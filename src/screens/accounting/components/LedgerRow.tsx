import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { ListRow, type ListRowProps } from '@/components/shared/ListRow';
import { RowFigure } from '@/components/shared/RowFigure';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { joinDetails } from '@/lib/format';

interface LedgerRowProps extends Pick<ListRowProps, 'title' | 'leading' | 'control' | 'onPress'> {
  date: string;
  /** An invoice number, a receipt number or a category. */
  reference: string;
  description: string;
  amountCents: number | null;
  badge?: ReactNode;
  isVoid?: boolean;
  /** Lays the values out as table columns. */
  hasColumns?: boolean;
}

/** One invoice, payment, donation or expense. */
export function LedgerRow({
  date,
  reference,
  description,
  amountCents,
  badge,
  isVoid = false,
  hasColumns = false,
  ...rowProps
}: LedgerRowProps) {
  const { formatMoney, formatRelativeDate } = useFormat();
  const { hasLargeText } = useLayout();
  const amount = amountCents !== null && (
    <AppText
      variant="rowTitle"
      color={isVoid ? 'textMuted' : 'text'}
      className={isVoid ? 'line-through' : 'no-underline'}
    >
      {formatMoney(amountCents)}
    </AppText>
  );

  if (hasColumns) {
    return (
      <ListRow
        {...rowProps}
        subtitle={description}
        trailing={
          <View className="flex-row items-center gap-3">
            <AppText color="textMuted" className="w-28">
              {reference}
            </AppText>
            <AppText color="textMuted" className="w-28">
              {formatRelativeDate(date)}
            </AppText>
            <View className="w-28 items-start">{badge}</View>
            <View className="min-w-24 items-end">{amount}</View>
          </View>
        }
      />
    );
  }

  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(formatRelativeDate(date), reference !== rowProps.title && reference)}
      trailing={
        <RowFigure>
          {amount}
          {badge}
        </RowFigure>
      }
    >
      {description ? (
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={isVoid || hasLargeText || !rowProps.onPress ? 3 : 1}
        >
          {description}
        </AppText>
      ) : null}
    </ListRow>
  );
}
