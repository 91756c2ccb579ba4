import { z } from 'zod';
import { userSchema } from '../accounts';
import { standingSchema } from '../scoring';
import { quotaSchema } from '../submissions';

const verifiedWeightSchema = z.object({
  kg: z.number(),
  verifiedAt: z.iso.datetime(),
  expiresAt: z.iso.datetime(),
});

export const recordSchema = verifiedWeightSchema.extend({
  lapsed: z.boolean(),
  /** The record that takes over when this one lapses, if there is one. */
  successor: verifiedWeightSchema.optional(),
});
export type RecordView = z.infer<typeof recordSchema>;

export const recordsSchema = z.object({
  squat: recordSchema.nullable(),
  bench: recordSchema.nullable(),
  deadlift: recordSchema.nullable(),
  bodyweight: recordSchema.nullable(),
});
export type Records = z.infer<typeof recordsSchema>;

const accountSchema = z.object({ id: z.uuid(), email: z.string() });

const lifterSchema = userSchema.extend({
  ...accountSchema.shape,
  /** From the first approval on, only the operator changes the sex category. */
  sexCategoryLocked: z.boolean(),
  /** Null when the country can be changed now. */
  countryLockedUntil: z.iso.datetime().nullable(),
});

const standingAndRecords = {
  standing: standingSchema.nullable(),
  records: recordsSchema,
  quota: quotaSchema,
};

/** `GET /me` once the profile is set up. */
export const meSchema = z.object({ user: lifterSchema, ...standingAndRecords });
export type Me = z.infer<typeof meSchema>;

/** `GET /me` before that. */
export const newcomerSchema = z.object({
  user: accountSchema.extend({ handle: z.null() }),
  ...standingAndRecords,
});
export type Newcomer = z.infer<typeof newcomerSchema>;

export const meOrNewcomerSchema = z.union([meSchema, newcomerSchema]);

export function hasProfile(me: Me | Newcomer): me is Me {
  return me.user.handle !== null;
}
