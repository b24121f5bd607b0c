import { useSave } from '@/hooks/useSave';
import { updateCallMutation, type Call, type UpdateCallData } from '@/services/api';

type CallChanges = Omit<NonNullable<UpdateCallData['body']>, 'updatedAt'>;

/** Saves a one-tap change to `call`. */
export function useCallUpdate({ id, updatedAt }: Call, successMessage: string) {
  const { save, isSaving } = useSave(updateCallMutation(), { successMessage });
  return {
    isSaving,
    save: (changes: CallChanges) => save({ path: { id }, body: { ...changes, updatedAt } }),
  };
}
