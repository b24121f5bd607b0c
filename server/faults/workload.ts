import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { z } from 'zod';
import { createSampleSignature } from '../dev/sample-signature.ts';
import { addDays, toLocalDate } from '../src/lib/dates.ts';
import type { RetryingClient } from './retrying-client.ts';

export const INITIAL_STOCK_QUANTITY = 100_000;

const photo = await sharp({ create: { width: 640, height: 480, channels: 3, background: 'orange' } })
  .jpeg()
  .toBuffer();

/** Returns the session token of the new organisation's admin. */
export async function signUpOrganisation(origin: string): Promise<string> {
  const response = await fetch(`${origin}/api/orgs`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      organisationName: 'Fault Test Shelter',
      name: 'Admin',
      email: 'admin@faults.example',
      password: randomUUID(),
      timezone: 'UTC',
    }),
  });
  return z.object({ token: z.string() }).parse(await response.json()).token;
}

export function createInventoryItem({ sendWrite }: RetryingClient): Promise<string> {
  const body = { name: 'Doxycycline', unit: 'tablet', quantity: INITIAL_STOCK_QUANTITY, reorderAt: 0 };
  return sendWrite('inventoryItem', { path: '/inventory-items', body });
}

export async function takeInAnimal({ sendWrite }: RetryingClient, animalNumber: number): Promise<string> {
  const kennelId = await sendWrite('kennel', { path: '/kennels', body: { code: `K${animalNumber}` } });
  const animalId = await sendWrite('intake', {
    path: '/animals',
    body: { species: 'dog', intakeType: 'surrender', name: `Dog ${animalNumber}`, kennelId },
  });
  const upload = new FormData();
  upload.set('animalId', animalId);
  upload.set('file', new Blob([photo]), 'photo.jpg');
  await sendWrite('photo', { path: '/files', body: upload });
  return animalId;
}

export async function medicateAnimal(
  { sendWrite }: RetryingClient,
  animalId: string,
  inventoryItemId: string,
): Promise<void> {
  const startDate = addDays(toLocalDate(new Date().toISOString(), 'UTC'), -1);
  const course = { drug: 'Doxycycline', dose: '1 tablet', everyHours: 12, startDate, firstDoseTime: '00:00' };
  const medicationId = await sendWrite('medication', {
    path: `/animals/${animalId}/medications`,
    body: { ...course, inventoryItemId, quantityPerDose: 1 },
  });
  for (const time of ['00:00', '12:00']) {
    await sendWrite('dose', {
      path: `/medications/${medicationId}/doses`,
      body: { dueAt: `${startDate}T${time}:00.000Z`, status: 'given' },
    });
  }
}

export async function adoptAnimal({ sendWrite }: RetryingClient, animalId: string): Promise<void> {
  await sendWrite('adoptability', {
    method: 'PUT',
    path: `/animals/${animalId}/adoptability`,
    body: { isAdoptable: true },
  });
  const personId = await sendWrite('person', {
    path: '/people',
    body: { name: 'Sam Rivera', email: `${animalId}@faults.example` },
  });
  const contractId = await sendWrite('outcome', {
    path: '/outcomes',
    body: { animalId, type: 'adoption', personId, feeCents: 9500 },
  });
  await sendWrite('signature', {
    path: `/contracts/${contractId}/signature`,
    body: createSampleSignature('Sam Rivera'),
  });
}
