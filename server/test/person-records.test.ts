import { describe, expect, it } from 'vitest';
import { createAdoptableAnimal, createAnimal } from './support/animals.ts';
import { adoptAnimal, fosterAnimal } from './support/outcomes.ts';
import { createPerson } from './support/people.ts';
import { createColleague, createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

async function createPersonWithRecords(client: TestClient): Promise<string> {
  const { id: personId } = await createPerson(client);
  const { id: animalId } = await createAdoptableAnimal(client);
  await adoptAnimal(client, animalId, { personId, feeCents: 0 });
  const stray = await createAnimal(client, { sourcePersonId: personId, intakeDate: '2026-05-01' });
  await fosterAnimal(client, stray.id, { personId });
  const requestBodies = {
    '/licences': {
      animalId,
      ownerId: personId,
      number: 'L-1',
      issueDate: '2026-04-01',
      expiryDate: '2026-05-31',
    },
    '/lost-reports': { kind: 'lost', species: 'cat', contactPersonId: personId },
    '/invoices': { personId, lines: [{ description: 'Collar', quantity: 1, unitPriceCents: 900 }] },
    '/donations': { personId, kind: 'money', date: '2026-03-01', amountCents: 5000, method: 'cash' },
  };
  for (const [path, body] of Object.entries(requestBodies)) await getSuccessBody(client.post(path, body));
  return personId;
}

describe('GET /people/:id/records', () => {
  it.each([
    ['admin', ['outcome', 'foster', 'intake', 'licence', 'lost_report', 'invoice', 'donation']],
    ['staff', ['outcome', 'foster', 'intake', 'licence', 'lost_report']],
    ['bookkeeper', ['invoice', 'donation']],
  ] as const)('returns only the kinds that %s may read', async (role, expectedKinds) => {
    const admin = await createTestClient();
    const personId = await createPersonWithRecords(admin);

    const { body } = await createColleague(admin, role).get(`/people/${personId}/records`);

    expect(body.kindCounts).toEqual(expectedKinds.map((kind) => ({ kind, count: 1 })));
    expect(body.items.map((item) => item.kind).sort()).toEqual(expectedKinds.toSorted());
  });

  it('continues from nextCursor, newest first', async () => {
    const client = await createTestClient();
    const path = `/people/${await createPersonWithRecords(client)}/records`;
    const firstPage = await getSuccessBody(client.get(path, { limit: 4 }));

    const secondPage = await getSuccessBody(client.get(path, { cursor: firstPage.nextCursor }));

    expect(secondPage.items).toMatchObject([
      { kind: 'intake', link: { type: 'animal', id: secondPage.items[0].animal.id } },
      { kind: 'licence', label: 'L-1', status: 'expired' },
      { kind: 'donation', amountCents: 5000, animal: null },
    ]);
  });

  it('filters by kind', async () => {
    const client = await createTestClient();
    const personId = await createPersonWithRecords(client);

    const response = await client.get(`/people/${personId}/records`, { kind: 'foster' });

    expect(response.body.items).toMatchObject([{ status: 'active', link: { type: 'outcome' } }]);
  });

  it('marks an adoption as returned once the adopter has brought the animal back', async () => {
    const client = await createTestClient();
    const { animal, person } = await adoptAnimal(client, (await createAnimal(client)).id);
    const listAdoptions = async () =>
      (await client.get(`/people/${person.id}/records`, { kind: 'outcome' })).body.items;
    expect(await listAdoptions()).toMatchObject([{ status: null }]);

    await getSuccessBody(client.post(`/animals/${animal.id}/adoption-returns`));

    expect(await listAdoptions()).toMatchObject([{ status: 'returned' }]);
  });
});
