import { hasOpenStay } from '@/components/shared/animals/animal-text';
import { AnimalStatusBadge } from '@/components/shared/animals/AnimalStatusBadge';
import { HoldBadge } from '@/components/shared/holds/HoldBadge';
import type { AnimalSummary } from '@/services/api';

/** One badge for a list. For an animal in care, a hold matters more than the status. */
export function AnimalStateBadge({ animal }: { animal: AnimalSummary }) {
  if (animal.isOnHold && hasOpenStay(animal.status)) return <HoldBadge kind={animal.holdKind} />;
  return <AnimalStatusBadge status={animal.status} />;
}
