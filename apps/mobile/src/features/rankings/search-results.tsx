import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, Loaded } from '@/components/ui';
import { useMe } from '@/features/account/me';
import { space } from '@/theme';
import { BoardRow, rankWidthFor } from './board-row';
import { useHandleSearch, type Board } from './queries';

export function SearchResults({ board, handle }: { board: Board; handle: string }): ReactNode {
  const { user } = useMe();
  const search = useHandleSearch(board, handle);
  const wider = board.scope === 'country' ? 'World' : 'the other category';

  return (
    <Loaded
      query={search}
      isEmpty={({ items }) => items.length === 0}
      empty={
        <EmptyState
          icon="search"
          title="No such handle on this board"
          message={`Check how it starts, or try ${wider}. Unranked lifters are on no board.`}
        />
      }
    >
      {({ items }) => (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.results}
        >
          {items.map((row) => (
            <BoardRow
              key={row.handle}
              row={row}
              unit={user.unit}
              isOwn={row.handle === user.handle}
              rankWidth={rankWidthFor(items)}
              showCountry={board.scope === 'world'}
            />
          ))}
        </ScrollView>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ results: { paddingHorizontal: space.lg } });
