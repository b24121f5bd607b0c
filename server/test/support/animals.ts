import { getSuccessBody, type TestClient } from './test-client.ts';

export function createAnimal(client: TestClient, fields: object = {}) {
  return getSuccessBody(
    client.post('/animals', { species: 'dog', intakeType: 'surrender', name: 'Biscuit', ...fields }),
  );
}

export async function createAdoptableAnimal(client: TestClient, fields: object = {}) {
  const { id } = await createAnimal(client, fields);
  return getSuccessBody(client.put(`/animals/${id}/adoptability`, { isAdoptable: true }));
}

export function getAnimal(client: TestClient, id: string) {
  return getSuccessBody(client.get(`/animals/${id}`));
}

/** Creates an animal whose only stay closed on its intake date. */
export async function createReturnedAnimal(client: TestClient, fields: object = {}) {
  const { id, intakeDate } = await createAnimal(client, fields);
  await getSuccessBody(client.post('/outcomes', { animalId: id, type: 'return_to_field', date: intakeDate }));
  return getAnimal(client, id);
}
