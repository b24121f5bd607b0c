import { useApiQuery } from '@/hooks/useApiQuery';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { listListingGapsOptions, type FeedTarget, type ListingGap } from '@/services/api';
import { Banner } from '../Banner';

/** Returns the site's name when `targets` names only one. */
function findOnlySite(targets: FeedTarget[]): string | undefined {
  const [target, otherTarget] = new Set(targets);
  return target && !otherTarget ? t(`feeds.site.${target}`) : undefined;
}

/** Names what the listing sites still need before they show an animal that is offered for adoption. */
export function ListingGapsBanner({ animalId, onEdit }: { animalId: string; onEdit: () => void }) {
  const query = useApiQuery(listListingGapsOptions({ path: { id: animalId } }));
  // A hold has its own card, and editing does not lift it.
  const gaps = query.data?.items.filter(({ reason }) => reason !== 'on_hold') ?? [];
  if (gaps.length === 0) return null;
  const onlySite = findOnlySite(gaps.flatMap(({ targets }) => targets));

  function describeGap({ reason, targets }: ListingGap): string {
    const site = findOnlySite(targets);
    const description = t(`feeds.reason.${reason}`);
    return site && !onlySite ? t('feeds.siteReason', { description, site }) : description;
  }

  return (
    <Banner
      tone="warning"
      icon="globe-outline"
      title={onlySite ? t('feeds.notListedOnSite', { site: onlySite }) : t('feeds.notListed')}
      message={joinDetails(...gaps.map(describeGap))}
      action={{ label: t('feeds.fillIn'), onPress: onEdit }}
    />
  );
}
