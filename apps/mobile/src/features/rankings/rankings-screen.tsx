import { normaliseHandle } from '@vpr/shared/accounts';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Screen, SearchField } from '@/components/ui';
import { space } from '@/theme';
import { BoardFilters } from './board-filters';
import { BoardList } from './board-list';
import { useRefreshOnFocus } from './queries';
import { SearchResults } from './search-results';
import { useBoard } from './use-board';

export function RankingsScreen(): ReactNode {
  const [board, changeBoard] = useBoard();
  const [search, setSearch] = useState<string | null>(null);
  const searching = search !== null;
  const handle = normaliseHandle(search ?? '');
  useRefreshOnFocus();

  return (
    <Screen
      title="Rankings"
      width="dashboard"
      scroll={false}
      actions={
        <IconButton
          icon={searching ? 'close' : 'search'}
          label={searching ? 'Close search' : 'Find a lifter'}
          onPress={() => setSearch(searching ? null : '')}
        />
      }
    >
      <Column gap="sm" style={styles.controls}>
        {searching && (
          <SearchField
            label="Search by handle"
            autoFocus
            maxLength={40}
            value={search}
            onChangeText={setSearch}
          />
        )}
        <BoardFilters board={board} onChange={changeBoard} />
      </Column>
      {handle ? (
        <SearchResults board={board} handle={handle} />
      ) : (
        <BoardList
          key={JSON.stringify(board)}
          board={board}
          onChangeCountry={(country) => changeBoard({ country })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
