import { expect, it } from 'vitest';
import { createColleague, createTestClient, TEST_PASSWORD } from './support/test-client.ts';

function postWithKey(client, path, body) {
  return client.post(path, body).set('Idempotency-Key', 'key-1');
}

function patchWithKey(client, path, body) {
  return client.patch(path, body).set('Idempotency-Key', 'key-1');
}

it('returns the first response to a repeat and writes nothing', async () => {
  const client = await createTestClient();
  const first = await postWithKey(client, '/people', { name: 'Sam' });

  const repeat = await postWithKey(client, '/people', { name: 'Sam' });

  expect(repeat).toMatchObject({ status: 201, body: first.body });
  expect((await client.get('/people')).body.items).toHaveLength(1);
});

it('gives concurrent repeats of an asynchronous route the same success', async () => {
  const client = await createTestClient();
  const body = { name: 'Sam', email: 'sam@test.example', role: 'staff', initialPassword: TEST_PASSWORD };

  const [first, second] = await Promise.all([
    postWithKey(client, '/users', body),
    postWithKey(client, '/users', body),
  ]);

  expect(first.status).toBe(201);
  expect(second).toMatchObject({ status: 201, body: first.body });
});

it('refuses the same key with another body and returns what was saved', async () => {
  const client = await createTestClient();
  const first = await postWithKey(client, '/people', { name: 'Sam' });

  const response = await postWithKey(client, '/people', { name: 'Samira' });

  expect(response).toMatchObject({
    status: 422,
    body: { code: 'idempotency_key_reused', details: { savedResponse: first.body } },
  });
});

it('returns the first response to a repeated PATCH', async () => {
  const client = await createTestClient();
  const { id, updatedAt } = (await client.post('/people', { name: 'Sam' })).body;
  const first = await patchWithKey(client, `/people/${id}`, { name: 'Samira', updatedAt });

  const repeat = await patchWithKey(client, `/people/${id}`, { name: 'Samira', updatedAt });

  expect(repeat).toMatchObject({ status: 200, body: first.body });
});

it('treats a PATCH with the same key and another body as a new request', async () => {
  const client = await createTestClient();
  const { id, updatedAt } = (await client.post('/people', { name: 'Sam' })).body;
  await patchWithKey(client, `/people/${id}`, { name: 'Samira', updatedAt });

  const response = await patchWithKey(client, `/people/${id}`, { name: 'Samuel', updatedAt });

  expect(response).toMatchObject({ status: 409, body: { code: 'stale_update' } });
});

it('returns success to a repeated DELETE', async () => {
  const client = await createTestClient();
  const { id } = (await client.post('/kennels', { code: 'K1' })).body;
  const deleteKennel = () => client.delete(`/kennels/${id}`).set('Idempotency-Key', 'key-1');
  await deleteKennel();

  expect((await deleteKennel()).status).toBe(204);
});

it('accepts a corrected body after a refusal', async () => {
  const client = await createTestClient({ role: 'staff' });
  await postWithKey(client, '/people', { name: 'Sam', roles: ['offender'] });

  const response = await postWithKey(client, '/people', { name: 'Sam' });

  expect(response.status).toBe(201);
});

it('scopes a key to its user', async () => {
  const client = await createTestClient();
  await postWithKey(client, '/people', { name: 'Sam' });

  await postWithKey(createColleague(client, 'staff'), '/people', { name: 'Sam' });

  expect((await client.get('/people')).body.items).toHaveLength(2);
});

it('expires a key after seven days', async () => {
  const client = await createTestClient();
  await postWithKey(client, '/people', { name: 'Sam' });
  client.server.clock.advance({ days: 7 });

  const response = await postWithKey(client, '/people', { name: 'Samira' });

  expect(response.status).toBe(201);
});
