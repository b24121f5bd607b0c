import { describe, expect, it } from 'vitest';
import { createAnimal } from './support/animals.ts';
import { uploadPhoto } from './support/files.ts';
import { completeOutcome } from './support/outcomes.ts';
import { createPerson } from './support/people.ts';
import { createColleague, createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

const GREY_HUSKY = { breed: 'Siberian Husky', colour: 'Grey and white', sex: 'female' };

function createReport(client: TestClient, fields: object = {}) {
  return getSuccessBody(
    client.post('/lost-reports', { kind: 'lost', species: 'dog', date: '2026-06-05', ...fields }),
  );
}

function createStray(client: TestClient, fields: object = {}) {
  return createAnimal(client, { intakeType: 'stray', name: '', ...fields });
}

function getMatches(client: TestClient, reportId: string) {
  return getSuccessBody(client.get(`/lost-reports/${reportId}/matches`));
}

describe('reports', () => {
  it('refuses a date in the future', async () => {
    const client = await createTestClient();

    const response = await client.post('/lost-reports', { kind: 'lost', species: 'cat', date: '2026-06-11' });

    expect(response.body.fieldErrors).toHaveProperty('date');
  });

  it('finds a report by its edited area', async () => {
    const client = await createTestClient();
    const { id, updatedAt } = await createReport(client);
    await createReport(client);

    await client.patch(`/lost-reports/${id}`, { area: 'Orchard Lane', updatedAt });

    expect((await client.get('/lost-reports', { search: 'orch' })).body.items).toMatchObject([{ id }]);
  });

  it("refuses a report's photo to a role that cannot read reports", async () => {
    const admin = await createTestClient();
    const { key } = await uploadPhoto(admin);
    await createReport(admin, { photoKeys: [key] });

    expect((await createColleague(admin, 'bookkeeper').get(`/files/${key}`)).status).toBe(403);
  });
});

describe('likely matches', () => {
  it('ranks animals by microchip, then by description, with the reasons', async () => {
    const client = await createTestClient();
    const colourMatch = await createStray(client, { colour: 'Gray' });
    const descriptionMatch = await createStray(client, {
      ...GREY_HUSKY,
      breed: 'Husky mix',
      foundLocation: '12 Orchard Lane',
    });
    const microchipMatch = await createStray(client, { microchip: '985112004567893' });
    const report = await createReport(client, {
      ...GREY_HUSKY,
      area: 'Near orchard',
      microchip: '985 112 004 567 893',
    });

    const matches = await getMatches(client, report.id);

    expect(matches.animals).toMatchObject([
      { animal: { id: microchipMatch.id }, strength: 'microchip', reasons: ['microchip', 'date'] },
      {
        animal: { id: descriptionMatch.id },
        strength: 'strong',
        reasons: ['breed', 'colour', 'area', 'sex', 'date'],
      },
      { animal: { id: colourMatch.id }, strength: 'possible', reasons: ['colour', 'date'] },
    ]);
  });

  it.each([
    ['another species', { species: 'cat' }],
    ['another microchip', { microchip: '111111111' }],
    ['an intake long before the loss', { intakeDate: '2026-05-01' }],
    ['the same breed in another colour', { colour: 'Black' }],
    ['only the sex and date in common', { breed: 'Beagle', colour: 'Greyish' }],
  ])('omits an animal with %s', async (_description, fields) => {
    const client = await createTestClient();
    await createStray(client, { ...GREY_HUSKY, ...fields });
    const report = await createReport(client, { ...GREY_HUSKY, microchip: '222222222' });

    expect((await getMatches(client, report.id)).animals).toEqual([]);
  });

  it("omits another organisation's animals", async () => {
    const client = await createTestClient();
    await createStray(await createTestClient({ server: client.server }), { microchip: '222222222' });
    const report = await createReport(client, { microchip: '222222222' });

    expect((await getMatches(client, report.id)).animals).toEqual([]);
  });

  it('finds an owned pet without a stay by its microchip', async () => {
    const client = await createTestClient();
    await client.post('/owned-animals', { species: 'dog', name: 'Rex', microchip: '222222222' });
    const report = await createReport(client, { kind: 'found', microchip: '222-222-222' });

    expect((await getMatches(client, report.id)).animals).toMatchObject([{ animal: { displayName: 'Rex' } }]);
  });

  it('finds an animal by its microchip when the report has the wrong date', async () => {
    const client = await createTestClient();
    const { id } = await createStray(client, { microchip: '222222222', intakeDate: '2026-05-01' });
    const report = await createReport(client, { microchip: '222222222' });

    expect((await getMatches(client, report.id)).animals).toMatchObject([
      { animal: { id }, intakeDate: '2026-05-01' },
    ]);
  });

  it('pairs a lost report with a found report in both directions', async () => {
    const client = await createTestClient();
    const lost = await createReport(client, GREY_HUSKY);
    const found = await createReport(client, { ...GREY_HUSKY, kind: 'found', date: '2026-06-10' });

    expect((await getMatches(client, lost.id)).reports).toMatchObject([{ report: { id: found.id } }]);
    expect((await getMatches(client, found.id)).reports).toMatchObject([{ report: { id: lost.id } }]);
  });

  it('lists the open reports that fit an animal', async () => {
    const client = await createTestClient();
    const openReport = await createReport(client, GREY_HUSKY);
    const closedReport = await createReport(client, GREY_HUSKY);
    await client.post(`/lost-reports/${closedReport.id}/close`, { resolution: 'withdrawn' });
    const animal = await createStray(client, GREY_HUSKY);

    const response = await client.get(`/animals/${animal.id}/lost-reports`);

    expect(response.body.likelyMatches).toMatchObject([{ report: { id: openReport.id } }]);
  });
});

describe('the intake alert', () => {
  async function listMatchAlerts(client: TestClient) {
    const { items } = await getSuccessBody(client.get('/notifications'));
    return items.filter((item) => item.kind === 'lost_report_match');
  }

  it('links staff to the report that fits', async () => {
    const client = await createTestClient({ role: 'staff' });
    const report = await createReport(client, { microchip: '222222222' });

    await createStray(client, { name: 'Juno', microchip: '222222222' });

    expect(await listMatchAlerts(client)).toMatchObject([
      { title: 'Possible owner for Juno', body: 'Microchip matches a lost report', link: { id: report.id } },
    ]);
  });

  it('is not sent to a volunteer', async () => {
    const admin = await createTestClient();
    const volunteer = createColleague(admin, 'volunteer');
    await createReport(admin, GREY_HUSKY);

    await createStray(admin, GREY_HUSKY);

    expect(await listMatchAlerts(volunteer)).toEqual([]);
  });

  it('is not raised when only the species fits', async () => {
    const client = await createTestClient();
    await createReport(client, GREY_HUSKY);

    await createStray(client, { breed: 'Beagle' });

    expect(await listMatchAlerts(client)).toEqual([]);
  });
});

describe('matching', () => {
  async function createMatchedReport(client: TestClient, kind = 'lost') {
    const animal = await createStray(client);
    const { id } = await createReport(client, { kind, contactPersonId: (await createPerson(client)).id });
    return getSuccessBody(client.post(`/lost-reports/${id}/match`, { animalId: animal.id }));
  }

  it("proposes a lost report's contact as the owner", async () => {
    const report = await createMatchedReport(await createTestClient());

    expect(report).toMatchObject({
      status: 'matched',
      canReturnToOwner: true,
      proposedOwnerId: report.contact.id,
    });
  });

  it("does not propose or tag a found report's contact as the owner", async () => {
    const client = await createTestClient();

    const report = await createMatchedReport(client, 'found');

    expect(report.proposedOwnerId).toBeNull();
    expect((await client.get(`/people/${report.contact.id}`)).body.roles).toEqual([]);
  });

  it('refuses a second match', async () => {
    const client = await createTestClient();
    const report = await createMatchedReport(client);

    const response = await client.post(`/lost-reports/${report.id}/match`, {
      animalId: (await createStray(client)).id,
    });

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_transition' } });
  });

  it('removes the match when the report is reopened', async () => {
    const client = await createTestClient();
    const report = await createMatchedReport(client);

    const response = await client.post(`/lost-reports/${report.id}/reopen`);

    expect(response.body).toMatchObject({ status: 'open', matchedAnimal: null, canReturnToOwner: false });
  });

  it('closes the report when the return to owner is signed', async () => {
    const client = await createTestClient();
    const { id, matchedAnimal, proposedOwnerId } = await createMatchedReport(client);

    await completeOutcome(client, matchedAnimal.id, { type: 'return_to_owner', personId: proposedOwnerId });

    expect((await client.get(`/lost-reports/${id}`)).body).toMatchObject({
      status: 'closed',
      resolution: 'reunited',
    });
  });

  it('restores the match when the return to owner is voided', async () => {
    const client = await createTestClient();
    const { id, matchedAnimal } = await createMatchedReport(client);
    const outcome = await completeOutcome(client, matchedAnimal.id, { type: 'return_to_owner' });

    await client.post(`/outcomes/${outcome.id}/void`, { reason: 'Wrong dog' });

    expect((await client.get(`/lost-reports/${id}`)).body).toMatchObject({
      status: 'matched',
      resolution: null,
    });
  });
});
