import { expect, it } from 'vitest';
import { createCase, createMileageEntry, getCase, postMileageEntry } from './support/cases.ts';
import { updateOrganisation } from './support/organisations.ts';
import { createColleague, createTestClient } from './support/test-client.ts';

const PERIOD = { startDate: '2026-04-01', endDate: '2026-06-10' };

it.each([
  [1025, 25],
  [1000, 0],
])('gives a trip from 1000 to %i the distance %i', async (endOdometer, distance) => {
  const officer = await createTestClient({ role: 'officer' });

  const response = await postMileageEntry(officer, { endOdometer });

  expect(response).toMatchObject({ status: 201, body: { distance, distanceUnit: 'mi' } });
});

it.each([{ endOdometer: 990 }, { startOdometer: -1 }, { endOdometer: 1000.5 }, { date: '2026-06-11' }])(
  'returns 422 for %o',
  async (fields) => {
    const response = await postMileageEntry(await createTestClient(), fields);

    expect(response.status).toBe(422);
    expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(fields));
  },
);

it('checks an edited start reading against the stored end reading', async () => {
  const client = await createTestClient();
  const { id, updatedAt } = await createMileageEntry(client);

  const response = await client.patch(`/mileage-entries/${id}`, { updatedAt, startOdometer: 1030 });

  expect(response.body.fieldErrors).toHaveProperty('endOdometer');
});

it('totals each month of the period, including an empty one', async () => {
  const client = await createTestClient();
  for (const date of ['2026-03-31', '2026-04-01', '2026-04-30', '2026-06-10'])
    await createMileageEntry(client, { date });

  expect((await client.get('/mileage/totals', PERIOD)).body).toEqual({
    distance: 75,
    tripCount: 3,
    months: [
      { month: '2026-04', distance: 50, tripCount: 2 },
      { month: '2026-05', distance: 0, tripCount: 0 },
      { month: '2026-06', distance: 25, tripCount: 1 },
    ],
  });
});

it('converts earlier entries in the totals after the distance unit changes', async () => {
  const admin = await createTestClient();
  await createMileageEntry(admin, { endOdometer: 1100 });
  await updateOrganisation(admin, { distanceUnit: 'km' });
  await createMileageEntry(admin, { endOdometer: 1010 });

  expect((await admin.get('/mileage/totals', PERIOD)).body.distance).toBe(171);
});

it("leaves a removed entry out of the list and its case's distance", async () => {
  const client = await createTestClient();
  const { id: caseId } = await createCase(client);
  const { id } = await createMileageEntry(client, { caseId, endOdometer: 1900 });
  await createMileageEntry(client, { caseId });
  await createMileageEntry(client);

  await client.delete(`/mileage-entries/${id}`);

  expect((await client.get('/mileage-entries', { caseId })).body.items).toHaveLength(1);
  expect((await getCase(client, caseId)).distance).toBe(25);
});

it("proposes the user's last vehicle with its latest reading by any driver", async () => {
  const officer = await createTestClient({ role: 'officer' });
  const colleague = createColleague(officer, 'officer');
  await createMileageEntry(officer, { vehicle: 'Van', date: '2026-06-08' });
  await createMileageEntry(colleague, { vehicle: 'Van', date: '2026-06-09', endOdometer: 1060 });
  await createMileageEntry(colleague, { vehicle: 'Truck', endOdometer: 7000 });
  await createMileageEntry(colleague);

  expect((await officer.get('/mileage/suggestions')).body.vehicles).toEqual([
    { name: 'Van', lastOdometer: 1060 },
    { name: 'Truck', lastOdometer: 7000 },
  ]);
});

it("exports one driver's trips as CSV with formulas escaped", async () => {
  const admin = await createTestClient();
  const officer = createColleague(admin, 'officer');
  await createMileageEntry(admin);
  await createMileageEntry(officer, {
    vehicle: 'Van',
    destination: '=1+1',
    caseId: (await createCase(officer)).id,
  });

  const { text } = await admin.get('/mileage/csv', { ...PERIOD, driverId: officer.user.id });

  expect(text.trim().split('\r\n').slice(1)).toEqual([
    `2026-06-10,Test officer,Van,"'=1+1",Patrol,1000,1025,25,mi,CASE-0001`,
  ]);
});
