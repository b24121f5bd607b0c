import { z } from 'zod';
import { updateUserSchema } from '../users/users.schemas.ts';

export const updateProfileSchema = updateUserSchema
  .pick({ name: true, phone: true, updatedAt: true })
  .extend({ isEmailEnabled: z.boolean().optional(), isSmsEnabled: z.boolean().optional() });

export type UpdateProfileInput = z.output<typeof updateProfileSchema>;
