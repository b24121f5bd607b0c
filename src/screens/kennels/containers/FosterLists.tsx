import type { ReactNode } from 'react';
import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { AnimalRow } from '@/components/shared/animals/AnimalRow';
import { Badge } from '@/components/shared/Badge';
import { ListGroup } from '@/components/shared/ListGroup';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { listAnimalsInfiniteOptions, listOutcomesInfiniteOptions } from '@/services/api';

interface FosterListProps {
  header: ReactNode;
  emptyState: ReactNode;
}

/** The fostered animals, grouped by carer. */
export function FosterHomeList(props: FosterListProps) {
  const { isWide } = useLayout();
  const query = usePagedQuery(listOutcomesInfiniteOptions({ query: { view: 'fostering' } }));
  return (
    <PaginatedList
      {...props}
      query={query}
      columnCount={isWide ? 2 : 1}
      getGroupTitle={(foster) => foster.person?.name ?? ''}
      renderItem={({ animal, fosterDayCount }) => (
        <ListGroup>
          <AnimalLinkRow
            animal={animal}
            badge={<Badge tone="tertiary" label={t('common.elapsedDays', { count: fosterDayCount ?? 0 })} />}
          />
        </ListGroup>
      )}
    />
  );
}

/** The fostered animals, for a role that may not read who cares for them. */
export function FosteredAnimalList(props: FosterListProps) {
  const navigation = useAppNavigation();
  const query = usePagedQuery(listAnimalsInfiniteOptions({ query: { status: 'fostered' } }));
  return (
    <PaginatedList
      {...props}
      query={query}
      renderItem={(animal) => (
        <ListGroup>
          <AnimalRow animal={animal} onPress={() => navigation.navigate('Animal', { animalId: animal.id })} />
        </ListGroup>
      )}
    />
  );
}
