import { EmptyState } from '@/components/shared/EmptyState';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Section } from '@/components/shared/Section';
import { ShowMoreButton } from '@/components/shared/ShowMoreButton';
import { ListSkeleton } from '@/components/shared/Skeleton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { listFeedExclusionsInfiniteOptions, type FeedExclusionReason, type FeedTarget } from '@/services/api';
import { ExclusionCard } from '../components/ExclusionCard';

const PAGE_SIZE = 10;

export function ExclusionsSection() {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const query = usePagedQuery(listFeedExclusionsInfiniteOptions({ query: { limit: PAGE_SIZE } }));

  function openFix(animalId: string, reason: FeedExclusionReason, [target]: FeedTarget[]) {
    if (reason === 'on_hold') navigation.navigate('Animal', { animalId });
    else if (reason === 'unmatched_breed' && canWrite('feeds:configure'))
      navigation.navigate('FeedBreeds', { target });
    else navigation.navigate('EditAnimal', { animalId });
  }

  return (
    <Section title={t('feeds.exclusions')}>
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(exclusions) =>
          exclusions.length === 0 ? (
            <EmptyState
              isCompact
              icon="checkmark-circle-outline"
              title={t('feeds.noExclusionsTitle')}
              message={t('feeds.noExclusionsMessage')}
            />
          ) : (
            exclusions.map((exclusion) => (
              <ExclusionCard
                key={exclusion.animal.id}
                exclusion={exclusion}
                onFix={
                  canWrite('animals:write')
                    ? (reason, targets) => openFix(exclusion.animal.id, reason, targets)
                    : undefined
                }
              />
            ))
          )
        }
      </QueryBoundary>
      <ShowMoreButton query={query} />
    </Section>
  );
}
