import { useState } from 'react';
import { AppText } from '@/components/shared/AppText';
import { EmptyState } from '@/components/shared/EmptyState';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useApiQuery } from '@/hooks/useApiQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import { listFeedBreedsOptions, type FeedBreed, type FeedTarget } from '@/services/api';
import { BreedSection } from '../components/BreedSection';
import { BreedMappingSheet } from './BreedMappingSheet';

export function FeedBreedsScreen() {
  const params = useRouteParams<'FeedBreeds'>();
  const [target, setTarget] = useState<FeedTarget>(params?.target === 'b' ? 'b' : 'a');
  const [selectedBreed, setSelectedBreed] = useState<FeedBreed | null>(null);
  const query = useApiQuery(listFeedBreedsOptions({ query: { target } }));
  const canEdit = usePermissions().canWrite('feeds:configure');
  const selectBreed = canEdit ? setSelectedBreed : undefined;

  return (
    <ScreenScaffold
      title={t('feeds.breeds')}
      isNarrow
      headerContent={
        <SegmentedControl
          options={toOptions(t('feeds.site', { returnObjects: true }))}
          value={target}
          onChange={setTarget}
        />
      }
    >
      <QueryBoundary query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="pricetag"
              animals={['redDog', 'greyCat']}
              title={t('feeds.noBreedsTitle')}
              message={t('feeds.noBreedsMessage')}
            />
          ) : (
            <>
              <AppText color="textMuted">
                {t(canEdit ? 'feeds.breedsIntroduction' : 'feeds.breedsReadOnlyIntroduction', {
                  site: t(`feeds.site.${target}`),
                })}
              </AppText>
              <BreedSection
                title={t('feeds.unmatchedBreeds')}
                breeds={items.filter(({ siteBreed }) => !siteBreed)}
                onSelect={selectBreed}
              />
              <BreedSection
                title={t('feeds.matchedBreeds')}
                breeds={items.filter(({ siteBreed }) => siteBreed)}
                onSelect={selectBreed}
              />
            </>
          )
        }
      </QueryBoundary>
      {selectedBreed && (
        <BreedMappingSheet target={target} feedBreed={selectedBreed} onClose={() => setSelectedBreed(null)} />
      )}
    </ScreenScaffold>
  );
}
