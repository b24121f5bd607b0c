import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { getDisplayName } from './animal-reference.ts';
import { animals, type Animal } from './animals.tables.ts';

/** Returns the animal to which a new record is being added. Throws `animal_archived` for an archived one. */
export function getUnarchivedAnimal(context: OrgContext, id: string): Animal {
  const animal = getRecord(context, animals, id);
  if (!animal.archivedAt) return animal;
  throw new BusinessRuleError('animal_archived', `The record of ${getDisplayName(animal)} is archived.`);
}
