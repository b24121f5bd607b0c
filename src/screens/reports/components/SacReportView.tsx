import { AppText } from '@/components/shared/AppText';
import { EmptyState } from '@/components/shared/EmptyState';
import { FilterChips } from '@/components/shared/FilterChips';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { t } from '@/i18n';
import type { SacTable, Species } from '@/services/api';
import type { StaySelection } from '../report-filters';
import { BalanceCard } from './BalanceCard';
import { SacMatrix } from './SacMatrix';

interface SacReportViewProps {
  tables: SacTable[];
  /** The first table is shown when this species has none. */
  species: Species | undefined;
  onSelectSpecies: (species: Species) => void;
  onOpenStays: (selection: StaySelection, species: Species) => void;
}

export function SacReportView({ tables, species, onSelectSpecies, onOpenStays }: SacReportViewProps) {
  const table = tables.find((candidate) => candidate.species === species) ?? tables[0];
  if (!table)
    return (
      <EmptyState
        icon="grid"
        animals={['redDog', 'whiteRabbit']}
        title={t('reports.sac.emptyTitle')}
        message={t('reports.sac.emptyMessage')}
      />
    );

  const openStays = (selection: StaySelection) => onOpenStays(selection, table.species);
  return (
    <>
      <FilterChips
        options={tables.map((option) => ({
          value: option.species,
          label: t(`labels.species.${option.species}`),
        }))}
        value={table.species}
        onChange={onSelectSpecies}
      />
      <SplitColumns
        first={
          <>
            <BalanceCard
              counts={table}
              note={t('reports.sac.inFoster', {
                openingCount: table.openingFosterCount,
                closingCount: table.closingFosterCount,
              })}
              onOpenStays={openStays}
            />
            <SacMatrix measure="intakes" rows={table.intakes} onOpenStays={openStays} />
          </>
        }
        second={
          <>
            <SacMatrix measure="outcomes" rows={table.outcomes} onOpenStays={openStays} />
            <AppText variant="caption" color="textMuted">
              {t('reports.sac.note')}
            </AppText>
          </>
        }
      />
    </>
  );
}
