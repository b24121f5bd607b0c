import { EmptyState } from '@/components/shared/EmptyState';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { Section } from '@/components/shared/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { listMileageEntriesInfiniteOptions, type Case } from '@/services/api';
import { useDistanceFormat } from '../useDistanceFormat';
import { MileageEntryRow } from './MileageEntryRow';

export function CaseMileageTab({
  officerCase: { id: caseId, distance },
  canEdit,
}: {
  officerCase: Case;
  canEdit: boolean;
}) {
  const navigation = useAppNavigation();
  const formatDistance = useDistanceFormat();
  const query = usePagedQuery(listMileageEntriesInfiniteOptions({ query: { caseId } }));
  const addEntry = () => navigation.navigate('NewMileageEntry', { caseId });
  return (
    <Section
      title={joinDetails(t('mileage.trips'), distance > 0 && formatDistance(distance))}
      action={canEdit ? { icon: 'add', label: t('mileage.addTrip'), onPress: addEntry } : undefined}
    >
      <PagedGroup
        query={query}
        renderItem={(entry) => <MileageEntryRow entry={{ ...entry, case: null }} />}
        emptyState={
          <EmptyState
            isCompact
            icon="car-outline"
            title={t('mileage.noCaseTrips')}
            message={t('mileage.noCaseTripsMessage')}
          />
        }
      />
    </Section>
  );
}
