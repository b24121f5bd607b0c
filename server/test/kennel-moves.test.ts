import { expect, it } from 'vitest';
import { createAnimal, createReturnedAnimal, getAnimal } from './support/animals.ts';
import { createKennel } from './support/kennels.ts';
import { createTestClient, type TestClient } from './support/test-client.ts';

function moveAnimal(client: TestClient, animalId: string, kennelId: string | null) {
  return client.post(`/animals/${animalId}/kennel-moves`, { kennelId });
}

async function listCleaningTaskTitles(client: TestClient): Promise<string[]> {
  const titles: string[] = (await client.get('/tasks')).body.items.map(
    (task: { title: string }) => task.title,
  );
  return titles.filter((title) => title.startsWith('Clean kennel'));
}

it('returns 422 and leaves the animal where it was when the kennel is at capacity', async () => {
  const client = await createTestClient();
  const fullKennel = await createKennel(client);
  await createAnimal(client, { kennelId: fullKennel.id });
  const { id, kennelId } = await createAnimal(client, { kennelId: (await createKennel(client)).id });

  const response = await moveAnimal(client, id, fullKennel.id);

  expect(response).toMatchObject({ status: 422, body: { code: 'kennel_full', message: 'Kennel full' } });
  expect(await getAnimal(client, id)).toMatchObject({ kennelId });
});

it('lets exactly one of two simultaneous moves take the last space', async () => {
  const client = await createTestClient();
  const kennel = await createKennel(client);
  const candidates = [await createAnimal(client), await createAnimal(client)];

  const responses = await Promise.all(candidates.map(({ id }) => moveAnimal(client, id, kennel.id)));

  expect(responses.map((response) => response.status).sort()).toEqual([201, 422]);
  expect((await client.get(`/kennels/${kennel.id}`)).body.occupants).toHaveLength(1);
});

it('accepts a move to the kennel that the animal already fills', async () => {
  const client = await createTestClient();
  const { id, kennelId } = await createAnimal(client, { kennelId: (await createKennel(client)).id });

  expect((await moveAnimal(client, id, kennelId)).status).toBe(201);
  expect(await listCleaningTaskTitles(client)).toEqual([]);
});

it('adds a cleaning task when the last occupant leaves', async () => {
  const client = await createTestClient();
  const kennel = await createKennel(client, { code: 'C1', capacity: 2 });
  const first = await createAnimal(client, { kennelId: kennel.id });
  const second = await createAnimal(client, { kennelId: kennel.id });

  await moveAnimal(client, first.id, null);
  expect(await listCleaningTaskTitles(client)).toEqual([]);

  await moveAnimal(client, second.id, (await createKennel(client)).id);
  expect(await listCleaningTaskTitles(client)).toEqual(['Clean kennel C1']);
});

it('refuses an animal that is not at the shelter', async () => {
  const client = await createTestClient();
  const { id } = await createReturnedAnimal(client);

  const response = await moveAnimal(client, id, (await createKennel(client)).id);

  expect(response).toMatchObject({ status: 422, body: { code: 'invalid_transition' } });
});

it('returns 404 for a removed kennel', async () => {
  const client = await createTestClient();
  const kennel = await createKennel(client);
  await client.delete(`/kennels/${kennel.id}`);

  expect((await moveAnimal(client, (await createAnimal(client)).id, kennel.id)).status).toBe(404);
});
