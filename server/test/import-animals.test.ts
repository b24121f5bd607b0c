import { describe, expect, it } from 'vitest';
import { holds } from '../src/modules/holds/holds.tables.ts';
import { notifications } from '../src/modules/notifications/notifications.tables.ts';
import { tasks } from '../src/modules/tasks/tasks.tables.ts';
import {
  ADOPTED_ROW,
  createStayCsv,
  findAnimal,
  importFile,
  RETURNED_ROW,
  STAY_HEADER,
} from './support/imports.ts';
import { updateOrganisation } from './support/organisations.ts';
import { adoptAnimal } from './support/outcomes.ts';
import { createTestClient } from './support/test-client.ts';

describe('import of animals', () => {
  it('makes one animal of the rows with one ID, searchable by that ID', async () => {
    const client = await createTestClient();

    await importFile(client, createStayCsv(RETURNED_ROW, ADOPTED_ROW));

    const animal = await findAnimal(client, 'x001');
    expect(animal).toMatchObject({ name: 'Biscuit', status: 'in_care', intakeDate: '2025-03-01' });
    expect((await client.get(`/animals/${animal.id}/stays`)).body.items).toHaveLength(2);
  });

  it('adds the animals of a file that takes several slices to the trigram index', async () => {
    const client = await createTestClient();
    const rows = Array<string>(400).fill(',Rex,Dog,2024-01-05,Stray,2024-01-20,Adoption');

    await importFile(client, createStayCsv(...rows, ADOPTED_ROW));

    expect((await findAnimal(client, 'biscuit')).externalId).toBe('X001');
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

  it('closes an imported open stay when a later file has its outcome', async () => {
    const client = await createTestClient();
    await importFile(client, createStayCsv('X001,Biscuit,Dog,2025-01-05,Stray,,'));

    await importFile(client, createStayCsv(ADOPTED_ROW));

    const animal = await findAnimal(client, 'X001');
    expect(animal.status).toBe('adopted');
    expect((await client.get(`/animals/${animal.id}/stays`)).body.items).toHaveLength(1);
  });

  it('rejects every row of an ID that more than 200 rows share', async () => {
    const client = await createTestClient();

    const result = await importFile(client, createStayCsv(...Array<string>(201).fill(ADOPTED_ROW)));

    expect(result).toMatchObject({ importedRowCount: 0, rejectedRowCount: 201 });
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
    ['X001,Biscuit,Dog,2025-03-09,Stray,2025-04-01,Adoption', 'still in care in Tailstead'],
    ['X001,Biscuit,Dog,2025-01-05,Stray,,', 'although the animal has a later stay'],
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
});
