import { describe, expect, it } from 'vitest';
import { createAnimal } from './support/animals.ts';
import { adoptAnimal, completeOutcome } from './support/outcomes.ts';
import {
  createTask,
  getCurrentStepName,
  listBoardEntries,
  listOpenTasks,
  listOpenTaskTitles,
  patchTask,
} from './support/tasks.ts';
import { createColleague, createTestClient, getSuccessBody } from './support/test-client.ts';

const CHECK_IN_TITLES = ['3-day check-in', '3-week check-in', '3-month check-in'];

describe('closing a stay', () => {
  it('cancels its open tasks and removes the animal from the board', async () => {
    const client = await createTestClient();
    const { id } = await createAnimal(client);
    await createTask(client, { animalId: id, recurrence: 'daily' });

    await completeOutcome(client, id, { type: 'rescue' });

    expect(await listOpenTasks(client)).toEqual([]);
    expect(await listBoardEntries(client, 'Intake')).toEqual([]);
  });

  it('schedules check-ins after an adoption', async () => {
    const client = await createTestClient();
    const { id } = await createAnimal(client);

    await adoptAnimal(client, id);

    expect(await listOpenTasks(client)).toMatchObject([
      { dueDate: '2026-06-13' },
      { dueDate: '2026-07-01' },
      { dueDate: '2026-09-08' },
    ]);
    expect(await getCurrentStepName(client, id)).toBe('Home');
  });

  it('omits check-ins that are over 14 days overdue when an adoption is entered', async () => {
    const client = await createTestClient();
    const { id } = await createAnimal(client, { intakeDate: '2026-03-01' });

    await adoptAnimal(client, id, { date: '2026-04-01' });

    expect(await listOpenTaskTitles(client)).toEqual(['3-month check-in']);
  });

  it('restores the tasks and the step when the adoption is voided', async () => {
    const client = await createTestClient();
    const { id } = await createAnimal(client, { intakeDate: '2026-06-07' });
    const expectedTitles = await listOpenTaskTitles(client);
    const outcome = await adoptAnimal(client, id);

    await getSuccessBody(client.post(`/outcomes/${outcome.id}/void`, { reason: 'Wrong animal' }));

    expect(await listOpenTaskTitles(client)).toEqual(expectedTitles);
    expect(await listBoardEntries(client, 'Intake')).toMatchObject([{ dayCount: 3 }]);
  });

  it('cancels check-ins at a re-intake and restores them when that intake is voided', async () => {
    const client = await createTestClient();
    const { id } = await createAnimal(client);
    await adoptAnimal(client, id);

    const stay = await getSuccessBody(client.post(`/animals/${id}/stays`, { intakeType: 'surrender' }));
    expect(await listOpenTaskTitles(client)).not.toContain(CHECK_IN_TITLES[0]);

    await getSuccessBody(client.post(`/stays/${stay.id}/void`, { reason: 'Wrong animal' }));
    expect(await listOpenTaskTitles(client)).toEqual(CHECK_IN_TITLES);
  });

  it('cancels the check-ins of an adopted animal whose re-intake is dead on arrival', async () => {
    const client = await createTestClient();
    const { animal } = await adoptAnimal(client, (await createAnimal(client)).id);

    await getSuccessBody(
      client.post(`/animals/${animal.id}/stays`, { intakeType: 'stray', isDeadOnArrival: true }),
    );

    expect(await listOpenTaskTitles(client, { animalId: animal.id })).toEqual([]);
  });

  it('cancels a task made before the stay began, and voiding the outcome reopens it', async () => {
    const client = await createTestClient();
    const { id: animalId } = await getSuccessBody(client.post('/owned-animals', { species: 'dog' }));
    await createTask(client, { animalId, title: 'Welfare check' });
    await getSuccessBody(client.post(`/animals/${animalId}/stays`, { intakeType: 'seized' }));

    const outcome = await completeOutcome(client, animalId, { type: 'died_in_care' });
    expect(await listOpenTaskTitles(client, { animalId })).toEqual([]);

    await getSuccessBody(client.post(`/outcomes/${outcome.id}/void`, { reason: 'Wrong animal' }));
    expect(await listOpenTaskTitles(client, { animalId })).toContain('Welfare check');
  });

  it('marks the notifications of its cancelled tasks as read', async () => {
    const client = await createTestClient();
    const volunteer = createColleague(client, 'volunteer');
    const { id: animalId } = await createAnimal(client);
    await createTask(client, { animalId, assigneeId: volunteer.user.id });

    await completeOutcome(client, animalId, { type: 'died_in_care' });

    expect((await volunteer.get('/notifications')).body.items).toMatchObject([{ isRead: true }]);
  });

  it('keeps its care tasks from being reopened or repeated', async () => {
    const client = await createTestClient();
    const { id: animalId } = await createAnimal(client);
    const { id } = await createTask(client, { animalId, recurrence: 'daily' });
    await adoptAnimal(client, animalId);
    const task = await getSuccessBody(client.get(`/tasks/${id}`));

    expect((await patchTask(client, task, { status: 'open' })).body.code).toBe('stay_ended');

    await getSuccessBody(patchTask(client, task, { status: 'done' }));
    expect(await listOpenTaskTitles(client, { animalId })).toEqual(CHECK_IN_TITLES);
  });
});
