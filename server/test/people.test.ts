import { describe, expect, it } from 'vitest';
import { createPerson } from './support/people.ts';
import { createColleague, createTestClient } from './support/test-client.ts';

describe('GET /people', () => {
  it.each(['ł', 'LU', 'lukasz', "o'malley", 'omal luk', '555 0142', '7075550142'])(
    'finds a person by %j',
    async (search) => {
      const client = await createTestClient();
      const person = await createPerson(client, { name: 'Łukasz O’Malley', phone: '(707) 555-0142' });
      await createPerson(client, { name: 'Sam Rivera' });

      const response = await client.get('/people', { search });

      expect(response.body.items).toMatchObject([{ id: person.id }]);
    },
  );

  it('continues from nextCursor in name order', async () => {
    const client = await createTestClient();
    for (const name of ['Cara', 'Ábel', 'bea']) await createPerson(client, { name });
    const firstPage = await client.get('/people', { limit: 2 });

    const secondPage = await client.get('/people', { limit: 2, cursor: firstPage.body.nextCursor });

    expect(firstPage.body.items).toMatchObject([{ name: 'Ábel' }, { name: 'bea' }]);
    expect(secondPage.body).toMatchObject({ items: [{ name: 'Cara' }], nextCursor: null });
  });

  it("omits another organisation's people", async () => {
    const client = await createTestClient();
    await createPerson(await createTestClient({ server: client.server }), { name: 'Sam Rivera' });

    const response = await client.get('/people', { search: 'rivera' });

    expect(response.body.items).toEqual([]);
  });
});

describe('PATCH /people/:id', () => {
  it('returns 409 when the record changed within the same millisecond', async () => {
    const client = await createTestClient();
    const { id, updatedAt } = await createPerson(client);
    await client.patch(`/people/${id}`, { name: 'First edit', updatedAt });

    const response = await client.patch(`/people/${id}`, { name: 'Second edit', updatedAt });

    expect(response).toMatchObject({ status: 409, body: { code: 'stale_update' } });
  });

  it('keeps an offender tag that the editing user cannot see', async () => {
    const officer = await createTestClient({ role: 'officer' });
    const { id, updatedAt } = await createPerson(officer, { roles: ['offender'] });

    const response = await createColleague(officer, 'staff').patch(`/people/${id}`, {
      roles: ['owner'],
      updatedAt,
    });

    expect(response.body.roles).toEqual(['owner']);
    expect((await officer.get(`/people/${id}`)).body.roles).toEqual(['owner', 'offender']);
  });
});
