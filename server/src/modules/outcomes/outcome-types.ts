import { z } from 'zod';
import { CLOSING_OUTCOME_TYPES } from '../animals/animal-enums.ts';
import type { PersonRole } from '../people/people.tables.ts';
import type { Permission } from '../users/permissions.ts';

export const OUTCOME_TYPES = ['foster', ...CLOSING_OUTCOME_TYPES] as const;

/** The outcome types that are complete only once a contract is signed. */
export const SIGNED_OUTCOME_TYPES = ['adoption', 'foster', 'rescue', 'return_to_owner'] as const;
export const OUTCOME_STATUSES = ['pending', 'completed', 'cancelled', 'voided'] as const;

export const outcomeTypeSchema = z.enum(OUTCOME_TYPES).meta({ id: 'OutcomeType' });
export const signedOutcomeTypeSchema = z.enum(SIGNED_OUTCOME_TYPES).meta({ id: 'SignedOutcomeType' });
export const outcomeStatusSchema = z.enum(OUTCOME_STATUSES).meta({ id: 'OutcomeStatus' });

export type OutcomeType = z.output<typeof outcomeTypeSchema>;
export type SignedOutcomeType = z.output<typeof signedOutcomeTypeSchema>;
export type UnsignedOutcomeType = Exclude<OutcomeType, SignedOutcomeType>;

export const OUTCOME_LABELS: Record<OutcomeType, string> = {
  adoption: 'Adoption',
  foster: 'Foster',
  rescue: 'Rescue transfer',
  return_to_owner: 'Return to owner',
  return_to_field: 'Return to field',
  lost_in_care: 'Lost in care',
  died_in_care: 'Died in care',
  euthanasia: 'Euthanasia',
  dead_on_arrival: 'Dead on arrival',
};

/** The permission to record an outcome, and with it to read its contract and collect its signature and fee. */
export const OUTCOME_PERMISSIONS: Record<OutcomeType, Permission> = {
  adoption: 'placements:write',
  foster: 'placements:write',
  rescue: 'placements:write',
  return_to_owner: 'outcomes:write',
  return_to_field: 'outcomes:write',
  lost_in_care: 'outcomes:write',
  died_in_care: 'outcomes:write',
  euthanasia: 'euthanasia:write',
  dead_on_arrival: 'animals:write',
};

/** The tag that a person gets by signing. */
export const SIGNER_ROLES: Record<SignedOutcomeType, PersonRole> = {
  adoption: 'adopter',
  foster: 'foster',
  rescue: 'rescue_partner',
  return_to_owner: 'owner',
};

export function isSignedOutcomeType(type: OutcomeType): type is SignedOutcomeType {
  return SIGNED_OUTCOME_TYPES.some((signedType) => signedType === type);
}
