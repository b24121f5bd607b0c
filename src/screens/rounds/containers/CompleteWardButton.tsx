import { Button } from '@/components/shared/Button';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import {
  completeWardCareMutation,
  setRoundChecksMutation,
  type RoundPeriod,
  type RoundWard,
} from '@/services/api';
import { getWardName } from '../round-filters';

interface CompleteWardButtonProps {
  ward: RoundWard;
  kind: NonNullable<RoundWard['nextCareKind']>;
  period: RoundPeriod;
}

export function CompleteWardButton({ ward, kind, period }: CompleteWardButtonProps) {
  const undo = useSave(setRoundChecksMutation());
  const { save, isSaving } = useSave(completeWardCareMutation(), {
    successMessage: ({ changedAnimalIds }) =>
      t(`rounds.wardCompleted.${kind}`, { count: changedAnimalIds.length }),
    onUndo: ({ changedAnimalIds }) =>
      undo.save({ body: { period, kind, animalIds: changedAnimalIds, isDone: false } }),
  });
  return (
    <Button
      label={
        ward.name === null
          ? t(`rounds.completeUnkennelled.${kind}`)
          : t(`rounds.completeWard.${kind}`, { ward: getWardName(ward) })
      }
      icon="checkmark-done"
      variant="secondary"
      isFlexible
      isBusy={isSaving}
      onPress={() => save({ body: { period, kind, wardKey: ward.key } })}
    />
  );
}
