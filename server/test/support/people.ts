import { getSuccessBody, type TestClient } from './test-client.ts';

export function createPerson(client: TestClient, fields: object = {}) {
  return getSuccessBody(client.post('/people', { name: 'Sam Rivera', ...fields }));
}
