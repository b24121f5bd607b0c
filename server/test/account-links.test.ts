import { describe, expect, it } from 'vitest';
import { deliverMessages } from './support/messages.ts';
import { createHttpClient, createTestClient, getSuccessBody } from './support/test-client.ts';
import { createTestServer } from './support/test-server.ts';

const NEW_PASSWORD = 'a new password';
const INVITEE = { name: 'Ivy', email: 'ivy@test.example', role: 'vet' };

async function readEmailedToken(server) {
  return (await deliverMessages(server)).at(-1).body.match(/choose-password\/([\w-]+)/)[1];
}

async function requestResetToken({ server, user }) {
  await createHttpClient(server).post('/auth/password-resets', { email: user.email });
  return readEmailedToken(server);
}

function redeemToken({ server }, token) {
  return createHttpClient(server).post('/auth/link-redemptions', { token, password: NEW_PASSWORD });
}

describe('password reset', () => {
  it('sets the password that the user then signs in with', async () => {
    const client = await createTestClient();

    await redeemToken(client, await requestResetToken(client));

    const response = await client.post('/auth/login', { email: client.user.email, password: NEW_PASSWORD });
    expect(response.status).toBe(200);
  });

  it('ends the existing sessions', async () => {
    const client = await createTestClient();

    await redeemToken(client, await requestResetToken(client));

    expect((await client.get('/auth/session')).status).toBe(401);
  });

  it('accepts a link only once', async () => {
    const client = await createTestClient();
    const token = await requestResetToken(client);
    await redeemToken(client, token);

    expect(await redeemToken(client, token)).toMatchObject({ status: 422, body: { code: 'link_expired' } });
  });

  it('refuses a link after one hour', async () => {
    const client = await createTestClient();
    const token = await requestResetToken(client);
    client.server.clock.advance({ hours: 1 });

    expect(await redeemToken(client, token)).toMatchObject({ status: 422, body: { code: 'link_expired' } });
  });

  it('returns 204 for an unknown address and sends nothing', async () => {
    const server = await createTestServer();

    const response = await createHttpClient(server).post('/auth/password-resets', {
      email: 'nobody@test.example',
    });

    expect(response.status).toBe(204);
    expect(await deliverMessages(server)).toEqual([]);
  });
});

describe('invitation', () => {
  it('signs in the invited user with their role', async () => {
    const admin = await createTestClient();
    await admin.post('/users', INVITEE);

    const response = await redeemToken(admin, await readEmailedToken(admin.server));

    expect(response.body).toMatchObject({ user: INVITEE, organisation: { id: admin.orgId } });
  });

  it('invalidates the earlier link when it is resent', async () => {
    const admin = await createTestClient();
    const user = await getSuccessBody(admin.post('/users', INVITEE));
    const earlierToken = await readEmailedToken(admin.server);

    await admin.post(`/users/${user.id}/invitations`);

    expect((await redeemToken(admin, earlierToken)).status).toBe(422);
    expect((await redeemToken(admin, await readEmailedToken(admin.server))).status).toBe(200);
  });

  it('is replaced when the admin corrects the email address', async () => {
    const admin = await createTestClient();
    const { id, updatedAt } = await getSuccessBody(admin.post('/users', INVITEE));
    const earlierToken = await readEmailedToken(admin.server);

    await getSuccessBody(admin.patch(`/users/${id}`, { email: 'ivy.lee@test.example', updatedAt }));

    expect((await deliverMessages(admin.server)).at(-1)?.recipient).toBe('ivy.lee@test.example');
    expect((await redeemToken(admin, earlierToken)).body.code).toBe('link_expired');
  });

  it('invalidates the link of a deactivated user', async () => {
    const admin = await createTestClient();
    const { id, updatedAt } = await getSuccessBody(admin.post('/users', INVITEE));

    await admin.patch(`/users/${id}`, { isActive: false, updatedAt });

    expect((await redeemToken(admin, await readEmailedToken(admin.server))).status).toBe(422);
  });

  it('creates no user when email is not configured', async () => {
    const admin = await createTestClient({ server: await createTestServer({ mailer: null }) });

    const response = await admin.post('/users', INVITEE);

    expect(response.body.code).toBe('email_not_configured');
    expect((await admin.get('/users')).body.items).toHaveLength(1);
  });
});
