import type { z } from 'zod';
import { emailSchema, requiredText } from '../../http/schemas.ts';
import { regionalSettingsSchema } from '../organisations/organisations.schemas.ts';
import { passwordSchema } from '../users/passwords.ts';

export const signupSchema = regionalSettingsSchema.partial().extend({
  timezone: regionalSettingsSchema.shape.timezone,
  organisationName: requiredText(),
  name: requiredText(),
  email: emailSchema,
  password: passwordSchema,
});

export type SignupInput = z.output<typeof signupSchema>;
