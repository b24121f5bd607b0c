import type { Dependencies } from '../../src/context.ts';
import { findUserByEmail } from '../../src/modules/users/users.service.ts';
import { DEMO_ACCOUNTS } from './demo-accounts.ts';
import { createDemoShelter } from './demo-shelter.ts';
import { seedPeople } from './seed-people.ts';

/** Creates the demo shelter unless it exists. Call it before the server listens: it holds a transaction open. */
export async function seedDemoShelter(dependencies: Dependencies): Promise<void> {
  if (findUserByEmail(dependencies, DEMO_ACCOUNTS.admin.email)) return;
  // One transaction, so that an interrupted start leaves no partial shelter.
  dependencies.db.$client.exec('BEGIN IMMEDIATE');
  const shelter = await createDemoShelter(dependencies);
  seedPeople(shelter);
  dependencies.db.$client.exec('COMMIT');
}
