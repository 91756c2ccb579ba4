import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { pageOf, type BoardRow as Line } from '@vpr/shared/rankings';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { errorMessage } from '@/api';
import {
  Button,
  Column,
  EmptyState,
  Loaded,
  Notice,
  PullToRefresh,
  Row,
  toast,
} from '@/components/ui';
import { useMe } from '@/features/account/me';
import { space, useBreakpoints, usePalette } from '@/theme';
import { BoardRow, rankWidthFor } from './board-row';
import { BoardSummary } from './board-summary';
import { PinnedRow } from './pinned-row';
import { fetchPosition, refreshRankings, useListing, type Board } from './queries';

/** How many rivals a jump leaves in view above the lifter. */
const ROWS_ABOVE = 3;

interface BoardListProps {
  board: Board;
  onChangeCountry: (country: string) => void;
}

export function BoardList({ board, onChangeCountry }: BoardListProps): ReactNode {
  const { user } = useMe();
  const { desk } = useBreakpoints();
  const list = useRef<FlashListRef<Line>>(null);
  const [jump, setJump] = useState<{ page: number } | null>(null);
  const listing = useListing(board, jump?.page ?? 1);
  const { rows = [], total, me } = listing.data ?? {};
  const ownIndex = rows.findIndex((row) => row.handle === user.handle);
  const rankWidth = rankWidthFor(rows);

  const showOwnRow = (): void => {
    const index = Math.max(0, ownIndex - ROWS_ABOVE);
    void list.current?.scrollToIndex({ index, animated: false });
  };
  const jumpToMe = (): void => {
    if (ownIndex >= 0) return showOwnRow();
    fetchPosition(board).then(
      ({ position }) => (position ? setJump({ page: pageOf(position) }) : refreshRankings()),
      (error: unknown) => toast.error(errorMessage(error)),
    );
  };

  const summary = (
    <BoardSummary
      board={board}
      total={total}
      me={me}
      unit={user.unit}
      onChangeCountry={onChangeCountry}
    />
  );
  const header = (
    <Column gap="sm" style={styles.header}>
      {!desk && summary}
      {listing.hasPreviousPage && (
        <Row>
          <Button
            label="Show higher ranks"
            variant="secondary"
            busy={listing.isFetchingPreviousPage}
            onPress={() => void listing.fetchPreviousPage()}
            style={styles.fill}
          />
          <Button label="Top" icon="arrow-up" variant="secondary" onPress={() => setJump(null)} />
        </Row>
      )}
    </Column>
  );

  return (
    <View style={styles.columns}>
      <View style={styles.fill}>
        {rows.length > 0 ? (
          <FlashList
            key={jump?.page}
            ref={list}
            tabIndex={0}
            data={rows}
            keyExtractor={(row) => row.handle}
            renderItem={({ item }) => (
              <BoardRow
                row={item}
                unit={user.unit}
                isOwn={item.handle === user.handle}
                rankWidth={rankWidth}
                showCountry={board.scope === 'world'}
              />
            )}
            onLoad={() => jump && showOwnRow()}
            onEndReached={() =>
              listing.hasNextPage && void listing.fetchNextPage({ cancelRefetch: false })
            }
            onEndReachedThreshold={2}
            ListHeaderComponent={header}
            ListFooterComponent={listing.hasNextPage ? <MoreRows listing={listing} /> : null}
            refreshControl={<PullToRefresh onRefresh={refreshRankings} />}
            contentContainerStyle={styles.gutters}
          />
        ) : (
          <View style={[styles.fill, styles.gutters]}>
            {header}
            <Loaded query={listing}>
              {() => (
                <EmptyState
                  icon="podium-outline"
                  title="Nobody is ranked here yet"
                  message="A verified bodyweight and three lifts take first place."
                />
              )}
            </Loaded>
          </View>
        )}
        {me !== undefined && <PinnedRow me={me} onJump={jumpToMe} />}
      </View>
      {desk && <View style={styles.side}>{summary}</View>}
    </View>
  );
}

function MoreRows({ listing }: { listing: ReturnType<typeof useListing> }): ReactNode {
  const colors = usePalette();
  const retry = { label: 'Try again', onPress: () => void listing.fetchNextPage() };
  if (listing.isPaused) return <Notice message="More rows will load when you are back online." />;
  if (listing.isFetchNextPageError)
    return <Notice message={listing.error.message} action={retry} />;
  return <ActivityIndicator aria-label="Loading more" color={colors.faint} style={styles.more} />;
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  side: { width: 380, paddingRight: space.lg },
  gutters: { paddingHorizontal: space.lg },
  header: { paddingBottom: space.xs },
  more: { padding: space.lg },
});
