import { use, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FilterChips } from '@/components/shared/FilterChips';
import { Grid, useScaledColumnCount } from '@/components/shared/Grid';
import { formatWardName, hasLongCode } from '@/components/shared/kennels/kennel-text';
import { getVisibleData, QueryBoundary, type QueryState } from '@/components/shared/QueryBoundary';
import { BottomClearanceContext, ColumnStyleContext } from '@/components/shared/ScreenScrollView';
import { Skeleton, SkeletonBlock } from '@/components/shared/Skeleton';
import { VirtualisedList } from '@/components/shared/VirtualisedList';
import { useLayout } from '@/hooks/useLayout';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { ALL_OPTION } from '@/lib/options';
import type { BoardKennel, BoardWard, KennelBoard } from '@/services/api';

/** A board with more kennels is too long to find a ward by scrolling, so it gets a ward filter. */
const MAX_UNFILTERED_KENNEL_COUNT = 60;

/** A ward's heading when `kennels` is null, otherwise one line of its tiles. */
interface BoardRow {
  key: string;
  ward: BoardWard;
  kennels: BoardKennel[] | null;
}

function toBoardRows(ward: BoardWard, columnCount: number): BoardRow[] {
  const rows: BoardRow[] = [{ key: `heading-${ward.name}`, ward, kennels: null }];
  for (let index = 0; index < ward.kennels.length; index += columnCount) {
    rows.push({
      key: `${index}-${ward.name}`,
      ward,
      kennels: ward.kennels.slice(index, index + columnCount),
    });
  }
  return rows;
}

function useColumnCount(board: KennelBoard | undefined): number {
  const { isWide } = useLayout();
  const { width } = useWindowDimensions();
  const columnCount = isWide ? Math.min(9, Math.floor(width / 155)) : 3;
  const hasLongCodes = board?.wards.some((ward) => ward.kennels.some(hasLongCode));
  return hasLongCodes ? Math.round(columnCount / 1.4) : columnCount;
}

function BoardSkeleton({ columnCount }: { columnCount: number }) {
  return (
    <Skeleton>
      <SkeletonBlock className="mb-1 mt-3 h-5 w-32" />
      <Grid columnCount={columnCount}>
        {Array.from({ length: columnCount * 3 }, (_, index) => (
          <SkeletonBlock key={index} className="h-32" />
        ))}
      </Grid>
    </Skeleton>
  );
}

interface WardListProps {
  query: QueryState<KennelBoard>;
  renderHeading: (ward: BoardWard) => ReactNode;
  renderKennel: (kennel: BoardKennel) => ReactNode;
  emptyState: ReactNode;
  banner?: ReactNode;
}

/** A virtualised grid of kennels, grouped by ward. */
export function WardList({ query, renderHeading, renderKennel, emptyState, banner }: WardListProps) {
  const { gutter } = useLayout();
  const refreshProps = useRefreshControl();
  const bottomClearance = use(BottomClearanceContext);
  const columnStyle = use(ColumnStyleContext);
  const [wardName, setWardName] = useState<string>();
  const board = getVisibleData(query);
  const columnCount = useColumnCount(board);
  const kennelsPerRow = useScaledColumnCount(columnCount);
  const selectedWard = board?.wards.find((ward) => ward.name === wardName);
  const rows = useMemo(
    () =>
      (selectedWard ? [selectedWard] : (board?.wards ?? [])).flatMap((ward) =>
        toBoardRows(ward, kennelsPerRow),
      ),
    [board, selectedWard, kennelsPerRow],
  );

  function renderRow({ item: { ward, kennels } }: { item: BoardRow }) {
    if (!kennels) return <View>{renderHeading(ward)}</View>;
    return (
      <View className="pb-2.5">
        <Grid columnCount={columnCount}>
          {/* Keyed by position, so that a recycled row reuses its tiles. */}
          {kennels.map((kennel, index) => (
            <View key={index} className="grow">
              {renderKennel(kennel)}
            </View>
          ))}
        </Grid>
      </View>
    );
  }

  return (
    <VirtualisedList
      {...refreshProps}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.kennels ? 'kennels' : 'heading')}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        ...columnStyle,
        paddingHorizontal: gutter,
        paddingTop: 8,
        paddingBottom: bottomClearance + 16,
      }}
      ListHeaderComponent={
        <>
          {banner ? <View className="pb-1 pt-2">{banner}</View> : null}
          {board && board.kennelCount > MAX_UNFILTERED_KENNEL_COUNT && board.wards.length > 1 && (
            <View className="pb-1 pt-2">
              <FilterChips
                options={[
                  ALL_OPTION,
                  ...board.wards.map(({ name }) => ({ value: name, label: formatWardName(name) })),
                ]}
                value={selectedWard?.name}
                onChange={setWardName}
              />
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        <View className="pt-2">
          <QueryBoundary query={query} skeleton={<BoardSkeleton columnCount={columnCount} />}>
            {() => emptyState}
          </QueryBoundary>
        </View>
      }
    />
  );
}
