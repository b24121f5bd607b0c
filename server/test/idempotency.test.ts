import { expect, it } from 'vitest';
import { createColleague, createTestClient, TEST_PASSWORD } from './support/test-client.ts';

function postWithKey(client, path, body) {
  return client.post(path, body).set('Idempotency-Key', 'key-1');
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
