import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { recordDoseStockUse } from '../src/modules/inventory/stock-ledger.ts';
import { notifications } from '../src/modules/notifications/notifications.tables.ts';
import { createAnimal } from './support/animals.ts';
import { createInventoryItem, getStockQuantity, postAdjustment } from './support/inventory.ts';
import { listNotificationsOfKind } from './support/messages.ts';
import { createColleague, createTestClient, getSuccessBody } from './support/test-client.ts';

describe('stock ledger', () => {
  it('lists receipts, uses and recounts, newest first', async () => {
    const client = await createTestClient({ role: 'bookkeeper' });
    const { id } = await createInventoryItem(client, { quantity: 0.1 });
    await postAdjustment(client, id, 0.2);
    await postAdjustment(client, id, -0.3);
    await client.post(`/inventory-items/${id}/recounts`, { quantity: 2.5 });

    const response = await client.get(`/inventory-items/${id}/movements`);

    expect(response.body.items).toMatchObject([
      { kind: 'recount', quantityChange: 2.5, quantityAfter: 2.5, recordedByName: 'Test bookkeeper' },
      { kind: 'use', quantityChange: -0.3, quantityAfter: 0 },
      { kind: 'receive', quantityChange: 0.2, quantityAfter: 0.3 },
      { kind: 'opening', quantityChange: 0.1 },
    ]);
  });

  it('keeps the quantity exactly equal to the sum of the movements that are not voided', async () => {
    const client = await createTestClient();
    const movementArbitrary = fc.record({
      thousandths: fc.integer({ min: -5000, max: 5000 }).filter(Boolean),
      isVoided: fc.boolean(),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(movementArbitrary, { minLength: 4, maxLength: 10 }), async (movements) => {
        const { id } = await createInventoryItem(client, { quantity: 100 });
        let expectedThousandths = 100_000;

        for (const { thousandths, isVoided } of movements) {
          const movement = await getSuccessBody(postAdjustment(client, id, thousandths / 1000));
          if (isVoided) await client.post(`/stock-movements/${movement.id}/void`, { reason: 'Mistake' });
          else expectedThousandths += thousandths;
        }

        expect(await getStockQuantity(client, id)).toBe(expectedThousandths / 1000);
      }),
      { seed: 12, numRuns: 12 },
    );
  });

  it.each([
    [-31, 'insufficient_stock'],
    [0, 'validation_failed'],
    [0.0001, 'validation_failed'],
  ])('refuses a quantityChange of %d with %s', async (quantityChange, code) => {
    const client = await createTestClient();
    const { id } = await createInventoryItem(client);

    expect(await postAdjustment(client, id, quantityChange)).toMatchObject({ status: 422, body: { code } });
  });

  it('restocks to targetQuantity and refuses a repeat', async () => {
    const client = await createTestClient();
    const { id } = await createInventoryItem(client, { targetQuantity: 50 });

    const first = await client.post(`/inventory-items/${id}/restocks`);
    const second = await client.post(`/inventory-items/${id}/restocks`);

    expect(first.body).toMatchObject({ quantityChange: 20, quantityAfter: 50 });
    expect(second).toMatchObject({ status: 422, body: { code: 'fully_stocked' } });
  });

  it('hides an archived item from the default list and refuses to adjust it', async () => {
    const client = await createTestClient();
    const { id, updatedAt } = await createInventoryItem(client, { quantity: 1 });

    await client.patch(`/inventory-items/${id}`, { isArchived: true, updatedAt });

    expect((await client.get('/inventory-items')).body).toMatchObject({
      items: [],
      counts: { archived: 1, low_stock: 0 },
    });
    expect((await postAdjustment(client, id, -1)).body.code).toBe('item_archived');
  });
});

describe('doses', () => {
  async function createDoseMovement() {
    const client = await createTestClient();
    const { id: itemId } = await createInventoryItem(client, { quantity: 0 });
    const { id: animalId } = await createAnimal(client);
    return { client, ...recordDoseStockUse(client.getContext(), { itemId, animalId, quantity: 0.5 }) };
  }

  it('deducts a dose below zero', async () => {
    const { client, itemId } = await createDoseMovement();

    expect(await getStockQuantity(client, itemId)).toBe(-0.5);
  });

  it('refuses to void the movement without its dose', async () => {
    const { client, id } = await createDoseMovement();

    expect((await client.post(`/stock-movements/${id}/void`, { reason: 'Mistake' })).body.code).toBe(
      'dose_movement',
    );
  });

  it('omits the treated animal for a bookkeeper', async () => {
    const { client, itemId, animalId } = await createDoseMovement();
    const path = `/inventory-items/${itemId}/movements`;

    expect((await client.get(path)).body.items).toMatchObject([{ animal: { id: animalId } }]);
    expect((await createColleague(client, 'bookkeeper').get(path)).body.items).toMatchObject([
      { animal: null },
    ]);
  });

  it('lists the running medications that name the item', async () => {
    const { client, itemId, animalId } = await createDoseMovement();
    const course = { dose: '1 tablet', everyHours: 12, startDate: '2026-06-10', firstDoseTime: '18:00' };
    await client.post(`/animals/${animalId}/medications`, { ...course, drug: 'Carprofen' });
    await client.post(`/animals/${animalId}/medications`, {
      ...course,
      drug: 'Amoxicillin',
      inventoryItemId: itemId,
      quantityPerDose: 1,
    });

    const response = await client.get(`/inventory-items/${itemId}/medications`);

    expect(response.body.items).toMatchObject([
      { drug: 'Amoxicillin', quantityPerDose: 1, animal: { id: animalId } },
    ]);
  });
});

describe('low-stock alerts', () => {
  it.each([
    {
      name: 'acceptance 12: alerts when stock at reorderAt is reduced',
      quantity: 20,
      quantityChange: -1,
      alertCount: 1,
    },
    {
      name: 'alerts when a decrease ends exactly at reorderAt',
      quantity: 21,
      quantityChange: -1,
      alertCount: 1,
    },
    { name: 'does not alert above reorderAt', quantity: 21, quantityChange: -0.999, alertCount: 0 },
    { name: 'does not alert on an increase', quantity: 5, quantityChange: 1, alertCount: 0 },
  ])('$name', async ({ quantity, quantityChange, alertCount }) => {
    const client = await createTestClient();
    const { id } = await createInventoryItem(client, { quantity });

    await postAdjustment(client, id, quantityChange);

    expect(await listNotificationsOfKind(client, 'low_stock')).toHaveLength(alertCount);
  });

  it('updates an unread alert', async () => {
    const client = await createTestClient();
    const { id } = await createInventoryItem(client);
    await postAdjustment(client, id, -11);

    await client.post(`/inventory-items/${id}/recounts`, { quantity: 12 });

    expect(await listNotificationsOfKind(client, 'low_stock')).toMatchObject([
      { body: expect.stringContaining('12 left') },
    ]);
  });

  it('alerts again after the previous alert was read', async () => {
    const client = await createTestClient();
    const { id } = await createInventoryItem(client);
    await postAdjustment(client, id, -11);
    client.server.db.update(notifications).set({ isRead: true }).run();

    await postAdjustment(client, id, -1);

    expect(await listNotificationsOfKind(client, 'low_stock')).toHaveLength(2);
  });

  it.each([
    ['bookkeeper', {}, 1],
    ['officer', { isOfficerKit: true }, 1],
    ['officer', {}, 0],
    ['vet', { category: 'medication' }, 1],
    ['volunteer', { category: 'medication', isOfficerKit: true }, 0],
  ] as const)('gives a %s, for an item with %j, an alert count of %d', async (role, fields, alertCount) => {
    const admin = await createTestClient();
    const colleague = createColleague(admin, role);
    const { id } = await createInventoryItem(admin, fields);

    await postAdjustment(admin, id, -11);

    expect(await listNotificationsOfKind(colleague, 'low_stock')).toHaveLength(alertCount);
  });
});

describe('inventory roles', () => {
  it.each([
    ['volunteer', true, [403, 403, 403, 403, 403]],
    ['staff', true, [201, 403, 403, 403, 403]],
    ['officer', false, [201, 403, 403, 403, 403]],
    ['officer', true, [201, 201, 201, 201, 201]],
    ['bookkeeper', false, [201, 201, 201, 201, 201]],
  ] as const)(
    'answers a %s (isOfficerKit: %s) who uses, receives, restocks, recounts and creates',
    async (role, isOfficerKit, expectedStatuses) => {
      const admin = await createTestClient();
      const client = createColleague(admin, role);
      const { id } = await createInventoryItem(admin, { isOfficerKit });

      const responses = [
        await postAdjustment(client, id, -1),
        await postAdjustment(client, id, 1),
        await client.post(`/inventory-items/${id}/restocks`),
        await client.post(`/inventory-items/${id}/recounts`, { quantity: 5 }),
        await client.post('/inventory-items', {
          name: 'Leads',
          unit: 'leads',
          quantity: 1,
          reorderAt: 0,
          isOfficerKit,
        }),
      ];

      expect(responses.map(({ status }) => status)).toEqual(expectedStatuses);
    },
  );

  it.each([true, false])('refuses an officer who changes isOfficerKit from %s', async (isOfficerKit) => {
    const admin = await createTestClient();
    const { id, updatedAt } = await createInventoryItem(admin, { isOfficerKit });

    const response = await createColleague(admin, 'officer').patch(`/inventory-items/${id}`, {
      isOfficerKit: !isOfficerKit,
      updatedAt,
    });

    expect(response.status).toBe(403);
  });

  it("lets staff void their own use but not a colleague's", async () => {
    const admin = await createTestClient();
    const [recorder, colleague] = [createColleague(admin, 'staff'), createColleague(admin, 'staff')];
    const movement = await getSuccessBody(
      postAdjustment(recorder, (await createInventoryItem(admin)).id, -1),
    );

    expect((await colleague.post(`/stock-movements/${movement.id}/void`, { reason: 'Undone' })).status).toBe(
      403,
    );
    expect((await recorder.post(`/stock-movements/${movement.id}/void`, { reason: 'Undone' })).status).toBe(
      200,
    );
  });
});
