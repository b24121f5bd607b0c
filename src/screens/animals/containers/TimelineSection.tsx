import { EmptyState } from '@/components/shared/EmptyState';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { Section } from '@/components/shared/Section';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { listTimelineEntriesInfiniteOptions } from '@/services/api';
import { TimelineRow } from '../components/TimelineRow';

const PAGE_SIZE = 10;

export function TimelineSection({ animalId }: { animalId: string }) {
  const openRecord = useOpenRecord();
  const query = usePagedQuery(
    listTimelineEntriesInfiniteOptions({ path: { id: animalId }, query: { limit: PAGE_SIZE } }),
  );
  return (
    <Section title={t('animals.detail.timeline')}>
      <PagedGroup
        query={query}
        renderItem={(entry) => {
          const { link } = entry;
          return <TimelineRow entry={entry} onPress={link ? () => openRecord(link) : undefined} />;
        }}
        emptyState={
          <EmptyState
            isCompact
            icon="time-outline"
            tone="neutral"
            title={t('animals.detail.timelineEmptyTitle')}
            message={t('animals.detail.timelineEmptyMessage')}
          />
        }
      />
    </Section>
  );
}
