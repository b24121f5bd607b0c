import { useState } from 'react';
import type { ButtonAction } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { FilterChips } from '@/components/shared/FilterChips';
import { ListGroup } from '@/components/shared/ListGroup';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import { listVetVisitsInfiniteOptions, type VetVisitStatus } from '@/services/api';
import { VetVisitRow } from '../components/VetVisitRow';

export function VetVisitList({ addAction }: { addAction?: ButtonAction }) {
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<VetVisitStatus>('planned');
  const query = usePagedQuery(listVetVisitsInfiniteOptions({ query: { status } }));

  return (
    <PaginatedList
      query={query}
      header={
        <FilterChips
          options={toOptions(t('medical.visits.status', { returnObjects: true }))}
          value={status}
          onChange={setStatus}
        />
      }
      renderItem={(visit) => (
        <ListGroup>
          <VetVisitRow
            visit={visit}
            showsAnimal
            onPress={() => navigation.push('VetVisit', { vetVisitId: visit.id })}
          />
        </ListGroup>
      )}
      emptyState={
        <EmptyState
          icon="calendar"
          animals={['redDog', 'greyCat']}
          title={t(`medical.visits.noneWithStatus.${status}`)}
          message={t('medical.visits.emptyMessage')}
          action={addAction}
        />
      }
    />
  );
}
