import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useSnackbar } from '@/context/SnackbarContext';
import { useSaveErrorReporter } from '@/hooks/useSaveErrorReporter';
import { t } from '@/i18n';
import {
  setRoundChecksMutation,
  type RoundAnimal,
  type RoutineCareKind,
  type SetRoundChecksData,
} from '@/services/api';
import { playErrorHaptic, playSuccessHaptic } from '@/services/device/haptics';
import { updateCachedRoundAnimal } from './round-cache';

const MUTATION_KEY = ['setRoundChecks'];

type CheckChange = SetRoundChecksData['body'];

function applyCheckChange(
  animal: RoundAnimal,
  { animalIds, period, kind, isDone }: CheckChange,
): RoundAnimal {
  if (period !== animal.period || !animalIds.includes(animal.id)) return animal;
  return {
    ...animal,
    checks: animal.checks.map((check) => (check.kind === kind ? { kind, isDone } : check)),
  };
}

/** Returns the animal's checks with unsent changes applied. A change that fails is reverted and reported. */
export function useRoundChecks(animal: RoundAnimal) {
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const reportSaveError = useSaveErrorReporter();
  const mutation = useMutation({
    ...setRoundChecksMutation(),
    mutationKey: [...MUTATION_KEY, animal.id],
    // Requests of one scope are sent in order, so a quick second tap cannot overtake the first.
    scope: { id: animal.id },
    onSuccess(_, { body }) {
      for (const animalId of body.animalIds) {
        updateCachedRoundAnimal(queryClient, animalId, (cachedAnimal) =>
          applyCheckChange(cachedAnimal, body),
        );
      }
      void queryClient.invalidateQueries();
    },
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as SetRoundChecksData).body,
  });

  /** Resolves to false when nothing changed: the request failed, or a colleague had set the same state. */
  async function setCheck(kind: RoutineCareKind, isDone: boolean): Promise<boolean> {
    try {
      const { changedAnimalIds } = await mutation.mutateAsync({
        body: { animalIds: [animal.id], period: animal.period, kind, isDone },
      });
      return changedAnimalIds.length > 0;
    } catch (error) {
      playErrorHaptic();
      void reportSaveError(error);
      return false;
    }
  }

  async function changeCheck(kind: RoutineCareKind, isDone: boolean) {
    playSuccessHaptic();
    if (!(await setCheck(kind, isDone))) return;
    const message = t(isDone ? `care.checkSaved.${kind}` : `care.checkRemoved.${kind}`, {
      name: animal.displayName,
    });
    showSnackbar(message, { label: t('common.undo'), onPress: () => setCheck(kind, !isDone) });
  }

  return { checks: pendingChanges.reduce(applyCheckChange, animal).checks, changeCheck };
}
