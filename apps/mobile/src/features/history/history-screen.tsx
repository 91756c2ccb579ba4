import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, Loaded, PullToRefresh, Screen, SectionHeader } from '@/components/ui';
import type { Moment } from '@/db/history';
import { formatDay } from '@/features/workout/format';
import { LogGate, useLog } from '@/features/workout/log-context';
import { LOCAL_QUERY, LOG_QUERIES, unreadable } from '@/features/workout/log-queries';
import { historyPage } from '@/features/workout/log/review';
import type { Sheet } from '@/features/workout/log/sheet';
import { useSyncSummary } from '@/features/workout/tab/sync-status';
import { space } from '@/theme';
import { WorkoutCard } from './workout-card';

const PAGE = 25;

export function HistoryScreen(): ReactNode {
  return (
    <LogGate title="History" back="/workout">
      <History />
    </LogGate>
  );
}

const monthOf = (sheet: Sheet | undefined): string | undefined =>
  sheet && formatDay(sheet.workout.localDate, 'MMMM yyyy');

function History(): ReactNode {
  const log = useLog();
  const { bottom } = useSafeAreaInsets();
  const history = useInfiniteQuery({
    ...LOCAL_QUERY,
    queryKey: [LOG_QUERIES, 'history'],
    initialPageParam: undefined as Moment | undefined,
    queryFn: ({ pageParam }) =>
      log.ledger.read((sql) => historyPage(sql, PAGE, pageParam)).catch(unreadable),
    getNextPageParam: (page) => page[PAGE - 1]?.workout,
    select: ({ pages }) => pages.flat(),
  });

  return (
    <Screen title="History" subtitle={useSyncSummary()} back="/workout" scroll={false}>
      <Loaded
        query={history}
        isEmpty={(sheets) => sheets.length === 0}
        empty={
          <EmptyState
            icon="time-outline"
            title="No workouts yet"
            message="Each one you finish is kept here, with its records."
            action={{ label: 'Log a workout', onPress: () => router.dismissTo('/workout') }}
          />
        }
      >
        {(sheets) => (
          <FlashList
            data={sheets}
            keyExtractor={(sheet) => sheet.workout.id}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item, index }) => (
              <View style={styles.item}>
                {monthOf(item) !== monthOf(sheets[index - 1]) && (
                  <SectionHeader title={monthOf(item) ?? ''} />
                )}
                <WorkoutCard sheet={item} />
              </View>
            )}
            onEndReached={() => void history.fetchNextPage({ cancelRefetch: false })}
            refreshControl={<PullToRefresh onRefresh={() => log.sync.run()} />}
            contentContainerStyle={{ paddingBottom: space.lg + bottom }}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
