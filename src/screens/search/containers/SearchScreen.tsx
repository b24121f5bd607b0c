import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/shared/Button';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { FilterChips } from '@/components/shared/FilterChips';
import { ListGroup } from '@/components/shared/ListGroup';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SearchBar } from '@/components/shared/SearchBar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSearchPlaceholder } from '@/hooks/useSearchPlaceholder';
import { t } from '@/i18n';
import { ALL_OPTION } from '@/lib/options';
import { searchRecordsInfiniteOptions, type SearchResult, type SearchType } from '@/services/api';
import { SearchResultRow } from '../components/SearchResultRow';

export function SearchScreen() {
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const placeholder = useSearchPlaceholder();
  const { isDesktop } = useLayout();
  const { hasPermission } = usePermissions();
  // The text is a route parameter because on a desktop it is typed in the top bar.
  const search = useRouteParams<'Search'>()?.search ?? '';
  const [type, setType] = useState<SearchType>();
  const query = usePagedQuery(searchRecordsInfiniteOptions({ query: { search, type } }));

  const { permittedTypes = [], truncatedTypes = [] } = query.firstPage ?? {};
  const typeOptions = permittedTypes.map((value) => ({ value, label: t(`search.types.${value}`) }));
  const setSearch = (text: string) => navigation.dispatch(CommonActions.setParams({ search: text }));

  function clearFilters() {
    if (type) setType(undefined);
    else setSearch('');
  }

  function renderResult(result: SearchResult) {
    const nextResult = query.data?.[query.data.indexOf(result) + 1];
    const endsTruncatedGroup = truncatedTypes.includes(result.type) && nextResult?.type !== result.type;
    return (
      <>
        <ListGroup>
          <SearchResultRow result={result} onPress={() => openRecord(result)} />
        </ListGroup>
        {endsTruncatedGroup && (
          <Button
            label={t(`search.seeMore.${result.type}`)}
            variant="text"
            size="small"
            onPress={() => setType(result.type)}
          />
        )}
      </>
    );
  }

  return (
    <ScreenScaffold
      title={t('search.title')}
      subtitle={isDesktop && search ? t('search.resultsFor', { search }) : undefined}
      isNarrow
      isScrollable={false}
      headerContent={
        !isDesktop && <SearchBar autoFocus placeholder={placeholder} value={search} onSearch={setSearch} />
      }
    >
      <PaginatedList
        query={query}
        header={
          search !== '' &&
          typeOptions.length > 1 && (
            <FilterChips options={[ALL_OPTION, ...typeOptions]} value={type} onChange={setType} />
          )
        }
        getGroupTitle={(result) => t(`search.types.${result.type}`)}
        renderItem={renderResult}
        emptyState={
          search ? (
            <NoResults onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="search"
              animals={['beagle', 'fawnRabbit']}
              title={t('search.promptTitle')}
              message={t(hasPermission('people:read') ? 'search.promptPeople' : 'search.promptAnimals')}
            />
          )
        }
      />
    </ScreenScaffold>
  );
}
