import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState } from 'react';
import { useRouteParams } from '@/hooks/useRouteParams';
import type { TabRoutes } from '@/navigation/types';
import type { AnimalFilters } from './animal-filters';

const DEFAULT_REFINEMENTS: Omit<AnimalFilters, 'view'> = { species: null, kennel: null, sort: 'newest' };

/** The list's search and filters. The view is a route parameter, so other screens can link to it. */
export function useAnimalFilters() {
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Animals'>>();
  const chosenView = useRouteParams<'Animals'>()?.view;
  const [search, setSearch] = useState('');
  const [refinements, setRefinements] = useState(DEFAULT_REFINEMENTS);

  function updateSearch(text: string) {
    // A new search also covers animals that have left, unless a narrower view is chosen.
    if (search === '' && text !== '' && chosenView === 'current') navigation.setParams({ view: undefined });
    setSearch(text);
  }

  function updateFilters({ view, ...changes }: Partial<AnimalFilters>) {
    if (view) navigation.setParams({ view });
    setRefinements({ ...refinements, ...changes });
  }

  function clearFilters() {
    navigation.setParams({ view: undefined });
    setSearch('');
    setRefinements(DEFAULT_REFINEMENTS);
  }

  const filters: AnimalFilters = { ...refinements, view: chosenView ?? (search ? 'all' : 'current') };
  return { search, filters, updateSearch, updateFilters, clearFilters };
}
