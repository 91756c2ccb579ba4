import { BOARD_PAGE_SIZE } from '@vpr/shared/rankings';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { statement, type Statement, type Value } from '../../core/database/statement';
import { WORLD, type Board } from '../standings/board';

/** A line of a board, in board values. */
export interface Line {
  handle: string;
  country: string;
  score: number;
  value: number;
  hasPage: boolean;
}

export interface RankedLine extends Line {
  rank: number;
}

interface BoardSql {
  /** The column that the board is sorted by, of `standings s`. */
  sorted: SQL;
  since: SQL;
  onBoard: SQL;
}

/** Each kind of board has its own index, and so its own text of a query. */
function boardStatement<Values extends object, Row>(
  name: string,
  write: (board: BoardSql, value: Value<Values & Board>) => SQL,
): Statement<Values & Board, Row> {
  const written = new Map<string, Statement<Values & Board, Row>>();

  const writeFor = (key: string, { sexCategory, measure, scope }: Board) =>
    statement<Values & Board, Row>(key, (value) => {
      const sorted = sql.raw(`s.${measure}`);
      const inCountry = scope === WORLD ? sql`` : sql`and s.country = ${value('scope')}`;
      const onBoard = sql`s.sex_category = ${sql`${sexCategory}`.inlineParams()} ${inCountry}`;
      return write({ sorted, since: sql.raw(`s.${measure}_since`), onBoard }, value);
    });

  return (db, values) => {
    const { scope, sexCategory, measure } = values;
    const key = [name, scope === WORLD ? 'world' : 'country', sexCategory, measure].join('-');
    if (!written.has(key)) written.set(key, writeFor(key, values));
    return written.get(key)!(db, values);
  };
}

const PAGE_SIZE = sql.raw(String(BOARD_PAGE_SIZE));

/**
 * The counts name the tie that the page starts in. Its first line is found by walking that tie's
 * index entries from the nearer end, and the page is read on from there.
 */
const pageLines = boardStatement<{ skipped: number }, Line & { above: number }>(
  'board-page',
  ({ sorted, since, onBoard }, value) => {
    const skipped = sql`${value('skipped')}::integer`;
    const before = sql`${skipped} - tie.above`;
    const after = sql`tie.above + tie.lifters - 1 - ${skipped}`;
    const inTie = sql`from standings s where ${onBoard} and ${sorted} = tie.value`;
    const key = sql`${since} as since, s.user_id`;
    const entry = sql`${sorted} as value, ${key}, s.country, s.score`;
    return sql`
      select tie.above, l.handle, entry.country, entry.score, entry.value,
        coalesce(p.visible, false) as "hasPage"
      from board_tie(${value('sexCategory')}, ${value('measure')}, ${value('scope')}, ${skipped}) tie
      cross join lateral (
        select * from (select ${key} ${inTie} order by since, user_id offset ${before} limit 1) down
        where ${before} <= ${after}
        union all
        select * from (
          select ${key} ${inTie} order by since desc, user_id desc offset ${after} limit 1) up
        where ${before} > ${after}
      ) first
      cross join lateral (
        (select ${entry} ${inTie} and (${since}, s.user_id) >= (first.since, first.user_id)
          order by since, user_id limit ${PAGE_SIZE})
        union all
        (select ${entry} from standings s where ${onBoard} and ${sorted} < tie.value
          order by value desc, since, user_id limit ${PAGE_SIZE})
        order by value desc, since, user_id limit ${PAGE_SIZE}
      ) entry
      join lifters l on l.id = entry.user_id
      left join profile_pages p on p.user_id = entry.user_id
      order by entry.value desc, entry.since, entry.user_id`;
  },
);

export async function selectPage(db: Db, board: Board, page: number): Promise<RankedLine[]> {
  const skipped = (page - 1) * BOARD_PAGE_SIZE;
  const lines = await pageLines(db, { ...board, skipped });
  let rank = (lines[0]?.above ?? 0) + 1;
  return lines.map(({ above: _, ...line }, index) => {
    if (index > 0 && line.value !== lines[index - 1]?.value) rank = skipped + index + 1;
    return { ...line, rank };
  });
}

const ownLine = boardStatement<{ userId: string }, { total: number; line: RankedLine | null }>(
  'board-own-line',
  ({ sorted, onBoard }, value) => sql`
    select place.total, case when s.user_id is not null then json_build_object(
      'rank', place.above + 1, 'handle', l.handle, 'country', s.country, 'score', s.score,
      'value', ${sorted}, 'hasPage', coalesce(p.visible, false)) end as line
    from (select ${value('userId')}::uuid as user_id) caller
    left join standings s on s.user_id = caller.user_id and ${onBoard} and s.score is not null
    left join lifters l on l.id = caller.user_id
    left join profile_pages p on p.user_id = caller.user_id
    cross join board_place(
      ${value('sexCategory')}, ${value('measure')}, ${value('scope')}, ${sorted}) place`,
);

/** A lifter's line, if they are on the board, and the board's length. */
export async function selectOwnLine(
  db: Db,
  board: Board,
  userId: string,
): Promise<{ total: number; line: RankedLine | null }> {
  return (await ownLine(db, { ...board, userId }))[0]!;
}

const ownPosition = boardStatement<{ userId: string }, { position: number }>(
  'board-own-position',
  ({ sorted, since, onBoard }, value) => sql`
    select place.above + (
      select count(*)::integer from standings s
      where ${onBoard} and ${sorted} = own.value and (${since}, s.user_id) <= (own.since, own.user_id)
    ) as position
    from (
      select ${sorted} as value, ${since} as since, s.user_id from standings s
      where s.user_id = ${value('userId')} and ${onBoard} and s.score is not null
    ) own
    cross join board_place(
      ${value('sexCategory')}, ${value('measure')}, ${value('scope')}, own.value) place`,
);

export async function selectPosition(db: Db, board: Board, userId: string): Promise<number | null> {
  return (await ownPosition(db, { ...board, userId }))[0]?.position ?? null;
}

const SEARCH_LIMIT = sql.raw('20');

const linesByHandle = boardStatement<{ from: string; to: string }, RankedLine>(
  'board-search',
  ({ sorted, onBoard }, value) => sql`
    select place.above + 1 as rank, found.handle, found.country, found.score, found.value,
      coalesce(p.visible, false) as "hasPage"
    from (
      select s.user_id, l.handle, s.country, s.score, ${sorted} as value
      from lifters l join standings s on s.user_id = l.id
      where l.handle ~>=~ ${value('from')} and l.handle ~<~ ${value('to')}
        and ${onBoard} and ${sorted} is not null
      order by l.handle using ~<~ limit ${SEARCH_LIMIT}
    ) found
    left join profile_pages p on p.user_id = found.user_id
    cross join board_place(
      ${value('sexCategory')}, ${value('measure')}, ${value('scope')}, found.value) place
    order by found.handle using ~<~`,
);

/** In the order of their handles, so an exact match comes first. */
export function selectByHandle(db: Db, board: Board, prefix: string): Promise<RankedLine[]> {
  // A tilde sorts after every character that a handle can hold.
  return linesByHandle(db, { ...board, from: prefix, to: `${prefix}~` });
}
