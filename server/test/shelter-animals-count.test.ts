import { describe, expect, it } from 'vitest';
import { createAnimal } from './support/animals.ts';
import { importFile, STAY_HEADER } from './support/imports.ts';
import { fosterAnimal } from './support/outcomes.ts';
import { createTestClient, getSuccessBody } from './support/test-client.ts';

describe('GET /reports/shelter-animals-count', () => {
  it('groups by age at the event, with exactly five months in the younger group', async () => {
    const client = await createTestClient();
    await importFile(
      client,
      `${STAY_HEADER},DOB\nX1,Pip,Cat,2025-03-10,Adoption Return,2025-03-11,Transfer,2024-10-10`,
    );

    const { body } = await client.get('/reports/shelter-animals-count', { month: '2025-03' });

    expect(body.tables[0].intakes).toContainEqual({
      category: 'relinquished',
      young: 1,
      adult: 0,
      unknown: 0,
      total: 1,
    });
    expect(body.tables[0].outcomes).toContainEqual({
      category: 'transferred_out',
      young: 0,
      adult: 1,
      unknown: 0,
      total: 1,
    });
  });

  it('includes fostered animals in the closing count and states them separately', async () => {
    const client = await createTestClient();
    await fosterAnimal(client, (await createAnimal(client, { intakeDate: '2026-05-20' })).id);
    await createAnimal(client);

    const { body } = await client.get('/reports/shelter-animals-count', { month: '2026-06' });

    expect(body.tables).toMatchObject([
      { species: 'dog', openingCount: 1, openingFosterCount: 0, closingCount: 2, closingFosterCount: 1 },
    ]);
  });

  it('separates owner-intended euthanasia', async () => {
    const client = await createTestClient();
    await getSuccessBody(
      client.post(`/animals/${(await createAnimal(client)).id}/euthanasia`, {
        date: '2026-06-10',
        reason: 'Old age',
        method: 'Injection',
        isOwnerRequested: true,
      }),
    );

    const { body } = await client.get('/reports/shelter-animals-count', { month: '2026-06' });

    const countedRows = [...body.tables[0].intakes, ...body.tables[0].outcomes].filter(
      (row) => row.total > 0,
    );
    expect(countedRows).toMatchObject([
      { category: 'owner_intended_euthanasia_intake' },
      { category: 'owner_intended_euthanasia' },
    ]);
  });
});
