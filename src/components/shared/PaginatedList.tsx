import { FlashList } from '@shopify/flash-list';
import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { LIST_KEYBOARD_DISMISS_MODE } from '@/services/device/keyboard';
import { CardStretchContext } from './Card';
import { getVisibleData, QueryBoundary } from './QueryBoundary';
import { BottomClearanceContext } from './ScreenScrollView';
import { SectionHeader } from './Section';
import { ShowMoreButton } from './ShowMoreButton';

const ITEM_GAP = 10;

interface PaginatedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  /** An EmptyState, or NoResults while a search or filter is active. */
  emptyState: ReactNode;
  /** Content that scrolls above the items, such as FilterChips. */
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Defaults to two on a wide window, and to one on a phone or with `getGroupTitle`. */
  columnCount?: number;
  /** Shows a heading above each run of items that have the same title. */
  getGroupTitle?: (item: Item) => string;
}

/** A virtualised list that fills a screen and loads the next page on scroll. */
export function PaginatedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  skeleton,
  columnCount,
  getGroupTitle,
}: PaginatedListProps<Item>) {
  const { gutter, isWide } = useLayout();
  const refreshProps = useRefreshControl();
  const bottomClearance = use(BottomClearanceContext);
  const items = getVisibleData(query) ?? [];
  const numColumns = columnCount ?? (isWide && !getGroupTitle ? 2 : 1);
  const cellStyle = { paddingHorizontal: ITEM_GAP / 2, paddingBottom: ITEM_GAP };

  function renderCell({ item, index }: { item: Item; index: number }) {
    const previousItem = items[index - 1];
    const groupTitle = getGroupTitle?.(item);
    const startsGroup = !previousItem || getGroupTitle?.(previousItem) !== groupTitle;
    return (
      <View className="grow" style={cellStyle}>
        {groupTitle && startsGroup ? <SectionHeader title={groupTitle} /> : null}
        <CardStretchContext value={numColumns > 1}>{renderItem(item)}</CardStretchContext>
      </View>
    );
  }

  return (
    <FlashList
      {...refreshProps}
      key={numColumns}
      data={items}
      numColumns={numColumns}
      keyExtractor={(item) => item.id}
      renderItem={renderCell}
      onEndReached={query.fetchNextPage}
      // Anchoring would hide an item that a refresh adds at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={LIST_KEYBOARD_DISMISS_MODE}
      contentContainerStyle={{
        paddingHorizontal: gutter - ITEM_GAP / 2,
        paddingTop: 16,
        paddingBottom: bottomClearance + 16,
      }}
      ListHeaderComponent={header ? <View style={[cellStyle, { gap: 12 }]}>{header}</View> : null}
      ListFooterComponent={<ShowMoreButton query={query} />}
      ListEmptyComponent={
        <View style={cellStyle}>
          <QueryBoundary query={query} skeleton={skeleton}>
            {() => emptyState}
          </QueryBoundary>
        </View>
      }
    />
  );
}
