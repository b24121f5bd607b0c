import type { ReceivedMessage } from '../../dev/fakes/message-recorder.ts';
import { createOrgContext } from '../../src/context.ts';
import { deliverDueMessages, listDueQueues } from '../../src/jobs/outbox-delivery.ts';
import { getOrganisation } from '../../src/modules/organisations/organisations.service.ts';
import { getSuccessBody, type TestClient } from './test-client.ts';
import type { TestServer } from './test-server.ts';

/** Sends every due outbox message, and returns all messages that the server's fakes have received so far. */
export async function deliverMessages(server: TestServer): Promise<ReceivedMessage[]> {
  for (const { orgId, channel } of listDueQueues(server)) {
    await deliverDueMessages(createOrgContext(server, getOrganisation(server, orgId)), channel);
  }
  return server.receivedMessages;
}

export async function listNotificationsOfKind(client: TestClient, kind: string) {
  const { items } = await getSuccessBody(client.get('/notifications'));
  return items.filter((notification: { kind: string }) => notification.kind === kind);
}
