import { pino } from 'pino';
import { expect, it } from 'vitest';
import { createTestClient } from './support/test-client.ts';
import { createTestServer } from './support/test-server.ts';

it('returns 400 for malformed JSON', async () => {
  const client = await createTestClient();

  const response = await client.post('/people').type('json').send('{"name":');

  expect(response).toMatchObject({ status: 400, body: { code: 'malformed_body' } });
});

it('returns 413 for JSON over 1 MiB', async () => {
  const client = await createTestClient();

  const response = await client.post('/people', { name: 'x'.repeat(1024 * 1024) });

  expect(response).toMatchObject({ status: 413, body: { code: 'body_too_large' } });
});

it('names each invalid field', async () => {
  const client = await createTestClient();

  const response = await client.post('/people', { email: 'not an address' });

  expect(response.body.fieldErrors).toEqual({ name: 'Required', email: 'Enter a valid email address' });
});

it.each(['/unknown', '/people/1/unknown', '/people/%E0%A4%A'])('returns a JSON 404 for %s', async (path) => {
  const response = await (await createTestClient()).get(path);

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it('logs the route pattern without the token or the query', async () => {
  const lines = [];
  const server = await createTestServer({ logger: pino({}, { write: (line) => lines.push(line) }) });
  const client = await createTestClient({ server });

  await client.get('/people', { search: 'rivera' });

  expect(JSON.parse(lines[0]).res).toEqual({ statusCode: 200, route: '/people' });
  expect(lines.join()).not.toMatch(new RegExp(`rivera|${client.token}`));
});
