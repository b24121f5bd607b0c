import { getSuccessBody, type TestClient } from './test-client.ts';

let kennelCount = 0;

export function createKennel(client: TestClient, fields: object = {}) {
  return getSuccessBody(client.post('/kennels', { code: `T${++kennelCount}`, ...fields }));
}
