import { useState } from 'react';
import type { KennelFullSheetProps } from '@/components/shared/kennels/KennelFullSheet';
import { t } from '@/i18n';
import { moveAnimal, type AnimalSummary } from '@/services/api';
import { useSave } from './useSave';

export type MovableAnimal = Pick<AnimalSummary, 'id' | 'displayName' | 'kennelId'>;

interface KennelMove {
  animal: MovableAnimal;
  kennelId: string | null;
  headers?: Record<string, string>;
}

async function sendMove({ animal, kennelId, headers }: KennelMove) {
  const { data } = await moveAnimal({ path: { id: animal.id }, body: { kennelId }, headers });
  return data;
}

/** Moves animals between kennels, with Undo. Render a KennelFullSheet while `refusalProps` is set. */
export function useKennelMove() {
  const [refusedMove, setRefusedMove] = useState<KennelMove | null>(null);
  const onRefusal = { kennel_full: (_error: unknown, move: KennelMove) => setRefusedMove(move) };
  const { save: saveUndo } = useSave({ mutationFn: sendMove }, { onRefusal });
  const { save, isSaving } = useSave(
    { mutationFn: sendMove },
    {
      successMessage: ({ displayName: name, kennel }) =>
        kennel ? t('kennels.moved', { name, code: kennel.code }) : t('kennels.movedOut', { name }),
      onUndo: (movedAnimal, { animal }) => saveUndo({ animal: movedAnimal, kennelId: animal.kennelId }),
      onRefusal,
    },
  );

  function moveToKennel(animal: MovableAnimal, kennelId: string | null) {
    setRefusedMove(null);
    void save({ animal, kennelId });
  }

  const refusalProps: KennelFullSheetProps | null = refusedMove?.kennelId
    ? {
        kennelId: refusedMove.kennelId,
        onSelect: (kennel) => moveToKennel(refusedMove.animal, kennel.id),
        onClose: () => setRefusedMove(null),
      }
    : null;
  return { moveToKennel, isMoving: isSaving, refusalProps };
}
