import type { FlashListRef } from '@shopify/flash-list';
import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { LIST_KEYBOARD_DISMISS_MODE } from '@/services/device/keyboard';
import { CardStretchContext } from './Card';
import { getVisibleData, QueryBoundary } from './QueryBoundary';
import { BottomClearanceContext, ColumnStyleContext } from './ScreenScrollView';
import { SectionHeader } from './Section';
import { ShowMoreButton } from './ShowMoreButton';
import { VirtualisedList } from './VirtualisedList';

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

/** An item, or the heading of a group, which spans every column. */
type ListCell<Item> = { key: string; item: Item } | { key: string; groupTitle: string };

function createCells<Item extends { id: string }>(
  items: Item[],
  getGroupTitle?: (item: Item) => string,
): ListCell<Item>[] {
  const groupTitles = items.map((item) => getGroupTitle?.(item));
  return items.flatMap((item, index) => {
    const groupTitle = groupTitles[index];
    const itemCell = { key: item.id, item };
    if (!groupTitle || groupTitle === groupTitles[index - 1]) return [itemCell];
    return [{ key: `heading-${item.id}`, groupTitle }, itemCell];
  });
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
  const columnStyle = use(ColumnStyleContext);
  const cells = createCells(getVisibleData(query) ?? [], getGroupTitle);
  const numColumns = columnCount ?? (isWide && !getGroupTitle ? 2 : 1);
  const cellStyle = { paddingHorizontal: ITEM_GAP / 2, paddingBottom: ITEM_GAP };
  const listRef = useRef<FlashListRef<ListCell<Item>>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query.queryHash]);

  function renderCell({ item: cell }: { item: ListCell<Item> }) {
    if ('groupTitle' in cell) {
      return (
        <View style={{ paddingHorizontal: ITEM_GAP / 2 }}>
          <SectionHeader title={cell.groupTitle} />
        </View>
      );
    }
    return (
      <View className="grow" style={cellStyle}>
        <CardStretchContext value={numColumns > 1}>{renderItem(cell.item)}</CardStretchContext>
      </View>
    );
  }

  return (
    <VirtualisedList
      {...refreshProps}
      ref={listRef}
      key={numColumns}
      data={cells}
      numColumns={numColumns}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => ('groupTitle' in cell ? 'heading' : 'item')}
      overrideItemLayout={(layout, cell) => {
        layout.span = 'groupTitle' in cell ? numColumns : 1;
      }}
      renderItem={renderCell}
      onEndReached={query.fetchNextPage}
      // Anchoring would hide an item that a refresh adds at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={LIST_KEYBOARD_DISMISS_MODE}
      contentContainerStyle={{
        ...columnStyle,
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
