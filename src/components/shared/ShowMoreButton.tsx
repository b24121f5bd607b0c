import type { PagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { Button } from './Button';

/** Loads the next page of `query`. Renders nothing on the last page. */
export function ShowMoreButton({ query }: { query: PagedQuery<unknown> }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={t('common.showMore')}
      variant="text"
      size="small"
      isBusy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
