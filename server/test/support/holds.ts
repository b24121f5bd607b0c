import { getSuccessBody, type TestClient } from './test-client.ts';

export function createHold(client: TestClient, animalId: string, fields: object = {}) {
  return getSuccessBody(
    client.post(`/animals/${animalId}/holds`, { kind: 'medical', reason: 'Kennel cough', ...fields }),
  );
}
