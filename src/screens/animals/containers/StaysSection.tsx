import { useState } from 'react';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Section } from '@/components/shared/Section';
import { ShowMoreButton } from '@/components/shared/ShowMoreButton';
import { ListSkeleton } from '@/components/shared/Skeleton';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { listStaysInfiniteOptions } from '@/services/api';
import { StayCard } from '../components/StayCard';
import { EditStaySheet } from './EditStaySheet';

export function StaysSection({ animalId }: { animalId: string }) {
  const canEdit = usePermissions().canWrite('animals:write');
  const [editedStayId, setEditedStayId] = useState<string | null>(null);
  const query = usePagedQuery(listStaysInfiniteOptions({ path: { id: animalId } }));
  const editedStay = query.data?.find((stay) => stay.id === editedStayId);
  if (query.data?.length === 0) return null;

  return (
    <Section title={t('animals.detail.stays', { count: query.data?.length ?? 1 })}>
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {(stays) =>
          stays.map((stay) => (
            <StayCard
              key={stay.id}
              stay={stay}
              onEdit={canEdit && !stay.voidedAt ? () => setEditedStayId(stay.id) : undefined}
            />
          ))
        }
      </QueryBoundary>
      <ShowMoreButton query={query} />
      {editedStay && <EditStaySheet stay={editedStay} onClose={() => setEditedStayId(null)} />}
    </Section>
  );
}
