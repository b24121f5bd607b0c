import { useState } from 'react';
import { DoseSheet } from '@/components/shared/care/DoseSheet';
import { EmptySection } from '@/components/shared/EmptySection';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { Section } from '@/components/shared/Section';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { listDoseHistoryInfiniteOptions, type Medication } from '@/services/api';
import { DoseHistoryRow } from '../components/DoseHistoryRow';

const PAGE_SIZE = 20;

export function DoseHistorySection({ medication }: { medication: Medication }) {
  const [selectedDueAt, setSelectedDueAt] = useState<string>();
  const query = usePagedQuery(
    listDoseHistoryInfiniteOptions({ path: { id: medication.id }, query: { limit: PAGE_SIZE } }),
  );
  const doses = query.data?.map((dose) => ({ ...dose, id: dose.dueAt }));
  const selectedDose = doses?.find(({ dueAt }) => dueAt === selectedDueAt);

  return (
    <Section title={t('medications.history')}>
      <PagedGroup
        query={{ ...query, data: doses }}
        renderItem={(dose) => (
          <DoseHistoryRow
            dose={dose}
            isCourseStopped={medication.status === 'stopped'}
            onPress={() => setSelectedDueAt(dose.dueAt)}
          />
        )}
        emptyState={
          <EmptySection
            icon="medical-outline"
            tone="neutral"
            title={t('medications.noDosesTitle')}
            message={t('medications.noDosesMessage')}
          />
        }
      />
      {selectedDose && <DoseSheet dose={selectedDose} onClose={() => setSelectedDueAt(undefined)} />}
    </Section>
  );
}
