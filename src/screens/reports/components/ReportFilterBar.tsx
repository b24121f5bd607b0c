import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { DateRangeChips } from '@/components/shared/DateRangeChips';
import { OptionChip } from '@/components/shared/OptionChip';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { formatDateRange } from '@/lib/date-ranges';
import { toOptions } from '@/lib/options';
import type { ReportFilters } from '../report-filters';

interface ReportFilterBarProps {
  filters: ReportFilters;
  onChange: (filters: ReportFilters) => void;
}

export function ReportFilterBar({ filters, onChange }: ReportFilterBarProps) {
  const { isWide } = useLayout();
  return (
    <View className={isWide ? 'flex-row flex-wrap items-center justify-between gap-2' : 'gap-2'}>
      <DateRangeChips value={filters} onChange={(range) => onChange({ ...filters, ...range })} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <AppText variant="label" color="textMuted" className="max-w-full">
          {formatDateRange(filters)}
        </AppText>
        <OptionChip
          label={t('reports.species')}
          allLabel={t('reports.allSpecies')}
          options={toOptions(t('labels.species', { returnObjects: true }))}
          value={filters.species}
          onChange={(species) => onChange({ ...filters, species })}
        />
      </View>
    </View>
  );
}
