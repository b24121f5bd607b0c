import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { animals } from '../animals/animals.tables.ts';
import { people } from '../people/people.tables.ts';
import { indexRecord } from '../search-index/search-index.service.ts';
import { licences, type Licence } from './licences.tables.ts';

export function indexLicence(context: OrgContext, licence: Licence): void {
  const { name, shortId, microchip } = getRecord(context, animals, licence.animalId);
  const ownerName = licence.ownerId && getRecord(context, people, licence.ownerId).name;
  indexRecord(context, licences, licence.id, [licence.number, name, shortId, microchip, ownerName]);
}

/** Call it after the animal or owner with `id` changes, because a licence is also found by their details. */
export function reindexLicences(context: OrgContext, column: 'animalId' | 'ownerId', id: string): void {
  const condition = and(eq(licences.orgId, context.orgId), eq(licences[column], id));
  for (const licence of context.db.select().from(licences).where(condition).all())
    indexLicence(context, licence);
}
