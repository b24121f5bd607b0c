import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createApp } from '../src/app.ts';
import { uploadPhoto } from './support/files.ts';
import { createTestClient } from './support/test-client.ts';
import { createTestServer } from './support/test-server.ts';

const INDEX_HTML = '<!doctype html><title>Tailstead</title>';

async function serveDesktopBuild() {
  const server = await createTestServer();
  const webDirectory = path.join(server.dataDirectory, 'web');
  mkdirSync(path.join(webDirectory, '_expo'), { recursive: true });
  writeFileSync(path.join(webDirectory, 'index.html'), INDEX_HTML);
  writeFileSync(path.join(webDirectory, '_expo/index-1a2b.js'), 'void 0;'.repeat(1000));
  return supertest(createApp(server, { webDirectory }));
}

describe('the desktop build', () => {
  it('is served for a deep link, with security headers and without caching', async () => {
    const client = await serveDesktopBuild();

    const response = await client.get('/animals/123');

    expect(response.text).toBe(INDEX_HTML);
    expect(response.headers).toMatchObject({
      'cache-control': 'public, max-age=0',
      'content-security-policy': expect.stringContaining("script-src 'self';"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
  });

  it('has compressed scripts that are cached indefinitely', async () => {
    const client = await serveDesktopBuild();

    expect((await client.get('/_expo/index-1a2b.js')).headers).toMatchObject({
      'cache-control': expect.stringContaining('immutable'),
      'content-encoding': 'gzip',
    });
  });

  it.each(['/_expo/index-previous.js', '/api/dev/messages'])('is not served for %s', async (requestPath) => {
    const client = await serveDesktopBuild();

    expect((await client.get(requestPath)).status).toBe(404);
  });
});

it.each([
  [416, 'Range', 'bytes=99999999-'],
  [412, 'If-Match', '"other"'],
])('returns %i for a download whose %s header cannot be satisfied', async (expectedStatus, header, value) => {
  const client = await createTestClient();
  const { key } = await uploadPhoto(client);

  expect((await client.get(`/files/${key}`).set(header, value)).status).toBe(expectedStatus);
});
