import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../src/lib/dates.ts';
import { getPreviousPeriod } from '../src/lib/periods.ts';
import { CLOSING_OUTCOME_TYPES } from '../src/modules/animals/animal-enums.ts';
import { listReportStays } from '../src/modules/reports/report-stays.service.ts';
import { getReportSummary } from '../src/modules/reports/summary.service.ts';
import { createAnimal } from './support/animals.ts';
import { createStayCsv, importFile } from './support/imports.ts';
import { adoptAnimal, completeOutcome, fosterAnimal, startOutcome } from './support/outcomes.ts';
import { createColleague, createTestClient, getSuccessBody } from './support/test-client.ts';

const JUNE = { startDate: '2026-06-01', endDate: '2026-06-30' };
const MARCH = { startDate: '2025-03-01', endDate: '2025-03-31' };
const EUTHANASIA = { date: '2026-06-10', reason: 'Untreatable injury', method: 'Injection' };

async function createClientWithHistory() {
  const client = await createTestClient();
  await importFile(
    client,
    createStayCsv(
      'X1,Biscuit,Dog,2025-02-01,Stray,2025-02-11,Adoption',
      'X1,Biscuit,Dog,2025-02-28,Adoption Return,2025-03-01,Adoption',
      'X2,Marble,Cat,2025-03-01,Stray,2025-03-04,Adoption',
      'X3,Rex,Dog,2025-03-02,Stray,2025-03-08,Escaped',
      'X4,Juno,Dog,2025-03-01,Surrender,2025-03-31,Transfer',
      'X5,=Otis,Dog,2025-03-31,Stray,,',
      'X6,,Cat,2025-03-10,Stray,2025-03-10,DOA',
    ),
  );
  return client;
}

describe('GET /reports/summary', () => {
  it('gives 80% for three adoptions, one transfer and one euthanasia', async () => {
    const client = await createTestClient();
    for (const name of ['Ash', 'Bo', 'Cleo'])
      await adoptAnimal(client, (await createAnimal(client, { name })).id);
    await completeOutcome(client, (await createAnimal(client)).id, { type: 'rescue' });
    await getSuccessBody(client.post(`/animals/${(await createAnimal(client)).id}/euthanasia`, EUTHANASIA));

    const response = await client.get('/reports/summary', JUNE);

    expect(response.body).toMatchObject({ liveOutcomeCount: 4, outcomeCount: 5, liveReleaseRate: 0.8 });
  });

  it('counts stays, with both end dates and without dead on arrival', async () => {
    const client = await createClientWithHistory();

    const response = await client.get('/reports/summary', MARCH);

    expect(response.body).toEqual({
      openingCount: 1,
      intakeCount: 4,
      outcomeCount: 4,
      closingCount: 1,
      liveOutcomeCount: 3,
      liveReleaseRate: 0.75,
      savedCount: 3,
      saveRate: 0.75,
      averageStayDays: 10,
      medianStayDays: 4.5,
    });
  });

  it('counts no foster, pending outcome or voided outcome, and then has no rate', async () => {
    const client = await createTestClient();
    await fosterAnimal(client, (await createAnimal(client)).id);
    await startOutcome(client, (await createAnimal(client)).id, { type: 'rescue' });
    const adoption = await adoptAnimal(client, (await createAnimal(client)).id);
    await getSuccessBody(client.post(`/outcomes/${adoption.id}/void`, { reason: 'Wrong animal' }));

    const response = await client.get('/reports/summary', JUNE);

    expect(response.body).toMatchObject({
      outcomeCount: 0,
      closingCount: 3,
      liveReleaseRate: null,
      averageStayDays: null,
    });
  });

  it('counts no voided intake', async () => {
    const client = await createTestClient();
    const { items: stays } = await getSuccessBody(
      client.get(`/animals/${(await createAnimal(client)).id}/stays`),
    );
    await getSuccessBody(client.post(`/stays/${stays[0].id}/void`, { reason: 'Entered twice' }));

    const response = await client.get('/reports/summary', JUNE);

    expect(response.body).toMatchObject({ intakeCount: 0, closingCount: 0 });
  });

  it("counts none of another organisation's stays", async () => {
    const { server } = await createClientWithHistory();
    const client = await createTestClient({ server });

    const response = await client.get('/reports/summary', MARCH);

    expect(response.body).toMatchObject({
      openingCount: 0,
      intakeCount: 0,
      outcomeCount: 0,
      closingCount: 0,
    });
  });

  it('returns 422 when the range ends before it starts', async () => {
    const client = await createTestClient();

    const response = await client.get('/reports/summary', { startDate: '2026-06-02', endDate: '2026-06-01' });

    expect(response).toMatchObject({ status: 422, body: { fieldErrors: { endDate: expect.any(String) } } });
  });

  it('satisfies opening + intakes - outcomes = closing, and lists as many stays, for any range and species', async () => {
    const { server } = await createTestClient();
    const dateArbitrary = fc.nat(20).map((dayCount) => addDays('2025-02-20', dayCount));
    const outcomeArbitrary = fc.option(
      fc.record({ type: fc.constantFrom(...CLOSING_OUTCOME_TYPES), dayCount: fc.nat(10) }),
    );
    const rowArbitrary = fc
      .tuple(fc.nat(15), fc.constantFrom('dog', 'cat'), dateArbitrary, outcomeArbitrary)
      .map(([id, species, date, outcome]) =>
        [
          `X${id}`,
          '',
          species,
          date,
          'stray',
          outcome && addDays(date, outcome.dayCount),
          outcome?.type,
        ].join(),
      );
    const queryArbitrary = fc
      .tuple(dateArbitrary, fc.nat(15), fc.constantFrom(undefined, 'dog', 'cat'))
      .map(([startDate, dayCount, species]) => ({
        startDate,
        endDate: addDays(startDate, dayCount),
        species,
      }));

    await fc.assert(
      fc.asyncProperty(
        fc.array(rowArbitrary, { minLength: 10 }),
        fc.array(queryArbitrary, { minLength: 10 }),
        async (rows, queries) => {
          const client = await createTestClient({ server });
          await importFile(client, createStayCsv(...rows));
          const context = client.getContext();

          for (const query of queries) {
            const { openingCount, intakeCount, outcomeCount, closingCount } = getReportSummary(
              context,
              query,
            );
            const listedCounts = (['opening', 'intakes', 'outcomes', 'closing'] as const).map(
              (measure) => listReportStays(context, { ...query, measure, limit: 200 }).items.length,
            );
            expect(openingCount + intakeCount - outcomeCount).toBe(closingCount);
            expect(listedCounts).toEqual([openingCount, intakeCount, outcomeCount, closingCount]);
          }
        },
      ),
      { seed: 11, numRuns: 12 },
    );
  });
});

describe('GET /reports/overview', () => {
  it('counts by type and by month, including an empty month', async () => {
    const client = await createClientWithHistory();

    const { body } = await client.get('/reports/overview', {
      startDate: '2025-01-15',
      endDate: '2025-03-01',
      species: 'dog',
    });

    expect(body.outcomeTypes).toEqual([{ type: 'adoption', count: 2, isLive: true }]);
    expect(body.months).toMatchObject([
      { month: '2025-01', intakeCount: 0, outcomeCount: 0 },
      { month: '2025-02', intakeCount: 2, outcomeCount: 1 },
      { month: '2025-03', intakeTypes: [{ type: 'surrender', count: 1 }], outcomeCount: 1 },
    ]);
  });

  it('gives the change from the period before', async () => {
    const client = await createClientWithHistory();

    const { body } = await client.get('/reports/overview', MARCH);

    expect(body.change).toMatchObject({ intakeCount: 2, outcomeCount: 3, liveReleaseRate: -0.25 });
  });

  it.each([
    ['2025-03-01', '2025-03-31', '2025-02-01', '2025-02-28'],
    ['2025-01-01', '2025-12-31', '2024-01-01', '2024-12-31'],
    ['2025-03-01', '2025-03-10', '2025-02-19', '2025-02-28'],
  ])('compares %s to %s with %s to %s', (startDate, endDate, expectedStartDate, expectedEndDate) => {
    expect(getPreviousPeriod({ startDate, endDate })).toEqual({
      startDate: expectedStartDate,
      endDate: expectedEndDate,
    });
  });
});

describe('GET /reports/stays', () => {
  it('continues the stays of one outcome type from nextCursor', async () => {
    const client = await createClientWithHistory();
    const query = { ...MARCH, measure: 'outcomes', outcomeType: 'adoption', limit: 1 };
    const firstPage = await client.get('/reports/stays', query);

    const secondPage = await client.get('/reports/stays', { ...query, cursor: firstPage.body.nextCursor });

    expect(firstPage.body.items).toMatchObject([{ animal: { displayName: 'Marble' }, stayDays: 3 }]);
    expect(secondPage.body).toMatchObject({
      items: [{ animal: { displayName: 'Biscuit' } }],
      nextCursor: null,
    });
  });
});

describe('GET /reports/donations', () => {
  it('sums each month without voided donations', async () => {
    const client = await createTestClient();
    const createDonation = (date: string, amountCents: number) =>
      getSuccessBody(client.post('/donations', { date, amountCents, method: 'cash' }));
    await createDonation('2026-05-31', 1000);
    await createDonation('2026-06-01', 2550);
    await client.post(`/donations/${(await createDonation('2026-06-02', 9900)).id}/void`, {
      reason: 'Bounced',
    });

    const { body } = await client.get('/reports/donations', JUNE);

    expect(body).toMatchObject({
      changeCents: 1550,
      months: [{ month: '2026-06', donationCount: 1, totalCents: 2550 }],
    });
  });

  it('returns 403 to a coordinator, who reads animal reports only', async () => {
    const coordinator = createColleague(await createTestClient(), 'coordinator');

    expect((await coordinator.get('/reports/donations', JUNE)).status).toBe(403);
  });
});

describe('report CSV files', () => {
  it.each([
    ['overview', MARCH, 'Live-release rate (%),75,100\r\n'],
    ['time', MARCH, `"'=Otis",`],
    ['shelter-animals-count', { month: '2025-03' }, '2025-03,Dog,Intake,Stray/at large,0,0,2,2\r\n'],
    ['donations', MARCH, '2025-03,0,0\r\n'],
  ])('writes the %s report for Excel', async (report, query, expectedText) => {
    const client = await createClientWithHistory();

    const response = await client.get(`/reports/${report}/csv`, query);

    expect(response.text).toMatch(/^\uFEFF/);
    expect(response.text).toContain(expectedText);
  });
});
