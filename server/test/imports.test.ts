import { describe, expect, it } from 'vitest';
import { updateRecord } from '../src/db/records.ts';
import { holds } from '../src/modules/holds/holds.tables.ts';
import { imports } from '../src/modules/imports/imports.tables.ts';
import { notifications } from '../src/modules/notifications/notifications.tables.ts';
import { tasks } from '../src/modules/tasks/tasks.tables.ts';
import {
  createStayCsv,
  findAnimal,
  importFile,
  STAY_HEADER,
  uploadImport,
  waitForImport,
} from './support/imports.ts';
import { updateOrganisation } from './support/organisations.ts';
import { adoptAnimal } from './support/outcomes.ts';
import { createPerson } from './support/people.ts';
import { createTestClient } from './support/test-client.ts';
import { TEST_START_INSTANT } from './support/test-server.ts';

const ADOPTED_ROW = 'X001,Biscuit,Dog,2025-01-05,Stray,2025-01-20,Adoption';
const RETURNED_ROW = 'X001,Biscuit,Dog,2025-03-01,Adoption Return,,';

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
  it('makes one animal of the rows with one ID, searchable by that ID', async () => {
    const client = await createTestClient();

    await importFile(client, createStayCsv(RETURNED_ROW, ADOPTED_ROW));

    const animal = await findAnimal(client, 'x001');
    expect(animal).toMatchObject({ name: 'Biscuit', status: 'in_care', intakeDate: '2025-03-01' });
    expect((await client.get(`/animals/${animal.id}/stays`)).body.items).toHaveLength(2);
  });

  it('creates no tasks, holds or notifications', async () => {
    const client = await createTestClient();
    await updateOrganisation(client, { strayHoldDays: 5 });

    await importFile(client, createStayCsv(ADOPTED_ROW, 'X2,Rex,Dog,2026-06-10,Stray,,'));

    expect(
      [tasks, holds, notifications].flatMap((table) => client.server.db.select().from(table).all()),
    ).toEqual([]);
  });

  it('lists an imported outcome and allows a re-intake after it', async () => {
    const client = await createTestClient();
    await importFile(client, createStayCsv(ADOPTED_ROW));
    const { id } = await findAnimal(client, 'X001');

    const response = await client.post(`/animals/${id}/stays`, { intakeType: 'stray' });

    expect(response.status).toBe(201);
    expect((await client.get('/outcomes', { animalId: id })).body.items).toMatchObject([
      { type: 'adoption', status: 'completed', date: '2025-01-20' },
    ]);
  });

  it('adds nothing when a file is imported again', async () => {
    const client = await createTestClient();
    await importFile(client, createStayCsv(ADOPTED_ROW, RETURNED_ROW));

    const result = await importFile(client, createStayCsv(ADOPTED_ROW, RETURNED_ROW));

    expect(result).toMatchObject({ status: 'completed', importedRowCount: 0, duplicateRowCount: 2 });
  });

  it('does not merge littermates without IDs, and matches them in another row order', async () => {
    const client = await createTestClient();
    const rows = [
      ',,Cat,2025-01-05,Born,,',
      ',,Cat,2025-01-05,Born,,',
      ',,Cat,2025-01-05,Born,2025-03-20,Adoption',
    ];
    await importFile(client, createStayCsv(...rows));

    const result = await importFile(client, createStayCsv(...rows.toReversed()));

    expect(result.duplicateRowCount).toBe(3);
    expect((await client.get('/animals')).body.items).toHaveLength(3);
  });

  it('does not reopen a stay that was closed after its import', async () => {
    const client = await createTestClient();
    await importFile(client, createStayCsv(RETURNED_ROW));
    await adoptAnimal(client, (await findAnimal(client, 'X001')).id);

    const result = await importFile(client, createStayCsv(RETURNED_ROW));

    expect(result.duplicateRowCount).toBe(1);
  });

  it.each([
    [ADOPTED_ROW, RETURNED_ROW],
    [RETURNED_ROW, ADOPTED_ROW],
  ])('gives a stored animal the status of its latest stay', async (firstRow, secondRow) => {
    const client = await createTestClient();
    await importFile(client, createStayCsv(firstRow));

    const result = await importFile(client, createStayCsv(secondRow));

    expect(result.preview).toMatchObject({ importedRowCount: 1, newAnimalCount: 0 });
    expect(await findAnimal(client, 'X001')).toMatchObject({ status: 'in_care', intakeDate: '2025-03-01' });
  });

  it('keeps overlapping closed stays and notes them', async () => {
    const client = await createTestClient();

    const result = await importFile(
      client,
      createStayCsv(ADOPTED_ROW, 'X001,Biscuit,Dog,2025-01-15,Stray,2025-01-25,RTO'),
    );

    expect(result.importedRowCount).toBe(2);
    expect(result.preview.notes).toMatchObject([
      { message: expect.stringContaining('Overlaps'), firstLineNumber: 3 },
    ]);
  });

  it.each([
    ['X001,Biscuit,Dog,2025-04-01,Stray,,', 'already has a stay without an outcome'],
    ['X001,Biscuit,Dog,2025-03-01,Adoption Return,2025-04-01,Adoption', 'still in care in Tailstead'],
    ['X001,Tom,Cat,2024-04-01,Stray,2024-04-02,Adoption', 'another species'],
    ['X2,Rex,Dog,2027-01-05,Stray,,', 'Intake date is in the future'],
    ['X2,Rex,Dog,2025-02-30,Stray,,', 'Intake date is not readable'],
    ['X2,Rex,Dog,2025-01-05,Stray,2025-01-04,Adoption', 'before the intake date'],
    ['X2,Rex,Dog,2025-01-05,Stray,2025-01-06,', 'No outcome type'],
    ['X2,Rex,Dog,2025-01-05,Stray,,Adoption', 'Outcome date is missing'],
    ['X2,Rex,Dog,2025-01-05,Stray,2025-01-05,Clinic Out', 'Not a shelter stay'],
    ['2.03E+11,Rex,Dog,2025-01-05,Stray,,', 'rounded by a spreadsheet'],
    ['X2,Rex,Jr,Dog,2025-01-05,Stray,2025-01-06,Adoption', 'more cells'],
  ])('rejects the row %s', async (row, expectedReason) => {
    const client = await createTestClient();
    await importFile(client, createStayCsv(RETURNED_ROW));

    const result = await importFile(client, createStayCsv(row));

    expect(result.rejectedRowCount).toBe(1);
    expect(result.preview.rejections[0].message).toContain(expectedReason);
  });

  it('reports a microchip in scientific notation and does not store it', async () => {
    const client = await createTestClient();

    const result = await importFile(client, `${STAY_HEADER},Microchip\n${ADOPTED_ROW},9.85E+14`);

    expect(result.preview.notes).toMatchObject([{ firstValue: '9.85E+14' }]);
    expect((await findAnimal(client, 'X001')).microchip).toBeNull();
  });

  it('keeps leading zeros', async () => {
    const client = await createTestClient();

    await importFile(client, `${STAY_HEADER},Microchip\n00742,Rex,Dog,2025-01-05,Stray,,,012345678`);

    expect(await findAnimal(client, '00742')).toMatchObject({ externalId: '00742', microchip: '012345678' });
  });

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

describe('import of people', () => {
  it('merges the rows of one person and skips a person who is stored', async () => {
    const client = await createTestClient();
    await createPerson(client, { name: 'Sam Rivera', phone: '(707) 555-0142' });

    const result = await importFile(
      client,
      [
        'Name Last,Name First,Postal Code,City,Street Address,Email,Phone Number,Association',
        'Okafor,Ada,02134,Boston,1 Elm St,ADA@mail.example,,Adopter',
        'Okafor,Ada,02134,Boston,1 Elm St,ada@mail.example,,Volunteer',
        'Rivera,Sam,,,,,707-555-0142,',
      ].join('\n'),
    );

    expect(result).toMatchObject({
      mapping: { recordType: 'people' },
      importedRowCount: 1,
      duplicateRowCount: 2,
    });
    expect((await client.get('/people', { search: 'okafor' })).body.items).toMatchObject([
      {
        name: 'Ada Okafor',
        email: 'ada@mail.example',
        address: '1 Elm St, Boston, 02134',
        roles: ['adopter', 'volunteer'],
      },
    ]);
  });

  it('does not merge people with the same name and different contact details', async () => {
    const client = await createTestClient();

    const result = await importFile(client, 'Name,Email\nSam Lee,sam@mail.example\nSam Lee,lee@mail.example');

    expect(result.importedRowCount).toBe(2);
  });

  it('links the adopter of an animal row to the outcome', async () => {
    const client = await createTestClient();
    const person = await createPerson(client, { name: 'Sam Rivera', email: 'sam@mail.example' });

    await importFile(client, `${STAY_HEADER},Outcome Person Name\n${ADOPTED_ROW},Sam Rivera`);

    expect((await client.get('/outcomes', { personId: person.id })).body.items).toHaveLength(1);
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
