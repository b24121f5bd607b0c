import { useQueryClient } from '@tanstack/react-query';
import { useConfirmation } from '@/context/DialogContext';
import type { FormHandle } from '@/hooks/useAppForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { recordDoseMutation, voidDoseMutation, type Dose, type RecordDoseData } from '@/services/api';
import { updateCachedRoundAnimal } from './round-cache';

/** Records `dose`, with Undo. When a colleague has recorded it first, a dialog says who and when. */
export function useDoseRecorder(
  dose: Dose,
  { form, onRecorded }: { form?: FormHandle; onRecorded?: () => void } = {},
) {
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();

  function cacheDose(savedDose: Dose) {
    const isSameDose = ({ medicationId, dueAt }: Dose) =>
      medicationId === dose.medicationId && dueAt === dose.dueAt;
    updateCachedRoundAnimal(queryClient, dose.animal.id, (animal) => ({
      ...animal,
      doses: animal.doses.map((cachedDose) => (isSameDose(cachedDose) ? savedDose : cachedDose)),
    }));
  }

  const undo = useSave(voidDoseMutation(), { onSuccess: cacheDose });
  const { save, isSaving } = useSave(recordDoseMutation(), {
    form,
    successMessage: (_, { body }) =>
      t(`medications.dose.recorded.${body.status}`, { drug: dose.drug, name: dose.animal.displayName }),
    onUndo: ({ record }) =>
      record && undo.save({ path: { id: record.id }, body: { reason: t('medications.dose.undoReason') } }),
    onSuccess(savedDose) {
      cacheDose(savedDose);
      onRecorded?.();
    },
    onRefusal: {
      dose_already_recorded: ({ message }) =>
        requestConfirmation({
          title: t('medications.dose.alreadyRecordedTitle'),
          message,
          confirmLabel: t('common.ok'),
          cancelLabel: null,
        }),
    },
  });

  return {
    saveDose: (fields: Omit<RecordDoseData['body'], 'dueAt'>) =>
      save({ path: { id: dose.medicationId }, body: { ...fields, dueAt: dose.dueAt } }),
    isSaving,
  };
}
