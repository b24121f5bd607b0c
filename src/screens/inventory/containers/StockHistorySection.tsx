import { useState } from 'react';
import { EmptyState } from '@/components/shared/EmptyState';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { SaveReasonSheet } from '@/components/shared/SaveReasonSheet';
import { Section } from '@/components/shared/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { voidStockMovementMutation, type StockHistoryEntry } from '@/services/api';
import { formatQuantityChange, StockMovementRow } from '../components/StockMovementRow';

export function StockHistorySection({ query }: { query: PagedQuery<StockHistoryEntry> }) {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const [movementToVoid, setMovementToVoid] = useState<StockHistoryEntry | null>(null);
  const canVoid = (movement: StockHistoryEntry) => movement.canVoid && canWrite('inventory:use');

  function getPressHandler(movement: StockHistoryEntry) {
    const { animal } = movement;
    if (animal) return () => navigation.push('Animal', { animalId: animal.id, tab: 'care' });
    return canVoid(movement) ? () => setMovementToVoid(movement) : undefined;
  }

  return (
    <Section
      title={t('inventory.history')}
      note={query.data?.some(canVoid) ? t('inventory.voidHint') : undefined}
    >
      <PagedGroup
        query={query}
        renderItem={(movement) => (
          <StockMovementRow movement={movement} onPress={getPressHandler(movement)} />
        )}
        emptyState={
          <EmptyState
            isCompact
            icon="time-outline"
            title={t('inventory.noHistoryTitle')}
            message={t('inventory.noHistoryMessage')}
          />
        }
      />
      {movementToVoid && (
        <SaveReasonSheet
          title={t('inventory.voidMovement')}
          message={t('inventory.voidMessage', {
            change: formatQuantityChange(movementToVoid.quantityChange),
          })}
          mutation={voidStockMovementMutation()}
          recordId={movementToVoid.id}
          successMessage={t('inventory.movementVoided')}
          onClose={() => setMovementToVoid(null)}
        />
      )}
    </Section>
  );
}
