import { and, eq, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { aggregateRows } from '../../db/expressions.ts';
import { sumBy } from '../../lib/sum.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals, isOnSiteAnimal } from '../animals/animals.tables.ts';
import { isHeldAnimal } from '../animals/held-animals.ts';
import { isOnMedication } from '../medications/medication-state.ts';
import type { BoardOccupant, KennelBoard } from './kennel-board.schemas.ts';
import { isActiveKennel } from './kennels.service.ts';
import { kennels } from './kennels.tables.ts';

/** Groups the animals on site by kennel id. Those without a kennel are under null. */
function groupOccupants(context: OrgContext): Map<string | null, BoardOccupant[]> {
  const marker = sql<BoardOccupant['marker']>`case
    when ${isHeldAnimal(context)} then 'hold'
    when ${isOnMedication} then 'medication'
    when ${animals.status} = 'adoptable' then 'adoptable' end`;
  const row = context.db
    .select({ occupants: aggregateRows({ ...animalReferenceColumns, kennelId: animals.kennelId, marker }) })
    .from(animals)
    .where(and(eq(animals.orgId, context.orgId), isOnSiteAnimal))
    .get();

  const groups = new Map<string | null, BoardOccupant[]>();
  for (const occupant of row?.occupants ?? []) {
    const group = groups.get(occupant.kennelId) ?? [];
    group.push(occupant);
    groups.set(occupant.kennelId, group);
  }
  return groups;
}

function listWards(context: OrgContext) {
  const { id, code, capacity, sortKey, ward, wardSortKey } = kennels;
  return context.db
    .select({ name: ward, kennels: aggregateRows({ id, code, capacity }, sortKey) })
    .from(kennels)
    .where(isActiveKennel(context))
    .groupBy(wardSortKey, ward)
    .orderBy(wardSortKey, ward)
    .all();
}

export function getKennelBoard(context: OrgContext): KennelBoard {
  const occupantGroups = groupOccupants(context);
  const wards = listWards(context).map((ward) => {
    const wardKennels = ward.kennels.map(({ id, code, capacity }) => ({
      id,
      code,
      capacity,
      occupants: occupantGroups.get(id) ?? [],
    }));
    const freeCount = wardKennels.filter(({ occupants }) => occupants.length === 0).length;
    return { name: ward.name, freeCount, kennels: wardKennels };
  });
  const kennelCount = sumBy(wards, (ward) => ward.kennels.length);
  return {
    kennelCount,
    occupiedCount: kennelCount - sumBy(wards, (ward) => ward.freeCount),
    unassignedCount: occupantGroups.get(null)?.length ?? 0,
    wards,
  };
}
