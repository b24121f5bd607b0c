import express, { Router } from 'express';
import { z } from 'zod';
import { handleError } from '../src/http/error-handler.ts';
import { idSchema, instantSchema } from '../src/http/schemas.ts';
import { parseInput } from '../src/http/validation.ts';
import { PLAN_STATUSES } from '../src/modules/organisations/organisations.tables.ts';
import type { FakeBilling } from './fakes/fake-billing.ts';

const billingSchema = z.object({
  orgId: idSchema,
  planStatus: z.enum(PLAN_STATUSES),
  pastDueSince: instantSchema.optional(),
});

export function createDevRouter({ billing }: { billing: FakeBilling }): Router {
  const router = Router();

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
