import { useWatch } from 'react-hook-form';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { FormOf } from '@/hooks/useAppForm';
import { getKennelOptions, getKennelProposalOptions, type KennelReference } from '@/services/api';
import type { intakeFormSchema } from './intake-form';

export interface IntakeKennel {
  kennel: KennelReference | null;
  isProposed: boolean;
  /** True when the server found no kennel to propose. */
  hasNoSuitableKennel?: boolean;
}

/**
 * Returns the kennel that the user chose in the form or as `presetKennelId`, or else the first free one that suits
 * the species and `animalCount`.
 */
export function useIntakeKennel(
  { control }: FormOf<typeof intakeFormSchema>,
  animalCount: number,
  presetKennelId = '',
): IntakeKennel {
  const [species, choice] = useWatch({ control, name: ['species', 'kennel'] });
  const { data: presetKennel } = useApiQuery({
    ...getKennelOptions({ path: { id: presetKennelId } }),
    enabled: presetKennelId !== '',
  });
  const { data: proposal } = useApiQuery({
    ...getKennelProposalOptions({ query: { species: species ?? 'other', animalCount } }),
    enabled: species !== null && choice === 'proposed' && presetKennelId === '',
    // A cached proposal is usually the kennel that the previous intake filled.
    gcTime: 0,
    persister: undefined,
  });
  if (choice !== 'proposed') return { kennel: choice, isProposed: false };
  if (presetKennel) return { kennel: presetKennel, isProposed: false };
  return {
    kennel: proposal?.kennel ?? null,
    isProposed: true,
    hasNoSuitableKennel: proposal?.kennel === null,
  };
}
