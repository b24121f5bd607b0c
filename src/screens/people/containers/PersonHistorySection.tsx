import { useState } from 'react';
import { EmptyState } from '@/components/shared/EmptyState';
import { FilterChips } from '@/components/shared/FilterChips';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { Section } from '@/components/shared/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { ALL_OPTION } from '@/lib/options';
import { listPersonRecordsInfiniteOptions, type PersonRecord, type PersonRecordKind } from '@/services/api';
import { PersonRecordRow } from '../components/PersonRecordRow';

const PAGE_SIZE = 8;

export function PersonHistorySection({ personId }: { personId: string }) {
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const [selectedKind, setSelectedKind] = useState<PersonRecordKind>();
  const query = usePagedQuery(
    listPersonRecordsInfiniteOptions({
      path: { id: personId },
      query: { kind: selectedKind, limit: PAGE_SIZE },
    }),
  );
  const kindOptions = (query.firstPage?.kindCounts ?? []).map(({ kind, count }) => ({
    value: kind,
    label: t(`people.recordFilters.${kind}`, { count }),
  }));

  function openPersonRecord({ kind, animal, link }: PersonRecord) {
    if (kind === 'licence' && animal) navigation.push('Animal', { animalId: animal.id, tab: 'licence' });
    else openRecord(link);
  }

  return (
    <Section title={t('people.history')}>
      {(kindOptions.length > 1 || selectedKind !== undefined) && (
        <FilterChips options={[ALL_OPTION, ...kindOptions]} value={selectedKind} onChange={setSelectedKind} />
      )}
      <PagedGroup
        query={query}
        renderItem={(record) => <PersonRecordRow record={record} onPress={() => openPersonRecord(record)} />}
        emptyState={
          <EmptyState
            isCompact
            icon="time-outline"
            title={t('people.noHistoryTitle')}
            message={t('people.noHistoryMessage')}
          />
        }
      />
    </Section>
  );
}
