import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/shared/Chip';
import { EmptyState } from '@/components/shared/EmptyState';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { Section } from '@/components/shared/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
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
  const kindCounts = query.firstPage?.kindCounts ?? [];

  function openPersonRecord({ kind, animal, link }: PersonRecord) {
    if (kind === 'licence' && animal) navigation.push('Animal', { animalId: animal.id, tab: 'licence' });
    else openRecord(link);
  }

  return (
    <Section title={t('people.history')}>
      {(kindCounts.length > 1 || selectedKind !== undefined) && (
        <View role="radiogroup" aria-label={t('people.history')} className="flex-row flex-wrap gap-2">
          <Chip
            label={t('common.all')}
            isSelected={!selectedKind}
            onPress={() => setSelectedKind(undefined)}
          />
          {kindCounts.map(({ kind, count }) => (
            <Chip
              key={kind}
              label={t(`people.recordFilters.${kind}`, { count })}
              isSelected={kind === selectedKind}
              onPress={() => setSelectedKind(kind)}
            />
          ))}
        </View>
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
