import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  listRoundAnimalsInfiniteQueryKey,
  type ListRoundAnimalsResponse,
  type RoundAnimal,
} from '@/services/api';

/** How often open rounds are reloaded, so that colleagues see each other's work. */
export const ROUND_POLLING = { refetchInterval: 4000 };

/** Applies a saved change to the cached rounds, so that it stays visible while a slow refresh is under way. */
export function updateCachedRoundAnimal(
  queryClient: QueryClient,
  animalId: string,
  applyChange: (animal: RoundAnimal) => RoundAnimal,
): void {
  queryClient.setQueriesData<InfiniteData<ListRoundAnimalsResponse>>(
    { queryKey: listRoundAnimalsInfiniteQueryKey() },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.map((animal) => (animal.id === animalId ? applyChange(animal) : animal)),
        })),
      },
  );
}
