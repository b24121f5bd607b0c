import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../src/lib/dates.ts';
import { findAnimal, importFile } from './support/imports.ts';
import { createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

const INTAKE_HEADER = 'Animal ID,Species,Intake Date,Intake Type,Intake From Name';
const OUTCOME_HEADER = 'Animal ID,Outcome Date,Outcome Type,Outcome To Person Name,Outcome By,Transfer To';
const INTAKE_ROWS = ['S-1,Dog,2025-01-05,Stray,Ada Okafor', 'S-1,Dog,2025-03-01,Adoption Return,'];
const OUTCOME_ROWS = ['S-1,2025-03-09,Transfer Out,,kim,Hill Rescue', 'S-1,2025-01-20,Adoption,Sam Lee,kim,'];

function importIntakes(client: TestClient, rows = INTAKE_ROWS) {
  return importFile(client, [INTAKE_HEADER, ...rows].join('\n'));
}

function importOutcomes(client: TestClient, rows = OUTCOME_ROWS) {
  return importFile(client, [OUTCOME_HEADER, ...rows].join('\n'));
}

async function listStays(client: TestClient, externalId: string) {
  const { id } = await findAnimal(client, externalId);
  return (await getSuccessBody(client.get(`/animals/${id}/stays`))).items;
}

describe('import of outcomes after their intakes', () => {
  it('rebuilds any history of stays that do not overlap', async () => {
    const { server } = await createTestClient();
    const stayArbitrary = fc.record({ gapDays: fc.nat(2), stayDays: fc.integer({ min: 1, max: 3 }) });

    await fc.assert(
      fc.asyncProperty(fc.array(stayArbitrary, { minLength: 1, maxLength: 5 }), async (durations) => {
        const client = await createTestClient({ server });
        let outcomeDate = '2025-01-01';
        const expectedStays = durations
          .map(({ gapDays, stayDays }) => {
            const intakeDate = addDays(outcomeDate, gapDays);
            outcomeDate = addDays(intakeDate, stayDays);
            return { intakeDate, outcomeDate };
          })
          .reverse();

        await importIntakes(
          client,
          expectedStays.map((stay) => `S-1,Dog,${stay.intakeDate},Stray`),
        );
        await importOutcomes(
          client,
          expectedStays.map((stay) => `S-1,${stay.outcomeDate},Adoption`),
        );

        expect(await listStays(client, 'S-1')).toMatchObject(expectedStays);
      }),
      { seed: 7, numRuns: 8 },
    );
  });

  it('gives the animal the status of its last outcome, and links the people', async () => {
    const client = await createTestClient();
    await importIntakes(client);

    const result = await importOutcomes(client);

    const { id, status } = await findAnimal(client, 'S-1');
    expect(result).toMatchObject({ mapping: { recordType: 'outcomes' }, importedRowCount: 2 });
    expect(status).toBe('transferred');
    expect((await client.get('/outcomes', { animalId: id })).body.items).toMatchObject([
      { type: 'rescue', person: { name: 'Hill Rescue' } },
      { type: 'adoption', person: { name: 'Sam Lee' } },
    ]);
  });

  it('leaves an animal in care whose last intake has no outcome', async () => {
    const client = await createTestClient();
    await importIntakes(client);

    await importOutcomes(client, ['S-1,2025-03-01,Adoption']);

    expect(await listStays(client, 'S-1')).toMatchObject([
      { intakeDate: '2025-03-01', outcomeDate: null },
      { intakeDate: '2025-01-05', outcomeDate: '2025-03-01' },
    ]);
  });

  it('adds nothing when both files are imported again', async () => {
    const client = await createTestClient();
    await importIntakes(client);
    const repeatedIntakes = await importIntakes(client);
    await importOutcomes(client);

    const results = [repeatedIntakes, await importIntakes(client), await importOutcomes(client)];

    expect(results.map((result) => result.duplicateRowCount)).toEqual([2, 2, 2]);
  });

  it('adds no time in a workflow step to the reports', async () => {
    const client = await createTestClient();
    await importIntakes(client);

    await importOutcomes(client);

    const period = { startDate: '2025-01-01', endDate: '2026-12-31' };
    expect((await client.get('/reports/time', period)).body.steps).toEqual([]);
  });

  it('does not close the stay of an animal that staff have since marked adoptable', async () => {
    const client = await createTestClient();
    await importIntakes(client);
    const { id } = await findAnimal(client, 'S-1');
    await getSuccessBody(client.put(`/animals/${id}/adoptability`, { isAdoptable: true }));

    const { preview } = await importOutcomes(client);

    expect(preview.rejections).toMatchObject([
      { message: expect.stringContaining('still in care'), rowCount: 1 },
    ]);
  });

  it.each([
    ['No animal has this ID', ['S-9,2025-01-20,Adoption']],
    ['No animal ID', [',2025-01-20,Adoption']],
    ['does not end a stay', ['S-1,2025-01-20,Foster']],
    ['intake before this outcome is missing', ['S-1,2025-01-02,Adoption']],
    ['intake before this outcome is missing', ['S-1,2025-01-20,Adoption', 'S-1,2025-02-10,Adoption']],
    ['two outcomes on one day', ['S-1,2025-03-01,Adoption', 'S-1,2025-03-01,Euthanasia']],
    ['two intakes on one day', ['S-2,2025-01-20,Adoption']],
  ])('rejects a row with the reason "%s"', async (expectedReason, outcomeRows) => {
    const client = await createTestClient();
    const sameDayRows = ['S-2,Cat,2025-01-05,Stray', 'S-2,Cat,2025-01-05,Seized', 'S-2,Cat,2025-04-01,Stray'];
    await importIntakes(client, [...INTAKE_ROWS, ...sameDayRows]);

    const { preview } = await importOutcomes(client, outcomeRows);

    expect(preview.rejections).toMatchObject([{ message: expect.stringContaining(expectedReason) }]);
  });
});
