import type { OrgContext } from '../../context.ts';
import { listActiveUsers } from '../users/users.service.ts';
import type { SetupItem } from './dashboard.schemas.ts';

export function listSetupItems(
  context: OrgContext,
  { hasKennels, hasAnimals }: { hasKennels: boolean; hasAnimals: boolean },
): SetupItem[] {
  const { isSetupDismissed, address, strayHoldDays } = context.organisation;
  if (isSetupDismissed) return [];
  const items: SetupItem[] = [
    { name: 'details', isDone: address !== '' },
    { name: 'kennels', isDone: hasKennels },
    { name: 'strayHold', isDone: strayHoldDays !== null },
    { name: 'team', isDone: listActiveUsers(context).length > 1 },
    { name: 'firstIntake', isDone: hasAnimals },
  ];
  // A foster-based rescue never adds kennels.
  return items.every((item) => item.isDone || item.name === 'kennels') ? [] : items;
}
