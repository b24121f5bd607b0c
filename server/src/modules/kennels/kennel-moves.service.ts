import type { OrgContext } from '../../context.ts';
import { getRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { isOnSite } from '../animals/animal-enums.ts';
import { getDisplayName } from '../animals/animal-reference.ts';
import { animals, type Animal } from '../animals/animals.tables.ts';
import { addTimelineEntry } from '../animals/timeline.service.ts';
import { createKennelCleaningTask } from '../tasks/tasks.service.ts';
import type { KennelWithOccupants } from './kennels.schemas.ts';
import { getKennel } from './kennels.service.ts';
import { kennels } from './kennels.tables.ts';

/** Removes the animal from its kennel, if it has one. A kennel that becomes empty gets a cleaning task. */
export function vacateKennel(context: OrgContext, animalId: string): void {
  const { kennelId } = getRecord(context, animals, animalId);
  if (!kennelId) return;
  updateRecord(context, animals, animalId, { kennelId: null });
  if (getKennel(context, kennelId).occupants.length === 0) createKennelCleaningTask(context, kennelId);
}

/** Puts the animal in kennel `kennelId`. Throws `kennel_full` when the kennel is at capacity. */
export function assignKennel(context: OrgContext, animalId: string, kennelId: string): KennelWithOccupants {
  const kennel = getKennel(context, kennelId);
  if (kennel.freeSpaceCount <= 0) throw new BusinessRuleError('kennel_full', 'Kennel full', { kennelId });
  vacateKennel(context, animalId);
  updateRecord(context, animals, animalId, { kennelId });
  return kennel;
}

export function moveAnimal(context: OrgContext, animalId: string, kennelId: string | null): Animal {
  const animal = getRecord(context, animals, animalId);
  if (!isOnSite(animal.status)) {
    const message = `${getDisplayName(animal)} is not at the shelter, so cannot be put in a kennel.`;
    throw new BusinessRuleError('invalid_transition', message);
  }
  if (animal.kennelId === kennelId) return animal;

  const destination = kennelId ? assignKennel(context, animalId, kennelId) : null;
  if (!destination) vacateKennel(context, animalId);
  addTimelineEntry(context, {
    animalId,
    kind: 'kennel',
    title: destination ? `Moved to ${destination.code}` : 'Taken out of the kennel',
    detail: animal.kennelId ? `From ${getRecord(context, kennels, animal.kennelId).code}` : '',
    readPermission: 'kennels:read',
  });
  return getRecord(context, animals, animalId);
}
