import { useState } from 'react';
import type { ButtonAction } from '@/components/shared/Button';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { FilterChips } from '@/components/shared/FilterChips';
import { ListGroup } from '@/components/shared/ListGroup';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { TaskRow } from '@/components/shared/tasks/TaskRow';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { formatNumber, joinDetails } from '@/lib/format';
import { toOptions } from '@/lib/options';
import {
  countOpenTasksOptions,
  listTasksInfiniteOptions,
  type AnimalReference,
  type Task,
} from '@/services/api';
import { AnimalFilterChip, AssigneeFilterChip, UNASSIGNED } from './TaskFilterChips';

const REFRESH_INTERVAL_MS = 30_000;

interface TaskListProps {
  scope: 'mine' | 'everyone';
  /** Limits the list to one animal and hides the animal filter. */
  animalId?: string;
  addAction?: ButtonAction;
}

export function TaskList({ scope, animalId, addAction }: TaskListProps) {
  const { formatInstantDate } = useFormat();
  const [status, setStatus] = useState<'open' | 'done'>('open');
  const [assigneeId, setAssigneeId] = useState<string>();
  const [animal, setAnimal] = useState<AnimalReference>();

  const assigneeFilter = assigneeId === UNASSIGNED ? { isUnassigned: true } : { assigneeId };
  const filter = { ...assigneeFilter, scope, animalId: animalId ?? animal?.id };
  const pollingOptions = { refetchInterval: REFRESH_INTERVAL_MS };
  const query = usePagedQuery(listTasksInfiniteOptions({ query: { ...filter, status } }), pollingOptions);
  const counts = useApiQuery({ ...countOpenTasksOptions({ query: filter }), ...pollingOptions }).data;
  const emptyStateKey = status === 'done' ? status : scope;

  function getGroupTitle({ dueGroup, completedAt, updatedAt }: Task): string {
    if (!dueGroup) return formatInstantDate(completedAt ?? updatedAt);
    return joinDetails(t(`tasks.groups.${dueGroup}`), counts && formatNumber(counts[dueGroup]));
  }

  function clearFilters() {
    setAssigneeId(undefined);
    setAnimal(undefined);
  }

  return (
    <PaginatedList
      query={query}
      header={
        <FilterChips
          options={toOptions(t('tasks.filters', { returnObjects: true }))}
          value={status}
          onChange={setStatus}
        >
          {scope === 'everyone' && <AssigneeFilterChip value={assigneeId} onChange={setAssigneeId} />}
          {scope === 'everyone' && !animalId && <AnimalFilterChip value={animal} onChange={setAnimal} />}
        </FilterChips>
      }
      getGroupTitle={getGroupTitle}
      renderItem={(task) => (
        <ListGroup>
          <TaskRow task={task} hasDueHeading />
        </ListGroup>
      )}
      emptyState={
        assigneeId || animal ? (
          <NoResults onClear={clearFilters} />
        ) : (
          <EmptyState
            icon="checkmark"
            animals={['beagle', 'greyCat']}
            title={t(`tasks.empty.${emptyStateKey}Title`)}
            message={t(`tasks.empty.${emptyStateKey}Message`)}
            action={status === 'open' ? addAction : undefined}
          />
        )
      }
    />
  );
}
