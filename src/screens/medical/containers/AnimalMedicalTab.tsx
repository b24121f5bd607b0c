import { Button } from '@/components/shared/Button';
import { EmptySection } from '@/components/shared/EmptySection';
import { createAddAction } from '@/components/shared/icon-actions';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { Section } from '@/components/shared/Section';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDownload } from '@/hooks/useDownload';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { downloadMedicalHistory, getAnimalOptions, listVetVisitsInfiniteOptions } from '@/services/api';
import { VetVisitRow } from '../components/VetVisitRow';
import { MEDICAL_ICONS } from '../medical-icons';
import { ProceduresSection } from './ProceduresSection';
import { VaccinationsSection } from './VaccinationsSection';
import { WeightSection } from './WeightSection';

const VISIT_PAGE_SIZE = 5;

function VetVisitsSection({ animalId }: { animalId: string }) {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const query = usePagedQuery(listVetVisitsInfiniteOptions({ query: { animalId, limit: VISIT_PAGE_SIZE } }));
  const addAction = createAddAction(t('medical.visits.add'), () =>
    navigation.navigate('NewVetVisit', { animalId }),
  );

  return (
    <Section title={t('medical.visits.title')} action={canWrite('veterinary:write') ? addAction : undefined}>
      <PagedGroup
        query={query}
        renderItem={(visit) => (
          <VetVisitRow visit={visit} onPress={() => navigation.push('VetVisit', { vetVisitId: visit.id })} />
        )}
        emptyState={
          <EmptySection
            {...MEDICAL_ICONS.vet_visit}
            title={t('medical.visits.emptyTitle')}
            message={t('medical.visits.emptyMessage')}
          />
        }
      />
    </Section>
  );
}

function MedicalHistoryCard({ animalId }: { animalId: string }) {
  const path = { id: animalId };
  const { data: animal } = useApiQuery(getAnimalOptions({ path }));
  const { startDownload, isDownloading } = useDownload();

  function shareHistory() {
    startDownload({
      fileName: t('medical.historyFileName', { name: animal?.displayName }),
      request: (options) => downloadMedicalHistory({ ...options, path }),
    });
  }

  return (
    <ListGroup>
      <ListRow
        title={t('medical.historyTitle')}
        subtitle={t('medical.historySubtitle')}
        control={
          <Button
            label={t('medical.historyButton')}
            accessibilityLabel={t('medical.shareHistory')}
            icon="share-outline"
            variant="secondary"
            size="small"
            isBusy={isDownloading}
            onPress={shareHistory}
          />
        }
      />
    </ListGroup>
  );
}

export function AnimalMedicalTab({ animalId }: { animalId: string }) {
  return (
    <>
      <VaccinationsSection animalId={animalId} />
      <WeightSection animalId={animalId} />
      <VetVisitsSection animalId={animalId} />
      <ProceduresSection animalId={animalId} />
      <MedicalHistoryCard animalId={animalId} />
    </>
  );
}
