import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { emailSchema, freeText, recordFields, requiredText, versionFields } from '../../http/schemas.ts';
import { passwordSchema } from './passwords.ts';
import { PERMISSIONS } from './permissions.ts';
import { ROLES } from './users.tables.ts';

export const roleSchema = z.enum(ROLES).meta({ id: 'Role' });
export const permissionSchema = z.enum(PERMISSIONS).meta({ id: 'Permission' });

export const userSchema = z
  .object({
    ...recordFields,
    email: z.string(),
    name: z.string(),
    role: roleSchema,
    /** E.164. */
    phone: z.string().nullable(),
    /** `phone` as people write it: "(707) 555-0142". */
    formattedPhone: z.string().nullable(),
    isActive: z.boolean(),
    isEmailEnabled: z.boolean(),
    isSmsEnabled: z.boolean(),
  })
  .meta({ id: 'User' });

export const managedUserSchema = z
  .object({ ...userSchema.shape, isInvited: z.boolean() })
  .meta({ id: 'ManagedUser' });

/** What any colleague may see of a user, for choosing an assignee or a recipient. */
export const teamMemberSchema = z
  .object({ id: z.string(), name: z.string(), role: roleSchema, hasPhone: z.boolean() })
  .meta({ id: 'TeamMember' });

const editableFields = {
  email: emailSchema,
  name: requiredText(),
  role: roleSchema,
  phone: freeText(40).nullish(),
};

export const createUserSchema = z.object({
  ...editableFields,
  initialPassword: passwordSchema.optional(),
});

export const updateUserSchema = z
  .object({ ...editableFields, isActive: z.boolean() })
  .partial()
  .extend(versionFields);

export const listUsersQuerySchema = pageQuerySchema.extend({ search: freeText().optional() });

export type ListUsersQuery = z.output<typeof listUsersQuerySchema>;
export type CreateUserInput = z.output<typeof createUserSchema>;
export type UpdateUserInput = z.output<typeof updateUserSchema>;
