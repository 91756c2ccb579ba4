import { Injectable } from '@nestjs/common';
import type {
  BoardPage,
  BoardPageQuery,
  BoardPosition,
  BoardQuery,
  BoardRow,
  BoardSearch,
  BoardSearchQuery,
  Measure,
  Spread,
} from '@vpr/shared/rankings';
import { tierOf } from '@vpr/shared/scoring';
import { Db } from '../../core/database/db';
import { fromBoardValue, toBoardValue, WORLD, type Board, type Entrant } from '../standings/board';
import { StandingsService } from '../standings/standings.service';
import {
  selectByHandle,
  selectOwnLine,
  selectPage,
  selectPosition,
  type RankedLine,
} from './boards.queries';
import { selectBins } from './counts.queries';

/** In points or kg. It divides the tiers' limits, so that no bar of the chart spans two tiers. */
const BIN_WIDTH = 10;

function boardFor(caller: Entrant, query: BoardQuery): Board {
  return {
    sexCategory: query.sex ?? caller.sexCategory,
    measure: query.lift,
    scope: query.scope === 'world' ? WORLD : (query.country ?? caller.country),
  };
}

function rowOf(measure: Measure, line: RankedLine): BoardRow {
  const { rank, handle, country, hasPage } = line;
  const score = fromBoardValue('score', line.score);
  const kg = measure === 'score' ? undefined : fromBoardValue(measure, line.value);
  return { rank, handle, country, tier: tierOf(score), score, kg, hasPage };
}

@Injectable()
export class RankingsService {
  constructor(
    private readonly db: Db,
    private readonly standings: StandingsService,
  ) {}

  async page(caller: Entrant, query: BoardPageQuery): Promise<BoardPage> {
    const board = await this.settled(caller, query);
    const [lines, own] = await Promise.all([
      selectPage(this.db, board, query.page),
      selectOwnLine(this.db, board, caller.id),
    ]);
    return {
      items: lines.map((line) => rowOf(board.measure, line)),
      total: own.total,
      me: own.line && rowOf(board.measure, own.line),
    };
  }

  async position(caller: Entrant, query: BoardQuery): Promise<BoardPosition> {
    const board = await this.settled(caller, query);
    return { position: await selectPosition(this.db, board, caller.id) };
  }

  async search(caller: Entrant, query: BoardSearchQuery): Promise<BoardSearch> {
    if (!/^\w+$/.test(query.handle)) return { items: [] };
    const board = await this.settled(caller, query);
    const lines = await selectByHandle(this.db, board, query.handle);
    return { items: lines.map((line) => rowOf(board.measure, line)) };
  }

  async spread(caller: Entrant, query: BoardQuery): Promise<Spread> {
    const board = await this.settled(caller, query);
    const held = await selectBins(this.db, board, toBoardValue(board.measure, BIN_WIDTH));
    const lowest = held[0]?.bin ?? 0;
    const length = (held.at(-1)?.bin ?? -1) - lowest + 1;
    const lifters = new Map(held.map(({ bin, lifters }) => [bin, lifters]));
    const bins = Array.from({ length }, (_, index) => ({
      from: (lowest + index) * BIN_WIDTH,
      lifters: lifters.get(lowest + index) ?? 0,
    }));
    return { binWidth: BIN_WIDTH, bins };
  }

  private async settled(caller: Entrant, query: BoardQuery): Promise<Board> {
    await this.standings.settleLapses();
    return boardFor(caller, query);
  }
}
