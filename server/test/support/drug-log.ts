import { getSuccessBody, type TestClient } from './test-client.ts';

export function createDrugBottle(client: TestClient, fields: object = {}) {
  return getSuccessBody(
    client.post('/drug-bottles', {
      drug: 'Pentobarbital',
      lotNumber: 'PB-2291',
      unit: 'mL',
      receivedQuantity: 100,
      receivedDate: '2026-06-01',
      ...fields,
    }),
  );
}
