import { randomUUID } from 'node:crypto';
import {
  createOrgContext,
  createRequestContext,
  type Dependencies,
  type RequestContext,
} from '../../context.ts';
import { getNow } from '../../lib/dates.ts';
import { createStarterTemplates } from '../contract-templates/starter-templates.ts';
import { createStarterProtocols } from '../medical/starter-protocols.ts';
import { organisations } from '../organisations/organisations.tables.ts';
import { createUser } from '../users/users.service.ts';
import { createStarterWorkflow } from '../workflow/starter-workflow.ts';
import type { SignupInput } from './signup.schemas.ts';

/** Creates an organisation with its starter configuration and returns the context of its first admin. */
export function createOrganisation(
  dependencies: Dependencies,
  input: Omit<SignupInput, 'password'>,
  passwordHash: string,
): RequestContext {
  const now = getNow(dependencies);
  const organisation = dependencies.db
    .insert(organisations)
    .values({
      id: randomUUID(),
      name: input.organisationName,
      timezone: input.timezone,
      countryCode: input.countryCode,
      currency: input.currency,
      weightUnit: input.weightUnit,
      distanceUnit: input.distanceUnit,
      createdAt: now,
      updatedAt: now,
    })
    .returning()
    .get();

  const context = createOrgContext(dependencies, organisation);
  const user = createUser(context, { email: input.email, name: input.name, role: 'admin' }, passwordHash);
  createStarterTemplates(context);
  createStarterWorkflow(context);
  createStarterProtocols(context);
  return createRequestContext(dependencies, { organisation, user });
}
