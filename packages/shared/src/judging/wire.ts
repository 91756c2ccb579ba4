import { z } from 'zod';
import { sexCategorySchema } from '../accounts';
import { visibleText } from '../core';
import {
  PRIORITIES,
  rejectReasonSchema,
  signedLinkSchema,
  submissionIdSchema,
  submissionKindSchema,
  submissionSchema,
  videoFactsSchema,
} from '../submissions';
import { MAX_QUEUE_PAGE_SIZE, MAX_SKIPPED, QUEUE_PAGE_SIZE } from './claims';
import { MAX_NOTE_LENGTH, VERDICTS } from './decisions';

const instant = z.iso.datetime();
const summarySchema = submissionSchema.pick({ id: true, kind: true, claimedKg: true, state: true });

const queueFilterSchema = z.object({
  kind: submissionKindSchema.optional(),
  overdue: z.union([z.boolean(), z.stringbool()]).optional(),
});
export type QueueFilter = z.infer<typeof queueFilterSchema>;

export const queueQuerySchema = queueFilterSchema.extend({
  limit: z.coerce.number().int().min(1).max(MAX_QUEUE_PAGE_SIZE).default(QUEUE_PAGE_SIZE),
});
export type QueueQuery = z.infer<typeof queueQuerySchema>;

export const queueItemSchema = summarySchema.extend({
  handle: z.string(),
  priority: z.enum(PRIORITIES),
  submittedAt: instant,
  reviewDueAt: instant,
  overdue: z.boolean(),
  heldBy: z.object({ handle: z.string(), isMe: z.boolean() }).nullable(),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

/** The counts ignore the filter, and leave out the judge's own submissions as the items do. */
export const queueSchema = z.object({
  items: z.array(queueItemSchema),
  hasMore: z.boolean(),
  counts: z.object({
    waiting: z.int(),
    fast: z.int(),
    overdue: z.int(),
    byKind: z.record(submissionKindSchema, z.int()),
  }),
});
export type Queue = z.infer<typeof queueSchema>;

export const claimSchema = z.object({
  id: z.uuid(),
  state: z.literal('in_review'),
  claimExpiresAt: instant,
});
export type Claim = z.infer<typeof claimSchema>;

export const nextRequestSchema = queueFilterSchema
  .extend({ skip: z.array(submissionIdSchema).max(MAX_SKIPPED).default([]) })
  .prefault({});
export type NextRequest = z.infer<typeof nextRequestSchema>;

/** Null when nothing is free. */
export const nextSchema = z.object({ claim: claimSchema.nullable() });
export type Next = z.infer<typeof nextSchema>;

export const noteSchema = visibleText({ label: 'A note', max: MAX_NOTE_LENGTH, allowEmpty: true });

export const decisionSchema = z.discriminatedUnion('verdict', [
  z.object({ verdict: z.literal('approve') }),
  z.object({
    verdict: z.literal('reject'),
    reason: rejectReasonSchema,
    note: noteSchema.nullish(),
    /** Seconds into the video of the frame that shows the reason. */
    frameAt: z.number().nonnegative().nullish(),
  }),
  z.object({ verdict: z.literal('void'), note: noteSchema.nullish() }),
]);
export type Decision = z.infer<typeof decisionSchema>;

export const decidedSchema = summarySchema.extend({ decidedAt: instant });
export type Decided = z.infer<typeof decidedSchema>;

export const flagSchema = z.object({
  code: z.enum(['edit_sign', 'large_jump', 'bodyweight_change', 'top_ten']),
  message: z.string(),
  /** Where in the video to look. */
  atSeconds: z.number().optional(),
});
export type Flag = z.infer<typeof flagSchema>;

/** A submission with everything that a judge weighs. */
export const caseSchema = summarySchema.extend({
  ...submissionSchema.pick({ plates: true, source: true, priority: true, recordedAt: true }).shape,
  reviewDueAt: instant,
  decidedByMe: z.boolean(),
  lifter: z.object({
    handle: z.string(),
    displayName: z.string(),
    sexCategory: sexCategorySchema,
    country: z.string(),
  }),
  /** Null once the video has been deleted. */
  video: z
    .object({ link: signedLinkSchema, facts: videoFactsSchema, frameTimes: z.array(z.number()) })
    .nullable(),
  /** The lifter's current weigh-in. */
  weighIn: z.object({ id: z.uuid(), kg: z.number(), verifiedAt: instant }).nullable(),
  /** The lifter's latest other verdicts, newest first. */
  earlier: z.array(decidedSchema.extend({ rejectReason: rejectReasonSchema.nullable() })),
  flags: z.array(flagSchema),
});
export type Case = z.infer<typeof caseSchema>;

export const historyQuerySchema = z.object({ cursor: z.coerce.number().int().optional() });

export const historyEntrySchema = z.object({
  id: z.int(),
  verdict: z.enum(VERDICTS),
  kind: submissionKindSchema,
  reason: rejectReasonSchema.nullable(),
  note: z.string().nullable(),
  decidedAt: instant,
  reversed: z.boolean(),
  /** Null once the lifter has deleted their account. */
  submission: z.object({ id: z.uuid(), claimedKg: z.number(), handle: z.string() }).nullable(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** Newest first. Pass `nextCursor` as `cursor` for the older ones. */
export const historySchema = z.object({
  items: z.array(historyEntrySchema),
  nextCursor: z.int().nullable(),
});
export type History = z.infer<typeof historySchema>;

export const figuresQuerySchema = z.object({
  since: z.iso.datetime({ offset: true }).optional(),
});

export const figuresSchema = z.object({
  approved: z.int(),
  rejected: z.int(),
  voided: z.int(),
  reversed: z.int(),
  /** Decided before the end of the 24 or 72 hours. */
  onTime: z.int(),
  /** From opening a submission to deciding it. */
  medianSeconds: z.number().nullable(),
});
export type Figures = z.infer<typeof figuresSchema>;
