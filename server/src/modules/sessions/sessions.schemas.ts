import { z } from 'zod';
import { emailSchema } from '../../http/schemas.ts';
import { organisationSchema } from '../organisations/organisations.schemas.ts';
import { subscriptionSchema } from '../subscription/subscription-status.ts';
import { permissionSchema, userSchema } from '../users/users.schemas.ts';

export const credentialsSchema = z.object({ email: emailSchema, password: z.string().min(1).max(200) });

const sessionFields = {
  user: userSchema,
  organisation: organisationSchema,
  subscription: subscriptionSchema,
  permissions: z.array(permissionSchema),
  /** False for a foster-based rescue, which is not offered kennel fields and actions. */
  hasKennels: z.boolean(),
};

export const sessionSchema = z.object(sessionFields).meta({ id: 'Session' });
export const newSessionSchema = z.object({ ...sessionFields, token: z.string() }).meta({ id: 'NewSession' });

export type Credentials = z.output<typeof credentialsSchema>;
