import { once } from 'node:events';
import { Open } from 'unzipper-esm';
import { describe, expect, it, vi } from 'vitest';
import { hashSha256 } from '../src/lib/tokens.ts';
import { EXPORTED_TABLES, WITHHELD_TABLES } from '../src/modules/exports/export-policy.ts';
import { createZipStream } from '../src/modules/exports/zip-stream.ts';
import { enqueueEmail } from '../src/modules/messages/outbox.service.ts';
import { createAnimal } from './support/animals.ts';
import { uploadFile } from './support/files.ts';
import { importFile } from './support/imports.ts';
import { adoptAnimal, completeOutcome, fosterAnimal } from './support/outcomes.ts';
import { createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

/** Returns the text of each file in the archive, by path. */
async function downloadArchive(client: TestClient): Promise<Record<string, string>> {
  const { files } = await Open.buffer(
    await getSuccessBody(client.get('/export/archive').responseType('blob')),
  );
  return Object.fromEntries(
    await Promise.all(files.map(async (file) => [file.path, (await file.buffer()).toString()])),
  );
}

describe('GET /export/archive', () => {
  it('has every table listed in export-policy.ts as exported or withheld', async () => {
    const { server } = await createTestClient();

    const tableNames = server.db.$client
      .prepare(
        "select name from pragma_table_list where type = 'table' and name not glob 'sqlite_*' and name not glob '__*'",
      )
      .pluck()
      .all();

    expect([...EXPORTED_TABLES, ...WITHHELD_TABLES].sort()).toEqual(tableNames.sort());
  });

  it('contains the records and the files', async () => {
    const client = await createTestClient();
    await createAnimal(client, { name: '=Biscuit' });
    const { key } = await getSuccessBody(uploadFile(client, 'rota.txt', Buffer.from('Monday: Sam')));

    const archive = await downloadArchive(client);

    expect(archive['records/animals.csv']).toContain(`"'=Biscuit"`);
    expect(archive[`files/${key}_rota.txt`]).toBe('Monday: Sam');
  });

  it('contains no secret and nothing of another organisation', async () => {
    const client = await createTestClient();
    const otherClient = await createTestClient({ server: client.server });
    const otherAnimal = await createAnimal(otherClient);
    enqueueEmail(client.getContext(), {
      to: 'sam@mail.example',
      subject: 'Your receipt',
      paragraphs: ['Private message body'],
    });

    const archiveText = Object.values(await downloadArchive(client)).join();

    const withheldValues = [
      '$argon2',
      hashSha256(client.token),
      'Private message body',
      otherClient.orgId,
      otherAnimal.id,
    ];
    expect(archiveText).toContain('Your receipt');
    expect(withheldValues.filter((value) => archiveText.includes(value))).toEqual([]);
  });

  it('names a file that is missing from the store', async () => {
    const client = await createTestClient();
    const { key } = await getSuccessBody(uploadFile(client, 'rota.txt', Buffer.from('Monday: Sam')));
    await client.server.fileStore.remove(key);

    const archive = await downloadArchive(client);

    expect(archive['README.txt']).toContain(`Missing on the server: files/${key}_rota.txt`);
  });

  it('works while the subscription is read-only', async () => {
    const client = await createTestClient();
    await createAnimal(client);
    client.server.billing.setStatus(client.orgId, { planStatus: 'cancelled' });

    const archive = await downloadArchive(client);

    expect(archive['animals-with-stays.csv']).toContain('Biscuit');
  });

  it('imports into a new organisation with the same report', async () => {
    const client = await createTestClient();
    const returnedAnimal = await createAnimal(client, { name: '-Dash', intakeDate: '2026-03-01' });
    await adoptAnimal(client, returnedAnimal.id, { date: '2026-04-10' });
    await getSuccessBody(
      client.post(`/animals/${returnedAnimal.id}/stays`, { intakeType: 'adoption_return' }),
    );
    await fosterAnimal(
      client,
      (await createAnimal(client, { species: 'small_mammal', intakeType: 'transfer_in' })).id,
    );
    await completeOutcome(client, (await createAnimal(client, { name: '' })).id, { type: 'rescue' });
    const newClient = await createTestClient({ server: client.server });
    const query = { startDate: '2026-04-01', endDate: '2026-06-30' };

    const result = await importFile(newClient, (await downloadArchive(client))['animals-with-stays.csv']);

    expect(result.importedRowCount).toBe(4);
    expect((await newClient.get('/reports/overview', query)).body).toEqual(
      await getSuccessBody(client.get('/reports/overview', query)),
    );
  });

  it('does not merge an exported animal with one that has the same short ID and description', async () => {
    const client = await createTestClient();
    const otherClient = await createTestClient({ server: client.server });
    await Promise.all([createAnimal(client), createAnimal(otherClient)]);

    await importFile(otherClient, (await downloadArchive(client))['animals-with-stays.csv']);

    expect((await otherClient.get('/animals', { search: 'A-0001' })).body.items).toHaveLength(2);
  });

  it('adds nothing when imported into the same organisation', async () => {
    const client = await createTestClient();
    await createAnimal(client);

    const result = await importFile(client, (await downloadArchive(client))['animals-with-stays.csv']);

    expect(result).toMatchObject({ importedRowCount: 0, duplicateRowCount: 1 });
  });
});

describe('createZipStream', () => {
  it('closes its source when the download is cancelled', async () => {
    const closeSource = vi.fn();
    function* readContent() {
      try {
        while (true) yield 'row\r\n'.repeat(10_000);
      } finally {
        closeSource();
      }
    }
    const stream = createZipStream([{ name: 'rows.csv', readContent, isStored: true }]);
    await once(stream, 'readable');

    stream.destroy();

    await vi.waitFor(() => expect(closeSource).toHaveBeenCalled());
  });
});
