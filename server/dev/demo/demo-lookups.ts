import { and, eq } from 'drizzle-orm';
import type { RequestContext } from '../../src/context.ts';
import { listAnimals } from '../../src/modules/animals/animal-list.service.ts';
import { animals, hasCurrentStatus, type Animal } from '../../src/modules/animals/animals.tables.ts';
import { listPeople } from '../../src/modules/people/people.service.ts';
import type { DemoShelter } from './demo-shelter.ts';

export function getCurrentAnimalId({ getContext }: DemoShelter, name: string): string {
  const { items } = listAnimals(getContext('admin'), { scope: 'current', search: name, limit: 50 });
  const animal = items.find((candidate) => candidate.name === name);
  if (!animal) throw new Error(`No current demo animal has name ${name}`);
  return animal.id;
}

export function listDemoContacts(context: RequestContext) {
  const people = listPeople(context, { limit: 200 }).items.filter((person) => !person.isDoNotAdopt);
  return {
    partners: people.filter((person) => person.roles.includes('rescue_partner')),
    volunteers: people.filter((person) => person.roles.includes('volunteer')),
    residents: people.filter((person) => !person.roles.includes('rescue_partner')),
  };
}

export function listCurrentAnimals({ db, orgId }: RequestContext): Animal[] {
  return db
    .select()
    .from(animals)
    .where(and(eq(animals.orgId, orgId), hasCurrentStatus))
    .orderBy(animals.sequenceNumber)
    .all();
}
