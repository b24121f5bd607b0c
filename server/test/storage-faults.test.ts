import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { dumpDatabase } from '../scripts/dump/database-dump.ts';
import { clearOrphanedFiles } from '../src/jobs/orphaned-files.ts';
import { createAdoptableAnimal } from './support/animals.ts';
import { createImage, listStoredKeys, uploadFile, uploadPhoto } from './support/files.ts';
import { createStayCsv, importFile, uploadImport } from './support/imports.ts';
import { sendSignature, startOutcome } from './support/outcomes.ts';
import {
  createClientWithoutLogging,
  createTestClient,
  getSuccessBody,
  type TestClient,
} from './support/test-client.ts';
import { createTestServer, type TestServer } from './support/test-server.ts';

const STORAGE_FULL_RESPONSE = {
  status: 507,
  body: { code: 'storage_full', message: 'The server is out of storage space, so nothing was saved.' },
};
const STAY_ROW = 'A1,Rex,Dog,2026-01-05,Stray,,';
const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';
const UNFINISHED_MULTIPART_BODY =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="notes.txt"\r\n\r\nThe first half';

// Each is larger than a database page, so storing it needs a new page.
const LONG_NOTES = 'n'.repeat(9000);
const LONG_STROKES = [
  Array.from({ length: 500 }, (_, index) => ({ x: index / 1000, y: (index % 30) / 100 })),
];

function getStoredState({ server }: TestClient) {
  return { database: dumpDatabase(server.db), keys: listStoredKeys(server) };
}

/** Returns a function that removes the limit. SQLite raises a `max_page_count` below the current size to that size. */
function limitDatabaseSize({ db }: TestServer): () => void {
  db.$client.exec('VACUUM');
  db.$client.pragma('max_page_count = 1');
  return () => db.$client.pragma('max_page_count = 1000000');
}

/** Fails every write after the first `successCount` with ENOSPC. Returns a function that removes the limit. */
function limitFileStoreWrites({ fileStore }: TestServer, successCount = 0): () => void {
  const { write } = fileStore;
  const error = Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
  const spy = vi.spyOn(fileStore, 'write').mockRejectedValue(error);
  for (let index = 0; index < successCount; index++) spy.mockImplementationOnce(write);
  return () => spy.mockRestore();
}

// Each of these does the set-up of one request, and returns a function that sends the request.

function prepareIntake(client: TestClient) {
  return () => client.post('/animals', { species: 'dog', intakeType: 'stray', staffNotes: LONG_NOTES });
}

async function prepareSignature(client: TestClient) {
  const { contract } = await startOutcome(client, (await createAdoptableAnimal(client)).id, {
    feeCents: 9500,
  });
  return () => sendSignature(client, contract.id, { strokes: LONG_STROKES });
}

async function preparePhotoUpload(client: TestClient) {
  const content = await createImage().jpeg().toBuffer();
  return () => uploadFile(client, 'photo.jpg', content);
}

function prepareImport(client: TestClient) {
  return () => uploadImport(client, createStayCsv(STAY_ROW));
}

describe('a full disk', () => {
  it.each([
    ['the rows of an intake', prepareIntake, limitDatabaseSize],
    ['the rows of a signature', prepareSignature, limitDatabaseSize],
    ['the PDF of a signature', prepareSignature, limitFileStoreWrites],
    ['a photo', preparePhotoUpload, limitFileStoreWrites],
    ['the thumbnail of a photo', preparePhotoUpload, (server: TestServer) => limitFileStoreWrites(server, 1)],
    ['the file of an import', prepareImport, limitFileStoreWrites],
  ])('refuses %s, stores nothing, and accepts a later retry', async (_name, prepareRequest, limitStorage) => {
    const client = await createClientWithoutLogging();
    const sendRequest = await prepareRequest(client);
    const liftLimit = limitStorage(client.server);
    const expectedState = getStoredState(client);

    expect(await sendRequest().set('Idempotency-Key', 'key')).toMatchObject(STORAGE_FULL_RESPONSE);
    expect(getStoredState(client)).toEqual(expectedState);

    liftLimit();
    expect((await sendRequest().set('Idempotency-Key', 'key')).status).toBe(201);
  });
});

it('removes the temporary file of a failed write', async () => {
  const server = await createTestServer();
  // A directory at the destination makes the write fail after the temporary file exists.
  mkdirSync(server.fileStore.getPath('key'));

  await expect(server.fileStore.write('key', Buffer.from('content'))).rejects.toThrow();

  expect(listStoredKeys(server)).toEqual(['key']);
});

describe('a truncated upload', () => {
  it.each(['/files', '/imports'])('returns 400 from %s and stores nothing', async (requestPath) => {
    const client = await createTestClient();
    const expectedState = getStoredState(client);

    const response = await client.post(requestPath).type(MULTIPART_TYPE).send(UNFINISHED_MULTIPART_BODY);

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'malformed_body', message: 'The upload was incomplete. Please try again.' },
    });
    expect(getStoredState(client)).toEqual(expectedState);
  });

  it('stores nothing when the connection closes, and accepts a retry with the same key', async () => {
    const client = await createTestClient();
    const { httpServer } = client.server;
    const expectedState = getStoredState(client);
    const request = http.request(`${client.server.origin}/api/files`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${client.token}`,
        'Content-Type': MULTIPART_TYPE,
        'Content-Length': 2 * UNFINISHED_MULTIPART_BODY.length,
        'Idempotency-Key': 'key',
      },
    });
    request.write(UNFINISHED_MULTIPART_BODY);
    const [, serverResponse] = await once(httpServer, 'request');

    await once(request.destroy(), 'error');
    await vi.waitUntil(() => serverResponse.statusCode === 400, { timeout: 30_000 });

    expect(getStoredState(client)).toEqual(expectedState);
    const retry = await uploadFile(client, 'notes.txt', Buffer.from('Notes')).set('Idempotency-Key', 'key');
    expect(retry.status).toBe(201);
  });
});

it.each(['jpeg', 'png', 'webp'] as const)('refuses a corrupt %s image and stores nothing', async (format) => {
  const client = await createTestClient();
  const content = await createImage(800, 600).toFormat(format).toBuffer();
  const expectedState = getStoredState(client);

  const response = await uploadFile(client, `photo.${format}`, content.fill(0xff, 64));

  expect(response).toMatchObject({ status: 422, body: { code: 'unreadable_image' } });
  expect(getStoredState(client)).toEqual(expectedState);
});

describe('clearOrphanedFiles', () => {
  it('deletes a partial file, and moves a complete file without a row out of the store', async () => {
    const { server } = await createTestClient();
    await server.fileStore.write('complete', Buffer.from('content'));
    writeFileSync(server.fileStore.getPath('interrupted.partial'), 'con');

    clearOrphanedFiles(server, server.dataDirectory);

    expect(listStoredKeys(server)).toEqual([]);
    expect(readdirSync(path.join(server.dataDirectory, 'orphaned-files'))).toEqual(['complete']);
  });

  it('keeps photos, thumbnails, pending imports and rejected rows', async () => {
    const client = await createTestClient();
    await uploadPhoto(client);
    await importFile(client, createStayCsv(STAY_ROW, 'A2,Bo,Dog,not a date,Stray,,'));
    await getSuccessBody(uploadImport(client, createStayCsv(STAY_ROW)));

    clearOrphanedFiles(client.server, client.server.dataDirectory);

    expect(listStoredKeys(client.server)).toHaveLength(4);
    expect(existsSync(path.join(client.server.dataDirectory, 'orphaned-files'))).toBe(false);
  });

  it('keeps every file while the database has no organisation', async () => {
    const server = await createTestServer();
    await server.fileStore.write('key', Buffer.from('content'));

    clearOrphanedFiles(server, server.dataDirectory);

    expect(listStoredKeys(server)).toEqual(['key']);
  });
});
