import { expect, it } from 'vitest';
import { createInvoice, postPayment } from './support/accounting.ts';
import { createAnimal } from './support/animals.ts';
import { createEvent } from './support/calendar.ts';
import { createMedication, sendDose } from './support/medications.ts';
import { createPerson } from './support/people.ts';
import { createColleague, createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

async function searchActivity(admin: TestClient, search: string) {
  return (await getSuccessBody(admin.get('/activity', { search }))).items;
}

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

it("names a dose's drug and animal, and finds it by the animal's name", async () => {
  const admin = await createTestClient();
  const animal = await createAnimal(admin, { name: 'Biscuit' });
  const { id } = await createMedication(admin, animal.id, { drug: 'Meloxicam' });
  await getSuccessBody(sendDose(admin, id));

  expect(await searchActivity(admin, 'biscuit dose')).toMatchObject([
    { recordType: 'dose', label: 'Meloxicam', parentName: 'Biscuit', link: { type: 'medication', id } },
  ]);
});

it("names a payment's amount and invoice", async () => {
  const admin = await createTestClient();
  const { id, number } = await createInvoice(admin);
  await getSuccessBody(postPayment(admin, id, 500));

  expect(await searchActivity(admin, 'payment')).toMatchObject([
    { label: '$5.00', parentName: `invoice ${number}`, link: { type: 'invoice', id } },
  ]);
});

it('reports a void as its own action', async () => {
  const admin = await createTestClient();
  const { id } = await createInvoice(admin);
  await getSuccessBody(admin.post(`/invoices/${id}/void`, { reason: 'Entered twice' }));

  expect((await searchActivity(admin, 'invoice'))[0]).toMatchObject({ action: 'void', changedFields: [] });
});

it('names a deleted event and its reminder, without a link', async () => {
  const admin = await createTestClient();
  const { id } = await createEvent(admin, { title: 'Open day', remindMinutes: 30 });

  await admin.delete(`/events/${id}`);

  expect((await admin.get('/activity', { limit: 2 })).body.items).toMatchObject([
    { action: 'delete', recordType: 'event', label: 'Open day', link: null },
    { action: 'delete', recordType: 'reminder', label: 'Open day', link: null },
  ]);
});

it('records nothing for a refused write', async () => {
  const admin = await createTestClient();
  const entriesBefore = (await admin.get('/activity')).body.items;

  await admin.patch(`/users/${admin.user.id}`, { role: 'staff', updatedAt: admin.user.updatedAt });

  expect((await admin.get('/activity')).body.items).toEqual(entriesBefore);
});

it.each(['nunez', 'ñez', 'jo n'])('finds "José Núñez" by "%s"', async (search) => {
  const admin = await createTestClient();
  await createPerson(admin, { name: 'José Núñez' });

  expect(await searchActivity(admin, search)).toMatchObject([{ label: 'José Núñez' }]);
});

it('finds an entry that was written after the previous search', async () => {
  const admin = await createTestClient();
  await searchActivity(admin, 'rivera');

  await createPerson(admin, { name: 'Sam Rivera' });

  expect(await searchActivity(admin, 'rivera')).toHaveLength(1);
});

it("pages through the organisation's own matches, newest first", async () => {
  const admin = await createTestClient();
  await createPerson(admin, { name: 'Ana Rivera' });
  await createPerson(await createTestClient({ server: admin.server }), { name: 'Ben Rivera' });
  await createPerson(admin, { name: 'Cam Rivera' });
  const query = { search: 'rivera', limit: 1 };

  const firstPage = await getSuccessBody(admin.get('/activity', query));
  const secondPage = await getSuccessBody(admin.get('/activity', { ...query, cursor: firstPage.nextCursor }));

  expect(firstPage.items).toMatchObject([{ label: 'Cam Rivera' }]);
  expect(secondPage).toMatchObject({ items: [{ label: 'Ana Rivera' }], nextCursor: null });
});

it('filters by user', async () => {
  const admin = await createTestClient();
  const colleague = createColleague(admin, 'staff');
  await createPerson(colleague, { name: 'Sam Rivera' });

  const response = await admin.get('/activity', { userId: colleague.user.id });

  expect(response.body.items).toMatchObject([{ label: 'Sam Rivera' }]);
});
