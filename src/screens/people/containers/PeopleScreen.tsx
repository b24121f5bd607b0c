import { useState } from 'react';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { FilterChips } from '@/components/shared/FilterChips';
import type { IconAction } from '@/components/shared/IconButton';
import { ListGroup } from '@/components/shared/ListGroup';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { PersonRow } from '@/components/shared/people/PersonRow';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SearchBar } from '@/components/shared/SearchBar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { ALL_OPTION } from '@/lib/options';
import { listPeopleInfiniteOptions, type PersonRole } from '@/services/api';
import { usePersonRoleOptions } from '../usePersonRoleOptions';

type PeopleFilter = PersonRole | 'do_not_adopt' | 'archived' | undefined;

function toFilterQuery(filter: PeopleFilter) {
  if (filter === 'archived') return { isArchived: true };
  return filter === 'do_not_adopt' ? { isDoNotAdopt: true } : { role: filter };
}

export function PeopleScreen() {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const roleOptions = usePersonRoleOptions();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<PeopleFilter>();
  const query = usePagedQuery(listPeopleInfiniteOptions({ query: { search, ...toFilterQuery(filter) } }));

  const isFiltered = search !== '' || filter !== undefined;
  const hasNoPeople = !isFiltered && query.data?.length === 0;
  const addAction: IconAction | undefined = canWrite('people:write')
    ? { icon: 'add', label: t('people.addPerson'), onPress: () => navigation.navigate('NewPerson') }
    : undefined;

  function clearFilters() {
    setSearch('');
    setFilter(undefined);
  }

  return (
    <ScreenScaffold
      title={t('people.title')}
      isScrollable={false}
      primaryAction={addAction}
      headerContent={
        <SearchBar placeholder={t('people.searchPlaceholder')} value={search} onSearch={setSearch} />
      }
    >
      <PaginatedList
        query={query}
        header={
          !hasNoPeople && (
            <FilterChips<PeopleFilter>
              options={[
                ALL_OPTION,
                ...roleOptions,
                { value: 'do_not_adopt', label: t('people.doNotAdopt') },
                { value: 'archived', label: t('people.archived') },
              ]}
              value={filter}
              onChange={setFilter}
            />
          )
        }
        renderItem={(person) => (
          <ListGroup>
            <PersonRow
              person={person}
              onPress={() => navigation.navigate('Person', { personId: person.id })}
            />
          </ListGroup>
        )}
        emptyState={
          isFiltered ? (
            <NoResults onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="people"
              animals={['beagle', 'gingerCat']}
              title={t('people.emptyTitle')}
              message={t('people.emptyMessage')}
              action={addAction}
              secondaryAction={{ label: t('people.showArchived'), onPress: () => setFilter('archived') }}
            />
          )
        }
      />
    </ScreenScaffold>
  );
}
