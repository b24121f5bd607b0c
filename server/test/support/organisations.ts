import { getSuccessBody, type TestClient } from './test-client.ts';

export async function updateOrganisation(admin: TestClient, changes: object) {
  const { updatedAt } = await getSuccessBody(admin.get('/orgs/current'));
  return getSuccessBody(admin.patch('/orgs/current', { ...changes, updatedAt }));
}
