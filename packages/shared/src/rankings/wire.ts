import { z } from 'zod';
import { isCountry, normaliseHandle, sexCategorySchema } from '../accounts';
import { tierSchema } from '../scoring';
import { claimLimitsKg, submissionKindSchema } from '../submissions';
import { toHundredths } from '../weights';
import { BOARD_SCOPES, MEASURES } from './boards';

const LAST_PAGE = 1_000_000;
const PAGE_RULE = `page must be a whole number from 1 to ${LAST_PAGE}.`;

function filter<const T extends readonly string[]>(name: string, choices: T) {
  return z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(choices, `${name} must be one of: ${choices.join(', ')}.`));
}

function onlyKnown<T extends z.ZodRawShape>(shape: T) {
  return z.strictObject(shape, {
    error: (issue) =>
      issue.code === 'unrecognized_keys' ? `Unknown filter: ${issue.keys.join(', ')}.` : undefined,
  });
}

/** `sex` and `country` default to the caller's own. */
const board = {
  scope: filter('scope', BOARD_SCOPES).default('world'),
  sex: filter('sex', sexCategorySchema.options).optional(),
  lift: filter('lift', MEASURES).default('score'),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .refine(isCountry, 'country must be a two-letter ISO code, such as NO.')
    .optional(),
};

export const boardQuerySchema = onlyKnown(board);
export type BoardQuery = z.infer<typeof boardQuerySchema>;

export const boardPageQuerySchema = onlyKnown({
  ...board,
  page: z.coerce
    .number(PAGE_RULE)
    .int(PAGE_RULE)
    .min(1, PAGE_RULE)
    .max(LAST_PAGE, PAGE_RULE)
    .default(1),
});
export type BoardPageQuery = z.infer<typeof boardPageQuerySchema>;

export const boardSearchQuerySchema = onlyKnown({
  ...board,
  handle: z
    .string('handle is required.')
    .overwrite(normaliseHandle)
    .min(1, 'handle is required.')
    .max(100, 'handle must be at most 100 characters.'),
});
export type BoardSearchQuery = z.infer<typeof boardSearchQuerySchema>;

export const boardRowSchema = z.object({
  rank: z.int(),
  handle: z.string(),
  country: z.string(),
  tier: tierSchema,
  score: z.number(),
  /** On a lift's board only. */
  kg: z.number().optional(),
  hasPage: z.boolean(),
});
export type BoardRow = z.infer<typeof boardRowSchema>;

export const boardPageSchema = z.object({
  items: z.array(boardRowSchema),
  total: z.int(),
  /** The caller's own row, if they are on this board. */
  me: boardRowSchema.nullable(),
});
export type BoardPage = z.infer<typeof boardPageSchema>;

export const boardSearchSchema = z.object({ items: z.array(boardRowSchema) });
export type BoardSearch = z.infer<typeof boardSearchSchema>;

/** The caller's line in the listing, from 1. Inside a tie it is further down than the rank. */
export const boardPositionSchema = z.object({ position: z.int().nullable() });
export type BoardPosition = z.infer<typeof boardPositionSchema>;

export const spreadSchema = z.object({
  /** In points on the score board, in kg on a lift's. */
  binWidth: z.number(),
  /** Lowest first, with no gaps. */
  bins: z.array(z.object({ from: z.number(), lifters: z.int() })),
});
export type Spread = z.infer<typeof spreadSchema>;

const placeSchema = z.object({
  rank: z.int(),
  total: z.int(),
  /** The least extra total that improves the rank, and the rank it gives. Null at the top. */
  next: z.object({ kg: z.number(), rank: z.int() }).nullable(),
});
export type ProgressPlace = z.infer<typeof placeSchema>;

export const progressSchema = z.object({
  /** Null while unranked. */
  places: z.object({ country: placeSchema, world: placeSchema }).nullable(),
  /** Oldest first. A null score starts a spell unranked. */
  scores: z.array(z.object({ at: z.iso.datetime(), score: z.number().nullable() })),
  /** Newest first. */
  records: z.array(
    z.object({
      submissionId: z.uuid(),
      kind: submissionKindSchema,
      kg: z.number(),
      verifiedAt: z.iso.datetime(),
      expiresAt: z.iso.datetime(),
      status: z.enum(['current', 'superseded', 'lapsed']),
    }),
  ),
});
export type Progress = z.infer<typeof progressSchema>;

export const previewQuerySchema = onlyKnown({
  kind: submissionKindSchema,
  kg: z.coerce.number('kg must be a number.').overwrite(toHundredths),
}).superRefine(({ kind, kg }, context) => {
  const { min, max } = claimLimitsKg(kind);
  if (kg >= min && kg <= max) return;
  context.addIssue({ code: 'custom', path: ['kg'], message: `kg must be from ${min} to ${max}.` });
});
export type PreviewQuery = z.infer<typeof previewQuerySchema>;
