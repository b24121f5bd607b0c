import { Banner } from '@/components/shared/Banner';
import { FilterChips } from '@/components/shared/FilterChips';
import { t } from '@/i18n';
import type { RoundSummary } from '@/services/api';
import { ALL_ANIMALS_FILTER, listFilterOptions } from '../round-filters';

interface RoundListHeaderProps {
  summary: RoundSummary;
  filter: string;
  onChangeFilter: (filter: string) => void;
}

export function RoundListHeader({ summary, filter, onChangeFilter }: RoundListHeaderProps) {
  const { animalCount, doneCount, dueDoseCount, hasStarted } = summary;
  const isFinished = animalCount > 0 && doneCount === animalCount && dueDoseCount === 0;
  const hasFilters = animalCount > 0 || dueDoseCount > 0 || filter !== ALL_ANIMALS_FILTER;
  return (
    <>
      {hasFilters && (
        <FilterChips options={listFilterOptions(summary)} value={filter} onChange={onChangeFilter} />
      )}
      {!hasStarted && (
        <Banner
          tone="info"
          icon="moon"
          title={t('rounds.notStartedTitle')}
          message={t('rounds.notStartedMessage')}
        />
      )}
      {isFinished && (
        <Banner
          tone="success"
          icon="checkmark-done"
          title={t('rounds.finishedTitle')}
          message={t('rounds.finishedMessage')}
        />
      )}
    </>
  );
}
