import { and, eq, gt, min, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import type { Board } from '../standings/board';
import { boardCounts } from '../standings/standings.tables';

function heldValuesOf({ sexCategory, measure, scope }: Board): SQL | undefined {
  return and(
    eq(boardCounts.sexCategory, sexCategory),
    eq(boardCounts.measure, measure),
    eq(boardCounts.scope, scope),
    eq(boardCounts.width, 1),
    gt(boardCounts.lifters, 0),
  );
}

/** The lowest board value that anyone holds above `value`. */
export async function selectValueAbove(
  db: Db,
  board: Board,
  value: number,
): Promise<number | null> {
  const [next] = await db
    .select({ value: min(boardCounts.value) })
    .from(boardCounts)
    .where(and(heldValuesOf(board), gt(boardCounts.value, value)));
  return next?.value ?? null;
}

/** Lifters by `floor(value / binWidth)`, lowest first, leaving out empty bins. */
export function selectBins(
  db: Db,
  board: Board,
  binWidth: number,
): Promise<{ bin: number; lifters: number }[]> {
  return db
    .select({
      bin: sql<number>`${boardCounts.value} / ${binWidth}::integer`,
      lifters: sql<number>`sum(${boardCounts.lifters})::integer`,
    })
    .from(boardCounts)
    .where(heldValuesOf(board))
    .groupBy(sql`1`)
    .orderBy(sql`1`);
}
