import { AppText } from '@/components/shared/AppText';
import { EmptyState } from '@/components/shared/EmptyState';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { Section } from '@/components/shared/Section';
import { DetailSkeleton } from '@/components/shared/Skeleton';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { useApiQuery } from '@/hooks/useApiQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { listFeedRunsInfiniteOptions, listFeedStatusesOptions } from '@/services/api';
import { FeedRunRow } from '../components/FeedRunRow';
import { ExclusionsSection } from './ExclusionsSection';
import { FeedCard } from './FeedCard';

const HISTORY_PAGE_SIZE = 8;

function HistorySection() {
  const query = usePagedQuery(listFeedRunsInfiniteOptions({ query: { limit: HISTORY_PAGE_SIZE } }));
  return (
    <Section title={t('feeds.history')}>
      <PagedGroup
        query={query}
        renderItem={(run) => <FeedRunRow run={run} />}
        emptyState={
          <EmptyState
            isCompact
            icon="cloud-upload-outline"
            tone="info"
            title={t('feeds.noRunsTitle')}
            message={t('feeds.noRunsMessage')}
          />
        }
      />
      <AppText variant="caption" color="textMuted" className="text-center">
        {t('feeds.processingNote')}
      </AppText>
    </Section>
  );
}

export function ListingFeedsScreen() {
  const query = useApiQuery(listFeedStatusesOptions());
  return (
    <ScreenScaffold title={t('feeds.title')}>
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {({ items: [firstFeed, secondFeed] }) => (
          <SplitColumns
            first={firstFeed && <FeedCard feed={firstFeed} />}
            second={secondFeed && <FeedCard feed={secondFeed} />}
          />
        )}
      </QueryBoundary>
      <SplitColumns first={<ExclusionsSection />} second={<HistorySection />} />
    </ScreenScaffold>
  );
}
