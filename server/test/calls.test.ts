import { expect, it } from 'vitest';
import { closeCase, createCall, createCase, getCase } from './support/cases.ts';
import { createColleague, createTestClient } from './support/test-client.ts';

const POSITION = { latitude: 40.94, longitude: -123.63 };

it('defaults a call to routine, the current time and the current user', async () => {
  const officer = await createTestClient({ role: 'officer' });

  const call = await createCall(officer);

  expect(call).toMatchObject({
    status: 'open',
    priority: 'routine',
    receivedAt: '2026-06-10T15:00:00.000Z',
    position: null,
  });
  expect(call.officer).toEqual({ id: officer.user.id, name: officer.user.name });
});

it('accepts a position in place of location text', async () => {
  const call = await createCall(await createTestClient(), { location: '', position: POSITION });

  expect(call.position).toEqual(POSITION);
});

it.each([
  ['location', { location: '' }],
  ['position.latitude', { position: { latitude: 91, longitude: 0 } }],
  ['receivedAt', { receivedAt: '2026-06-10T16:00:00Z' }],
])('refuses an invalid %s', async (field, fields) => {
  const client = await createTestClient();

  const response = await client.post('/calls', { type: 'stray', location: 'Park', ...fields });

  expect(response.status).toBe(422);
  expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
});

it('clears a position', async () => {
  const client = await createTestClient();
  const { id, updatedAt } = await createCall(client, { position: POSITION });

  await client.patch(`/calls/${id}`, { updatedAt, position: null });

  expect((await client.get(`/calls/${id}`)).body.position).toBeNull();
});

it('refuses to assign a user who cannot read calls', async () => {
  const admin = await createTestClient();
  const officerId = createColleague(admin, 'staff').user.id;

  const response = await admin.post('/calls', { type: 'stray', location: 'Park', officerId });

  expect(response.body.fieldErrors).toHaveProperty('officerId');
});

it('notifies an officer only of calls that someone else assigns', async () => {
  const admin = await createTestClient();
  const officer = createColleague(admin, 'officer');
  await createCall(officer);
  const { id, updatedAt } = await createCall(admin, { priority: 'urgent' });

  await admin.patch(`/calls/${id}`, { updatedAt, officerId: officer.user.id });

  expect((await officer.get('/notifications')).body.items).toMatchObject([
    { title: 'Urgent call assigned to you', link: { type: 'call', id } },
  ]);
});

it('pages open calls by priority and counts them', async () => {
  const client = await createTestClient();
  await createCall(client, { priority: 'urgent' });
  await createCall(client, { priority: 'routine', officerId: null });
  await createCall(client, { priority: 'emergency', receivedAt: '2026-06-09T10:00:00Z' });

  const { body: firstPage } = await client.get('/calls', { status: 'open', limit: 2 });
  const { body: secondPage } = await client.get('/calls', { status: 'open', cursor: firstPage.nextCursor });

  expect(firstPage).toMatchObject({
    items: [{ priority: 'emergency' }, { priority: 'urgent' }],
    counts: { open: 3, mine: 2 },
  });
  expect(secondPage.items).toMatchObject([{ priority: 'routine', officer: null, case: null }]);
});

it("finds a call by its caller's phone number in another format", async () => {
  const client = await createTestClient();
  const { id } = await createCall(client, { callerPhone: '(530) 555-0171' });
  await createCall(client);

  expect((await client.get('/calls', { search: '555 0171' })).body.items).toMatchObject([{ id }]);
});

it('lists other calls to the same location, ignoring case and punctuation', async () => {
  const client = await createTestClient();
  const { id } = await createCall(client, { location: '12 mill road.' });
  await createCall(client, { location: '112 Mill Road' });

  expect((await createCall(client)).sameLocationCalls).toMatchObject([{ id }]);
});

it('turns a call into a case once', async () => {
  const client = await createTestClient();
  const { id } = await createCall(client, { position: POSITION, description: 'Thin dog' });

  const first = await client.post(`/calls/${id}/case`);
  const second = await client.post(`/calls/${id}/case`);

  expect(first.body).toMatchObject({
    title: 'Stray, 12 Mill Road',
    position: POSITION,
    summary: 'Thin dog',
    calls: [{ id, status: 'resolved' }],
  });
  expect(second.body.code).toBe('call_has_case');
});

it('keeps a call open when it joins a case, until the case closes', async () => {
  const client = await createTestClient();
  const { id: caseId } = await createCase(client);
  const { id, updatedAt } = await createCall(client);

  await client.patch(`/calls/${id}`, { updatedAt, caseId });

  expect((await getCase(client, caseId)).calls).toMatchObject([{ id, status: 'open' }]);
  expect((await closeCase(client, caseId)).calls).toMatchObject([{ id, status: 'resolved' }]);
});

it('refuses to add a call to a closed case', async () => {
  const client = await createTestClient();
  const { id: caseId } = await closeCase(client, (await createCase(client)).id);
  const { id, updatedAt } = await createCall(client);

  expect((await client.patch(`/calls/${id}`, { updatedAt, caseId })).body.code).toBe('case_closed');
});

it('returns 409 to the second of two officers who take the same call', async () => {
  const admin = await createTestClient();
  const officer = createColleague(admin, 'officer');
  const { id, updatedAt } = await createCall(admin, { officerId: null });
  await officer.patch(`/calls/${id}`, { updatedAt, officerId: officer.user.id });

  expect((await admin.patch(`/calls/${id}`, { updatedAt, officerId: admin.user.id })).status).toBe(409);
});
