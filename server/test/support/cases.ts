import { getSuccessBody, type TestClient } from './test-client.ts';

export function createCall(client: TestClient, fields: object = {}) {
  return getSuccessBody(client.post('/calls', { type: 'stray', location: '12 Mill Road', ...fields }));
}

export function createCase(client: TestClient, fields: object = {}) {
  return getSuccessBody(client.post('/cases', { type: 'cruelty', title: 'Chained dog', ...fields }));
}

export function getCase(client: TestClient, id: string) {
  return getSuccessBody(client.get(`/cases/${id}`));
}

export function closeCase(client: TestClient, id: string) {
  return getSuccessBody(client.post(`/cases/${id}/close`, { resolution: 'warning' }));
}

export function postMileageEntry(client: TestClient, fields: object = {}) {
  return client.post('/mileage-entries', {
    date: '2026-06-10',
    startOdometer: 1000,
    endOdometer: 1025,
    purpose: 'Patrol',
    ...fields,
  });
}

export function createMileageEntry(client: TestClient, fields: object = {}) {
  return getSuccessBody(postMileageEntry(client, fields));
}
