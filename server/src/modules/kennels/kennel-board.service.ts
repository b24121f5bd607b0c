import { and, eq, inArray, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { sumBy } from '../../lib/sum.ts';
import { ON_SITE_STATUSES, type Species } from '../animals/animal-enums.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { isHeldAnimal } from '../animals/held-animals.ts';
import { isOnMedication } from '../medications/medication-state.ts';
import type { BoardOccupant, BoardWard, KennelBoard } from './kennel-board.schemas.ts';
import { boardOrder, isActiveKennel } from './kennels.service.ts';
import { kennels } from './kennels.tables.ts';

// Both queries read tuples: at 2,400 kennels, Drizzle's row mapping costs as much as the queries do.
type OccupantRow = [
  id: string,
  shortId: string,
  displayName: string,
  species: Species,
  photoKey: string | null,
  kennelId: string | null,
  marker: BoardOccupant['marker'],
];
type KennelRow = [id: string, code: string, capacity: number, wardName: string];

/** Groups the animals on site by kennel id. Those without a kennel are under null. */
function groupOccupants(context: OrgContext): Map<string | null, BoardOccupant[]> {
  const query = context.db
    .select({
      id: animals.id,
      shortId: animals.shortId,
      displayName: animalReferenceColumns.displayName,
      species: animals.species,
      photoKey: animalReferenceColumns.photoKey,
      kennelId: animals.kennelId,
      marker: sql<BoardOccupant['marker']>`case
        when ${isHeldAnimal(context)} then 'hold'
        when ${isOnMedication} then 'medication'
        when ${animals.status} = 'adoptable' then 'adoptable' end`,
    })
    .from(animals)
    .where(and(eq(animals.orgId, context.orgId), inArray(animals.status, ON_SITE_STATUSES)));
  const rows = context.db.values<OccupantRow>(query);

  const groups = new Map<string | null, BoardOccupant[]>();
  for (const [id, shortId, displayName, species, photoKey, kennelId, marker] of rows) {
    const occupants = groups.get(kennelId) ?? [];
    occupants.push({ id, shortId, displayName, species, photoKey, marker });
    groups.set(kennelId, occupants);
  }
  return groups;
}

export function getKennelBoard(context: OrgContext): KennelBoard {
  const occupantGroups = groupOccupants(context);
  const query = context.db
    .select({ id: kennels.id, code: kennels.code, capacity: kennels.capacity, wardName: kennels.ward })
    .from(kennels)
    .where(isActiveKennel(context))
    .orderBy(...boardOrder);
  const rows = context.db.values<KennelRow>(query);

  const wardsByName = new Map<string, BoardWard>();
  for (const [id, code, capacity, wardName] of rows) {
    const ward = wardsByName.get(wardName) ?? { name: wardName, freeCount: 0, kennels: [] };
    const occupants = occupantGroups.get(id) ?? [];
    ward.kennels.push({ id, code, capacity, occupants });
    if (occupants.length === 0) ward.freeCount++;
    wardsByName.set(wardName, ward);
  }

  const wards = [...wardsByName.values()];
  return {
    kennelCount: rows.length,
    occupiedCount: rows.length - sumBy(wards, (ward) => ward.freeCount),
    unassignedCount: occupantGroups.get(null)?.length ?? 0,
    wards,
  };
}
