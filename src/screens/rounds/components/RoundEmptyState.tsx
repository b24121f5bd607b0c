import type { ButtonAction } from '@/components/shared/Button';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { t } from '@/i18n';
import { ALL_ANIMALS_FILTER, DOSES_FILTER } from '../round-filters';

interface RoundEmptyStateProps {
  filter: string;
  onClearFilter: () => void;
  /** Omitted for a user who cannot record an intake. */
  intakeAction?: ButtonAction;
}

export function RoundEmptyState({ filter, onClearFilter, intakeAction }: RoundEmptyStateProps) {
  if (filter === DOSES_FILTER) {
    return (
      <EmptyState
        isCompact
        icon="medical-outline"
        tone="tertiary"
        title={t('rounds.noDosesTitle')}
        message={t('rounds.noDosesMessage')}
      />
    );
  }
  if (filter !== ALL_ANIMALS_FILTER) return <NoResults onClear={onClearFilter} />;
  return (
    <EmptyState
      icon="sunny"
      animals={['beagle', 'greyCat']}
      title={t('rounds.emptyTitle')}
      message={t('rounds.emptyMessage')}
      action={intakeAction}
    />
  );
}
