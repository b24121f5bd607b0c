import { isCheckableMicrochip } from '@/lib/microchip';
import { listAnimalsOptions, type AnimalSummary } from '@/services/api';
import { useApiQuery } from './useApiQuery';

const MAX_MATCH_COUNT = 3;

/** Returns the animals whose microchip equals `microchip`. */
export function useMicrochipMatches(microchip: string): AnimalSummary[] {
  const { data } = useApiQuery({
    ...listAnimalsOptions({ query: { microchip, limit: MAX_MATCH_COUNT } }),
    enabled: isCheckableMicrochip(microchip),
    // Each keystroke is another query, and none of them is worth storing for offline use.
    persister: undefined,
  });
  return data?.items ?? [];
}
