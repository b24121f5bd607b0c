import { useState } from 'react';
import { EmptySection } from '@/components/shared/EmptySection';
import { ReleaseHoldSheet } from '@/components/shared/holds/ReleaseHoldSheet';
import { ListGroup } from '@/components/shared/ListGroup';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Section } from '@/components/shared/Section';
import { ShowMoreButton } from '@/components/shared/ShowMoreButton';
import { ListSkeleton } from '@/components/shared/Skeleton';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { listHoldsInfiniteOptions, type Hold } from '@/services/api';
import { ActiveHoldCard, EndedHoldRow } from '../components/HoldRows';
import { EditHoldSheet } from './EditHoldSheet';
import { NewHoldSheet } from './NewHoldSheet';

export function AnimalHoldsSection({ animalId }: { animalId: string }) {
  const { canWrite } = usePermissions();
  const [sheet, setSheet] = useState<{ name: 'new' | 'edit' | 'release'; holdId?: string }>();
  const query = usePagedQuery(listHoldsInfiniteOptions({ path: { id: animalId } }));

  const canChange = canWrite('holds:write');
  const selectedHold = query.data?.find((hold) => hold.id === sheet?.holdId);
  const closeSheet = () => setSheet(undefined);
  if (!canChange && !query.data?.length) return null;

  function renderHolds(holds: Hold[]) {
    if (holds.length === 0) {
      return (
        <EmptySection
          icon="lock-open-outline"
          tone="neutral"
          title={t('holds.noHolds')}
          message={t('holds.noHoldsMessage')}
        />
      );
    }
    const endedHolds = holds.filter((hold) => hold.status !== 'active');
    return (
      <>
        {holds
          .filter((hold) => hold.status === 'active')
          .map((hold) => (
            <ActiveHoldCard
              key={hold.id}
              hold={hold}
              canChange={canChange}
              onEdit={() => setSheet({ name: 'edit', holdId: hold.id })}
              onRelease={() => setSheet({ name: 'release', holdId: hold.id })}
            />
          ))}
        {endedHolds.length > 0 && (
          <ListGroup>
            {endedHolds.map((hold) => (
              <EndedHoldRow key={hold.id} hold={hold} />
            ))}
          </ListGroup>
        )}
      </>
    );
  }

  return (
    <Section
      title={t('holds.title')}
      action={
        canChange
          ? { icon: 'add', label: t('holds.placeHold'), onPress: () => setSheet({ name: 'new' }) }
          : undefined
      }
    >
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {renderHolds}
      </QueryBoundary>
      <ShowMoreButton query={query} />
      {sheet?.name === 'new' && <NewHoldSheet animalId={animalId} onClose={closeSheet} />}
      {sheet?.name === 'edit' && selectedHold && <EditHoldSheet hold={selectedHold} onClose={closeSheet} />}
      {sheet?.name === 'release' && selectedHold && (
        <ReleaseHoldSheet holdId={selectedHold.id} onClose={closeSheet} />
      )}
    </Section>
  );
}
