import { listAnimals } from '../../src/modules/animals/animal-list.service.ts';
import type { DemoShelter } from './demo-shelter.ts';

export function getCurrentAnimalId({ getContext }: DemoShelter, name: string): string {
  const { items } = listAnimals(getContext('admin'), { scope: 'current', search: name, limit: 50 });
  const animal = items.find((candidate) => candidate.name === name);
  if (!animal) throw new Error(`No current demo animal has name ${name}`);
  return animal.id;
}
