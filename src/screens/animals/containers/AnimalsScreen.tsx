import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import type { IconAction } from '@/components/shared/IconButton';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SearchBar } from '@/components/shared/SearchBar';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIntakeAction } from '@/hooks/useIntakeAction';
import { useLayout } from '@/hooks/useLayout';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { getAnimalCountsOptions, listAnimalsInfiniteOptions, type AnimalCounts } from '@/services/api';
import { toListQuery } from '../animal-filters';
import { AnimalGridCard, AnimalGridSkeleton, AnimalListCard } from '../components/AnimalCards';
import { AnimalFilterMenus, AnimalFilterSheet } from '../components/AnimalFilterControls';
import { AnimalTableHeader, AnimalTableRow } from '../components/AnimalTable';
import { AnimalViewChips } from '../components/AnimalViewChips';
import { useAnimalFilters } from '../useAnimalFilters';
import { NoAnimalsScreen } from './NoAnimalsScreen';

const FOUR_COLUMN_MIN_WIDTH = 1280;
const ITEM_COMPONENTS = { list: AnimalListCard, grid: AnimalGridCard, table: AnimalTableRow };

function formatSummary({ currentCount, fosteredCount }: AnimalCounts): string {
  return joinDetails(
    t('animals.summary', { count: currentCount }),
    fosteredCount > 0 && t('animals.summaryFostered', { count: fosteredCount }),
  );
}

export function AnimalsScreen() {
  const navigation = useAppNavigation();
  const { isWide, isDesktop } = useLayout();
  const gridColumnCount = useWindowDimensions().width >= FOUR_COLUMN_MIN_WIDTH ? 4 : 3;
  const { search, filters, updateSearch, updateFilters, clearFilters } = useAnimalFilters();
  const [wideLayout, setWideLayout] = useState<'grid' | 'table'>('grid');
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const { data: counts } = useApiQuery(getAnimalCountsOptions());
  const query = usePagedQuery(listAnimalsInfiniteOptions({ query: toListQuery(filters, search) }));

  const addAction = useIntakeAction();
  if (counts?.hasAnimals === false) return <NoAnimalsScreen addAction={addAction} />;

  const layout = isWide ? wideLayout : 'list';
  const AnimalItem = ITEM_COMPONENTS[layout];
  const refinementCount = [filters.species, filters.kennel].filter(Boolean).length;
  const isFiltered = search !== '' || refinementCount > 0 || filters.view !== 'current';
  const layoutAction: IconAction =
    wideLayout === 'grid'
      ? { icon: 'list-outline', label: t('animals.showTable'), onPress: () => setWideLayout('table') }
      : { icon: 'grid-outline', label: t('animals.showGrid'), onPress: () => setWideLayout('grid') };
  const filterAction: IconAction = {
    icon: 'options-outline',
    label: t('animals.filters.title'),
    badgeCount: refinementCount,
    onPress: () => setIsFilterSheetOpen(true),
  };

  return (
    <ScreenScaffold
      title={t('animals.title')}
      subtitle={isWide && counts ? formatSummary(counts) : undefined}
      isScrollable={false}
      actions={[isWide && layoutAction, !isDesktop && filterAction].filter((action) => action !== false)}
      primaryAction={addAction}
      headerContent={
        <SearchBar
          placeholder={t('animals.searchPlaceholder')}
          value={search}
          onSearch={updateSearch}
          action={{
            icon: 'scan-outline',
            label: t('scanner.open'),
            onPress: () => navigation.navigate('Scanner'),
          }}
        />
      }
    >
      <PaginatedList
        query={query}
        columnCount={layout === 'grid' ? gridColumnCount : 1}
        skeleton={layout === 'grid' ? <AnimalGridSkeleton columnCount={gridColumnCount} /> : undefined}
        header={
          <>
            <View className={isDesktop ? 'flex-row flex-wrap justify-between gap-x-8 gap-y-2' : undefined}>
              <AnimalViewChips filters={filters} counts={counts} onChange={updateFilters} />
              {isDesktop && <AnimalFilterMenus filters={filters} onChange={updateFilters} />}
            </View>
            {layout === 'table' && <AnimalTableHeader />}
          </>
        }
        renderItem={(animal) => (
          <AnimalItem
            animal={animal}
            onPress={() => navigation.navigate('Animal', { animalId: animal.id })}
          />
        )}
        emptyState={
          isFiltered ? (
            <NoResults onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="heart"
              title={t('animals.noneCurrentTitle')}
              message={t('animals.noneCurrentMessage')}
              action={{ label: t('animals.showAll'), onPress: () => updateFilters({ view: 'all' }) }}
            />
          )
        }
      />
      {isFilterSheetOpen && (
        <AnimalFilterSheet
          filters={filters}
          onChange={updateFilters}
          onClear={clearFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </ScreenScaffold>
  );
}
