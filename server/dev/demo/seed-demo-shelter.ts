import type { Dependencies } from '../../src/context.ts';
import { findUserByEmail } from '../../src/modules/users/users.service.ts';
import { DEMO_ACCOUNTS } from './demo-accounts.ts';
import { createDemoShelter } from './demo-shelter.ts';
import { seedAccounting } from './seed-accounting.ts';
import { sortAuditEntries } from './seed-activity.ts';
import { seedAnimals } from './seed-animals.ts';
import { seedCalendar } from './seed-calendar.ts';
import { seedCare } from './seed-care.ts';
import { seedEuthanasia } from './seed-euthanasia.ts';
import { seedFeeds } from './seed-feeds.ts';
import { seedFiles } from './seed-files.ts';
import { seedFlaggedPeople } from './seed-flagged-people.ts';
import { seedHistory } from './seed-history.ts';
import { seedHolds } from './seed-holds.ts';
import { seedInventory } from './seed-inventory.ts';
import { seedKennels } from './seed-kennels.ts';
import { seedLicences } from './seed-licences.ts';
import { seedLostReports } from './seed-lost-reports.ts';
import { seedMedical } from './seed-medical.ts';
import { seedOfficer } from './seed-officer.ts';
import { seedOutcomes } from './seed-outcomes.ts';
import { seedPeople } from './seed-people.ts';
import { seedTasks } from './seed-tasks.ts';

/** Creates the demo shelter unless it exists. Call it before the server listens: it holds a transaction open. */
export async function seedDemoShelter(dependencies: Dependencies): Promise<void> {
  if (findUserByEmail(dependencies, DEMO_ACCOUNTS.admin.email)) return;
  // One transaction, so that an interrupted start leaves no partial shelter.
  dependencies.db.$client.exec('BEGIN IMMEDIATE');
  const shelter = await createDemoShelter(dependencies);
  seedPeople(shelter);
  seedKennels(shelter);
  seedInventory(shelter);
  await seedHistory(shelter);
  await seedAnimals(shelter);
  await seedOutcomes(shelter);
  await seedEuthanasia(shelter);
  seedHolds(shelter);
  seedMedical(shelter);
  seedCare(shelter);
  seedTasks(shelter);
  await seedLostReports(shelter);
  await seedLicences(shelter);
  await seedFiles(shelter);
  await seedOfficer(shelter);
  seedAccounting(shelter);
  await seedCalendar(shelter);
  await seedFeeds(shelter);
  seedFlaggedPeople(shelter);
  sortAuditEntries(shelter);
  dependencies.db.$client.exec('COMMIT');
}
