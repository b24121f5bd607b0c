import { useWatch } from 'react-hook-form';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { FormOf } from '@/hooks/useAppForm';
import { getKennelProposalOptions, type KennelReference } from '@/services/api';
import type { intakeFormSchema } from './intake-form';

export interface IntakeKennel {
  kennel: KennelReference | null;
  isProposed: boolean;
}

/** Returns the kennel that the user chose, or else the first free one that suits the species and `animalCount`. */
export function useIntakeKennel(
  { control }: FormOf<typeof intakeFormSchema>,
  animalCount: number,
): IntakeKennel {
  const [species, choice] = useWatch({ control, name: ['species', 'kennel'] });
  const { data: proposal } = useApiQuery({
    ...getKennelProposalOptions({ query: { species: species ?? 'other', animalCount } }),
    enabled: species !== null && choice === 'proposed',
    // A cached proposal is usually the kennel that the previous intake filled.
    gcTime: 0,
    persister: undefined,
  });
  if (choice !== 'proposed') return { kennel: choice, isProposed: false };
  return { kennel: proposal?.kennel ?? null, isProposed: true };
}
