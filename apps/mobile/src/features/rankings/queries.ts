import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { SexCategory } from '@vpr/shared/accounts';
import {
  pageOf,
  type BoardPage,
  type BoardPosition,
  type BoardRow,
  type BoardScope,
  type BoardSearch,
  type Measure,
  type Spread,
} from '@vpr/shared/rankings';
import { useFocusEffect } from 'expo-router';
import { api, queryClient } from '@/api';

export interface Board {
  scope: BoardScope;
  sex: SexCategory;
  lift: Measure;
  /** Left out on a world board, so that it is cached once. */
  country?: string;
}

/** A board, read from one page onwards. */
interface Listing extends Omit<BoardPage, 'items'> {
  rows: BoardRow[];
}

function toListing({ pages }: InfiniteData<BoardPage>): Listing {
  // Pages are read at different moments, so a lifter who moved between them can be on both.
  const rows = new Map(pages.flatMap(({ items }) => items).map((row) => [row.handle, row]));
  return { rows: [...rows.values()], total: pages[0]?.total ?? 0, me: pages[0]?.me ?? null };
}

export function useListing(board: Board, firstPage: number): UseInfiniteQueryResult<Listing> {
  return useInfiniteQuery({
    queryKey: ['rankings', 'board', board, firstPage],
    queryFn: ({ pageParam: page, signal }) =>
      api.get<BoardPage>('/rankings', { params: { ...board, page }, signal }),
    initialPageParam: firstPage,
    getNextPageParam: ({ total }, _, page) => (page < pageOf(total) ? page + 1 : undefined),
    getPreviousPageParam: (_, __, page) => (page > 1 ? page - 1 : undefined),
    select: toListing,
    // Only the top of a board is worth keeping for offline use.
    ...(firstPage > 1 && { gcTime: 0, meta: { persist: false } }),
  });
}

export function useSpread(board: Board): UseQueryResult<Spread> {
  return useQuery({
    queryKey: ['rankings', 'spread', board],
    queryFn: ({ signal }) => api.get<Spread>('/rankings/spread', { params: { ...board }, signal }),
  });
}

export function useHandleSearch(board: Board, handle: string): UseQueryResult<BoardSearch> {
  return useQuery({
    queryKey: ['rankings', 'search', board, handle],
    queryFn: ({ signal }) =>
      api.get<BoardSearch>('/rankings/search', { params: { ...board, handle }, signal }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });
}

export function fetchPosition(board: Board): Promise<BoardPosition> {
  return api.get<BoardPosition>('/rankings/position', { params: { ...board } });
}

export function refreshRankings(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['rankings'] }, { cancelRefetch: false });
}

const refreshInBackground = (): void => void refreshRankings();

/** A tab stays mounted while others are used, and ranks move meanwhile. */
export function useRefreshOnFocus(): void {
  useFocusEffect(refreshInBackground);
}
