import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { ListGroup } from './ListGroup';
import { QueryBoundary } from './QueryBoundary';
import { ShowMoreButton } from './ShowMoreButton';
import { ListSkeleton } from './Skeleton';

interface PagedGroupProps<Item> {
  query: PagedQuery<Item>;
  /** Returns a ListRow. */
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactNode;
}

/** A paginated ListGroup for one section of a scrolling screen or sheet. */
export function PagedGroup<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
}: PagedGroupProps<Item>) {
  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {(items) =>
        items.length === 0 ? (
          emptyState
        ) : (
          <View className="gap-1">
            <ListGroup>
              {items.map((item) => (
                <Fragment key={item.id}>{renderItem(item)}</Fragment>
              ))}
            </ListGroup>
            <ShowMoreButton query={query} />
          </View>
        )
      }
    </QueryBoundary>
  );
}
