import { expect, it } from 'vitest';
import { runInTransaction } from '../src/db/connection.ts';
import { animals } from '../src/modules/animals/animals.tables.ts';
import { indexRecord, MAX_LISTED_MATCH_COUNT } from '../src/modules/search-index/search-index.service.ts';
import { createAnimal } from './support/animals.ts';
import { createTestClient } from './support/test-client.ts';

it.each(['bi', 'bis'])(
  'finds a record by %j beyond the number of matches that are listed',
  async (search) => {
    const client = await createTestClient();
    const context = client.getContext();
    runInTransaction(context.db, () => {
      for (let index = 0; index < MAX_LISTED_MATCH_COUNT; index++)
        indexRecord(context, animals, `id-${index}`, ['bis']);
    });
    const { id } = await createAnimal(client, { name: 'Biscuit' });
    await createAnimal(client, { name: 'Juno' });

    const response = await client.get('/animals', { search });

    expect(response.body.items).toMatchObject([{ id }]);
  },
);

it.each([
  ['Mary Jane', 'mary-jane'],
  ['Mary-Jane', 'mary jane'],
])('finds %j by %j', async (name, search) => {
  const client = await createTestClient();
  const { id } = await createAnimal(client, { name });

  expect((await client.get('/animals', { search })).body.items).toMatchObject([{ id }]);
});

it.each(['qq', '"*', 'near AND -'])('returns no record for %j', async (search) => {
  const client = await createTestClient();
  await createAnimal(client);

  expect((await client.get('/animals', { search })).body.items).toEqual([]);
});
