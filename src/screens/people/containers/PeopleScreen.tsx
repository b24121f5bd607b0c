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
import { listPeopleInfiniteOptions, type PersonRole } from '@/services/api';
import { usePersonRoleOptions } from '../usePersonRoleOptions';

export function PeopleScreen() {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const roleOptions = usePersonRoleOptions();
  const [search, setSearch] = useState('');
  const [role, setRole] = useState<PersonRole>();
  const query = usePagedQuery(listPeopleInfiniteOptions({ query: { search, role } }));

  const isFiltered = search !== '' || role !== undefined;
  const hasNoPeople = !isFiltered && query.data?.length === 0;
  const addAction: IconAction | undefined = canWrite('people:write')
    ? { icon: 'add', label: t('people.addPerson'), onPress: () => navigation.navigate('NewPerson') }
    : undefined;

  function clearFilters() {
    setSearch('');
    setRole(undefined);
  }

  return (
    <ScreenScaffold
      title={t('people.title')}
      isScrollable={false}
      primaryAction={hasNoPeople ? undefined : addAction}
      headerContent={
        <SearchBar placeholder={t('people.searchPlaceholder')} value={search} onSearch={setSearch} />
      }
    >
      <PaginatedList
        query={query}
        header={
          !hasNoPeople && (
            <FilterChips
              options={[{ value: undefined, label: t('common.all') }, ...roleOptions]}
              value={role}
              onChange={setRole}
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
            />
          )
        }
      />
    </ScreenScaffold>
  );
}
