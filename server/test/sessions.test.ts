import { describe, expect, it } from 'vitest';
import { sessions } from '../src/modules/sessions/sessions.tables.ts';
import { createColleague, createHttpClient, createTestClient, TEST_PASSWORD } from './support/test-client.ts';
import { createTestServer } from './support/test-server.ts';

const SIGNUP = {
  organisationName: 'Oak Rescue',
  name: 'Ada',
  email: 'Ada@Oak.example',
  password: TEST_PASSWORD,
  timezone: 'Europe/Dublin',
};

function signIn(client, password = TEST_PASSWORD) {
  return createHttpClient(client.server).post('/auth/login', { email: client.user.email, password });
}

async function failSignIns(client, count) {
  for (let index = 0; index < count; index++) await signIn(client, 'incorrect');
}

describe('POST /orgs', () => {
  it('signs in the creator as admin', async () => {
    const response = await createHttpClient(await createTestServer()).post('/orgs', SIGNUP);

    expect(response).toMatchObject({
      status: 201,
      body: {
        token: expect.any(String),
        user: { role: 'admin', email: 'ada@oak.example' },
        organisation: { name: 'Oak Rescue' },
      },
    });
  });

  it('refuses an email address that has an account in any letter case', async () => {
    const anonymous = createHttpClient(await createTestServer());
    await anonymous.post('/orgs', SIGNUP);

    const response = await anonymous.post('/orgs', { ...SIGNUP, email: 'ADA@oak.example' });

    expect(response).toMatchObject({ status: 422, body: { fieldErrors: { email: expect.any(String) } } });
  });

  it('refuses an unknown timezone', async () => {
    const response = await createHttpClient(await createTestServer()).post('/orgs', {
      ...SIGNUP,
      timezone: 'Mars/Olympus',
    });

    expect(response).toMatchObject({ status: 422, body: { fieldErrors: { timezone: expect.any(String) } } });
  });
});

describe('POST /auth/login', () => {
  it('returns no password hash', async () => {
    const response = await signIn(await createTestClient());

    expect(response.status).toBe(200);
    expect(response.text).not.toContain('argon2');
  });

  it('returns the same error for an unknown email as for a wrong password', async () => {
    const client = await createTestClient();

    const wrongPassword = await signIn(client, 'incorrect');
    const unknownAddress = await signIn({ ...client, user: { email: 'nobody@test.example' } });

    expect(wrongPassword.status).toBe(401);
    expect(unknownAddress).toMatchObject({ status: 401, body: wrongPassword.body });
  });

  it('returns 429 with Retry-After after ten failures', async () => {
    const client = await createTestClient();
    await failSignIns(client, 10);

    const response = await signIn(client);

    expect(response).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  it('lets a colleague at the same address sign in while one account is limited', async () => {
    const client = await createTestClient();
    await failSignIns(client, 11);

    const response = await signIn(createColleague(client, 'staff'));

    expect(response.status).toBe(200);
  });
});

describe('sessions', () => {
  it('stores no token in plain text', async () => {
    const client = await createTestClient();

    const storedSessions = client.server.db.select().from(sessions).all();

    expect(storedSessions).toHaveLength(1);
    expect(JSON.stringify(storedSessions)).not.toContain(client.token);
  });

  it('expires after 30 days', async () => {
    const client = await createTestClient();

    client.server.clock.advance({ days: 30 });

    expect((await client.get('/auth/session')).status).toBe(401);
  });

  it('ends only the current session on sign-out', async () => {
    const client = await createTestClient();
    const otherDevice = createHttpClient(client.server, (await signIn(client)).body.token);

    await client.post('/auth/logout');

    expect((await client.get('/auth/session')).status).toBe(401);
    expect((await otherDevice.get('/auth/session')).status).toBe(200);
  });

  it("ends all of the user's sessions on sign-out everywhere", async () => {
    const client = await createTestClient();
    const otherDevice = createHttpClient(client.server, (await signIn(client)).body.token);

    await client.delete('/auth/sessions');

    expect((await otherDevice.get('/auth/session')).status).toBe(401);
  });
});
