import { describe, expect, it } from 'vitest';
import { createAnimal } from './support/animals.ts';
import { createKennel } from './support/kennels.ts';
import { completeTask, createTask, listOpenTasks, listOpenTaskTitles, patchTask } from './support/tasks.ts';
import { createColleague, createTestClient, getSuccessBody } from './support/test-client.ts';

describe('GET /tasks', () => {
  it("groups open tasks by the organisation's date, earliest first", async () => {
    const client = await createTestClient();
    await createTask(client, { dueAt: '2026-06-11T04:00:00Z' });
    await createTask(client, { dueAt: '2026-06-11T03:59:00Z' });
    await createTask(client, { dueAt: '2026-06-10T14:59:00Z' });

    expect(await listOpenTasks(client)).toMatchObject([
      { dueGroup: 'overdue', dueDate: '2026-06-10', dueTime: '10:59', animal: null },
      { dueGroup: 'today', dueDate: '2026-06-10', dueTime: null },
      { dueGroup: 'later', dueDate: '2026-06-11', dueTime: '00:00' },
    ]);
    expect((await client.get('/tasks/counts')).body).toEqual({ overdue: 1, today: 1, later: 1 });
  });

  it('paginates tasks that have the same dueAt in creation order', async () => {
    const client = await createTestClient();
    for (const title of ['First', 'Second', 'Third']) await createTask(client, { title });
    const { body } = await client.get('/tasks', { status: 'open', limit: 2 });

    expect(await listOpenTaskTitles(client, { cursor: body.nextCursor })).toEqual(['Third']);
  });

  it("limits scope 'mine' to assigned tasks and unclaimed tasks of the user's role", async () => {
    const vet = await createTestClient({ role: 'vet' });
    await createTask(vet, { title: 'Assigned', assigneeId: vet.user.id });
    await createTask(vet, { title: 'Unclaimed', role: 'vet' });
    await createTask(vet, { title: 'Claimed', role: 'vet', assigneeId: createColleague(vet, 'vet').user.id });
    await createTask(vet, { title: 'Other role', role: 'staff' });

    expect(await listOpenTaskTitles(vet, { scope: 'mine' })).toEqual(['Assigned', 'Unclaimed']);
  });

  it('gives an admin the tasks of a role that has no active user', async () => {
    const admin = await createTestClient();
    createColleague(admin, 'staff');
    await createTask(admin, { title: 'Vet task', role: 'vet' });
    await createTask(admin, { title: 'Staff task', role: 'staff' });

    expect(await listOpenTaskTitles(admin, { scope: 'mine' })).toEqual(['Vet task']);
  });

  it('lists done tasks with who completed them, latest first', async () => {
    const client = await createTestClient();
    const task = await createTask(client, { title: 'Latest' });
    await completeTask(client, await createTask(client, { title: 'Earliest' }));
    client.server.clock.advance({ hours: 1 });
    await completeTask(createColleague(client, 'staff'), task);

    const response = await client.get('/tasks', { status: 'done' });

    expect(response.body.items).toMatchObject([
      { title: 'Latest', completedByName: 'Test staff', completedAt: '2026-06-10T16:00:00.000Z' },
      { title: 'Earliest', completedByName: 'Test admin' },
    ]);
  });
});

describe('POST /tasks', () => {
  it("returns 404 for another organisation's assignee", async () => {
    const client = await createTestClient();
    const { user } = await createTestClient({ server: client.server });

    const response = await client.post('/tasks', {
      title: 'Walk',
      dueAt: '2026-06-11T12:00:00Z',
      assigneeId: user.id,
    });

    expect(response.status).toBe(404);
  });

  it('returns a field error for a deactivated assignee', async () => {
    const client = await createTestClient();
    const { user } = createColleague(client, 'staff');
    await getSuccessBody(client.patch(`/users/${user.id}`, { isActive: false, updatedAt: user.updatedAt }));

    const response = await client.post('/tasks', {
      title: 'Walk',
      dueAt: '2026-06-11T12:00:00Z',
      assigneeId: user.id,
    });

    expect(response.body.fieldErrors).toHaveProperty('assigneeId');
  });
});

describe('PATCH /tasks/:id', () => {
  it('clears the completion when a done task is reopened', async () => {
    const client = await createTestClient();
    const task = await completeTask(client, await createTask(client));

    const response = await patchTask(client, task, { status: 'in_progress' });

    expect(response.body).toMatchObject({ status: 'in_progress', completedAt: null, completedByName: null });
  });

  it('assigns an unassigned task to the user who starts it', async () => {
    const client = await createTestClient({ role: 'vet' });

    const response = await patchTask(client, await createTask(client), { status: 'in_progress' });

    expect(response.body.assigneeId).toBe(client.user.id);
  });

  it('removes a cancelled task from the list', async () => {
    const client = await createTestClient();

    await getSuccessBody(patchTask(client, await createTask(client), { status: 'cancelled' }));

    expect((await client.get('/tasks')).body.items).toEqual([]);
  });

  it('returns 409 when the task changed after it was read', async () => {
    const client = await createTestClient();
    const task = await createTask(client);
    await completeTask(client, task);

    expect((await patchTask(client, task, { title: 'Dry bowls' })).status).toBe(409);
  });
});

describe.each(['volunteer', 'bookkeeper'] as const)('a %s', (role) => {
  async function createAssignedTask() {
    const admin = await createTestClient();
    const assignee = createColleague(admin, role);
    return { admin, assignee, task: await createTask(admin, { assigneeId: assignee.user.id }) };
  }

  it('updates the status and notes of an own task', async () => {
    const { assignee, task } = await createAssignedTask();

    const response = await patchTask(assignee, task, { status: 'done', notes: 'Two were cracked' });

    expect(response.body).toMatchObject({ status: 'done', notes: 'Two were cracked' });
  });

  it.each([
    { title: 'Other' },
    { dueAt: '2026-07-01T12:00:00Z' },
    { assigneeId: null },
    { status: 'cancelled' },
  ])('gets 403 for %j on an own task', async (changes) => {
    const { assignee, task } = await createAssignedTask();

    expect((await patchTask(assignee, task, changes)).status).toBe(403);
  });

  it("can neither list, read nor update another user's task", async () => {
    const { admin, assignee, task } = await createAssignedTask();
    const otherTask = await createTask(admin, { assigneeId: admin.user.id });

    expect(await listOpenTasks(assignee, { scope: 'everyone' })).toMatchObject([{ id: task.id }]);
    expect((await assignee.get(`/tasks/${otherTask.id}`)).status).toBe(403);
    expect((await patchTask(assignee, otherTask, { status: 'done' })).status).toBe(403);
  });
});

describe('POST /tasks/:id/claim', () => {
  it('lets a volunteer update a task for their role only after claiming it', async () => {
    const admin = await createTestClient();
    const volunteer = createColleague(admin, 'volunteer');
    const task = await createTask(admin, { role: 'volunteer' });
    expect((await patchTask(volunteer, task, { status: 'done' })).status).toBe(403);

    const response = await volunteer.post(`/tasks/${task.id}/claim`);

    expect(response.body).toMatchObject({ assigneeId: volunteer.user.id, canUpdate: true, canClaim: false });
  });

  it("returns 403 when a volunteer claims another role's task", async () => {
    const admin = await createTestClient();
    const task = await createTask(admin, { role: 'vet' });

    expect((await createColleague(admin, 'volunteer').post(`/tasks/${task.id}/claim`)).status).toBe(403);
  });

  it('names the assignee in the error for a second claim', async () => {
    const admin = await createTestClient();
    const task = await createTask(admin, { role: 'vet' });
    await createColleague(admin, 'vet').post(`/tasks/${task.id}/claim`);

    const response = await admin.post(`/tasks/${task.id}/claim`);

    expect(response.body).toMatchObject({
      code: 'task_already_claimed',
      message: 'Test vet already has this task.',
    });
  });

  it('is reversed by the claimant only', async () => {
    const admin = await createTestClient();
    const volunteer = createColleague(admin, 'volunteer');
    const { id } = await createTask(admin, { role: 'volunteer' });
    await volunteer.post(`/tasks/${id}/claim`);
    expect((await createColleague(admin, 'volunteer').delete(`/tasks/${id}/claim`)).status).toBe(403);

    await volunteer.delete(`/tasks/${id}/claim`);

    expect(await listOpenTasks(volunteer)).toMatchObject([{ assigneeId: null, canClaim: true }]);
  });

  it('refuses a done task', async () => {
    const client = await createTestClient();
    const task = await completeTask(client, await createTask(client));

    expect((await client.post(`/tasks/${task.id}/claim`)).body.code).toBe('task_closed');
  });
});

describe('tasks that other records change', () => {
  it("returns a deactivated user's open tasks to the unassigned list", async () => {
    const admin = await createTestClient();
    const { user } = createColleague(admin, 'staff');
    await createTask(admin, { assigneeId: user.id });
    await createTask(admin, { assigneeId: admin.user.id });

    await getSuccessBody(admin.patch(`/users/${user.id}`, { isActive: false, updatedAt: user.updatedAt }));

    expect(await listOpenTasks(admin, { isUnassigned: true })).toMatchObject([{ assigneeId: null }]);
  });

  it('keeps one open cleaning task for a kennel that is freed twice', async () => {
    const client = await createTestClient();
    const kennel = await createKennel(client, { code: 'D1' });
    const animal = await createAnimal(client, { kennelId: kennel.id });

    for (const kennelId of [null, kennel.id, null])
      await getSuccessBody(client.post(`/animals/${animal.id}/kennel-moves`, { kennelId }));

    const titles = await listOpenTaskTitles(client);
    expect(titles.filter((title) => title === 'Clean kennel D1')).toHaveLength(1);
  });
});
