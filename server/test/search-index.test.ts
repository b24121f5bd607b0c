import { expect, it } from 'vitest';
import { runInTransaction } from '../src/db/connection.ts';
import { createPerson } from '../src/modules/people/people.service.ts';
import { MAX_LISTED_MATCH_COUNT } from '../src/modules/search-index/search-index.service.ts';
import { createAnimal } from './support/animals.ts';
import { createTestClient } from './support/test-client.ts';

it.each(['bi', 'bis'])(
  'finds a record by %j beyond the number of matches that are listed',
  async (search) => {
    const client = await createTestClient();
    const context = client.getContext();
    const { id } = runInTransaction(context.db, () => {
      createPerson(context, { name: 'Abe Juno' });
      for (let index = 0; index <= MAX_LISTED_MATCH_COUNT; index++)
        createPerson(context, { name: 'Zoe Bishop' });
      return createPerson(context, { name: 'Ada Bishop' });
    });

    const response = await client.get('/people', { search, limit: 1 });

    expect(response.body.items).toMatchObject([{ id }]);
  },
);

it.each([
  ['Mary Jane', 'mary-jane'],
  ['Mary-Jane', 'mary jane'],
  ['Mary-Jo', 'Mary-Jo'],
  ['Mary-Jo', 'maryjo'],
  ['Mary-Jo', 'j'],
  ['MaryJo', 'mary j'],
  ['Mary Jane', 'mary-j'],
  ["O'Malley", 'o m'],
  ['Éclair', 'e'],
  ['Ольга', 'о'],
  ['李明', '明'],
])('finds %j by %j', async (name, search) => {
  const client = await createTestClient();
  const { id } = await createAnimal(client, { name });

  expect((await client.get('/animals', { search })).body.items).toMatchObject([{ id }]);
});

it('matches one letter at the start of a word only', async () => {
  const client = await createTestClient();
  await createAnimal(client, { name: 'Biscuit' });
  const { id } = await createAnimal(client, { name: 'Sir Toby' });

  expect((await client.get('/animals', { search: 't' })).body.items).toMatchObject([{ id }]);
});

it.each(['qq', '"*', 'near AND -'])('returns no record for %j', async (search) => {
  const client = await createTestClient();
  await createAnimal(client);

  expect((await client.get('/animals', { search })).body.items).toEqual([]);
});
