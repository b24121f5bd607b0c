import { describe, expect, it } from 'vitest';
import { notifyUsers } from '../src/modules/notifications/notify-users.ts';
import { notifyOverdueTasks } from '../src/modules/tasks/tasks.jobs.ts';
import { completeTask, createTask, patchTask } from './support/tasks.ts';
import { createColleague, createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';

async function listUnread(client: TestClient) {
  return (await getSuccessBody(client.get('/notifications', { isRead: false }))).items;
}

async function createAssignedTask() {
  const admin = await createTestClient();
  const staff = createColleague(admin, 'staff');
  return { admin, staff, task: await createTask(admin, { assigneeId: staff.user.id }) };
}

describe('task notifications', () => {
  it('notifies the assignee with a link to the task', async () => {
    const { staff, task } = await createAssignedTask();

    expect(await listUnread(staff)).toMatchObject([
      { kind: 'task_assigned', title: 'New task: Wash bowls', link: { type: 'task', id: task.id } },
    ]);
  });

  it('notifies the users of a role, except the one who created the task', async () => {
    const creator = await createTestClient({ role: 'vet' });
    const colleague = createColleague(creator, 'vet');

    await createTask(creator, { role: 'vet' });

    expect(await listUnread(colleague)).toHaveLength(1);
    expect(await listUnread(creator)).toEqual([]);
  });

  it('marks the notification as read when the task is done', async () => {
    const { admin, staff, task } = await createAssignedTask();

    await completeTask(admin, task);

    expect(await listUnread(staff)).toEqual([]);
  });
});

describe('notifyOverdueTasks', () => {
  it('does not notify twice', async () => {
    const { admin, staff } = await createAssignedTask();
    admin.server.clock.advance({ days: 1 });
    notifyOverdueTasks(admin.getContext());
    expect(await listUnread(staff)).toMatchObject([{ kind: 'task_overdue', title: 'Overdue: Wash bowls' }]);
    await staff.put('/notifications/read');

    notifyOverdueTasks(admin.getContext());

    expect(await listUnread(staff)).toEqual([]);
  });

  it('notifies again when a postponed task becomes overdue', async () => {
    const { admin, staff, task } = await createAssignedTask();
    admin.server.clock.advance({ days: 1 });
    notifyOverdueTasks(admin.getContext());
    await staff.put('/notifications/read');
    await getSuccessBody(patchTask(admin, task, { dueAt: '2026-06-11T21:00:00Z' }));
    admin.server.clock.advance({ days: 1 });

    notifyOverdueTasks(admin.getContext());

    expect(await listUnread(staff)).toMatchObject([{ kind: 'task_overdue' }]);
  });

  it('sends admins one summary for a role that has no user', async () => {
    const admin = await createTestClient();
    for (const title of ['Vet exam', 'Recheck']) await createTask(admin, { title, role: 'vet' });
    admin.server.clock.advance({ days: 1 });

    notifyOverdueTasks(admin.getContext());

    expect(await listUnread(admin)).toMatchObject([
      { title: '2 unclaimed tasks are overdue', link: { type: 'task', id: null } },
    ]);
  });
});

describe('the inbox', () => {
  it('marks one notification as read', async () => {
    const { admin, staff } = await createAssignedTask();
    await createTask(admin, { assigneeId: staff.user.id });
    const [notification] = await listUnread(staff);

    await staff.put(`/notifications/${notification.id}/read`);

    expect((await staff.get('/notifications/unread-count')).body).toEqual({ unreadCount: 1 });
  });

  it('marks all as read while the subscription is read-only', async () => {
    const { staff } = await createAssignedTask();
    staff.server.billing.setStatus(staff.orgId, { planStatus: 'cancelled' });

    await staff.put('/notifications/read');

    expect((await staff.get('/notifications')).body.items).toMatchObject([{ isRead: true }]);
  });

  it("returns 404 for a colleague's notification", async () => {
    const { admin, staff } = await createAssignedTask();
    const [notification] = await listUnread(staff);

    expect((await admin.put(`/notifications/${notification.id}/read`)).status).toBe(404);
  });

  it('hides a notification whose permission the user has lost', async () => {
    const admin = await createTestClient();
    const staff = createColleague(admin, 'staff');
    notifyUsers(admin.getContext(), [staff.user], {
      kind: 'low_stock',
      title: 'Gauze is running low',
      body: '',
      link: null,
      readPermission: 'inventory:read',
    });
    expect(await listUnread(staff)).toHaveLength(1);

    await getSuccessBody(
      admin.patch(`/users/${staff.user.id}`, { role: 'volunteer', updatedAt: staff.user.updatedAt }),
    );

    expect(await listUnread(staff)).toEqual([]);
  });
});
