import express, { Router } from 'express';
import { z } from 'zod';
import { handleError } from '../src/http/error-handler.ts';
import { idSchema, instantSchema } from '../src/http/schemas.ts';
import { parseInput } from '../src/http/validation.ts';
import { PLAN_STATUSES } from '../src/modules/organisations/organisations.tables.ts';
import type { FakeBilling } from './fakes/fake-billing.ts';
import type { ReceivedMessage } from './fakes/message-recorder.ts';

const billingSchema = z.object({
  orgId: idSchema,
  planStatus: z.enum(PLAN_STATUSES),
  pastDueSince: instantSchema.optional(),
});

interface DevFakes {
  billing: FakeBilling;
  receivedMessages: ReceivedMessage[];
}

export function createDevRouter({ billing, receivedMessages }: DevFakes): Router {
  const router = Router();

  router.get('/messages', (_request, response) => {
    const items = receivedMessages.map(({ html, attachments, ...message }) => ({
      ...message,
      attachmentNames: attachments?.map(({ fileName }) => fileName),
    }));
    response.json({ items });
  });

  router.put('/billing', express.json(), (request, response) => {
    const {
      orgId,
      planStatus,
      pastDueSince = new Date().toISOString(),
    } = parseInput(billingSchema, request.body);
    response.json(
      billing.setStatus(orgId, { planStatus, pastDueSince: planStatus === 'past_due' ? pastDueSince : null }),
    );
  });

  return router.use(handleError);
}
