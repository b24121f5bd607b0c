import { useRef } from 'react';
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

/** After a save the button offers the next action, which the second half of a double tap must not trigger. */
const DOUBLE_TAP_INTERVAL_MS = 600;

interface CompleteWardButtonProps {
  ward: RoundWard;
  kind: NonNullable<RoundWard['nextCareKind']>;
  period: RoundPeriod;
  isOnlyWard: boolean;
}

export function CompleteWardButton({ ward, kind, period, isOnlyWard }: CompleteWardButtonProps) {
  const undo = useSave(setRoundChecksMutation());
  const { save, isSaving } = useSave(completeWardCareMutation(), {
    successMessage: ({ changedAnimalIds }) =>
      t(`rounds.wardCompleted.${kind}`, { count: changedAnimalIds.length }),
    onUndo: ({ changedAnimalIds }) =>
      undo.save({ body: { period, kind, animalIds: changedAnimalIds, isDone: false } }),
  });
  const lastPressTime = useRef(0);

  function completeWard() {
    if (Date.now() - lastPressTime.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressTime.current = Date.now();
    void save({ body: { period, kind, wardKey: ward.key } });
  }

  function getLabel(): string {
    if (isOnlyWard && !ward.name) return t(`rounds.completeAll.${kind}`);
    if (ward.name === null) return t(`rounds.completeUnkennelled.${kind}`);
    return t(`rounds.completeWard.${kind}`, { ward: getWardName(ward) });
  }

  return (
    <Button
      label={getLabel()}
      icon="checkmark-done"
      variant="secondary"
      isFlexible
      isBusy={isSaving}
      onPress={completeWard}
    />
  );
}
