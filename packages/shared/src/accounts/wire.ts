import { z } from 'zod';
import { isStorable } from '../core';
import { profileSchema, roleSchema } from './profile';

export const PASSWORD_LENGTH = { min: 8, max: 128 } as const;

const NO_EMAIL = 'Enter an email address, like name@example.com.';
export const emailSchema = z
  .string(NO_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, { error: NO_EMAIL, abort: true })
  .regex(z.regexes.email, NO_EMAIL);

const passwordSchema = z
  .string('Enter your password.')
  .max(PASSWORD_LENGTH.max, `A password has ${PASSWORD_LENGTH.max} characters at most.`)
  .refine(isStorable, 'The password holds a character that cannot be saved.');

export const newPasswordSchema = passwordSchema.min(
  PASSWORD_LENGTH.min,
  `Use at least ${PASSWORD_LENGTH.min} characters.`,
);

export const emailAuthSchema = z.discriminatedUnion(
  'intent',
  [
    z.object({ intent: z.literal('sign-up'), email: emailSchema, password: newPasswordSchema }),
    z.object({
      intent: z.literal('sign-in'),
      email: emailSchema,
      password: passwordSchema.min(1, 'Enter your password.'),
    }),
  ],
  'The intent is "sign-up" or "sign-in".',
);
export type EmailAuth = z.infer<typeof emailAuthSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  refreshToken: z.string(),
  userId: z.uuid(),
});
export type Session = z.infer<typeof sessionSchema>;

export const refreshSchema = z.object({ refreshToken: z.string().max(512) });
export type Refresh = z.infer<typeof refreshSchema>;

export const sampleAuthSchema = z.object({ as: roleSchema });
export type SampleAuth = z.infer<typeof sampleAuthSchema>;

export const userSchema = profileSchema.extend({
  id: z.uuid(),
  role: roleSchema,
  isPro: z.boolean(),
  isSample: z.boolean(),
  weeklyGoal: z.int(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

export const handleCheckSchema = z.object({ available: z.boolean() });
export type HandleCheck = z.infer<typeof handleCheckSchema>;

/** What this server offers; the app asks before anyone signs in. */
export const serverConfigSchema = z.object({
  mode: z.enum(['local', 'production']),
  hasSamples: z.boolean(),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;
