import { describe, expect, it } from 'vitest';
import { createColleague, createTestClient, getSuccessBody, TEST_PASSWORD } from './support/test-client.ts';

function updateUser(admin, { user }, changes) {
  return admin.patch(`/users/${user.id}`, { ...changes, updatedAt: user.updatedAt });
}

describe('GET /users', () => {
  it.each(['nunez jo', 'JN@team.example'])('finds only the user who matches %j', async (search) => {
    const admin = await createTestClient();
    const { id } = await getSuccessBody(
      admin.post('/users', { name: 'José Núñez', email: 'jn@team.example', role: 'staff' }),
    );

    const response = await admin.get('/users', { search });

    expect(response.body.items).toMatchObject([{ id }]);
  });
});

describe('PATCH /users/:id', () => {
  it('applies a role change to the next request', async () => {
    const admin = await createTestClient();
    const colleague = createColleague(admin, 'staff');

    await updateUser(admin, colleague, { role: 'volunteer' });

    expect((await colleague.get('/people')).status).toBe(403);
  });

  it('does not restore a session when the user is reactivated', async () => {
    const admin = await createTestClient();
    const colleague = createColleague(admin, 'staff');
    const user = await getSuccessBody(updateUser(admin, colleague, { isActive: false }));

    await getSuccessBody(updateUser(admin, { user }, { isActive: true }));

    expect((await colleague.get('/auth/session')).status).toBe(401);
  });

  it("unassigns a deactivated user's open tasks", async () => {
    const admin = await createTestClient();
    const colleague = createColleague(admin, 'staff');
    const task = await getSuccessBody(
      admin.post('/tasks', {
        title: 'Order food',
        dueAt: '2026-06-11T15:00:00Z',
        assigneeId: colleague.user.id,
      }),
    );

    await updateUser(admin, colleague, { isActive: false });

    expect((await admin.get(`/tasks/${task.id}`)).body.assigneeId).toBeNull();
  });

  it.each([{ role: 'staff' }, { isActive: false }])(
    'refuses %j for the last active admin',
    async (changes) => {
      const admin = await createTestClient();

      const response = await updateUser(admin, admin, changes);

      expect(response).toMatchObject({ status: 422, body: { code: 'last_admin' } });
    },
  );

  it.each([
    { input: '707.555.0142', phone: '+17075550142', formattedPhone: '(707) 555-0142' },
    { input: '+447700900123', phone: '+447700900123', formattedPhone: '+44 7700 900123' },
  ])('returns $input in E.164 and as people write it', async ({ input, ...expected }) => {
    const admin = await createTestClient();

    const response = await updateUser(admin, admin, { phone: input });

    expect(response.body).toMatchObject(expected);
  });

  it("refuses another user's email address", async () => {
    const admin = await createTestClient();

    const response = await updateUser(admin, createColleague(admin, 'staff'), { email: admin.user.email });

    expect(response).toMatchObject({ status: 422, body: { fieldErrors: { email: expect.any(String) } } });
  });
});

describe('PUT /users/:id/password', () => {
  it('signs the user out', async () => {
    const admin = await createTestClient();
    const colleague = createColleague(admin, 'staff');

    await admin.put(`/users/${colleague.user.id}/password`, { password: 'a new password' });

    expect((await colleague.get('/auth/session')).status).toBe(401);
  });

  it("refuses the admin's own account", async () => {
    const admin = await createTestClient();

    const response = await admin.put(`/users/${admin.user.id}/password`, { password: 'a new password' });

    expect(response.body.code).toBe('own_password');
  });
});

describe('profile', () => {
  it('ignores a role in the body', async () => {
    const client = await createTestClient({ role: 'volunteer' });

    const response = await client.patch('/profile', {
      name: 'Jo',
      role: 'admin',
      updatedAt: client.user.updatedAt,
    });

    expect(response.body).toMatchObject({ name: 'Jo', role: 'volunteer' });
  });

  it('refuses a password change with a wrong current password', async () => {
    const client = await createTestClient();

    const response = await client.put('/profile/password', {
      currentPassword: 'incorrect',
      password: 'a new password',
    });

    expect(response).toMatchObject({
      status: 422,
      body: { fieldErrors: { currentPassword: expect.any(String) } },
    });
  });

  it('keeps the current session after a password change', async () => {
    const client = await createTestClient();

    await getSuccessBody(
      client.put('/profile/password', { currentPassword: TEST_PASSWORD, password: 'a new password' }),
    );

    expect((await client.get('/auth/session')).status).toBe(200);
  });
});
