import { DEFAULT_WEEKLY_GOAL, ROLES, SEX_CATEGORIES } from '@vpr/shared/accounts';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, smallint, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../core/database/columns';

const stamps = { createdAt: instant().notNull(), updatedAt: instant().notNull() };

// better-auth fixes the fields of users, credentials, sessions and verifications.

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull().default(false),
  image: text(),
  ...stamps,
});

export const credentials = pgTable(
  'credentials',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    providerId: text().notNull(),
    accountId: text().notNull(),
    password: text(),
    accessToken: text(),
    refreshToken: text(),
    idToken: text(),
    accessTokenExpiresAt: instant(),
    refreshTokenExpiresAt: instant(),
    scope: text(),
    ...stamps,
  },
  (table) => [
    index().on(table.userId),
    unique('credentials_provider_account').on(table.providerId, table.accountId),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    token: text().notNull().unique(),
    expiresAt: instant().notNull(),
    ipAddress: text(),
    userAgent: text(),
    ...stamps,
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const verifications = pgTable(
  'verifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    identifier: text().notNull(),
    value: text().notNull(),
    expiresAt: instant().notNull(),
    ...stamps,
  },
  (table) => [index().on(table.identifier)],
);

export const HANDLE_CONSTRAINT = 'lifters_handle_unique';

/** A user's profile, once they have set it up. `id` is the user's. */
export const lifters = pgTable(
  'lifters',
  {
    id: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    handle: text().notNull().unique(HANDLE_CONSTRAINT),
    displayName: text().notNull(),
    sexCategory: text({ enum: SEX_CATEGORIES }).notNull(),
    country: text().notNull(),
    unit: text({ enum: ['kg', 'lb'] }).notNull(),
    role: text({ enum: ROLES }).notNull().default('lifter'),
    weeklyGoal: smallint().notNull().default(DEFAULT_WEEKLY_GOAL),
    isSample: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('lifters_samples')
      .on(table.role)
      .where(sql`${table.isSample}`),
  ],
);
