import { useState } from 'react';
import { DoseSheet } from '@/components/shared/care/DoseSheet';
import { EmptySection } from '@/components/shared/EmptySection';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { Section } from '@/components/shared/Section';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import type { ListDoseHistoryResponse, Medication } from '@/services/api';
import { DoseHistoryRow } from '../components/DoseHistoryRow';

export interface DoseHistorySectionProps {
  medication: Medication;
  dosesQuery: PagedQuery<ListDoseHistoryResponse['items'][number]>;
}

export function DoseHistorySection({ medication, dosesQuery }: DoseHistorySectionProps) {
  const [selectedDueAt, setSelectedDueAt] = useState<string>();
  const doses = dosesQuery.data?.map((dose) => ({ ...dose, id: dose.dueAt }));
  const selectedDose = doses?.find(({ dueAt }) => dueAt === selectedDueAt);

  return (
    <Section title={t('medications.history')}>
      <PagedGroup
        query={{ ...dosesQuery, data: doses }}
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
