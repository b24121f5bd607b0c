import { describe, expect, it } from 'vitest';
import { createAnimal } from './support/animals.ts';
import { createPerson } from './support/people.ts';
import { createColleague, createTestClient } from './support/test-client.ts';

async function createMatchingRecords() {
  const client = await createTestClient();
  await createAnimal(client, { name: 'Zoë', breed: 'Beagle' });
  await createPerson(client, { name: 'Zoe Marsh', phone: '555-0142' });
  return client;
}

describe('GET /search', () => {
  it('finds animals and people, ignoring case and accents', async () => {
    const client = await createMatchingRecords();

    const response = await client.get('/search', { search: 'ZOE' });

    expect(response.body.items).toMatchObject([
      { type: 'animal', title: 'Zoë', animalStatus: 'in_care', details: expect.arrayContaining(['Beagle']) },
      { type: 'person', title: 'Zoe Marsh', details: ['555-0142'] },
    ]);
  });

  it('omits people for a volunteer', async () => {
    const volunteer = createColleague(await createMatchingRecords(), 'volunteer');

    const response = await volunteer.get('/search', { search: 'zoe' });

    expect(response.body).toMatchObject({ items: [{ type: 'animal' }], permittedTypes: ['animal'] });
    expect((await volunteer.get('/search', { search: 'zoe', type: 'person' })).status).toBe(403);
  });

  it.each(['', '  ', '"*'])('finds nothing for %j', async (search) => {
    const client = await createMatchingRecords();

    expect((await client.get('/search', { search })).body.items).toEqual([]);
  });

  it('returns five matches per type unless a type is requested', async () => {
    const client = await createTestClient();
    for (const letter of 'ABCDEF') await createPerson(client, { name: `${letter} Marsh` });

    const preview = await client.get('/search', { search: 'marsh' });
    const fullPage = await client.get('/search', { search: 'marsh', type: 'person' });

    expect(preview.body).toMatchObject({ items: { length: 5 }, truncatedTypes: ['person'] });
    expect(fullPage.body.items).toHaveLength(6);
  });
});
