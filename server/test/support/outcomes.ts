import { createSampleSignature } from '../../dev/sample-signature.ts';
import { getAnimal } from './animals.ts';
import { createPerson } from './people.ts';
import { getSuccessBody, type TestClient } from './test-client.ts';

const TEST_SIGNATURE = createSampleSignature('Sam Rivera');

/** Sends POST /outcomes. `fields` default to an adoption by a new person. */
export async function startOutcome(client: TestClient, animalId: string, fields: object = {}) {
  const personId = 'personId' in fields ? fields.personId : (await createPerson(client)).id;
  return getSuccessBody(client.post('/outcomes', { animalId, type: 'adoption', personId, ...fields }));
}

export function sendSignature(client: TestClient, contractId: string, fields: object = {}) {
  return client.post(`/contracts/${contractId}/signature`, { ...TEST_SIGNATURE, ...fields });
}

export function getOutcome(client: TestClient, id: string) {
  return getSuccessBody(client.get(`/outcomes/${id}`));
}

/** Starts an outcome, signs it if it has a contract, and returns the completed outcome. */
export async function completeOutcome(client: TestClient, animalId: string, fields: object = {}) {
  const { id, contract } = await startOutcome(client, animalId, fields);
  if (contract) await getSuccessBody(sendSignature(client, contract.id));
  return getOutcome(client, id);
}

/** Marks the animal adoptable if necessary, and completes its adoption. */
export async function adoptAnimal(client: TestClient, animalId: string, fields: object = {}) {
  if ((await getAnimal(client, animalId)).status === 'in_care') {
    await getSuccessBody(client.put(`/animals/${animalId}/adoptability`, { isAdoptable: true }));
  }
  return completeOutcome(client, animalId, fields);
}

export function fosterAnimal(client: TestClient, animalId: string, fields: object = {}) {
  return completeOutcome(client, animalId, { type: 'foster', ...fields });
}
