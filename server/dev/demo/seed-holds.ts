import { createHold } from '../../src/modules/holds/holds.service.ts';
import { getCurrentAnimalId } from './demo-lookups.ts';
import type { DemoShelter } from './demo-shelter.ts';

export function seedHolds(shelter: DemoShelter): void {
  const { getContext, getDate } = shelter;
  createHold(getContext('officer', { daysAgo: 16, time: '09:45' }), getCurrentAnimalId(shelter, 'Rook'), {
    kind: 'court',
    reason: 'Evidence in a neglect case, awaiting the custody hearing',
  });
  createHold(getContext('officer', { daysAgo: 3, time: '09:45' }), getCurrentAnimalId(shelter, 'Bruno'), {
    kind: 'bite',
    reason: 'Bit a delivery driver; no proof of rabies vaccination',
    startDate: getDate(-4),
  });
  createHold(getContext('vet', { daysAgo: 3 }), getCurrentAnimalId(shelter, 'Pepper'), {
    kind: 'medical',
    reason: 'Upper respiratory infection; stays in isolation until the recheck',
    endDate: getDate(4),
  });
}
