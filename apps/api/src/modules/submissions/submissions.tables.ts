import type { ApprovalEffect } from '@vpr/shared/scoring';
import type {
  ExpiryCause,
  Priority,
  RejectReason,
  Source,
  SubmissionKind,
  SubmissionState,
  Tries,
  VideoFacts,
} from '@vpr/shared/submissions';
import type { Load } from '@vpr/shared/weights';
import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../core/database/columns';
import { users } from '../accounts/accounts.tables';

// Written out, not bound as parameters, so that the planner can match them to the partial indexes.
export const IS_WAITING = sql`state in ('pending', 'in_review')`;
export const IS_UNDECIDED = sql`state in ('recorded', 'uploading', 'pending', 'in_review')`;

export const UNUSED_VIDEO_INDEX = 'submissions_unused_video';

export const submissions = pgTable(
  'submissions',
  {
    /** Chosen by the client, which makes submitting safe to repeat. */
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text().$type<SubmissionKind>().notNull(),
    claimedKg: doublePrecision().notNull(),
    plates: jsonb().$type<Load>(),
    source: text().$type<Source>().notNull(),
    /** `in_review` means pending again once `claimExpiresAt` has passed. */
    state: text().$type<SubmissionState>().notNull(),
    /** Ascending order puts fast first. */
    priority: text().$type<Priority>().notNull(),
    chargedMonth: text().notNull(),
    recordedAt: instant().notNull(),
    /** When it joined the queue or, until then, when it was charged. It expires 14 days later. */
    submittedAt: instant().notNull(),
    uploadedAt: instant(),
    videoKey: uuid(),
    /** Outlives the file, so that a judged video cannot be sent again. */
    video: jsonb().$type<VideoFacts>(),

    judgeId: uuid().references(() => users.id, { onDelete: 'set null' }),
    claimedAt: instant(),
    claimExpiresAt: instant(),
    /** When it was approved, rejected or expired. The video's retention runs from here. */
    decidedAt: instant(),
    rejectReason: text().$type<RejectReason>(),
    judgeNote: text(),
    judgeFrameAt: doublePrecision(),
    effect: jsonb().$type<ApprovalEffect>(),
    expiryCause: text().$type<ExpiryCause>(),
    refusal: text(),
  },
  (table) => [
    index('submissions_by_lifter').on(table.userId, table.submittedAt, table.id),
    index('submissions_by_judge')
      .on(table.judgeId, table.decidedAt)
      .where(sql`${table.judgeId} is not null`),
    index('submissions_queue').on(table.priority, table.submittedAt, table.id).where(IS_WAITING),
    index('submissions_queue_by_kind')
      .on(table.kind, table.priority, table.submittedAt, table.id)
      .where(IS_WAITING),
    index('submissions_undecided').on(table.submittedAt, table.id).where(IS_UNDECIDED),
    index('submissions_kept_videos')
      .on(table.state, table.decidedAt)
      .where(sql`${table.videoKey} is not null and ${table.decidedAt} is not null`),
    uniqueIndex(UNUSED_VIDEO_INDEX)
      .on(sql`(${table.video} ->> 'sha256')`)
      .where(sql`state <> 'expired'`),
  ],
);

export type SubmissionRow = typeof submissions.$inferSelect;

export const quotas = pgTable(
  'quotas',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    month: text().notNull(),
    pool: text().$type<keyof Tries>().notNull(),
    /** Below zero when tries returned from an earlier month have not been spent. */
    used: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.month, table.pool] })],
);

/** How many submissions wait, by the hour they joined. Written only by triggers on submissions. */
export const queueCounts = pgTable(
  'queue_counts',
  {
    priority: text().$type<Priority>().notNull(),
    hour: instant().notNull(),
    kind: text().$type<SubmissionKind>().notNull(),
    waiting: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.priority, table.hour, table.kind] })],
);
