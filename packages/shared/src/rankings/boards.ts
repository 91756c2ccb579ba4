export const BOARD_SCOPES = ['country', 'world'] as const;
export type BoardScope = (typeof BOARD_SCOPES)[number];

/** What a board is sorted by. */
export const MEASURES = ['score', 'squat', 'bench', 'deadlift'] as const;
export type Measure = (typeof MEASURES)[number];

export const BOARD_PAGE_SIZE = 50;

/** The page that holds a position on a board. Both count from 1. */
export function pageOf(position: number): number {
  return Math.ceil(position / BOARD_PAGE_SIZE);
}

/** "Top N%", rounded up so that it never flatters: whole from 1%, in tenths below. */
export function topPercent(rank: number, total: number): number {
  const tenths = Math.ceil((rank * 1000) / total);
  return tenths < 10 ? tenths / 10 : Math.ceil(tenths / 10);
}
