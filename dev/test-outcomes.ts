import type { TestAccount } from './test-api';

/** In fractions of the pad's width and height. */
export const SIGNATURE_STROKE = Array.from({ length: 48 }, (_, index) => {
  const height = index < 12 ? 0.3 : 0.13;
  const angle = (index * Math.PI) / 6;
  return { x: 0.14 + index * 0.014 + Math.sin(angle) * 0.06, y: 0.76 - height * (1 - Math.cos(angle)) };
});

/** Creates Marble, an adoptable cat in kennel C2, and the person Sam Rivera. */
export async function createAdoptionRecords(account: TestAccount, animalFields: object = {}) {
  const kennel = await account.post('/kennels', { code: 'C2' });
  const animal = await account.post('/animals', {
    species: 'cat',
    intakeType: 'surrender',
    name: 'Marble',
    kennelId: kennel.id,
    ...animalFields,
  });
  await account.put(`/animals/${animal.id}/adoptability`, { isAdoptable: true });
  const person = await account.post('/people', { name: 'Sam Rivera', email: 'sam@test.example' });
  return { kennel, animal, person };
}

/** Starts an outcome for Marble and Sam Rivera. `fields` default to an adoption. */
export async function startOutcome(account: TestAccount, fields: object = {}) {
  const { animal, person } = await createAdoptionRecords(account);
  return account.post('/outcomes', { animalId: animal.id, personId: person.id, type: 'adoption', ...fields });
}

export async function completeOutcome(account: TestAccount, fields: object = {}) {
  const { id, contract } = await startOutcome(account, fields);
  await account.post(`/contracts/${contract.id}/signature`, {
    signerName: 'Sam Rivera',
    hasConsented: true,
    strokes: [SIGNATURE_STROKE],
  });
  return account.get(`/outcomes/${id}`);
}
