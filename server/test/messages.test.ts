import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startLoopbackSmtpServer } from '../dev/fakes/loopback-smtp-server.ts';
import type { ReceivedMessage } from '../dev/fakes/message-recorder.ts';
import { createSmtpMailer } from '../src/integrations/mailer.ts';
import { createGatewaySmsSender } from '../src/integrations/sms-sender.ts';
import { outboxMessages } from '../src/modules/messages/messages.tables.ts';
import { enqueueEmail, enqueueSms } from '../src/modules/messages/outbox.service.ts';
import { createAnimal } from './support/animals.ts';
import { listenUntilTestEnds, startUnresponsiveServer } from './support/loopback-servers.ts';
import { deliverMessages, listNotificationsOfKind } from './support/messages.ts';
import { adoptAnimal } from './support/outcomes.ts';
import { createPerson } from './support/people.ts';
import { createTestClient, getSuccessBody, type TestClient } from './support/test-client.ts';
import { createTestServer } from './support/test-server.ts';

const EMAIL = { to: 'sam@mail.example', subject: 'Welcome', paragraphs: ['Hello'] };
const SMS = { id: 'message-1', to: '+17075550142', body: 'Hello' };

async function createSmtpClient(url: string, timeoutMs?: number) {
  const mailer = createSmtpMailer({ url, fromAddress: 'no-reply@test.example', timeoutMs });
  return createTestClient({ server: await createTestServer({ mailer }) });
}

async function startSmtpServer() {
  const receivedMessages: ReceivedMessage[] = [];
  const { url, close } = await startLoopbackSmtpServer(receivedMessages);
  onTestFinished(close);
  return { url, receivedMessages };
}

async function createClientWithFailingMailer() {
  const send = vi.fn().mockRejectedValue(new Error('Mailbox unavailable'));
  return { send, client: await createTestClient({ server: await createTestServer({ mailer: { send } }) }) };
}

async function exhaustAttempts({ server }: TestClient) {
  for (const minutes of [0, 1, 5, 15, 60]) {
    server.clock.advance({ minutes });
    await deliverMessages(server);
  }
}

async function deliverBeforeAndAfterCrash({ server }: TestClient) {
  await deliverMessages(server);
  server.db.update(outboxMessages).set({ status: 'pending', attemptCount: 0 }).run();
  await deliverMessages(server);
}

async function getLatestMessage(client: TestClient) {
  return (await getSuccessBody(client.get('/messages'))).items[0];
}

describe('email over SMTP', () => {
  it("has text and HTML parts, the shelter's name, and users' text escaped", async () => {
    const { url, receivedMessages } = await startSmtpServer();
    const client = await createSmtpClient(url);
    enqueueEmail(client.getContext(), { ...EMAIL, paragraphs: ['Zoë says <b>hi</b>'] });

    await deliverMessages(client.server);

    expect(receivedMessages).toMatchObject([
      {
        recipient: EMAIL.to,
        senderName: 'Test Shelter',
        body: expect.stringContaining('Zoë says <b>hi</b>'),
        html: expect.stringContaining('Zoë says &lt;b&gt;hi'),
      },
    ]);
  });

  it('carries the contract and the medical history to an adopter', async () => {
    const { url, receivedMessages } = await startSmtpServer();
    const client = await createSmtpClient(url);
    const person = await createPerson(client, { email: EMAIL.to });
    await adoptAnimal(client, (await createAnimal(client)).id, { personId: person.id });

    await deliverMessages(client.server);

    const attachments = receivedMessages.flatMap((message) => message.attachments ?? []);
    expect(attachments.map(({ content }) => content.toString('latin1', 0, 4))).toEqual(['%PDF', '%PDF']);
  });

  it('keeps its Message-ID when a crash before the status update repeats it', async () => {
    const { url, receivedMessages } = await startSmtpServer();
    const client = await createSmtpClient(url);
    enqueueEmail(client.getContext(), EMAIL);

    await deliverBeforeAndAfterCrash(client);

    const expectedId = `<${(await getLatestMessage(client)).id}@test.example>`;
    expect(receivedMessages.map(({ messageId }) => messageId)).toEqual([expectedId, expectedId]);
  });

  it('times out on a server that never responds, and schedules another attempt', async () => {
    const { port } = await startUnresponsiveServer();
    const client = await createSmtpClient(`smtp://127.0.0.1:${port}`, 50);
    enqueueEmail(client.getContext(), EMAIL);

    await deliverMessages(client.server);

    expect(await getLatestMessage(client)).toMatchObject({
      status: 'pending',
      attemptCount: 1,
      sentAt: null,
    });
  }, 20_000);
});

describe('SMS gateway', () => {
  async function startGateway(status: number) {
    const requests: object[] = [];
    const server = createServer(async (request, response) => {
      requests.push({ method: request.method, headers: request.headers, body: await json(request) });
      response.writeHead(status, { Connection: 'close', Location: '/' }).end();
    });
    return { url: `http://127.0.0.1:${await listenUntilTestEnds(server)}`, requests };
  }

  it('receives a JSON POST with the token and an idempotency key', async () => {
    const { url, requests } = await startGateway(202);

    await createGatewaySmsSender({ url, token: 'gateway-token' }).send(SMS);

    expect(requests).toMatchObject([
      {
        method: 'POST',
        headers: { authorization: 'Bearer gateway-token', 'idempotency-key': SMS.id },
        body: { to: SMS.to, body: SMS.body },
      },
    ]);
  });

  it.each([302, 503])('fails the attempt on status %i', async (status) => {
    const { url } = await startGateway(status);

    await expect(createGatewaySmsSender({ url }).send(SMS)).rejects.toThrow(String(status));
  });
});

describe('outbox', () => {
  it('keeps the idempotency key of an SMS that a crash repeats', async () => {
    const send = vi.fn();
    const client = await createTestClient({ server: await createTestServer({ smsSender: { send } }) });
    enqueueSms(client.getContext(), { ...SMS, subject: 'Welcome' });

    await deliverBeforeAndAfterCrash(client);

    const { id } = await getLatestMessage(client);
    expect(send.mock.calls).toMatchObject([[{ id }], [{ id }]]);
  });

  it('lists the recipient of an SMS as people write the number', async () => {
    const client = await createTestClient();

    enqueueSms(client.getContext(), { ...SMS, subject: 'Welcome' });

    expect((await getLatestMessage(client)).recipient).toBe('(707) 555-0142');
  });

  it('waits for the backoff delay before the next attempt', async () => {
    const { client, send } = await createClientWithFailingMailer();
    enqueueEmail(client.getContext(), EMAIL);

    for (const minutes of [0, 1, 4]) {
      client.server.clock.advance({ minutes });
      await deliverMessages(client.server);
    }

    expect(send).toHaveBeenCalledTimes(2);
  });

  it('records the message as failed after five attempts and notifies the admin', async () => {
    const { client } = await createClientWithFailingMailer();
    enqueueEmail(client.getContext(), EMAIL);

    await exhaustAttempts(client);

    expect(await getLatestMessage(client)).toMatchObject({
      status: 'failed',
      attemptCount: 5,
      lastError: 'Mailbox unavailable',
    });
    expect(await listNotificationsOfKind(client, 'delivery_failed')).toHaveLength(1);
  });

  it('sends a failed message that the admin retries', async () => {
    const { client, send } = await createClientWithFailingMailer();
    enqueueEmail(client.getContext(), EMAIL);
    await exhaustAttempts(client);
    send.mockResolvedValue(undefined);

    await getSuccessBody(client.post(`/messages/${(await getLatestMessage(client)).id}/retry`));
    await deliverMessages(client.server);

    expect(await getLatestMessage(client)).toMatchObject({ status: 'sent', lastError: null });
  });

  it('refuses to retry a sent message', async () => {
    const client = await createTestClient();
    enqueueEmail(client.getContext(), EMAIL);
    await deliverMessages(client.server);

    const response = await client.post(`/messages/${(await getLatestMessage(client)).id}/retry`);

    expect(response).toMatchObject({ status: 422, body: { code: 'message_not_failed' } });
  });

  it('never shows a sensitive body, and erases it once sent', async () => {
    const client = await createTestClient();
    enqueueEmail(client.getContext(), { ...EMAIL, paragraphs: ['secret-link'], isSensitive: true });
    expect((await client.get('/messages')).text).not.toContain('secret-link');

    const [email] = await deliverMessages(client.server);

    expect(email?.body).toContain('secret-link');
    expect(JSON.stringify(client.server.db.select().from(outboxMessages).all())).not.toContain('secret-link');
  });

  it('refuses to retry a failed sensitive message', async () => {
    const { client } = await createClientWithFailingMailer();
    enqueueEmail(client.getContext(), { ...EMAIL, isSensitive: true });
    await exhaustAttempts(client);

    const response = await client.post(`/messages/${(await getLatestMessage(client)).id}/retry`);

    expect(response).toMatchObject({ status: 422, body: { code: 'message_erased' } });
  });

  it('reports an unconfigured channel and queues nothing for it', async () => {
    const client = await createTestClient({ server: await createTestServer({ mailer: null }) });

    const isQueued = enqueueEmail(client.getContext(), EMAIL);

    expect(isQueued).toBe(false);
    expect((await client.get('/message-channels')).body).toEqual({
      isEmailConfigured: false,
      isSmsConfigured: true,
    });
  });
});
