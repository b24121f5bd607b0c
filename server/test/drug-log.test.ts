import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { drugLogEntries } from '../src/modules/euthanasia/drug-log.tables.ts';
import { createAnimal } from './support/animals.ts';
import { createDrugBottle } from './support/drug-log.ts';
import { createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

function postEntry(client: TestClient, bottleId: string, fields: object) {
  return client.post(`/drug-bottles/${bottleId}/entries`, { date: '2026-06-10', ...fields });
}

describe('a bottle ledger', () => {
  it('keeps an exact running balance', async () => {
    const client = await createTestClient({ role: 'vet' });
    const { id } = await createDrugBottle(client, { receivedQuantity: 1 });
    await postEntry(client, id, {
      kind: 'administered',
      quantity: 0.1,
      animalId: (await createAnimal(client)).id,
    });
    await postEntry(client, id, { kind: 'wasted', quantity: 0.2, witness: 'Marco Reyes' });
    await postEntry(client, id, { kind: 'count', quantity: 0.7 });
    await postEntry(client, id, { kind: 'correction', quantity: 0.75, notes: 'Line 3 was 0.15' });

    const response = await client.get(`/drug-bottles/${id}/entries`);

    expect(response.body.items).toMatchObject([
      { lineNumber: 5, quantityChange: 0.05, balance: 0.75 },
      { lineNumber: 4, quantityChange: 0, balance: 0.7 },
      { lineNumber: 3, quantityChange: -0.2, balance: 0.7 },
      { lineNumber: 2, quantityChange: -0.1, balance: 0.9 },
      { lineNumber: 1, quantityChange: 1, balance: 1, kind: 'received' },
    ]);
  });

  it.each([
    ['animalId', { kind: 'administered', quantity: 1 }],
    ['witness', { kind: 'wasted', quantity: 1 }],
    ['witness', { kind: 'wasted', quantity: 1, witness: 'test ADMIN' }],
    ['quantity', { kind: 'wasted', quantity: 0, witness: 'Marco Reyes' }],
    ['quantity', { kind: 'wasted', quantity: 100.001, witness: 'Marco Reyes' }],
    ['notes', { kind: 'count', quantity: 99 }],
    ['notes', { kind: 'correction', quantity: 100 }],
    ['date', { kind: 'count', quantity: 100, date: '2026-05-31' }],
    ['date', { kind: 'count', quantity: 100, date: '2026-06-11' }],
  ])('reports an error for %s in %j', async (expectedField, fields) => {
    const client = await createTestClient();

    const response = await postEntry(client, (await createDrugBottle(client)).id, fields);

    expect(Object.keys(response.body.fieldErrors)).toEqual([expectedField]);
  });

  it('leaves the list of bottles in use when its balance is zero', async () => {
    const client = await createTestClient();
    const emptyBottle = await createDrugBottle(client);
    await createDrugBottle(client);

    await postEntry(client, emptyBottle.id, { kind: 'wasted', quantity: 100, witness: 'Marco Reyes' });

    expect((await client.get('/drug-bottles', { isEmpty: false })).body.items).toMatchObject([{ number: 2 }]);
  });
});

describe('a written entry', () => {
  it.each(['put', 'patch', 'delete'] as const)(
    'has no %s route, and neither has its bottle',
    async (method) => {
      const client = await createTestClient();
      const bottlePath = `/drug-bottles/${(await createDrugBottle(client)).id}`;
      const [entry] = (await client.get(`${bottlePath}/entries`)).body.items;
      const paths = [bottlePath, `${bottlePath}/entries`, `${bottlePath}/entries/${entry.id}`];

      const responses = await Promise.all(paths.map((path) => client.sendRequest(method, path, entry)));

      expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
    },
  );

  it('cannot be updated or deleted in the database', async () => {
    const client = await createTestClient();
    await createDrugBottle(client);
    const { db } = client.server;

    expect(() => db.update(drugLogEntries).set({ balance: 0 }).run()).toThrow('append-only');
    expect(() => db.delete(drugLogEntries).run()).toThrow('append-only');
  });

  it('is unchanged when its euthanasia record is corrected and then voided', async () => {
    const client = await createTestClient();
    const { id: bottleId } = await createDrugBottle(client);
    const { id, updatedAt, outcomeId } = await getSuccessBody(
      client.post(`/animals/${(await createAnimal(client)).id}/euthanasia`, {
        date: '2026-06-10',
        reason: 'Kidney failure',
        method: 'Intravenous injection',
        drugs: [{ bottleId, quantity: 2 }],
      }),
    );
    const listEntries = () => client.server.db.select().from(drugLogEntries).all();
    const expectedEntries = listEntries();

    await getSuccessBody(
      client.patch(`/euthanasia-records/${id}`, { performedBy: 'Marco Reyes', updatedAt }),
    );
    await getSuccessBody(client.post(`/outcomes/${outcomeId}/void`, { reason: 'Wrong animal' }));

    expect(expectedEntries).toHaveLength(2);
    expect(listEntries()).toEqual(expectedEntries);
  });
});

describe('GET /drug-log/export', () => {
  it("includes each entry with the bottle's and the animal's details", async () => {
    const client = await createTestClient({ role: 'vet' });
    const { id } = await createDrugBottle(client);
    const animal = await createAnimal(client, { breed: 'Beagle', estimatedBirthDate: '2024-06-10' });
    await postEntry(client, id, {
      kind: 'administered',
      quantity: 2.5,
      time: '09:30',
      animalId: animal.id,
      animalWeightGrams: 11_400,
    });

    const response = await client.get('/drug-log/export');

    expect(Papa.parse(response.text, { header: true, skipEmptyLines: true }).data).toMatchObject([
      { Bottle: '1', Entry: 'received', Lot: 'PB-2291', Balance: '100' },
      {
        Entry: 'administered',
        Time: '09:30',
        Change: '-2.5',
        Balance: '97.5',
        'Animal ID': animal.shortId,
        Breed: 'Beagle',
        'Age (months)': '24',
        'Weight (kg)': '11.4',
        'Handled by': 'Test vet',
      },
    ]);
  });
});
