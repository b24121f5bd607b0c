import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { RequestContext } from '../../context.ts';
import { cremations } from '../euthanasia/euthanasia.tables.ts';
import { hasKennels } from '../kennels/kennels.service.ts';
import { hasPermission, type Permission } from '../users/permissions.ts';
import { isOnSite } from './animal-enums.ts';
import { isTransitionAllowed, type StatusEvent } from './animal-status.ts';
import type { Animal } from './animals.tables.ts';

export const animalActionSchema = z
  .enum([
    'edit',
    'move_kennel',
    'add_task',
    'mark_adoptable',
    'unmark_adoptable',
    'adoption',
    'foster',
    'rescue',
    'return_to_owner',
    'return_to_field',
    'adoption_return',
    'reintake',
    'lost_in_care',
    'died_in_care',
    'euthanasia',
    'cremation',
  ])
  .meta({ id: 'AnimalAction' });

type AnimalAction = z.output<typeof animalActionSchema>;

interface ActionRule {
  permission: Permission;
  isAvailable(animal: Animal, context: RequestContext): boolean;
}

function createTransitionRule(permission: Permission, event: StatusEvent): ActionRule {
  return { permission, isAvailable: (animal) => isTransitionAllowed(animal, event) };
}

function isAwaitingCremation(animal: Animal, context: RequestContext): boolean {
  if (animal.status !== 'deceased') return false;
  const condition = and(eq(cremations.animalId, animal.id), isNull(cremations.voidedAt));
  return context.db.select({ id: cremations.id }).from(cremations).where(condition).get() === undefined;
}

const ACTION_RULES: Record<AnimalAction, ActionRule> = {
  edit: { permission: 'animals:write', isAvailable: () => true },
  move_kennel: {
    permission: 'animals:write',
    isAvailable: (animal, context) =>
      isOnSite(animal.status) && (animal.kennelId !== null || hasKennels(context)),
  },
  add_task: { permission: 'tasks:write', isAvailable: () => true },
  mark_adoptable: createTransitionRule('animals:write', 'mark_adoptable'),
  unmark_adoptable: createTransitionRule('animals:write', 'unmark_adoptable'),
  adoption: createTransitionRule('placements:write', 'adoption'),
  foster: createTransitionRule('placements:write', 'foster'),
  rescue: createTransitionRule('placements:write', 'rescue'),
  return_to_owner: createTransitionRule('outcomes:write', 'return_to_owner'),
  return_to_field: createTransitionRule('outcomes:write', 'return_to_field'),
  adoption_return: { permission: 'placements:write', isAvailable: (animal) => animal.status === 'adopted' },
  reintake: createTransitionRule('animals:write', 'intake'),
  lost_in_care: createTransitionRule('outcomes:write', 'lost_in_care'),
  died_in_care: createTransitionRule('outcomes:write', 'died_in_care'),
  euthanasia: createTransitionRule('euthanasia:write', 'euthanasia'),
  cremation: { permission: 'euthanasia:write', isAvailable: isAwaitingCremation },
};

/** Returns the actions that the user's role and the animal's status allow, in menu order. */
export function listPermittedActions(context: RequestContext, animal: Animal): AnimalAction[] {
  if (animal.archivedAt) return [];
  return animalActionSchema.options.filter((action) => {
    const rule = ACTION_RULES[action];
    return hasPermission(context, rule.permission) && rule.isAvailable(animal, context);
  });
}
