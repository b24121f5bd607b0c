import { rmSync } from 'node:fs';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createBackup } from '../src/jobs/backup/create-backup.ts';
import { deleteUnreferencedPhotos } from '../src/jobs/unreferenced-photos.ts';
import { addMinutes } from '../src/lib/dates.ts';
import { findFile } from '../src/modules/files/files.service.ts';
import { outboxMessages } from '../src/modules/messages/messages.tables.ts';
import { enqueueEmail } from '../src/modules/messages/outbox.service.ts';
import { createAnimal } from './support/animals.ts';
import { createCase } from './support/cases.ts';
import { listStoredKeys, uploadPhoto } from './support/files.ts';
import { runJobsAt } from './support/jobs.ts';
import { adoptAnimal } from './support/outcomes.ts';
import { createPerson } from './support/people.ts';
import { createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';
import { TEST_START_INSTANT } from './support/test-server.ts';

function getInstantAfter(dayCount: number): string {
  return addMinutes(TEST_START_INSTANT, dayCount * 24 * 60);
}

/** Runs the scheduled jobs at each of `dayOffsets`, then resets the clock so that the session is valid again. */
async function runJobsAfter(client: TestClient, ...dayOffsets: number[]): Promise<void> {
  for (const dayOffset of dayOffsets) await runJobsAt(client, getInstantAfter(dayOffset));
  client.server.clock.setTime(TEST_START_INSTANT);
}

async function uploadFormPhoto(client: TestClient): Promise<string> {
  return (await uploadPhoto(client, { kind: 'photo' })).key;
}

async function patchRecord(client: TestClient, path: string, changes: object) {
  const { updatedAt } = await getSuccessBody(client.get(path));
  return getSuccessBody(client.patch(path, { ...changes, updatedAt }));
}

function createReport(client: TestClient, key: string) {
  return getSuccessBody(client.post('/lost-reports', { kind: 'lost', species: 'dog', photoKeys: [key] }));
}

describe('a photo that nothing refers to', () => {
  it.each<[string, (client: TestClient, key: string) => unknown]>([
    ['its form was abandoned', () => undefined],
    [
      'it was removed from an animal',
      async (client, key) => {
        const { id } = await createAnimal(client, { photoKeys: [key] });
        await patchRecord(client, `/animals/${id}`, { photoKeys: [] });
      },
    ],
    [
      'it was removed from a lost report',
      async (client, key) =>
        patchRecord(client, `/lost-reports/${(await createReport(client, key)).id}`, { photoKeys: [] }),
    ],
    [
      'it was the logo',
      async (client, key) => {
        await patchRecord(client, '/orgs/current', { logoKey: key });
        await patchRecord(client, '/orgs/current', { logoKey: null });
      },
    ],
  ])('is deleted with its thumbnail 30 days after %s', async (_label, arrange) => {
    const client = await createTestClient();
    const key = await uploadFormPhoto(client);
    await arrange(client, key);

    await runJobsAfter(client, 1, 31);

    expect(findFile(client.getContext(), key)).toBeUndefined();
    expect(listStoredKeys(client.server)).toEqual([]);
  });

  it('is kept for 30 days from the run that finds it, whatever its age', async () => {
    const client = await createTestClient();
    const key = await uploadFormPhoto(client);

    await runJobsAfter(client, 100, 129);

    expect((await client.get(`/files/${key}`)).status).toBe(200);
  });

  it('gets a new grace period when a record uses it between two runs', async () => {
    const client = await createTestClient();
    const key = await uploadFormPhoto(client);
    await runJobsAfter(client, 1);
    const { id } = await createAnimal(client, { photoKeys: [key] });
    await patchRecord(client, `/animals/${id}`, { photoKeys: [] });

    await runJobsAfter(client, 31);

    expect((await client.get(`/files/${key}`)).status).toBe(200);
  });

  it('leaves a backup whole when it is deleted during that backup', async () => {
    const client = await createTestClient();
    const { server } = client;
    const context = client.getContext();
    const backupDirectory = `${server.dataDirectory}-backups`;
    onTestFinished(() => rmSync(backupDirectory, { recursive: true, force: true }));
    await uploadFormPhoto(client);
    await deleteUnreferencedPhotos(context);
    server.clock.setTime(getInstantAfter(30));

    const [backup] = await Promise.all([
      createBackup(
        server,
        { dataDirectory: server.dataDirectory, backupDirectory, retentionDays: 7 },
        'manual',
      ),
      deleteUnreferencedPhotos(context),
    ]);

    expect(backup.damagedKeys).toEqual([]);
    expect(listStoredKeys(server)).toEqual([]);
  });
});

describe('a file that is still needed', () => {
  it.each<[string, (client: TestClient, key: string) => Promise<unknown>]>([
    [
      "an animal's second photo",
      async (client, key) => createAnimal(client, { photoKeys: [await uploadFormPhoto(client), key] }),
    ],
    [
      "an archived animal's photo",
      async (client, key) => {
        const { id } = await createAnimal(client, { photoKeys: [key] });
        const [stay] = (await getSuccessBody(client.get(`/animals/${id}/stays`))).items;
        await getSuccessBody(client.post(`/stays/${stay.id}/void`, { reason: 'Entered twice' }));
      },
    ],
    [
      "a closed report's photo",
      async (client, key) => {
        const { id } = await createReport(client, key);
        await getSuccessBody(client.post(`/lost-reports/${id}/close`, { resolution: 'withdrawn' }));
      },
    ],
    [
      'a photo that one of two reports has removed',
      async (client, key) => {
        await createReport(client, key);
        await patchRecord(client, `/lost-reports/${(await createReport(client, key)).id}`, { photoKeys: [] });
      },
    ],
    ['the logo', (client, key) => patchRecord(client, '/orgs/current', { logoKey: key })],
  ])('is kept when it is %s', async (_label, arrange) => {
    const client = await createTestClient();
    await createTestClient({ server: client.server });
    const key = await uploadFormPhoto(client);
    await arrange(client, key);

    await runJobsAfter(client, 1, 400);

    expect((await client.get(`/files/${key}`)).status).toBe(200);
  });

  it.each(['pending', 'failed'] as const)('is kept when a %s email attaches it', async (status) => {
    const client = await createTestClient();
    const context = client.getContext();
    const key = await uploadFormPhoto(client);
    const attachments = [{ type: 'file' as const, key }];
    enqueueEmail(context, { to: 'sam@test.example', subject: 'Photo', paragraphs: [], attachments });
    context.db.update(outboxMessages).set({ status }).run();
    await deleteUnreferencedPhotos(context);
    client.server.clock.setTime(getInstantAfter(400));

    await deleteUnreferencedPhotos(context);

    expect(listStoredKeys(client.server)).toContain(key);
  });

  it('is kept when it is an attachment, with or without an owner, or a signed contract', async () => {
    const client = await createTestClient();
    const { id: animalId } = await createAnimal(client);
    const folder = await getSuccessBody(client.post('/folders', { name: 'Scans', audience: 'staff' }));
    await uploadPhoto(client);
    await uploadPhoto(client, { animalId });
    await uploadPhoto(client, { folderId: folder.id });
    await uploadPhoto(client, { personId: (await createPerson(client)).id });
    await uploadPhoto(client, { caseId: (await createCase(client)).id });
    await adoptAnimal(client, animalId);
    const expectedKeys = listStoredKeys(client.server);

    await runJobsAfter(client, 1, 400);

    expect(listStoredKeys(client.server)).toEqual(expectedKeys);
    expect((await client.get('/files')).body.items).toHaveLength(6);
  });
});

it('has no column of file keys that the deletion of photos does not account for', async () => {
  const { db } = (await createTestClient()).server;

  const columnNames = db.values<[string]>(
    `select tables.name || '.' || columns.name from sqlite_schema tables, pragma_table_info(tables.name) columns
     where tables.type = 'table' order by 1`,
  );

  expect(columnNames.flat().filter((name) => /(photo|image|logo|file|pdf)_keys?$/.test(name))).toEqual([
    'animals.photo_keys',
    'contracts.pdf_key',
    'lost_reports.photo_keys',
    'organisations.logo_key',
  ]);
});
