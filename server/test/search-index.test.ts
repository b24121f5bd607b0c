import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../src/db/connection.ts';
import { createPerson } from '../src/modules/people/people.service.ts';
import { people } from '../src/modules/people/people.tables.ts';
import { MAX_LISTED_MATCH_COUNT, planSearch } from '../src/modules/search-index/search-index.service.ts';
import { createAnimal } from './support/animals.ts';
import { createTestClient } from './support/test-client.ts';

async function createClientWithPeople(names: string[]) {
  const client = await createTestClient();
  const context = client.getContext();
  runInTransaction(context.db, () => {
    for (const name of ['Abe Juno', ...names]) createPerson(context, { name });
  });
  return client;
}

describe('the trigram index', () => {
  it.each(['lukasz', 'ukas', 'smith-li', 'luk li', '李明华'])(
    'lists the few matches of %j',
    async (search) => {
      const name = 'Łukasz Smith-Li 李明华';
      const client = await createClientWithPeople([name]);
      createPerson((await createTestClient({ server: client.server })).getContext(), { name });

      const response = await client.get('/people', { search });

      expect(planSearch(client.getContext(), people, search).isSelective).toBe(true);
      expect(response.body.items).toMatchObject([{ name }]);
    },
  );

  it('follows a change of name', async () => {
    const client = await createClientWithPeople([]);
    const { id, updatedAt } = createPerson(client.getContext(), { name: 'Zoe Bishop' });

    await client.patch(`/people/${id}`, { name: 'Zoe Rivera', updatedAt });

    expect((await client.get('/people', { search: 'rivera' })).body.items).toMatchObject([{ id }]);
    expect((await client.get('/people', { search: 'bishop' })).body.items).toEqual([]);
  });

  it('does not hide a record beyond the number of matches that it lists', async () => {
    const otherNames = Array<string>(MAX_LISTED_MATCH_COUNT + 1).fill('Zoe Bishop');
    const client = await createClientWithPeople([...otherNames, 'Ada Bishop']);

    const response = await client.get('/people', { search: 'bis', limit: 1 });

    expect(response.body.items).toMatchObject([{ name: 'Ada Bishop' }]);
  });

  it('finds records that were created between those of another organisation', async () => {
    const client = await createClientWithPeople(['Ada Bishop']);
    const otherClient = await createTestClient({ server: client.server });
    createPerson(otherClient.getContext(), { name: 'Max Bishop' });
    createPerson(client.getContext(), { name: 'Zoe Bishop' });

    const response = await client.get('/people', { search: 'bishop' });

    expect(response.body.items).toMatchObject([{ name: 'Ada Bishop' }, { name: 'Zoe Bishop' }]);
  });
});

it.each([
  ['Mary Jane', 'mary-jane'],
  ['Mary-Jane', 'mary jane'],
  ['Mary-Jo', 'Mary-Jo'],
  ['Mary-Jo', 'maryjo'],
  ['Mary-Jo', 'j'],
  ['MaryJo', 'mary j'],
  ['MaryJo', 'mary jo'],
  ['𠮷野家', '𠮷野家'],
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

it('does not match a record that only has the trigrams of the search in another order', async () => {
  const client = await createTestClient();
  await createAnimal(client, { name: 'Ley Bai' });

  expect((await client.get('/animals', { search: 'bailey' })).body.items).toEqual([]);
});

it.each(['qq', '"*', 'near AND -'])('returns no record for %j', async (search) => {
  const client = await createTestClient();
  await createAnimal(client);

  expect((await client.get('/animals', { search })).body.items).toEqual([]);
});
