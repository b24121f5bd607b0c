import { ForbiddenError } from '../../http/errors.ts';
import { ROLES, type Role } from './users.tables.ts';

export const PERMISSIONS = [
  'account:manage', // own session, profile, inbox and training
  'animals:read',
  'animals:write', // intake, profile, kennel moves, adoptability
  'kennels:read',
  'kennels:configure',
  'holds:read', // kind and reason; `animals:read` shows only that a hold exists
  'holds:write',
  'care:read', // care log, medication schedules, doses
  'care:write',
  'medical:read',
  'medical:write', // vaccinations and weights
  'veterinary:write', // visits, procedures, vet offices, protocols
  'euthanasia:write', // also cremation
  'drugLog:read',
  'tasks:own',
  'tasks:read',
  'tasks:write',
  'workflow:configure',
  'calendar:read',
  'calendar:write',
  'files:read', // folders shared with everyone
  'files:readStaff',
  'files:write',
  'people:read',
  'people:write',
  'people:flag', // the do-not-adopt flag
  'licences:read',
  'licences:write',
  'lostReports:read',
  'lostReports:write',
  'outcomes:read',
  'outcomes:write', // return to owner or field, died or lost in care
  'placements:write', // adoption, foster, rescue transfer
  'outcomes:override', // void an outcome or intake; override a do-not-adopt flag
  'templates:configure',
  'inventory:read',
  'inventory:use',
  'inventory:write',
  'officerKit:write',
  'cases:read', // calls, cases, offenders, mileage
  'cases:write',
  'accounting:read',
  'accounting:write',
  'reports:animals',
  'reports:financial',
  'feeds:run',
  'feeds:configure',
  'organisation:configure',
  'users:manage',
  'subscription:manage',
  'audit:read',
  'data:import',
  'data:export',
] as const;

export type Permission = (typeof PERMISSIONS)[number];

const COMMON: Permission[] = ['account:manage', 'animals:read', 'calendar:read', 'tasks:own', 'files:read'];
const OFFICE: Permission[] = [
  'people:read',
  'people:write',
  'files:readStaff',
  'files:write',
  'inventory:read',
  'inventory:use',
];
const VOLUNTEER: Permission[] = [...COMMON, 'kennels:read', 'care:read'];
const STAFF: Permission[] = [
  ...VOLUNTEER,
  ...OFFICE,
  'animals:write',
  'holds:read',
  'care:write',
  'medical:read',
  'medical:write',
  'tasks:read',
  'tasks:write',
  'calendar:write',
  'licences:read',
  'lostReports:read',
  'lostReports:write',
  'outcomes:read',
  'outcomes:write',
];

export const ROLE_PERMISSIONS: Record<Role, Permission[]> = {
  volunteer: VOLUNTEER,
  staff: STAFF,
  vet: [...STAFF, 'drugLog:read', 'veterinary:write', 'holds:write', 'euthanasia:write'],
  officer: [
    ...STAFF,
    'cases:read',
    'cases:write',
    'holds:write',
    'licences:write',
    'officerKit:write',
    'people:flag',
  ],
  coordinator: [
    ...STAFF,
    'reports:animals',
    'placements:write',
    'holds:write',
    'licences:write',
    'feeds:run',
    'people:flag',
  ],
  bookkeeper: [
    ...COMMON,
    ...OFFICE,
    'accounting:read',
    'accounting:write',
    'inventory:write',
    'reports:animals',
    'reports:financial',
  ],
  admin: [...PERMISSIONS],
};

interface UserContext {
  user: { role: Role };
}

export function hasPermission({ user }: UserContext, permission: Permission): boolean {
  return ROLE_PERMISSIONS[user.role].includes(permission);
}

export function assertPermission(context: UserContext, permission: Permission): void {
  if (!hasPermission(context, permission)) throw new ForbiddenError();
}

export function listRolesWithPermission(permission: Permission): Role[] {
  return ROLES.filter((role) => ROLE_PERMISSIONS[role].includes(permission));
}
