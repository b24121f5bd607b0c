import { readdirSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { updateRecord } from '../src/db/records.ts';
import { imports } from '../src/modules/imports/imports.tables.ts';
import {
  ADOPTED_ROW,
  createStayCsv,
  findAnimal,
  importFile,
  RETURNED_ROW,
  STAY_HEADER,
  uploadImport,
  waitForImport,
} from './support/imports.ts';
import { createTestClient } from './support/test-client.ts';
import { TEST_START_INSTANT } from './support/test-server.ts';

describe('POST /imports', () => {
  it('previews the counts and writes no records', async () => {
    const client = await createTestClient();

    const response = await uploadImport(
      client,
      createStayCsv(ADOPTED_ROW, ADOPTED_ROW, RETURNED_ROW, 'X2,Rex,Dog,,Stray,,'),
    );

    expect(response.body).toMatchObject({
      status: 'preview',
      rowCount: 4,
      preview: {
        importedRowCount: 2,
        duplicateRowCount: 1,
        rejectedRowCount: 1,
        newAnimalCount: 1,
        openStayCount: 1,
      },
    });
    expect((await client.get('/animals')).body.items).toEqual([]);
  });

  it('keeps no file of a refused upload', async () => {
    const client = await createTestClient();

    await uploadImport(client, STAY_HEADER);

    expect(readdirSync(client.server.fileStore.getPath('.'))).toEqual([]);
  });

  it('leaves an unknown value unmapped and rejects its rows', async () => {
    const client = await createTestClient();

    const { body } = await uploadImport(client, createStayCsv('X1,Rex,Dog,2025-01-05,Night drop,,'));

    expect(body.mapping.values).toContainEqual({
      field: 'intakeType',
      source: 'Night drop',
      target: null,
      rowCount: 1,
    });
    expect(body.preview.rejections).toMatchObject([{ message: 'Unknown intake type', firstLineNumber: 2 }]);
  });
});

describe('POST /imports/:id/preview', () => {
  it('keeps earlier choices when a further value is mapped', async () => {
    const client = await createTestClient();
    const { body } = await uploadImport(client, 'Name,Intake Date\nRex,2025-01-05');
    const mapEmptyCell = (field: string, target: string) =>
      client.post(`/imports/${body.id}/preview`, { mapping: { values: [{ field, source: '', target }] } });
    await mapEmptyCell('species', 'dog');

    const response = await mapEmptyCell('intakeType', 'stray');

    expect(response.body.preview).toMatchObject({ importedRowCount: 1, rejectedRowCount: 0 });
  });

  it.each([{ columns: ['name'] }, { values: [{ field: 'species', source: 'Dog', target: 'adoption' }] }])(
    'returns 422 for the mapping %j',
    async (mapping) => {
      const client = await createTestClient();
      const { body } = await uploadImport(client, createStayCsv(ADOPTED_ROW));

      const response = await client.post(`/imports/${body.id}/preview`, { mapping });

      expect(response).toMatchObject({ status: 422, body: { code: 'validation_failed' } });
    },
  );
});

describe('POST /imports/:id/commit', () => {
  it('returns 422 while the order of day and month is unknown', async () => {
    const client = await createTestClient();
    const { body } = await uploadImport(client, createStayCsv('X1,Rex,Dog,03/04/2025,Stray,,'));

    const response = await client.post(`/imports/${body.id}/commit`);

    expect(response).toMatchObject({ status: 422, body: { code: 'date_order_required' } });
  });

  it('applies the chosen order of day and month', async () => {
    const client = await createTestClient();

    await importFile(client, createStayCsv('X1,Rex,Dog,03/04/2025,Stray,,'), { dateOrder: 'day_first' });

    expect((await findAnimal(client, 'Rex')).intakeDate).toBe('2025-04-03');
  });

  it('returns 422 for a completed import', async () => {
    const client = await createTestClient();
    const { id } = await importFile(client, createStayCsv(ADOPTED_ROW));

    const response = await client.post(`/imports/${id}/commit`);

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_transition' } });
  });

  it('reports an import that another process started as failed, and runs it again', async () => {
    const client = await createTestClient();
    const { body } = await uploadImport(client, createStayCsv(ADOPTED_ROW));
    updateRecord(client.getContext(), imports, body.id, { startedAt: TEST_START_INSTANT });
    const interrupted = await client.get(`/imports/${body.id}`);

    await client.post(`/imports/${body.id}/commit`);

    expect(interrupted.body.status).toBe('failed');
    expect(await waitForImport(client, body.id)).toMatchObject({ status: 'completed', importedRowCount: 1 });
  });
});

describe('GET /imports/:id/rejected-rows', () => {
  it('returns each rejected row with its line and reason', async () => {
    const client = await createTestClient();
    const { id } = await importFile(
      client,
      `Intake report\n\n${createStayCsv(ADOPTED_ROW, 'X2,=Rex,Dragon,2025-01-05,Stray,,')}`,
    );

    const response = await client.get(`/imports/${id}/rejected-rows`);

    expect(response.text).toBe(
      `\uFEFFLine,Rejection reason,${STAY_HEADER}\r\n5,Unknown species: Dragon,X2,"'=Rex",Dragon,2025-01-05,Stray,,\r\n`,
    );
  });
});

describe('DELETE /imports/:id', () => {
  it('removes an import in preview from the list', async () => {
    const client = await createTestClient();
    const { body } = await uploadImport(client, createStayCsv(ADOPTED_ROW));

    await client.delete(`/imports/${body.id}`);

    expect((await client.get('/imports')).body.items).toEqual([]);
  });
});
