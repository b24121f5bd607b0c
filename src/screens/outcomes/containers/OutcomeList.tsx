import { useState } from 'react';
import type { ButtonAction } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { FilterChips } from '@/components/shared/FilterChips';
import { Grid } from '@/components/shared/Grid';
import { ListGroup } from '@/components/shared/ListGroup';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { StatTile } from '@/components/shared/StatTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { formatDate, formatNumber } from '@/lib/format';
import { ALL_OPTION, toOptions } from '@/lib/options';
import {
  listOutcomesInfiniteOptions,
  type OutcomeCounts,
  type OutcomeSummary,
  type OutcomeType,
} from '@/services/api';
import { OutcomeRow } from '../components/OutcomeRow';

export type OutcomeView = 'pending' | 'fostering' | 'completed';

const EMPTY_STATE_ICONS = { pending: 'create', fostering: 'home', completed: 'heart' } as const;
const GROUP_TITLE_GETTERS = {
  pending: undefined,
  fostering: (outcome: OutcomeSummary) => outcome.person?.name ?? '',
  completed: (outcome: OutcomeSummary) => formatDate(outcome.date, 'monthYear'),
};

interface OutcomeListProps {
  view: OutcomeView;
  counts: OutcomeCounts | undefined;
  startAction: ButtonAction | undefined;
}

export function OutcomeList({ view, counts, startAction }: OutcomeListProps) {
  const navigation = useAppNavigation();
  const { isDesktop } = useLayout();
  const [type, setType] = useState<OutcomeType>();
  const [showsVoided, setShowsVoided] = useState(false);
  const query = usePagedQuery(
    listOutcomesInfiniteOptions({ query: { view: showsVoided ? 'voided' : view, type } }),
  );

  function clearFilters() {
    setType(undefined);
    setShowsVoided(false);
  }

  function renderHeader() {
    if (view === 'completed') {
      const typeOptions = toOptions(t('labels.outcomeType', { returnObjects: true }));
      return (
        <FilterChips options={[ALL_OPTION, ...typeOptions]} value={type} onChange={setType}>
          <Chip
            role="checkbox"
            icon="ban-outline"
            label={t('outcomes.status.voided')}
            isSelected={showsVoided}
            onPress={() => setShowsVoided(!showsVoided)}
          />
        </FilterChips>
      );
    }
    if (view !== 'fostering' || !counts?.fosteredCount) return null;
    return (
      <Grid columnCount={2}>
        <StatTile label={t('outcomes.animalsInFoster')} value={formatNumber(counts.fosteredCount)} />
        <StatTile label={t('outcomes.fosterHomes')} value={formatNumber(counts.fosterHomeCount)} />
      </Grid>
    );
  }

  return (
    <PaginatedList
      query={query}
      header={renderHeader()}
      columnCount={isDesktop ? 2 : 1}
      getGroupTitle={GROUP_TITLE_GETTERS[view]}
      renderItem={(outcome) => (
        <ListGroup>
          <OutcomeRow
            outcome={outcome}
            onPress={() => navigation.navigate('Outcome', { outcomeId: outcome.id })}
          />
        </ListGroup>
      )}
      emptyState={
        type || showsVoided ? (
          <NoResults onClear={clearFilters} />
        ) : (
          <EmptyState
            icon={EMPTY_STATE_ICONS[view]}
            animals={['redDog', 'calicoCat']}
            title={t(`outcomes.empty.${view}.title`)}
            message={t(`outcomes.empty.${view}.message`)}
            action={startAction}
          />
        )
      }
    />
  );
}
