import type { Measure } from '@vpr/shared/rankings';
import type { Standing } from '@vpr/shared/scoring';
import { sql } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { statement } from '../../core/database/statement';
import { toBoardValue, WORLD, type Entrant } from './board';
import type { Entry } from './standings.queries';

export interface Place {
  rank: number;
  total: number;
}

interface Probe extends Entrant {
  measure: Measure;
  boardValue: number;
}

const placeRows = statement<Probe, Place & { scope: string }>(
  'places-among-others',
  (value) => sql`
    select board.scope,
      place.above + 1 - coalesce(own.value > ${value('boardValue')}, false)::integer as rank,
      place.total + 1 - (own.value is not null)::integer as total
    from (values (${value('country')}::text), (${WORLD})) board (scope)
    cross join board_place(
      ${value('sexCategory')}, ${value('measure')}, board.scope, ${value('boardValue')}) place
    left join (
      select sex_category, country, case ${value('measure')}::text
        when 'score' then score when 'squat' then squat when 'bench' then bench else deadlift
      end as value
      from standings where user_id = ${value('id')}
    ) own on own.sex_category = ${value('sexCategory')} and board.scope in (own.country, ${WORLD})`,
);

/**
 * Where a figure (points or kg) puts a lifter among everyone else. Their own entry is left out,
 * so the same question serves for what is, what was and what would be.
 */
export async function selectPlaces(
  db: Db,
  { id, sexCategory, country }: Entrant,
  { measure, figure }: { measure: Measure; figure: number },
): Promise<{ country: Place; world: Place }> {
  const boardValue = toBoardValue(measure, figure);
  const rows = await placeRows(db, { id, sexCategory, country, measure, boardValue });
  const placeIn = (scope: string): Place => {
    const { rank, total } = rows.find((row) => row.scope === scope)!;
    return { rank, total };
  };
  return { country: placeIn(country), world: placeIn(WORLD) };
}

export async function selectStanding(
  db: Db,
  entry: Omit<Entry, 'validUntil'>,
): Promise<Standing | null> {
  if (!entry.strength) return null;
  const { score, tier } = entry.strength;
  const { country, world } = await selectPlaces(db, entry, { measure: 'score', figure: score });
  return {
    score,
    tier,
    countryRank: country.rank,
    countryTotal: country.total,
    worldRank: world.rank,
    worldTotal: world.total,
  };
}
