import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Chip } from '@/components/shared/Chip';
import { DateRangeChips } from '@/components/shared/DateRangeChips';
import { OptionSheet } from '@/components/shared/OptionSheet';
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
  const [isSpeciesSheetOpen, setIsSpeciesSheetOpen] = useState(false);
  return (
    <View className={isWide ? 'flex-row flex-wrap items-center justify-between gap-2' : 'gap-2'}>
      <DateRangeChips value={filters} onChange={(range) => onChange({ ...filters, ...range })} />
      <View className="flex-row items-center justify-between gap-3">
        <AppText variant="label" color="textMuted" className="shrink">
          {formatDateRange(filters)}
        </AppText>
        <Chip
          role="button"
          label={filters.species ? t(`labels.species.${filters.species}`) : t('reports.allSpecies')}
          isSelected={filters.species !== undefined}
          onPress={() => setIsSpeciesSheetOpen(true)}
        />
      </View>
      {isSpeciesSheetOpen && (
        <OptionSheet
          title={t('reports.species')}
          options={[
            { value: undefined, label: t('reports.allSpecies') },
            ...toOptions(t('labels.species', { returnObjects: true })),
          ]}
          value={filters.species}
          onSelect={(species) => onChange({ ...filters, species })}
          onClose={() => setIsSpeciesSheetOpen(false)}
        />
      )}
    </View>
  );
}
