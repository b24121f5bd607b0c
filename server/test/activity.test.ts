import { expect, it } from 'vitest';
import { createAnimal } from './support/animals.ts';
import { createPerson } from './support/people.ts';
import { createColleague, createTestClient } from './support/test-client.ts';

it('records who changed which fields', async () => {
  const admin = await createTestClient();
  const { id, updatedAt } = await createPerson(admin);

  await createColleague(admin, 'staff').patch(`/people/${id}`, { name: 'Samira Rivera', updatedAt });

  expect((await admin.get('/activity')).body.items[0]).toMatchObject({
    userName: 'Test staff',
    action: 'update',
    recordType: 'person',
    label: 'Samira Rivera',
    changedFields: ['name'],
    link: { type: 'person', id },
  });
});

it('names and links the animal that a record belongs to', async () => {
  const admin = await createTestClient();
  const { id } = await createAnimal(admin, { name: 'Biscuit' });

  const response = await admin.get('/activity', { search: 'stay' });

  expect(response.body.items).toMatchObject([
    { recordType: 'stay', animal: { displayName: 'Biscuit' }, link: { type: 'animal', id } },
  ]);
});

it('records nothing for a refused write', async () => {
  const admin = await createTestClient();
  const entriesBefore = (await admin.get('/activity')).body.items;

  await admin.patch(`/users/${admin.user.id}`, { role: 'staff', updatedAt: admin.user.updatedAt });

  expect((await admin.get('/activity')).body.items).toEqual(entriesBefore);
});

it('searches labels without regard to accents', async () => {
  const admin = await createTestClient();
  await createPerson(admin, { name: 'José Núñez' });

  const response = await admin.get('/activity', { search: 'nunez' });

  expect(response.body.items).toMatchObject([{ label: 'José Núñez' }]);
});

it('filters by user', async () => {
  const admin = await createTestClient();
  const colleague = createColleague(admin, 'staff');
  await createPerson(colleague, { name: 'Sam Rivera' });

  const response = await admin.get('/activity', { userId: colleague.user.id });

  expect(response.body.items).toMatchObject([{ label: 'Sam Rivera' }]);
});
