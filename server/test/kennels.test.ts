import { describe, expect, it } from 'vitest';
import { createAdoptableAnimal, createAnimal } from './support/animals.ts';
import { createKennel } from './support/kennels.ts';
import { createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

async function listCodes(client: TestClient, path = '/kennels', query: object = {}): Promise<string[]> {
  const { items } = await getSuccessBody(client.get(path, query));
  return items.map((kennel: { code: string }) => kennel.code);
}

async function createDogWard(client: TestClient, kennelCount: number) {
  const { items } = await getSuccessBody(
    client.post('/kennel-batches', { ward: 'Dogs', codePrefix: 'D', species: 'dog', kennelCount }),
  );
  return items;
}

describe('GET /kennels', () => {
  it('sorts codes naturally', async () => {
    const client = await createTestClient();
    for (const code of ['D10', 'D2', 'd1']) await createKennel(client, { code });

    expect(await listCodes(client)).toEqual(['d1', 'D2', 'D10']);
  });

  it.each([
    [{ hasSpace: true }, ['D2', 'D3']],
    [{ hasSpace: false }, ['D1']],
    [{ search: 'd3' }, ['D3']],
  ])('applies %j', async (query, expectedCodes) => {
    const client = await createTestClient();
    const [first] = await createDogWard(client, 3);
    await createAnimal(client, { kennelId: first.id });

    expect(await listCodes(client, '/kennels', query)).toEqual(expectedCodes);
  });

  it('orders wards naturally, as the board and the rounds do', async () => {
    const client = await createTestClient();
    for (const ward of ['Room 10', 'Room 2', 'annex'])
      await createAnimal(client, { kennelId: (await createKennel(client, { ward })).id });
    const expectedWards = ['annex', 'Room 2', 'Room 10'];

    const [list, board, summary, round] = await Promise.all(
      ['/kennels', '/kennels/board', '/rounds/summary', '/rounds/animals'].map((path) =>
        getSuccessBody(client.get(path)),
      ),
    );

    expect(list.items).toMatchObject(expectedWards.map((ward) => ({ ward })));
    expect(board.wards).toMatchObject(expectedWards.map((name) => ({ name })));
    expect(summary.wards).toMatchObject(expectedWards.map((name) => ({ name })));
    expect(round.items).toMatchObject(expectedWards.map((ward) => ({ wardKey: `in:${ward}` })));
  });
});

describe('GET /kennels/board', () => {
  it('groups kennels by ward in natural order, with occupants and counts', async () => {
    const client = await createTestClient();
    await createKennel(client, { ward: 'Ward 10' });
    const kennel = await createKennel(client, { ward: 'Ward 2', capacity: 2 });
    await createAdoptableAnimal(client, { kennelId: kennel.id });
    await createAnimal(client);

    const response = await client.get('/kennels/board');

    expect(response.body).toMatchObject({
      kennelCount: 2,
      occupiedCount: 1,
      unassignedCount: 1,
      wards: [
        {
          name: 'Ward 2',
          freeCount: 0,
          kennels: [{ occupants: [{ displayName: 'Biscuit', marker: 'adoptable' }] }],
        },
        { name: 'Ward 10', freeCount: 1 },
      ],
    });
  });

  it('marks a held animal as held even when it is adoptable', async () => {
    const client = await createTestClient();
    const { id } = await createAdoptableAnimal(client, { kennelId: (await createKennel(client)).id });
    await client.post(`/animals/${id}/holds`, { kind: 'medical', reason: 'Surgery' });

    const response = await client.get('/kennels/board');

    expect(response.body.wards[0].kennels[0].occupants).toMatchObject([{ marker: 'hold' }]);
  });
});

describe('GET /kennels/proposal', () => {
  it.each([
    [{ species: 'dog' }, 'D2'],
    [{ species: 'cat' }, 'Spare'],
    [{ species: 'dog', animalCount: 3 }, 'Spare'],
    [{ species: 'dog', animalCount: 4 }, undefined],
  ])('for %j proposes %s', async (query, expectedCode) => {
    const client = await createTestClient();
    await createKennel(client, { code: 'Spare', capacity: 3 });
    const [first] = await createDogWard(client, 3);
    await createAnimal(client, { kennelId: first.id });

    const response = await client.get('/kennels/proposal', query);

    expect(response.body.kennel?.code).toBe(expectedCode);
  });
});

describe('GET /kennels/:id/nearby', () => {
  it('lists the closest kennels of the ward that have space', async () => {
    const client = await createTestClient();
    const ward = await createDogWard(client, 9);
    for (const index of [4, 5]) await createAnimal(client, { kennelId: ward[index].id });

    expect(await listCodes(client, `/kennels/${ward[4].id}/nearby`)).toEqual(['D4', 'D7', 'D8']);
  });

  it('falls back to suitable kennels in other wards', async () => {
    const client = await createTestClient();
    const [kennel] = await createDogWard(client, 1);
    await createKennel(client, { code: 'C1', ward: 'Cats', species: 'cat' });
    await createKennel(client, { code: 'Spare' });

    expect(await listCodes(client, `/kennels/${kennel.id}/nearby`)).toEqual(['Spare']);
  });
});

describe('PUT /kennels/count', () => {
  it('numbers the first kennels of an organisation from K1', async () => {
    const client = await createTestClient();

    await client.put('/kennels/count', { kennelCount: 2 });

    expect(await listCodes(client)).toEqual(['K1', 'K2']);
  });

  it("continues a ward's codes and skips those in use elsewhere", async () => {
    const client = await createTestClient();
    await createDogWard(client, 1);
    await createKennel(client, { code: 'D2', ward: 'Isolation' });

    await client.put('/kennels/count', { ward: 'Dogs', kennelCount: 3 });

    expect(await listCodes(client, '/kennels', { search: 'dogs' })).toEqual(['D1', 'D3', 'D4']);
  });

  it('removes the last empty kennels and keeps occupied ones', async () => {
    const client = await createTestClient();
    const ward = await createDogWard(client, 4);
    await createAnimal(client, { kennelId: ward[3].id });

    await client.put('/kennels/count', { ward: 'Dogs', kennelCount: 2 });

    expect(await listCodes(client)).toEqual(['D1', 'D4']);
  });

  it('refuses a number below the occupied kennels', async () => {
    const client = await createTestClient();
    for (const { id } of await createDogWard(client, 2)) await createAnimal(client, { kennelId: id });

    const response = await client.put('/kennels/count', { ward: 'Dogs', kennelCount: 1 });

    expect(response).toMatchObject({
      status: 422,
      body: { fieldErrors: { kennelCount: '2 kennels are in use, so you need at least 2' } },
    });
  });
});

describe('editing a kennel', () => {
  it('refuses a code that differs from another only in case or punctuation', async () => {
    const client = await createTestClient();
    await createKennel(client, { code: 'D1' });

    const response = await client.post('/kennels', { code: 'd-1' });

    expect(response.body.fieldErrors).toEqual({ code: 'You already have a kennel D1' });
  });

  it('refuses a capacity below the number of occupants', async () => {
    const client = await createTestClient();
    const { id, updatedAt } = await createKennel(client, { capacity: 2 });
    for (const name of ['Ink', 'Ash']) await createAnimal(client, { name, kennelId: id });

    const response = await client.patch(`/kennels/${id}`, { capacity: 1, updatedAt });

    expect(response.body.fieldErrors).toHaveProperty('capacity');
  });

  it('refuses to remove an occupied kennel', async () => {
    const client = await createTestClient();
    const { id } = await createKennel(client);
    await createAnimal(client, { kennelId: id });

    expect(await client.delete(`/kennels/${id}`)).toMatchObject({
      status: 422,
      body: { code: 'kennel_occupied' },
    });
  });

  it('frees the code of a removed kennel', async () => {
    const client = await createTestClient();
    await client.delete(`/kennels/${(await createKennel(client, { code: 'D1' })).id}`);

    expect((await client.post('/kennels', { code: 'D1' })).status).toBe(201);
  });
});
