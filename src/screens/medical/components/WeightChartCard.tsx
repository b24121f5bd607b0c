import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '@/components/shared/Badge';
import { ChartCard } from '@/components/shared/charts/ChartCard';
import { LineChart } from '@/components/shared/charts/LineChart';
import { EmptySection } from '@/components/shared/EmptySection';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { formatDate } from '@/lib/format';
import { formatWeight, type WeightUnit } from '@/lib/weight';
import type { Weight } from '@/services/api';
import { MEDICAL_ICONS } from '../medical-icons';

interface WeightChartCardProps {
  /** Latest first. */
  weights: Weight[];
  unit: WeightUnit;
  children: ReactNode;
}

function getChangeBadge(latest: Weight, previous: Weight, unit: WeightUnit): BadgeProps {
  const changeGrams = latest.grams - previous.grams;
  const values = {
    weight: formatWeight(Math.abs(changeGrams), unit),
    date: formatDate(previous.date, 'short'),
  };
  if (changeGrams === 0) return { label: t('medical.weights.unchanged', values) };
  return changeGrams > 0
    ? { icon: 'arrow-up', tone: 'info', label: t('medical.weights.gain', values) }
    : { icon: 'arrow-down', tone: 'warning', label: t('medical.weights.loss', values) };
}

export function WeightChartCard({ weights, unit, children }: WeightChartCardProps) {
  const format = useFormat();
  const [latest, previous] = weights;
  if (!latest) {
    return (
      <EmptySection
        {...MEDICAL_ICONS.weight}
        title={t('medical.weights.emptyTitle')}
        message={t('medical.weights.emptyMessage')}
      />
    );
  }
  return (
    <ChartCard
      title={formatWeight(latest.grams, unit)}
      subtitle={format.formatRelativeDate(latest.date)}
      trailing={previous && <Badge {...getChangeBadge(latest, previous, unit)} />}
    >
      {previous && (
        <LineChart
          points={weights.map(({ date, grams }) => ({ date, value: grams })).reverse()}
          formatValue={(grams) => formatWeight(grams, unit)}
        />
      )}
      {children}
    </ChartCard>
  );
}
