import { z } from 'zod';
import { approvalEffectSchema } from '../scoring/wire';
import { loadSchema } from '../weights';
import { claimFault } from './claim';
import { SUBMISSION_KINDS } from './kinds';
import { REJECT_REASONS } from './rules';
import { EXPIRY_CAUSES, PRIORITIES, SOURCES, SUBMISSION_STATES } from './states';
import { EDIT_SIGNS } from './video';

const instant = z.iso.datetime({ offset: true });

export const submissionIdSchema = z.uuid().toLowerCase();
export const submissionKindSchema = z.enum(SUBMISSION_KINDS);
export const rejectReasonSchema = z.enum(REJECT_REASONS);

export const newSubmissionSchema = z
  .object({
    id: submissionIdSchema,
    kind: submissionKindSchema,
    claimedKg: z.number(),
    plates: loadSchema.nullish(),
    recordedAt: instant,
    source: z.enum(SOURCES),
  })
  .superRefine((claim, context) => {
    const fault = claimFault(claim);
    if (fault) context.addIssue({ code: 'custom', path: [fault.field], message: fault.message });
  });
export type NewSubmission = z.infer<typeof newSubmissionSchema>;

export const submissionSchema = z.object({
  id: z.uuid(),
  kind: submissionKindSchema,
  claimedKg: z.number(),
  plates: loadSchema.nullable(),
  source: z.enum(SOURCES),
  state: z.enum(SUBMISSION_STATES),
  priority: z.enum(PRIORITIES),
  recordedAt: instant,
  /** When it joined the queue; until then, when its try was charged. */
  submittedAt: instant,
  uploadedAt: instant.nullable(),
  reviewStartedAt: instant.nullable(),
  /** When it was approved, rejected or expired. */
  decidedAt: instant.nullable(),
  /** While it waits for a judge: 1 is next. */
  queuePlace: z.int().nullable(),
  /** While it waits for a judge: the end of its 24 or 72 hours. */
  reviewDueAt: instant.nullable(),
  /** While it is undecided. */
  expiresAt: instant.nullable(),
  rejectReason: rejectReasonSchema.nullable(),
  judgeNote: z.string().nullable(),
  /** Seconds into the video of the frame that shows the reason. */
  judgeFrameAt: z.number().nullable(),
  /** What its approval moved. */
  effect: approvalEffectSchema.nullable(),
  expiryCause: z.enum(EXPIRY_CAUSES).nullable(),
  /** Why the server refused the file, fit to show. */
  refusal: z.string().nullable(),
  /** Null before the upload and after the video is deleted. */
  video: z
    .object({
      durationSeconds: z.number(),
      contentType: z.string(),
      size: z.int(),
      sha256: z.string(),
      keptUntil: instant.nullable(),
    })
    .nullable(),
  canDelete: z.boolean(),
  canRequeue: z.boolean(),
});
export type Submission = z.infer<typeof submissionSchema>;

export const submissionListQuerySchema = z.object({ cursor: submissionIdSchema.optional() });

/** Newest first. Pass `nextCursor` as `cursor` for the older ones. */
export const submissionListSchema = z.object({
  items: z.array(submissionSchema),
  nextCursor: z.uuid().nullable(),
});
export type SubmissionList = z.infer<typeof submissionListSchema>;

export const quotaSchema = z.object({
  prTriesLeft: z.int(),
  weighInsLeft: z.int(),
  prTriesLimit: z.int(),
  weighInsLimit: z.int(),
  resetsAt: instant,
});
export type Quota = z.infer<typeof quotaSchema>;

export const takeUploadSchema = z.object({
  purpose: z.literal('submission'),
  submissionId: submissionIdSchema,
  contentType: z.string().max(200),
  size: z.int().nonnegative(),
});
export type TakeUpload = z.infer<typeof takeUploadSchema>;

/** A tus upload. Asking again gives the same one, and `offset` says how much of it is stored. */
export const uploadTargetSchema = z.object({
  url: z.url(),
  headers: z.record(z.string(), z.string()),
  offset: z.int(),
});
export type UploadTarget = z.infer<typeof uploadTargetSchema>;

export const signedLinkSchema = z.object({ url: z.url(), expiresAt: instant });
export type SignedLink = z.infer<typeof signedLinkSchema>;

/** What the server read from the file itself. */
export const videoFactsSchema = z.object({
  durationSeconds: z.number(),
  size: z.int(),
  sha256: z.string(),
  width: z.int(),
  height: z.int(),
  codec: z.string(),
  container: z.string(),
  /** What the file says made it, such as "Apple iPhone 15 17.4". Anyone can write this. */
  recorder: z.string().nullable(),
  editSigns: z.array(z.object({ kind: z.enum(EDIT_SIGNS), atSeconds: z.number().nullable() })),
});
export type VideoFacts = z.infer<typeof videoFactsSchema>;
