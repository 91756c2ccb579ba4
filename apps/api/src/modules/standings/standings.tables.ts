import { SEX_CATEGORIES, type SexCategory } from '@vpr/shared/accounts';
import { MEASURES, type Measure } from '@vpr/shared/rankings';
import type { SubmissionKind } from '@vpr/shared/submissions';
import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../core/database/columns';
import { users } from '../accounts/accounts.tables';

const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** One row an approval, kept after it lapses. Everything else in this module follows from these. */
export const verifiedRecords = pgTable(
  'verified_records',
  {
    userId: owner(),
    submissionId: uuid().notNull(),
    kind: text().$type<SubmissionKind>().notNull(),
    kg: doublePrecision().notNull(),
    recordedAt: instant().notNull(),
    verifiedAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.submissionId] })],
);

/**
 * One row a lifter from the first approval on: their entry on eight boards, each an index.
 * The values are whole numbers (see board.ts), and null while the lifter is unranked.
 */
export const standings = pgTable(
  'standings',
  {
    userId: owner().primaryKey(),
    sexCategory: text().$type<SexCategory>().notNull(),
    country: text().notNull(),
    countryChangedAt: instant(),
    score: integer(),
    squat: integer(),
    bench: integer(),
    deadlift: integer(),
    scoreSince: instant(),
    squatSince: instant(),
    benchSince: instant(),
    deadliftSince: instant(),
    /** The lifter's next lapse, ranked or not. */
    validUntil: instant(),
  },
  (table) => {
    const listing = (measure: Measure) =>
      [table[measure].desc().nullsFirst(), table[`${measure}Since`], table.userId] as const;
    return [
      index('standings_valid_until').on(table.validUntil),
      ...MEASURES.map((measure) =>
        index(`standings_country_${measure}`)
          .on(table.country, table.sexCategory, ...listing(measure))
          .where(sql`${table[measure]} is not null`),
      ),
      // The longest ties are on the world boards, and an index with no text is walked much faster.
      ...SEX_CATEGORIES.flatMap((sex) =>
        MEASURES.map((measure) =>
          index(`standings_world_${sex}_${measure}`)
            .on(...listing(measure))
            .where(sql.raw(`sex_category = '${sex}' and ${measure} is not null`)),
        ),
      ),
    ];
  },
);

/** Written only by the triggers on standings; the boards migration explains it. */
export const boardCounts = pgTable(
  'board_counts',
  {
    sexCategory: text().$type<SexCategory>().notNull(),
    measure: text().$type<Measure>().notNull(),
    /** 'world', or a country's code. */
    scope: text().notNull(),
    width: smallint().notNull(),
    value: integer().notNull(),
    lifters: integer().notNull(),
  },
  ({ sexCategory, measure, scope, width, value }) => [
    primaryKey({ name: 'board_counts_pkey', columns: [sexCategory, measure, scope, width, value] }),
  ],
);
