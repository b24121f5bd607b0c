import type { TonedIcon } from '@/components/shared/IconTile';
import type { OutcomeType, Permission, SignedOutcomeType, StartableOutcomeType } from '@/services/api';

export const SIGNED_OUTCOME_TYPES: SignedOutcomeType[] = ['adoption', 'foster', 'rescue', 'return_to_owner'];

export const OUTCOME_SYMBOLS: Record<OutcomeType, TonedIcon> = {
  adoption: { icon: 'heart-outline', tone: 'success' },
  foster: { icon: 'home-outline', tone: 'tertiary' },
  rescue: { icon: 'swap-horizontal-outline', tone: 'info' },
  return_to_owner: { icon: 'people-outline', tone: 'warning' },
  return_to_field: { icon: 'trail-sign-outline', tone: 'success' },
  lost_in_care: { icon: 'help-circle-outline', tone: 'danger' },
  died_in_care: { icon: 'flower-outline', tone: 'neutral' },
  euthanasia: { icon: 'leaf-outline', tone: 'neutral' },
  dead_on_arrival: { icon: 'flower-outline', tone: 'neutral' },
};

export function isSignedOutcomeType(type: OutcomeType): type is SignedOutcomeType {
  return SIGNED_OUTCOME_TYPES.some((signedType) => signedType === type);
}

export function getOutcomePermission(type: StartableOutcomeType): Permission {
  return type === 'adoption' || type === 'foster' || type === 'rescue'
    ? 'placements:write'
    : 'outcomes:write';
}
