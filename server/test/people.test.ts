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

  it('lists the names that start with the search before other matches, across pages', async () => {
    const client = await createTestClient();
    for (const name of ['Zoe Samuels', 'Samira Ito', 'Abe Sampson', 'Sam Rivera'])
      await createPerson(client, { name });
    const getPage = async (limit: number, cursor?: string) =>
      (await client.get('/people', { search: 'sam', limit, cursor })).body;

    const firstPage = await getPage(1);
    const secondPage = await getPage(2, firstPage.nextCursor);
    const thirdPage = await getPage(2, secondPage.nextCursor);

    expect([firstPage, secondPage, thirdPage]).toMatchObject([
      { items: [{ name: 'Sam Rivera' }] },
      { items: [{ name: 'Samira Ito' }, { name: 'Abe Sampson' }] },
      { items: [{ name: 'Zoe Samuels' }], nextCursor: null },
    ]);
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

describe('GET /people/duplicates', () => {
  it.each([{ phone: '707.555.0142' }, { phone: '+1 707 555 0142' }, { email: ' SAM@Mail.example ' }])(
    'finds the person with %j',
    async (query) => {
      const client = await createTestClient();
      const person = await createPerson(client, { phone: '(707) 555-0142', email: 'sam@mail.example' });
      await createPerson(client, { phone: '(707) 555-0143', email: 'samira@mail.example' });

      const response = await client.get('/people/duplicates', query);

      expect(response.body.items).toMatchObject([{ id: person.id }]);
    },
  );

  it('returns no match for contact details without a digit or an address', async () => {
    const client = await createTestClient();
    await createPerson(client, { phone: 'none' });

    const response = await client.get('/people/duplicates', { phone: 'none', email: '' });

    expect(response.body.items).toEqual([]);
  });

  it('uses the edited phone number', async () => {
    const client = await createTestClient();
    const { id, updatedAt } = await createPerson(client, { phone: '(707) 555-0142' });
    await client.patch(`/people/${id}`, { phone: '(707) 555-0199', updatedAt });

    const response = await client.get('/people/duplicates', { phone: '7075550199' });

    expect(response.body.items).toMatchObject([{ id }]);
  });

  it("omits another organisation's people", async () => {
    const client = await createTestClient();
    const contact = { phone: '7075550142', email: 'sam@mail.example' };
    await createPerson(await createTestClient({ server: client.server }), contact);

    const response = await client.get('/people/duplicates', contact);

    expect(response.body.items).toEqual([]);
  });
});

describe('POST /people', () => {
  it('accepts a second person with the same contact details', async () => {
    const client = await createTestClient();
    await createPerson(client, { email: 'home@mail.example' });

    const response = await client.post('/people', { name: 'Alex Rivera', email: 'home@mail.example' });

    expect(response.status).toBe(201);
  });
});

describe('the do-not-adopt flag', () => {
  it('lists the flagged person with the reason', async () => {
    const client = await createTestClient({ role: 'coordinator' });
    const { id } = await createPerson(client);
    await createPerson(client);
    await client.put(`/people/${id}/do-not-adopt`, { reason: 'Resold a puppy' });

    const response = await client.get('/people', { isDoNotAdopt: true });

    expect(response.body.items).toMatchObject([{ id, doNotAdoptReason: 'Resold a puppy' }]);
  });

  it('omits the reason for a role that cannot set the flag', async () => {
    const admin = await createTestClient();
    const { id } = await createPerson(admin);
    await admin.put(`/people/${id}/do-not-adopt`, { reason: 'Resold a puppy' });

    const response = await createColleague(admin, 'bookkeeper').get(`/people/${id}`);

    expect(response.body).toMatchObject({ isDoNotAdopt: true, doNotAdoptReason: '' });
  });

  it('clears the reason with the flag', async () => {
    const client = await createTestClient();
    const { id } = await createPerson(client);
    await client.put(`/people/${id}/do-not-adopt`, { reason: 'Resold a puppy' });

    const response = await client.delete(`/people/${id}/do-not-adopt`);

    expect(response.body).toMatchObject({ isDoNotAdopt: false, doNotAdoptReason: '' });
  });
});

describe('archiving', () => {
  it('moves the person to the archived list', async () => {
    const client = await createTestClient();
    const { id, updatedAt } = await createPerson(client);

    await client.patch(`/people/${id}`, { isArchived: true, updatedAt });

    expect((await client.get('/people')).body.items).toEqual([]);
    expect((await client.get('/people', { isArchived: true })).body.items).toMatchObject([{ id }]);
  });

  it('restores a person whom a new record tags', async () => {
    const client = await createTestClient();
    const { id, updatedAt } = await createPerson(client);
    await client.patch(`/people/${id}`, { isArchived: true, updatedAt });

    await client.post('/lost-reports', { kind: 'lost', species: 'dog', contactPersonId: id });

    expect((await client.get('/people')).body.items).toMatchObject([{ id, roles: ['owner'] }]);
  });
});
