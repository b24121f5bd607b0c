import clsx from 'clsx';
import { Fragment } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { ChartCard } from '@/components/shared/charts/ChartCard';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { formatNumber } from '@/lib/format';
import type { ReportSummary } from '@/services/api';
import type { StaySelection } from '../report-filters';

/** The largest scale at which the four labels fit on one line. */
const MAX_INLINE_FONT_SCALE = 1.1;

interface BalanceCardProps {
  counts: Pick<ReportSummary, 'openingCount' | 'intakeCount' | 'outcomeCount' | 'closingCount'>;
  note?: string;
  onOpenStays: (selection: StaySelection) => void;
}

/** Shows opening + intakes − outcomes = closing. */
export function BalanceCard({ counts, note, onOpenStays }: BalanceCardProps) {
  const { hasLargeText } = useLayout();
  const terms = [
    { measure: 'opening', operator: null, label: t('reports.atStart'), count: counts.openingCount },
    { measure: 'intakes', operator: '+', label: t('reports.intakes'), count: counts.intakeCount },
    { measure: 'outcomes', operator: '−', label: t('reports.outcomes'), count: counts.outcomeCount },
    { measure: 'closing', operator: '=', label: t('reports.atEnd'), count: counts.closingCount },
  ] as const;

  return (
    <ChartCard title={t('reports.inYourCare')}>
      <View className={hasLargeText ? undefined : 'flex-row items-start'}>
        {terms.map(({ measure, operator, label, count }) => (
          <Fragment key={measure}>
            {operator && !hasLargeText && (
              <AppText aria-hidden variant="figure" weight="regular" color="textMuted">
                {operator}
              </AppText>
            )}
            <Pressable
              role="button"
              aria-label={`${label}, ${formatNumber(count)}`}
              onPress={() => onOpenStays({ measure })}
              className={clsx(
                'min-h-11 items-center active:opacity-60',
                hasLargeText ? 'flex-row-reverse justify-between' : 'flex-1',
              )}
            >
              <AppText
                variant="figure"
                color={measure === 'closing' ? 'primary' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {operator && hasLargeText ? `${operator} ` : ''}
                {formatNumber(count)}
              </AppText>
              <AppText
                variant="caption"
                color="textMuted"
                maxFontSizeMultiplier={hasLargeText ? undefined : MAX_INLINE_FONT_SCALE}
                className="text-center"
              >
                {label}
              </AppText>
            </Pressable>
          </Fragment>
        ))}
      </View>
      {note ? (
        <AppText variant="caption" color="textMuted">
          {note}
        </AppText>
      ) : null}
    </ChartCard>
  );
}
