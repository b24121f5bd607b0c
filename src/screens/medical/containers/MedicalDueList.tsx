import { useState } from 'react';
import type { ButtonAction } from '@/components/shared/Button';
import { EmptyState, NoResults } from '@/components/shared/EmptyState';
import { FilterChips } from '@/components/shared/FilterChips';
import { ListGroup } from '@/components/shared/ListGroup';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { ALL_OPTION, toOptions } from '@/lib/options';
import {
  countMedicalDueOptions,
  listMedicalDueInfiniteOptions,
  type MedicalDueItem,
  type MedicalDueKind,
} from '@/services/api';
import { MedicalDueCounts } from '../components/MedicalDueCounts';
import { MedicalDueRow } from '../components/MedicalDueRow';
import { VaccinationSheet } from './VaccinationSheet';

export function MedicalDueList({ addAction }: { addAction?: ButtonAction }) {
  const navigation = useAppNavigation();
  const { isDesktop } = useLayout();
  const { canWrite } = usePermissions();
  const [kind, setKind] = useState<MedicalDueKind>();
  const [dueVaccination, setDueVaccination] = useState<MedicalDueItem>();
  const { data: counts } = useApiQuery(countMedicalDueOptions());
  const query = usePagedQuery(listMedicalDueInfiniteOptions({ query: { kind } }));
  const isNothingDue = kind === undefined && query.data?.length === 0;

  function openItem(item: MedicalDueItem) {
    if (item.kind === 'dose') navigation.push('Medication', { medicationId: item.id });
    else if (item.kind === 'vet_visit') navigation.push('VetVisit', { vetVisitId: item.id });
    else if (canWrite('medical:write')) setDueVaccination(item);
    else navigation.push('Animal', { animalId: item.animal.id, tab: 'medical' });
  }

  return (
    <>
      <PaginatedList
        query={query}
        header={
          !isNothingDue && (
            <>
              <MedicalDueCounts counts={counts} />
              <FilterChips
                options={[ALL_OPTION, ...toOptions(t('medical.due.kind', { returnObjects: true }))]}
                value={kind}
                onChange={setKind}
              />
            </>
          )
        }
        columnCount={isDesktop ? 2 : 1}
        getGroupTitle={({ group }) => t(`medical.due.group.${group}`)}
        renderItem={(item) => (
          <ListGroup>
            <MedicalDueRow item={item} onPress={() => openItem(item)} />
          </ListGroup>
        )}
        emptyState={
          kind ? (
            <NoResults onClear={() => setKind(undefined)} />
          ) : (
            <EmptyState
              icon="medkit"
              animals={['husky', 'calicoCat']}
              title={t('medical.due.emptyTitle')}
              message={t('medical.due.emptyMessage')}
              action={addAction}
            />
          )
        }
      />
      {dueVaccination && (
        <VaccinationSheet
          animal={dueVaccination.animal}
          initialProduct={dueVaccination.title}
          onClose={() => setDueVaccination(undefined)}
        />
      )}
    </>
  );
}
