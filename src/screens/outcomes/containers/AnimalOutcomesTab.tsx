import { useState } from 'react';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { getAnimalOptions, getOutcomeHistoryOptions, type OutcomeHistory } from '@/services/api';
import { OutcomeTypeSheet } from '../components/OutcomeTypeSheet';
import { StaySection } from '../components/StaySection';
import { VoidIntakeSheet, VoidOutcomeSheet } from './VoidSheets';

/** The server offers at most one of the two: a stay with a completed outcome has no voidable intake. */
function VoidButton({ history: { voidableOutcomeId, voidableStayId } }: { history: OutcomeHistory }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  if (!voidableOutcomeId && !voidableStayId) return null;
  return (
    <>
      <Button
        label={t(voidableOutcomeId ? 'outcomes.void.latestOutcome' : 'outcomes.void.mistakenIntake')}
        icon="ban-outline"
        variant="text"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && voidableOutcomeId ? (
        <VoidOutcomeSheet outcomeId={voidableOutcomeId} onClose={closeSheet} />
      ) : null}
      {isOpen && voidableStayId ? <VoidIntakeSheet stayId={voidableStayId} onClose={closeSheet} /> : null}
    </>
  );
}

function StartOutcomeButton({ animalId }: { animalId: string }) {
  const navigation = useAppNavigation();
  const { data: animal } = useApiQuery(getAnimalOptions({ path: { id: animalId } }));
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('outcomes.startOutcome')}
        icon="add"
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && animal && (
        <OutcomeTypeSheet
          isAvailable={(type) => animal.actions.includes(type)}
          onSelect={(type) => navigation.navigate('NewOutcome', { animalId, type })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function AnimalOutcomesTab({ animalId }: { animalId: string }) {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const query = useApiQuery(getOutcomeHistoryOptions({ path: { id: animalId } }));
  return (
    <QueryBoundary query={query}>
      {(history) => (
        <>
          {history.stays.length === 0 && (
            <EmptyState
              isCompact
              icon="heart-outline"
              title={t('outcomes.history.emptyTitle')}
              message={t('outcomes.history.emptyMessage')}
            />
          )}
          {history.stays.map((stay) => (
            <StaySection
              key={stay.id}
              stay={stay}
              onOpenOutcome={(outcomeId) => navigation.navigate('Outcome', { outcomeId })}
              openStayAction={canWrite('outcomes:write') && <StartOutcomeButton animalId={animalId} />}
            />
          ))}
          {canWrite('outcomes:override') && <VoidButton history={history} />}
        </>
      )}
    </QueryBoundary>
  );
}
