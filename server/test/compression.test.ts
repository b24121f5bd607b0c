import { expect, it } from 'vitest';
import { createTestClient } from './support/test-client.ts';

it.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', undefined],
])(
  'encodes a long JSON response for Accept-Encoding "%s" as %s',
  async (acceptEncoding, expectedEncoding) => {
    const client = await createTestClient();

    const response = await client.get('/regions').set('Accept-Encoding', acceptEncoding);

    expect(response.headers['content-encoding']).toBe(expectedEncoding);
    expect(response.text).toContain('America/New_York');
  },
);

it('leaves a short JSON response uncompressed', async () => {
  const client = await createTestClient();

  const response = await client.get('/people').set('Accept-Encoding', 'gzip');

  expect(response.headers).not.toHaveProperty('content-encoding');
});
