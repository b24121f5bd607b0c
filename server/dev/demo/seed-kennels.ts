import { createKennel, createKennelBatch } from '../../src/modules/kennels/kennel-setup.service.ts';
import type { DemoShelter } from './demo-shelter.ts';

export function seedKennels({ getContext }: DemoShelter): void {
  const context = getContext('admin', { daysAgo: 370 });
  const dogWard = { ward: 'Dog ward', species: 'dog' } as const;
  const catRoom = { ward: 'Cat room', species: 'cat' } as const;

  createKennel(context, { ...dogWard, code: 'D18', capacity: 4 });
  createKennel(context, { ...catRoom, code: 'C1', capacity: 2 });
  createKennel(context, { ...catRoom, code: 'C14', capacity: 5 });
  createKennelBatch(context, { ...dogWard, codePrefix: 'D', capacity: 1, kennelCount: 17 });
  createKennelBatch(context, { ...catRoom, codePrefix: 'C', capacity: 1, kennelCount: 12 });
  createKennelBatch(context, {
    ward: 'Small animals',
    species: 'rabbit',
    codePrefix: 'S',
    capacity: 2,
    kennelCount: 4,
  });
  createKennelBatch(context, { ward: 'Isolation', codePrefix: 'ISO', kennelCount: 4 });
}
