import { getSuccessBody, type TestClient } from './test-client.ts';

export function createInventoryItem(client: TestClient, fields: object = {}) {
  return getSuccessBody(
    client.post('/inventory-items', {
      name: 'Amoxicillin',
      unit: 'tablets',
      quantity: 30,
      reorderAt: 20,
      ...fields,
    }),
  );
}

export function postAdjustment(client: TestClient, itemId: string, quantityChange: number) {
  return client.post(`/inventory-items/${itemId}/adjustments`, { quantityChange, reason: 'Morning rounds' });
}

export async function getStockQuantity(client: TestClient, itemId: string): Promise<number> {
  return (await getSuccessBody(client.get(`/inventory-items/${itemId}`))).quantity;
}
